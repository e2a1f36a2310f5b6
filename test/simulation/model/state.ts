// The model predicts each round, bill and account from what people meant and did, in the order in
// which the server heard of it. It follows docs/business-rules.md and imports nothing from the app.
import { isInRange, type DateRange, type Timeline } from './calendar';
import type { Arrival } from './editOrder';

export const PATTERNS = [
  'daily',
  'alternate',
  'weekdays',
  'custom',
  'interval',
  'monthly',
  'issue',
] as const;

export const BILLING_CYCLES = ['monthly', 'half_monthly', 'ten_day', 'weekly'] as const;

export interface Goods {
  productId: string;
  shift: 'morning' | 'evening';
  quantity: number;
}

export interface Customer {
  routeIds: Timeline<string | null>;
  monthlyChargePaise: number;
  billingCycle: (typeof BILLING_CYCLES)[number];
}

export interface Product {
  packSize: number;
  hasBottle: boolean;
  /** Null while empties are not exchanged. */
  exchangeFromDate: string | null;
  gstRates: Timeline<number>;
  issueDates: Set<string>;
  tracksStock: boolean;
  costs: Timeline<number>;
}

export interface Terms extends Goods {
  pattern: (typeof PATTERNS)[number];
  weekdays: number[] | null;
  customDates: string[] | null;
  intervalDays: number | null;
  monthDays: number[] | null;
}

export interface Subscription extends Terms {
  id: string;
  customerId: string;
  startDate: string;
  endDate: string | null;
  /** The date of Close account. Nothing is due before it any more. */
  closedDate: string | null;
  changes: Timeline<Partial<Terms>>;
}

export interface PriceOwner {
  productId: string;
  /** Null for the list price. */
  customerId: string | null;
}

export interface Amounts {
  basePaise: number;
  /** Seven amounts, Sunday first. */
  weekdayPaise: number[];
}

export interface Price extends PriceOwner, Amounts {
  fromDate: string;
  /** `list` puts a customer back on the list price. */
  kind: 'fixed' | 'discount' | 'list';
  /** With it, the amounts are the daily price of extras and orders. */
  monthlyRate?: { kind: 'fixed' | 'discount'; amountPaise: number };
}

export interface PriceChange extends PriceOwner, DateRange {
  time: number;
  updatesDeliveries: boolean;
  coversAllCustomers?: boolean;
  before: readonly Price[];
  after: readonly Price[];
}

export interface Outcome extends Goods {
  status: 'pending' | 'delivered' | 'skipped';
  /** The empties taken back. Undefined without an exchange. */
  returnedCount?: number;
}

/** A `pending` mark sets only a quantity. No two marks of a line share a `time`. */
export interface Mark extends Outcome {
  time: number;
  memberId: string;
  isBulk: boolean;
  /** Until its bill is void, a correction neither raises nor settles a dispute. */
  isCorrection?: boolean;
  /** The quantity that the schedule had on the member's phone. */
  scheduledQuantity: number;
  /** The `time` of the mark that their phone showed. */
  seenTime?: number;
  /** The rate of a new one-off order. */
  salePricePaise?: number;
}

/** A subscription on one date, or a one-off order. */
export interface Line {
  /** The id of the subscription or the order. */
  id: string;
  customerId: string;
  subscriptionId: string | null;
  date: string;
  scheduled: Goods;
  marks: Mark[];
  withdrawnTimes: number[];
  /** The `Arrival.version` of the last change to `marks`. */
  version: number;
  /** Mark the rest does not count, because the line was stopped by someone who had not seen it. */
  isStopped: boolean;
  /** The time of the last mark accepted after the bill, which settles the line's disputes. */
  acceptedTime?: number;
  isAssumed: boolean;
  isOnAssumedRoute: boolean;
  outcome: Outcome;
  /** Whose mark counts. A correction does not change it. */
  markerId?: string;
  /** What the customer's bottle count includes of this line. */
  counted?: Outcome & { isAssumed: boolean; plannedCount?: number };
  salePricePaise?: number;
  /** Copied at `time` by the first delivered mark. */
  price: { productId: string; pricePaise: number; time: number } | null;
  /** The quantity that a monthly rate pays for. It stays as it was billed. */
  coveredQuantity: number;
  /** What the line was worth when it was billed. A later difference is a correction. */
  billedPaise: number;
}

export interface BillLine {
  productId: string;
  packSize: number;
  gstRatePercent: number;
  qty: number;
  pricePaise: number;
  amountPaise: number;
  /** Set when `pricePaise` is a monthly rate. */
  monthly?: { dayCount: number };
}

