import { randomUUID } from 'node:crypto';
import type { MemberWriteContext, WriteContext } from '../../src/db/contexts.ts';
import { addDays, countDaysBetween, getWeekday } from '../../src/domain/dates.ts';
import { getDeliveryId } from '../../src/domain/derivedIds.ts';
import { finalizeDueCycles } from '../../src/modules/billing/invoices/cycleService.ts';
import { requireCustomer } from '../../src/modules/customers/access.ts';
import { getCurrentMember } from '../../src/modules/identity/scopeService.ts';
import { createAdjustment } from '../../src/modules/rounds/adjustmentService.ts';
import { buildDuePaymentItem } from './dailyActivity.ts';
import type { Team } from './masterData.ts';
import { applySeedItems, buildItem, getSampleId, getSubscriptionId } from './outbox.ts';
import { SAMPLE_PRODUCTS } from './sampleCatalogue.ts';
import { OFFICE_NAME } from './sampleData.ts';

const MONDAY = 1;
const ADVANCE_STEP_PAISE = 10_000;
const REMAINING_ADVANCE_DAY_COUNT = 4;

/**
 * Bills the office on a Monday. The last week before `endDate` is left due, and the bill before it
 * gets a correction.
 */
export async function seedOfficeBill(context: MemberWriteContext, endDate: string): Promise<void> {
  const remainingWeekCount = Math.floor(countDaysBetween(context.today, endDate) / 7);
  if (getWeekday(context.today) !== MONDAY || remainingWeekCount === 0) return;
  const customerId = getSampleId(context, OFFICE_NAME);
  await finalizeDueCycles(context, { customerIds: [customerId] });
  if (remainingWeekCount > 1) return;

  const subscriptionId = getSubscriptionId(context, OFFICE_NAME, 'cowMilk');
  const date = addDays(context.today, -2);
  await createAdjustment(context, {
    id: randomUUID(),
    customerId,
    note: 'Half day on Saturday',
    delivery: {
      id: getDeliveryId(subscriptionId, date),
      subscriptionId,
      productId: getSampleId(context, 'cowMilk'),
      date,
      deliveredQty: 1.5,
    },
  });
}

/** Of two overdue customers, one pays the staff member in cash and one claims a UPI payment. */
export async function seedCollections(context: WriteContext, team: Team): Promise<void> {
  const staffContext = { ...context, member: await getCurrentMember(context, team.staff.id) };
  const payer = await requireCustomer(context, getSampleId(context, 'Pooja Chavan'));
  const claimant = await requireCustomer(context, getSampleId(context, 'Anil Bhosale'));
  await applySeedItems(staffContext, [
    buildDuePaymentItem(staffContext, payer),
    buildItem('paymentClaim', {
      id: randomUUID(),
      customerId: claimant.id,
      amountPaise: claimant.balancePaise,
      paidDate: context.today,
    }),
  ]);
}

/** Backdates an advance to `startDate`. Its amount leaves only a few days of milk unspent today. */
export async function seedAdvance(context: MemberWriteContext, startDate: string): Promise<void> {
  const dayCount = countDaysBetween(startDate, context.today) + REMAINING_ADVANCE_DAY_COUNT;
  const stepCount = Math.ceil((dayCount * SAMPLE_PRODUCTS.cowMilk.pricePaise) / ADVANCE_STEP_PAISE);
  await applySeedItems(context, [
    buildItem('payment', {
      id: randomUUID(),
      customerId: getSampleId(context, 'Lata Kale'),
      date: startDate,
      mode: 'upi',
      amountPaise: stepCount * ADVANCE_STEP_PAISE,
    }),
  ]);
}
