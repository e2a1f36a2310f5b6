import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  CardContainer,
  Fill,
  Icon,
  IconButton,
  ScalePressable,
  Typography,
} from '../../components';
import { theme } from '../../constants/theme';
import { useFormatters } from '../../hooks';
import { STATUS_STYLES } from '../deliveries/lineDisplay';
import type { StopViewProps } from './stopActions';

interface MarkedStopProps extends StopViewProps {
  /** The mark is not committed yet, so the row must not look saved. */
  isSaving: boolean;
}

const SAVING_STYLE = { icon: 'time-outline', tone: 'neutral' } as const;

/** The collapsed form of a stop that is delivered or skipped. Pressing it edits the mark. */
export function MarkedStop({ stop, access, actions, isSaving }: MarkedStopProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { icon, tone } = isSaving ? SAVING_STYLE : STATUS_STYLES[stop.status];
  const detail =
    stop.status === 'skipped'
      ? t(`common.skipReasons.${stop.lines[0]?.skipReason ?? 'other'}`)
      : stop.lines
          .filter((line) => line.status === 'delivered')
          .map((line) => formatQuantity(line.deliveredQty, line.product))
          .join(', ');

  return (
    <CardContainer tone={tone} style={styles.card}>
      <ScalePressable onPress={() => actions.openSheet(stop, 'edit')} style={styles.summary}>
        <Icon name={icon} size={24} color={tone} />
        <Fill>
          <Typography variant="bodyStrong" numberOfLines={1}>
            {stop.customer.name}
          </Typography>
          <Typography variant="caption" color={tone}>
            {isSaving
              ? t('routeRun.saving')
              : `${t(`common.deliveryStatuses.${stop.status}`)} · ${detail}`}
          </Typography>
        </Fill>
        {access.isLocked && <Icon name="lock-closed-outline" color={tone} />}
      </ScalePressable>
      {access.canMark && !isSaving && (
        <Button
          label={t('common.undo')}
          variant="ghost"
          size="compact"
          onPress={() => actions.undoMark(stop)}
          style={styles.undoButton}
        />
      )}
      <IconButton
        icon="ellipsis-vertical"
        label={t('common.moreActions')}
        color={tone}
        onPress={() => actions.openSheet(stop, 'menu')}
      />
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
    paddingLeft: theme.spacing.lg,
  },
  undoButton: { paddingHorizontal: theme.spacing.xs },
});
