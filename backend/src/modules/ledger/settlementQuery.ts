import { sql, type SQL } from 'drizzle-orm';
import { isEntryInForce, isMoneyEntry } from './conditions.ts';

/** The final invoice that covers the delivery which a ledger entry corrects, if there is one. */
const CORRECTED_INVOICE_ID = sql`case
  when reason in ('delivery_adjustment', 'delivery_adjustment_reversal') then (
    select corrected.id
    from delivery_adjustments, invoices as corrected
    where delivery_adjustments.id = ledger_entries.ref_id
      and corrected.customer_id = ledger_entries.customer_id and corrected.status = 'final'
      and delivery_adjustments.date between corrected.period_start_date and corrected.period_end_date)
  end`;

/** One row per invoice with its corrections, and per other entry. A reversed entry nets to 0. */
function buildNetAmounts(asOfDate: string | undefined): SQL {
  const isIncluded = asOfDate ? sql`date <= ${asOfDate} and ${isEntryInForce}` : sql`true`;
  return sql`
    select entries.*, billed.id as invoice_id, billed.period_end_date,
      min(billed.period_end_date) over (order by entry_no desc) as next_period_end_date
    from (
      select coalesce(${CORRECTED_INVOICE_ID}, ref_id) as source_id, ${isMoneyEntry} as is_money,
        bool_or(reason = 'round_off') as is_round_off,
        min(date) as date, min(entry_no) as entry_no, sum(debit_paise - credit_paise)::bigint as net_paise
      from ledger_entries
      where customer_id = customers.id and ${isIncluded}
      group by source_id, is_money) as entries
    left join invoices as billed on billed.customer_id = customers.id and billed.id = source_id`;
}

/**
 * Oldest-first settlement, as a subquery on a row of `customers`. Invoices are ordered by period.
 * Any other charge is ordered by its date, but precedes every invoice that printed it as a due.
 *
 * It has one row per charge: `invoice_id`, `date`, `unpaid_paise`, `round_off_paise` and
 * `paid_paise`, which is money only. The `_through_paise` columns add the older charges to those amounts.
 */
export function buildSettledCharges(asOfDate?: string): SQL {
  return sql`(
    with amounts as (${buildNetAmounts(asOfDate)}
    ), credits as (
      select is_money, is_round_off, -net_paise as amount_paise,
        sum(-net_paise) over (order by entry_no)::bigint + net_paise as start_paise
      from amounts where net_paise < 0
    ), charges as (
      select invoice_id, date, greatest(net_paise, 0) as amount_paise,
        sum(greatest(net_paise, 0)) over (
          order by coalesce(period_end_date, least(date, next_period_end_date)), entry_no
        )::bigint as end_paise
      from amounts where net_paise > 0 or invoice_id is not null
    )
    select invoice_id, date, unpaid_through_paise,
      least(amount_paise, unpaid_through_paise) as unpaid_paise,
      ${buildCreditWithin(sql`is_money`, sql`end_paise`)} as paid_through_paise,
      ${buildChargeCredit(sql`is_money`)} as paid_paise,
      ${buildCreditWithin(sql`is_round_off`, sql`end_paise`)} as round_off_through_paise,
      ${buildChargeCredit(sql`is_round_off`)} as round_off_paise
    from charges,
      (select coalesce(sum(amount_paise), 0)::bigint as credit_paise from credits) as total,
      greatest(end_paise - credit_paise, 0) as unpaid_through_paise)`;
}

/** True if the customer of a row of `invoices` has only invoices, money and an earlier opening due. */
const HAS_ONLY_MONEY_CREDITS = sql`not exists (
  select from ledger_entries
  where customer_id = customers.id and not ${isMoneyEntry} and reason <> 'invoice'
    and not (reason = 'opening_balance' and entry_no < invoices.ledger_cutoff_no))`;

/**
 * The `unpaid_paise`, `paid_paise` and `round_off_paise` of `buildSettledCharges` for a final row of
 * `invoices`. Where only money settles it, the balance gives them without sorting the whole ledger.
 */
export const INVOICE_SETTLEMENT = sql`(
  select amounts.* from (select ${HAS_ONLY_MONEY_CREDITS} as is_plain offset 0) as ledger, lateral (
    select unpaid_paise, invoices.subtotal_paise - unpaid_paise as paid_paise, 0 as round_off_paise
    from (
      select least(invoices.subtotal_paise,
        greatest(customers.balance_paise - coalesce(sum(later.subtotal_paise), 0), 0)) as unpaid_paise
      from invoices as later
      where later.customer_id = customers.id and later.status = 'final'
        and later.period_end_date > invoices.period_end_date) as unpaid
    where is_plain
    union all
    select * from (
      select unpaid_paise, paid_paise, round_off_paise from ${buildSettledCharges()} as charges
      where invoice_id = invoices.id limit 1) as charge
    where not is_plain) as amounts)`;

/** How much of the first `limitPaise` of `credits` meets `condition`. */
function buildCreditWithin(condition: SQL, limitPaise: SQL): SQL {
  return sql`(
    select coalesce(sum(least(credits.amount_paise, ${limitPaise} - start_paise)), 0)
    from credits where ${condition} and start_paise < ${limitPaise})`;
}

/** How much of a row of `charges` is settled by credits that meet `condition`. */
function buildChargeCredit(condition: SQL): SQL {
  return sql`${buildCreditWithin(condition, sql`end_paise`)}
    - ${buildCreditWithin(condition, sql`end_paise - charges.amount_paise`)}`;
}
