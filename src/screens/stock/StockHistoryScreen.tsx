import { indexById } from '@domain/collections';
import type { StockMovementType } from '@domain/enums';
import { isManualMovement } from '@domain/stockMovement';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardContainer,
  ConfirmationSheet,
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
import { useFormatters, useService } from '../../hooks';
import { useProducts } from '../../hooks/queries/catalogue';
import { useStockHistory, type StockHistoryEntry } from '../../hooks/queries/stock';
import { reverseStockMovement } from '../../services/suppliers';
import type { StackScreenProps } from '../shared/params';

const APPEARANCE_BY_TYPE: Record<StockMovementType, { icon: IconName; tone: Tone }> = {
  inward: { icon: 'enter-outline', tone: 'success' },
  delivered: { icon: 'bicycle-outline', tone: 'info' },
  adjust: { icon: 'construct-outline', tone: 'warning' },
  returned: { icon: 'arrow-undo-outline', tone: 'neutral' },
  damaged: { icon: 'trash-outline', tone: 'danger' },
  short: { icon: 'help-circle-outline', tone: 'danger' },
};

export function StockHistoryScreen({ route }: StackScreenProps<'StockHistory'>): ReactElement {
  const productId = route.params?.productId;
  const { t } = useTranslation();
  const { formatQuantity, formatRelativeDate } = useFormatters();
  const productsById = indexById(useProducts().data ?? []);
  const { query, items, loadMore, isOffline } = useStockHistory(productId);
  const reverseMovement = useService(reverseStockMovement);
  const [selection, setSelection] = useState<{ id: string; description: string } | null>(null);
  const entryIds = new Set<string | null>(items.map((entry) => entry.id));
  const sourceIds = new Set(items.map((entry) => entry.sourceId));

  function renderEntry(entry: StockHistoryEntry): ReactElement | null {
    const product = productsById.get(entry.productId);
    if (!product) return null;
    const quantityText = `${entry.qty > 0 ? '+' : ''}${formatQuantity(entry.qty, product)}`;
    const isReversed = sourceIds.has(entry.id);
    const selectEntry = (): void =>
      setSelection({ id: entry.id, description: `${product.name}: ${quantityText}` });
    return (
      <CardContainer>
        <ListRow
          {...APPEARANCE_BY_TYPE[entry.type]}
          title={product.name}
          subtitle={[
            t(`stock.movementTypes.${entry.type}`),
            formatRelativeDate(entry.date),
            entry.note,
            isReversed && t('stock.reversed'),
            entryIds.has(entry.sourceId) && t('stock.reversal'),
          ]
            .filter(Boolean)
            .join(' · ')}
          onPress={isManualMovement(entry) && !isReversed ? selectEntry : undefined}
          trailing={
            <Typography variant="bodyStrong" color={entry.qty > 0 ? 'success' : 'text'}>
              {quantityText}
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
      {selection && (
        <ConfirmationSheet
          isDestructive
          title={t('stock.reverseTitle')}
          message={selection.description}
          confirmLabel={t('stock.reverse')}
          cancelLabel={t('common.back')}
          onConfirm={() => reverseMovement(selection.id)}
          onClose={() => setSelection(null)}
        />
      )}
    </ScreenLayout>
  );
}
