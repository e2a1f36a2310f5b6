import { canDecideRequests } from '@domain/customerRequest';
import { isDateInRange } from '@domain/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ConfirmationSheet, InlineNotice, LabelValueRow } from '../../components';
import { useFormatters, useMember } from '../../hooks';
import { useUnansweredRequests, type RequestFilter } from '../../hooks/queries/customerPage';
import {
  useMarkRestOfMonth,
  type BillingSelection,
  type MonthSummary,
} from '../../hooks/queries/invoices';
import { RequestList } from '../customerPage/RequestList';

interface MarkRestSheetProps {
  selection: BillingSelection;
  summary: MonthSummary;
  onClose: () => void;
}

interface UnmarkedDatesSheetProps {
  unmarkedDates: MonthSummary['unmarkedDates'];
  requestFilter: RequestFilter;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

export function UnmarkedDatesSheet({
  unmarkedDates,
  requestFilter,
  onConfirm,
  onClose,
}: UnmarkedDatesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const canAnswer = canDecideRequests(useMember());
  const pauseRequests = useUnansweredRequests(requestFilter).filter(
    ({ action, fromDate, date: toDate }) =>
      action === 'pause' && unmarkedDates.some(({ date }) => isDateInRange(date, fromDate, toDate)),
  );
  return (
    <ConfirmationSheet
      title={t('billing.markRest.title')}
      message={t('billing.markRest.message')}
      confirmLabel={t('billing.markRest.confirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {pauseRequests.length > 0 && (
        <InlineNotice
          tone="warning"
          icon="hand-left-outline"
          message={t('customerPage.requests.markRestWarning')}
        />
      )}
      {canAnswer && <RequestList requests={pauseRequests} />}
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
      requestFilter={selection}
      onConfirm={() => markRest(selection)}
      onClose={onClose}
    />
  );
}
