// What happened to one customer, and the amounts that the business rules give for it. It imports
// nothing from the app or the server. Quantities are multiples of 0.25, so its arithmetic is exact.

export interface ModelLine {
  productName: string;
  date: string;
  /** Null while the line is unmarked. */
  markedQty: number | null;
  /** The price that the line copied when it was first delivered. */
  pricePaise: number | null;
  isPaused: boolean;
  /** The monthly rate now in force on the line's date. */
  ratePaise: number | null;
  /** What a monthly rate covered of the line when it was last billed. */
  billedCoveredQty: number;
  corrections: { postedDate: string; qty: number; pricePaise: number; amountPaise: number }[];
}

export interface ModelInvoice {
  id: string;
  fromDate: string;
  toDate: string;
  issueDate: string;
  subtotalPaise: number;
}

export interface DatedAmount {
  date: string;
  amountPaise: number;
}

export interface Account {
  customerId: string;
  name: string;
  monthlyChargePaise: number;
  /** Monthly rates count the days through this date. */
  today: string;
  /** By product name: the customer's monthly rate for a given list rate. */
  ownRates: Map<string, (listRatePaise: number | null) => number | null>;
  /** Negative for an advance. */
  opening: DatedAmount;
  lines: ModelLine[];
  /** Without void invoices. */
  invoices: ModelInvoice[];
  /** Without reversed payments. */
  payments: (DatedAmount & { id: string; roundOffPaise: number })[];
  discounts: DatedAmount[];
}

export const MONTHS = ['2026-11', '2026-12'];

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function sumAmounts(entries: readonly { amountPaise: number }[]): number {
  return sumValues(entries.map((entry) => entry.amountPaise));
}

export function getQuantity(line: ModelLine): number {
  return line.corrections.at(-1)?.qty ?? line.markedQty ?? 0;
}

export function listLines(account: Account, fromDate: string, toDate: string): ModelLine[] {
  return account.lines.filter(({ date }) => fromDate <= date && date <= toDate);
}

export function listMonthLines(account: Account, month: string): ModelLine[] {
  return account.lines.filter(({ date }) => date.startsWith(month));
}

export function listMonthInvoices(account: Account, month: string): ModelInvoice[] {
  return account.invoices.filter(({ fromDate }) => fromDate.startsWith(month));
}

export function isBilled(account: Account, date: string): boolean {
  return account.invoices.some(({ fromDate, toDate }) => fromDate <= date && date <= toDate);
}

/** Every subscription is for a quantity of 1. */
export function getCoveredQuantity({ ratePaise, isPaused }: ModelLine): number {
  return ratePaise === null || isPaused ? 0 : 1;
}

/** One rounding for each product and rate. */
function sumMonthlyRates(lines: readonly ModelLine[], month: string): number {
  const sumsByKey = new Map<string, number>();
  for (const { productName, ratePaise } of lines) {
    const key = `${productName} ${ratePaise}`;
    sumsByKey.set(key, (sumsByKey.get(key) ?? 0) + (ratePaise ?? 0));
  }
  const dayCount = month === '2026-11' ? 30 : 31;
  return sumValues([...sumsByKey.values()].map((sum) => Math.round(sum / dayCount)));
}

/** The next invoice's subtotal: one rounding for each product and price, and the monthly charge. */
export function calculateUnbilledPaise(
  account: Account,
  month: string,
  toDate = `${month}-31`,
): number {
  const amountsByKey = new Map<string, number>();
  const lines = listLines(account, `${month}-01`, toDate).filter(
    ({ date }) => date <= account.today,
  );
  for (const line of lines) {
    const { productName, date, markedQty, pricePaise } = line;
    const qty = (markedQty ?? 0) - getCoveredQuantity(line);
    if (qty <= 0 || !pricePaise || isBilled(account, date)) continue;
    const key = `${productName} ${pricePaise}`;
    amountsByKey.set(key, (amountsByKey.get(key) ?? 0) + qty * pricePaise);
  }
  const ratedLines = lines.filter(getCoveredQuantity);
  const billedLines = ratedLines.filter(({ date }) => isBilled(account, date));
  const hasContent = amountsByKey.size > 0 || ratedLines.length > billedLines.length;
  const isCharged = hasContent && listMonthInvoices(account, month).length === 0;
  return (
    sumMonthlyRates(ratedLines, month) -
    sumMonthlyRates(billedLines, month) +
    sumValues([...amountsByKey.values()].map(Math.round)) +
    (isCharged ? account.monthlyChargePaise : 0)
  );
}

export function sumCorrections(lines: readonly ModelLine[]): number {
  return sumAmounts(lines.flatMap((line) => line.corrections));
}

export function sumSubtotals(invoices: readonly ModelInvoice[]): number {
  return sumValues(invoices.map((invoice) => invoice.subtotalPaise));
}

export function calculateMonthPaise(account: Account, month: string): number {
  return (
    sumSubtotals(listMonthInvoices(account, month)) +
    sumCorrections(listMonthLines(account, month)) +
    calculateUnbilledPaise(account, month)
  );
}

export function listRoundOffs({ payments }: Pick<Account, 'payments'>): DatedAmount[] {
  return payments.map(({ date, roundOffPaise }) => ({ date, amountPaise: roundOffPaise }));
}

export function calculateBalancePaise(account: Account, asOfDate = '9999-12-31'): number {
  const sumUntilDate = (entries: readonly DatedAmount[]): number =>
    sumAmounts(entries.filter(({ date }) => date <= asOfDate));
  const debits = [
    account.opening,
    ...account.invoices.map(({ issueDate, subtotalPaise }) => ({
      date: issueDate,
      amountPaise: subtotalPaise,
    })),
    ...account.lines
      .flatMap((line) => line.corrections)
      .map((entry) => ({ ...entry, date: entry.postedDate })),
  ];
  return (
    sumUntilDate(debits) -
    sumUntilDate([...account.payments, ...listRoundOffs(account), ...account.discounts])
  );
}

/** Credits settle the oldest period first, so what is owed belongs to the latest periods. */
export function calculateStillToPayPaise(account: Account, invoice: ModelInvoice): number {
  const laterAmounts = account.invoices
    .filter((later) => later.toDate > invoice.toDate)
    .map(({ fromDate, toDate, subtotalPaise }) =>
      Math.max(0, subtotalPaise + sumCorrections(listLines(account, fromDate, toDate))),
    );
  return Math.max(0, calculateBalancePaise(account) - sumValues(laterAmounts));
}
