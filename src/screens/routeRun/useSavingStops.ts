import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import type { RoundStop } from '../../services/roundStops';

export interface SavingStops {
  /** True from the tap that marks `stop` until the committed mark is read back. */
  isSaving: (stop: RoundStop) => boolean;
  /** `write` resolves with false if it failed, which makes `markedStops` pending again. */
  trackMark: (markedStops: readonly RoundStop[], write: Promise<boolean>) => Promise<void>;
}

/** A stop is the one that was on screen at the commit, which the next read replaces. */
type MarkState = 'writing' | RoundStop | undefined;

/** Lets the list take its final layout on the tap, so that no row moves under a later tap. */
export function useSavingStops(stops: readonly RoundStop[]): SavingStops {
  const [statesByCustomerId, setStates] = useState<Record<string, MarkState>>({});
  const stopsRef = useRef(stops);
  useLayoutEffect(() => {
    stopsRef.current = stops;
  });

  const trackMark = useCallback<SavingStops['trackMark']>(async (markedStops, write) => {
    function updateStates(getState: (customerId: string) => MarkState): void {
      const entries = markedStops.map(({ customer: { id } }) => [id, getState(id)] as const);
      setStates((states) => ({ ...states, ...Object.fromEntries(entries) }));
    }
    updateStates(() => 'writing');
    const staleStops = (await write) ? stopsRef.current : [];
    updateStates((id) => staleStops.find(({ customer }) => customer.id === id));
  }, []);

  function isSaving(stop: RoundStop): boolean {
    const state = statesByCustomerId[stop.customer.id];
    return stop.status === 'pending' && (state === 'writing' || state === stop);
  }

  return { isSaving, trackMark };
}
