import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '../../components';
import { usePendingReviewCount } from '../../hooks/queries/reviews';

export function NeedsReviewNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = usePendingReviewCount();
  if (count === 0) return null;
  return (
    <InlineNotice
      tone="info"
      icon="file-tray-outline"
      message={t('reviews.pendingCount', { count })}
      action={{ label: t('reviews.open'), onPress: () => navigation.navigate('NeedsReview') }}
    />
  );
}
