import { getDeliveredQuantity } from './accounts';
import { MIN_DATE } from './calendar';
import { getEntry, type Model } from './state';

interface ProductFields {
  packSize: number;
  returnableType: string;
  gstRatePercent: number;
  exchangesContainers: boolean;
  tracksStock: boolean;
}

export function addProduct(model: Model, id: string, fields: ProductFields): void {
  model.products.set(id, {
    packSize: fields.packSize,
    hasBottle: fields.returnableType === 'bottle',
    exchangeFromDate: fields.exchangesContainers ? MIN_DATE : null,
    issueDates: new Set(),
    tracksStock: fields.tracksStock,
    costs: new Map(),
    gstRates: new Map([[MIN_DATE, fields.gstRatePercent]]),
  });
}

/** The rate applies to every date from `fromDate`, so it replaces a planned one. */
export function changeGstRate(
  model: Model,
  id: string,
  ratePercent: number,
  fromDate: string,
): void {
  const product = getEntry(model.products, id);
  const earlierRates = [...product.gstRates].filter(([date]) => date < fromDate);
  product.gstRates = new Map([...earlierRates, [fromDate, ratePercent]]);
}

/** A pack that was delivered keeps its size, unless a person says that it was a mistake. */
export function changePackSize(
  model: Model,
  id: string,
  packSize: number,
  isMistake: boolean,
): void {
  const wasDelivered = [...model.lines.values()].some(
    (line) => line.outcome.productId === id && getDeliveredQuantity(line) > 0,
  );
  if (isMistake || !wasDelivered) getEntry(model.products, id).packSize = packSize;
}

export function setExchange(model: Model, id: string, isOn: boolean, date: string): void {
  const product = getEntry(model.products, id);
  product.exchangeFromDate = isOn ? (product.exchangeFromDate ?? date) : null;
}
