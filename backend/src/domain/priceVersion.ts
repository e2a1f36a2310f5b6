import { z } from 'zod';
import { createDeleteEffect, createPutEffect, type Change } from './changes.ts';
import { WEEKDAYS } from './dates.ts';
import { getPriceVersionId } from './derivedIds.ts';
import { amountPaiseField, dateField, idField } from './fields.ts';
import { HttpError } from './httpError.ts';
import { requirePermission } from './permissions.ts';
import {
  buildPriceIndex,
  findListVersion,
  getWeekdayPricePaise,
  listOwnPricesInForce,
} from './prices.ts';
import { loadRow, type WriteDefinition } from './writes.ts';

export const priceVersionSchema = z
  .object({
    id: idField,
    productId: idField,
    customerId: idField.nullable().describe('Null for the list price.'),
    effectiveFrom: dateField,
    pricePaise: z.int().nullable().describe("Null ends a customer's own price."),
    weekdayPricesPaise: z.array(z.int()).nullable().describe('Seven prices, Sunday first.'),
  })
  .meta({ id: 'PriceVersion' });
export type PriceVersion = z.infer<typeof priceVersionSchema>;

export const priceVersionPayloadSchema = z
  .strictObject({
    productId: idField,
    customerId: idField.nullable().default(null),
    effectiveFrom: dateField,
    pricePaise: amountPaiseField.nullable().default(null),
    weekdayPricesPaise: z.array(amountPaiseField).length(7).nullable().default(null),
    movesCustomerPrices: z.boolean().default(false),
    isDeleted: z.boolean().default(false),
  })
  .refine((price) => price.isDeleted || price.customerId !== null || price.pricePaise !== null, {
    path: ['pricePaise'],
    error: 'REQUIRED',
  });
type PriceVersionPayload = z.output<typeof priceVersionPayloadSchema>;

/** Moves `ownVersion` by the difference between the two list versions, weekday by weekday. */
function moveOwnPrice(
  ownVersion: PriceVersion,
  oldList: PriceVersion,
  newList: PriceVersion,
): PriceVersion {
  const movePrice = (getPrice: (version: PriceVersion) => number): number =>
    Math.max(0, getPrice(ownVersion) + getPrice(newList) - getPrice(oldList));
  const pricePaise = movePrice((version) => version.pricePaise ?? 0);
  const weekdayPrices = WEEKDAYS.map((weekday) =>
    movePrice((version) => getWeekdayPricePaise(version, weekday)),
  );
  const key = {
    productId: ownVersion.productId,
    customerId: ownVersion.customerId,
    effectiveFrom: newList.effectiveFrom,
  };
  return {
    ...key,
    id: getPriceVersionId(key),
    pricePaise,
    weekdayPricesPaise: weekdayPrices.every((price) => price === pricePaise) ? null : weekdayPrices,
  };
}

/**
 * Returns the versions that `change` writes: its own, and with `movesCustomerPrices` one for each
 * customer whose own price is in force on `effectiveFrom`.
 */
export function planPriceChange(
  productVersions: readonly PriceVersion[],
  change: PriceVersionPayload,
): PriceVersion[] {
  const { productId, customerId, effectiveFrom, pricePaise, weekdayPricesPaise } = change;
  const newVersion = {
    id: getPriceVersionId(change),
    productId,
    customerId,
    effectiveFrom,
    pricePaise,
    weekdayPricesPaise,
  };
  const index = buildPriceIndex(productVersions);
  const oldList = findListVersion(index, productId, effectiveFrom);
  if (!change.movesCustomerPrices || customerId !== null || !oldList) return [newVersion];

  const ownVersions = listOwnPricesInForce(index, productId, effectiveFrom);
  return [newVersion, ...ownVersions.map((version) => moveOwnPrice(version, oldList, newVersion))];
}

function planPriceVersion(versions: PriceVersion[], payload: PriceVersionPayload): Change[] {
  if (!payload.isDeleted) {
    return planPriceChange(versions, payload).map((row) => createPutEffect('priceVersions', row));
  }
  const id = getPriceVersionId(payload);
  if (!versions.some((version) => version.customerId === null && version.id !== id)) {
    const message = `product ${payload.productId} has no other list price version`;
    throw new HttpError(422, 'PRICE_REQUIRED', message);
  }
  return [createDeleteEffect('priceVersions', id)];
}

export const priceVersionWrite = {
  payloadSchema: priceVersionPayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_catalogue'),
  async loadRows(source, { productId, customerId }) {
    await loadRow(source, 'products', productId);
    if (customerId) await loadRow(source, 'customers', customerId);
    return source.listRows('priceVersions', { productId });
  },
  planChanges: planPriceVersion,
} satisfies WriteDefinition<PriceVersionPayload, PriceVersion[]>;
