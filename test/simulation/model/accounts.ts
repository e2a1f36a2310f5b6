import { countHeldBottles } from './bottles';
import {
  isBilled,
  listLines,
  sumValues,
  type Account,
  type CashEntry,
  type Line,
  type Model,
} from './state';

// What each customer owes, has deposited and holds. All three are sums, and none is stored.

export const ROUND_OFF_LIMIT_PAISE = 1000;

/** The simulation's quantities are multiples of 0.25, so the product is exact. */
export function calculateAmountPaise(quantity: number, pricePaise: number): number {
  return Math.round(quantity * pricePaise);
}

export function getDeliveredQuantity({ outcome }: Line): number {
  return outcome.status === 'delivered' ? outcome.quantity : 0;
}

/** The quantity that costs the daily price. */
export function getChargedQuantity(line: Line): number {
  return Math.max(0, getDeliveredQuantity(line) - line.coveredQuantity);
}

export function getLineAmountPaise(line: Line): number {
  return calculateAmountPaise(getChargedQuantity(line), line.price?.pricePaise ?? 0);
}

/** What a line has changed by since it was billed. */
function getCorrectionPaise(model: Model, line: Line): number {
  return isBilled(model, line.customerId, line.date)
    ? getLineAmountPaise(line) - line.billedPaise
    : 0;
}

export function predictAccount(model: Model, customerId: string): Account {
  const isOwn = (item: { customerId: string }): boolean => item.customerId === customerId;
  const entries: Partial<Account>[] = [
    ...[...model.entries.values()].filter(isOwn),
    ...listLines(model, customerId).map((line) => ({
      balancePaise: getCorrectionPaise(model, line),
    })),
    ...model.bills
      .filter((bill) => isOwn(bill) && !bill.isVoid)
      .map((bill) => ({ balancePaise: bill.subtotalPaise })),
  ];
  return {
    balancePaise: sumValues(entries, (entry) => entry.balancePaise),
    depositPaise: sumValues(entries, (entry) => entry.depositPaise),
    bottleCount: countHeldBottles(model, customerId),
  };
}

/** Waives no more than the cash leaves of the dues on arrival, and nothing beyond the limit. */
export function addPayment(
  model: Model,
  id: string,
  {
    customerId,
    roundOffPaise = 0,
    ...cash
  }: CashEntry & { customerId: string; roundOffPaise?: number },
): void {
  const remainingPaise = predictAccount(model, customerId).balancePaise - cash.amountPaise;
  const isWaivable = remainingPaise > 0 && remainingPaise <= ROUND_OFF_LIMIT_PAISE;
  const waivedPaise = isWaivable ? Math.min(roundOffPaise, remainingPaise) : 0;
  model.entries.set(id, { customerId, cash, balancePaise: -cash.amountPaise - waivedPaise });
}
