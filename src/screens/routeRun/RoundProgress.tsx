import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Fill, ProgressBar, Row, Typography } from '../../components';
import type { StopCounts } from '../../services/stops';
import { SyncStatusIndicator } from '../syncIssues/SyncStatusIndicator';

export function RoundProgress({
  counts: { pending, total },
}: {
  counts: StopCounts;
}): ReactElement {
  const { t } = useTranslation();
  const markedCount = total - pending;
  return (
    <Row gap="md">
      <Fill>
        <Typography variant="label">{t('routeRun.markedCount', { markedCount, total })}</Typography>
        <ProgressBar label={t('routeRun.progress')} value={markedCount / total} />
      </Fill>
      <SyncStatusIndicator />
    </Row>
  );
}
