import { validate as isUuid } from 'uuid';

/** Every UUID in a payload or a row, at any depth. */
export function listIds(value: unknown): string[] {
  if (typeof value === 'object' && value !== null) return Object.values(value).flatMap(listIds);
  return typeof value === 'string' && isUuid(value) ? [value] : [];
}
