import type { ReadContext } from '../../../db/contexts.ts';
import * as tables from '../../../db/schema/index.ts';
import { groupBy, indexById } from '../../../domain/collections.ts';
import { addDays, getLaterDate, isDateInRange, sortVersions } from '../../../domain/dates.ts';
import type { Language } from '../../../domain/enums.ts';
import { IMPORT_FIELDS, type ImportField } from '../../../domain/importFields.ts';
import { listLaterVersions } from '../../../domain/priceEdits.ts';
import {
  buildPriceIndex,
  findListVersion,
  findOwnVersion,
  type PriceIndex,
} from '../../../domain/prices.ts';
import type { PriceVersion } from '../../../domain/priceVersion.ts';
import type { Product } from '../../../domain/product.ts';
import {
  getNextCycleDate,
  getSubscriptionStatus,
  type Schedule,
} from '../../../domain/schedule.ts';
import { getTermsInForce, listTermsPeriods, type TermsPeriod } from '../../../domain/terms.ts';
import { loadSchedules } from '../../customers/index.ts';
import { formatPriceCell, toPrice } from '../imports/cells/amounts.ts';
import { formatOwnPriceCell, formatPriceChangesCell } from '../imports/cells/ownPrices.ts';
import {
  formatPausesCell,
  formatQuantityChangesCell,
  formatRecurrenceCell,
} from '../imports/cells/schedules.ts';
import {
  BILLING_CYCLE_WORDS,
  BOOLEAN_WORDS,
  CONTAINER_WORDS,
  LANGUAGE_WORDS,
  PATTERN_WORDS,
  SHIFT_WORDS,
  UNIT_WORDS,
} from '../imports/cells/vocabulary.ts';
import { getEarliestImportedDate } from '../imports/plans/planSubscriptions.ts';
import { listBusinessRows } from '../imports/repository.ts';
import { defineImportColumns, IMPORT_SHEET_TITLES, type ImportableRow } from './importColumns.ts';
import { listCustomersInStopOrder, type CustomerRecord } from './repository.ts';
import type { ExportOptions } from './schemas.ts';
import type { SheetDefinition } from './workbookWriter.ts';

// This sheet imports into another business, so each row also describes its product.

interface CellContext {
  today: string;
  language: Language;
  prices: PriceIndex;
  /** The key null has the list prices. */
  pricesByCustomerId: ReadonlyMap<string | null, readonly PriceVersion[]>;
}

/** Other columns hold these: one for each container type, the building, the opening due and the prices. */
const OMITTED_FIELDS: readonly ImportField[] = ['containers', 'wing', 'advance', 'monthlyPrice'];
const FIELDS = IMPORT_FIELDS.customers.filter((field) => !OMITTED_FIELDS.includes(field));

function buildIdentityCells(customer: CustomerRecord, customerIndex: number): ImportableRow {
  return {
    name: customer.name,
    phone: customer.phone,
    address: customer.addressLine,
    building: customer.building,
    flat: customer.flat,
    route: customer.routeName,
    // The code keeps two customers with the same name, phone and address apart.
    customerCode: `C${customerIndex + 1}`,
  };
}

/** These go on the customer's first row only, so that the balance columns can be summed. */
function buildAccountCells(customer: CustomerRecord, { language }: CellContext): ImportableRow {
  return {
    landmark: customer.landmark,
    openingDue: customer.balancePaise,
    deposit: customer.depositPaise,
    bottles: customer.bottleCount,
    cans: customer.canCount,
    crates: customer.crateCount,
    deliveryInstruction: customer.deliveryInstruction,
    notes: customer.notes,
    language: customer.language && LANGUAGE_WORDS.format(customer.language, language),
    gstin: customer.gstin,
    monthlyCharge: customer.monthlyChargePaise,
    billingCycle: BILLING_CYCLE_WORDS.format(customer.billingCycle, language),
    active: BOOLEAN_WORDS.format(customer.active, language),
  };
}

function buildProductCells(
  product: Product,
  customerId: string,
  { today, language, prices, pricesByCustomerId }: CellContext,
): ImportableRow {
  const listVersion = findListVersion(prices, product.id, today);
  const ownVersion = findOwnVersion(prices, { productId: product.id, customerId, date: today });
  const formatLaterPrices = (ownerId: string | null): string => {
    const key = { productId: product.id, customerId: ownerId, effectiveFrom: today };
    return formatPriceChangesCell(
      listLaterVersions(pricesByCustomerId.get(ownerId) ?? [], key),
      language,
    );
  };
  return {
    product: product.name,
    ownPrice: ownVersion ? formatOwnPriceCell(ownVersion, language) : null,
    ownPriceChanges: formatLaterPrices(customerId),
    listPriceChanges: formatLaterPrices(null),
    category: product.category,
    packSize: product.packSize,
    unit: UNIT_WORDS.format(product.unit, language),
    listPrice: formatPriceCell(toPrice(listVersion), language),
    containerType: CONTAINER_WORDS.format(product.returnableType, language),
    quantityStep: product.quantityStep,
    tracksStock: BOOLEAN_WORDS.format(product.tracksStock, language),
    hsnCode: product.hsnCode,
    gstRate: product.gstRatePercent,
  };
}

