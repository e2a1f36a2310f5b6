import { getPlannedQuantity } from '@domain/marks';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, InlineNotice, ListRow, StatusTag } from '../../components';
import { useFormatters, usePermission } from '../../hooks';
import type { StopLine } from '../../services/stops';
import { STATUS_STYLES, useLineTitle } from './lineDisplay';

interface ReadOnlyLinesProps {
  customerId: string;
  lines: readonly StopLine[];
  isLocked: boolean;
  onClose: () => void;
}

/** Lines that the member cannot edit. For a locked date, offers an adjustment instead. */
export function ReadOnlyLines({
  customerId,
  lines,
  isLocked,
  onClose,
}: ReadOnlyLinesProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const navigation = useNavigation();
  const getLineTitle = useLineTitle(lines);
  const canAdjust = usePermission('manage_payments') && isLocked;

  function describeLine(line: StopLine): string {
    if (line.corrections) return formatQuantity(line.deliveredQty, line.product);
    if (line.skipReason) return t(`common.skipReasons.${line.skipReason}`);
    return formatQuantity(getPlannedQuantity(line), line.product);
  }

  function renderAdjustmentButton(delivery?: StopLine): ReactElement {
    return (
      <Button
        label={t('deliveries.addAdjustment')}
        icon="create-outline"
        variant="secondary"
        size="compact"
        onPress={() => {
          onClose();
          navigation.navigate('Adjustment', { customerId, delivery });
        }}
      />
    );
  }

  return (
    <>
      {isLocked && (
        <InlineNotice
          tone="warning"
          icon="lock-closed-outline"
          title={t('deliveries.lockedTitle')}
          message={t(canAdjust ? 'deliveries.lockedAdjust' : 'deliveries.lockedAskOwner')}
        />
      )}
      {lines.map((line) => (
        <Column key={line.id} gap="xs">
          <ListRow
            title={getLineTitle(line)}
            subtitle={describeLine(line)}
            trailing={
              <StatusTag
                label={t(`common.deliveryStatuses.${line.status}`)}
                {...STATUS_STYLES[line.status]}
              />
            }
          />
          {canAdjust && renderAdjustmentButton(line)}
        </Column>
      ))}
      {canAdjust && lines.length === 0 && renderAdjustmentButton()}
    </>
  );
}
