import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '../../components';
import { useAppSelector, useErrorMessage, useUpdateRequiredCode } from '../../hooks';

export function ClockSkewNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isClockSkewed = useAppSelector(({ sync }) => sync.isClockSkewed);
  if (!isClockSkewed) return null;
  return <InlineNotice tone="warning" icon="time-outline" message={t('sync.clockSkew')} />;
}

export function UpdateRequiredNotice(): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  const code = useUpdateRequiredCode();
  if (!code) return null;
  return (
    <InlineNotice tone="warning" icon="download-outline" message={getErrorMessage({ code })} />
  );
}
