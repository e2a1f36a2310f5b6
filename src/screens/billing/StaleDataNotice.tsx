import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice, type QueryState } from '../../components';
import { useServerRefresh } from '../../hooks/useServerRefresh';

/** Loaded figures stay on screen when a refetch or the next page fails. This says so. */
export function StaleDataNotice({ query }: { query: QueryState<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const refresh = useServerRefresh();
  if (query.data === undefined || !query.error) return null;
  return (
    <InlineNotice
      tone="neutral"
      icon="cloud-offline-outline"
      message={t('billing.staleData')}
      action={{ label: t('common.retry'), onPress: () => void refresh() }}
    />
  );
}
