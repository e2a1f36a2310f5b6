import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { ReadContext } from '../../../db/contexts.ts';
import { customers, routes } from '../../../db/schema/index.ts';
import { getEarlierDate, getMonth } from '../../../domain/dates.ts';
import type { Delivery } from '../../../domain/delivery.ts';
import type { InvoiceBuyer, InvoiceLine, InvoiceSeller } from '../../../domain/invoiceSnapshot.ts';
import type { LedgerReason } from '../../../domain/ledgerEntry.ts';
import type { Payment } from '../../../domain/payment.ts';
import type { Packaging } from '../../../domain/quantities.ts';
import {
  buildGstRatePercent,
  prepareMonthlyLines,
  CUSTOMER_ADDRESS,
  STOP_ORDER,
} from '../../billing/index.ts';
import { selectMonthlyRateMonths } from '../../catalogue/index.ts';
import { selectRouteIdOn } from '../../customers/index.ts';
import { REVERSAL_DATE_QUERY } from '../../ledger/index.ts';
import { isCorrected, isPendingLine, selectCorrections } from '../../rounds/index.ts';
import { streamRows } from './cursor.ts';
import type { ExportOptions } from './schemas.ts';

export type CustomerRecord = typeof customers.$inferSelect & { routeName: string | null };

export interface CustomerContact {
  customerName: string;
  phone: string | null;
  addressLine: string;
}

export type DeliveryRecord = CustomerContact &
  Packaging &
  Pick<
    Delivery,
    | 'subscriptionId'
    | 'date'
    | 'shift'
    | 'status'
    | 'expectedQty'
    | 'deliveredQty'
    | 'unitPricePaise'
    | 'corrections'
  > & {
    routeName: string | null;
    productName: string;
    /** Shared by the deliveries that an invoice rounds together. Null if the amount is whole paise. */
    invoiceLineKey: string | null;
  };

export type MonthlyLineRecord = CustomerContact & {
  /** The line's last day. */
  date: string;
  routeName: string | null;
  line: Required<InvoiceLine>;
};

export interface InvoiceRecord {
  number: string;
  issueDate: string;
  periodStartDate: string;
  periodEndDate: string;
  isVoid: boolean;
  voidReason: string | null;
  seller: InvoiceSeller;
  buyer: InvoiceBuyer;
  lines: InvoiceLine[];
  deliveryChargePaise: number;
  subtotalPaise: number;
  previousDuePaise: number;
  totalPaise: number;
}

export type PaymentRecord = CustomerContact &
  Pick<
    Payment,
    'date' | 'amountPaise' | 'roundOffPaise' | 'mode' | 'reference' | 'reversalReason'
  > & {
    memberName: string;
  };

export interface LedgerRecord extends CustomerContact {
  date: string;
  reason: LedgerReason | 'brought_forward';
  invoiceNumber: string | null;
  note: string | null;
  debitPaise: number;
  creditPaise: number;
  balancePaise: number;
  reversalDate: string | null;
}

const CONTACT_COLUMNS = sql`customers.name as "customerName", customers.phone, ${CUSTOMER_ADDRESS} as "addressLine"`;

const INVOICE_LINE_KEY = sql`concat_ws(':',
  customer_id, product_id, unit_price_paise, to_char(date, 'YYYY-MM'),
  (select count(*) from unnest(locked_through_dates) as end_date where end_date < date),
  ${buildGstRatePercent(sql`deliveries.product_id`, sql`deliveries.date`)})`;

export function listCustomersInStopOrder({
  transaction,
  businessId,
}: ReadContext): Promise<CustomerRecord[]> {
  return transaction
    .select({ ...getTableColumns(customers), routeName: routes.name })
    .from(customers)
    .leftJoin(routes, eq(routes.id, customers.routeId))
    .where(eq(customers.businessId, businessId))
    .orderBy(STOP_ORDER);
}

/** With `hasMonthlyLines`, the part of a whole amount that is left to charge can be fractional. */
export function streamDeliveries(
  context: ReadContext,
  { fromDate, toDate, maxRowCount }: ExportOptions,
  hasMonthlyLines: boolean,
): AsyncGenerator<DeliveryRecord> {
  const selection = sql`
    select date, ${CONTACT_COLUMNS}, routes.name as "routeName", products.name as "productName",
      subscription_id as "subscriptionId",
      unit, pack_size as "packSize", shift, status, expected_qty as "expectedQty",
      delivered_qty as "deliveredQty", unit_price_paise as "unitPricePaise",
      ${selectCorrections()} as corrections,
      case when ${hasMonthlyLines} or delivered_qty * unit_price_paise % 1 <> 0
        then ${INVOICE_LINE_KEY} end as "invoiceLineKey"
    from deliveries
    join customers on customers.id = deliveries.customer_id
    join products on products.id = deliveries.product_id
    left join routes on routes.id = ${selectRouteIdOn(sql`deliveries.date`)}
    where deliveries.business_id = ${context.businessId} and date between ${fromDate} and ${toDate}
      and (status <> 'pending' or ${isPendingLine} or ${isCorrected})`;
  return streamRows(
    context,
    selection,
    sql`date, ${STOP_ORDER}, shift desc, products.name`,
    maxRowCount,
  );
}

