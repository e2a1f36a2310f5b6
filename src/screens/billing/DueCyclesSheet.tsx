import { sumBy } from '@domain/collections';
import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  ErrorNotice,
  LabelValueRow,
  ListRow,
  Typography,
  VirtualList,
} from '../../components';
import { useAsyncAction, useFormatters } from '../../hooks';
import type { DueCycle } from '../../hooks/queries/invoices';
import { ReviewWarning } from './MonthWarnings';
import { RequestWarning } from './RequestWarning';
import { UnmarkedStopsNotice } from './UnmarkedStopsNotice';

interface DueCyclesSheetProps {
  cycles: DueCycle[];
  onMarkRest: () => void;
  onFinalize: () => Promise<void>;
  onClose: () => void;
}

function DueCycleRow({ cycle }: { cycle: DueCycle }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const period = t('billing.period', {
    fromDate: formatDay(cycle.periodStartDate),
    toDate: formatDay(cycle.periodEndDate),
  });
  return (
    <ListRow
      title={cycle.customerName}
      subtitle={`${t(`billing.cycles.names.${cycle.billingCycle}`)} · ${period}`}
      trailing={
        <Typography variant="subheading">{formatRupees(cycle.subtotalPaise ?? 0)}</Typography>
      }
    />
  );
}

export function DueCyclesSheet({
  cycles,
  onMarkRest,
  onFinalize,
  onClose,
}: DueCyclesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { run, isRunning, error } = useAsyncAction();
  const invoiceCount = cycles.filter((cycle) => cycle.subtotalPaise !== null).length;
  const unmarkedStopCount = sumBy(cycles, (cycle) => cycle.unmarkedDates.length);

  const header = (
    <>
      <RequestWarning customerIds={cycles.map((cycle) => cycle.customerId)} />
      <ReviewWarning onNavigate={onClose} />
      <UnmarkedStopsNotice
        stopCount={unmarkedStopCount}
        action={{ label: t('billing.markRest.label'), onPress: onMarkRest }}
      />
      <Typography variant="caption" color="textSecondary">
        {t('billing.finalize.message')}
      </Typography>
    </>
  );
  const footer = (
    <>
      <ErrorNotice error={error} />
      <LabelValueRow
        label={t('billing.totals.draftSubtotal')}
        value={formatRupees(sumBy(cycles, (cycle) => cycle.subtotalPaise ?? 0))}
      />
      <Button
        label={t('billing.finalize.all', { count: invoiceCount })}
        icon="lock-closed-outline"
        disabled={invoiceCount === 0}
        isLoading={isRunning}
        onPress={() => void run(onFinalize)}
      />
    </>
  );
  return (
    <BottomSheet
      title={t('billing.cycles.title')}
      isScrollable={false}
      footer={footer}
      onClose={onClose}
    >
      <VirtualList
        data={cycles}
        header={header}
        keyExtractor={({ customerId, month }) => `${customerId}:${month}`}
        renderItem={({ item }) => <DueCycleRow cycle={item} />}
      />
    </BottomSheet>
  );
}
