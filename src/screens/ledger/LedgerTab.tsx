import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listLedgerEntries } from '../../api/ledger';
import {
  Button,
  EmptyListMessage,
  Fill,
  IconButton,
  QueryContent,
  Row,
  VirtualList,
} from '../../components';
import { listCustomerPayments } from '../../db/queries/payments';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { useServerRefresh } from '../../hooks/useServerRefresh';
import { useBusiness, usePermission } from '../../hooks/useSession';
import { useSyncOnMount } from '../../hooks/useSyncOnMount';
import { OlderHistoryNotice } from '../customers/detail/OlderHistoryNotice';
import { PaymentSheet, type PaymentSummary } from '../payments/PaymentSheet';
import { LedgerEntryCard } from './LedgerEntryCard';
import { buildLedgerRows, type LedgerRow } from './ledgerRows';

interface LedgerTabProps {
  customerId: string;
  header: ReactElement;
}

function LedgerActions({ customerId }: { customerId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { upiId } = useBusiness();
  return (
    <Row>
      <Fill>
        <Button
          label={t('payments.record')}
          size="compact"
          onPress={() => navigation.navigate('PaymentEditor', { customerId })}
        />
      </Fill>
      <Button
        label={t('ledger.adjustment.title')}
        variant="secondary"
        size="compact"
        onPress={() => navigation.navigate('Adjustment', { customerId })}
      />
      {upiId !== null && (
        <IconButton
          icon="qr-code-outline"
          variant="tinted"
          label={t('payments.upi.show')}
          onPress={() => navigation.navigate('UpiQr', { customerId })}
        />
      )}
    </Row>
  );
}

/** `header` shows the balance from the phone's database, so it is there offline too. */
export function LedgerTab({ customerId, header }: LedgerTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refresh = useServerRefresh();
  const canManagePayments = usePermission('manage_payments');
  const [openPayment, setOpenPayment] = useState<PaymentSummary | null>(null);
  const { data: localPayments = [] } = useLocalQuery(['customerPayments', customerId], (reader) =>
    listCustomerPayments(reader, customerId),
  );
  const {
    query,
    items: entries,
    loadMore,
  } = usePagedServerQuery(['ledger', customerId], (api, cursor) =>
    listLedgerEntries(api, customerId, cursor),
  );
  const rows = buildLedgerRows(
    localPayments,
    query.data ? { entries, hasNextPage: query.hasNextPage } : null,
  );
  useSyncOnMount();

  function getPressHandler(row: LedgerRow): (() => void) | undefined {
    const { refId, date, paymentMode: mode, isReversed } = row;
    if (row.kind === 'invoice') return () => navigation.navigate('Invoice', { invoiceId: refId });
    if (row.reason !== 'payment' || !mode) return undefined;
    return () =>
      setOpenPayment({
        id: refId,
        customerId,
        date,
        mode,
        amountPaise: row.creditPaise,
        reference: row.note,
        isReversed,
      });
  }

  const emptyMessage = (
    <EmptyListMessage
      icon="book-outline"
      title={t('ledger.emptyTitle')}
      message={t('ledger.emptyMessage')}
    />
  );
  return (
    <>
      <VirtualList
        header={
          <>
            {header}
            {canManagePayments && <LedgerActions customerId={customerId} />}
          </>
        }
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => <LedgerEntryCard row={item} onPress={getPressHandler(item)} />}
        empty={query.error ? null : <QueryContent query={query}>{() => emptyMessage}</QueryContent>}
        footer={query.error && <OlderHistoryNotice error={query.error} onRetry={refresh} />}
        onEndReached={loadMore}
        onRefresh={refresh}
      />
      {openPayment && <PaymentSheet payment={openPayment} onClose={() => setOpenPayment(null)} />}
    </>
  );
}
