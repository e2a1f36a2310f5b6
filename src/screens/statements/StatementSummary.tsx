import type { Customer } from '@domain/customer';
import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice, Row, Typography } from '../../components';
import { useFormatters } from '../../hooks';
import type { StatementPreview } from '../../hooks/queries/statements';

const MAX_LISTED_ROW_COUNT = 10;

interface StatementSummaryProps {
  preview: StatementPreview;
  customersById: ReadonlyMap<string, Customer>;
}

/** The statement's total, and whatever makes it doubtful. */
export function StatementSummary({ preview, customersById }: StatementSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { creditCount, unreadableRowCount, balanceGapDate } = preview;
  return (
    <>
      {creditCount > 0 && (
        <Row gap="sm" align="baseline" wrap>
          <Typography variant="title">{formatRupees(preview.creditTotalPaise)}</Typography>
          <Typography color="textSecondary">
            {t('statements.received', { count: creditCount })}
          </Typography>
        </Row>
      )}
      {preview.returnedPayments.map(({ customerId, amountPaise, date }, index) => (
        <InlineNotice
          key={index}
          tone="danger"
          message={t('statements.returned', {
            name: customersById.get(customerId)?.name ?? '',
            amount: formatRupees(amountPaise),
            date: formatDay(date),
          })}
        />
      ))}
      {unreadableRowCount > 0 && (
        <InlineNotice
          tone="warning"
          title={t('statements.unreadableTitle', { rows: unreadableRowCount })}
          message={preview.unreadableRows
            .slice(0, MAX_LISTED_ROW_COUNT)
            .map(({ row, field, value }) => t(`statements.unreadable.${field}`, { row, value }))
            .join('\n')}
        />
      )}
      {balanceGapDate !== null && unreadableRowCount === 0 && (
        <InlineNotice
          tone="warning"
          message={t('statements.balanceGap', { date: formatDay(balanceGapDate) })}
        />
      )}
    </>
  );
}