export interface Bill {
  customerId: string;
  fromDate: string;
  toDate: string;
  lines: BillLine[];
  subtotalPaise: number;
  totalPaise: number;
  isVoid: boolean;
}

export type Holiday = {
  fromDate: string;
  toDate: string;
  routeId: string | null;
  productId: string | null;
};

export interface Account {
  balancePaise: number;
  depositPaise: number;
  bottleCount: number;
}

/** Cash that a member took. A refund does not count. */
export interface CashEntry {
  memberId: string;
  date: string;
  amountPaise: number;
}

export interface AccountEntry extends Partial<Account> {
  customerId: string;
  /** Undefined for the opening bottles, which count on every day. */
  date?: string;
  cash?: CashEntry;
}

/** What was counted at the end of one member's round. */
export interface Closing {
  memberId: string;
  date: string;
  shift: Goods['shift'];
  routeIds: (string | null)[];
  counts: { productId: string; loadedQty: number; returnedQty: number; damagedQty: number }[];
  handedOverPaise: number;
  isReversed: boolean;
  time: number;
}

/** `qty` is negative for goods that leave. */
export interface StockEntry {
  productId: string;
  date: string;
  qty: number;
}

export interface Model {
  now: number;
  arrival: Arrival;
  latestEdits: Map<string, { time: number; version: number }>;
  routes: Map<string, { isAssumed: Timeline<boolean>; deletedDate: string | null }>;
  customers: Map<string, Customer>;
  /** The customers whom the current request deletes, unless they are in use. */
  deletionRequestDates: Map<string, string>;
  deletedCustomers: Map<
    string,
    { customer: Customer; subscriptions: Subscription[]; lines: [string, Line][]; date: string }
  >;
  products: Map<string, Product>;
  /** By the id of each deactivated customer and product. */
  deactivatedDates: Map<string, string>;
  subscriptions: Map<string, Subscription>;
  pauses: Map<string, DateRange & { subscriptionId: string }>;
  holidays: Map<string, Holiday>;
  prices: readonly Price[];
  priceChanges: PriceChange[];
  lines: Map<string, Line>;
  /** Opening values, payments, deposits and returned bottles, as changes to an account. */
  entries: Map<string, AccountEntry>;
  /** The last date of each draft, by its customer's id and its month. */
  drafts: Map<string, string>;
  bills: Bill[];
  /** Inward and adjusted stock that was typed by hand. */
  stockEntries: Map<string, StockEntry>;
  /** Goods received or returned, or else an amount that is added to the supplier's due. */
  supplierEntries: Map<string, { supplierId: string; goods: StockEntry[]; duePaise: number }>;
  staffIds: Set<string>;
  /** `firstTime` is when the round was closed, before any recount. */
  closings: Map<string, Closing & { firstTime: number }>;
  /** `payerId` is the member who paid it from the cash that they collected. */
  expenses: Map<string, { payerId: string | null; date: string; amountPaise: number }>;
  /** A reversal can arrive before its entry. */
  reversedIds: Set<string>;
}

export function createModel(now: number): Model {
  return {
    now,
    arrival: { version: 0, seenVersion: 0 },
    latestEdits: new Map(),
    routes: new Map(),
    customers: new Map(),
    deletionRequestDates: new Map(),
    deletedCustomers: new Map(),
    products: new Map(),
    deactivatedDates: new Map(),
    subscriptions: new Map(),
    pauses: new Map(),
    holidays: new Map(),
    prices: [],
    priceChanges: [],
    lines: new Map(),
    entries: new Map(),
    drafts: new Map(),
    bills: [],
    stockEntries: new Map(),
    supplierEntries: new Map(),
    staffIds: new Set(),
    closings: new Map(),
    expenses: new Map(),
    reversedIds: new Set(),
  };
}

export function getEntry<Value>(map: ReadonlyMap<string, Value>, id: string): Value {
  const value = map.get(id);
  if (value === undefined) throw new Error(`The model has no entry with id ${id}`);
  return value;
}

export function isBilled({ bills }: Model, customerId: string, date: string): boolean {
  return bills.some(
    (bill) => bill.customerId === customerId && !bill.isVoid && isInRange(date, bill),
  );
}

export function sumValues<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number | undefined,
): number {
  return items.reduce((sum, item) => sum + (getValue(item) ?? 0), 0);
}

export function listLines(model: Model, customerId: string): Line[] {
  return [...model.lines.values()].filter((line) => line.customerId === customerId);
}

export function listUnreversed<Entry>(model: Model, entries: ReadonlyMap<string, Entry>): Entry[] {
  return [...entries].filter(([id]) => !model.reversedIds.has(id)).map(([, entry]) => entry);
}
