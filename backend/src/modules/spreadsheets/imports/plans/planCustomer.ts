import { z } from 'zod';

import { groupBy } from '../../../../domain/collections.ts';
import { CUSTOMER_DEFAULTS, type NewCustomer } from '../../../../domain/customer.ts';
import { getEarlierDate } from '../../../../domain/dates.ts';
import { CONTAINER_TYPES, type ContainerType } from '../../../../domain/enums.ts';
import { noteField, shortTextField, signedAmountPaiseField } from '../../../../domain/fields.ts';
import { createPriceVersion } from '../../../../domain/priceEdits.ts';
import type { PriceVersion } from '../../../../domain/priceVersion.ts';
import type { Product } from '../../../../domain/product.ts';
import { isSamePrice } from '../cells/amounts.ts';
import { combinePriceChanges, type PriceChange, type PriceTerms } from '../cells/ownPrices.ts';
import { isTruncatedNumber } from '../cells/phones.ts';
import { findColumn, reportError, reportIssues, reportWarning } from '../tables/diagnostics.ts';
import type { ParsedRow } from '../tables/parseRows.ts';
import type { CustomerPlanContext } from './context.ts';
import type { CustomerRows } from './groupCustomers.ts';
import { listCells, mergeCells, mergeField, mergeOpeningValue } from './mergeValues.ts';
import { toPackPrice } from './packaging.ts';
import { planSubscriptions, type PlannedSubscription } from './planSubscriptions.ts';
import type { ResolvedProduct } from './resolveProducts.ts';
import type { ResolvedRoute } from './resolveRoutes.ts';

type CustomerFields = Required<Omit<NewCustomer, 'afterCustomerId' | 'isDeleted' | 'actionDate'>>;

export interface PlannedCustomer {
  customer: CustomerFields;
  subscriptions: PlannedSubscription[];
  ownPrices: PriceVersion[];
  rows: CustomerRows['rows'];
}

interface ResolvedContext extends CustomerPlanContext {
  productsByRow: ReadonlyMap<ParsedRow, ResolvedProduct>;
  routesByRow: ReadonlyMap<ParsedRow, ResolvedRoute>;
  /** Set when the business uses exactly one container type. */
  soleContainerType: ContainerType | null;
}

const HELD_COUNT_COLUMNS = { bottle: 'bottles', can: 'cans', crate: 'crates' } as const;

/** These values combine several cells, so they can exceed a limit that each cell keeps. */
const combinedValuesSchema = z.object({
  building: shortTextField.nullable(),
  notes: noteField.nullable(),
  openingDue: signedAmountPaiseField,
});

