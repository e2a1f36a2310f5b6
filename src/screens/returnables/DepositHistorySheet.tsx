import { getDepositChangePaise } from '@domain/depositEntry';
import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, EmptyListMessage, ListRow, PagedList, Typography } from '../../components';
import { useFormatters } from '../../hooks';
import { useDepositEntries } from '../../hooks/queries/returnables';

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
  const entries = useDepositEntries(customerId);
  return (
    <BottomSheet title={t('returnables.depositHistory')} isScrollable={false} onClose={onClose}>
      <PagedList
        list={entries}
        onRefresh={undefined}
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
        empty={<EmptyListMessage icon="wallet-outline" title={t('returnables.noEntries')} />}
      />
    </BottomSheet>
  );
}
