import { useEffect } from 'react';

import { useSyncNow } from './useSync';

/** For a screen whose balances are quoted to a customer, and should not wait for the next sync. */
export function useSyncOnMount(): void {
  const syncNow = useSyncNow();
  useEffect(() => {
    void syncNow();
  }, [syncNow]);
}
