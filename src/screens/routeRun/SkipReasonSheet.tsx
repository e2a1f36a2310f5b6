import { SKIP_REASONS, type SkipReason } from '@domain/enums';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenuSheet, type IconName } from '../../components';

interface SkipReasonSheetProps {
  customerName: string;
  onSelect: (skipReason: SkipReason) => void;
  onClose: () => void;
}

const SKIP_REASON_ICONS: Record<SkipReason, IconName> = {
  customer_away: 'train-outline',
  refused: 'hand-left-outline',
  closed: 'lock-closed-outline',
  other: 'ellipsis-horizontal',
};

export function SkipReasonSheet({
  customerName,
  onSelect,
  onClose,
}: SkipReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionMenuSheet
      title={t('routeRun.skipTitle')}
      subtitle={customerName}
      actions={SKIP_REASONS.map((reason) => ({
        icon: SKIP_REASON_ICONS[reason],
        label: t(`common.skipReasons.${reason}`),
        onPress: () => onSelect(reason),
      }))}
      onClose={onClose}
    />
  );
}
