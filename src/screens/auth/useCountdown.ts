import { useEffect, useState } from 'react';

import { useDevice } from '../../lib/DeviceContext';

interface Countdown {
  remainingSeconds: number;
  restartCountdown(): void;
}

/** Reads the clock on each tick, because timers stop while the user is in the SMS app. */
export function useCountdown(durationSeconds: number): Countdown {
  const device = useDevice();
  const [startedAt, setStartedAt] = useState(() => device.getNow());
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => {
      setElapsedSeconds(Math.round((device.getNow().getTime() - startedAt.getTime()) / 1000));
    }, 1000);
    return () => clearInterval(timer);
  }, [device, startedAt, isRunning]);

  return {
    remainingSeconds: Math.max(0, durationSeconds - elapsedSeconds),
    restartCountdown() {
      setStartedAt(device.getNow());
      setElapsedSeconds(0);
    },
  };
}
