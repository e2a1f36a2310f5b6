import type { WriteContext } from '../../db/contexts.ts';
import { resyncMonthlyAmounts } from '../../db/monthlyRates.ts';
import { runMemberTransaction } from '../../db/transactions.ts';
import { addDays, getBusinessDate } from '../../domain/dates.ts';
import { HttpError } from '../../domain/httpError.ts';
import type { MemberRequestContext } from '../../http/requestContext.ts';
import { getBusiness, updateBusiness } from '../identity/index.ts';
import { clearExpiredSyncVersions, listAssumedCustomerIds } from './generationRepository.ts';
import { applySchedules } from './reconciliationService.ts';
import { settleWaitingWithdrawals } from './withdrawalService.ts';

/**
 * Creates the lines of every date through today, with assumed marks on the days that have ended.
 * Every billing write calls this first, so its 409 BUSINESS_DORMANT refuses them all.
 */
export async function catchUpDeliveries(context: WriteContext): Promise<void> {
  const { today } = context;
  const { generatedThroughDate: lastDate, dormantSinceDate } = await getBusiness(context);
  if (dormantSinceDate !== null) {
    throw new HttpError(409, 'BUSINESS_DORMANT', `business is dormant since ${dormantSinceDate}`);
  }
  if (lastDate >= today) return;

  const customerIds = await listAssumedCustomerIds(context, lastDate);
  if (customerIds.length > 0) {
    await applySchedules(context, { customerIds }, { fromDate: lastDate, toDate: lastDate });
  }
  await applySchedules(context, {}, { fromDate: addDays(lastDate, 1), toDate: today });
  await settleWaitingWithdrawals(context);
  await resyncMonthlyAmounts(context);
  await clearExpiredSyncVersions(context);
  await updateBusiness(context, { generatedThroughDate: today });
}

/** Runs no query unless the business is behind. Returns true if it was. */
export async function ensureDeliveriesGenerated(request: MemberRequestContext): Promise<boolean> {
  if (request.business.dormantSinceDate !== null) return false;
  const isBehind = request.business.generatedThroughDate < getBusinessDate(request.clock.getNow());
  if (isBehind) await runMemberTransaction(request, catchUpDeliveries);
  return isBehind;
}
