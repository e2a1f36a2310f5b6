import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '../../components';
import { useAppSelector, useErrorMessage, useUpdateRequiredCode } from '../../hooks';
import { useIsDataStale, useLastUpdatedText } from './useSyncTimes';

/** A sync at launch usually ends within this time, and the notice would only make the list jump. */
const STALE_NOTICE_DELAY_MS = 2000;

function ClockSkewNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isClockSkewed = useAppSelector(({ sync }) => sync.isClockSkewed);
  if (!isClockSkewed) return null;
  return <InlineNotice tone="warning" icon="time-outline" message={t('sync.clockSkew')} />;
}

function UpdateRequiredNotice(): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  const code = useUpdateRequiredCode();
  if (!code) return null;
  return (
    <InlineNotice tone="warning" icon="download-outline" message={getErrorMessage({ code })} />
  );
}

function LastUpdatedNotice(): ReactElement | null {
  const { t } = useTranslation();
  const title = useLastUpdatedText();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), STALE_NOTICE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;
  return (
    <InlineNotice
      tone="warning"
      icon="time-outline"
      title={title}
      message={t('sync.lastUpdatedMessage')}
    />
  );
}

function RestoreNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const code = useAppSelector(({ sync }) => sync.errorCode);
  const isTeamConfirmed = useAppSelector(({ sync }) => sync.isTeamConfirmed);
  const title = t('team.restore.title');
  if (code === 'TEAM_UNCONFIRMED')
    return <InlineNotice tone="warning" title={title} message={getErrorMessage({ code })} />;
  if (isTeamConfirmed) return null;
  return (
    <InlineNotice
      tone="danger"
      title={title}
      message={t('team.restore.notice')}
      action={{ label: t('team.restore.checkTeam'), onPress: () => navigation.navigate('Team') }}
    />
  );
}

/** Everything about sync that the user should know before a round. */
export function SyncNotices(): ReactElement {
  const isStale = useIsDataStale();
  return (
    <>
      <UpdateRequiredNotice />
      <RestoreNotice />
      {isStale && <LastUpdatedNotice />}
      <ClockSkewNotice />
    </>
  );
}
