import { sumBy } from '@domain/collections';
import { formatRupees } from '@domain/money';
import type { Payment } from '@domain/payment';
import { formatNumber } from '@domain/quantities';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';

import {
  Column,
  DoubleTapGuard,
  ErrorNotice,
  ProgressBar,
  QueryFallback,
  Row,
  ScreenLayout,
  Typography,
  type DoubleTapGuardHandle,
} from '../../components';
import { useAsyncAction, useService, useSyncOnMount, useToday, useTranslate } from '../../hooks';
import { useCollectionRound, type CollectionStop } from '../../hooks/queries/dues';
import { dismissClaim, recordFollowUp, undoPayment } from '../../services/ledger';
import { ClaimSheet } from '../payments/ClaimSheet';
import { PaymentFormSheet } from '../payments/PaymentForm';
import { usePaymentSaver } from '../payments/usePaymentSaver';
import { useReversalQuestion } from '../payments/useReversalQuestion';
import type { StackScreenProps } from '../shared/params';
import { SyncStatusIndicator } from '../syncIssues/SyncStatusIndicator';
import { isStopVisited, type CollectionActions } from './CollectionCard';
import { CollectionList } from './CollectionList';
import { RouteChips } from './RouteChips';

function CollectionProgress({ stops }: { stops: readonly CollectionStop[] }): ReactElement {
  const t = useTranslate();
  const payments = stops.flatMap((stop) => stop.payments);
  const paidPaise = sumBy(payments, (payment) => payment.amountPaise);
  const duePaise = sumBy(stops, ({ customer }) => Math.max(0, customer.balancePaise ?? 0));
  const paidLabel = t('dues.collect.paidToday', { amount: formatRupees(paidPaise) });
  return (
    <Column gap="xs">
      <Row wrap justify="space-between">
        <Typography variant="bodyStrong" color="success">
          {paidLabel}
        </Typography>
        <Typography variant="bodyStrong">
          {t('ledger.dueAmount', { amount: formatRupees(duePaise) })}
        </Typography>
      </Row>
      <ProgressBar value={paidPaise / (paidPaise + duePaise)} label={paidLabel} />
    </Column>
  );
}

export function CollectScreen({ route }: StackScreenProps<'Collect'>): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const today = useToday();
  const [selectedRouteId, setSelectedRouteId] = useState(route.params?.routeId);
  const query = useCollectionRound(selectedRouteId);
  const round = query.data;
  const stops = round?.stops ?? [];
  const saveFollowUp = useService(recordFollowUp);
  const saveDismissal = useService(dismissClaim);
  const saveUndo = useService(undoPayment);
  const { askToReverse, reversalSheet } = useReversalQuestion();
  const { savePayment, questionSheet } = usePaymentSaver();
  const { run, error } = useAsyncAction();
  const guardRef = useRef<DoubleTapGuardHandle>(null);
  const [reopenedId, setReopenedId] = useState<string | null>(null);
  const [sheet, setSheet] = useState<{ type: 'part' | 'claim'; customerId: string } | null>(null);
  const sheetCustomer = stops.find(({ customer }) => customer.id === sheet?.customerId)?.customer;
  useSyncOnMount();

  /** The card changes its buttons, so another one is now under the thumb. */
  function finishStop(): void {
    guardRef.current?.blockSecondTap();
    setReopenedId(null);
  }

  function runStopAction(action: () => Promise<unknown>): void {
    void run(() => action().then(finishStop));
  }

  async function confirmUndo(payment: Payment): Promise<void> {
    const { id: paymentId, customerId } = payment;
    if (await askToReverse(payment))
      await saveUndo({ paymentId, customerId, reason: t('payments.reverse.undoReason') });
  }

  const actions: CollectionActions = {
    collectInFull: ({ id: customerId, balancePaise }) =>
      runStopAction(() =>
        savePayment({ customerId, amountPaise: balancePaise ?? 0, mode: 'cash', date: today }),
      ),
    collectPart: ({ id: customerId }) => setSheet({ type: 'part', customerId }),
    showQrCode: ({ id: customerId }) =>
      navigation.navigate('UpiQr', { customerId, isBilledOnly: true }),
    openClaimSheet: ({ id: customerId }) => setSheet({ type: 'claim', customerId }),
    deferStop: ({ id: customerId }) =>
      runStopAction(() => saveFollowUp({ customerId, type: 'deferral' })),
    undoPayment: (payment) => runStopAction(() => confirmUndo(payment)),
    withdrawClaim: (claim) => runStopAction(() => saveDismissal(claim)),
    reopenStop({ id }) {
      guardRef.current?.blockSecondTap();
      setReopenedId(id);
    },
  };

  const summary = round && (
    <>
      <RouteChips
        routes={round.routes}
        value={selectedRouteId === undefined ? round.routeId : selectedRouteId}
        onChange={setSelectedRouteId}
      />
      {stops.length > 0 && <CollectionProgress stops={stops} />}
    </>
  );
  const progressText = t('dues.collect.progress', {
    visitedCount: formatNumber(stops.filter((stop) => isStopVisited(stop, today)).length),
    stopCount: formatNumber(stops.length),
  });

  return (
    <ScreenLayout
      title={t('dues.collect.title')}
      subtitle={stops.length > 0 ? progressText : undefined}
      actions={<SyncStatusIndicator />}
      footer={error ? <ErrorNotice error={error} /> : null}
      isScrollable={false}
    >
      {round ? (
        <CollectionList summary={summary} stops={stops} reopenedId={reopenedId} actions={actions} />
      ) : (
        <QueryFallback query={query} />
      )}
      <DoubleTapGuard ref={guardRef} />
      {sheetCustomer && sheet?.type === 'part' && (
        <PaymentFormSheet
          isCashOnly
          customer={sheetCustomer}
          onSaved={finishStop}
          onClose={() => setSheet(null)}
        />
      )}
      {sheetCustomer && sheet?.type === 'claim' && (
        <ClaimSheet
          customer={sheetCustomer}
          amountPaise={sheetCustomer.balancePaise}
          onSaved={finishStop}
          onClose={() => setSheet(null)}
        />
      )}
      {questionSheet}
      {reversalSheet}
    </ScreenLayout>
  );
}
