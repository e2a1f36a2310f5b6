import type { MemberWriteContext } from '../../../db/contexts.ts';
import { getLastSequence } from '../../../db/rowSource.ts';
import { createPutEffect, createReconciliation, type Change } from '../../../domain/changes.ts';
import { groupBy, sumBy } from '../../../domain/collections.ts';
import { planNewCustomer } from '../../../domain/customer.ts';
import { getEarlierDate } from '../../../domain/dates.ts';
import { ROUTE_DEFAULTS } from '../../../domain/route.ts';
import { buildLineFilter, getFirstTrackedDate } from '../../../domain/subscription.ts';
import { applyChanges } from '../../rounds/index.ts';
import type { CustomerImport, TableSummary } from '../shared/schemas.ts';
import { customerRowSchema, type CustomerValues } from './cells/rowSchemas.ts';
import { planCustomers, type CustomerPlan, type PlannedCustomer } from './plans/planCustomers.ts';
import { planCatalogueChange } from './plans/planPriceList.ts';
import type { PlannedSubscription } from './plans/planSubscriptions.ts';
import { loadCustomerPlanContext } from './repository.ts';
import type { Importer } from './service.ts';

type CustomerSummary = Omit<CustomerImport, keyof TableSummary>;

const SAMPLE_CUSTOMER_COUNT = 3;

function toSampleCustomer({
  customer,
  subscriptions,
}: PlannedCustomer): CustomerSummary['sampleCustomers'][number] {
  const { name, phone, addressLine, openingBalancePaise } = customer;
  return {
    name,
    phone,
    addressLine,
    openingBalancePaise,
    subscriptions: subscriptions.map(
      ({ subscription: { id, customerId, productId, ...terms }, product }) => ({
        ...terms,
        product: { name: product.name, unit: product.unit, packSize: product.packSize },
      }),
    ),
  };
}

function summarizePlan({ customers, newProducts, newRoutes }: CustomerPlan): CustomerSummary {
  return {
    customerCount: customers.length,
    subscriptionCount: sumBy(customers, ({ subscriptions }) => subscriptions.length),
    openingBalanceTotalPaise: sumBy(customers, ({ customer }) => customer.openingBalancePaise),
    depositTotalPaise: sumBy(customers, ({ customer }) => customer.depositPaise),
    newProductNames: newProducts.map((product) => product.name),
    newRouteNames: newRoutes.map((route) => route.name),
    sampleCustomers: customers.slice(0, SAMPLE_CUSTOMER_COUNT).map(toSampleCustomer),
  };
}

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

/** Appends each customer to their route, in the order of `planned`. */
async function planStops(
  context: MemberWriteContext,
  planned: readonly PlannedCustomer[],
): Promise<Change[]> {
  const changes: Change[] = [];
  for (const [routeId, stops] of groupBy(planned, ({ customer }) => customer.routeId ?? null)) {
    const lastSequence = await getLastSequence(context, routeId);
    for (const [index, { customer, ownPrices }] of stops.entries()) {
      changes.push(
        ...planNewCustomer(customer, lastSequence + index + 1, context),
        ...ownPrices.map((price) => createPutEffect('priceVersions', price)),
      );
    }
  }
  return changes;
}

async function applyPlan(
  context: MemberWriteContext,
  { customers, newProducts, newRoutes }: CustomerPlan,
): Promise<void> {
  const { today } = context;
  await applyChanges(context, [
    ...newProducts.flatMap((product) =>
      planCatalogueChange({ product, listPrice: product.listPrice }, today),
    ),
    ...newRoutes.map(({ id, name }) => createPutEffect('routes', { ...ROUTE_DEFAULTS, id, name })),
    ...(await planStops(context, customers)),
    ...planSchedules(
      customers.flatMap(({ subscriptions }) => subscriptions),
      today,
    ),
  ]);
}

export const customerImporter: Importer<CustomerValues, CustomerPlan, CustomerSummary> = {
  kind: 'customers',
  rowSchema: customerRowSchema,
  requiredFields: ['name'],
  createPlan: async (context, { rows, diagnostics }) =>
    planCustomers(await loadCustomerPlanContext(context, diagnostics), rows),
  summarizePlan,
  applyPlan,
};
