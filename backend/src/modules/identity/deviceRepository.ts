import { and, eq, ne } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk.ts';
import type { Queryable } from '../../db/database.ts';
import { devices, members } from '../../db/schema/accounts.ts';

type Device = typeof devices.$inferSelect;

/** A token belongs to its latest session, so a phone that changes hands gets no stale pushes. */
export async function saveDevice(database: Queryable, device: Device): Promise<void> {
  await database
    .delete(devices)
    .where(and(eq(devices.token, device.token), ne(devices.sessionId, device.sessionId)));
  await database
    .insert(devices)
    .values(device)
    .onConflictDoUpdate({ target: devices.sessionId, set: device });
}

export function listActiveDevices(
  database: Queryable,
  memberIds: string[],
): Promise<Pick<Device, 'token' | 'platform'>[]> {
  return database
    .select({ token: devices.token, platform: devices.platform })
    .from(devices)
    .innerJoin(members, eq(members.id, devices.memberId))
    .where(and(isAnyOf(devices.memberId, memberIds), eq(members.status, 'active')));
}

export async function deleteMemberDevices(database: Queryable, memberId: string): Promise<void> {
  await database.delete(devices).where(eq(devices.memberId, memberId));
}
