import { formatNumber } from '@domain/quantities';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardContainer,
  DoubleTapGuard,
  EmptyListMessage,
  InlineNotice,
  ProgressBar,
  QueryContent,
  ScreenLayout,
  SharingErrorNotice,
  StaleDataNotice,
  Typography,
  VirtualList,
  type DoubleTapGuardHandle,
} from '../../../components';
import { useAsyncAction, useFormatters, useServerRefresh } from '../../../hooks';
import type { StackScreenProps } from '../../shared/params';
import { NextCustomer } from './NextCustomer';
import { QueueRow } from './QueueRow';
import { useSendQueue, type QueueItem } from './useSendQueue';

export function SendBillsScreen({
  navigation,
  route,
}: StackScreenProps<'SendBills'>): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { month } = route.params;
  const refresh = useServerRefresh();
  const queue = useSendQueue(month);
  const { run, error } = useAsyncAction();
  // The second half of a double tap would open the next customer's chat over this one.
  const guardRef = useRef<DoubleTapGuardHandle>(null);
  const { nextItem, openedCount, sendableCount } = queue;
  const progressLabel = t('billing.send.progress', {
    openedCount: formatNumber(openedCount),
    sendableCount: formatNumber(sendableCount),
  });

  function openItem(item: QueueItem): void {
    if (item.status === 'noPhone') {
      navigation.navigate('Invoice', { invoiceId: item.invoice.id });
    } else {
      guardRef.current?.blockSecondTap();
      void run(() => queue.openItem(item));
    }
  }

  const header = (
    <>
      <StaleDataNotice query={queue.query} />
      {sendableCount > 0 && (
        <CardContainer title={progressLabel}>
          <ProgressBar value={openedCount / sendableCount} label={progressLabel} />
          {!queue.isFinished && (
            <Typography variant="caption" color="textSecondary">
              {t('billing.send.instructions')}
            </Typography>
          )}
        </CardContainer>
      )}
    </>
  );

  const footer = (
    <>
      <SharingErrorNotice error={error} />
      {queue.unrecordedCount > 0 && (
        <InlineNotice
          tone="warning"
          message={t('billing.send.unrecorded')}
          action={{ label: t('common.retry'), onPress: () => void queue.recordOpenedItems() }}
        />
      )}
      {nextItem ? (
        <NextCustomer
          invoice={nextItem.invoice}
          onOpen={() => openItem(nextItem)}
          onSkip={() => queue.skipItem(nextItem)}
        />
      ) : (
        <Button label={t('common.done')} disabled={!queue.isFinished} onPress={navigation.goBack} />
      )}
      <DoubleTapGuard ref={guardRef} />
    </>
  );

  return (
    <ScreenLayout
      title={t('billing.send.title')}
      subtitle={formatMonth(month)}
      footer={queue.items.length > 0 && footer}
      isScrollable={false}
    >
      <VirtualList
        header={header}
        data={queue.items}
        keyExtractor={(item) => item.invoice.id}
        renderItem={({ item }) => <QueueRow item={item} onPress={() => openItem(item)} />}
        empty={
          <QueryContent query={queue.query}>
            {() => <EmptyListMessage icon="receipt-outline" title={t('billing.send.empty')} />}
          </QueryContent>
        }
        onEndReached={queue.loadMore}
        onRefresh={refresh}
      />
    </ScreenLayout>
  );
}
