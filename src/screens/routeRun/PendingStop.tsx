import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, CardContainer, Row, StatusTag } from '../../components';
import { theme } from '../../constants/theme';
import type { StopViewProps } from './stopActions';
import { StopHeading } from './StopHeading';
import { StopLineRow } from './StopLineRow';

interface PendingStopProps extends StopViewProps {
  onDeliver: () => void;
  onSkip: () => void;
}

export function PendingStop({
  stop,
  access,
  actions,
  onDeliver,
  onSkip,
}: PendingStopProps): ReactElement {
  const { t } = useTranslation();
  const [showsSteppers, setShowsSteppers] = useState(false);

  /** With several lines, the user picks the line with its stepper. */
  function addExtra(): void {
    const [firstLine] = stop.lines;
    if (firstLine && stop.lines.length === 1) actions.stepQuantity(firstLine, 1);
    setShowsSteppers(true);
  }

  return (
    <CardContainer style={styles.card}>
      <StopHeading stop={stop} onOpenMenu={() => actions.openSheet(stop, 'menu')} />
      {stop.lines.map((line) => (
        <StopLineRow
          key={line.id}
          line={line}
          onStep={showsSteppers && access.canChangeQuantity ? actions.stepQuantity : undefined}
        />
      ))}
      <Row wrap>
        {access.canMark && (
          <>
            <Button
              label={t('common.deliveryStatuses.delivered')}
              icon="checkmark"
              onPress={onDeliver}
              style={styles.deliveredButton}
            />
            <Button
              label={t('common.deliveryStatuses.skipped')}
              variant="outline"
              size="compact"
              onPress={onSkip}
              style={styles.secondaryButton}
            />
          </>
        )}
        {access.canChangeQuantity && (
          <Button
            label={t('routeRun.extra')}
            variant="secondary"
            size="compact"
            onPress={addExtra}
            style={styles.secondaryButton}
          />
        )}
        {access.isLocked && (
          <StatusTag
            label={t('deliveries.lockedTitle')}
            tone="neutral"
            icon="lock-closed-outline"
          />
        )}
      </Row>
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  card: { gap: theme.spacing.xs, padding: theme.spacing.md },
  deliveredButton: { flexGrow: 4 },
  secondaryButton: { flexGrow: 1, alignSelf: 'stretch' },
});
