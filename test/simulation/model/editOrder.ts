// Of two edits of one value, the one that was made later counts, whichever arrives first.
import type { Model } from './state';

/** Places an action in the server's order, and says how much of that order its sender had seen. */
export interface Arrival {
  version: number;
  seenVersion: number;
  memberId?: string;
  /** When an outbox item was made. Any other action is made as it arrives. */
  madeTime?: number;
  /** True for an item that comes out of Needs review. */
  isAccepted?: boolean;
}

/** Returns false if a later edit, which the sender had not seen, has set `conflictingKey`. */
export function recordEdit(model: Model, key: string, conflictingKey = key): boolean {
  const { madeTime = model.now, version, seenVersion, isAccepted } = model.arrival;
  const time = isAccepted ? model.now : Math.min(madeTime, model.now);
  const conflicting = model.latestEdits.get(conflictingKey);
  if (conflicting && conflicting.time > time && conflicting.version > seenVersion) return false;
  const latestTime = Math.max(time, conflicting?.time ?? 0, model.latestEdits.get(key)?.time ?? 0);
  model.latestEdits.set(key, { time: latestTime, version });
  return true;
}

/** Returns the `fields` that no later edit of `rowKey` has set. */
export function recordFieldEdits<Fields extends object>(
  model: Model,
  rowKey: string,
  fields: Fields,
): Partial<Fields> {
  const entries = Object.entries(fields).filter(([name]) => recordEdit(model, `${rowKey} ${name}`));
  return Object.fromEntries(entries) as Partial<Fields>;
}

/** A deactivation gives way only to a later activation, and the reverse. */
export function recordActivation(model: Model, id: string, active: boolean): boolean {
  return recordEdit(model, `${id} active ${active}`, `${id} active ${!active}`);
}
