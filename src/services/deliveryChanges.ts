import { groupBy, indexById } from '@domain/collections';
import { countIssuedContainers, HELD_COUNT_FIELDS } from '@domain/containers';
import { applyLineChange, getPlannedQuantity, type LineChange } from '@domain/marks';
import { deliveryPayloadSchema, type Payload } from '@domain/payloads';
import { isDateLocked } from '@domain/periodLocks';
import { buildPriceIndex, resolveUnitPricePaise, type PriceIndex } from '@domain/prices';
import { subtractQuantities } from '@domain/quantities';
import type { Customer, Delivery, Product } from '@domain/rows';

import { AppError } from '../api/appError';
import type { Reader } from '../db/database';
import { createIncrementEffect, createPutEffect, type Effect } from '../db/effects';
import { listPriceVersions, listProducts } from '../db/queries/masterData';
import { selectRowsByIds } from '../db/rows';
import { parseInput } from './inputs';
import { enqueueChanges, type Change, type ServiceContext } from './serviceContext';

type ClientMarkSource = Payload<'delivery'>['markSource'];

/** Returns the fields to change in the line's current state, or null to leave the line alone. */
type GetLineChange = (line: Delivery) => Partial<LineChange> | null;

interface LineEdit {
  line: Delivery;
  change: LineChange;
}

interface StopEdit {
  customer: Customer;
  date: string;
  edits: LineEdit[];
  markSource: ClientMarkSource;
}

interface Catalogue {
  productsById: Map<string, Product>;
  priceIndex: PriceIndex;
}

/** The lines on screen can be one tap behind, so a stored row replaces its displayed line. */
async function readCurrentLines(reader: Reader, lines: readonly Delivery[]): Promise<Delivery[]> {
  const storedById = indexById(
    await selectRowsByIds(
      reader,
      'deliveries',
      lines.map((line) => line.id),
    ),
  );
  return lines.map((line) => {
    const stored = storedById.get(line.id) ?? line;
    // A pending line's `expectedQty` comes from the schedule, which the displayed line reflects.
    return stored.status === 'pending' ? { ...stored, expectedQty: line.expectedQty } : stored;
  });
}

function completeChange(line: Delivery, change: Partial<LineChange>): LineChange {
  return {
    // Without a status, the server takes a change to a marked line for a late extra and drops it.
    status: change.status ?? (line.status === 'pending' ? undefined : line.status),
    expectedQty: change.expectedQty ?? line.expectedQty,
    extraQty: change.extraQty ?? subtractQuantities(getPlannedQuantity(line), line.expectedQty),
    skipReason: change.skipReason ?? line.skipReason,
  };
}

function assertStopIsEditable({ customer, date, edits }: StopEdit, today: string): void {
  if (isDateLocked(customer.lockedThroughDates, date)) {
    throw new AppError('PERIOD_LOCKED', `date (${date}) is covered by a final invoice`);
  }
  if (date > today && edits.some(({ change }) => change.status !== undefined)) {
    throw new AppError('DATE_IN_FUTURE', `date (${date}) is after today (${today})`);
  }
}

/** A correction must win over the mark that it corrects, even if this phone's clock is behind. */
function getMarkTime(now: string, edits: readonly LineEdit[]): string {
  const previousTimes = edits.map(({ line }) => Date.parse(line.markedAt ?? now));
  return new Date(Math.max(Date.parse(now), ...previousTimes)).toISOString();
}

function createBalanceEffects(
  before: Delivery,
  after: Delivery,
  product: Product | undefined,
): Effect[] {
  if (!product || before.deliveredQty === after.deliveredQty) return [];
  const effects: Effect[] = [];
  if (product.tracksStock) {
    const stockChange = subtractQuantities(before.deliveredQty, after.deliveredQty);
    effects.push(createIncrementEffect('products', product.id, 'stockBalance', stockChange));
  }
  if (product.returnableType !== 'none') {
    const issuedCount =
      countIssuedContainers(after.deliveredQty) - countIssuedContainers(before.deliveredQty);
    const field = HELD_COUNT_FIELDS[product.returnableType];
    effects.push(createIncrementEffect('customers', after.customerId, field, issuedCount));
  }
  return effects;
}

function planStopChange(
  context: ServiceContext,
  stop: StopEdit,
  catalogue: Catalogue,
): Change<'delivery'> {
  assertStopIsEditable(stop, context.today);
  const { customer, date, edits, markSource } = stop;
  const markedAt = getMarkTime(context.now, edits);
  const lines = edits.map(({ line, change }) => ({ ...line, ...change }));
  const origin = { markSource, markedAt, markedBy: context.memberId };
  return {
    payload: parseInput(deliveryPayloadSchema, {
      customerId: customer.id,
      date,
      markedAt,
      markSource,
      lines,
    }),
    effects: edits.flatMap(({ line, change }) => {
      const changedLine = applyLineChange(
        line,
        change,
        origin,
        resolveUnitPricePaise(catalogue.priceIndex, line),
      );
      const product = catalogue.productsById.get(line.productId);
      return [
        createPutEffect('deliveries', changedLine),
        ...createBalanceEffects(line, changedLine, product),
      ];
    }),
  };
}

/** Queues one `delivery` item for each customer and date that has a changed line. */
export async function changeLines(
  context: ServiceContext,
  lines: readonly Delivery[],
  getChange: GetLineChange,
  markSource: ClientMarkSource = 'manual',
): Promise<void> {
  const { transaction } = context;
  const edits = (await readCurrentLines(transaction, lines)).flatMap((line) => {
    const change = getChange(line);
    return change ? { line, change: completeChange(line, change) } : [];
  });
  const editsByCustomerId = groupBy(edits, ({ line }) => line.customerId);
  const customerIds = [...editsByCustomerId.keys()];
  const customersById = indexById(await selectRowsByIds(transaction, 'customers', customerIds));
  const catalogue = {
    productsById: indexById(await listProducts(transaction)),
    priceIndex: buildPriceIndex(await listPriceVersions(transaction, customerIds)),
  };
  const changes = [...editsByCustomerId].flatMap(([customerId, customerEdits]) => {
    const customer = customersById.get(customerId);
    if (!customer) throw new AppError('NOT_FOUND', `customerId (${customerId}) is not stored`);
    return [...groupBy(customerEdits, ({ line }) => line.date)].map(([date, stopEdits]) =>
      planStopChange(context, { customer, date, edits: stopEdits, markSource }, catalogue),
    );
  });
  await enqueueChanges(context, 'delivery', changes);
}