export async function listMonthlyLines(
  context: ReadContext,
  month: string,
): Promise<MonthlyLineRecord[]> {
  const { rows } = await context.transaction.execute<
    MonthlyLineRecord & Record<string, unknown>
  >(sql`
    select last_day.date, ${CONTACT_COLUMNS}, routes.name as "routeName", line
    from (${await prepareMonthlyLines(context, month)}) as billed
    cross join lateral (select (line #>> '{monthly,periods,-1,toDate}')::date as date) as last_day
    join customers on customers.id = billed.customer_id
    left join routes on routes.id = ${selectRouteIdOn(sql`last_day.date`)}
    order by last_day.date, ${STOP_ORDER}, line ->> 'name'`);
  return rows;
}

/** The months of the range that can have a line at a monthly rate, oldest first. */
export async function listRatedMonths(
  { transaction, businessId, today }: ReadContext,
  { fromDate, toDate }: ExportOptions,
): Promise<string[]> {
  const lastMonth = getMonth(getEarlierDate(toDate, today));
  const { rows } = await transaction.execute<{ month: string }>(sql`
    select month
    from (
      ${selectMonthlyRateMonths(businessId, lastMonth)}
      union
      select month from invoices where business_id = ${businessId}) as months
    where month between ${getMonth(fromDate)} and ${lastMonth}
    order by month`);
  return rows.map((row) => row.month);
}

/** Omits drafts. */
export function streamInvoices(
  context: ReadContext,
  { fromDate, toDate, invoiceDate, maxRowCount }: ExportOptions,
): AsyncGenerator<InvoiceRecord> {
  const dateColumn = invoiceDate === 'issue' ? sql`issue_date` : sql`period_end_date`;
  const selection = sql`
    select number, issue_date as "issueDate", period_start_date as "periodStartDate",
      period_end_date as "periodEndDate", status = 'void' as "isVoid", void_reason as "voidReason",
      seller, buyer, lines, delivery_charge_paise as "deliveryChargePaise",
      subtotal_paise as "subtotalPaise", previous_due_paise as "previousDuePaise",
      total_paise as "totalPaise"
    from invoices
    where business_id = ${context.businessId} and status <> 'draft'
      and ${dateColumn} between ${fromDate} and ${toDate}`;
  return streamRows(context, selection, sql`sequence_no`, maxRowCount);
}

export function streamPayments(
  context: ReadContext,
  { fromDate, toDate, maxRowCount }: ExportOptions,
): AsyncGenerator<PaymentRecord> {
  const selection = sql`
    select date, ${CONTACT_COLUMNS}, amount_paise as "amountPaise", mode, reference,
      round_off_paise as "roundOffPaise",
      coalesce(members.name, members.phone) as "memberName", reversal_reason as "reversalReason"
    from payments
    join customers on customers.id = payments.customer_id
    join members on members.id = payments.recorded_by
    where payments.business_id = ${context.businessId} and date between ${fromDate} and ${toDate}`;
  return streamRows(context, selection, sql`date, entry_no`, maxRowCount);
}

/** Each customer's entries in date order, after a row for any balance from before `fromDate`. */
export function streamLedgerEntries(
  context: ReadContext,
  { fromDate, toDate, maxRowCount }: ExportOptions,
): AsyncGenerator<LedgerRecord> {
  const selection = sql`
    select date, ${CONTACT_COLUMNS}, reason, invoices.number as "invoiceNumber", note,
      debit_paise as "debitPaise", credit_paise as "creditPaise", running_paise as "balancePaise",
      reversal_date as "reversalDate"
    from (
      select *, sum(net_paise) over (partition by customer_id order by date, entry_no) as running_paise
      from (
        select customer_id, date, entry_no, reason, ref_id, note, debit_paise, credit_paise,
          debit_paise - credit_paise as net_paise, (${REVERSAL_DATE_QUERY}) as reversal_date
        from ledger_entries
        where business_id = ${context.businessId} and date between ${fromDate} and ${toDate}
        union all
        select customer_id, ${fromDate}::date, 0, 'brought_forward', null, null, 0, 0,
          sum(debit_paise - credit_paise), null
        from ledger_entries
        where business_id = ${context.businessId} and date < ${fromDate}
        group by customer_id having sum(debit_paise - credit_paise) <> 0) as period_entries
    ) as entries
    join customers on customers.id = entries.customer_id
    left join invoices on invoices.business_id = ${context.businessId} and invoices.id = entries.ref_id`;
  return streamRows(
    context,
    selection,
    sql`customers.name, customers.id, date, entry_no`,
    maxRowCount,
  );
}
