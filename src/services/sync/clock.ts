import type { Device } from '../../lib/device';

/** Beyond this offset, the user is asked to fix the phone's clock. */
const MAX_CLOCK_SKEW_MS = 5 * 60_000;
/** A clock that is set by hand is right to the minute. */
const CLOCK_SETTING_TOLERANCE_MS = 60_000;

/** The phone's clock, corrected by its measured offset from the server's. */
export interface Clock {
  offsetMs: number;
  getNow(): Date;
  /** Called when `offsetMs` drops to 0 because the phone's clock was fixed. */
  onReset?(): void;
}

export function isClockSkewed(offsetMs: number): boolean {
  return Math.abs(offsetMs) > MAX_CLOCK_SKEW_MS;
}

export function createClock(device: Pick<Device, 'getNow' | 'getMonotonicMs'>): Clock {
  let previousOriginMs: number | undefined;

  /** Returns how far the phone's clock was moved since the previous call. */
  function measureJumpMs(deviceMs: number): number {
    if (!device.getMonotonicMs) return 0;
    const originMs = deviceMs - device.getMonotonicMs();
    const jumpMs = originMs - (previousOriginMs ?? originMs);
    previousOriginMs = originMs;
    return jumpMs;
  }

  const clock: Clock = {
    offsetMs: 0,
    getNow() {
      const deviceMs = device.getNow().getTime();
      // The monotonic clock stops while the phone sleeps, so only a jump by the offset is a fix.
      const remainderMs = Math.abs(measureJumpMs(deviceMs) - clock.offsetMs);
      if (isClockSkewed(clock.offsetMs) && remainderMs <= CLOCK_SETTING_TOLERANCE_MS) {
        clock.offsetMs = 0;
        clock.onReset?.();
      }
      return new Date(deviceMs + clock.offsetMs);
    },
  };
  return clock;
}
