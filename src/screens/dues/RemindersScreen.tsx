import { countDaysBetween } from '@domain/dates';
import { formatRupees } from '@domain/money';
import { formatNumber } from '@domain/quantities';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DoubleTapGuard,
  EmptyListMessage,
  ListRow,
  QueryContent,
  ScreenLayout,
  SharingErrorNotice,
  Typography,
  VirtualList,
  type DoubleTapGuardHandle,
  type IconName,
} from '../../components';
import type { Tone } from '../../constants/theme';
import { useAsyncAction, useFormatters, useSyncOnMount, useToday } from '../../hooks';
import { useDebtors, type Debtor } from '../../hooks/queries/dues';
import { NextRecipient, QueueProgress } from '../shared/messageQueue';
import type { StackScreenProps } from '../shared/params';
import { useReminder } from './useReminder';

/** A reminded customer rejoins the queue after this many days. */
const REMINDER_INTERVAL_DAYS = 3;

const STATUS_STYLES = {
  pending: { tone: 'neutral', icon: 'logo-whatsapp' },
  reminded: { tone: 'success', icon: 'checkmark-outline' },
  skipped: { tone: 'warning', icon: 'play-skip-forward-outline' },
  claimed: { tone: 'info', icon: 'hourglass-outline' },
  noPhone: { tone: 'warning', icon: 'share-social-outline' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

interface QueueItem extends Debtor {
  status: keyof typeof STATUS_STYLES;
}

function ReminderRow({ item, onPress }: { item: QueueItem; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const { customer, status, remindedDate } = item;
  const details = [
    status !== 'pending' && status !== 'reminded' && t(`dues.reminders.statuses.${status}`),
    remindedDate && t('dues.remindedOn', { date: formatRelativeDate(remindedDate) }),
  ];
  return (
    <ListRow
      {...STATUS_STYLES[status]}
      title={customer.name}
      subtitle={details.filter(Boolean).join(' · ') || t('dues.reminders.statuses.pending')}
      trailing={
        <Typography variant="bodyStrong">{formatRupees(customer.balancePaise ?? 0)}</Typography>
      }
      onPress={onPress}
    />
  );
}

export function RemindersScreen({
  navigation,
  route,
}: StackScreenProps<'Reminders'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const openReminder = useReminder();
  const query = useDebtors(route.params?.routeId);
  const { run, error } = useAsyncAction();
  const [skippedIds, setSkippedIds] = useState<readonly string[]>([]);
  const guardRef = useRef<DoubleTapGuardHandle>(null);
  useSyncOnMount();

  function getStatus({ customer, claim, remindedDate }: Debtor): QueueItem['status'] {
    if (remindedDate && countDaysBetween(remindedDate, today) < REMINDER_INTERVAL_DAYS)
      return 'reminded';
    if (claim) return 'claimed';
    if (!customer.phone) return 'noPhone';
    return skippedIds.includes(customer.id) ? 'skipped' : 'pending';
  }

  function openItem({ customer }: QueueItem): void {
    guardRef.current?.blockSecondTap();
    void run(() => openReminder(customer));
  }

  const items = (query.data ?? []).map((debtor) => ({ ...debtor, status: getStatus(debtor) }));
  const nextItem = items.find(({ status }) => status === 'pending');
  const remindedCount = items.filter(({ status }) => status === 'reminded').length;
  const totalCount = items.filter(
    ({ status }) => status !== 'claimed' && status !== 'noPhone',
  ).length;
  const progressLabel = t('dues.reminders.progress', {
    remindedCount: formatNumber(remindedCount),
    totalCount: formatNumber(totalCount),
  });

  const footer = (
    <>
      <SharingErrorNotice error={error} />
      {nextItem ? (
        <NextRecipient
          name={nextItem.customer.name}
          amountPaise={nextItem.customer.balancePaise ?? 0}
          onOpen={() => openItem(nextItem)}
          onSkip={() => setSkippedIds([...skippedIds, nextItem.customer.id])}
        />
      ) : (
        <Button label={t('common.done')} onPress={navigation.goBack} />
      )}
      <DoubleTapGuard ref={guardRef} />
    </>
  );

  return (
    <ScreenLayout
      title={t('dues.reminders.title')}
      footer={items.length > 0 && footer}
      isScrollable={false}
    >
      <VirtualList
        header={
          totalCount > 0 && (
            <QueueProgress
              label={progressLabel}
              value={remindedCount / totalCount}
              isFinished={!nextItem}
            />
          )
        }
        data={items}
        keyExtractor={({ customer }) => customer.id}
        renderItem={({ item }) => <ReminderRow item={item} onPress={() => openItem(item)} />}
        empty={
          <QueryContent query={query}>
            {() => (
              <EmptyListMessage icon="checkmark-circle-outline" title={t('dues.emptyTitle')} />
            )}
          </QueryContent>
        }
      />
    </ScreenLayout>
  );
}
