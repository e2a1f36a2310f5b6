import { indexById } from '@domain/collections';
import type { StockMovementType } from '@domain/enums';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardContainer,
  EmptyListMessage,
  InlineNotice,
  ListRow,
  QueryFallback,
  ScreenLayout,
  Typography,
  VirtualList,
  type IconName,
} from '../../components';
import type { Tone } from '../../constants/theme';
import { useFormatters } from '../../hooks';
import { useProducts } from '../../hooks/queries/catalogue';
import { useStockHistory, type StockHistoryEntry } from '../../hooks/queries/stock';
import type { StackScreenProps } from '../shared/params';

const APPEARANCE_BY_TYPE: Record<StockMovementType, { icon: IconName; tone: Tone }> = {
  inward: { icon: 'enter-outline', tone: 'success' },
  delivered: { icon: 'bicycle-outline', tone: 'info' },
  adjust: { icon: 'construct-outline', tone: 'warning' },
};

export function StockHistoryScreen({ route }: StackScreenProps<'StockHistory'>): ReactElement {
  const productId = route.params?.productId;
  const { t } = useTranslation();
  const { formatQuantity, formatRelativeDate } = useFormatters();
  const productsById = indexById(useProducts().data ?? []);
  const { query, items, loadMore, isOffline } = useStockHistory(productId);

  function renderEntry(entry: StockHistoryEntry): ReactElement | null {
    const product = productsById.get(entry.productId);
    if (!product) return null;
    return (
      <CardContainer>
        <ListRow
          {...APPEARANCE_BY_TYPE[entry.type]}
          title={product.name}
          subtitle={[
            t(`stock.movementTypes.${entry.type}`),
            formatRelativeDate(entry.date),
            entry.note,
          ]
            .filter(Boolean)
            .join(' · ')}
          trailing={
            <Typography variant="bodyStrong" color={entry.qty > 0 ? 'success' : 'text'}>
              {`${entry.qty > 0 ? '+' : ''}${formatQuantity(entry.qty, product)}`}
            </Typography>
          }
        />
      </CardContainer>
    );
  }

  return (
    <ScreenLayout
      title={t('stock.history')}
      subtitle={productId && productsById.get(productId)?.name}
      isScrollable={false}
    >
      <VirtualList
        data={items}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => renderEntry(item)}
        onEndReached={loadMore}
        onRefresh={query.refetch}
        header={
          isOffline && (
            <InlineNotice
              tone="info"
              icon="cloud-offline-outline"
              message={t('stock.offlineHistory')}
            />
          )
        }
        empty={
          (query.data && !query.error) || isOffline ? (
            <EmptyListMessage
              icon="time-outline"
              title={t('stock.emptyHistoryTitle')}
              message={t('stock.emptyHistoryMessage')}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
    </ScreenLayout>
  );
}
