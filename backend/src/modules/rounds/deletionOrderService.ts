import type { MemberWriteContext } from '../../db/contexts.ts';
import { planServerWrite } from '../../db/rowSource.ts';
import { HttpError } from '../../domain/httpError.ts';
import type { DeletedRow } from './deletedRowRepository.ts';
import { restoreDeletedRows } from './deletedRowService.ts';
import { writeChanges } from './writeService.ts';

const IN_USE_CODES = ['CUSTOMER_IN_USE', 'PRODUCT_IN_USE'];

/** Checks no access, since the deletion was authorized when it first applied. */
async function writeAsOwner(
  context: MemberWriteContext,
  entity: 'customer' | 'product',
  payload: { id: string; isDeleted?: true; active?: false; actionDate?: string },
): Promise<void> {
  const author = { ...context, member: { ...context.member, role: 'owner' } } as const;
  const plan = await planServerWrite(author, entity, payload);
  if (plan !== 'superseded') await writeChanges(context, plan);
}

/** Writes nothing if the row is now in use. */
async function repeatDeletion(
  context: MemberWriteContext,
  entity: 'customer' | 'product',
  { id, deletedDate }: DeletedRow,
): Promise<void> {
  try {
    await writeAsOwner(context, entity, { id, isDeleted: true, actionDate: deletedDate });
  } catch (error) {
    if (!(error instanceof HttpError && IN_USE_CODES.includes(error.code))) throw error;
  }
}

/**
 * Runs `write` with the deleted customers and products that `payloads` name, and deletes them again
 * unless it has put them in use. A customer returns deactivated, so their deliveries stay stopped.
 */
export async function runBeforeDeletions<Result>(
  context: MemberWriteContext,
  payloads: readonly unknown[],
  write: () => Promise<Result>,
): Promise<Result> {
  const roots = await restoreDeletedRows(context, payloads);
  const customers = roots.filter(({ tableName }) => tableName === 'customers');
  const products = roots.filter(({ tableName }) => tableName === 'products');
  for (const { id, deletedDate } of customers)
    await writeAsOwner(context, 'customer', { id, active: false, actionDate: deletedDate });

  const result = await write();

  // Customers first, since their subscriptions keep a product in use.
  for (const row of customers) await repeatDeletion(context, 'customer', row);
  for (const row of products) await repeatDeletion(context, 'product', row);
  return result;
}
