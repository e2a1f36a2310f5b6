import { z } from 'zod';
import { createDeleteEffect, createPutEffect, type Change } from './changes.ts';
import { indexById } from './collections.ts';
import {
  addDays,
  getBusinessDate,
  getEarlierDate,
  getLaterDate,
  type OpenDateRange,
} from './dates.ts';
import { getPriceVersionId } from './derivedIds.ts';
import {
  amountPaiseField,
  dateField,
  idField,
  signedAmountPaiseField,
  timestampField,
} from './fields.ts';
import { HttpError } from './httpError.ts';
import { requirePermission } from './permissions.ts';
import {
  carryWeekdayPrices,
  convertOwnPrices,
  createPriceVersion,
  listLaterVersions,
} from './priceEdits.ts';
import { buildPriceIndex } from './prices.ts';
import type { Product } from './product.ts';
import type { Repricing } from './repricing.ts';
import { loadRow, type Author, type RowSource, type WriteDefinition } from './writes.ts';

export const priceVersionSchema = z
  .object({
    id: idField,
    productId: idField,
    customerId: idField.nullable().describe('Null for the list price.'),
    effectiveFrom: dateField,
    pricePaise: z
      .int()
      .nullable()
      .describe("Null without `discountPaise` ends a customer's own price."),
    weekdayPricesPaise: z.array(z.int()).nullable().describe('Seven prices, Sunday first.'),
    discountPaise: z
      .int()
      .nullable()
      .describe('An own price as an amount below the list price. Negative is above it.'),
    weekdayDiscountsPaise: z.array(z.int()).nullable().describe('Seven discounts, Sunday first.'),
    monthlyPricePaise: z
      .int()
      .nullable()
      .describe(
        'The rate for a month, per unit subscribed. Extras and orders cost the daily price.',
      ),
    monthlyDiscountPaise: z
      .int()
      .nullable()
      .describe("An own monthly rate as an amount below the list's. Negative is above it."),
  })
  .meta({ id: 'PriceVersion' });
export type PriceVersion = z.infer<typeof priceVersionSchema>;
export type PriceKey = Pick<PriceVersion, 'productId' | 'customerId' | 'effectiveFrom'>;

/** The fields of every payload that sets a price. */
export const repricingFields = {
  enteredAt: timestampField
    .optional()
    .describe(
      'When the user entered the price, which applies to deliveries first marked after it. Defaults to now, and is at most now.',
    ),
  updatesDeliveries: z
    .boolean()
    .optional()
    .describe(
      'True gives the price to the unbilled deliveries that were marked earlier. False keeps their price, even if their marks sync later.',
    ),
};

export const priceVersionPayloadSchema = z
  .strictObject({
    productId: idField,
    customerId: idField.nullable().default(null),
    effectiveFrom: dateField,
    previousEffectiveFrom: dateField
      .optional()
      .describe('Moves the version that starts on this date.'),
    pricePaise: amountPaiseField.nullable().default(null),
    weekdayPricesPaise: z.array(amountPaiseField).length(7).nullable().default(null),
    discountPaise: signedAmountPaiseField
      .nullable()
      .default(null)
      .describe('With `customerId`, in place of `pricePaise`.'),
    weekdayDiscountsPaise: z.array(signedAmountPaiseField).length(7).nullable().default(null),
    monthlyPricePaise: amountPaiseField
      .nullable()
      .default(null)
      .describe(
        "Without a daily price, a list price takes a 30th of it, and an own price the list's.",
      ),
    monthlyDiscountPaise: signedAmountPaiseField
      .nullable()
      .default(null)
      .describe('With `customerId`, in place of `monthlyPricePaise`.'),
    movesCustomerPrices: z
      .boolean()
      .default(false)
      .describe('Turns fixed own prices into discounts, which follow every list price change.'),
    carriesWeekdayPrices: z
      .boolean()
      .default(false)
      .describe('Also sets the changed weekday prices in the later versions.'),
    isDeleted: z.boolean().default(false),
    ...repricingFields,
  })
  .refine(
    (price) =>
      price.isDeleted ||
      price.customerId !== null ||
      (price.pricePaise ?? price.monthlyPricePaise) !== null,
    {
      path: ['pricePaise'],
      error: 'REQUIRED',
    },
  )
  .refine((price) => price.pricePaise === null || price.discountPaise === null, {
    path: ['discountPaise'],
    error: 'AMOUNT_INVALID',
  })
  .refine((price) => price.monthlyPricePaise === null || price.monthlyDiscountPaise === null, {
    path: ['monthlyDiscountPaise'],
    error: 'AMOUNT_INVALID',
  })
  .refine(
    (price) =>
      price.customerId !== null || (price.discountPaise ?? price.monthlyDiscountPaise) === null,
    {
      path: ['customerId'],
      error: 'REQUIRED',
    },
  )
  .refine((price) => price.weekdayDiscountsPaise === null || price.discountPaise !== null, {
    path: ['discountPaise'],
    error: 'REQUIRED',
  });
