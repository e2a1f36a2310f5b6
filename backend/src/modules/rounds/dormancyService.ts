import { randomUUID } from 'node:crypto';
import type { MemberWriteContext, WriteContext } from '../../db/contexts.ts';
import { MAX_UNSYNCED_DAY_COUNT, type Resumption } from '../../domain/business.ts';
import { createPutEffect } from '../../domain/changes.ts';
import { addDays, getBusinessDate, isDateInRange, type DateRange } from '../../domain/dates.ts';
import { HttpError } from '../../domain/httpError.ts';
import { getBusiness, updateBusiness } from '../identity/index.ts';
import { findLastSyncTime, listMonthlySubscriptionIds } from './dormancyRepository.ts';
import { catchUpDeliveries } from './generationService.ts';
import { applyChanges, applyWrite } from './writeService.ts';

/** Generates the day's deliveries, or makes the business dormant if its phones stopped syncing. */
export async function startBusinessDay(context: WriteContext): Promise<void> {
  if ((await getBusiness(context)).dormantSinceDate !== null) return;
  const lastSyncTime = await findLastSyncTime(context);
  const lastSyncDate = lastSyncTime && getBusinessDate(lastSyncTime);
  if (lastSyncDate && addDays(lastSyncDate, MAX_UNSYNCED_DAY_COUNT) < context.today) {
    await updateBusiness(context, { dormantSinceDate: lastSyncDate });
  } else {
    await catchUpDeliveries(context);
  }
}

/** A holiday withdraws assumed marks and keeps manual ones. Only a pause stops a monthly rate. */
async function cancelDeliveries(context: MemberWriteContext, range: DateRange): Promise<void> {
  const pauses = (await listMonthlySubscriptionIds(context, range)).map((subscriptionId) =>
    createPutEffect('pauses', { id: randomUUID(), subscriptionId, ...range }),
  );
  await applyChanges(context, pauses);
  await applyWrite(context, 'holiday', { id: randomUUID(), ...range });
}

/** Changes nothing unless the business is dormant, so the first answer stands. */
export async function resumeBusiness(
  context: MemberWriteContext,
  { stoppedFromDate }: Resumption,
): Promise<void> {
  const { dormantSinceDate } = await getBusiness(context);
  if (dormantSinceDate === null) return;
  if (stoppedFromDate !== null) {
    const toDate = addDays(context.today, -1);
    if (!isDateInRange(stoppedFromDate, dormantSinceDate, toDate)) {
      const message = `stoppedFromDate (${stoppedFromDate}) must be from ${dormantSinceDate} to ${toDate}`;
      throw new HttpError(422, 'VALIDATION_FAILED', message);
    }
    await cancelDeliveries(context, { fromDate: stoppedFromDate, toDate });
  }
  await updateBusiness(context, { dormantSinceDate: null });
  await catchUpDeliveries(context);
}
