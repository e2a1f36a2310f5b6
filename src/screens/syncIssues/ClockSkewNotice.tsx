import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '../../components';
import { useAppSelector } from '../../hooks';

export function ClockSkewNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isClockSkewed = useAppSelector(({ sync }) => sync.isClockSkewed);
  if (!isClockSkewed) return null;
  return <InlineNotice tone="warning" icon="time-outline" message={t('sync.clockSkew')} />;
}
