import { SHIFTS, type Shift } from '@domain/enums';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardContainer,
  DateField,
  EmptyListMessage,
  Fill,
  InlineNotice,
  QueryFallback,
  Row,
  ScreenLayout,
  SegmentedControl,
  Typography,
} from '../../components';
import { useAsyncAction, useFormatters, useSyncNow } from '../../hooks';
import { usePlannedLines } from '../../hooks/queries/plannedLines';
import { useDeliveryRoute } from '../../hooks/queries/routes';
import { useDevice } from '../../lib/DeviceContext';
import { hasBothShifts } from '../../services/stops';
import type { StackScreenProps } from '../shared/params';
import { ProductSwatch } from '../shared/ProductSwatch';
import { calculatePickList, type PickListSection } from './pickListTotals';

function SectionCard({ title, totals, isSkipped }: PickListSection): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  return (
    <CardContainer title={title || undefined} tone={isSkipped ? 'neutral' : undefined}>
      {totals.map(({ product, quantity, pendingQuantity }) => (
        <Row key={product.id} accessible>
          <ProductSwatch color={product.color} size={24} />
          <Fill>
            <Typography variant="bodyStrong">{product.name}</Typography>
            {!isSkipped && pendingQuantity !== quantity && (
              <Typography variant="caption" color="textSecondary">
                {t('pickList.leftToDeliver', {
                  quantity: formatQuantity(pendingQuantity, product),
                })}
              </Typography>
            )}
          </Fill>
          <Typography variant="heading" color={isSkipped ? 'neutral' : 'primary'}>
            {formatQuantity(quantity, product)}
          </Typography>
        </Row>
      ))}
    </CardContainer>
  );
}

export function PickListScreen({ route: { params } }: StackScreenProps<'PickList'>): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, formatWeekdayDate } = useFormatters();
  const device = useDevice();
  const syncNow = useSyncNow();
  const sharing = useAsyncAction();
  const [date, setDate] = useState(params.date);
  const routeName = useDeliveryRoute(params.routeId, date).name;
  const [selectedShift, setSelectedShift] = useState<Shift | 'all'>(params.shift ?? 'all');
  const query = usePlannedLines({ date, routeId: params.routeId });

  const lines = query.data ?? [];
  const isSplitByShift = hasBothShifts(lines);
  const shift = isSplitByShift && selectedShift !== 'all' ? selectedShift : undefined;
  const sections = calculatePickList(
    lines.filter((line) => !shift || line.shift === shift),
    t('pickList.skipped'),
  );

  function shareList(): Promise<void> {
    const scope = [routeName, formatWeekdayDate(date), shift && t(`common.shifts.${shift}`)];
    const heading = [t('pickList.title'), scope.filter(Boolean).join(' · ')];
    const paragraphs = sections.map(({ title, totals }) => [
      title,
      ...totals.map(
        ({ product, quantity }) => `• ${product.name}: ${formatQuantity(quantity, product)}`,
      ),
    ]);
    return device.shareText(
      [heading, ...paragraphs].map((rows) => rows.join('\n').trim()).join('\n\n'),
    );
  }

  const footer = sections.length > 0 && (
    <>
      {sharing.error !== null && <InlineNotice tone="danger" message={t('pickList.shareFailed')} />}
      <Button
        label={t('common.share')}
        icon="share-social-outline"
        onPress={() => void sharing.run(shareList)}
      />
    </>
  );

  return (
    <ScreenLayout
      title={t('pickList.title')}
      subtitle={routeName}
      footer={footer}
      onRefresh={syncNow}
    >
      <DateField label={t('common.date')} value={date} onChange={setDate} />
      {isSplitByShift && (
        <SegmentedControl
          label={t('subscriptions.shift')}
          options={[
            { value: 'all', label: t('common.all') },
            ...SHIFTS.map((value) => ({ value, label: t(`common.shifts.${value}`) })),
          ]}
          value={selectedShift}
          onChange={setSelectedShift}
        />
      )}
      {!query.data && <QueryFallback query={query} />}
      {query.data && sections.length === 0 && (
        <EmptyListMessage
          icon="clipboard-outline"
          title={t('pickList.emptyTitle')}
          message={t('pickList.emptyMessage')}
        />
      )}
      {sections.map((section) => (
        <SectionCard key={section.title} {...section} />
      ))}
    </ScreenLayout>
  );
}
