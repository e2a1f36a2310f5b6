import { addQuantities } from '@domain/quantities';
import type { SyncedRow, SyncedTable } from '@domain/syncProtocol';

// An effect is the predicted result of an outbox item on one row. Screens read the server's copy of
// the row with its effects applied in order, until a pull brings the real result.

export type StoredRow = { id: string } & Record<string, unknown>;

export type Effect = { table: SyncedTable; id: string } & (
  | { kind: 'put'; row: StoredRow }
  | { kind: 'patch'; fields: Record<string, unknown> }
  | { kind: 'increment'; field: string; amount: number }
  | { kind: 'delete' }
);

export function createPutEffect<Table extends SyncedTable>(
  table: Table,
  row: SyncedRow<Table>,
): Effect {
  return { kind: 'put', table, id: row.id, row };
}

export function createPatchEffect<Table extends SyncedTable>(
  table: Table,
  id: string,
  fields: Partial<SyncedRow<Table>>,
): Effect {
  return { kind: 'patch', table, id, fields };
}

/** For stored balances, which other phones change too. */
export function createIncrementEffect<Table extends SyncedTable>(
  table: Table,
  id: string,
  field: keyof SyncedRow<Table> & string,
  amount: number,
): Effect {
  return { kind: 'increment', table, id, field, amount };
}

export function createDeleteEffect(table: SyncedTable, id: string): Effect {
  return { kind: 'delete', table, id };
}

/** Null stands for a row that does not exist. */
export function applyEffect(row: StoredRow | null, effect: Effect): StoredRow | null {
  if (effect.kind === 'put') return effect.row;
  if (effect.kind === 'delete' || row === null) return null;
  if (effect.kind === 'patch') return { ...row, ...effect.fields };
  const balance = row[effect.field];
  // An amount is null for a member without `view_billing`, and stays null.
  if (typeof balance !== 'number') return row;
  return { ...row, [effect.field]: addQuantities(balance, effect.amount) };
}
