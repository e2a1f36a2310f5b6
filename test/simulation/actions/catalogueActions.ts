import { buildPriceIndex } from '@domain/prices';
import type { PriceVersion } from '@domain/priceVersion';

import { selectRows } from '../../../src/db/rows';
import { getAmountValues, toPriceFields } from '../../../src/screens/prices/priceForm';
import * as services from '../../../src/services/catalogue';
import * as priceEdits from '../model/priceEdits';
import * as products from '../model/products';
import { deactivateProduct, transferSchedules } from '../model/scheduleEdits';
import type { Price } from '../model/state';
import type { Intent } from '../types';
import {
  pickAmountPaise,
  pickDate,
  pickEditedValues,
  pickId,
  pickName,
  pickRow,
  type ActionContext,
  type UserAction,
} from './picks';

const GST_RATES_PERCENT = [0, 5, 12, 18];
const PACK_SIZES = [0.5, 1, 2];

function createPriceIntent({ time }: ActionContext, input: services.PriceInput): Intent {
  const { productId, customerId = null, pricePaise, discountPaise } = input;
  const ownKind = discountPaise == null ? 'list' : 'discount';
  const price: Price = {
    productId,
    customerId,
    fromDate: input.effectiveFrom,
    kind: pricePaise == null ? ownKind : 'fixed',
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
      updatesDeliveries: input.updatesDeliveries ?? false,
    });
}

export async function addProduct(context: ActionContext): Promise<void> {
  const { random, date } = context;
  const hasBottle = random.getBoolean(0.6);
  const fields = {
    name: pickName(context),
    unit: 'L',
    packSize: random.pickItem(PACK_SIZES),
    gstRatePercent: random.pickItem(GST_RATES_PERCENT),
    returnableType: hasBottle ? 'bottle' : 'none',
    exchangesContainers: hasBottle && random.getBoolean(0.6),
    tracksStock: random.getBoolean(0.8),
  } as const;
  const pricePaise = pickAmountPaise(context);
  const productId = await services.saveProduct(context, { ...fields, pricePaise });
  const savePrice = createPriceIntent(context, { productId, pricePaise, effectiveFrom: date });
  await context.recordIntent((model) => {
    products.addProduct(model, productId, fields);
    savePrice(model);
  });
}

async function toggleProduct(context: ActionContext): Promise<void> {
  const { id, active } = await pickRow(context, 'products');
  await services.saveProduct(context, { id, active: !active, name: pickName(context) });
  if (active) await context.recordIntent((model) => deactivateProduct(model, id, context.date));
}

async function toggleExchange(context: ActionContext): Promise<void> {
  const { id, exchangesContainers: wasOn } = context.random.pickItem(
    await selectRows(context.transaction, 'products', "WHERE returnableType = 'bottle'"),
  );
  await services.saveProduct(context, { id, exchangesContainers: !wasOn });
  await context.recordIntent((model) => products.setExchange(model, id, !wasOn, context.date));
}

async function removeProduct(context: ActionContext): Promise<void> {
  await services.deleteProduct(context, await pickId(context, 'products'));
}

async function changeGstRate(context: ActionContext): Promise<void> {
  const { id, ...shown } = await pickRow(context, 'products');
  const gstRatePercent = context.random.pickItem(
    GST_RATES_PERCENT.filter((rate) => rate !== shown.gstRatePercent),
  );
  const gstEffectiveFrom = pickDate(context, -3, 2);
  await services.saveProduct(context, { id, gstRatePercent, gstEffectiveFrom });
  await context.recordIntent((model) =>
    products.changeGstRate(model, id, gstRatePercent, gstEffectiveFrom),
  );
}

async function changePackSize(context: ActionContext): Promise<void> {
  const { id, ...shown } = await pickRow(context, 'products');
  const packSize = context.random.pickItem(PACK_SIZES.filter((size) => size !== shown.packSize));
  const correctsPackaging = context.random.getBoolean();
  await services.saveProduct(context, { id, packSize, correctsPackaging });
  await context.recordIntent((model) =>
    products.changePackSize(model, id, packSize, correctsPackaging),
  );
}

async function replaceProduct(context: ActionContext): Promise<void> {
  const {
    id: oldId,
    name,
    unit,
    gstRatePercent,
    returnableType,
    exchangesContainers,
  } = await pickRow(context, 'products');
  const packSize = context.random.pickItem(PACK_SIZES);
  const fields = { name, unit, gstRatePercent, returnableType, exchangesContainers, packSize };
  const pricePaise = pickAmountPaise(context);
  const date = pickDate(context, 0, 2);
  const replaces = { productId: oldId, fromDate: date };
  const productId = await services.saveProduct(context, { ...fields, pricePaise, replaces });
  await context.recordIntent((model) => {
    products.addProduct(model, productId, fields);
    priceEdits.transferPrices(model, oldId, { productId, pricePaise, date });
    transferSchedules(model, oldId, productId, date);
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
    createPriceIntent(context, { ...fields, productId, effectiveFrom: priceEffectiveFrom ?? date }),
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

/** Changes the amount, or one weekday, of a sheet that is prefilled from the price in force. */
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
  if (random.getBoolean(0.6)) values.amountPaise = amountPaise;
  else values.weekdayOverrides[random.getInteger(0, 6)] = amountPaise;
  await savePriceSheet(context, {
    ...toPriceFields(values),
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
  await context.recordIntent((model) => intents.forEach((intent) => intent(model)));
}

export const CATALOGUE_ACTIONS: UserAction[] = [
  { run: addProduct, permission: 'manage_catalogue', weight: 1 },
  { run: toggleProduct, permission: 'manage_catalogue', weight: 1 },
  { run: toggleExchange, permission: 'manage_catalogue', weight: 1 },
  { run: removeProduct, permission: 'manage_catalogue', weight: 1 },
  { run: changeGstRate, permission: 'manage_catalogue', weight: 3 },
  { run: changePackSize, permission: 'manage_catalogue', weight: 2 },
  { run: replaceProduct, permission: 'manage_catalogue', weight: 2 },
  { run: retypePrice, permission: 'manage_catalogue', weight: 3 },
  { run: changePrice, permission: 'manage_catalogue', weight: 18 },
  { run: movePrice, permission: 'manage_catalogue', weight: 2 },
  { run: removePrice, permission: 'manage_catalogue', weight: 3 },
  { run: restoreListPrice, permission: 'manage_catalogue', weight: 3 },
];
