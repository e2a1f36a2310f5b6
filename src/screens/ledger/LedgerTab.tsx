import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyListMessage, Fill, IconButton, PagedList, Row } from '../../components';
import { useBusiness, usePermission, useSyncOnMount } from '../../hooks';
import { useLedger, type LedgerRow } from '../../hooks/queries/ledger';
import { PaymentSheet, type PaymentSummary } from '../payments/PaymentSheet';
import { LedgerEntryCard } from './LedgerEntryCard';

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
  const canManagePayments = usePermission('manage_payments');
  const [openPayment, setOpenPayment] = useState<PaymentSummary | null>(null);
  const ledger = useLedger(customerId);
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
        roundOffPaise: row.paymentRoundOffPaise ?? 0,
        reference: row.note,
        isReversed,
      });
  }

  return (
    <>
      <PagedList
        hasLocalRows
        list={ledger}
        header={
          <>
            {header}
            {canManagePayments && <LedgerActions customerId={customerId} />}
          </>
        }
        renderItem={({ item }) => <LedgerEntryCard row={item} onPress={getPressHandler(item)} />}
        empty={
          <EmptyListMessage
            icon="book-outline"
            title={t('ledger.emptyTitle')}
            message={t('ledger.emptyMessage')}
          />
        }
      />
      {openPayment && <PaymentSheet payment={openPayment} onClose={() => setOpenPayment(null)} />}
    </>
  );
}
