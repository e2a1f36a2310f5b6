import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice, type LabeledAction } from '../../components';

interface UnmarkedStopsNoticeProps {
  stopCount: number;
  action: LabeledAction;
}

/** Renders nothing if `stopCount` is 0. */
export function UnmarkedStopsNotice({
  stopCount,
  action,
}: UnmarkedStopsNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (stopCount === 0) return null;
  return (
    <InlineNotice
      tone="warning"
      message={t('billing.unmarkedStops', { count: stopCount })}
      action={action}
    />
  );
}
