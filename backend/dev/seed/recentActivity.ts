import { randomUUID } from 'node:crypto';
import type { MemberWriteContext, WriteContext } from '../../src/db/contexts.ts';
import { saveChanges } from '../../src/db/saveChanges.ts';
import { createPutEffect } from '../../src/domain/changes.ts';
import { addDays, addMonths, getMonth, getMonthStartDate } from '../../src/domain/dates.ts';
import type { DeliveryLinePayload } from '../../src/domain/delivery.ts';
import { getDeliveryId } from '../../src/domain/derivedIds.ts';
import type { OutboxItem } from '../../src/modules/sync/outboxSchemas.ts';
import type { Team } from './masterData.ts';
import { applySeedItems, buildItem, getSampleId, getSubscriptionId } from './outbox.ts';
import type { CustomerName } from './sampleData.ts';

function buildCowMilkMarkItem(
  context: WriteContext,
  name: CustomerName,
  date: string,
  mark: Pick<DeliveryLinePayload, 'status' | 'expectedQty' | 'extraQty'>,
): OutboxItem {
  const subscriptionId = getSubscriptionId(context, name, 'cowMilk');
  const productId = getSampleId(context, 'cowMilk');
  return buildItem('delivery', {
    customerId: getSampleId(context, name),
    date,
    markedAt: context.now.toISOString(),
    lines: [{ id: getDeliveryId(subscriptionId, date), subscriptionId, productId, ...mark }],
  });
}

/** The manager's later mark differs from the staff member's, which raises a `MARK_CONFLICT`. */
export async function seedDisputedMark(context: WriteContext, team: Team): Promise<void> {
  const managerContext = {
    ...context,
    member: team.manager,
    now: new Date(`${context.today}T06:45+05:30`),
  };
  await applySeedItems(managerContext, [
    buildCowMilkMarkItem(managerContext, 'Rohit Sharma', context.today, {
      status: 'delivered',
      expectedQty: 1,
      extraQty: 0.5,
    }),
  ]);
}

/** Takes one product below its threshold, so that Today shows a low-stock banner. */
export async function seedWastage(context: MemberWriteContext): Promise<void> {
  await applySeedItems(context, [
    buildItem('stockMovement', {
      id: randomUUID(),
      productId: getSampleId(context, 'paneer'),
      type: 'adjust',
      qty: -7,
      date: context.today,
      note: 'Past its date',
    }),
  ]);
}

function buildTodayItems(context: WriteContext): OutboxItem[] {
  const { today } = context;
  return [
    buildItem('subscriptionVersion', {
      subscriptionId: getSubscriptionId(context, 'Imran Shaikh', 'tonedMilk'),
      quantity: 3,
      effectiveFrom: today,
    }),
    buildItem('pause', {
      id: randomUUID(),
      subscriptionId: getSubscriptionId(context, 'Harpreet Singh', 'tonedMilk'),
      fromDate: today,
      toDate: addDays(today, 2),
    }),
  ];
}

function buildTomorrowItems(context: WriteContext): OutboxItem[] {
  const tomorrow = addDays(context.today, 1);
  return [
    buildItem('pause', {
      id: randomUUID(),
      subscriptionId: getSubscriptionId(context, 'Shruti Deshpande', 'tonedMilk'),
      fromDate: tomorrow,
      toDate: tomorrow,
    }),
    buildCowMilkMarkItem(context, 'Neha Joshi', tomorrow, { expectedQty: 2, extraQty: 1 }),
    buildItem('productIssue', {
      productId: getSampleId(context, 'magazine'),
      deliveryDate: tomorrow,
    }),
  ];
}

function buildNextMonthItems(context: WriteContext): OutboxItem[] {
  const effectiveFrom = getMonthStartDate(addMonths(getMonth(context.today), 1));
  return [
    buildItem('subscriptionVersion', {
      subscriptionId: getSubscriptionId(context, 'Asha Patil', 'cowMilk'),
      quantity: 1.5,
      effectiveFrom,
    }),
    buildItem('priceVersion', {
      productId: getSampleId(context, 'cowMilk'),
      pricePaise: 6200,
      effectiveFrom,
    }),
  ];
}

/** Changes today, tomorrow and next month, and leaves one customer's request unanswered. */
export async function seedUpcomingChanges(context: MemberWriteContext): Promise<void> {
  await applySeedItems(context, [
    ...buildTodayItems(context),
    ...buildTomorrowItems(context),
    ...buildNextMonthItems(context),
  ]);
  await saveChanges(context, [
    createPutEffect('customerRequests', {
      id: randomUUID(),
      customerId: getSampleId(context, 'Vinod Kulkarni'),
      action: 'pause',
      fromDate: addDays(context.today, 2),
      date: addDays(context.today, 5),
      productId: null,
      shift: null,
      quantity: null,
      status: 'pending',
      createdAt: context.now.toISOString(),
    }),
  ]);
}
