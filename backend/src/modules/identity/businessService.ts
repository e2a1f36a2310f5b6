import type { MemberWriteContext, ReadContext } from '../../db/contexts.ts';
import { runTransaction } from '../../db/transactions.ts';
import type { Business } from '../../domain/business.ts';
import { getBusinessDate } from '../../domain/dates.ts';
import { HttpError, parseInput } from '../../domain/httpError.ts';
import type { UserRequestContext } from '../../http/requestContext.ts';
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

function requireOwnBusiness(context: ReadContext, businessId: string): void {
  if (businessId !== context.businessId) {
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
  context: MemberWriteContext,
  businessId: string,
  changes: Partial<BusinessDetails>,
): Promise<Business> {
  requireOwnBusiness(context, businessId);
  const details = parseInput(businessDetailsSchema, {
    ...(await getBusiness(context)),
    ...changes,
  });
  return toBusiness(await updateBusiness(context, details), context.member);
}

export async function deleteBusiness(
  context: MemberWriteContext,
  businessId: string,
): Promise<void> {
  requireOwnBusiness(context, businessId);
  await deleteBusinessRow(context);
}
