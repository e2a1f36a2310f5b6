import { sumBy } from '@domain/collections';
import { formatRupees } from '@domain/money';
import type { Payment } from '@domain/payment';
import { formatNumber } from '@domain/quantities';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  DoubleTapGuard,
  EmptyListMessage,
  ErrorNotice,
  ProgressBar,
  QueryFallback,
  Row,
  ScreenLayout,
  SearchField,
  Typography,
  VirtualList,
  type DoubleTapGuardHandle,
} from '../../components';
import {
  useAsyncAction,
  useSearchFilter,
  useService,
  useSyncNow,
  useSyncOnMount,
  useToday,
} from '../../hooks';
import {
  getDebtorSearchTexts,
  useCollectionStops,
  useDueRoutes,
  type CollectionStop,
  type DueRoute,
} from '../../hooks/queries/dues';
import { dismissClaim, recordFollowUp, undoPayment } from '../../services/ledger';
import { ClaimSheet } from '../payments/ClaimSheet';
import { PaymentFormSheet } from '../payments/PaymentForm';
import { usePaymentSaver } from '../payments/usePaymentSaver';
import { useReversalQuestion } from '../payments/useReversalQuestion';
import type { StackScreenProps } from '../shared/params';
import { SyncStatusIndicator } from '../syncIssues/SyncStatusIndicator';
import { CollectionCard, isStopVisited, type CollectionActions } from './CollectionCard';
import { RouteChips } from './RouteChips';

const MIN_SEARCHABLE_STOP_COUNT = 8;

function CollectionProgress({ stops }: { stops: readonly CollectionStop[] }): ReactElement {
  const { t } = useTranslation();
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

interface CollectionRoundProps {
  routes: readonly DueRoute[];
  routeId: string | null;
  stops: readonly CollectionStop[];
  onChangeRoute: (routeId: string | null) => void;
}

function CollectionRound({
  routes,
  routeId,
  stops,
  onChangeRoute,
}: CollectionRoundProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const syncNow = useSyncNow();
  const saveFollowUp = useService(recordFollowUp);
  const saveDismissal = useService(dismissClaim);
  const saveUndo = useService(undoPayment);
  const { askToReverse, reversalSheet } = useReversalQuestion();
  const { savePayment, questionSheet } = usePaymentSaver();
  const { run, error } = useAsyncAction();
  const guardRef = useRef<DoubleTapGuardHandle>(null);
  const [searchText, setSearchText] = useState('');
  const [reopenedId, setReopenedId] = useState<string | null>(null);
  const [sheet, setSheet] = useState<{ type: 'part' | 'claim'; customerId: string } | null>(null);
  const matchingStops = useSearchFilter<CollectionStop>(stops, searchText, getDebtorSearchTexts);
  const sheetCustomer = stops.find(({ customer }) => customer.id === sheet?.customerId)?.customer;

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

  const header = (
    <>
      <RouteChips routes={routes} value={routeId} onChange={(id) => onChangeRoute(id ?? null)} />
      {stops.length > 0 && <CollectionProgress stops={stops} />}
      {(stops.length >= MIN_SEARCHABLE_STOP_COUNT || searchText !== '') && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('billing.search')}
        />
      )}
    </>
  );
  const emptyMessage =
    stops.length > 0 ? (
      <EmptyListMessage icon="search-outline" title={t('common.noResults')} />
    ) : (
      <EmptyListMessage
        icon="checkmark-circle-outline"
        title={t('dues.collect.emptyTitle')}
        message={t('dues.emptyMessage')}
      />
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
      <VirtualList
        header={header}
        data={matchingStops}
        keyExtractor={({ customer }) => customer.id}
        renderItem={({ item: stop }) => (
          <CollectionCard
            stop={stop}
            isOpen={stop.customer.id === reopenedId || !isStopVisited(stop, today)}
            actions={actions}
          />
        )}
        empty={emptyMessage}
        onRefresh={syncNow}
      />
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

export function CollectScreen({ route }: StackScreenProps<'Collect'>): ReactElement {
  const { t } = useTranslation();
  const routesQuery = useDueRoutes();
  const routes = routesQuery.data;
  const [routeId, setRouteId] = useState(route.params?.routeId);
  // The default is stored, so that a sync that changes `routes` does not switch the round.
  if (routes && routeId === undefined) setRouteId(routes[0]?.id ?? null);
  const stopsQuery = useCollectionStops(routeId);
  const stops = stopsQuery.data;
  useSyncOnMount();

  if (!routes || !stops) {
    return (
      <ScreenLayout title={t('dues.collect.title')} isScrollable={false}>
        <QueryFallback query={routes ? stopsQuery : routesQuery} />
      </ScreenLayout>
    );
  }
  return (
    <CollectionRound
      routes={routes}
      routeId={routeId ?? null}
      stops={stops}
      onChangeRoute={setRouteId}
    />
  );
}
