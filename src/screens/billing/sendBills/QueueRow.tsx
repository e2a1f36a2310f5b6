import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Typography, type IconName } from '../../../components';
import type { Tone } from '../../../constants/theme';
import type { QueueItem, SendStatus } from './useSendQueue';

const SEND_STATUS_STYLES: Record<SendStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'neutral', icon: 'logo-whatsapp' },
  opened: { tone: 'success', icon: 'checkmark-outline' },
  skipped: { tone: 'warning', icon: 'play-skip-forward-outline' },
  noPhone: { tone: 'warning', icon: 'print-outline' },
};

export function QueueRow({
  item: { invoice, status },
  onPress,
}: {
  item: QueueItem;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      {...SEND_STATUS_STYLES[status]}
      title={invoice.customerName}
      subtitle={t(`billing.send.statuses.${status}`)}
      trailing={<Typography variant="bodyStrong">{formatRupees(invoice.totalPaise)}</Typography>}
      onPress={onPress}
    />
  );
}
