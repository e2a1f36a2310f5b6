import { eq } from 'drizzle-orm';
import { isAnyOf } from '../../../db/bulk.ts';
import type { MemberWriteContext } from '../../../db/contexts.ts';
import { saveLatestEdits } from '../../../db/latestEdits.ts';
import { getLastSequence } from '../../../db/rowSource.ts';
import { tombstones, type UndoPlan } from '../../../db/schema/index.ts';
import {
  createPatchEffect,
  createPutEffect,
  createReconciliation,
  createRouteReconciliation,
  type Change,
  type Effect,
} from '../../../domain/changes.ts';
import { splitIntoBatches } from '../../../domain/collections.ts';
import { planNewCustomer } from '../../../domain/customer.ts';
import { getEarlierDate } from '../../../domain/dates.ts';
import { listImportedKeys } from '../../../domain/editParts.ts';
import { planOpeningEntries } from '../../../domain/openingEntries.ts';
import { ROUTE_DEFAULTS } from '../../../domain/route.ts';
import { moveToRoute } from '../../../domain/routeHistory.ts';
import { buildLineFilter, getFirstTrackedDate } from '../../../domain/subscription.ts';
import { hasFields } from '../../../domain/writes.ts';
import { applyChanges } from '../../rounds/index.ts';
import { customerRowSchema, type CustomerValues } from './cells/rowSchemas.ts';
import { summarizeCustomerPlan, type CustomerSummary } from './customerSummary.ts';
import type { Importer } from './importer.ts';
import { planCustomerFile, type CustomerPlan } from './plans/planCustomerFile.ts';
import { planCatalogueChange } from './plans/planPriceList.ts';
import type { PlannedSubscription } from './plans/planSubscriptions.ts';
import { loadCustomerPlanContext } from './repository.ts';
import { invertChanges } from './undo/invertChanges.ts';
import { deleteBusinessRows } from './undo/repository.ts';

type CustomerBatch = Pick<CustomerPlan, 'customers' | 'repairs' | 'today'>;

/** Bounds the memory that the changes, their statements and their deliveries need. */
const CUSTOMERS_PER_BATCH = 1000;

function planSchedules(planned: readonly PlannedSubscription[], today: string): Change[] {
  const subscriptions = planned.map(({ subscription }) => subscription);
  const fromDate = subscriptions.map(getFirstTrackedDate).reduce(getEarlierDate, today);
  return [
    ...planned.flatMap(({ subscription, pauses, versions }) => [
      createPutEffect('subscriptions', subscription),
      ...pauses.map((pause) => createPutEffect('pauses', pause)),
      ...versions.map((version) => createPutEffect('subscriptionVersions', version)),
    ]),
    createReconciliation(buildLineFilter(subscriptions), fromDate),
  ];
}

/** A customer who gets a route joins its end, in the file's order. */
async function planCustomerRows(
  context: MemberWriteContext,
  { customers, repairs, today }: CustomerBatch,
): Promise<Change[]> {
  const lastSequences = new Map<string | null, number>();
  async function reserveSequence(routeId: string | null): Promise<number> {
    const sequence = (lastSequences.get(routeId) ?? (await getLastSequence(context, routeId))) + 1;
    lastSequences.set(routeId, sequence);
    return sequence;
  }

  const changes: Change[] = [];
  for (const { stored, fields, openingValues } of repairs) {
    const { routeId } = fields;
    const position = routeId
      ? moveToRoute(stored, { routeId, sequence: await reserveSequence(routeId) }, today)
      : {};
    if (hasFields(fields))
      changes.push(createPatchEffect('customers', stored.id, { ...fields, ...position }));
    changes.push(...planOpeningEntries({ ...openingValues, id: stored.id }, today));
  }
  for (const { customer } of customers) {
    changes.push(...planNewCustomer(customer, await reserveSequence(customer.routeId), context));
  }
  return changes;
}

