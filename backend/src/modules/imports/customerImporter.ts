import type { MemberWriteContext } from '../../db/contexts.ts';
import { sumBy } from '../../domain/collections.ts';
import { addDays, getEarlierDate, getLaterDate } from '../../domain/dates.ts';
import { createCustomers } from '../customers/creationService.ts';
import { savePriceVersions } from '../prices/repository.ts';
import { createSubscriptions, reconcileSubscriptions } from '../subscriptions/service.ts';
import { customerRowSchema, type CustomerValues } from './cells/rowSchemas.ts';
import { type CustomerPlan, planCustomers, type PlannedCustomer } from './plans/planCustomers.ts';
import { getEarliestImportedDate, type PlannedSubscription } from './plans/planSubscriptions.ts';
import {
  insertRoutes,
  insertScheduleChanges,
  loadCustomerPlanContext,
  saveCatalogueChanges,
} from './repository.ts';
import type { CustomerImport, TableSummary } from './schemas.ts';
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

async function saveSubscriptions(
  context: MemberWriteContext,
  planned: readonly PlannedSubscription[],
): Promise<void> {
  const subscriptions = planned.map(({ subscription }) => subscription);
  // Deliveries are created only once the pauses exist, so no paused day is assumed delivered.
  await createSubscriptions(context, subscriptions, addDays(context.today, 1));
  await insertScheduleChanges(context, planned);
  const firstStartDate = subscriptions
    .map(({ startDate }) => startDate)
    .reduce(getEarlierDate, context.today);
  const fromDate = getLaterDate(firstStartDate, getEarliestImportedDate(context.today));
  await reconcileSubscriptions(context, subscriptions, { fromDate, toDate: null });
}

async function applyPlan(
  context: MemberWriteContext,
  { customers, newProducts, newRoutes }: CustomerPlan,
): Promise<void> {
  await saveCatalogueChanges(
    context,
    newProducts.map((product) => ({ product, listPrice: product.listPrice })),
  );
  await insertRoutes(context, newRoutes);
  await createCustomers(
    context,
    customers.map(({ customer }) => customer),
  );
  await savePriceVersions(
    context,
    customers.flatMap(({ ownPrices }) => ownPrices),
  );
  await saveSubscriptions(
    context,
    customers.flatMap(({ subscriptions }) => subscriptions),
  );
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
