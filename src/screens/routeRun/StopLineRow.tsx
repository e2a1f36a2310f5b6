import { getPlannedQuantity } from '@domain/marks';
import { MAX_LINE_QUANTITY } from '@domain/quantities';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Row, StatusTag } from '../../components';
import { theme } from '../../constants/theme';
import { useTranslate } from '../../hooks';
import type { StopChange } from '../../services/stopChanges';
import type { StopLine } from '../../services/stops';
import { STATUS_STYLES } from '../deliveries/lineDisplay';
import { ProductQuantity } from './lineParts';
import type { StopActions } from './stopActions';

interface StopLineRowProps {
  line: StopLine;
  change: StopChange | undefined;
  /** The stepper is shown only when this is set. */
  onStep?: StopActions['stepQuantity'];
}

export function StopLineRow({ line, change, onStep }: StopLineRowProps): ReactElement {
  const t = useTranslate();
  const { product, status } = line;
  const quantity = getPlannedQuantity(line);

  return (
    <Row style={styles.row}>
      <Row wrap style={styles.description}>
        <ProductQuantity isLarge product={product} quantity={quantity} change={change} />
        {status !== 'pending' && (
          <StatusTag label={t(`common.deliveryStatuses.${status}`)} {...STATUS_STYLES[status]} />
        )}
      </Row>
      {onStep && status !== 'skipped' && (
        <>
          <IconButton
            icon="remove"
            variant="tinted"
            label={t('common.decrease', { label: product.name })}
            disabled={quantity === 0}
            onPress={() => onStep(line, -1)}
          />
          <IconButton
            icon="add"
            variant="tinted"
            label={t('common.increase', { label: product.name })}
            disabled={quantity === MAX_LINE_QUANTITY}
            onPress={() => onStep(line, 1)}
          />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // As tall as the stepper, so that showing it does not move +Extra from under the thumb.
  row: { minHeight: theme.touchTargetSize },
  description: { flex: 1, rowGap: 0 },
  name: { flexShrink: 1 },
});
