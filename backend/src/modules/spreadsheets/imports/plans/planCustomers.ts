import { groupBy } from '../../../../domain/collections.ts';
import { CUSTOMER_DEFAULTS, type NewCustomer } from '../../../../domain/customer.ts';
import { getEarlierDate } from '../../../../domain/dates.ts';
import { CONTAINER_TYPES, type ContainerType } from '../../../../domain/enums.ts';
import type { PriceVersion } from '../../../../domain/priceVersion.ts';
import type { Product } from '../../../../domain/product.ts';
import { isSamePrice } from '../cells/amounts.ts';
import type { CustomerValues } from '../cells/rowSchemas.ts';
import { mapInSlices } from '../../shared/mapInSlices.ts';
import { reportError, reportWarning } from '../tables/diagnostics.ts';
import type { ParsedRow } from '../tables/parseRows.ts';
import type { CustomerPlanContext } from './context.ts';
import { groupNewCustomers, type CustomerRows } from './groupNewCustomers.ts';
import { listCells, mergeCells, mergeField, mergeOpeningValue } from './mergeValues.ts';
import { buildPriceVersion } from './planPriceList.ts';
import { planSubscriptions, type PlannedSubscription } from './planSubscriptions.ts';
import { resolveProducts, type ResolvedProduct } from './resolveProducts.ts';
import { resolveRoutes, type ResolvedRoute } from './resolveRoutes.ts';

type CustomerFields = Required<Omit<NewCustomer, 'afterCustomerId' | 'isDeleted' | 'actionDate'>>;

export interface PlannedCustomer {
  customer: CustomerFields;
  subscriptions: PlannedSubscription[];
  ownPrices: PriceVersion[];
}

/** Every row that confirming a customer file inserts. */
export interface CustomerPlan {
  customers: PlannedCustomer[];
  newProducts: ResolvedProduct[];
  newRoutes: ResolvedRoute[];
}

interface ResolvedContext extends CustomerPlanContext {
  productsByRow: ReadonlyMap<ParsedRow, ResolvedProduct>;
  routesByRow: ReadonlyMap<ParsedRow, ResolvedRoute>;
  /** Set when the business uses exactly one container type. */
  soleContainerType: ContainerType | null;
}

const HELD_COUNT_COLUMNS = { bottle: 'bottles', can: 'cans', crate: 'crates' } as const;

function findSoleContainerType(products: readonly (Product | undefined)[]): ContainerType | null {
  const [type, otherType] = CONTAINER_TYPES.filter((candidate) =>
    products.some((product) => product?.returnableType === candidate),
  );
  return type && !otherType ? type : null;
}

/** A plain "Containers held" count takes its type from the row's product. */
function mergeContainers(
  { diagnostics, productsByRow, soleContainerType }: ResolvedContext,
  rows: readonly ParsedRow[],
): CustomerFields['openingContainers'] {
  const cellsByType = groupBy(
    listCells(rows, 'containers').filter((cell) => cell.value),
    ({ row }) => findSoleContainerType([productsByRow.get(row)]) ?? soleContainerType,
  );
  for (const { row } of cellsByType.get(null) ?? [])
    reportError(diagnostics, 'CONTAINER_TYPE_AMBIGUOUS', row, 'containers');
  return Object.fromEntries(
    CONTAINER_TYPES.map((type) => [
      type,
      mergeOpeningValue(diagnostics, [
        ...listCells(rows, HELD_COUNT_COLUMNS[type]),
        ...(cellsByType.get(type) ?? []),
      ]),
    ]),
  );
}

