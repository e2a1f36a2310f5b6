import type { OutboxEntity, PayloadInput } from '@domain/payloads';
import type { z } from 'zod';

import { AppError } from '../api/appError';

/** The fields of an editable row. Without `id`, the row is new. */
export type SaveInput<Entity extends OutboxEntity> = Omit<
  PayloadInput<Entity>,
  'id' | 'actionDate' | 'isDeleted'
> & {
  id?: string;
};

function omitUndefinedFields(input: object): object {
  return Object.fromEntries(Object.entries(input).filter(([, value]) => value !== undefined));
}

/** Drops `undefined` fields, so that spreading the result never erases a default or stored value. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: object,
): z.output<Schema> {
  const result = schema.safeParse(omitUndefinedFields(input));
  if (result.success) return result.data;
  const issues = result.error.issues.map(({ path, message }) => ({
    path: path.join('.'),
    message,
  }));
  throw new AppError(
    'VALIDATION_FAILED',
    `Invalid fields: ${issues.map(({ path }) => path).join(', ')}`,
    {
      details: { issues },
    },
  );
}

/** Sending only these fields lets two people edit different fields of one row. */
export function pickChangedFields<Fields extends object>(
  fields: Fields,
  original: object = {},
): Partial<Fields> {
  const originalValues = new Map(Object.entries(original));
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) =>
      value !== undefined && JSON.stringify(value) !== JSON.stringify(originalValues.get(name)),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

export function hasFields(fields: object): boolean {
  return Object.keys(fields).length > 0;
}
