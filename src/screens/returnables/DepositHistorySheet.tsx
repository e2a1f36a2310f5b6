import { getDepositChangePaise } from '@domain/deposits';
import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listDepositEntries } from '../../api/returnables';
import {
  BottomSheet,
  EmptyListMessage,
  ListRow,
  QueryFallback,
  Typography,
  VirtualList,
} from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { usePagedServerQuery } from '../../hooks/useServerQuery';

interface DepositHistorySheetProps {
  customerId: string;
  onClose: () => void;
}

export function DepositHistorySheet({
  customerId,
  onClose,
}: DepositHistorySheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { query, items, loadMore } = usePagedServerQuery(
    ['depositEntries', customerId],
    (api, cursor) => listDepositEntries(api, customerId, cursor),
  );
  return (
    <BottomSheet title={t('returnables.depositHistory')} isScrollable={false} onClose={onClose}>
      <VirtualList
        data={items}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item: entry }) => (
          <ListRow
            title={t(`returnables.depositKinds.${entry.kind}`)}
            subtitle={formatFullDate(entry.date)}
            trailing={
              <Typography variant="subheading">
                {formatRupees(getDepositChangePaise(entry))}
              </Typography>
            }
          />
        )}
        onEndReached={loadMore}
        empty={
          query.data ? (
            <EmptyListMessage icon="wallet-outline" title={t('returnables.noEntries')} />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
    </BottomSheet>
  );
}
