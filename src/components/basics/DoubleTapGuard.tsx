import { useEffect, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's double-tap timeout is 300 ms. */
const GUARD_DURATION_MS = 350;

export interface DoubleTapGuardHandle {
  /** `write` must not reject. */
  blockTouchesDuring: (write: Promise<unknown>) => void;
}

/**
 * Covers its parent during a write and briefly after it. A marked card collapses and moves the next
 * card under the thumb, where the second half of a double tap would mark it.
 */
export function DoubleTapGuard({ ref }: { ref: Ref<DoubleTapGuardHandle> }): ReactElement | null {
  const [phase, setPhase] = useState<'idle' | 'writing' | 'written'>('idle');

  useImperativeHandle(
    ref,
    () => ({
      blockTouchesDuring: (write) => {
        setPhase('writing');
        void write.then(() => setPhase('written'));
      },
    }),
    [],
  );

  useEffect(() => {
    if (phase !== 'written') return undefined;
    const timer = setTimeout(() => setPhase('idle'), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  // A collapsable view with no background is not created natively, and would block nothing.
  return phase === 'idle' ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
