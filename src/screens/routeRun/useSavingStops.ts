import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import type { RoundStop } from '../../services/roundStops';

export interface SavingStops {
  /** True from the tap that marks `stop` until the committed mark is read back. */
  isSaving: (stop: RoundStop) => boolean;
  /** `write` resolves with false if it failed, which makes `markedStops` pending again. */
  trackMark: (markedStops: readonly RoundStop[], write: Promise<boolean>) => Promise<void>;
}

interface TrackedMark {
  /** The stops that were on screen at the commit, which the next read replaces. Unset until then. */
  staleStops?: readonly RoundStop[];
}

/** Lets the list take its final layout on the tap, so that no row moves under a later tap. */
export function useSavingStops(stops: readonly RoundStop[]): SavingStops {
  const [marksByCustomerId, setMarks] = useState<Record<string, TrackedMark | undefined>>({});
  const stopsRef = useRef(stops);
  useLayoutEffect(() => {
    stopsRef.current = stops;
  });

  const trackMark = useCallback<SavingStops['trackMark']>(async (markedStops, write) => {
    function storeMark(mark: TrackedMark | undefined): void {
      const entries = markedStops.map(({ customer }) => [customer.id, mark] as const);
      setMarks((marks) => ({ ...marks, ...Object.fromEntries(entries) }));
    }
    const mark: TrackedMark = {};
    storeMark(mark);
    // Not a state update: `isSaving` stays true for every stop on screen, so no render is needed.
    if (await write) mark.staleStops = stopsRef.current;
    else storeMark(undefined);
  }, []);

  const isSaving = useCallback(
    (stop: RoundStop) => {
      const mark = marksByCustomerId[stop.customer.id];
      if (!mark || stop.status !== 'pending') return false;
      return mark.staleStops?.includes(stop) ?? true;
    },
    [marksByCustomerId],
  );

  return { isSaving, trackMark };
}
