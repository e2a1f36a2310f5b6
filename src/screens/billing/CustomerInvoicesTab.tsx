import { getMonth } from '@domain/dates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { generateOldestDraft, listInvoices } from '../../api/invoices';
import { Button, EmptyListMessage, ErrorNotice, QueryContent, VirtualList } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useServerMutation } from '../../hooks/useServerMutation';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { useServerRefresh } from '../../hooks/useServerRefresh';
import { usePermission } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { InvoiceCard } from './InvoiceCard';
import { StaleDataNotice } from './StaleDataNotice';

interface CustomerInvoicesTabProps {
  customerId: string;
  header: ReactElement;
}

function BillNowButton({ customerId }: { customerId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const month = getMonth(useToday());
  const generateDraft = useServerMutation(generateOldestDraft);
  const { run, isRunning, error } = useAsyncAction();

  async function openNewDraft(): Promise<void> {
    const draft = await generateDraft({ month, customerId });
    if (draft) navigation.navigate('Invoice', { invoiceId: draft.id });
    else showToast(t('billing.nothingToBill'));
  }

  return (
    <>
      <Button
        label={t('billing.billNow')}
        icon="receipt-outline"
        variant="secondary"
        size="compact"
        isLoading={isRunning}
        onPress={() => void run(openNewDraft)}
      />
      <ErrorNotice error={error} />
    </>
  );
}

export function CustomerInvoicesTab({
  customerId,
  header,
}: CustomerInvoicesTabProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const refresh = useServerRefresh();
  const canManageBilling = usePermission('manage_billing');
  const { query, items, loadMore } = usePagedServerQuery(
    ['customerInvoices', customerId],
    (api, cursor) => listInvoices(api, { customerId, cursor }),
  );
  const emptyMessage = (
    <EmptyListMessage
      icon="receipt-outline"
      title={t('billing.noInvoices')}
      message={t('billing.emptyMessage')}
    />
  );

  return (
    <VirtualList
      header={
        <>
          {header}
          {canManageBilling && <BillNowButton customerId={customerId} />}
          <StaleDataNotice query={query} />
        </>
      }
      data={items}
      keyExtractor={(invoice) => invoice.id}
      renderItem={({ item }) => <InvoiceCard invoice={item} title={formatMonth(item.month)} />}
      empty={<QueryContent query={query}>{() => emptyMessage}</QueryContent>}
      onEndReached={loadMore}
      onRefresh={refresh}
    />
  );
}
