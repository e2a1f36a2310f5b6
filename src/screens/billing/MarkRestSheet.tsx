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

interface UnmarkedDatesSheetProps {
  unmarkedDates: MonthSummary['unmarkedDates'];
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

export function UnmarkedDatesSheet({
  unmarkedDates,
  onConfirm,
  onClose,
}: UnmarkedDatesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  return (
    <ConfirmationSheet
      title={t('billing.markRest.title')}
      message={t('billing.markRest.message')}
      confirmLabel={t('billing.markRest.confirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <Column gap="xs">
        {unmarkedDates.map(({ date, stopCount }) => (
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

export function MarkRestSheet({ selection, summary, onClose }: MarkRestSheetProps): ReactElement {
  const markRest = useMarkRestOfMonth();
  return (
    <UnmarkedDatesSheet
      unmarkedDates={summary.unmarkedDates}
      onConfirm={() => markRest(selection)}
      onClose={onClose}
    />
  );
}
