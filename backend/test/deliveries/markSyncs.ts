import type { MemberClient } from '../support/accounts.ts';
import { buildMark } from '../support/factories.ts';
import { pushItem } from '../support/outbox.ts';
import { createStaffedStop, type StaffedStop } from '../support/reviews.ts';
import { fetchDeliveries } from '../support/sync.ts';
import type { TestServer } from '../support/testServer.ts';

export const MARK_DATE = '2026-11-01';

export type Sync = (stop: StaffedStop) => Promise<unknown>;
type MarkFields = Parameters<typeof buildMark>[2];

export const SYNC_ORDERS: [title: string, (owner: Sync, staff: Sync) => Sync[]][] = [
  ['the owner syncs first', (owner, staff) => [owner, staff]],
  ['staff sync first', (owner, staff) => [staff, owner]],
];

/** Sends one member's marks. Each was made at its `time` of the day. */
export function buildSync(
  sender: 'owner' | 'staff',
  ...marks: [time: string, fields: MarkFields][]
): Sync {
  return async (stop) => {
    for (const [time, fields] of marks) {
      const mark = {
        date: MARK_DATE,
        markedAt: `${MARK_DATE}T${time}:00+05:30`,
        seenMarkId: null,
        ...fields,
      };
      await pushItem(stop[sender], 'delivery', buildMark(stop[sender], stop.subscription, mark));
    }
  };
}

export async function runSyncs(
  server: TestServer,
  syncs: readonly Sync[],
  overrides?: Parameters<typeof createStaffedStop>[1],
) {
  const stop = await createStaffedStop(server, overrides);
  for (const sync of syncs) await sync(stop);
  return stop;
}

export async function fetchDeliveredQuantities(owner: MemberClient): Promise<number[]> {
  const lines = await fetchDeliveries(owner, MARK_DATE);
  return lines.filter((line) => line.status === 'delivered').map((line) => line.deliveredQty);
}
