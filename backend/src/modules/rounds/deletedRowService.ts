import type { WriteContext } from '../../db/contexts.ts';
import { createRowSource } from '../../db/rowSource.ts';
import { saveChanges } from '../../db/saveChanges.ts';
import { createPutEffect, type Change, type Effect } from '../../domain/changes.ts';
import { groupBy, indexById } from '../../domain/collections.ts';
import type { Customer } from '../../domain/customer.ts';
import { getEarlierDate } from '../../domain/dates.ts';
import { listIds } from '../../domain/references.ts';
import { removeFromRoute } from '../../domain/routeHistory.ts';
import type { SyncedTable } from '../../domain/syncProtocol.ts';
import { saveDeactivatedDate } from './deactivationRepository.ts';
import {
  deleteTombstones,
  insertDeletedRows,
  readSyncedRows,
  takeDeletedRows,
  type DeletedRow,
} from './deletedRowRepository.ts';

const ROOT_TABLES: readonly SyncedTable[] = ['customers', 'products'];

/** Undoing an import deletes a customer together with the entries behind these. */
const EMPTY_BALANCES = {
  balancePaise: 0,
  depositPaise: 0,
  bottleCount: 0,
  canCount: 0,
  crateCount: 0,
} satisfies Partial<Customer>;

/** Call before saving `changes`. Copies the customers and products that they delete, with their rows. */
export async function copyDeletedRows(
  context: WriteContext,
  changes: readonly Change[],
): Promise<void> {
  const deletions = changes.filter((change) => change.kind === 'delete');
  const rootIds = new Set<unknown>(
    deletions.filter(({ table }) => ROOT_TABLES.includes(table)).map(({ id }) => id),
  );
  if (rootIds.size === 0) return;

  const copies: Pick<DeletedRow, 'id' | 'tableName' | 'row'>[] = [];
  for (const [tableName, effects] of groupBy(deletions, (effect) => effect.table)) {
    const ids = effects.map(({ id }) => id);
    for (const row of await readSyncedRows(context, tableName, ids))
      copies.push({ id: row.id, tableName, row });
  }
  const copiesById = indexById(copies);
  const activation = changes.find((change) => change.kind === 'activation');
  const deletedDate = getEarlierDate(activation?.date ?? context.today, context.today);
  await insertDeletedRows(
    context,
    copies.flatMap((copy) => {
      const { row } = copiesById.get(String(copy.row.subscriptionId)) ?? copy;
      const rootId = [row.id, row.customerId, row.productId].find((id) => rootIds.has(id));
      return typeof rootId === 'string' ? { ...copy, rootId, deletedDate } : [];
    }),
  );
}

async function planRestoration(
  context: WriteContext,
  { id, tableName, row }: DeletedRow,
): Promise<Effect> {
  if (tableName !== 'customers') return { kind: 'put', table: tableName, id, row };
  const customer = row as Customer;
  const { routeId } = customer;
  const route = routeId ? await createRowSource(context).findRow('routes', routeId) : null;
  const history = route?.deletedDate ? removeFromRoute(customer, route.id, route.deletedDate) : {};
  return createPutEffect('customers', { ...customer, ...EMPTY_BALANCES, ...history });
}

/** Includes the deleted rows that those copies refer to, such as a subscription's product. */
async function takeReferencedRows(context: WriteContext, value: unknown): Promise<DeletedRow[]> {
  const copies = await takeDeletedRows(context, listIds(value));
  if (copies.length === 0) return [];
  const rows = copies.map((copy) => copy.row);
  return [...copies, ...(await takeReferencedRows(context, rows))];
}

/** Restores the deleted customers and products whose rows `payloads` name, and returns them. */
export async function restoreDeletedRows(
  context: WriteContext,
  payloads: readonly unknown[],
): Promise<DeletedRow[]> {
  const copies = await takeReferencedRows(context, payloads);
  const source = createRowSource(context);
  const roots: DeletedRow[] = [];
  const effects: Effect[] = [];
  for (const [rootId, group] of groupBy(copies, (copy) => copy.rootId)) {
    const root = group.find(({ id }) => id === rootId);
    // An import can have created the row again under the same id.
    if (!root || (await source.findRow(root.tableName, rootId))) continue;
    roots.push(root);
    for (const copy of group) effects.push(await planRestoration(context, copy));
  }
  if (roots.length === 0) return [];
  const restoredIds = effects.map(({ id }) => id);
  await deleteTombstones(context, restoredIds);
  await saveChanges(context, effects);
  for (const { id, row } of roots) {
    if (typeof row.deactivatedDate !== 'string') continue;
    const date = row.deactivatedDate;
    await saveDeactivatedDate(context, {
      kind: 'activation',
      tableName: 'products',
      id,
      active: false,
      date,
    });
  }
  return roots;
}
