import { formatNumber } from '@domain/quantities';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button, ErrorNotice, Typography } from '../../components';
import {
  useAsyncAction,
  useColors,
  useSessionAction,
  useSyncNow,
  useSyncStatus,
} from '../../hooks';
import { connectSession } from '../../services/session/signIn';
import { AuthLayout, ChangeNumberButton } from './AuthLayout';

interface ProgressLayoutProps {
  progressText?: string;
  error: unknown;
  onRetry(): Promise<void>;
}

function ProgressLayout({ progressText, error, onRetry }: ProgressLayoutProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <AuthLayout hasLargeHero title={t('auth.loadingTitle')} subtitle={t('auth.loadingSubtitle')}>
      <ErrorNotice error={error} />
      {error ? (
        <Button label={t('common.retry')} onPress={() => void onRetry()} />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
      )}
      {progressText !== undefined && (
        <Typography color="textSecondary" align="center">
          {progressText}
        </Typography>
      )}
      {Boolean(error) && <ChangeNumberButton />}
    </AuthLayout>
  );
}

export function ConnectingScreen(): ReactElement {
  const connect = useSessionAction(connectSession);
  const { run, error } = useAsyncAction();
  useEffect(() => void run(connect), [run, connect]);
  return <ProgressLayout error={error} onRetry={() => run(connect)} />;
}

export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { errorCode, isSyncing, receivedRowCount } = useSyncStatus();
  const syncNow = useSyncNow();
  return (
    <ProgressLayout
      progressText={
        receivedRowCount > 0
          ? t('auth.receivedEntries', { total: formatNumber(receivedRowCount) })
          : undefined
      }
      error={errorCode && !isSyncing ? { code: errorCode } : null}
      onRetry={syncNow}
    />
  );
}
