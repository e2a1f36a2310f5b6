import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  CardContainer,
  Fill,
  IconButton,
  Row,
  StatusTag,
  Typography,
} from '../../components';
import { theme } from '../../constants/theme';
import { useColors, useTranslate } from '../../hooks';
import { EmptiesStepper } from '../returnables/EmptiesStepper';
import { OmittedProducts } from './lineParts';
import type { StopViewProps } from './stopActions';
import { StopLineRow } from './StopLineRow';
import {
  DeliveryInstruction,
  formatStopAddress,
  HeldContainers,
  StopMenuButton,
  StopNumber,
  UnansweredRequests,
} from './stopParts';

function StopHeading({ stop, access, actions }: StopViewProps): ReactElement {
  const t = useTranslate();
  const address = formatStopAddress(stop.customer);
  return (
    <Row>
      <StopNumber stop={stop} />
      <Fill>
        <Typography variant="subheading">{stop.customer.name}</Typography>
        {address !== '' && (
          <Typography variant="caption" color="textSecondary">
            {address}
          </Typography>
        )}
        <HeldContainers customer={stop.customer} />
      </Fill>
      <Row style={styles.headingButtons}>
        {access.canChangeQuantity && (
          <IconButton
            icon="bag-add-outline"
            label={t('deliveries.basket.title')}
            color="primary"
            onPress={() => actions.openSheet(stop, 'order')}
          />
        )}
        <StopMenuButton stop={stop} actions={actions} />
      </Row>
    </Row>
  );
}

/** The full card of the open stop. */
export function PendingStop({ stop, access, actions }: StopViewProps): ReactElement {
  const t = useTranslate();
  const borderColor = useColors().primary;
  const [showsSteppers, setShowsSteppers] = useState(false);

  /** With several lines, the user picks the line with its stepper. */
  function addExtra(): void {
    const [firstLine] = stop.lines;
    if (firstLine && stop.lines.length === 1) actions.stepQuantity(firstLine, 1);
    setShowsSteppers(true);
  }

  function markDelivered(): void {
    // The list then continues from this stop, and scrolls to the next one.
    actions.openStop(stop);
    actions.markDelivered(stop);
  }

  return (
    <CardContainer style={[styles.card, { borderColor }]}>
      <StopHeading stop={stop} access={access} actions={actions} />
      <UnansweredRequests stop={stop} />
      <DeliveryInstruction customer={stop.customer} />
      <OmittedProducts stop={stop} />
      {stop.lines.map((line) => (
        <StopLineRow
          key={line.id}
          line={line}
          change={stop.changes.find(({ lineId }) => lineId === line.id)}
          onStep={showsSteppers && access.canChangeQuantity ? actions.stepQuantity : undefined}
        />
      ))}
      {access.canMark && <EmptiesStepper stop={stop} isEditable />}
      <Row wrap style={styles.buttons}>
        {access.canMark && (
          <>
            <Button
              label={t('common.deliveryStatuses.delivered')}
              icon="checkmark"
              onPress={markDelivered}
              style={styles.deliveredButton}
            />
            <Button
              label={t('common.deliveryStatuses.skipped')}
              variant="outline"
              size="compact"
              onPress={() => actions.openSheet(stop, 'skip')}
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
  card: { gap: 0, padding: theme.spacing.sm, paddingVertical: theme.spacing.xs, borderWidth: 2 },
  headingButtons: { gap: 0, alignSelf: 'flex-start', marginRight: -theme.spacing.sm },
  buttons: { paddingTop: theme.spacing.xs },
  deliveredButton: { flexGrow: 4 },
  secondaryButton: { flexGrow: 1, alignSelf: 'stretch' },
});
