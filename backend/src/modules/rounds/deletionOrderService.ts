import type { MemberWriteContext, WriteContext } from '../../db/contexts.ts';
import { createRowSource, planServerWrite } from '../../db/rowSource.ts';
import { loadCommitments, planCancellation } from '../../domain/commitments.ts';
import { getEarlierDate } from '../../domain/dates.ts';
import { HttpError } from '../../domain/httpError.ts';
import { getFirstTrackedDate } from '../../domain/subscription.ts';
import { listDeactivatedProducts } from './deactivationRepository.ts';
import { restoreDeletedRows } from './deletedRowService.ts';
import { reconcileDeliveries } from './reconciliationService.ts';
import { writeChanges } from './writeService.ts';

const IN_USE_CODES = ['CUSTOMER_IN_USE', 'PRODUCT_IN_USE'];

/** A product can have been deactivated while the customer was deleted. */
async function cancelDeactivatedProducts(context: WriteContext, customerId: string): Promise<void> {
  for (const { productId, date } of await listDeactivatedProducts(context)) {
    const commitments = await loadCommitments(createRowSource(context), { customerId });
    const orders = commitments.orders.filter((order) => order.productId === productId);
    await writeChanges(context, planCancellation({ ...commitments, productId, orders }, date));
  }
}

async function generateMissedLines(context: WriteContext, customerId: string): Promise<void> {
  const subscriptions = await createRowSource(context).listRows('subscriptions', { customerId });
  const fromDate = subscriptions.map(getFirstTrackedDate).reduce(getEarlierDate, context.today);
  await reconcileDeliveries(context, { customerIds: [customerId] }, { fromDate, toDate: null });
}

/** Returns false, and writes nothing, if the row is now in use. */
async function repeatDeletion(
  context: MemberWriteContext,
  entity: 'customer' | 'product',
  id: string,
): Promise<boolean> {
  // The deletion was authorized when it first applied.
  const author = { ...context, member: { ...context.member, role: 'owner' } } as const;
  try {
    const plan = await planServerWrite(author, entity, { id, isDeleted: true });
    if (plan !== 'superseded') await writeChanges(context, plan);
    return true;
  } catch (error) {
    if (error instanceof HttpError && IN_USE_CODES.includes(error.code)) return false;
    throw error;
  }
}

/**
 * Runs `write` as if it had arrived before the deletion of the customers and products that
 * `payloads` name: they are restored, and deleted again unless `write` has put them in use.
 */
export async function runBeforeDeletions<Result>(
  context: MemberWriteContext,
  payloads: readonly unknown[],
  write: () => Promise<Result>,
): Promise<Result> {
  const roots = await restoreDeletedRows(context, payloads);
  const customers = roots.filter(({ tableName }) => tableName === 'customers');
  for (const { id } of customers) await cancelDeactivatedProducts(context, id);

  const result = await write();

  // Customers first, since their subscriptions keep a product in use.
  for (const { id } of customers) {
    if (!(await repeatDeletion(context, 'customer', id))) await generateMissedLines(context, id);
  }
  for (const { id } of roots.filter(({ tableName }) => tableName === 'products'))
    await repeatDeletion(context, 'product', id);
  return result;
}
