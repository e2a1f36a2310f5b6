import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../../api/appError';
import { ErrorNotice, InlineNotice } from '../../../components';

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
