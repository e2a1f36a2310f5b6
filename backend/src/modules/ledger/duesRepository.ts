import { sql, type SQL } from 'drizzle-orm';
import { getOnlyRow } from '../../db/businessRows.ts';
import type { MemberReadContext } from '../../db/contexts.ts';
import type { RowRange } from '../../http/pagination.ts';
import { matchesCustomerFilter, type CustomerFilter } from '../customers/index.ts';
import { buildSettledCharges } from './settlementQuery.ts';
import type { CustomerDue, DuesPage, DuesQuery } from './duesSchemas.ts';

type DuesTotals = Pick<DuesPage, 'totalPaise' | 'customerCount'>;

const OLDEST_DUE_DATE = sql`(
  select min(date) from ${buildSettledCharges()} as charges where unpaid_paise > 0)`;

const SORT_ORDERS = {
  amount: sql`customers.balance_paise desc`,
  age: sql`"oldestDueDate", customers.balance_paise desc`,
};

function isSelectedDebtor(context: MemberReadContext, filter: CustomerFilter): SQL {
  return sql`customers.business_id = ${context.businessId} and customers.balance_paise > 0
    and ${matchesCustomerFilter(context, filter)}`;
}

export async function selectDues(
  context: MemberReadContext,
  filter: CustomerFilter,
  sort: DuesQuery['sort'],
  { offset, limit }: RowRange,
): Promise<CustomerDue[]> {
  const { rows } = await context.transaction.execute<CustomerDue>(sql`
    select customers.id as "customerId", customers.name as "customerName",
      customers.phone as "customerPhone", customers.active, routes.name as "routeName",
      coalesce(customers.language, businesses.language) as language,
      customers.balance_paise as "balancePaise",
      ${OLDEST_DUE_DATE} as "oldestDueDate",
      (select max(date) from payments where customer_id = customers.id and reversal_reason is null)
        as "lastPaymentDate"
    from customers
    join businesses on businesses.id = customers.business_id
    left join routes on routes.id = customers.route_id
    where ${isSelectedDebtor(context, filter)}
    order by ${SORT_ORDERS[sort]}, customers.id
    offset ${offset} limit ${limit}`);
  return rows;
}

export async function sumDues(
  context: MemberReadContext,
  filter: CustomerFilter,
): Promise<DuesTotals> {
  const { rows } = await context.transaction.execute<DuesTotals>(sql`
    select coalesce(sum(balance_paise), 0) as "totalPaise", count(*) as "customerCount"
    from customers
    where ${isSelectedDebtor(context, filter)}`);
  return getOnlyRow(rows);
}