function planRouteChanges({ repairs, today }: CustomerBatch): Change[] {
  const moved = repairs.filter(({ fields }) => fields.routeId);
  if (moved.length === 0) return [];
  return [
    {
      kind: 'resyncRoutes',
      routeIds: [...new Set(moved.map(({ fields }) => fields.routeId ?? null))],
    },
    createRouteReconciliation({ customerIds: moved.map(({ stored }) => stored.id) }, today),
  ];
}

async function planBatch(context: MemberWriteContext, batch: CustomerBatch): Promise<Change[]> {
  const allCustomers = [...batch.customers, ...batch.repairs];
  return [
    ...(await planCustomerRows(context, batch)),
    ...allCustomers
      .flatMap(({ ownPrices }) => ownPrices)
      .map((price) => createPutEffect('priceVersions', price)),
    ...planRouteChanges(batch),
    ...planSchedules(
      allCustomers.flatMap(({ subscriptions }) => subscriptions),
      batch.today,
    ),
  ];
}

function listBatches({ customers, repairs, today }: CustomerPlan): CustomerBatch[] {
  return [
    ...splitIntoBatches(repairs, CUSTOMERS_PER_BATCH).map((batch) => ({
      customers: [],
      repairs: batch,
      today,
    })),
    ...splitIntoBatches(customers, CUSTOMERS_PER_BATCH).map((batch) => ({
      customers: batch,
      repairs: [],
      today,
    })),
  ];
}

/** Returns the effects that undo `changes`. */
async function saveImportedChanges(
  context: MemberWriteContext,
  changes: readonly Change[],
): Promise<Effect[]> {
  const effects = await invertChanges(context, changes);
  await applyChanges(context, changes);
  await saveLatestEdits(context, listImportedKeys(changes, context.today));
  return effects;
}

async function applyPlan(context: MemberWriteContext, plan: CustomerPlan): Promise<UndoPlan> {
  const { customers, repairs, stepChanges, today } = plan;
  const newProducts = plan.products.filter(({ isNew }) => isNew);
  const newRoutes = plan.routes.filter(({ isNew }) => isNew);
  const newCustomerIds = customers.map(({ customer }) => customer.id);
  // Ids are derived from the file, so a customer who was deleted returns under the same one.
  await deleteBusinessRows(
    context,
    tombstones,
    eq(tombstones.tableName, 'customers'),
    isAnyOf(tombstones.id, newCustomerIds),
  );
  const effects = await saveImportedChanges(context, [
    ...newProducts.flatMap((product) =>
      planCatalogueChange({ product, listPrice: product.listPrice }, today),
    ),
    ...stepChanges.map(({ product, quantityStep }) =>
      createPatchEffect('products', product.id, { quantityStep }),
    ),
    ...newRoutes.map(({ id, name }) => createPutEffect('routes', { ...ROUTE_DEFAULTS, id, name })),
  ]);
  for (const batch of listBatches(plan)) {
    effects.push(...(await saveImportedChanges(context, await planBatch(context, batch))));
  }
  return {
    // A route is deleted by its own write, which also removes it from members.
    effects: effects.filter(({ table }) => table !== 'routes'),
    routeChanges: planRouteChanges(plan),
    customerIds: [...newCustomerIds, ...repairs.map(({ stored }) => stored.id)],
    productIds: newProducts.map(({ id }) => id),
    newRouteIds: newRoutes.map(({ id }) => id),
  };
}

export const customerImporter: Importer<CustomerValues, CustomerPlan, CustomerSummary> = {
  kind: 'customers',
  rowSchema: customerRowSchema,
  requiredFields: ['name'],
  createPlan: async (context, { rows, diagnostics }) =>
    planCustomerFile(await loadCustomerPlanContext(context, diagnostics), rows),
  summarizePlan: summarizeCustomerPlan,
  countChanges: ({ customers, repairs }) => customers.length + repairs.length,
  applyPlan,
};
