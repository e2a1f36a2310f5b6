import { groupBy } from '../../../../domain/collections.ts';
import { hasPermission } from '../../../../domain/permissions.ts';
import { toThousandths } from '../../../../domain/quantities.ts';
import type { CustomerValues } from '../cells/rowSchemas.ts';
import type { ParsedRow } from '../tables/parseRows.ts';
import type { CustomerPlanContext } from './context.ts';
import { groupCustomers } from './groupCustomers.ts';
import { matchCustomers } from './matchCustomers.ts';
import { findSoleContainerType, planCustomer, type PlannedCustomer } from './planCustomer.ts';
import { planRepairs, type CustomerRepair } from './planRepairs.ts';
import { askQuantityUnits, type PlannedSubscription } from './planSubscriptions.ts';
import { resolveProducts, type ResolvedProduct } from './resolveProducts.ts';
import { resolveRoutes, type ResolvedRoute } from './resolveRoutes.ts';

/** Everything that confirming a customer file writes. */
export interface CustomerPlan {
  today: string;
  customers: PlannedCustomer[];
  repairs: CustomerRepair[];
  /** The stored and new products that the written rows name. */
  products: ResolvedProduct[];
  routes: ResolvedRoute[];
  stepChanges: { product: ResolvedProduct; quantityStep: number }[];
}

const QUANTITY_STEPS = [1, 0.5, 0.25, 0.1, 0.05];

/** A product's step must reach each imported quantity, unless the file states the step. */
function planStepChanges(
  { member }: CustomerPlanContext,
  subscriptions: readonly PlannedSubscription[],
): CustomerPlan['stepChanges'] {
  if (!hasPermission(member, 'manage_catalogue')) return [];
  const withoutStep = subscriptions.filter(({ row }) => !row.values.quantityStep);
  return [...groupBy(withoutStep, ({ product }) => product)].flatMap(([product, planned]) => {
    const quantities = [
      product.quantityStep,
      ...planned.map(({ subscription }) => subscription.quantity),
    ];
    const quantityStep = [product.quantityStep, ...QUANTITY_STEPS].find((step) =>
      quantities.every((quantity) => toThousandths(quantity) % toThousandths(step) === 0),
    );
    return quantityStep && quantityStep !== product.quantityStep ? { product, quantityStep } : [];
  });
}

export function planCustomerFile(
  context: CustomerPlanContext,
  rows: readonly ParsedRow<CustomerValues>[],
): CustomerPlan {
  const groups = groupCustomers(context, rows);
  const matches = matchCustomers(context, groups);
  const subscribedRows = [...matches].flatMap(([group, { stored }]) =>
    context.historiesByCustomerId.has(stored.id) ? group.rows : [],
  );
  const unroutedRows = groups.flatMap((group) => {
    const stored = matches.get(group)?.stored;
    return stored?.routeId || stored?.formerRoutes.length ? [] : group.rows;
  });
  const productsByRow = resolveProducts(context, rows, new Set(subscribedRows));
  const routesByRow = resolveRoutes(context, unroutedRows);
  askQuantityUnits(context, productsByRow);
  const products = [...new Set(productsByRow.values())];
  const soleContainerType = findSoleContainerType([...context.products, ...products]);
  const resolvedContext = { ...context, productsByRow, routesByRow, soleContainerType };

  const customers = groups
    .filter((group) => !matches.has(group))
    .map((group) => planCustomer(resolvedContext, group));
  const matchedCustomers = [...matches].map(([group, match]) => ({
    ...match,
    planned: planCustomer(resolvedContext, { ...group, id: match.stored.id }),
  }));
  const repairs = planRepairs(context, matchedCustomers);

  const subscriptions = [...customers, ...repairs].flatMap((planned) => planned.subscriptions);
  const usedProductIds = new Set([
    ...customers.flatMap((planned) => planned.rows.map((row) => productsByRow.get(row)?.id)),
    ...subscriptions.map(({ product }) => product.id),
    ...repairs.flatMap(({ ownPrices }) => ownPrices.map(({ productId }) => productId)),
  ]);
  return {
    today: context.today,
    customers,
    repairs,
    products: products.filter(({ id }) => usedProductIds.has(id)),
    routes: [...new Set(routesByRow.values())],
    stepChanges: planStepChanges(context, subscriptions),
  };
}
