import { indexById } from '@domain/collections';
import type { StockMovementType } from '@domain/enums';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/appError';
import { listStockMovements } from '../../api/stockMovements';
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
import { listProducts } from '../../db/queries/masterData';
import { listLocalStockHistory, type StockHistoryEntry } from '../../db/queries/stock';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import type { StackScreenProps } from '../../navigation/params';

const APPEARANCE_BY_TYPE: Record<StockMovementType, { icon: IconName; tone: Tone }> = {
  inward: { icon: 'enter-outline', tone: 'success' },
  delivered: { icon: 'bicycle-outline', tone: 'info' },
  adjust: { icon: 'construct-outline', tone: 'warning' },
};

export function StockHistoryScreen({ route }: StackScreenProps<'StockHistory'>): ReactElement {
  const productId = route.params?.productId;
  const { t } = useTranslation();
  const { formatQuantity, formatRelativeDate } = useFormatters();
  const productsById = indexById(useLocalQuery(['products'], listProducts).data ?? []);
  const localQuery = useLocalQuery(['stockHistory', productId], (reader) =>
    listLocalStockHistory(reader, productId ?? null),
  );
  const { query, items, loadMore } = usePagedServerQuery(
    ['stockHistory', productId],
    (api, cursor) => listStockMovements(api, { productId, cursor }),
  );
  const isOffline = getErrorCode(query.error) === 'OFFLINE';
  const usesLocalEntries = isOffline || query.isPending;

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
        data={usesLocalEntries ? localQuery.data : items}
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
          query.isSuccess || isOffline ? (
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
