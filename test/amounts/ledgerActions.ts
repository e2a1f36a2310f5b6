import { listDates } from '@domain/dates';

import { recordPayment } from '../../src/services/ledger';
import type { Action } from './actionSupport';
import { calculateBalancePaise, type Account } from './model';
import { checkCustomer } from './phoneChecks';
import { START_DATE, type Scenario } from './scenario';

/** Mostly backdated. With `asksForRoundOff`, dues of up to ₹10 that the payment leaves are waived. */
async function payAmount(
  scenario: Scenario,
  account: Account,
  amountPaise: number,
  asksForRoundOff: boolean,
): Promise<void> {
  const { phone, random, today } = scenario;
  const payment = { date: random.pickItem(listDates(START_DATE, today)), amountPaise };
  const requestedPaise = asksForRoundOff ? calculateBalancePaise(account) - amountPaise : 0;
  const id = await phone.run(recordPayment, {
    ...payment,
    customerId: account.customerId,
    mode: 'cash',
    roundOffPaise: requestedPaise,
  });
  account.payments.push({
    ...payment,
    id,
    roundOffPaise: requestedPaise <= 1000 ? requestedPaise : 0,
  });
  await checkCustomer(scenario, account);
}

/** Often more than is owed. */
export const addPayment: Action = (scenario, account) =>
  payAmount(scenario, account, scenario.random.getInteger(1, 80_000), false);

export const addShortPayment: Action = async (scenario, account) => {
  const amountPaise =
    calculateBalancePaise(account) - scenario.random.pickItem([50, 700, 1000, 1001]);
  if (amountPaise > 0) await payAmount(scenario, account, amountPaise, true);
};

export const reversePayment: Action = async ({ phone, random }, account) => {
  const { id } = random.pickItem(account.payments);
  await phone.runtime.api.post('/payments/{id}/reverse', {
    path: { id },
    body: { reason: 'Mistyped' },
  });
  account.payments = account.payments.filter((payment) => payment.id !== id);
};

export const addDiscount: Action = async ({ phone, random, today }, { customerId, discounts }) => {
  const amountPaise = random.getInteger(1, 5000);
  await phone.runtime.api.post('/adjustments', {
    body: { id: random.createUuid(), customerId, amountPaise: -amountPaise },
  });
  discounts.push({ date: today, amountPaise });
};
