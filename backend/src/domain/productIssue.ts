import { z } from 'zod';
import { createDeleteEffect, createPutEffect, createReconciliation } from './changes.ts';
import { loadProductSubscriptions } from './commitments.ts';
import { isDateLocked } from './customer.ts';
import { getProductIssueId } from './derivedIds.ts';
import { dateField, idField } from './fields.ts';
import { HttpError } from './httpError.ts';
import { requirePermission, requireRouteAccess } from './permissions.ts';
import { buildLineFilter, type Subscription } from './subscription.ts';
import { isIssuePattern } from './terms.ts';
import {
  createRowLookup,
  loadRow,
  type Author,
  type RowSource,
  type WriteDefinition,
  type WritePlan,
} from './writes.ts';

const keyFields = { productId: idField, deliveryDate: dateField };

export const productIssueSchema = z
  .object({ id: idField, ...keyFields })
  .describe("One issue of a periodical. The product's `issue` subscriptions are due on its date.")
  .meta({ id: 'ProductIssue' });
export type ProductIssue = z.infer<typeof productIssueSchema>;

export function buildProductIssue(productId: string, deliveryDate: string): ProductIssue {
  return { id: getProductIssueId(productId, deliveryDate), productId, deliveryDate };
}

const productIssuePayloadSchema = z
  .strictObject({
    ...keyFields,
    previousDeliveryDate: dateField
      .optional()
      .describe('Moves the issue of this date to `deliveryDate`. Ignored with `isDeleted`.'),
    isDeleted: z.boolean().optional(),
  })
  .describe('A product has at most one issue on a date, so a repeated item changes nothing.');
type IssuePayload = z.output<typeof productIssuePayloadSchema>;

interface IssueRows {
  /** The product's subscriptions that have the `issue` pattern on some date. */
  subscriptions: Subscription[];
  /** Null unless the payload moves an issue. */
  moved: (ProductIssue & { isDelivered: boolean }) | null;
}

async function listIssueSubscriptions(
  source: RowSource,
  productId: string,
): Promise<Subscription[]> {
  const { subscriptions, versions } = await loadProductSubscriptions(source, productId);
  const changedIds = new Set(versions.filter(isIssuePattern).map((row) => row.subscriptionId));
  return subscriptions.filter((row) => isIssuePattern(row) || changedIds.has(row.id));
}

/** True if the issue has a delivery that no schedule change withdraws: marked by a person, or billed. */
async function isIssueDelivered(
  source: RowSource,
  { productId, deliveryDate: date }: ProductIssue,
  subscriptions: readonly Subscription[],
): Promise<boolean> {
  const subscriptionIds = new Set<string | null>(subscriptions.map(({ id }) => id));
  const getCustomer = createRowLookup('customers', await source.listRows('customers', {}));
  const lines = await source.listRows('deliveries', { productId, date, status: 'delivered' });
  return lines
    .filter((line) => subscriptionIds.has(line.subscriptionId))
    .some(
      ({ markSource, customerId }) =>
        markSource !== 'assumed' || isDateLocked(getCustomer(customerId).lockedThroughDates, date),
    );
}

/** Returns null for the move of an issue that another phone has already moved or deleted. */
async function loadIssueRows(
  source: RowSource,
  { productId, deliveryDate, previousDeliveryDate = deliveryDate, isDeleted }: IssuePayload,
): Promise<IssueRows | null> {
  await loadRow(source, 'products', productId);
  const subscriptions = await listIssueSubscriptions(source, productId);
  if (isDeleted || previousDeliveryDate === deliveryDate) return { subscriptions, moved: null };
  const issue = await source.findRow(
    'productIssues',
    getProductIssueId(productId, previousDeliveryDate),
  );
  if (!issue) return null;
  const isDelivered = await isIssueDelivered(source, issue, subscriptions);
  return { subscriptions, moved: { ...issue, isDelivered } };
}

function planIssue(
  rows: IssueRows | null,
  { productId, deliveryDate, isDeleted }: IssuePayload,
  { member }: Author,
): WritePlan {
  requireRouteAccess(member, null);
  if (!rows) return 'superseded';
  const { subscriptions, moved } = rows;
  if (moved?.isDelivered) {
    const message = `the issue of ${moved.deliveryDate} has deliveries, which a move would repeat`;
    throw new HttpError(409, 'ISSUE_DELIVERED', message);
  }
  const issue = buildProductIssue(productId, deliveryDate);
  const movedIssues = moved ? [moved] : [];
  return [
    ...movedIssues.map(({ id }) => createDeleteEffect('productIssues', id)),
    isDeleted
      ? createDeleteEffect('productIssues', issue.id)
      : createPutEffect('productIssues', issue),
    ...[...movedIssues, issue].map(({ deliveryDate: date }) =>
      createReconciliation(buildLineFilter(subscriptions), date, date),
    ),
  ];
}

export const productIssueWrite = {
  payloadSchema: productIssuePayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_subscriptions'),
  loadRows: loadIssueRows,
  planChanges: planIssue,
} satisfies WriteDefinition<IssuePayload, IssueRows | null>;
