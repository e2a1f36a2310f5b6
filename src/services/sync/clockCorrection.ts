import { addDays, countDaysBetween, getBusinessDate } from '@domain/dates';

import type { Database, Transaction } from '../../db/database';
import { listOutboxItems, saveItemTimes, type OutboxItem } from '../../db/outbox';
import { readSyncState, saveClockOffset } from '../../db/syncState';
import { isClockSkewed, type Clock } from './clock';

const MEASUREMENT_TOLERANCE_MS = 5_000;
/** A longer round trip means that the app was suspended, or the clock was set, during the request. */
const MAX_ROUND_TRIP_MS = 60_000;
/** An item that was queued during a pull is older than that pull's `serverTime`. */
const MAX_PULL_DURATION_MS = 10 * 60_000;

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
  for (const dayOffset of Math.abs(dayCount) > 1 ? [-1, 0, 1] : [0]) {
    replacements.set(addDays(wrongDate, dayOffset), addDays(wrongDate, dayOffset + dayCount));
  }
  return Object.fromEntries(
    Object.entries(payload).map(([key, value]) => [key, replacements.get(value) ?? value]),
  );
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

  for (const item of await listOutboxItems(transaction, 'queued')) {
    const createdMs = Date.parse(item.createdAt);
    if (item.replayVersion !== null || !isPossible(createdMs + errorMs)) continue;
    // The phone's clock has been fixed, and the old offset was right until then.
    if (isPossible(createdMs) && !isClockSkewed(offsetMs) && isClockSkewed(errorMs)) continue;
    const createdAt = new Date(createdMs + errorMs).toISOString();
    await saveItemTimes(transaction, {
      ...item,
      createdAt,
      payload: shiftPayload(item, createdAt),
    });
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
