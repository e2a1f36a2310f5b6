import { getPrimaryAmount } from '@domain/invoiceAmounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AmountHero,
  BottomSheet,
  InlineNotice,
  QueryFallback,
  QueryScreen,
  ScreenLayout,
  StaleDataNotice,
} from '../../../components';
import { useFormatters, useServerRefresh } from '../../../hooks';
import {
  useInvoice,
  useMonthSummary,
  type ChangedTotal,
  type Invoice,
  type InvoiceDetail,
} from '../../../hooks/queries/invoices';
import { formatPeriod } from '../../../i18n/customerMessages';
import type { StackScreenProps } from '../../shared/params';
import { ChangedTotalsNotice } from '../ChangedTotalsNotice';
import { FinalizeSheet } from '../FinalizeSheet';
import { getInvoiceState, INVOICE_STATE_STYLES } from '../invoiceStates';
import { MarkRestSheet } from '../MarkRestSheet';
import { InvoiceCalendarCard, InvoiceLinesCard, InvoiceTotalsCard } from './InvoiceCards';
import { InvoiceFooter } from './InvoiceFooter';
import { InvoiceMenu } from './InvoiceMenu';

interface FinalizeInvoiceSheetProps {
  invoice: Invoice;
  onFinalized: (changedTotals: ChangedTotal[]) => void;
  onClose: () => void;
}

/** Finalizes one draft, after the same warnings as for a whole month. */
function FinalizeInvoiceSheet({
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

function InvoiceHero({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const state = getInvoiceState(invoice);
  const { kind, amountPaise } = getPrimaryAmount(invoice);
  const stateLabel = t(`billing.states.${state}`);
  const amountLabel = t(`billing.amounts.${kind}`);
  // In Hindi and Marathi, "Still to pay" repeats the word for "Unpaid".
  const combinedLabel = state === 'unpaid' ? amountLabel : `${stateLabel} · ${amountLabel}`;
  return (
    <AmountHero
      {...INVOICE_STATE_STYLES[state]}
      label={kind === 'total' ? stateLabel : combinedLabel}
      amountPaise={amountPaise}
      caption={formatPeriod(t, formatters, invoice)}
    />
  );
}

export function InvoiceScreen({ route }: StackScreenProps<'Invoice'>): ReactElement {
  const { t } = useTranslation();
  const { invoiceId } = route.params;
  const refresh = useServerRefresh();
  const query = useInvoice(invoiceId);
  const [isFinalizing, setIsFinalizing] = useState(false);
  const [changedTotals, setChangedTotals] = useState<ChangedTotal[]>([]);

  return (
    <QueryScreen title={t('billing.invoice')} query={query}>
      {(invoice) => (
        <ScreenLayout
          title={invoice.number ?? t('billing.invoice')}
          subtitle={invoice.buyer.name}
          actions={<InvoiceMenu invoice={invoice} />}
          footer={<InvoiceFooter invoice={invoice} onFinalize={() => setIsFinalizing(true)} />}
          onRefresh={refresh}
        >
          <StaleDataNotice query={query} />
          <ChangedTotalsNotice changedTotals={changedTotals} />
          <InvoiceHero invoice={invoice} />
          {invoice.voidReason !== null && (
            <InlineNotice tone="neutral" title={t('common.reason')} message={invoice.voidReason} />
          )}
          <InvoiceLinesCard invoice={invoice} />
          <InvoiceTotalsCard invoice={invoice} />
          <InvoiceCalendarCard invoice={invoice} />
          {isFinalizing && (
            <FinalizeInvoiceSheet
              invoice={invoice}
              onFinalized={setChangedTotals}
              onClose={() => setIsFinalizing(false)}
            />
          )}
        </ScreenLayout>
      )}
    </QueryScreen>
  );
}
