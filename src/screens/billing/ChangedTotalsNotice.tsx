import { formatRupees } from '@domain/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, InlineNotice, ListRow, VirtualList } from '../../components';
import type { ChangedTotal } from '../../hooks/queries/invoices';

/** Finalize recalculates each draft, so a mark or payment since Generate changes its total. */
export function ChangedTotalsNotice({
  changedTotals,
}: {
  changedTotals: ChangedTotal[];
}): ReactElement | null {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const title = t('billing.changedTotals.title', { count: changedTotals.length });

  function describeChange({ draftTotalPaise, totalPaise }: ChangedTotal): string {
    if (totalPaise === null) return t('billing.changedTotals.removed');
    return t('billing.changedTotals.change', {
      draftTotal: formatRupees(draftTotalPaise),
      total: formatRupees(totalPaise),
    });
  }

  const [firstChange] = changedTotals;
  if (!firstChange) return null;
  if (changedTotals.length === 1) {
    return (
      <InlineNotice
        tone="info"
        title={title}
        message={`${firstChange.customerName}: ${describeChange(firstChange)}`}
      />
    );
  }
  return (
    <>
      <InlineNotice
        tone="info"
        message={title}
        action={{ label: t('billing.view'), onPress: () => setIsListOpen(true) }}
      />
      {isListOpen && (
        <BottomSheet title={title} isScrollable={false} onClose={() => setIsListOpen(false)}>
          <VirtualList
            data={changedTotals}
            keyExtractor={(change) => change.invoiceId}
            renderItem={({ item }) => (
              <ListRow title={item.customerName} subtitle={describeChange(item)} />
            )}
          />
        </BottomSheet>
      )}
    </>
  );
}
