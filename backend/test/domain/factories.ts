import type { Delivery } from '../../src/domain/delivery.ts';
import { createPendingLine } from '../../src/domain/deliveryLines.ts';
import type { Holiday } from '../../src/domain/holiday.ts';
import { buildSchedules, type Schedule } from '../../src/domain/schedule.ts';
import { SUBSCRIPTION_DEFAULTS, type Subscription } from '../../src/domain/subscription.ts';
import { buildVersion } from '../../src/domain/subscriptionVersion.ts';

export const SUBSCRIPTION_ID = '6f1c2a54-3b0e-4c57-9d1a-0e8f5b7a2c10';

interface ScheduleOptions extends Partial<Subscription> {
  pauses?: [fromDate: string, toDate: string | null][];
  versions?: [effectiveFrom: string, quantity: number][];
  holidays?: Omit<Holiday, 'id' | 'note'>[];
}

export function createSchedule({
  pauses = [],
  versions = [],
  holidays = [],
  ...fields
}: ScheduleOptions = {}): Schedule {
  const subscriptionId = SUBSCRIPTION_ID;
  return buildSchedules({
    subscribers: [
      {
        customer: { routeId: 'route-a', sequence: 1, formerRoutes: [] },
        subscription: {
          ...SUBSCRIPTION_DEFAULTS,
          id: subscriptionId,
          customerId: 'customer',
          productId: 'milk',
          quantity: 1,
          pattern: 'daily',
          startDate: '2026-11-01',
          ...fields,
        },
      },
    ],
    pauses: pauses.map(([fromDate, toDate]) => ({
      id: fromDate,
      subscriptionId,
      fromDate,
      toDate,
    })),
    versions: versions.map(([effectiveFrom, quantity]) =>
      buildVersion(subscriptionId, effectiveFrom, { quantity }),
    ),
    holidays: holidays.map((holiday) => ({ ...holiday, id: holiday.fromDate, note: null })),
    productIssues: [],
  })[0] as Schedule;
}

export function createLine(fields: Partial<Delivery> = {}): Delivery {
  const line = createPendingLine({
    id: 'line',
    customerId: 'customer',
    productId: 'milk',
    subscriptionId: SUBSCRIPTION_ID,
    date: '2026-11-10',
    shift: 'morning',
    expectedQty: 1,
  });
  return { ...line, ...fields };
}
