import type { ReactElement } from 'react';

import { Icon, IconButton, Typography } from '../../components';
import { useFormatters, useTranslate } from '../../hooks';
import { STATUS_STYLES } from '../deliveries/lineDisplay';
import type { StopRowViewProps } from './stopActions';
import { StopMenuButton, StopRow } from './stopParts';
import { StopReceipts } from './StopReceipts';

interface MarkedStopProps extends StopRowViewProps {
  /** The mark is not committed yet, so the row must not look saved. */
  isSaving: boolean;
}

/** The collapsed form of a stop that is delivered or skipped. Pressing it edits the mark. */
export function MarkedStop({
  stop,
  access,
  actions,
  showsAddress,
  isSaving,
}: MarkedStopProps): ReactElement {
  const t = useTranslate();
  const { formatQuantity } = useFormatters();
  const status = stop.status === 'skipped' ? 'skipped' : 'delivered';
  const tone = isSaving ? 'neutral' : STATUS_STYLES[status].tone;
  const detail =
    status === 'skipped'
      ? t(`common.skipReasons.${stop.lines[0]?.skipReason ?? 'other'}`)
      : stop.lines
          .filter((line) => line.status === 'delivered')
          .map(
            ({ deliveredQty, product }) =>
              `${formatQuantity(deliveredQty, product)} ${product.name}`,
          )
          .join(', ');

  return (
    <StopRow
      stop={stop}
      tone={tone}
      showsAddress={showsAddress}
      onPress={() => actions.openSheet(stop, 'edit')}
      trailing={
        <>
          {access.isLocked && <Icon name="lock-closed-outline" color={tone} />}
          {access.canMark && !isSaving && (
            <IconButton
              icon="arrow-undo-outline"
              label={t('common.undo')}
              color={tone}
              onPress={() => actions.undoMark(stop)}
            />
          )}
          <StopMenuButton stop={stop} actions={actions} />
        </>
      }
    >
      <Typography variant="label" color={tone}>
        {isSaving ? t('routeRun.saving') : `${t(`common.deliveryStatuses.${status}`)} · ${detail}`}
      </Typography>
      <StopReceipts stop={stop} />
    </StopRow>
  );
}
