import { getMonth } from '@domain/dates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AsyncButton,
  EmptyListMessage,
  PagedList,
  StaleDataNotice,
  useToast,
} from '../../components';
import { useFormatters, usePermission, useToday } from '../../hooks';
import { useGenerateOldestDraft, useInvoices } from '../../hooks/queries/invoices';
import { formatBilledDates } from '../../i18n/customerMessages';
import { InvoiceCard } from './InvoiceCard';

interface CustomerInvoicesTabProps {
  customerId: string;
  header: ReactElement;
}

function BillNowButton({ customerId }: { customerId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const month = getMonth(useToday());
  const generateDraft = useGenerateOldestDraft();

  async function openNewDraft(): Promise<void> {
    const draft = await generateDraft({ month, customerId });
    if (draft) navigation.navigate('Invoice', { invoiceId: draft.id });
    else showToast(t('billing.nothingToBill'));
  }

  return (
    <AsyncButton
      label={t('billing.billNow')}
      icon="receipt-outline"
      variant="secondary"
      size="compact"
      onPress={openNewDraft}
    />
  );
}

export function CustomerInvoicesTab({
  customerId,
  header,
}: CustomerInvoicesTabProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const canManageBilling = usePermission('manage_billing');
  const invoices = useInvoices({ customerId });

  return (
    <PagedList
      list={invoices}
      header={
        <>
          {header}
          {canManageBilling && <BillNowButton customerId={customerId} />}
          <StaleDataNotice query={invoices.query} />
        </>
      }
      renderItem={({ item }) => (
        <InvoiceCard invoice={item} title={formatBilledDates(t, formatters, item)} />
      )}
      empty={
        <EmptyListMessage
          icon="receipt-outline"
          title={t('billing.noInvoices')}
          message={t('billing.emptyMessage')}
        />
      }
    />
  );
}