/** An import counts alternate days and intervals from a row's start date. */
function getRowStartDate(period: TermsPeriod): string {
  return getNextCycleDate(period, period.fromDate);
}

/** Keeps the pauses and quantity changes that affect the deliveries an import would create. */
function buildScheduleCells(
  schedule: Schedule,
  period: TermsPeriod,
  { today, language }: CellContext,
): ImportableRow {
  const firstDate = getLaterDate(period.fromDate, getEarliestImportedDate(today));
  const changes = sortVersions(schedule.versions)
    .filter(({ effectiveFrom }) =>
      isDateInRange(effectiveFrom, addDays(firstDate, 1), period.toDate),
    )
    .flatMap(({ effectiveFrom, quantity }) => (quantity ? { effectiveFrom, quantity } : []));
  return {
    quantity: getTermsInForce(schedule, firstDate).quantity,
    pattern: formatRecurrenceCell(period, language),
    shift: SHIFT_WORDS.format(period.shift, language),
    startDate: period.fromDate,
    endDate: period.toDate,
    pauses: formatPausesCell(
      schedule.pauses.toSorted((first, second) => first.fromDate.localeCompare(second.fromDate)),
    ),
    quantityChanges: formatQuantityChangesCell(changes),
  };
}

/** A row has one product, pattern and shift, so a change of one of them starts another row. */
function listRowPeriods(schedule: Schedule, today: string): TermsPeriod[] {
  return listTermsPeriods(
    schedule,
    ['productId', 'pattern', 'shift'],
    schedule.subscription.startDate,
  )
    .map((period) => ({ ...period, fromDate: getRowStartDate(period) }))
    .filter(({ fromDate, toDate }) => toDate === null || toDate >= getLaterDate(fromDate, today));
}

async function loadRunningSchedules(context: ReadContext): Promise<Schedule[]> {
  const schedules = await loadSchedules(context, {}, getEarliestImportedDate(context.today));
  return schedules.filter((schedule) => getSubscriptionStatus(schedule, context.today) !== 'ended');
}

/** One row per current or planned period. An own price without a subscription is an "On call" row. */
function buildProductRows(
  product: Product,
  customerId: string,
  schedules: readonly Schedule[],
  cellContext: CellContext,
): ImportableRow[] {
  const productCells = buildProductCells(product, customerId, cellContext);
  const rows = schedules.flatMap((schedule) =>
    listRowPeriods(schedule, cellContext.today)
      .filter((period) => period.productId === product.id)
      .map((period) => ({ ...productCells, ...buildScheduleCells(schedule, period, cellContext) })),
  );
  if (rows.length > 0 || (productCells.ownPrice === null && !productCells.ownPriceChanges))
    return rows;
  return [{ ...productCells, pattern: PATTERN_WORDS.format('onCall', cellContext.language) }];
}

async function* streamCustomerRows(
  context: ReadContext,
  language: Language,
): AsyncGenerator<ImportableRow> {
  const productsById = indexById(await listBusinessRows(context, tables.products));
  const priceVersions = await listBusinessRows(context, tables.priceVersions);
  const pricesByCustomerId = groupBy(priceVersions, (version) => version.customerId);
  const schedulesByCustomerId = groupBy(
    await loadRunningSchedules(context),
    (schedule) => schedule.subscription.customerId,
  );
  const cellContext = {
    today: context.today,
    language,
    prices: buildPriceIndex(priceVersions),
    pricesByCustomerId,
  };

  for (const [customerIndex, customer] of (await listCustomersInStopOrder(context)).entries()) {
    const schedules = schedulesByCustomerId.get(customer.id) ?? [];
    const productIds = new Set([
      ...schedules
        .flatMap((schedule) => listRowPeriods(schedule, context.today))
        .map((period) => period.productId),
      ...(pricesByCustomerId.get(customer.id) ?? []).map((version) => version.productId),
    ]);
    const [firstRow, ...otherRows] = [...productIds].flatMap((productId) => {
      const product = productsById.get(productId);
      return product?.active ? buildProductRows(product, customer.id, schedules, cellContext) : [];
    });
    const identityCells = buildIdentityCells(customer, customerIndex);
    yield { ...identityCells, ...buildAccountCells(customer, cellContext), ...firstRow };
    yield* otherRows.map((row) => ({ ...identityCells, ...row }));
  }
}

export function defineCustomersSheet(
  context: ReadContext,
  { language }: ExportOptions,
): SheetDefinition<ImportableRow> {
  return {
    title: IMPORT_SHEET_TITLES.customers,
    columns: defineImportColumns(FIELDS),
    rows: streamCustomerRows(context, language),
  };
}
