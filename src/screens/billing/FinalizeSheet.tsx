import { getMonth } from '@domain/dates';
import { formatRupees } from '@domain/money';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, InlineNotice, LabelValueRow, useToast } from '../../components';
import { useBusiness, useMember, useToday } from '../../hooks';
import {
  useFinalizeInvoices,
  type BillingSelection,
  type ChangedTotal,
  type MonthSummary,
} from '../../hooks/queries/invoices';
import { MonthWarnings } from './MonthWarnings';
import { RequestWarning } from './RequestWarning';

interface FinalizeSheetProps {
  selection: BillingSelection;
  summary: MonthSummary;
  onMarkRest: () => void;
  onFinalized: (changedTotals: ChangedTotal[]) => void;
  onClose: () => void;
}

export function FinalizeSheet({
  selection,
  summary,
  onMarkRest,
  onFinalized,
  onClose,
}: FinalizeSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { upiId } = useBusiness();
  const isOwner = useMember().role === 'owner';
  const isEarly = selection.month === getMonth(useToday());
  const finalize = useFinalizeInvoices();
  // `summary` is refetched, with no drafts left, just before the sheet closes.
  const [draftSummary, setDraftSummary] = useState(summary);
  if (summary !== draftSummary && summary.draftCount > 0) setDraftSummary(summary);

  async function finalizeDrafts(): Promise<void> {
    const { finalizedCount, changedTotals } = await finalize(selection);
    // No draft was left: an earlier request, whose response was lost, finalized them.
    const wasAlreadyDone = finalizedCount === 0 && changedTotals.length === 0;
    showToast(
      wasAlreadyDone
        ? t('billing.finalize.alreadyDone')
        : t('billing.finalize.done', { count: finalizedCount }),
    );
    onFinalized(changedTotals);
  }

  function openBusinessDetails(): void {
    onClose();
    navigation.navigate('BusinessDetails');
  }

  return (
    <ConfirmationSheet
      title={t('billing.finalize.title', { count: draftSummary.draftCount })}
      message={t('billing.finalize.message')}
      confirmLabel={t('billing.finalize.label')}
      onConfirm={finalizeDrafts}
      onClose={onClose}
    >
      <RequestWarning {...selection} />
      <MonthWarnings summary={draftSummary} onMarkRest={onMarkRest} onNavigate={onClose} />
      {isEarly && <InlineNotice tone="info" message={t('billing.finalize.early')} />}
      <LabelValueRow
        label={t('billing.totals.draftSubtotal')}
        value={formatRupees(draftSummary.draftSubtotalPaise)}
      />
      {upiId ? (
        <LabelValueRow label={t('payments.upi.id')} value={upiId} />
      ) : (
        <InlineNotice
          tone="neutral"
          icon="qr-code-outline"
          message={t('billing.finalize.noUpiId')}
          action={isOwner ? { label: t('common.add'), onPress: openBusinessDetails } : undefined}
        />
      )}
    </ConfirmationSheet>
  );
}
