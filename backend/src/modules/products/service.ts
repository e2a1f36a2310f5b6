import { findRow, insertSyncedRows, updateSyncedRows } from '../../db/businessRows.ts';
import type { MemberWriteContext } from '../../db/contexts.ts';
import { products } from '../../db/schema/index.ts';
import { getPriceVersionId } from '../../domain/derivedIds.ts';
import { newProductSchema, PRODUCT_DEFAULTS } from '../../domain/newRows.ts';
import type { Payload } from '../../domain/payloads.ts';
import { requirePermission } from '../../http/authorization.ts';
import { parseInput } from '../../http/httpError.ts';
import { cancelDeliveries } from '../deliveries/pendingLineService.ts';
import type { ItemOutcome } from '../outbox/outcomes.ts';
import { savePriceVersions } from '../prices/repository.ts';

export async function saveProduct(
  context: MemberWriteContext,
  payload: Payload<'product'>,
): Promise<ItemOutcome> {
  requirePermission(context.member, 'manage_catalogue');
  const { pricePaise, actionDate = context.today, ...fields } = payload;
  const productId = payload.id;
  const stored = await findRow(context, products, productId);
  if (stored) {
    await updateSyncedRows(context, products, [fields]);
  } else {
    const { name, unit } = parseInput(newProductSchema, payload);
    await insertSyncedRows(context, products, [{ ...PRODUCT_DEFAULTS, ...fields, name, unit }]);
  }

  if (pricePaise !== undefined) {
    const key = { productId, customerId: null, effectiveFrom: actionDate };
    await savePriceVersions(context, [
      { ...key, id: getPriceVersionId(key), pricePaise, weekdayPricesPaise: null },
    ]);
  }
  if (fields.active === false) await cancelDeliveries(context, { productId }, actionDate);
  return 'applied';
}
