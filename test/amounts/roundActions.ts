import { addDays } from '@domain/dates';

import { editLines, markRestDelivered } from '../../src/services/deliveries';
import { enqueueWrite } from '../../src/services/serviceContext';
import {
  findDelivery,
  getListPricePaise,
  pickMonth,
  QUANTITIES,
  setMarkedQuantity,
  type Action,
} from './actionSupport';
import { isBilled, listLines, type Account, type ModelLine } from './model';
import { checkCustomer } from './phoneChecks';
import { END_DATE, readCalendar, readCustomer, START_DATE, type Scenario } from './scenario';

const DAY_MS = 86_400_000;

function listUnbilledLines({ today }: Scenario, account: Account): ModelLine[] {
  return listLines(account, START_DATE, today).filter(
    ({ date, isPaused }) => !isPaused && !isBilled(account, date),
  );
}

export const advanceDays: Action = async (scenario) => {
  const dayCount = scenario.random.getInteger(1, 4);
  if (addDays(scenario.today, dayCount) > END_DATE) return;
  scenario.today = addDays(scenario.today, dayCount);
  for (const account of scenario.accounts) account.today = scenario.today;
  scenario.now += dayCount * DAY_MS;
  await scenario.backend.freezeClock(scenario.now);
};

export const markLine: Action = async (scenario, account) => {
  const { phone, random } = scenario;
  const line = random.pickItem(listUnbilledLines(scenario, account));
  const qty = random.pickItem(QUANTITIES);
  const delivery = await findDelivery(scenario, account, line);
  await phone.run(editLines, [
    qty > 0
      ? { line: delivery, status: 'delivered', extraQty: qty - 1 }
      : { line: delivery, status: 'skipped' },
  ]);
  setMarkedQuantity(line, qty, getListPricePaise(scenario, line));
  await checkCustomer(scenario, account);
};

export const markRest: Action = async (scenario, account) => {
  const month = pickMonth(scenario);
  const lines = (await readCalendar(scenario, account, month)).filter(
    ({ date }) => date <= scenario.today && !isBilled(account, date),
  );
  await scenario.phone.run(markRestDelivered, { lines });
  for (const line of listUnbilledLines(scenario, account)) {
    if (line.markedQty === null && line.date.startsWith(month))
      setMarkedQuantity(line, 1, getListPricePaise(scenario, line));
  }
  await checkCustomer(scenario, account);
};

/** Also over marked and billed days, as far back as the phone holds deliveries. */
export const addPause: Action = async (scenario, account) => {
  const { phone, random, today } = scenario;
  const product = random.pickItem(scenario.products);
  const fromDate = addDays(today, random.getInteger(-5, 2));
  const toDate = addDays(fromDate, random.getInteger(0, 3));
  const { schedules } = await readCustomer(scenario, account);
  const subscriptionId = schedules.find((row) => row.product.id === product.id)?.subscription.id;
  const pause = { id: random.createUuid(), subscriptionId, fromDate, toDate };
  await phone.run((context) => enqueueWrite(context, 'pause', pause), undefined);
  for (const line of listLines(account, fromDate, toDate))
    line.isPaused ||= line.productName === product.name;
  await checkCustomer(scenario, account);
};
