import { addDays, countDaysBetween, getBusinessDate } from '@domain/dates';

import type { Database, Reader, Transaction } from '../../db/database';
import { listOutboxItems, saveItemTimes, type OutboxItem } from '../../db/outbox';
import { readSyncState, saveClockOffset } from '../../db/syncState';
import { isClockSkewed, type Clock } from './clock';

const MEASUREMENT_TOLERANCE_MS = 5_000;
/** A longer round trip means that the app was suspended, or the clock was set, during the request. */
const MAX_ROUND_TRIP_MS = 60_000;
/** An item that was queued during a pull is older than that pull's `serverTime`. */
const MAX_PULL_DURATION_MS = 10 * 60_000;
/** Allows for a pull that was suspended overnight between two pages. */
const MAX_SUSPENDED_PULL_DURATION_MS = 2 * 86_400_000;

/** Returns what to add to the clock, or 0 if `serverMs` agrees with it or proves nothing. */
function measureErrorMs(sentMs: number, serverMs: number, receivedMs: number): number {
  const roundTripMs = receivedMs - sentMs;
  if (roundTripMs < 0 || roundTripMs > MAX_ROUND_TRIP_MS) return 0;
  const errorMs = Math.round(serverMs - (sentMs + receivedMs) / 2);
  return Math.abs(errorMs) > roundTripMs / 2 + MEASUREMENT_TOLERANCE_MS ? errorMs : 0;
}

/**
 * Replaces the values that came from the clock: the time of the action, and its "today". With an
 * error of several days, "yesterday" and "tomorrow" did too. Other dates came from a calendar.
 */
function shiftPayload({ payload, createdAt }: OutboxItem, correctedAt: string): object {
  const wrongDate = getBusinessDate(createdAt);
  const dayCount = countDaysBetween(wrongDate, getBusinessDate(correctedAt));
  const replacements = new Map<unknown, string>([[createdAt, correctedAt]]);
  // A slow clock gives a correction the time of the mark that it corrects.
  if ('markedAt' in payload && createdAt < payload.markedAt && payload.markedAt < correctedAt)
    replacements.set(payload.markedAt, correctedAt);
  for (const dayOffset of Math.abs(dayCount) > 1 ? [-1, 0, 1] : [0]) {
    replacements.set(addDays(wrongDate, dayOffset), addDays(wrongDate, dayOffset + dayCount));
  }
  return Object.fromEntries(
    Object.entries(payload).map(([key, value]) => [key, replacements.get(value) ?? value]),
  );
}

function shiftItem(transaction: Transaction, item: OutboxItem, shiftMs: number): Promise<void> {
  const createdAt = new Date(Date.parse(item.createdAt) + shiftMs).toISOString();
  return saveItemTimes(transaction, { ...item, createdAt, payload: shiftPayload(item, createdAt) });
}

/** A replayed item's times were accepted once, and stay. */
async function listUnsentItems(reader: Reader): Promise<OutboxItem[]> {
  return (await listOutboxItems(reader, 'queued')).filter((item) => item.replayVersion === null);
}

/** An item was made between the last pull and now, which shows whether the error applied to it. */
async function correctQueuedItems(
  transaction: Transaction,
  { errorMs, offsetMs, serverMs }: Record<'errorMs' | 'offsetMs' | 'serverMs', number>,
): Promise<void> {
  const { lastSyncedAt } = await readSyncState(transaction);
  const earliestMs = lastSyncedAt ? Date.parse(lastSyncedAt) - MAX_PULL_DURATION_MS : 0;
  const isPossible = (timeMs: number): boolean =>
    timeMs >= earliestMs && timeMs <= serverMs + MAX_ROUND_TRIP_MS;

  for (const item of await listUnsentItems(transaction)) {
    const createdMs = Date.parse(item.createdAt);
    if (!isPossible(createdMs + errorMs)) continue;
    // The phone's clock has been fixed, and the old offset was right until then.
    if (isPossible(createdMs) && !isClockSkewed(offsetMs) && isClockSkewed(errorMs)) continue;
    await shiftItem(transaction, item, errorMs);
  }
}

/** Corrects the clock and the queue by a response's `serverTime`. Returns true if they were wrong. */
export async function correctClock(
  { clock, database }: { clock: Clock; database: Database },
  sentAt: Date,
  serverTime: string,
): Promise<boolean> {
  const serverMs = Date.parse(serverTime);
  const errorMs = measureErrorMs(sentAt.getTime(), serverMs, clock.getNow().getTime());
  if (errorMs === 0) return false;
  const previousOffsetMs = clock.offsetMs;
  const offsetMs = previousOffsetMs + errorMs;
  try {
    await database.write(async (transaction) => {
      await correctQueuedItems(transaction, { errorMs, offsetMs, serverMs });
      await saveClockOffset(transaction, offsetMs);
      // Inside the transaction, so that no service reads the old offset after the correction.
      clock.offsetMs = offsetMs;
    });
  } catch (error) {
    clock.offsetMs = previousOffsetMs;
    throw error;
  }
  return true;
}

function isMisdated({ createdAt }: OutboxItem, lastSyncedAt: string | null, now: Date): boolean {
  const createdMs = Date.parse(createdAt);
  const earliestMs = lastSyncedAt ? Date.parse(lastSyncedAt) - MAX_SUSPENDED_PULL_DURATION_MS : 0;
  return createdMs < earliestMs || createdMs > now.getTime() + MAX_PULL_DURATION_MS;
}

/** True if the clock was wrong and then changed between two syncs, so its error was never measured. */
export async function hasMisdatedItems(reader: Reader, now: Date): Promise<boolean> {
  const { lastSyncedAt } = await readSyncState(reader);
  return (await listUnsentItems(reader)).some((item) => isMisdated(item, lastSyncedAt, now));
}

/** Moves each run of misdated items so that it ends just before the next item, or the verified `now`. */
export async function correctMisdatedItems(transaction: Transaction, now: Date): Promise<void> {
  const { lastSyncedAt } = await readSyncState(transaction);
  let nextMs = now.getTime();
  let shiftMs: number | null = null;
  for (const item of (await listUnsentItems(transaction)).reverse()) {
    if (isMisdated(item, lastSyncedAt, now)) {
      shiftMs ??= nextMs - 1 - Date.parse(item.createdAt);
      await shiftItem(transaction, item, shiftMs);
    } else {
      nextMs = Date.parse(item.createdAt);
      shiftMs = null;
    }
  }
}
