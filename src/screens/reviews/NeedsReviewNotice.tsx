import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listReviewItems } from '../../api/reviews';
import { InlineNotice } from '../../components';
import { useServerQuery } from '../../hooks/useServerQuery';
import { usePermission } from '../../hooks/useSession';

/** Renders nothing while the list is empty or has not loaded, or if the member cannot decide. */
export function NeedsReviewNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManagePayments = usePermission('manage_payments');
  const { data } = useServerQuery(['reviewCount'], (api) => listReviewItems(api, { limit: 1 }), {
    enabled: canManagePayments,
  });
  if (!canManagePayments || !data?.pendingCount) return null;
  return (
    <InlineNotice
      tone="info"
      icon="file-tray-outline"
      message={t('reviews.pendingCount', { count: data.pendingCount })}
      action={{ label: t('reviews.open'), onPress: () => navigation.navigate('NeedsReview') }}
    />
  );
}
