import { findRow } from '../../db/businessRows.ts';
import type { MemberRecord, MemberWriteContext } from '../../db/contexts.ts';
import { planServerWrite } from '../../db/rowSource.ts';
import { customers, type ReviewedChange } from '../../db/schema/index.ts';
import {
  ACCESS_LOSS_REASONS,
  BALANCE_REASONS,
  REVIEW_REASONS,
  type ReviewReason,
} from '../../domain/enums.ts';
import type { ErrorCode } from '../../domain/errorCodes.ts';
import { HttpError } from '../../domain/httpError.ts';
import { ENTRY_ENTITIES, holdItems, restoreFormerAccess } from '../rounds/index.ts';
import { getMadeAt, type OutboxItem } from './outboxSchemas.ts';
import { findCustomerId, listDependencies, refersToDeletedRow } from './reviewReferences.ts';

/** Another phone's write can cause these, so an item that had arrived before it would be in review. */
const CONFLICT_CODES: readonly (ErrorCode | undefined)[] = [
  ...BALANCE_REASONS,
  'CUSTOMER_IN_USE',
  'PRODUCT_IN_USE',
  'CUSTOMER_INACTIVE',
  'PRODUCT_INACTIVE',
  'ISSUE_DELIVERED',
  'ALREADY_RECEIVED',
];

function findReason(
  reasons: readonly ReviewReason[],
  code: string | undefined,
): ReviewReason | undefined {
  return reasons.find((reason) => reason === code);
}

/** Returns the context in which `member` has all the access that they have ever had to the customer. */
export async function createFormerContext(
  context: MemberWriteContext,
  member: MemberRecord,
  customerId: string | null,
): Promise<MemberWriteContext> {
  const customer = customerId ? await findRow(context, customers, customerId) : undefined;
  return { ...context, member: restoreFormerAccess(member, customer) };
}

/** Returns the refusal that would remain if the sender had lost no access. Writes nothing. */
async function findRemainingRefusal(
  context: MemberWriteContext,
  { entity, payload }: ReviewedChange,
  customerId: string | null,
  refusal: HttpError,
): Promise<HttpError | null> {
  // `applyDeliveryItems` has already allowed for lost access.
  if (entity === 'delivery' || !findReason(ACCESS_LOSS_REASONS, refusal.code)) return refusal;
  try {
    await planServerWrite(
      await createFormerContext(context, context.member, customerId),
      entity,
      payload,
    );
    return null;
  } catch (error) {
    if (error instanceof HttpError) return error;
    throw error;
  }
}

/**
 * Stores a refused item in Needs review and returns the reason, or throws if the refusal stands.
 * The caller has checked that the sender has held the flags that the item needs.
 */
export async function holdRefusedItem(
  context: MemberWriteContext,
  item: Pick<OutboxItem, 'clientId' | 'madeAt'>,
  change: ReviewedChange,
  refusal: HttpError,
): Promise<ReviewReason> {
  const customerId = await findCustomerId(context, change);
  const madeAt = getMadeAt(item, context.now);
  // A collector's Undo is allowed for a while. The phone's time is trusted only as far as review.
  const senderContext = change.entity === 'paymentReversal' ? { ...context, now: madeAt } : context;
  const remainingRefusal = await findRemainingRefusal(senderContext, change, customerId, refusal);
  const remainingCode = remainingRefusal?.code;
  if (findReason(ACCESS_LOSS_REASONS, remainingCode)) throw remainingRefusal;

  const [dependency] = remainingRefusal ? await listDependencies(context, change) : [];
  const isOrphanedEntry =
    remainingCode === 'NOT_FOUND' &&
    ENTRY_ENTITIES.includes(change.entity) &&
    (await refersToDeletedRow(context, change));
  const isOtherwiseValid = !remainingRefusal || CONFLICT_CODES.includes(remainingCode);
  const ownReason = isOtherwiseValid ? findReason(REVIEW_REASONS, refusal.code) : undefined;
  const reason = isOrphanedEntry
    ? 'NOT_FOUND'
    : (ownReason ?? findReason(REVIEW_REASONS, dependency?.reason));
  if (!reason) throw remainingRefusal;

  await holdItems(context, [
    {
      clientId: item.clientId,
      customerId: customerId ?? dependency?.customerId ?? null,
      reason,
      change,
      madeAt,
    },
  ]);
  return reason;
}
