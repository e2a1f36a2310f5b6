import { addDays, getMonthEndDate, getMonthStartDate } from '@domain/dates';

import type { TestUser } from './accounts';
import type { AppDriver } from './appDriver';
import { createStop, markDeliveries } from './factories';

type StopOverrides = Parameters<typeof createStop>[1];

const BILLED_MONTH = '2026-11';

/** A customer who took 1 L at ₹60 on every day of `month`. Moves the clock to the day after it. */
export async function createDeliveredMonth(
  owner: TestUser,
  { month = BILLED_MONTH, ...overrides }: StopOverrides & { month?: string } = {},
) {
  const dateRange = { fromDate: getMonthStartDate(month), toDate: getMonthEndDate(month) };
  await owner.server.setDate(addDays(dateRange.toDate, 1));
  const stop = await createStop(owner, {
    ...overrides,
    subscription: { startDate: dateRange.fromDate },
  });
  await markDeliveries(owner, stop.subscription, dateRange);
  return stop;
}

export async function billMonth({ api }: TestUser, month = BILLED_MONTH): Promise<void> {
  await api.post('/invoices/generate', { month });
  await api.post('/invoices/finalize', { month });
}

export async function getBalancePaise({ api }: TestUser, customerId: string): Promise<number> {
  return (await api.get(`/customers/${customerId}/ledger`)).data.balancePaise;
}

/** The server applies the next POST that matches `urlPattern`, but its response never arrives. */
export async function loseNextResponse({ page }: AppDriver, urlPattern: string): Promise<void> {
  await page.route(
    urlPattern,
    async (route) => {
      await route.fetch();
      await route.abort('internetdisconnected');
    },
    { times: 1 },
  );
}
