import { getEntry, isBilled, type Account, type Line, type Model } from './state';

// What each customer owes, has deposited and holds. All three are sums, and none is stored.

export function sumValues<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number | undefined,
): number {
  return items.reduce((sum, item) => sum + (getValue(item) ?? 0), 0);
}

/** The simulation's quantities are multiples of 0.25, so the product is exact. */
export function calculateAmountPaise(quantity: number, pricePaise: number): number {
  return Math.round(quantity * pricePaise);
}

export function getDeliveredQuantity({ outcome }: Line): number {
  return outcome.status === 'delivered' ? outcome.quantity : 0;
}

export function getLineAmountPaise(line: Line): number {
  return calculateAmountPaise(getDeliveredQuantity(line), line.price?.pricePaise ?? 0);
}

/** The bottles that a line issued, and its correction since it was billed. */
function getLineEntry(model: Model, line: Line): Partial<Account> {
  const { hasBottle } = getEntry(model.products, line.outcome.productId);
  const correctionPaise = getLineAmountPaise(line) - line.billedPaise;
  return {
    bottleCount: hasBottle ? Math.ceil(getDeliveredQuantity(line)) : 0,
    balancePaise: isBilled(model, line.customerId, line.date) ? correctionPaise : 0,
  };
}

export function predictAccount(model: Model, customerId: string): Account {
  const isOwn = (item: { customerId: string }): boolean => item.customerId === customerId;
  const entries: Partial<Account>[] = [
    ...[...model.entries.values()].filter(isOwn),
    ...[...model.lines.values()].filter(isOwn).map((line) => getLineEntry(model, line)),
    ...model.bills
      .filter((bill) => isOwn(bill) && !bill.isVoid)
      .map((bill) => ({ balancePaise: bill.subtotalPaise })),
  ];
  return {
    balancePaise: sumValues(entries, (entry) => entry.balancePaise),
    depositPaise: sumValues(entries, (entry) => entry.depositPaise),
    bottleCount: sumValues(entries, (entry) => entry.bottleCount),
  };
}
