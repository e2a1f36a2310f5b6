import { getMonthStartDate, listDates } from '@domain/dates';
import type { Delivery } from '@domain/delivery';
import { getEarliestRetainedDate } from '@domain/syncProtocol';

import { findCustomerDetails, type CustomerDetails } from '../../src/db/queries/customers';
import { savePrice, saveProduct } from '../../src/services/catalogue';
import { quickAddCustomer } from '../../src/services/customers';
import {
  connectSession,
  sendSignInCode,
  signIn,
  startBusiness,
} from '../../src/services/session/signIn';
import { buildLinesByDate } from '../../src/services/stops';
import { createPhone, type Phone } from '../releases/phone';
import type { Backend } from '../simulation/backend';
import { createRandom, type Random } from '../simulation/random';
import { MONTHS, type Account } from './model';

export const START_DATE = '2026-11-24';
export const END_DATE = '2026-12-31';
export const UPI_ID = 'gokul@example';

export interface ModelProduct {
  id: string;
  name: string;
  pricesByMonth: Map<string, number>;
  /** The list's monthly rates. */
  ratesByMonth: Map<string, number | null>;
}

/** The owner's phone on the real server, beside the model of the same business. */
export interface Scenario {
  backend: Backend;
  phone: Phone;
  random: Random;
  /** Epoch milliseconds. */
  now: number;
  today: string;
  products: ModelProduct[];
  accounts: Account[];
}

async function addProduct(
  { phone, products }: Scenario,
  name: string,
  pricePaise: number,
): Promise<void> {
  const id = await phone.run(saveProduct, { name, unit: 'L', quantityStep: 0.25, pricePaise });
  for (const month of MONTHS) {
    await phone.run(savePrice, { productId: id, effectiveFrom: getPriceDate(month), pricePaise });
  }
  products.push({
    id,
    name,
    ratesByMonth: new Map(),
    pricesByMonth: new Map(MONTHS.map((month) => [month, pricePaise])),
  });
}

/** Each month has one price, from this date. */
export function getPriceDate(month: string): string {
  return START_DATE.startsWith(month) ? START_DATE : getMonthStartDate(month);
}

async function addAccount(
  { phone, products, accounts }: Scenario,
  customer: { name: string; openingBalancePaise: number; monthlyChargePaise: number },
): Promise<void> {
  const schedule = { quantity: 1, pattern: 'daily', startDate: START_DATE } as const;
  await phone.run(quickAddCustomer, {
    customer,
    subscriptions: products.map(({ id }) => ({ ...schedule, productId: id })),
  });
  accounts.push({
    customerId: await phone.getId('customers', customer.name),
    name: customer.name,
    monthlyChargePaise: customer.monthlyChargePaise,
    today: START_DATE,
    ownRates: new Map(),
    opening: { date: START_DATE, amountPaise: customer.openingBalancePaise },
    lines: listDates(START_DATE, END_DATE).flatMap((date) =>
      products.map(({ name }) => ({
        productName: name,
        date,
        markedQty: null,
        pricePaise: null,
        isPaused: false,
        ratePaise: null,
        billedCoveredQty: 0,
        corrections: [],
      })),
    ),
    invoices: [],
    payments: [],
    discounts: [],
  });
}

export async function startScenario(backend: Backend, seed: number): Promise<Scenario> {
  const phone = createPhone(backend.server.url, () => new Date(scenario.now));
  const scenario: Scenario = {
    backend,
    phone,
    random: createRandom(seed),
    now: Date.parse(`${START_DATE}T06:00:00+05:30`),
    today: START_DATE,
    products: [],
    accounts: [],
  };
  const phoneNumber = String(9_000_000_000 + seed);
  await backend.freezeClock(scenario.now);
  await sendSignInCode(phone.runtime, phoneNumber);
  await signIn(phone.runtime, {
    phone: phoneNumber,
    code: await backend.server.getLastCode(phoneNumber),
  });
  await connectSession(phone.runtime);
  await startBusiness(phone.runtime, {
    name: 'Gokul Dairy',
    language: 'en',
    invoicePrefix: 'GD',
    upiId: UPI_ID,
  });
  await phone.sync();
  await addProduct(scenario, 'Milk', 6225);
  await addProduct(scenario, 'Curd', 9001);
  await addAccount(scenario, {
    name: 'Asha',
    openingBalancePaise: 20_000,
    monthlyChargePaise: 3000,
  });
  await addAccount(scenario, { name: 'Bala', openingBalancePaise: -70_000, monthlyChargePaise: 0 });
  await phone.sync();
  return scenario;
}

export async function readCustomer(
  { phone, today }: Scenario,
  { customerId }: Account,
): Promise<CustomerDetails> {
  const details = await phone.workspace.database.read((reader) =>
    findCustomerDetails(reader, customerId, today),
  );
  if (!details) throw new Error(`customer ${customerId} is not on the phone`);
  return details;
}

/** The calendar's lines: the phone's recent rows, and the server's older ones. */
export async function readCalendar(
  scenario: Scenario,
  account: Account,
  month: string,
): Promise<Delivery[]> {
  const { phone, today } = scenario;
  const { schedules, deliveries } = await readCustomer(scenario, account);
  const { items } = await phone.runtime.api.get('/deliveries', {
    query: { customerId: account.customerId, fromDate: START_DATE, toDate: today, limit: 500 },
  });
  const linesByDate = buildLinesByDate({
    month,
    today,
    schedules,
    localRows: deliveries,
    serverRows: items.filter(({ date }) => date < getEarliestRetainedDate(today)),
    isRouteInScope: () => true,
  });
  return [...linesByDate.values()].flat();
}
