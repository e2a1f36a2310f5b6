import { createStop, type TestStop } from '../support/stops.ts';
import { fetchDeliveryDays } from '../support/sync.ts';
import type { TestServer } from '../support/testServer.ts';

/** The stop has unmarked lines from the 1st through today, the 5th. */
export async function createUnmarkedStop(
  server: TestServer,
  overrides?: Parameters<typeof createStop>[1],
) {
  const stop = await createStop(server, overrides);
  server.clock.setDate('2026-11-05');
  return stop;
}

export function fetchDays(owner: TestStop['owner']): Promise<number[]> {
  return fetchDeliveryDays(owner, '2026-11-01', '2026-11-30');
}