export function findSoleContainerType(
  products: readonly (Product | undefined)[],
): ContainerType | null {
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

/** The part of a phone cell that is not the customer's mobile number is kept in their notes. */
function mergeNotes({ diagnostics }: ResolvedContext, rows: readonly ParsedRow[]): string | null {
  const lines = new Set([mergeField(diagnostics, rows, 'notes')]);
  for (const row of rows) {
    const text = row.values.phone?.otherText;
    if (text)
      reportWarning(
        diagnostics,
        isTruncatedNumber(text) ? 'PHONE_TRUNCATED' : 'PHONE_IN_NOTES',
        row,
      );
    lines.add(text);
  }
  return [...lines].filter(Boolean).join('\n') || null;
}

function buildCustomer(
  context: ResolvedContext,
  { id, contact, rows }: CustomerRows,
): CustomerFields {
  const { diagnostics, routesByRow } = context;
  const routeCells = listCells(rows, 'route').map((cell) => ({
    ...cell,
    value: routesByRow.get(cell.row)?.id,
  }));
  return {
    id,
    ...contact,
    deliveryInstruction:
      mergeField(diagnostics, rows, 'deliveryInstruction') ?? CUSTOMER_DEFAULTS.deliveryInstruction,
    landmark: mergeField(diagnostics, rows, 'landmark') ?? CUSTOMER_DEFAULTS.landmark,
    routeId: mergeCells(diagnostics, routeCells) ?? CUSTOMER_DEFAULTS.routeId,
    notes: mergeNotes(context, rows),
    billingCycle: mergeField(diagnostics, rows, 'billingCycle') ?? CUSTOMER_DEFAULTS.billingCycle,
    language: mergeField(diagnostics, rows, 'language') ?? CUSTOMER_DEFAULTS.language,
    gstin: mergeField(diagnostics, rows, 'gstin') ?? CUSTOMER_DEFAULTS.gstin,
    monthlyChargePaise:
      mergeField(diagnostics, rows, 'monthlyCharge') ?? CUSTOMER_DEFAULTS.monthlyChargePaise,
    active: mergeField(diagnostics, rows, 'active') ?? CUSTOMER_DEFAULTS.active,
    openingBalancePaise:
      mergeOpeningValue(diagnostics, listCells(rows, 'openingDue')) -
      mergeOpeningValue(diagnostics, listCells(rows, 'advance')),
    depositPaise: mergeOpeningValue(diagnostics, listCells(rows, 'deposit')),
    openingContainers: mergeContainers(context, rows),
  };
}

/** A register has a rate on every row. Where it repeats the list price, the list price applies. */
function isListPrice(terms: PriceTerms, { listPrice }: ResolvedProduct): boolean {
  const { pricePaise = null, weekdayPricesPaise, discountPaise = null } = terms;
  const { monthlyPricePaise = null, monthlyDiscountPaise = null } = terms;
  if (discountPaise !== null || monthlyDiscountPaise !== null) return false;
  const hasListRate = monthlyPricePaise === (listPrice.monthlyPricePaise ?? null);
  if (pricePaise === null) return hasListRate || monthlyPricePaise === null;
  if (!hasListRate) return false;
  return weekdayPricesPaise
    ? isSamePrice({ ...listPrice, pricePaise, weekdayPricesPaise }, listPrice)
    : pricePaise === listPrice.pricePaise;
}

function planOwnPrices(
  { diagnostics, productsByRow, today }: ResolvedContext,
  { id, rows }: CustomerRows,
): PriceVersion[] {
  return [...groupBy(rows, (row) => productsByRow.get(row))].flatMap(([product, productRows]) => {
    if (!product) return [];
    const [row] = productRows;
    const toVersion = (change: PriceChange): PriceVersion =>
      createPriceVersion({ ...change, productId: product.id, customerId: id });
    const changes = mergeField(diagnostics, productRows, 'ownPriceChanges') ?? [];
    const value = mergeField(diagnostics, productRows, 'ownPrice');
    const ownPrice = value && toPackPrice(diagnostics, { row, field: 'ownPrice', value }, product);
    // An export leaves Own price blank where the list price applies.
    const isExported = Boolean(row.values.customerCode && findColumn(row, 'ownPriceChanges'));
    if (!ownPrice || (isListPrice(ownPrice, product) && !isExported)) return changes.map(toVersion);
    const effectiveFrom = productRows
      .map(({ values }) => values.startDate ?? today)
      .reduce(getEarlierDate, today);
    return combinePriceChanges({ ...ownPrice, effectiveFrom }, changes).map(toVersion);
  });
}

export function planCustomer(
  context: ResolvedContext,
  customerRows: CustomerRows,
): PlannedCustomer {
  const { diagnostics, productsByRow } = context;
  const customer = buildCustomer(context, customerRows);
  const { rows } = customerRows;
  const { error } = combinedValuesSchema.safeParse({
    ...customer,
    openingDue: customer.openingBalancePaise,
  });
  if (error) reportIssues(diagnostics, rows[0], error);
  const subscriptions = planSubscriptions(context, customerRows, productsByRow);
  if (!customer.active) {
    for (const { row } of subscriptions)
      reportError(diagnostics, 'CUSTOMER_INACTIVE', row, 'product');
  }
  // A section heading or a footnote in the name column looks like this.
  const hasNameOnly = rows.every((row) => Object.keys(row.texts).length === 1);
  if (hasNameOnly) reportWarning(diagnostics, 'NAME_ONLY', rows[0]);
  return { customer, subscriptions, ownPrices: planOwnPrices(context, customerRows), rows };
}
