import { getPriceVersionId } from '@domain/derivedIds';
import { newProductSchema, PRODUCT_DEFAULTS } from '@domain/newRows';
import { productPayloadSchema } from '@domain/payloads';
import { buildPriceIndex, findPriceVersion } from '@domain/prices';

import { createPatchEffect, createPutEffect, type Effect } from '../db/effects';
import { listPriceVersions } from '../db/queries/masterData';
import { getRow } from '../db/rows';
import { createDeactivationEffects } from './activeState';
import { hasFields, parseInput, pickChangedFields, type SaveInput } from './inputs';
import { enqueueChanges, type ServiceContext } from './serviceContext';

type ProductFields = Omit<SaveInput<'product'>, 'id'>;

function createListPriceEffect(
  productId: string,
  effectiveFrom: string,
  pricePaise: number,
): Effect {
  const key = { productId, customerId: null, effectiveFrom };
  return createPutEffect('priceVersions', {
    ...key,
    id: getPriceVersionId(key),
    pricePaise,
    weekdayPricesPaise: null,
  });
}

async function createProduct(context: ServiceContext, fields: ProductFields): Promise<string> {
  const payload = parseInput(newProductSchema, {
    ...fields,
    id: context.createUuid(),
    actionDate: context.today,
  });
  const effects = [
    createPutEffect('products', { ...PRODUCT_DEFAULTS, ...payload }),
    createListPriceEffect(payload.id, context.today, payload.pricePaise),
  ];
  await enqueueChanges(context, 'product', [{ payload, effects }]);
  return payload.id;
}

async function updateProduct(
  context: ServiceContext,
  id: string,
  fields: ProductFields,
): Promise<void> {
  const { transaction, today } = context;
  const product = await getRow(transaction, 'products', id);
  const priceIndex = buildPriceIndex(await listPriceVersions(transaction));
  const listPrice = findPriceVersion(priceIndex, { productId: id, customerId: null, date: today });
  const changedFields = pickChangedFields(fields, {
    ...product,
    pricePaise: listPrice?.pricePaise,
  });
  if (!hasFields(changedFields)) return;

  const payload = parseInput(productPayloadSchema, { ...changedFields, id, actionDate: today });
  const effects = [createPatchEffect('products', id, payload)];
  if (payload.pricePaise !== undefined)
    effects.push(createListPriceEffect(id, today, payload.pricePaise));
  if (payload.active === false) {
    effects.push(...(await createDeactivationEffects(context, 'productId', id)));
  }
  await enqueueChanges(context, 'product', [{ payload, effects }]);
}

/** A changed `pricePaise` starts today. Returns the product's id. */
export async function saveProduct(
  context: ServiceContext,
  { id, ...fields }: SaveInput<'product'>,
): Promise<string> {
  if (id === undefined) return createProduct(context, fields);
  await updateProduct(context, id, fields);
  return id;
}
