import { sumBy } from '@domain/collections';
import { isDateLocked, type Customer } from '@domain/customer';
import { getMonthStartDate } from '@domain/dates';
import type { Delivery } from '@domain/delivery';
import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardContainer, LabelValueRow } from '../../../components';
import { useInvoices } from '../../../hooks/queries/invoices';
import { listMonthAmounts } from './deliveryCalendar';

interface MonthAmountCardProps {
  customer: Customer;
  month: string;
  /** Null until every day of the month has loaded. */
  monthLines: readonly Delivery[] | null;
}

/** Covers every product and the monthly charge. Only a billed month needs the server. */
export function MonthAmountCard({
  customer,
  month,
  monthLines,
}: MonthAmountCardProps): ReactElement | null {
  const { t } = useTranslation();
  const isBilled = isDateLocked(customer.lockedThroughDates, getMonthStartDate(month));
  const invoices = useInvoices(
    { customerId: customer.id, month, status: 'final' },
    { enabled: isBilled },
  );
  if (isBilled && !(invoices.query.data && monthLines)) return null;

  const amounts = listMonthAmounts(
    customer,
    month,
    monthLines ?? [],
    isBilled ? invoices.items : [],
  );
  if (amounts.length === 0) return null;
  return (
    <CardContainer>
      {amounts.length > 1 &&
        amounts.map(({ kind, amountPaise }) => (
          <LabelValueRow
            key={kind}
            label={t(`customers.monthAmounts.${kind}`)}
            value={formatRupees(amountPaise)}
          />
        ))}
      <LabelValueRow
        isEmphasized
        label={t('customers.monthAmount')}
        value={formatRupees(sumBy(amounts, ({ amountPaise }) => amountPaise))}
      />
    </CardContainer>
  );
}
