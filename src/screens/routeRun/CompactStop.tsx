import { getPlannedQuantity } from '@domain/marks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, IconButton, Row, Typography } from '../../components';
import { theme } from '../../constants/theme';
import { useTranslate } from '../../hooks';
import { isChangedStop } from '../../services/stopChanges';
import { InlineList, OmittedProducts, ProductQuantity } from './lineParts';
import type { StopRowViewProps } from './stopActions';
import { DeliveryInstruction, StopMenuButton, StopRow, UnansweredRequests } from './stopParts';
import { StopReceipts } from './StopReceipts';

/** A pending stop that is not the open one. Pressing it opens it. */
export function CompactStop({
  stop,
  access,
  actions,
  showsAddress,
}: StopRowViewProps): ReactElement {
  const t = useTranslate();
  const { customer, lines, changes } = stop;
  return (
    <StopRow
      stop={stop}
      tone={isChangedStop(stop) || stop.requests.length > 0 ? 'warning' : undefined}
      showsAddress={showsAddress}
      onPress={() => actions.openStop(stop)}
      trailing={
        access.canMark && (
          <>
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('common.deliveryStatuses.skipped')}
              onPress={() => actions.openSheet(stop, 'skip')}
            />
            <IconButton
              icon="checkmark"
              variant="tinted"
              label={t('common.deliveryStatuses.delivered')}
              onPress={() => actions.markDelivered(stop)}
              style={styles.deliveredButton}
            />
          </>
        )
      }
    >
      <InlineList>
        {lines
          .filter(({ status }) => status === 'pending')
          .map((line) => (
            <ProductQuantity
              key={line.id}
              product={line.product}
              quantity={getPlannedQuantity(line)}
              change={changes.find(({ lineId }) => lineId === line.id)}
            />
          ))}
        <OmittedProducts stop={stop} />
      </InlineList>
      <UnansweredRequests stop={stop} />
      <DeliveryInstruction customer={customer} />
    </StopRow>
  );
}

export function NoDeliveryStop({ stop, actions, showsAddress }: StopRowViewProps): ReactElement {
  const t = useTranslate();
  const tone = isChangedStop(stop) ? 'warning' : 'neutral';
  return (
    <StopRow
      stop={stop}
      tone={tone}
      showsAddress={showsAddress}
      onPress={() => actions.openSheet(stop, 'menu')}
      trailing={<StopMenuButton stop={stop} actions={actions} />}
    >
      <Row gap="xs">
        <Icon name="ban-outline" size={16} color={tone} />
        <Typography variant="bodyStrong" color={tone}>
          {t('routeRun.noDelivery')}
        </Typography>
      </Row>
      <UnansweredRequests stop={stop} />
      <StopReceipts stop={stop} />
    </StopRow>
  );
}

const styles = StyleSheet.create({
  deliveredButton: {
    height: 'auto',
    alignSelf: 'stretch',
    borderRadius: theme.radii.lg,
  },
});
