import { buildPriceIndex } from '@domain/prices';
import type { PriceVersion } from '@domain/priceVersion';

import { selectRows } from '../../../src/db/rows';
import { getAmountValues, toPriceFields } from '../../../src/screens/prices/priceForm';
import * as services from '../../../src/services/catalogue';
import * as priceEdits from '../model/priceEdits';
import type { Price } from '../model/state';
import type { Intent } from '../types';
import {
  pickAmountPaise,
  pickDate,
  pickEditedValues,
  pickId,
  pickRow,
  type ActionContext,
  type UserAction,
} from './picks';

function getMonthlyRate({
  monthlyPricePaise,
  monthlyDiscountPaise,
}: services.PriceInput): Price['monthlyRate'] {
  if (monthlyPricePaise != null) return { kind: 'fixed', amountPaise: monthlyPricePaise };
  return monthlyDiscountPaise == null
    ? undefined
    : { kind: 'discount', amountPaise: monthlyDiscountPaise };
}

/** A blank daily price is a 30th of a list price's monthly rate, and the list's on an own price. */
export function createPriceIntent(
  { time }: ActionContext,
  input: services.PriceInput & { keepsMonthlyRate?: boolean },
): Intent {
  const { productId, customerId = null, discountPaise } = input;
  const monthlyRate = getMonthlyRate(input);
  const pricePaise =
    input.pricePaise ??
    (monthlyRate && !customerId ? Math.round(monthlyRate.amountPaise / 30) : null);
  const ownKind = discountPaise == null && !monthlyRate ? 'list' : 'discount';
  const price: Price = {
    productId,
    customerId,
    fromDate: input.effectiveFrom,
    kind: pricePaise == null ? ownKind : 'fixed',
    monthlyRate,
    ...priceEdits.createAmounts(
      pricePaise ?? discountPaise ?? 0,
      input.weekdayPricesPaise ?? input.weekdayDiscountsPaise,
    ),
  };
  return (model) =>
    priceEdits.savePrice(model, price, {
      time,
      previousDate: input.previousEffectiveFrom,
      movesCustomerPrices: input.movesCustomerPrices,
      carriesWeekdayPrices: input.carriesWeekdayPrices,
      keepsMonthlyRate: input.keepsMonthlyRate,
      updatesDeliveries: input.updatesDeliveries ?? false,
    });
}

/** Types a price in Edit product: a new one from today, or a correction of the one in force. */
async function retypePrice(context: ActionContext): Promise<void> {
  const { date, random, transaction } = context;
  const productId = await pickId(context, 'products');
  const clause =
    'WHERE productId = ? AND customerId IS NULL AND effectiveFrom <= ? ORDER BY effectiveFrom DESC LIMIT 1';
  const shown = random.pickItem(
    await selectRows(transaction, 'priceVersions', clause, [productId, date]),
  );
  const updatesDeliveries = random.getBoolean();
  const fields = {
    ...pickEditedValues({ pricePaise: pickAmountPaise(context) }, shown),
    updatesDeliveries,
  };
  const priceEffectiveFrom = updatesDeliveries ? shown.effectiveFrom : undefined;
  await services.saveProduct(context, { ...fields, id: productId, priceEffectiveFrom });
  await context.recordIntent(
    createPriceIntent(context, {
      ...fields,
      productId,
      effectiveFrom: priceEffectiveFrom ?? date,
      keepsMonthlyRate: true,
    }),
  );
}

/** Saves the price sheet with random switches and a random answer to its question. */
async function savePriceSheet(context: ActionContext, price: services.PriceInput): Promise<void> {
  const { random } = context;
  const input = {
    ...price,
    movesCustomerPrices: random.getBoolean(),
    carriesWeekdayPrices: random.getBoolean(0.8),
    updatesDeliveries: random.getBoolean(),
  };
  await services.savePrice(context, input);
  await context.recordIntent(createPriceIntent(context, input));
}

/** Changes the amount, a weekday or the monthly rate of a sheet that shows the price in force. */
async function changePrice(context: ActionContext): Promise<void> {
  const { random, transaction } = context;
  const productId = await pickId(context, 'products');
  const customerId = random.getBoolean() ? await pickId(context, 'customers') : null;
  const date = pickDate(context, -3, 3);
  const prices = buildPriceIndex(await selectRows(transaction, 'priceVersions'));
  const kind = customerId
    ? random.pickItem(['fixed', 'fixed', 'below', 'above'] as const)
    : 'fixed';
  const values = getAmountValues(prices, { productId, customerId, date }, kind);
  const amountPaise = kind === 'fixed' ? pickAmountPaise(context) : random.getInteger(1, 3000);
  const weekdayOverrides = values.weekdayOverrides.with(random.getInteger(0, 6), amountPaise);
  const edited = random.pickWeighted<Partial<typeof values>>([
    [{ amountPaise }, 3],
    [{ weekdayOverrides }, 3],
    [{ monthlyPaise: amountPaise * 10 }, 2],
    [{ monthlyPaise: amountPaise * 10, amountPaise: null }, 1],
    [{ monthlyPaise: null, amountPaise }, 2],
  ]);
  await savePriceSheet(context, {
    ...toPriceFields({ ...values, ...edited }),
    productId,
    customerId,
    effectiveFrom: date,
  });
}

async function movePrice(context: ActionContext): Promise<void> {
  const { id, ...price } = await pickRow(context, 'priceVersions');
  const effectiveFrom = pickDate(context, -3, 3);
  await savePriceSheet(context, {
    ...price,
    effectiveFrom,
    previousEffectiveFrom: price.effectiveFrom,
  });
}

function createDeletionIntent(
  { time }: ActionContext,
  { productId, customerId, effectiveFrom }: PriceVersion,
  updatesDeliveries: boolean,
): Intent {
  const key = { productId, customerId, fromDate: effectiveFrom };
  return (model) => priceEdits.deletePrice(model, key, { time, updatesDeliveries });
}

async function removePrice(context: ActionContext): Promise<void> {
  const price = await pickRow(context, 'priceVersions');
  const updatesDeliveries = context.random.getBoolean();
  await services.deletePrice(context, { ...price, updatesDeliveries });
  await context.recordIntent(createDeletionIntent(context, price, updatesDeliveries));
}

/** The person means to drop the planned own prices that their phone shows, too. */
async function restoreListPrice(context: ActionContext): Promise<void> {
  const { date, random, transaction } = context;
  const ownPrices = await selectRows(
    transaction,
    'priceVersions',
    'WHERE customerId IS NOT NULL ORDER BY effectiveFrom',
  );
  const { productId, customerId } = random.pickItem(ownPrices);
  const updatesDeliveries = random.getBoolean();
  const input = { productId, customerId, effectiveFrom: date, updatesDeliveries };
  const intents = ownPrices
    .filter(
      (own) =>
        own.productId === productId && own.customerId === customerId && own.effectiveFrom > date,
    )
    .map((planned) => createDeletionIntent(context, planned, updatesDeliveries))
    .concat(createPriceIntent(context, input));
  await services.endOwnPrice(context, input);
  await context.recordIntent(...intents);
}

export const PRICE_ACTIONS: UserAction[] = [
  { run: retypePrice, permission: 'manage_catalogue', weight: 3 },
  { run: changePrice, permission: 'manage_catalogue', weight: 18 },
  { run: movePrice, permission: 'manage_catalogue', weight: 2 },
  { run: removePrice, permission: 'manage_catalogue', weight: 3 },
  { run: restoreListPrice, permission: 'manage_catalogue', weight: 3 },
];
