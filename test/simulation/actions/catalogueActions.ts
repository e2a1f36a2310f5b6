import { selectRows } from '../../../src/db/rows';
import * as services from '../../../src/services/catalogue';
import { recordActivation, recordEdit } from '../model/editOrder';
import * as priceEdits from '../model/priceEdits';
import * as products from '../model/products';
import { deactivateProduct, transferSchedules } from '../model/scheduleEdits';
import {
  pickAmountPaise,
  pickDate,
  pickId,
  pickName,
  pickRow,
  type ActionContext,
  type UserAction,
} from './picks';
import { createPriceIntent } from './priceActions';

const GST_RATES_PERCENT = [0, 5, 12, 18];
const PACK_SIZES = [0.5, 1, 2];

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
  await context.recordIntent((model) => {
    if (!recordActivation(model, id, !active)) return;
    if (active) deactivateProduct(model, id, context.date);
    else model.deactivatedDates.delete(id);
  });
}

async function toggleExchange(context: ActionContext): Promise<void> {
  const { id, exchangesContainers: wasOn } = context.random.pickItem(
    await selectRows(context.transaction, 'products', "WHERE returnableType = 'bottle'"),
  );
  await services.saveProduct(context, { id, exchangesContainers: !wasOn });
  await context.recordIntent((model) => {
    if (recordEdit(model, `${id} exchange`)) products.setExchange(model, id, !wasOn, context.date);
  });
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
  await context.recordIntent((model) => {
    if (recordEdit(model, `${id} GST rate`))
      products.changeGstRate(model, id, gstRatePercent, gstEffectiveFrom);
  });
}

async function changePackSize(context: ActionContext): Promise<void> {
  const { id, ...shown } = await pickRow(context, 'products');
  const packSize = context.random.pickItem(PACK_SIZES.filter((size) => size !== shown.packSize));
  const correctsPackaging = context.random.getBoolean();
  await services.saveProduct(context, { id, packSize, correctsPackaging });
  await context.recordIntent((model) => {
    if (recordEdit(model, `${id} pack size`))
      products.changePackSize(model, id, packSize, correctsPackaging);
  });
}

async function replaceProduct(context: ActionContext): Promise<void> {
  const {
    id: oldId,
    name,
    unit,
    gstRatePercent,
    returnableType,
    exchangesContainers,
    tracksStock,
  } = await pickRow(context, 'products');
  const packSize = context.random.pickItem(PACK_SIZES);
  const fields = {
    name,
    unit,
    gstRatePercent,
    returnableType,
    exchangesContainers,
    tracksStock,
    packSize,
  };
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

export const CATALOGUE_ACTIONS: UserAction[] = [
  { run: addProduct, permission: 'manage_catalogue', weight: 1 },
  { run: toggleProduct, permission: 'manage_catalogue', weight: 1 },
  { run: toggleExchange, permission: 'manage_catalogue', weight: 1 },
  { run: removeProduct, permission: 'manage_catalogue', weight: 1 },
  { run: changeGstRate, permission: 'manage_catalogue', weight: 3 },
  { run: changePackSize, permission: 'manage_catalogue', weight: 2 },
  { run: replaceProduct, permission: 'manage_catalogue', weight: 2 },
];
