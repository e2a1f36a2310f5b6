import { z } from 'zod';
import { sumBy } from './collections.ts';
import { isDateInRange, type OpenDateRange } from './dates.ts';
import {
  findOwnVersion,
  isFixedPrice,
  resolveMonthlyPricePaise,
  resolveUnitPricePaise,
  type PriceIndex,
  type PriceQuery,
} from './prices.ts';
import { toThousandths } from './quantities.ts';

/** What a price write means for the deliveries that have already copied a price. */
export interface Repricing extends OpenDateRange {
  productId: string;
  /** Null for a write to the list price. */
  customerId: string | null;
  previousPrices: PriceIndex;
  prices: PriceIndex;
  /** An ISO 8601 timestamp. */
  enteredAt: string;
  /** Undefined if the author was not asked. Only the marks that have yet to sync take the price then. */
  updatesDeliveries: boolean | undefined;
  /** True for a correction of every customer's deliveries. */
  coversFixedOwnPrices?: boolean;
}

export interface PriceHistory {
  prices: PriceIndex;
  /** The latest writes that led to `prices`, in their order of arrival. Only the server has them. */
  repricings?: readonly Repricing[];
}

/** Deliveries that share a copied price and also resolve to one price in force. */
export type PriceGroup = {
  /** Null groups the customers who never had their own price for the product. */
  customerId: string | null;
  date: string;
  unitPricePaise: number;
  isLocked: boolean;
  deliveryCount: number;
  qty: number;
  /** The part above the quantities subscribed, which is all that a monthly rate leaves to charge. */
  extras?: { deliveryCount: number; qty: number };
};

export type MispricedGroup = PriceGroup & { priceInForcePaise: number };

export const priceCorrectionSchema = z
  .object({
    deliveryCount: z
      .int()
      .describe('Unlocked deliveries whose price differs from the price in force.'),
    differencePaise: z.int().describe('Positive raises the bills.'),
    lockedDeliveryCount: z
      .int()
      .describe('Deliveries that differ too, but stay as they were billed.'),
  })
  .meta({ id: 'PriceCorrection' });
export type PriceCorrection = z.infer<typeof priceCorrectionSchema>;

export function listMispricedGroups<Group extends PriceGroup>(
  groups: readonly Group[],
  { productId, prices }: Pick<Repricing, 'productId' | 'prices'>,
): (Group & MispricedGroup)[] {
  return groups.flatMap((group) => {
    const query = { ...group, productId };
    const priceInForcePaise = resolveUnitPricePaise(prices, query);
    if (priceInForcePaise === null || priceInForcePaise === group.unitPricePaise) return [];
    const isMonthly = resolveMonthlyPricePaise(prices, query) !== null;
    return [{ ...group, ...(isMonthly && group.extras), priceInForcePaise }];
  });
}

/** A list price does not cover a customer on the dates of their fixed own price. */
function isGroupCovered(
  repricing: Repricing,
  group: Pick<PriceGroup, 'customerId' | 'date'>,
): boolean {
  const { productId, customerId, prices, fromDate, toDate } = repricing;
  if (!isDateInRange(group.date, fromDate, toDate)) return false;
  if (customerId !== null) return group.customerId === customerId;
  if (repricing.coversFixedOwnPrices) return true;
  return !isFixedPrice(findOwnVersion(prices, { ...group, productId }));
}

/** Returns the price that a mark would hold now if it had reached the server at `markedAt`. */
export function resolveMarkPricePaise(
  { prices, repricings = [] }: PriceHistory,
  line: PriceQuery,
  markedAt: string,
): number | null {
  const isEnteredLater = ({ enteredAt }: Repricing): boolean =>
    Date.parse(enteredAt) > Date.parse(markedAt);
  const writes = repricings.filter(({ productId }) => productId === line.productId);
  const firstLaterWrite = writes.find(isEnteredLater);
  if (!firstLaterWrite) return resolveUnitPricePaise(prices, line);

  let pricePaise = resolveUnitPricePaise(firstLaterWrite.previousPrices, line);
  for (const write of writes.slice(writes.indexOf(firstLaterWrite))) {
    const writtenPaise = resolveUnitPricePaise(write.prices, line);
    const changesPrice = writtenPaise !== resolveUnitPricePaise(write.previousPrices, line);
    const isApplied = write.updatesDeliveries
      ? changesPrice || isGroupCovered(write, line)
      : changesPrice && !isEnteredLater(write);
    if (isApplied || pricePaise === null) pricePaise = writtenPaise;
  }
  return pricePaise;
}

/** Returns the groups that the written price covers, and that hold another price. */
export function listRepricedGroups<Group extends PriceGroup>(
  groups: readonly Group[],
  repricing: Repricing,
): (Group & MispricedGroup)[] {
  const coveredGroups = groups.filter((group) => isGroupCovered(repricing, group));
  return listMispricedGroups(coveredGroups, repricing);
}

export function summarizeGroups(groups: readonly MispricedGroup[]): PriceCorrection {
  const unlocked = groups.filter((group) => !group.isLocked);
  const locked = groups.filter((group) => group.isLocked);
  // Rounded once, as an invoice line is, and not per delivery.
  const scaledDifference = sumBy(
    unlocked,
    (group) => toThousandths(group.qty) * (group.priceInForcePaise - group.unitPricePaise),
  );
  return {
    deliveryCount: sumBy(unlocked, (group) => group.deliveryCount),
    differencePaise: Math.round(scaledDifference / 1000),
    lockedDeliveryCount: sumBy(locked, (group) => group.deliveryCount),
  };
}
