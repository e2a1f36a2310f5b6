import type { ReadContext } from '../../../db/contexts.ts';
import { checkMonthlyRates } from '../../../db/monthlyRates.ts';
import { prefetchEach } from '../../../db/prefetch.ts';
import { indexById, splitIntoBatches, sumBy } from '../../../domain/collections.ts';
import {
  getEarlierDate,
  getMonthDay,
  getMonthEndDate,
  getMonthStartDate,
} from '../../../domain/dates.ts';
import type { InvoiceLine } from '../../../domain/invoiceSnapshot.ts';
import {
  calculateMonthlyLines,
  type MonthlyLine,
  type RatedSchedule,
} from '../../../domain/monthlyRates.ts';
import { createRowLookup, type RowLookup } from '../../../domain/writes.ts';
import {
  countDatedDeliveries,
  countMonthDeliveries,
  listBilledCustomers,
  listBilledProducts,
  loadRateRows,
  type BilledCustomer,
  type DatedPeriod,
  type CustomerOptions,
  type RateRows,
} from './calculationRepository.ts';
import {
  buildInvoiceLines,
  calculateDailyLines,
  hasRepeatedProduct,
  listCoverageChangeDates,
  type BilledProduct,
  type DeliveryCount,
} from './invoiceLines.ts';
import type { BillingSelection } from './schemas.ts';

export type CalculatedInvoice = BilledCustomer & { lines: InvoiceLine[]; subtotalPaise: number };

export interface CalculationOptions extends CustomerOptions {
  /** Ends each subscription on this date at the latest. */
  getLastMonthlyDate?: (subscriptionId: string) => string;
}

/** Other requests run between batches. One takes a few milliseconds of the event loop. */
export const INVOICE_BATCH_SIZE = 150;

/** What the invoices of one month share. */
interface MonthCalculation extends Pick<CalculationOptions, 'getLastMonthlyDate'> {
  monthStartDate: string;
  monthDayCount: number;
  hasMonthlyRates: boolean;
  productsById: ReadonlyMap<string, BilledProduct>;
  getProduct: RowLookup<BilledProduct>;
  gstChangeDates: readonly string[];
}

function limitSchedule(schedule: RatedSchedule, lastDate: string): RatedSchedule {
  const { subscription } = schedule;
  const endDate = getEarlierDate(subscription.endDate ?? lastDate, lastDate);
  return { ...schedule, subscription: { ...subscription, endDate } };
}

interface BatchRows {
  customers: readonly BilledCustomer[];
  /** Undefined for a business without monthly rates. */
  rateRows: RateRows | undefined;
  /** By customer id, for those whose period is the whole month. */
  monthCounts: Map<string, DeliveryCount[]>;
}

function isWholeMonth(
  { monthStartDate, monthDayCount }: MonthCalculation,
  { periodStartDate, periodEndDate }: BilledCustomer,
): boolean {
  return periodStartDate === monthStartDate && getMonthDay(periodEndDate) === monthDayCount;
}

async function loadBatchRows(
  context: ReadContext,
  calculation: MonthCalculation,
  customers: readonly BilledCustomer[],
): Promise<BatchRows> {
  const { hasMonthlyRates, monthStartDate } = calculation;
  const customerIds = customers.map((customer) => customer.customerId);
  const wholeMonthIds = customers
    .filter((customer) => isWholeMonth(calculation, customer))
    .map((customer) => customer.customerId);
  const [rateRows, monthCounts] = await Promise.all([
    hasMonthlyRates ? loadRateRows(context, customerIds, monthStartDate) : undefined,
    countMonthDeliveries(context, wholeMonthIds, monthStartDate),
  ]);
  return { customers, rateRows, monthCounts };
}

