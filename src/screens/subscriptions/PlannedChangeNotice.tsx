import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenuSheet, ConfirmationSheet, InlineNotice, type IconName } from '../../components';
import type { Tone } from '../../constants/theme';
import { useFormatters, usePermission, useToday } from '../../hooks';

interface PlannedChangeNoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  removalTitle: string;
  /** The first date that the removal makes due again. A past date gets a warning. */
  restoredFromDate?: string;
  /** A result of the removal that the user may not expect. */
  removalWarning?: string | false;
  onEdit: () => void;
  onRemove: () => Promise<void>;
}

/** One version, pause or end date of a subscription, with a menu to edit or remove it. */
export function PlannedChangeNotice({
  message,
  tone = 'neutral',
  icon = 'calendar-outline',
  removalTitle,
  restoredFromDate,
  removalWarning,
  onEdit,
  onRemove,
}: PlannedChangeNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const today = useToday();
  const canEdit = usePermission('manage_subscriptions');
  const [openSheet, setOpenSheet] = useState<'menu' | 'removal' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const action = {
    label: t('subscriptions.changePlan'),
    onPress: (): void => setOpenSheet('menu'),
  };

  return (
    <>
      <InlineNotice
        tone={tone}
        icon={icon}
        message={message}
        action={canEdit ? action : undefined}
      />
      {openSheet === 'menu' && (
        <ActionMenuSheet
          title={message}
          onClose={closeSheet}
          actions={[
            { icon: 'create-outline', label: t('subscriptions.editPlan'), onPress: onEdit },
            {
              icon: 'trash-outline',
              label: t('common.remove'),
              isDestructive: true,
              onPress: () => setOpenSheet('removal'),
            },
          ]}
        />
      )}
      {openSheet === 'removal' && (
        <ConfirmationSheet
          title={removalTitle}
          message={message}
          confirmLabel={t('common.remove')}
          onConfirm={onRemove}
          onClose={closeSheet}
        >
          {restoredFromDate !== undefined && restoredFromDate < today && (
            <InlineNotice
              tone="warning"
              message={t('subscriptions.pastDaysDueAgain', {
                fromDate: formatDay(restoredFromDate),
              })}
            />
          )}
          {removalWarning ? <InlineNotice tone="warning" message={removalWarning} /> : null}
        </ConfirmationSheet>
      )}
    </>
  );
}
