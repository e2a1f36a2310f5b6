import pg from 'pg';

/** What was really delivered: the latest adjustment in force overrides a locked delivery. */
const EFFECTIVE_QUANTITY = `coalesce((
  select corrected.delivered_qty from delivery_adjustments corrected join adjustments using (id)
  where corrected.delivery_id = subject.id and corrected.reversed_at is null
  order by adjustments.entry_no desc limit 1
), subject.delivered_qty)`;

const EFFECTIVE_RETURNED_COUNT = `coalesce((
  select coalesce(corrected.returned_count, 0)
  from delivery_adjustments corrected join adjustments using (id)
  where corrected.delivery_id = subject.id and corrected.reversed_at is null
  order by adjustments.entry_no desc limit 1
), case when subject.status = 'delivered' then subject.returned_count end, 0)`;

function sumEntries(expression: string, table: string, condition: string): string {
  return `(select coalesce(sum(${expression}), 0) from ${table}
    where business_id = subject.business_id and ${condition})`;
}

const INVOICE_LINES = `json_to_recordset(subject.lines)
  as line("productId" uuid, "pricePaise" bigint, qty numeric, "amountPaise" bigint, monthly json)`;

/** The part of a delivery that a monthly rate pays for. */
const COVERED_QTY = `(
  select coalesce(sum(period.qty), 0) from ${INVOICE_LINES}, json_to_recordset(monthly -> 'periods')
    as period("subscriptionId" uuid, "fromDate" date, "toDate" date, qty numeric)
  where "subscriptionId" = subscription_id and date between "fromDate" and "toDate")`;

const INVARIANTS = [
  {
    name: 'balance equals the ledger',
    table: 'customers',
    condition: `balance_paise = ${sumEntries('debit_paise - credit_paise', 'ledger_entries', 'customer_id = subject.id')}`,
  },
  {
    name: 'deposit equals its entries',
    table: 'customers',
    condition: `deposit_paise = ${sumEntries(
      "case kind when 'received' then amount_paise else -amount_paise end",
      'deposit_entries',
      'customer_id = subject.id',
    )}`,
  },
  ...['bottle', 'can', 'crate'].map((type) => ({
    name: `${type} count equals its transactions`,
    table: 'customers',
    condition: `${type}_count = ${sumEntries(
      'issued - returned - lost',
      'returnable_txns',
      `customer_id = subject.id and type = '${type}'`,
    )}`,
  })),
  {
    name: 'locked periods equal the final invoices',
    table: 'customers',
    condition: `array(select unnest(locked_through_dates)::date order by 1) = array(
      select period_end_date from invoices
      where business_id = subject.business_id and customer_id = subject.id and status = 'final'
      order by 1)`,
  },
  {
    name: 'stock balance equals its movements',
    table: 'products',
    condition: `stock_balance = ${sumEntries('qty', 'stock_movements', 'product_id = subject.id')}`,
  },
  {
    name: 'deliveries of each date lowered stock once',
    table: 'products',
    condition: `not exists (
      select from (
        select business_id, product_id, date, qty from stock_movements where type = 'delivered'
        union all
        select * from (
          select business_id, product_id, date, ${EFFECTIVE_QUANTITY} from deliveries subject
        ) delivered where subject.tracks_stock
      ) entries
      where business_id = subject.business_id and product_id = subject.id
      group by date having sum(qty) <> 0)`,
  },
  {
    name: 'delivery issued containers once',
    table: 'deliveries',
    condition: `${sumEntries('issued', 'returnable_txns', 'delivery_id = subject.id')} = (
      select case when returnable_type = 'none' then 0 else ceil(${EFFECTIVE_QUANTITY}) end
      from products where id = subject.product_id)`,
  },
  {
    name: 'delivery took back its empties once',
    table: 'deliveries',
    condition: `${sumEntries('returned', 'returnable_txns', 'delivery_id = subject.id')} = (
      select case when returnable_type = 'none' then 0 else ${EFFECTIVE_RETURNED_COUNT} end
      from products where id = subject.product_id)`,
  },
  {
    name: 'a rate for one sale is the price that it bills',
    table: 'deliveries',
    condition: 'coalesce(unit_price_paise = sale_price_paise, true)',
  },
  {
    name: 'payment was credited once',
    table: 'payments',
    condition: `${sumEntries('credit_paise - debit_paise', 'ledger_entries', 'ref_id = subject.id')}
      = case when reversal_reason is null then amount_paise + round_off_paise else 0 end`,
  },
  {
    name: 'invoice was debited once',
    table: 'invoices',
    condition: `${sumEntries('debit_paise - credit_paise', 'ledger_entries', 'ref_id = subject.id')}
      = case status when 'final' then subtotal_paise else 0 end`,
  },
  {
    name: 'final invoice equals the deliveries of its period',
    table: 'invoices',
    condition: `status <> 'final' or not exists (
      select from (
        select product_id, unit_price_paise, greatest(0, delivered_qty - ${COVERED_QTY}) as qty
        from deliveries
        where business_id = subject.business_id and customer_id = subject.customer_id
          and date between subject.period_start_date and subject.period_end_date
        union all select "productId", "pricePaise", -qty from ${INVOICE_LINES} where monthly is null
      ) as quantities
      group by product_id, unit_price_paise having sum(qty) <> 0)`,
  },
  {
    name: 'final invoice equals the sum of its lines',
    table: 'invoices',
    condition: `status <> 'final' or subtotal_paise - delivery_charge_paise =
      (select sum(case when monthly is null then round(qty * "pricePaise") else "amountPaise" end)
        from ${INVOICE_LINES})`,
  },
  {
    name: 'invoice numbers have no gap',
    table: 'invoices',
    condition: `sequence_no is null
      or sequence_no = ${sumEntries('1', 'invoices', 'sequence_no <= subject.sequence_no')}`,
  },
];

const VIOLATION_QUERY = INVARIANTS.map(
  ({ name, table, condition }) => `select '${name}: fails for ${table} ' || id as violation
    from ${table} subject where business_id = $1 and (${condition}) is not true`,
).join(' union all ');

const ENTRY_ID_QUERY = ['payments', 'deposit_entries', 'returnable_txns', 'stock_movements']
  .map((table) => `select id from ${table} where business_id = $1`)
  .join(' union all ');

interface StoredOutcome {
  clientId: string;
  status: string;
  errorCode: string | null;
}

/** Reads PostgreSQL directly, so that its checks share no code with the services that they check. */
export interface Auditor {
  listViolations: (businessId: string) => Promise<string[]>;
  listOutcomes: (businessId: string) => Promise<StoredOutcome[]>;
  /** The ids of payments, deposit entries, container transactions and stock movements. */
  listEntryIds: (businessId: string) => Promise<string[]>;
  close: () => Promise<void>;
}

export async function connectAuditor(databaseUrl: string): Promise<Auditor> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return {
    async listViolations(businessId) {
      const { rows } = await client.query<{ violation: string }>(VIOLATION_QUERY, [businessId]);
      return rows.map((row) => row.violation);
    },
    async listOutcomes(businessId) {
      const { rows } = await client.query<StoredOutcome>(
        `select client_id as "clientId", status, error ->> 'code' as "errorCode"
         from outbox_results where business_id = $1`,
        [businessId],
      );
      return rows;
    },
    async listEntryIds(businessId) {
      const { rows } = await client.query<{ id: string }>(ENTRY_ID_QUERY, [businessId]);
      return rows.map((row) => row.id);
    },
    close: () => client.end(),
  };
}
