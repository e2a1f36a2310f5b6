import { addDays } from '@domain/dates';
import { listOutstandingLines } from '@domain/purchase';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyListMessage,
  InlineNotice,
  QueryFallback,
  ScreenLayout,
  SegmentedControl,
} from '../../components';
import { useFormatters, usePermission, useSyncNow, useToday } from '../../hooks';
import { usePlannedLines } from '../../hooks/queries/plannedLines';
import { useSupplyRows, type SupplyRows } from '../../hooks/queries/suppliers';
import { OrderCard } from './OrderCard';
import { calculateOrderLine, sumProductQuantity, type Demand } from './orderLines';

interface OrderCardsProps {
  rows: SupplyRows;
  date: string;
  demand: Demand;
}

function OrderCards({ rows, date, demand }: OrderCardsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allLines = rows.products.map((product) => calculateOrderLine(product, demand));
  const cards = rows.suppliers
    .filter((supplier) => supplier.active)
    .map((supplier) => {
      const savedOrder = rows.orders.find(
        (order) => order.supplierId === supplier.id && order.date === date,
      );
      // A product that has changed supplier stays on the order that was already placed.
      const lines = allLines.filter(
        ({ product }) =>
          (product.active && product.supplierId === supplier.id) ||
          sumProductQuantity(savedOrder?.lines ?? [], product.id) > 0,
      );
      return { supplier, savedOrder, lines };
    })
    .filter(({ lines }) => lines.length > 0);
  const unassignedNames = allLines
    .filter((line) => line.suggestedQty > 0 && !cards.some(({ lines }) => lines.includes(line)))
    .map((line) => line.product.name);

  if (cards.length === 0) {
    return (
      <EmptyListMessage
        icon="cart-outline"
        title={t('suppliers.order.noProductsTitle')}
        message={t('suppliers.order.noProductsMessage')}
        action={{ label: t('suppliers.title'), onPress: () => navigation.navigate('Suppliers') }}
      />
    );
  }
  return (
    <>
      {cards.map((card) => (
        <OrderCard key={`${card.supplier.id}:${date}`} date={date} {...card} />
      ))}
      {unassignedNames.length > 0 && (
        <InlineNotice
          tone="info"
          title={t('suppliers.order.unassigned')}
          message={unassignedNames.join(', ')}
        />
      )}
    </>
  );
}

export function SupplierOrderScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const syncNow = useSyncNow();
  const canViewAllRoutes = usePermission('view_all_routes');
  const today = useToday();
  const [day, setDay] = useState<'today' | 'tomorrow'>('tomorrow');
  const isForTomorrow = day === 'tomorrow';
  const date = isForTomorrow ? addDays(today, 1) : today;
  const supplyQuery = useSupplyRows();
  const dateQuery = usePlannedLines({ date });
  const todayQuery = usePlannedLines({ date: today });

  const rows = supplyQuery.data;
  const pendingQuery = [supplyQuery, dateQuery, todayQuery].find((query) => !query.data);
  const demand = {
    deliveries: dateQuery.data ?? [],
    earlierDeliveries: isForTomorrow ? (todayQuery.data ?? []) : [],
    incomingLines:
      rows?.orders
        .filter((order) => isForTomorrow && order.date === today)
        .flatMap((order) => listOutstandingLines(rows.purchases, order)) ?? [],
  };

  return (
    <ScreenLayout
      title={t('suppliers.order.title')}
      subtitle={formatWeekdayDate(date)}
      onRefresh={syncNow}
    >
      <SegmentedControl
        label={t('common.date')}
        options={(['today', 'tomorrow'] as const).map((value) => ({
          value,
          label: t(`common.${value}`),
        }))}
        value={day}
        onChange={setDay}
      />
      {!canViewAllRoutes && (
        <InlineNotice tone="warning" message={t('suppliers.order.ownRoutesOnly')} />
      )}
      {pendingQuery && <QueryFallback query={pendingQuery} />}
      {!pendingQuery && rows && <OrderCards rows={rows} date={date} demand={demand} />}
    </ScreenLayout>
  );
}
