import type { Customer } from './customer.ts';
import type { OpenDateRange } from './dates.ts';
import type { DepositEntry } from './depositEntry.ts';
import type { LedgerPosting } from './ledgerEntry.ts';
import type { Product } from './product.ts';
import { addQuantities } from './quantities.ts';
import type { Repricing } from './repricing.ts';
import type { ContainerIssue } from './returnableTxn.ts';
import type { LineFilter } from './schedule.ts';
import type { StockMovement } from './stockMovement.ts';
import type { SyncedRow, SyncedTable } from './syncProtocol.ts';
import { applyUnbilledChanges, type UnbilledChange } from './unbilled.ts';

export type StoredRow = { id: string } & Record<string, unknown>;

/**
 * A change to one synced row. The server stores it. The phone shows it over the server's copy of
 * the row, until a pull brings the real result.
 */
export type Effect = { table: SyncedTable; id: string } & (
  | { kind: 'put'; row: StoredRow }
  | { kind: 'patch'; fields: Record<string, unknown> }
  | { kind: 'increment'; field: string; amount: number }
  | { kind: 'delete' }
  /** Only on the phone. The server derives a customer's unbilled amounts as it reads. */
  | { kind: 'unbilled'; changes: UnbilledChange[]; defaultChargePaise: number }
);

/** Updates the stored pending and assumed lines. The phone computes pending lines as it reads. */
export interface Reconciliation {
  kind: 'reconcile';
  /** `routeId` selects the customers who are on that route, or have been. */
  filter: LineFilter | { routeId: string };
  range: OpenDateRange;
  /** Also withdraws the assumed marks of the dates on which the customer's route is not assumed. */
  rechecksAssumedMarks?: boolean;
}

/** A customer's or product's `active` is set on `date`. */
export interface Activation {
  kind: 'activation';
  tableName: 'customers' | 'products';
  id: string;
  active: boolean;
  date: string;
}

/** A change to data that only the server holds. The phone ignores it. */
type ServerChange =
  | { kind: 'ledgerEntry'; entry: LedgerPosting }
  | { kind: 'depositEntry'; entry: DepositEntry }
  /** At most one for each product and date. */
  | { kind: 'stockEntry'; entry: Pick<StockMovement, 'productId' | 'qty' | 'date'> }
  | { kind: 'containerEntry'; entry: ContainerIssue }
  | { kind: 'lowStock'; product: Product }
  | { kind: 'reprice'; repricing: Repricing }
  | Reconciliation
  | Activation
  | { kind: 'assignRoute'; routeId: string; fromMemberId: string | null; toMemberId: string | null }
  | { kind: 'revokeRoute'; routeId: string }
  /** A customer entered or left these routes, so their members sync in full. */
  | { kind: 'resyncRoutes'; routeIds: (string | null)[] };

export type Change = Effect | ServerChange;

export function isEffect(change: Change): change is Effect {
  return 'table' in change;
}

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

export function planActivation(
  tableName: Activation['tableName'],
  { id, active }: { id: string; active?: boolean },
  date: string,
): Activation[] {
  return active === undefined ? [] : [{ kind: 'activation', tableName, id, active, date }];
}

export function createReconciliation(
  filter: Reconciliation['filter'],
  fromDate: string,
  toDate: string | null = null,
): Reconciliation {
  return { kind: 'reconcile', filter, range: { fromDate, toDate } };
}

/** For a change of the customers' route, or of its `assumeDelivered`, from `fromDate`. */
export function createRouteReconciliation(
  filter: Reconciliation['filter'],
  fromDate: string,
): Reconciliation {
  return { ...createReconciliation(filter, fromDate), rechecksAssumedMarks: true };
}

/** Null stands for a row that does not exist. */
export function applyEffect(row: StoredRow | null, effect: Effect): StoredRow | null {
  if (effect.kind === 'put') return effect.row;
  if (effect.kind === 'delete' || row === null) return null;
  if (effect.kind === 'patch') return { ...row, ...effect.fields };
  if (effect.kind === 'unbilled')
    return applyUnbilledChanges(row as Customer, effect.changes, effect.defaultChargePaise);
  const balance = row[effect.field];
  // An amount is null for a member without `view_billing`, and stays null.
  if (typeof balance !== 'number') return row;
  return { ...row, [effect.field]: addQuantities(balance, effect.amount) };
}
