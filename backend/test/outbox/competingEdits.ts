import type { OutboxEntity, PayloadInput } from '../../src/domain/entities.ts';
import { PERMISSIONS } from '../../src/domain/permissions.ts';
import { createMember, type MemberClient } from '../support/accounts.ts';
import { pushItems, type TestItem } from '../support/outbox.ts';
import { createStop } from '../support/stops.ts';
import type { TestServer } from '../support/testServer.ts';

export const TODAY = '2026-11-01';
export const MONDAY = '2026-11-02';
export const TUESDAY = '2026-11-03';

/** The stop is created at 06:00, and the server's clock is left at 20:00. */
export async function createManagedStop(server: TestServer) {
  const stop = await createStop(server);
  const manager = await createMember(stop.owner, { role: 'manager', perms: PERMISSIONS });
  server.clock.setDate(TODAY, '20:00');
  return { ...stop, manager };
}

export type ManagedStop = Awaited<ReturnType<typeof createManagedStop>>;

export function buildEdit<Entity extends OutboxEntity>(
  entity: Entity,
  payload: PayloadInput<Entity>,
): TestItem {
  return { entity, payload };
}

/** Sends `item` as made at `time` (HH:mm) today, by a phone that has pulled nothing. */
export async function pushEdit(client: MemberClient, time: string, item: TestItem) {
  const [result] = await pushItems(client, [{ ...item, madeAt: `${TODAY}T${time}:00+05:30` }]);
  return result?.status;
}
