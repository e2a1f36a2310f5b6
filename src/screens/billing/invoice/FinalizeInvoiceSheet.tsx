import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, QueryFallback } from '../../../components';
import { useMonthSummary, type ChangedTotal, type Invoice } from '../../../hooks/queries/invoices';
import { FinalizeSheet } from '../FinalizeSheet';
import { MarkRestSheet } from '../MarkRestSheet';

interface FinalizeInvoiceSheetProps {
  invoice: Invoice;
  onFinalized: (changedTotals: ChangedTotal[]) => void;
  onClose: () => void;
}

/** Finalizes one draft, after the same warnings as for a whole month. */
export function FinalizeInvoiceSheet({
  invoice: { month, customerId },
  onFinalized,
  onClose,
}: FinalizeInvoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const query = useMonthSummary({ month, customerId });
  const [isMarkingRest, setIsMarkingRest] = useState(false);

  if (!query.data) {
    return (
      <BottomSheet title={t('billing.finalize.title', { count: 1 })} onClose={onClose}>
        <QueryFallback query={query} />
      </BottomSheet>
    );
  }
  const sheetProps = {
    selection: { month, customerIds: [customerId] },
    summary: query.data,
    onClose,
  };
  if (isMarkingRest) return <MarkRestSheet {...sheetProps} />;
  return (
    <FinalizeSheet
      {...sheetProps}
      onMarkRest={() => setIsMarkingRest(true)}
      onFinalized={onFinalized}
    />
  );
}
