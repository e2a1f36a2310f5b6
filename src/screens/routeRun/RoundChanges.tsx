import type { Shift } from '@domain/enums';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  BottomSheet,
  Button,
  Icon,
  InlineNotice,
  Row,
  ScalePressable,
  Typography,
} from '../../components';
import { theme } from '../../constants/theme';
import { useAsyncAction, useColors, useFormatters, useToday, useTranslate } from '../../hooks';
import { useDevice } from '../../lib/DeviceContext';
import type { ProductChange, RoundStop } from '../../services/roundStops';
import { formatPreviousQuantity, getChangeTag } from './lineParts';

interface RoundChangesProps {
  /** The changed stops, in stop order. */
  stops: readonly RoundStop[];
  routeName: string;
  date: string;
  shift: Shift | undefined;
}

interface ChangesSheetProps extends RoundChangesProps {
  title: string;
  onClose: () => void;
}

function formatStopName({ customer: { flat, building, name } }: RoundStop): string {
  return [[flat, building].filter(Boolean).join(', '), name].filter(Boolean).join(' · ');
}

function ChangesSheet({
  title,
  stops,
  routeName,
  date,
  shift,
  onClose,
}: ChangesSheetProps): ReactElement {
  const t = useTranslate();
  const { formatQuantity, formatWeekdayDate } = useFormatters();
  const device = useDevice();
  const sharing = useAsyncAction();
  const subtitle = [routeName, formatWeekdayDate(date), shift && t(`common.shifts.${shift}`)]
    .filter(Boolean)
    .join(' · ');

  function formatChange(change: ProductChange): string {
    const { lineId, product, quantity } = change;
    if (lineId === null) return t('routeRun.omittedProduct', { product: product.name });
    const tag = getChangeTag(change);
    const text = `${formatPreviousQuantity(change)}${formatQuantity(quantity, product)} ${product.name}`;
    return tag ? `${text} (${t(`routeRun.changes.${tag}`)})` : text;
  }

  function formatChanges({ status, changes }: RoundStop): string {
    return status === 'noDelivery'
      ? t('routeRun.noDelivery')
      : changes.map(formatChange).join(', ');
  }

  function shareChanges(): Promise<void> {
    const rows = stops.map((stop) => `• ${formatStopName(stop)}: ${formatChanges(stop)}`);
    // The heading omits "today", because the message may be read on another date.
    const heading = t('routeRun.changes.count', { count: stops.length });
    return device.shareText([heading, subtitle, '', ...rows].join('\n'));
  }

  return (
    <BottomSheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        <>
          {sharing.error !== null && (
            <InlineNotice tone="danger" message={t('pickList.shareFailed')} />
          )}
          <Button
            label={t('common.share')}
            icon="share-social-outline"
            onPress={() => void sharing.run(shareChanges)}
          />
        </>
      }
    >
      {stops.map((stop) => (
        <View key={stop.customer.id}>
          <Typography color="textSecondary">{formatStopName(stop)}</Typography>
          <Typography variant="subheading" color={stop.status === 'noDelivery' ? 'danger' : 'text'}>
            {formatChanges(stop)}
          </Typography>
        </View>
      ))}
    </BottomSheet>
  );
}

/** A button that counts the changed stops and lists them. Renders nothing when there is none. */
export function RoundChanges(props: RoundChangesProps): ReactElement | null {
  const t = useTranslate();
  const isToday = props.date === useToday();
  const backgroundColor = useColors().tones.warning.background;
  const [isOpen, setIsOpen] = useState(false);
  const count = props.stops.length;
  if (count === 0 && !isOpen) return null;

  const title = t(isToday ? 'routeRun.changes.countToday' : 'routeRun.changes.count', { count });
  return (
    <>
      <ScalePressable onPress={() => setIsOpen(true)} style={styles.button}>
        <Row gap="xs" style={[styles.chip, { backgroundColor }]}>
          <Typography variant="label" color="warning" style={styles.label}>
            {title}
          </Typography>
          <Icon name="chevron-forward" size={14} color="warning" />
        </Row>
      </ScalePressable>
      {isOpen && <ChangesSheet {...props} title={title} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: theme.touchTargetSize, maxWidth: '38%', justifyContent: 'center' },
  chip: { padding: theme.spacing.sm, paddingRight: theme.spacing.xs, borderRadius: theme.radii.md },
  label: { flexShrink: 1 },
});
