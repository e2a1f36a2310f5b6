import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ConfirmationSheet, LabelValueRow } from '../../components';
import { useFormatters } from '../../hooks';
import {
  useMarkRestOfMonth,
  type BillingSelection,
  type MonthSummary,
} from '../../hooks/queries/invoices';

interface MarkRestSheetProps {
  selection: BillingSelection;
  summary: MonthSummary;
  onClose: () => void;
}

export function MarkRestSheet({ selection, summary, onClose }: MarkRestSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const markRest = useMarkRestOfMonth();
  return (
    <ConfirmationSheet
      title={t('billing.markRest.title')}
      message={t('billing.markRest.message')}
      confirmLabel={t('billing.markRest.confirm')}
      onConfirm={() => markRest(selection)}
      onClose={onClose}
    >
      <Column gap="xs">
        {summary.unmarkedDates.map(({ date, stopCount }) => (
          <LabelValueRow
            key={date}
            label={formatWeekdayDate(date)}
            value={t('billing.stopCount', { count: stopCount })}
          />
        ))}
      </Column>
    </ConfirmationSheet>
  );
}
