import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LabeledAction } from '../basics/Button';
import { Column } from '../basics/Flex';
import type { IconName } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';
import { ListRow } from '../content/ListRow';
import { BottomSheet } from './BottomSheet';

export interface MenuAction extends LabeledAction {
  icon: IconName;
  isDestructive?: boolean;
}

interface ActionMenuSheetProps {
  title: string;
  subtitle?: string;
  /** Entries that are false are omitted, which allows `canEdit && action`. */
  actions: readonly (MenuAction | false)[];
  onClose: () => void;
}

export function ActionMenuSheet({
  title,
  subtitle,
  actions,
  onClose,
}: ActionMenuSheetProps): ReactElement {
  function selectAction(action: MenuAction): void {
    onClose();
    action.onPress();
  }

  return (
    <BottomSheet title={title} subtitle={subtitle} onClose={onClose}>
      <Column gap="xs">
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              icon={action.icon}
              tone={action.isDestructive ? 'danger' : 'primary'}
              trailing={null}
              onPress={() => selectAction(action)}
            />
          ))}
      </Column>
    </BottomSheet>
  );
}

interface ActionMenuButtonProps extends Omit<ActionMenuSheetProps, 'onClose'> {
  icon?: IconName;
  label?: string;
}

export function ActionMenuButton({
  icon = 'ellipsis-vertical',
  label,
  ...sheetProps
}: ActionMenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={icon}
        label={label ?? t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionMenuSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
