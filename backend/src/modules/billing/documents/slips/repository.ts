import { sql } from 'drizzle-orm';
import type { MemberReadContext } from '../../../../db/contexts.ts';
import type { Language } from '../../../../domain/enums.ts';
import { matchesCustomerFilter } from '../../../customers/index.ts';
import { CUSTOMER_ADDRESS, hasInvoiceContent, STOP_ORDER } from '../../invoices/expressions.ts';

export type SlipRecipient = {
  customerId: string;
  name: string;
  addressLine: string;
  language: Language | null;
  balancePaise: number;
  /** The month's last draft or final invoice. Its previous due includes the earlier ones. */
  invoiceId: string | null;
};

/** The route's customers who have an invoice for `month` or owe money, in stop order. */
export async function findSlipRecipients(
  context: MemberReadContext,
  { month, routeId, limit }: { month: string; routeId: string | null; limit: number },
): Promise<SlipRecipient[]> {
  const { rows } = await context.transaction.execute<SlipRecipient>(sql`
    select customers.id as "customerId", customers.name, ${CUSTOMER_ADDRESS} as "addressLine",
      language, balance_paise as "balancePaise", last_invoice.id as "invoiceId"
    from customers
    left join routes on routes.id = customers.route_id
    left join lateral (
      select id from invoices
      where customer_id = customers.id and month = ${month} and status <> 'void'
        and ${hasInvoiceContent(context)}
      order by period_end_date desc limit 1) as last_invoice on true
    where customers.business_id = ${context.businessId}
      and ${matchesCustomerFilter(context, { routeId })}
      and (last_invoice.id is not null or balance_paise > 0)
    order by ${STOP_ORDER}
    limit ${limit}`);
  return rows;
}
