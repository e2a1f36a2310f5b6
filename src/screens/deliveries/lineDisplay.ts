import type { DeliveryLineStatus } from '@domain/enums';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components';
import type { Tone } from '../../constants/theme';
import { hasBothShifts, type StopLine } from '../../services/stops';

export const STATUS_STYLES: Record<DeliveryLineStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'time-outline' },
  delivered: { tone: 'success', icon: 'checkmark-circle-outline' },
  skipped: { tone: 'danger', icon: 'close-circle-outline' },
};

/** Returns a function that names a line, with whatever tells it apart from the other `lines`. */
export function useLineTitle(lines: readonly StopLine[]): (line: StopLine) => string {
  const { t } = useTranslation();
  const showsShift = hasBothShifts(lines);
  return (line) =>
    [
      line.product.name,
      showsShift && t(`common.shifts.${line.shift}`),
      line.subscriptionId === null && t('deliveries.order'),
    ]
      .filter(Boolean)
      .join(' · ');
}
