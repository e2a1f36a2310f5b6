import { requireRow } from '../../db/businessRows.ts';
import type { MemberWriteContext } from '../../db/contexts.ts';
import { products } from '../../db/schema/index.ts';
import { getPriceVersionId } from '../../domain/derivedIds.ts';
import type { Payload } from '../../domain/payloads.ts';
import { planPriceChange } from '../../domain/prices.ts';
import { requirePermission } from '../../http/authorization.ts';
import { HttpError } from '../../http/httpError.ts';
import { requireCustomerInScope } from '../customers/access.ts';
import type { ItemOutcome } from '../outbox/outcomes.ts';
import { deleteSyncedRows } from '../sync/tombstoneRepository.ts';
import { listProductPriceVersions, savePriceVersions } from './repository.ts';

export async function changePrice(
  context: MemberWriteContext,
  change: Payload<'priceVersion'>,
): Promise<ItemOutcome> {
  requirePermission(context.member, 'manage_catalogue');
  await requireRow(context, products, change.productId);
  if (change.customerId) await requireCustomerInScope(context, change.customerId);
  const versions = await listProductPriceVersions(context, change.productId);

  if (change.isDeleted) {
    const id = getPriceVersionId(change);
    if (!versions.some((version) => version.customerId === null && version.id !== id)) {
      const message = `product ${change.productId} has no other list price version`;
      throw new HttpError(422, 'PRICE_REQUIRED', message);
    }
    await deleteSyncedRows(context, 'priceVersions', [id]);
  } else {
    await savePriceVersions(context, planPriceChange(versions, change));
  }
  return 'applied';
}