type PriceVersionPayload = z.output<typeof priceVersionPayloadSchema>;

export interface PriceRows {
  product: Product;
  /** Every version of the product. */
  versions: readonly PriceVersion[];
}

export async function loadPriceRows(
  source: RowSource,
  { productId, customerId }: Pick<PriceKey, 'productId' | 'customerId'>,
): Promise<PriceRows> {
  const product = await loadRow(source, 'products', productId);
  if (customerId) await loadRow(source, 'customers', customerId);
  return { product, versions: await source.listRows('priceVersions', { productId }) };
}

/** Spans the versions that start on `startDates`. The first list price also covers earlier dates. */
function getCoveredRange(
  { product, versions }: PriceRows,
  key: PriceKey,
  startDates: readonly string[],
): OpenDateRange {
  const firstDate = startDates.reduce(getEarlierDate);
  const coversEarlierDates =
    key.customerId === null &&
    !versions.some((row) => row.customerId === null && row.effectiveFrom < firstDate);
  const [next] = listLaterVersions(versions, {
    ...key,
    effectiveFrom: startDates.reduce(getLaterDate),
  });
  return {
    fromDate: coversEarlierDates
      ? getEarlierDate(firstDate, product.firstDeliveryDate ?? firstDate)
      : firstDate,
    toDate: next ? addDays(next.effectiveFrom, -1) : null,
  };
}

function listSavedVersions(
  versions: readonly PriceVersion[],
  payload: PriceVersionPayload,
  enteredDate: string,
): PriceVersion[] {
  if (payload.isDeleted) return [];
  const { effectiveFrom, previousEffectiveFrom = effectiveFrom } = payload;
  const version = createPriceVersion(payload);
  const carried = payload.carriesWeekdayPrices ? carryWeekdayPrices(versions, version) : [];
  const change = {
    ...version,
    effectiveFrom: getEarlierDate(effectiveFrom, previousEffectiveFrom),
  };
  const converted =
    payload.movesCustomerPrices && payload.customerId === null
      ? convertOwnPrices(buildPriceIndex(versions), change, enteredDate)
      : [];
  return [
    version,
    ...carried.filter((row) => row.effectiveFrom !== previousEffectiveFrom),
    ...converted,
  ];
}

export function planPriceChange(
  rows: PriceRows,
  payload: PriceVersionPayload,
  { now }: Pick<Author, 'now'>,
): { changes: Change[]; repricing: Repricing } {
  const { productId, customerId, effectiveFrom, previousEffectiveFrom = effectiveFrom } = payload;
  const enteredAt = new Date(Math.min(new Date(payload.enteredAt ?? now).getTime(), now.getTime()));
  const previousId = getPriceVersionId({ ...payload, effectiveFrom: previousEffectiveFrom });
  const saved = listSavedVersions(rows.versions, payload, getBusinessDate(enteredAt));
  const versionsById = indexById([
    ...rows.versions.filter(({ id }) => id !== previousId),
    ...saved,
  ]);
  const versions = [...versionsById.values()];
  if (!versions.some((row) => row.customerId === null)) {
    const message = `product ${productId} has no other list price version`;
    throw new HttpError(422, 'PRICE_REQUIRED', message);
  }

  const startDates = saved
    .filter((row) => row.customerId === customerId)
    .map((row) => row.effectiveFrom);
  const repricing = {
    ...getCoveredRange(rows, payload, [previousEffectiveFrom, ...startDates]),
    productId,
    customerId,
    previousPrices: buildPriceIndex(rows.versions),
    prices: buildPriceIndex(versions),
    enteredAt: enteredAt.toISOString(),
    updatesDeliveries: payload.updatesDeliveries,
  };
  const changes: Change[] = [
    ...saved.map((row) => createPutEffect('priceVersions', row)),
    ...(versionsById.has(previousId) ? [] : [createDeleteEffect('priceVersions', previousId)]),
    { kind: 'reprice', repricing },
  ];
  return { changes, repricing };
}

export const priceVersionWrite = {
  payloadSchema: priceVersionPayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_catalogue'),
  loadRows: loadPriceRows,
  planChanges: (rows, payload, author) => planPriceChange(rows, payload, author).changes,
} satisfies WriteDefinition<PriceVersionPayload, PriceRows>;
