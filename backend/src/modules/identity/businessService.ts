import type { MemberWriteContext } from '../../db/contexts.ts';
import { resyncCustomers } from '../../db/customerResync.ts';
import { runMemberTransaction, runTransaction } from '../../db/transactions.ts';
import type { Business } from '../../domain/business.ts';
import { getBusinessDate } from '../../domain/dates.ts';
import { HttpError, parseInput } from '../../domain/httpError.ts';
import type { MemberRequestContext, UserRequestContext } from '../../http/requestContext.ts';
import type { Account } from './accountSchemas.ts';
import { changeLanguage } from './accountService.ts';
import { addOwner } from './activationService.ts';
import {
  deleteBusinessRow,
  getBusiness,
  insertBusiness,
  updateBusiness,
} from './businessRepository.ts';
import { businessDetailsSchema, toBusiness, type BusinessDetails } from './businessSchemas.ts';
import { getCurrentOwner } from './scopeService.ts';
import { requireRecentCode } from './sessionService.ts';

function requireOwnBusiness({ member }: MemberRequestContext, businessId: string): void {
  if (businessId !== member.businessId) {
    throw new HttpError(404, 'NOT_FOUND', `business ${businessId} does not exist`);
  }
}

export async function createBusiness(
  request: UserRequestContext,
  details: BusinessDetails,
): Promise<Account> {
  const now = request.clock.getNow();
  const today = getBusinessDate(now);
  await runTransaction(request.database, async (transaction) => {
    const { id: businessId, syncVersion } = await insertBusiness(transaction, {
      ...details,
      syncVersion: 1,
      generatedThroughDate: today,
      createdAt: now,
    });
    await addOwner({ transaction, businessId, syncVersion, now, today }, request.user);
  });
  return changeLanguage(request, details.language);
}

export async function editBusiness(
  request: MemberRequestContext,
  businessId: string,
  changes: Partial<BusinessDetails>,
): Promise<Business> {
  requireOwnBusiness(request, businessId);
  return runMemberTransaction(request, async (context) => {
    const business = await getBusiness(context);
    const details = parseInput(businessDetailsSchema, { ...business, ...changes });
    // Clearing counts as a change, or two requests could replace `upiId` without a code.
    if (business.upiId && details.upiId !== business.upiId) requireRecentCode(request);
    if (details.monthlyChargePaise !== business.monthlyChargePaise) await resyncCustomers(context);
    return toBusiness(await updateBusiness(context, details), context.member);
  });
}

export async function deleteBusiness(
  request: MemberRequestContext,
  businessId: string,
): Promise<void> {
  requireOwnBusiness(request, businessId);
  requireRecentCode(request);
  await runMemberTransaction(request, eraseBusiness);
}

export async function eraseBusiness(context: MemberWriteContext): Promise<void> {
  await getCurrentOwner(context);
  await deleteBusinessRow(context);
}
