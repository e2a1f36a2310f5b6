import { formatRupees } from '@domain/money';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricTile, Row } from '../../components';
import { getCollectionTotals } from '../../db/queries/today';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useMember, usePermission } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';

export function CollectionTiles(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const memberId = useMember().id;
  const today = useToday();
  const canViewBilling = usePermission('view_billing');
  const canCollectCash = usePermission('collect_cash');
  const { data: totals } = useLocalQuery(['collectionTotals', today], (reader) =>
    getCollectionTotals(reader, memberId, today),
  );
  if (!totals || !(canViewBilling || canCollectCash)) return null;

  return (
    <Row gap="md">
      {canViewBilling && (
        <MetricTile
          icon="wallet-outline"
          label={t('today.pendingCollection')}
          value={formatRupees(totals.pendingPaise)}
          onPress={() => navigation.navigate('Dues')}
        />
      )}
      {canCollectCash && (
        <MetricTile
          icon="cash-outline"
          label={t('today.cashCollected')}
          value={formatRupees(totals.cashPaise)}
          onPress={() => navigation.navigate('CashCollected')}
        />
      )}
    </Row>
  );
}