function buildCustomer(context: ResolvedContext, { id, rows }: CustomerRows): CustomerFields {
  const { diagnostics, routesByRow } = context;
  const { name, phone, address } = rows[0].values;
  const routeCells = listCells(rows, 'route').map((cell) => ({
    ...cell,
    value: routesByRow.get(cell.row)?.id,
  }));
  return {
    id,
    name,
    phone: phone ?? CUSTOMER_DEFAULTS.phone,
    addressLine: address ?? CUSTOMER_DEFAULTS.addressLine,
    building: null,
    flat: null,
    deliveryInstruction: null,
    landmark: mergeField(diagnostics, rows, 'landmark') ?? CUSTOMER_DEFAULTS.landmark,
    routeId: mergeCells(diagnostics, routeCells) ?? CUSTOMER_DEFAULTS.routeId,
    notes: mergeField(diagnostics, rows, 'notes') ?? CUSTOMER_DEFAULTS.notes,
    language: mergeField(diagnostics, rows, 'language') ?? CUSTOMER_DEFAULTS.language,
    gstin: mergeField(diagnostics, rows, 'gstin') ?? CUSTOMER_DEFAULTS.gstin,
    monthlyChargePaise:
      mergeField(diagnostics, rows, 'monthlyCharge') ?? CUSTOMER_DEFAULTS.monthlyChargePaise,
    active: mergeField(diagnostics, rows, 'active') ?? CUSTOMER_DEFAULTS.active,
    openingBalancePaise: mergeOpeningValue(diagnostics, listCells(rows, 'openingDue')),
    depositPaise: mergeOpeningValue(diagnostics, listCells(rows, 'deposit')),
    openingContainers: mergeContainers(context, rows),
  };
}

/** A register has a rate on every row. Where it equals the list price, the list price applies. */
function planOwnPrices(
  { diagnostics, productsByRow, today }: ResolvedContext,
  { id, rows }: CustomerRows,
): PriceVersion[] {
  return [...groupBy(rows, (row) => productsByRow.get(row))].flatMap(([product, productRows]) => {
    const ownPrice = product && mergeField(diagnostics, productRows, 'ownPrice');
    if (!ownPrice || isSamePrice(ownPrice, product.listPrice)) return [];
    const effectiveFrom = productRows
      .map((row) => row.values.startDate ?? today)
      .reduce(getEarlierDate, today);
    return buildPriceVersion({ productId: product.id, customerId: id, effectiveFrom }, ownPrice);
  });
}

function planCustomer(context: ResolvedContext, customerRows: CustomerRows): PlannedCustomer {
  const { diagnostics, productsByRow } = context;
  const customer = buildCustomer(context, customerRows);
  const subscriptions = planSubscriptions(context, customerRows, productsByRow);
  if (!customer.active) {
    for (const { row } of subscriptions)
      reportError(diagnostics, 'CUSTOMER_INACTIVE', row, 'product');
  }
  // A section heading or a footnote in the name column looks like this.
  const hasNameOnly = customerRows.rows.every((row) => Object.keys(row.texts).length === 1);
  if (hasNameOnly) reportWarning(diagnostics, 'NAME_ONLY', customerRows.rows[0]);
  return { customer, subscriptions, ownPrices: planOwnPrices(context, customerRows) };
}

export async function planCustomers(
  context: CustomerPlanContext,
  rows: readonly ParsedRow<CustomerValues>[],
): Promise<CustomerPlan> {
  const newCustomers = await groupNewCustomers(context, rows);
  const newRows = newCustomers.flatMap((customer) => customer.rows);
  const productsByRow = resolveProducts(context, newRows);
  const routesByRow = resolveRoutes(context, newRows);
  const newProducts = [...new Set(productsByRow.values())].filter((product) => product.isNew);
  const newRoutes = [...new Set(routesByRow.values())].filter((route) => route.isNew);
  const soleContainerType = findSoleContainerType([...context.products, ...newProducts]);
  const resolvedContext = { ...context, productsByRow, routesByRow, soleContainerType };
  return {
    customers: await mapInSlices(newCustomers, (customer) =>
      planCustomer(resolvedContext, customer),
    ),
    newProducts,
    newRoutes,
  };
}
