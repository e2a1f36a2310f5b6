import {
  addDays,
  getDate,
  getEarliestDate,
  getLatestDate,
  MIN_DATE,
  type DateRange,
} from './calendar';
import { recordEdit } from './editOrder';
import {
  findAmounts,
  findChangedPricePaise,
  findListPrice,
  findPriceOn,
  hasOwner,
  listPrices,
  mapAmounts,
  subtractAmounts,
} from './prices';
import {
  isBilled,
  type Amounts,
  type Model,
  type Price,
  type PriceChange,
  type PriceOwner,
} from './state';

// What people do to prices.

type PriceKey = Pick<Price, 'productId' | 'customerId' | 'fromDate'>;

/** When the person acted, and their answer about the deliveries that were already marked. */
export type PriceAnswer = Pick<PriceChange, 'time' | 'updatesDeliveries'>;

interface SaveOptions extends PriceAnswer {
  /** The date that an edited price had. */
  previousDate?: string;
  movesCustomerPrices?: boolean;
  carriesWeekdayPrices?: boolean;
  /** True for Edit product, which has no field for it. */
  keepsMonthlyRate?: boolean;
}

export function createAmounts(basePaise: number, weekdayPaise?: number[] | null): Amounts {
  return { basePaise, weekdayPaise: weekdayPaise ?? Array<number>(7).fill(basePaise) };
}

function recordChange(model: Model, change: PriceChange): void {
  model.prices = change.after;
  model.priceChanges.push(change);
  for (const line of model.lines.values()) {
    const { customerId, date, price } = line;
    if (!price || line.salePricePaise !== undefined || isBilled(model, customerId, date)) continue;
    const purchase = { customerId, date, productId: price.productId };
    const pricePaise = findChangedPricePaise(change, purchase, price.time) ?? price.pricePaise;
    price.pricePaise = pricePaise;
  }
}

/** From the first of `dates` until the price that follows the last. */
function getCoveredRange(prices: readonly Price[], owner: PriceOwner, dates: string[]): DateRange {
  const storedDates = listPrices(prices, owner).map((price) => price.fromDate);
  const fromDate = getEarliestDate(...dates);
  const isFirstListPrice =
    owner.customerId === null && storedDates.every((date) => date >= fromDate);
  const nextDate = storedDates.find((date) => date > getLatestDate(...dates));
  return {
    fromDate: isFirstListPrice ? MIN_DATE : fromDate,
    toDate: nextDate ? addDays(nextDate, -1) : null,
  };
}

function replacePrice(model: Model, removed: PriceKey, saved: Price[], answer: PriceAnswer): void {
  const { productId, customerId } = removed;
  const before = model.prices;
  const keys = [removed, ...saved];
  const kept = before.filter(
    (price) => !keys.some((key) => hasOwner(price, key) && price.fromDate === key.fromDate),
  );
  const dates = keys.filter((key) => hasOwner(key, removed)).map((key) => key.fromDate);
  const range = getCoveredRange(before, removed, dates);
  const after = [...kept, ...saved];
  recordChange(model, { ...answer, ...range, productId, customerId, before, after });
}

/** Null if the weekday has no price of its own. */
function getWeekdayOverride(amounts: Amounts | undefined, weekday: number): number | null {
  const amountPaise = amounts?.weekdayPaise[weekday] ?? null;
  return amountPaise === amounts?.basePaise ? null : amountPaise;
}

/** Returns the later prices that change when they take the weekdays that `saved` changes. */
function carryWeekdays(prices: readonly Price[], saved: Price): Price[] {
  const previous = findAmounts(prices, { ...saved, date: saved.fromDate });
  return listPrices(prices, saved)
    .filter((later) => later.kind === 'fixed' && later.fromDate > saved.fromDate)
    .flatMap((later) => {
      const weekdayPaise = later.weekdayPaise.map((amountPaise, weekday) => {
        const override = getWeekdayOverride(saved, weekday);
        const isChanged = override !== getWeekdayOverride(previous, weekday);
        return isChanged ? (override ?? later.basePaise) : amountPaise;
      });
      return String(weekdayPaise) === String(later.weekdayPaise) ? [] : { ...later, weekdayPaise };
    });
}