function listMonthlyLines(
  { monthDayCount, productsById, getLastMonthlyDate }: MonthCalculation,
  { schedulesByCustomerId, prices }: RateRows,
  { customerId, periodStartDate: fromDate, periodEndDate: toDate }: BilledCustomer,
): MonthlyLine[] {
  const schedules = (schedulesByCustomerId.get(customerId) ?? []).map((schedule) =>
    getLastMonthlyDate
      ? limitSchedule(schedule, getLastMonthlyDate(schedule.subscription.id))
      : schedule,
  );
  return calculateMonthlyLines(
    { schedules, prices, productsById },
    { fromDate, toDate, monthDayCount },
  );
}

/** Deliveries are read for their dates only if a line's amount or position depends on them. */
async function calculateBatch(
  context: ReadContext,
  calculation: MonthCalculation,
  rows: BatchRows,
): Promise<CalculatedInvoice[]> {
  const { getProduct, gstChangeDates } = calculation;
  const datedPeriods: DatedPeriod[] = [];
  const bills = rows.customers.map((customer) => {
    const { customerId, periodStartDate: fromDate, periodEndDate: toDate } = customer;
    const monthlyLines = rows.rateRows
      ? listMonthlyLines(calculation, rows.rateRows, customer)
      : [];
    const coveredPeriods = monthlyLines.flatMap(({ monthly }) => monthly.periods);
    const changeDates = gstChangeDates
      .concat(listCoverageChangeDates(coveredPeriods, { fromDate, toDate }))
      .filter((date) => fromDate < date && date <= toDate);
    const counts = rows.monthCounts.get(customerId) ?? [];
    const dailyLines = calculateDailyLines(counts, coveredPeriods, getProduct);
    const needsDates =
      !isWholeMonth(calculation, customer) ||
      changeDates.length > 0 ||
      hasRepeatedProduct(dailyLines);
    if (needsDates)
      datedPeriods.push({ customerId, fromDate, toDate, changeDates: changeDates.sort() });
    return { customer, monthlyLines, coveredPeriods, dailyLines };
  });
  const datedCounts = await countDatedDeliveries(context, datedPeriods);
  return bills
    .map(({ customer, monthlyLines, coveredPeriods, dailyLines }) => {
      const counts = datedCounts.get(customer.customerId);
      const lines = buildInvoiceLines(
        monthlyLines,
        counts ? calculateDailyLines(counts, coveredPeriods, getProduct) : dailyLines,
        getProduct,
      );
      const subtotalPaise = customer.deliveryChargePaise + sumBy(lines, (line) => line.amountPaise);
      return { lines, subtotalPaise, ...customer };
    })
    .filter(({ lines }) => lines.length > 0);
}

/**
 * Yields the next invoice of each selected customer who has something to bill in the month, in stop
 * order. PostgreSQL reads the next batch's rows while one is calculated.
 */
export async function* calculateInvoiceBatches(
  context: ReadContext,
  selection: BillingSelection,
  options: CalculationOptions,
): AsyncGenerator<CalculatedInvoice[]> {
  const [customers, products, hasMonthlyRates] = await Promise.all([
    listBilledCustomers(context, selection, options),
    listBilledProducts(context),
    checkMonthlyRates(context),
  ]);
  const calculation: MonthCalculation = {
    monthStartDate: getMonthStartDate(selection.month),
    monthDayCount: getMonthDay(getMonthEndDate(selection.month)),
    hasMonthlyRates,
    productsById: indexById(products),
    getProduct: createRowLookup('products', products),
    gstChangeDates: [
      ...new Set(products.flatMap((row) => row.earlierGstRates.map((rate) => rate.beforeDate))),
    ],
    getLastMonthlyDate: options.getLastMonthlyDate,
  };
  const batches = splitIntoBatches(customers, INVOICE_BATCH_SIZE);
  for await (const rows of prefetchEach(batches, (batch) =>
    loadBatchRows(context, calculation, batch),
  )) {
    yield calculateBatch(context, calculation, rows);
  }
}

export async function calculateInvoices(
  context: ReadContext,
  selection: BillingSelection,
  options: CalculationOptions,
): Promise<CalculatedInvoice[]> {
  const invoices: CalculatedInvoice[] = [];
  for await (const batch of calculateInvoiceBatches(context, selection, options)) {
    invoices.push(...batch);
  }
  return invoices;
}
