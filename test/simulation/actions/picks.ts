import { addDays } from '@domain/dates';
import type { Permission } from '@domain/permissions';
import type { SyncedRow, SyncedTable } from '@domain/syncProtocol';

import { selectRows } from '../../../src/db/rows';
import type { ServiceContext } from '../../../src/services/serviceContext';
import type { Random } from '../random';

export type ActionContext = ServiceContext & { random: Random };

/** Calls one of the app's services with random input. */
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
  return random.pickItem(await selectRows(transaction, table));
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

/** The offsets are days from the phone's today. */
export function pickDate(
  { random, today }: ActionContext,
  minOffset: number,
  maxOffset: number,
): string {
  return addDays(today, random.getInteger(minOffset, maxOffset));
}

export function pickQuantity({ random }: ActionContext): number {
  return random.getInteger(1, 12) / 4;
}

export function pickAmountPaise({ random }: ActionContext): number {
  return random.getInteger(1, 20_000);
}
