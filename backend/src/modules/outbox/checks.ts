import { isDeepStrictEqual } from 'node:util';
import type { ReadContext } from '../../db/contexts.ts';
import { HttpError } from '../../http/httpError.ts';

export function requireDateNotInFuture({ today }: ReadContext, date: string): void {
  if (date <= today) return;
  throw new HttpError(422, 'DATE_IN_FUTURE', `date (${date}) is after today (${today})`);
}

/** A payload may repeat the stored value of an immutable field, or omit it. */
export function requireUnchangedFields<Key extends string>(
  stored: Record<NoInfer<Key>, unknown>,
  payload: Partial<Record<NoInfer<Key>, unknown>>,
  immutableKeys: readonly Key[],
): void {
  const changedKeys = immutableKeys.filter(
    (key) => payload[key] !== undefined && !isDeepStrictEqual(payload[key], stored[key]),
  );
  if (changedKeys.length === 0) return;
  throw new HttpError(400, 'VALIDATION_FAILED', `immutable fields: ${changedKeys.join(', ')}`);
}
