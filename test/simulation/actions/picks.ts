import { isDeepStrictEqual } from 'node:util';

import { addDays } from '@domain/dates';
import type { Permission } from '@domain/permissions';
import type { SyncedRow, SyncedTable } from '@domain/syncProtocol';
import { version as getUuidVersion } from 'uuid';

import type { OutboxItem } from '../../../src/db/outbox';
import { selectRows } from '../../../src/db/rows';
import type { ServiceContext } from '../../../src/services/serviceContext';
import { NoCandidateError, type Random } from '../random';
import type { Intent } from '../types';

export interface ActionContext extends ServiceContext {
  random: Random;
  /** The true time in epoch milliseconds, whatever the phone's clock says. */
  time: number;
  /** The true date. */
  date: string;
  /** The queued items of this action that have no intent yet. */
  listNewItems(): Promise<OutboxItem[]>;
  /** States what the person meant by each item, other than a mark, that has no intent yet. */
  recordIntent(...intents: Intent[]): Promise<void>;
}

/** Calls one of the app's services with random input, and records its intent. */
export interface UserAction {
  run(context: ActionContext): Promise<unknown>;
  /** The flag without which the app hides this action. */
  permission: Permission;
  weight: number;
}

export async function pickRow<Table extends SyncedTable>(
  { random, transaction }: ActionContext,
  table: Table,
): Promise<SyncedRow<Table>> {
  const clause = table === 'routes' ? 'WHERE deletedDate IS NULL' : '';
  return random.pickItem(await selectRows(transaction, table, clause));
}

export async function pickId(context: ActionContext, table: SyncedTable): Promise<string> {
  return (await pickRow(context, table)).id;
}

export async function pickOptionalId(
  context: ActionContext,
  table: SyncedTable,
): Promise<string | null> {
  return context.random.getBoolean(0.75) ? pickId(context, table) : null;
}

/** The offsets are days from today. */
export function pickDate(
  { random, date }: ActionContext,
  minOffset: number,
  maxOffset: number,
): string {
  return addDays(date, random.getInteger(minOffset, maxOffset));
}

export function pickQuantity({ random }: ActionContext): number {
  return random.getInteger(1, 12) / 4;
}

export function pickAmountPaise({ random }: ActionContext): number {
  return random.getInteger(1, 20_000);
}

export function pickName({ random }: ActionContext): string {
  return `Name ${random.getInteger(1, 9999)}`;
}

export function pickDateRange(context: ActionContext): { fromDate: string; toDate: string } {
  const fromDate = pickDate(context, -3, 2);
  return { fromDate, toDate: addDays(fromDate, context.random.getInteger(0, 3)) };
}

/** False for a row that the app made by itself, whose id the model does not know. */
export function hasRandomId({ id }: { id: string }): boolean {
  return getUuidVersion(id) === 4;
}

/** Returns the `values` that a person changed in a form that showed `shownValues`, at least one. */
export function pickEditedValues<Values extends object>(
  values: Values,
  shownValues: NoInfer<Record<keyof Values, unknown>>,
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([key, value]) => !isDeepStrictEqual(value, shownValues[key as keyof Values]),
  );
  if (entries.length === 0) throw new NoCandidateError('values equal shownValues');
  return Object.fromEntries(entries) as Partial<Values>;
}

/** For a service that does not return the id that it creates: makes `id` its first UUID. */
export function reserveNextUuid(context: ActionContext, id: string): ActionContext {
  const ids = [id];
  return { ...context, createUuid: () => ids.pop() ?? context.createUuid() };
}