/** Each fixed own price becomes its distance from the list price that it had before the change. */
function convertOwnPrices(
  prices: readonly Price[],
  { productId, fromDate, monthlyRate }: Price,
  enteredDate: string,
): Price[] {
  return prices
    .filter((own) => own.productId === productId && own.customerId)
    .filter((own) => own === findPriceOn(prices, { ...own, date: fromDate }))
    .flatMap((own): Price[] => {
      const clampDate = (date: string): string =>
        getLatestDate(own.fromDate, getEarliestDate(enteredDate, date));
      const list = findListPrice(prices, { ...own, date: clampDate(addDays(fromDate, -1)) });
      if (!list) return [];
      let converted = own;
      if (own.kind === 'fixed')
        converted = { ...own, ...subtractAmounts(list, own), kind: 'discount' };
      if (own.monthlyRate?.kind === 'fixed' && list.monthlyRate && monthlyRate) {
        const amountPaise = list.monthlyRate.amountPaise - own.monthlyRate.amountPaise;
        converted = { ...converted, monthlyRate: { kind: 'discount', amountPaise } };
      }
      return converted === own ? [] : [{ ...converted, fromDate: clampDate(fromDate) }];
    });
}

function setPrice(model: Model, price: Price, options: SaveOptions): void {
  const {
    previousDate = price.fromDate,
    movesCustomerPrices,
    carriesWeekdayPrices,
    keepsMonthlyRate,
    ...answer
  } = options;
  const { monthlyRate } = findListPrice(model.prices, { ...price, date: price.fromDate }) ?? {};
  const saved = [keepsMonthlyRate ? { ...price, monthlyRate } : price];
  if (carriesWeekdayPrices && price.kind === 'fixed') {
    const carried = carryWeekdays(model.prices, price);
    saved.push(...carried.filter(({ fromDate }) => fromDate !== previousDate));
  }
  if (movesCustomerPrices && price.customerId === null) {
    const fromDate = getEarliestDate(previousDate, price.fromDate);
    saved.push(...convertOwnPrices(model.prices, { ...price, fromDate }, getDate(answer.time)));
  }
  replacePrice(model, { ...price, fromDate: previousDate }, saved, answer);
}

function recordPriceEdit(model: Model, { productId, customerId, fromDate }: PriceKey): boolean {
  return recordEdit(model, `${productId} price ${customerId} ${fromDate}`);
}

/** A later edit of either date of a move leaves only the other half of it. */
export function savePrice(model: Model, price: Price, options: SaveOptions): void {
  const { previousDate = price.fromDate, time, updatesDeliveries } = options;
  const previous = { ...price, fromDate: previousDate };
  const removesPrevious = recordPriceEdit(model, previous);
  if (recordPriceEdit(model, price))
    setPrice(model, price, {
      ...options,
      previousDate: removesPrevious ? previousDate : undefined,
    });
  else if (removesPrevious) replacePrice(model, previous, [], { time, updatesDeliveries });
}

export function deletePrice(model: Model, key: PriceKey, answer: PriceAnswer): void {
  if (recordPriceEdit(model, key)) replacePrice(model, key, [], answer);
}

/** Gives every unbilled delivery of the product in `range` the price of its date. */
export function correctPrices(model: Model, productId: string, range: DateRange): void {
  recordChange(model, {
    ...range,
    productId,
    customerId: null,
    coversAllCustomers: true,
    time: model.now,
    updatesDeliveries: true,
    before: model.prices,
    after: model.prices,
  });
}

/** The prices of `oldId` from `date` on, in the proportion of the two list prices. */
export function transferPrices(
  model: Model,
  oldId: string,
  { productId, pricePaise, date }: { productId: string; pricePaise: number; date: string },
): void {
  const list = findAmounts(model.prices, { productId: oldId, customerId: null, date });
  const ratio = list?.basePaise ? pricePaise / list.basePaise : 1;
  const isCurrentOrPlanned = (price: Price): boolean =>
    price === list ||
    price.fromDate > date ||
    price === findPriceOn(model.prices, { ...price, date });
  const scaled = model.prices
    .filter((price) => price.productId === oldId && isCurrentOrPlanned(price))
    .map((price) => ({
      ...price,
      ...mapAmounts(price, (amountPaise) => Math.round(amountPaise * ratio)),
      monthlyRate: price.monthlyRate && {
        ...price.monthlyRate,
        amountPaise: Math.round(price.monthlyRate.amountPaise * ratio),
      },
      productId,
      fromDate: getLatestDate(price.fromDate, date),
    }));
  model.prices = [...model.prices, ...scaled];
}
