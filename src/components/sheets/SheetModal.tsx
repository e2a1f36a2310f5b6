import { createContext, useContext, useEffect, useState, type ReactElement } from 'react';
import { Modal, Platform, type ModalProps } from 'react-native';

import { ModalReadyContext } from '../inputs/TextField';

const IOS_DISMISSAL_DELAY_MS = 100;
/** Android focuses a dialog's window shortly after `onShow`, and sends no event for that. */
const WINDOW_FOCUS_DELAY_MS = 150;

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

  const [isShown, setIsShown] = useState(false);
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    if (!isShown) return undefined;
    const timer = setTimeout(() => setIsReady(true), WINDOW_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isShown]);

  if (isDelayed) return null;
  return (
    <Modal
      {...modalProps}
      animationType="none"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => setIsShown(true)}
    >
      <ParentModalCountContext value={parentModalCount + 1}>
        <ModalReadyContext value={isReady}>{children}</ModalReadyContext>
      </ParentModalCountContext>
    </Modal>
  );
}
