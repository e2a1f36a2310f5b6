import type { Shift } from '@domain/enums';
import { useLayoutEffect, useRef } from 'react';

import { useToday } from '../../hooks';
import { hasBothShifts, type Stop } from '../../services/stops';
import type { StackScreenProps } from '../shared/params';

export type SetRoundParams = StackScreenProps<'RouteRun'>['navigation']['setParams'];

/** Moves today's round to the new day at midnight. A date that the user chose stays. */
export function useDateRollover(date: string, setParams: SetRoundParams): void {
  const today = useToday();
  const previousTodayRef = useRef(today);
  useLayoutEffect(() => {
    if (date === previousTodayRef.current && date !== today)
      setParams({ date: today, shift: undefined });
    previousTodayRef.current = today;
  }, [date, today, setParams]);
}

/** A round opened without a `shift` has only one, and keeps to it when the other gets a line. */
export function useSingleShift(
  shift: Shift | undefined,
  stops: readonly Pick<Stop, 'lines'>[] | undefined,
  setParams: SetRoundParams,
): void {
  const openedShiftRef = useRef<Shift>('morning');
  useLayoutEffect(() => {
    if (shift || !stops) return;
    const lines = stops.flatMap((stop) => stop.lines);
    if (hasBothShifts(lines)) setParams({ shift: openedShiftRef.current });
    else if (lines[0]) openedShiftRef.current = lines[0].shift;
  }, [shift, stops, setParams]);
}
