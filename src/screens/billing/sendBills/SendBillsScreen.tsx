import { getAmountToPayPaise } from '@domain/invoiceAmounts';
import { formatRupees } from '@domain/money';
import { formatNumber } from '@domain/quantities';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DoubleTapGuard,
  EmptyListMessage,
  InlineNotice,
  ListRow,
  QueryContent,
  ScreenLayout,
  SharingErrorNotice,
  StaleDataNotice,
  Typography,
  VirtualList,
  type DoubleTapGuardHandle,
  type IconName,
} from '../../../components';
import type { Tone } from '../../../constants/theme';
import { useAsyncAction, useFormatters, useServerRefresh } from '../../../hooks';
import { NextRecipient, QueueProgress } from '../../shared/messageQueue';
import type { StackScreenProps } from '../../shared/params';
import { useSendQueue, type QueueItem, type SendStatus } from './useSendQueue';

const SEND_STATUS_STYLES: Record<SendStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'neutral', icon: 'logo-whatsapp' },
  opened: { tone: 'success', icon: 'checkmark-outline' },
  skipped: { tone: 'warning', icon: 'play-skip-forward-outline' },
  noPhone: { tone: 'warning', icon: 'print-outline' },
  usesPage: { tone: 'info', icon: 'link-outline' },
};

function QueueRow({
  item: { invoice, status },
  onPress,
}: {
  item: QueueItem;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      {...SEND_STATUS_STYLES[status]}
      title={invoice.customerName}
      subtitle={t(
        status === 'usesPage' ? 'customerPage.queue.status' : `billing.send.statuses.${status}`,
      )}
      trailing={
        <Typography variant="bodyStrong">{formatRupees(getAmountToPayPaise(invoice))}</Typography>
      }
      onPress={onPress}
    />
  );
}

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
        <QueueProgress
          label={progressLabel}
          value={openedCount / sendableCount}
          isFinished={queue.isFinished}
        />
      )}
      {queue.pageUserCount > 0 && (
        <InlineNotice
          tone="info"
          icon="link-outline"
          message={t('customerPage.queue.omitted', { count: queue.pageUserCount })}
          action={{
            label: t('customerPage.queue.broadcast'),
            onPress: () => void run(queue.shareBroadcast),
          }}
        />
      )}
    </>
  );

  const footer = (
    <>
      <SharingErrorNotice error={error} />
      {queue.hasRecordingFailed && (
        <InlineNotice
          tone="warning"
          message={t('billing.send.unrecorded')}
          action={{ label: t('common.retry'), onPress: () => queue.recordOpened() }}
        />
      )}
      {nextItem ? (
        <NextRecipient
          name={nextItem.invoice.customerName}
          amountPaise={getAmountToPayPaise(nextItem.invoice)}
          onOpen={() => openItem(nextItem)}
          onSkip={() => void run(() => queue.skipItem(nextItem))}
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
