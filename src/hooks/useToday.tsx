import { getBusinessDate } from '@domain/dates';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { useDevice } from '../lib/DeviceContext';

const CLOCK_CHECK_INTERVAL_MS = 15_000;

const TodayContext = createContext<string | null>(null);

export function TodayProvider({ children }: PropsWithChildren): ReactElement {
  const device = useDevice();
  const [today, setToday] = useState(() => getBusinessDate(device.getNow()));

  useEffect(() => {
    const updateToday = (): void => setToday(getBusinessDate(device.getNow()));
    const timer = setInterval(updateToday, CLOCK_CHECK_INTERVAL_MS);
    const unsubscribe = device.addAppStateListener(updateToday);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [device]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** The current date in Asia/Kolkata. It changes at midnight while the app is open. */
export function useToday(): string {
  const today = useContext(TodayContext);
  if (!today) throw new Error('useToday was called outside TodayProvider');
  return today;
}
