import { addQuantities, formatNumber, MAX_LINE_QUANTITY } from '@domain/quantities';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { theme } from '../../constants/theme';
import { useColors, useTranslate } from '../../hooks';
import { useDevice } from '../../lib/DeviceContext';
import { Row } from '../basics/Flex';
import { IconButton } from '../basics/IconButton';
import { Typography } from '../basics/Typography';

const LONG_PRESS_STEP_COUNT = 10;

export interface QuantityStepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  step?: number;
  min?: number;
  max?: number;
  formatValue?: (value: number) => string;
}

export function QuantityStepper({
  label,
  value,
  onChange,
  step = 1,
  min = 0,
  max = MAX_LINE_QUANTITY,
  formatValue = formatNumber,
}: QuantityStepperProps): ReactElement {
  const t = useTranslate();
  const colors = useColors();
  const device = useDevice();

  function changeValue(difference: number): void {
    device.triggerHaptic('selection');
    onChange(Math.min(Math.max(addQuantities(value, difference), min), max));
  }

  return (
    <Row
      role="group"
      aria-label={label}
      style={[styles.stepper, { backgroundColor: colors.input }]}
    >
      <IconButton
        icon="remove"
        variant="tinted"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => changeValue(-step)}
        onLongPress={() => changeValue(-step * LONG_PRESS_STEP_COUNT)}
      />
      <Typography aria-live="polite" variant="heading" align="center" style={styles.value}>
        {formatValue(value)}
      </Typography>
      <IconButton
        icon="add"
        variant="tinted"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => changeValue(step)}
        onLongPress={() => changeValue(step * LONG_PRESS_STEP_COUNT)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: theme.radii.pill },
  value: { flexGrow: 1, flexShrink: 1, minWidth: theme.spacing.xxl },
});
