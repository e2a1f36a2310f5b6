import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppError,
  getErrorCode,
  useErrorMessage,
  useServerRefresh,
  type QueryState,
} from '../../hooks';
import type { LabeledAction } from '../basics/Button';
import { InlineNotice } from './InlineNotice';

interface ErrorNoticeProps {
  /** Nothing is rendered while this is null or undefined. */
  error: unknown;
  action?: LabeledAction;
}

export function ErrorNotice({ error, action }: ErrorNoticeProps): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  return <InlineNotice tone="danger" message={getErrorMessage(error)} action={action} />;
}

/** A request rejects with AppError. Any other error comes from the share sheet or WhatsApp. */
export function SharingErrorNotice({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  if (!error || error instanceof AppError) return <ErrorNotice error={error} />;
  return <InlineNotice tone="danger" message={t('billing.shareFailed')} />;
}

interface OlderHistoryNoticeProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Explains why only the rows stored on the phone are shown. */
export function OlderHistoryNotice({ error, onRetry }: OlderHistoryNoticeProps): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: (): void => void onRetry() };
  if (getErrorCode(error) !== 'OFFLINE') return <ErrorNotice error={error} action={action} />;
  return (
    <InlineNotice
      tone="neutral"
      icon="cloud-offline-outline"
      message={t('customers.olderHistoryOffline')}
      action={action}
    />
  );
}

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
