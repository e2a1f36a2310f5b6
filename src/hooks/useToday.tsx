import { getBusinessDate } from '@domain/dates';
import {
  createContext,
  useCallback,
  useContext,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { useDevice } from '../lib/DeviceContext';
import { useRuntime } from './useRuntime';

const CLOCK_CHECK_INTERVAL_MS = 15_000;

const TodayContext = createContext<string | null>(null);

/** Renders again whenever the passing of time, or a correction of the clock, changes the result. */
export function useClockValue<Value extends string | boolean>(select: (now: Date) => Value): Value {
  const device = useDevice();
  const { clock, store } = useRuntime();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, CLOCK_CHECK_INTERVAL_MS);
      const subscriptions = [device.addAppStateListener(onChange), store.subscribe(onChange)];
      return () => {
        clearInterval(timer);
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    },
    [device, store],
  );
  return useSyncExternalStore(subscribe, () => select(clock.getNow()));
}

export function TodayProvider({ children }: PropsWithChildren): ReactElement {
  return <TodayContext value={useClockValue(getBusinessDate)}>{children}</TodayContext>;
}

/** The current date in Asia/Kolkata. It changes at midnight while the app is open. */
export function useToday(): string {
  const today = useContext(TodayContext);
  if (!today) throw new Error('useToday was called outside TodayProvider');
  return today;
}
