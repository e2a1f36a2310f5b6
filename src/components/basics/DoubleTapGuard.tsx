import { useEffect, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's double-tap timeout. */
const GUARD_DURATION_MS = 300;

export interface DoubleTapGuardHandle {
  blockSecondTap: () => void;
}

/**
 * Briefly covers its parent after a tap that moves another control under the thumb, where the
 * second half of a double tap would press it. The duration does not depend on the tap's write, so
 * a slow write blocks no deliberate tap.
 */
export function DoubleTapGuard({ ref }: { ref: Ref<DoubleTapGuardHandle> }): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(false);

  useImperativeHandle(ref, () => ({ blockSecondTap: () => setIsBlocking(true) }), []);

  useEffect(() => {
    if (!isBlocking) return undefined;
    const timer = setTimeout(() => setIsBlocking(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isBlocking]);

  // A collapsable view with no background is not created natively, and would block nothing.
  return isBlocking ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
