import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { theme } from '../../constants/theme';
import {
  getErrorCode,
  useColors,
  useErrorMessage,
  useTranslate,
  type QueryState,
} from '../../hooks';
import { EmptyListMessage } from './EmptyListMessage';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Loaded data stays on screen when a later refetch fails. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  return query.data === undefined ? <QueryFallback query={query} /> : children(query.data);
}

export function QueryFallback({ query }: { query: QueryState<unknown> }): ReactElement {
  const t = useTranslate();
  const colors = useColors();
  const getErrorMessage = useErrorMessage();
  const retryAction = { label: t('common.retry'), onPress: (): void => void query.refetch() };

  if (query.isFetching || (!query.isPaused && !query.error)) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  if (query.isPaused || getErrorCode(query.error) === 'OFFLINE') {
    return (
      <EmptyListMessage
        icon="cloud-offline-outline"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
        action={retryAction}
      />
    );
  }
  return (
    <EmptyListMessage
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      message={getErrorMessage(query.error)}
      action={retryAction}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: theme.spacing.xxl },
});
