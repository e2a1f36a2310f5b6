import { formatRupees } from '@domain/money';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricTile, Row } from '../../components';
import { usePermission } from '../../hooks';
import { useCollectionPrefetch } from '../../hooks/queries/dues';
import { useCollectionTotals } from '../../hooks/queries/today';

export function CollectionTiles(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canViewBilling = usePermission('view_billing');
  const canViewDues = usePermission('view_dues');
  const canCollectCash = usePermission('collect_cash');
  const prefetchCollection = useCollectionPrefetch();
  const { data: totals } = useCollectionTotals();
  if (!totals || !(canViewDues || canCollectCash)) return null;

  return (
    <Row gap="md">
      {canViewDues && (
        <MetricTile
          icon="wallet-outline"
          label={t('today.pendingCollection')}
          value={formatRupees(totals.pendingPaise)}
          onPressIn={canViewBilling ? undefined : () => prefetchCollection()}
          onPress={() => navigation.navigate(canViewBilling ? 'Dues' : 'Collect')}
        />
      )}
      {canCollectCash && (
        <MetricTile
          icon="cash-outline"
          label={t(canViewBilling ? 'today.teamCashCollected' : 'today.cashCollected')}
          value={formatRupees(totals.cashPaise)}
          onPress={() => navigation.navigate('CashCollected')}
        />
      )}
    </Row>
  );
}
