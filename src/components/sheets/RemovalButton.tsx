import { useState, type ReactElement } from 'react';

import { Button } from '../basics/Button';
import type { IconName } from '../basics/Icon';
import { ConfirmationSheet } from './ConfirmationSheet';

interface RemovalButtonProps {
  icon: IconName;
  /** Also the title of the confirmation. */
  label: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => Promise<void>;
}

/** Ends a form, and removes its subject after a confirmation. */
export function RemovalButton({ icon, label, ...sheetProps }: RemovalButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="dangerGhost"
        icon={icon}
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          {...sheetProps}
          isDestructive
          title={label}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
