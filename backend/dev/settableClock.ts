import type { Clock } from '../src/runtime/dependencies.ts';
import type { Instant } from '../src/domain/dates.ts';

export interface SettableClock extends Clock {
  /** The clock stays at `instant`, or runs on from it if `isFrozen` is false. */
  setNow: (instant: Instant, options?: { isFrozen: boolean }) => void;
  /** Freezes the clock at `time` (HH:mm) in Asia/Kolkata. */
  setDate: (date: string, time?: string) => void;
}

/** Follows the system time until it is set. */
export function createSettableClock(): SettableClock {
  let getEpochMs = Date.now;

  function setNow(instant: Instant, { isFrozen } = { isFrozen: true }): void {
    const epochMs = new Date(instant).getTime();
    const offsetMs = epochMs - Date.now();
    getEpochMs = isFrozen ? () => epochMs : () => Date.now() + offsetMs;
  }

  return {
    getNow: () => new Date(getEpochMs()),
    setNow,
    setDate: (date, time = '06:00') => setNow(`${date}T${time}+05:30`),
  };
}
