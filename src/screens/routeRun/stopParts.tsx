import type { Customer } from '@domain/customer';
import { CONTAINER_TYPES } from '@domain/enums';
import { getHeldCount } from '@domain/returnableTxn';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  CardContainer,
  Fill,
  Icon,
  IconButton,
  Row,
  ScalePressable,
  Typography,
} from '../../components';
import { theme, type Tone } from '../../constants/theme';
import { useFormatters, useTranslate } from '../../hooks';
import type { RoundStop } from '../../services/roundStops';
import { useRequestText } from '../customerPage/useRequestText';
import { formatAddress } from '../shared/displayText';
import type { StopViewProps } from './stopActions';

/** Omits the flat, which `StopNumber` shows. */
export function formatStopAddress(customer: Customer): string {
  return formatAddress({ ...customer, flat: null });
}

/** The flat in large type. A stop without one shows its index in the round, muted. */
export function StopNumber({ stop }: { stop: RoundStop }): ReactElement {
  const { flat } = stop.customer;
  return flat ? (
    <Typography variant="title" align="center" style={styles.flat}>
      {flat}
    </Typography>
  ) : (
    <Typography variant="label" color="neutral" align="center" style={styles.index}>
      {stop.stopNumber ?? '–'}
    </Typography>
  );
}

export function HeldContainers({ customer }: { customer: Customer }): ReactElement | null {
  const t = useTranslate();
  const containers = useFormatters().formatContainerCounts(customer);
  if (containers === '') return null;
  const isNegative = CONTAINER_TYPES.some((type) => getHeldCount(customer, type) < 0);
  return (
    <Typography variant="caption" color={isNegative ? 'danger' : 'textSecondary'}>
      {t('routeRun.held', { containers })}
    </Typography>
  );
}

export function DeliveryInstruction({ customer }: { customer: Customer }): ReactElement | null {
  if (!customer.deliveryInstruction) return null;
  return (
    <Row gap="xs">
      <Icon name="chatbox-ellipses-outline" size={16} color="info" />
      <Fill>
        <Typography variant="label" color="info">
          {customer.deliveryInstruction}
        </Typography>
      </Fill>
    </Row>
  );
}

function RequestRows({ stop }: { stop: RoundStop }): ReactElement[] {
  const t = useTranslate();
  const formatRequest = useRequestText();
  // Overlapping pause requests have one text, which is shown once. Repeated orders add up.
  const textsByKey = new Map(
    stop.requests.map((request) => {
      const text = formatRequest(request);
      return [request.action === 'pause' ? text : request.id, text];
    }),
  );
  return [...textsByKey].map(([key, text]) => (
    <Row key={key} gap="xs">
      <Icon name="hand-left-outline" size={16} color="warning" />
      <Fill>
        <Typography variant="bodyStrong" color="warning">
          {t('customerPage.requests.unanswered', { request: text })}
        </Typography>
      </Fill>
    </Row>
  ));
}

export function UnansweredRequests({ stop }: { stop: RoundStop }): ReactNode {
  return stop.requests.length > 0 && <RequestRows stop={stop} />;
}

export function StopMenuButton({ stop, actions }: Omit<StopViewProps, 'access'>): ReactElement {
  const t = useTranslate();
  return (
    <IconButton
      icon="ellipsis-vertical"
      label={t('common.moreActions')}
      color="textSecondary"
      onPress={() => actions.openSheet(stop, 'menu')}
    />
  );
}

interface StopRowProps {
  stop: RoundStop;
  tone?: Tone;
  showsAddress: boolean;
  trailing: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

/** The layout of every stop but the open one. `children` appear under the name. */
export function StopRow({
  stop,
  tone,
  showsAddress,
  trailing,
  onPress,
  children,
}: StopRowProps): ReactElement {
  const name = (
    <Typography numberOfLines={1} style={styles.name}>
      {stop.customer.name}
    </Typography>
  );
  return (
    <CardContainer tone={tone} style={styles.row}>
      <ScalePressable onPress={onPress} style={styles.summary}>
        <StopNumber stop={stop} />
        <Fill>
          {showsAddress ? (
            <Row>
              {name}
              <Fill>
                <Typography variant="caption" color="neutral" numberOfLines={1}>
                  {formatStopAddress(stop.customer)}
                </Typography>
              </Fill>
            </Row>
          ) : (
            name
          )}
          {children}
        </Fill>
      </ScalePressable>
      {trailing}
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  flat: { minWidth: theme.touchTargetSize, maxWidth: '40%' },
  index: { minWidth: theme.spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    minHeight: theme.touchTargetSize,
    paddingLeft: theme.spacing.sm,
  },
  name: { flexShrink: 1 },
});
