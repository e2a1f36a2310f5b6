import type { DeliveryLineStatus } from '@domain/enums';

import type { IconName } from '../../components';
import type { Tone } from '../../constants/theme';

export const STATUS_STYLES: Record<DeliveryLineStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'time-outline' },
  delivered: { tone: 'success', icon: 'checkmark-circle-outline' },
  skipped: { tone: 'danger', icon: 'close-circle-outline' },
};
