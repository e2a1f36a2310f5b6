import { HttpError } from '../../http/httpError.ts';

/**
 * The client supplies the id of a money row. Returns true if `stored`, the row with that id, has
 * the `requested` values. Other values mean a different write, which must not be dropped silently.
 */
export function isRepeatedWrite<Row extends { id: string }>(
  stored: Row | undefined,
  requested: Partial<Row>,
): boolean {
  if (!stored) return false;
  const keys = Object.keys(requested) as (keyof Row)[];
  if (keys.every((key) => stored[key] === requested[key])) return true;
  throw new HttpError(409, 'ID_CONFLICT', `id ${stored.id} is already used with other values`);
}
