import type { Holiday } from '@domain/holiday';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardContainer,
  ConfirmationSheet,
  EmptyListMessage,
  IconButton,
  ListRow,
  ListScreen,
} from '../../components';
import { useFormatters, useService, useToday } from '../../hooks';
import { useProducts } from '../../hooks/queries/catalogue';
import { useAllRoutes, useHolidays } from '../../hooks/queries/routes';
import { deleteHoliday } from '../../services/routes';
import { HolidaySheet } from './HolidaySheet';

export function HolidayListScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatFullDate } = useFormatters();
  const today = useToday();
  const query = useHolidays();
  const routes = useAllRoutes().data ?? [];
  const products = useProducts().data ?? [];
  const removeHoliday = useService(deleteHoliday);
  const [isAdding, setIsAdding] = useState(false);
  const [holidayToDelete, setHolidayToDelete] = useState<Holiday | null>(null);

  function formatDates({ fromDate, toDate }: Holiday): string {
    return fromDate === toDate
      ? formatFullDate(toDate)
      : `${formatDay(fromDate)} – ${formatFullDate(toDate)}`;
  }

  function describeHoliday({ routeId, productId, note }: Holiday): string {
    const routeName = routes.find((route) => route.id === routeId)?.name ?? t('holidays.allRoutes');
    const productName =
      products.find((product) => product.id === productId)?.name ?? t('holidays.allProducts');
    return [note, routeName, productName].filter(Boolean).join(' · ');
  }

  return (
    <ListScreen
      title={t('holidays.title')}
      addAction={{ label: t('holidays.addHoliday'), onPress: () => setIsAdding(true) }}
      query={query}
      data={query.data}
      renderItem={({ item }) => (
        <CardContainer>
          <ListRow
            icon="calendar-clear-outline"
            tone={item.toDate < today ? 'neutral' : 'info'}
            title={formatDates(item)}
            subtitle={describeHoliday(item)}
            trailing={
              <IconButton
                icon="trash-outline"
                color="danger"
                label={t('holidays.deleteHoliday')}
                onPress={() => setHolidayToDelete(item)}
              />
            }
          />
        </CardContainer>
      )}
      empty={
        <EmptyListMessage
          icon="calendar-clear-outline"
          title={t('holidays.emptyTitle')}
          message={t('holidays.emptyMessage')}
        />
      }
    >
      {isAdding && (
        <HolidaySheet
          routes={routes.filter((route) => !route.deletedDate)}
          products={products}
          onClose={() => setIsAdding(false)}
        />
      )}
      {holidayToDelete && (
        <ConfirmationSheet
          isDestructive
          title={t('holidays.deleteHoliday')}
          message={t('holidays.deleteMessage', { dates: formatDates(holidayToDelete) })}
          confirmLabel={t('common.delete')}
          onConfirm={() => removeHoliday(holidayToDelete.id)}
          onClose={() => setHolidayToDelete(null)}
        />
      )}
    </ListScreen>
  );
}
