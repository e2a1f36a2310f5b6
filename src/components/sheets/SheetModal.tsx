import { createContext, useContext, useEffect, useState, type ReactElement } from 'react';
import { Modal, Platform, type ModalProps } from 'react-native';

const IOS_DISMISSAL_DELAY_MS = 100;

const ParentModalCountContext = createContext(0);
let mountedModalCount = 0;

/**
 * iOS refuses to present a modal until the previous one is dismissed, and an unmounted Modal has no
 * `onDismiss`. So a sheet that replaces another waits briefly, and no dismissal is animated.
 */
export function SheetModal({
  children,
  ...modalProps
}: Pick<ModalProps, 'aria-label' | 'onRequestClose' | 'children'>): ReactElement | null {
  const parentModalCount = useContext(ParentModalCountContext);
  const [isDelayed, setIsDelayed] = useState(
    () => Platform.OS === 'ios' && mountedModalCount > parentModalCount,
  );

  useEffect(() => {
    mountedModalCount += 1;
    return () => {
      mountedModalCount -= 1;
    };
  }, []);

  useEffect(() => {
    if (!isDelayed) return undefined;
    const timer = setTimeout(() => setIsDelayed(false), IOS_DISMISSAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDelayed]);

  if (isDelayed) return null;
  return (
    <Modal
      {...modalProps}
      animationType="none"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <ParentModalCountContext value={parentModalCount + 1}>{children}</ParentModalCountContext>
    </Modal>
  );
}
