import { createPutEffect, isEffect, type Effect } from '@domain/changes';
import { groupBy, indexById } from '@domain/collections';
import { isDateLocked } from '@domain/customer';
import {
  deliveryPayloadSchema,
  planLineChanges,
  setsSalePrice,
  type Delivery,
  type DeliveryRows,
  type SentMark,
} from '@domain/delivery';
import { listQuantityChanges, planQuantityChanges } from '@domain/deliveryEffects';
import { rescheduleLine } from '@domain/deliveryLines';
import type { Payload, PayloadInput } from '@domain/entities';
import { parseInput } from '@domain/httpError';
import { getPlannedQuantity, listMarks, type LineChange } from '@domain/marks';
import { requirePermission } from '@domain/permissions';
import { buildPriceIndex } from '@domain/prices';
import { subtractQuantities } from '@domain/quantities';
import { createRowLookup } from '@domain/writes';

import { AppError } from '../api/appError';
import type { Reader } from '../db/database';
import { matchPriceVersions } from '../db/queries/masterData';
import { getRow, matchIds, selectRowsByIds, selectTables } from '../db/rows';
import { addExchanges } from './exchanges';
import { enqueueChanges, type ServiceContext } from './serviceContext';

type ClientMarkSource = Payload<'delivery'>['markSource'];

/** Returns the fields to change in the line's current state, or null to leave the line alone. */
type GetLineChange = (line: Delivery) => Partial<LineChange> | null;

export type LineInput = PayloadInput<'delivery'>['lines'][number];

interface LineEdit {
  line: Delivery;
  change: Partial<LineChange>;
}

/** The lines on screen can be one tap behind, so a stored row replaces its displayed line. */
export async function readCurrentLines(
  reader: Reader,
  lines: readonly Delivery[],
): Promise<Delivery[]> {
  const storedById = indexById(
    await selectRowsByIds(
      reader,
      'deliveries',
      lines.map((line) => line.id),
    ),
  );
  return lines.map((line) => {
    const stored = storedById.get(line.id) ?? line;
    // A pending line follows the schedule, which the displayed line reflects.
    const { productId, shift, expectedQty } = line;
    return stored.status === 'pending'
      ? rescheduleLine(stored, { productId, shift, expectedQty })
      : stored;
  });
}

export function buildLineInput(line: Delivery, change: Partial<LineChange>): LineInput {
  const { id, subscriptionId, productId, shift } = line;
  return {
    id,
    subscriptionId,
    productId,
    shift,
    // Without a status, a change to a marked line would be a quantity, which any mark outranks.
    status: change.status ?? (line.status === 'pending' ? undefined : line.status),
    expectedQty: change.expectedQty ?? line.expectedQty,
    extraQty: change.extraQty ?? subtractQuantities(getPlannedQuantity(line), line.expectedQty),
    returnedCount: change.returnedCount,
    skipReason: change.skipReason ?? line.skipReason,
    seenMarkId: line.markId ?? listMarks(line)[0]?.id ?? null,
    withdrawnMarkIds: change.withdrawnMarkIds,
  };
}

/** A correction must win over the mark that it corrects, even if this phone's clock is behind. */
function getMarkTime(now: string, edits: readonly LineEdit[]): string {
  const previousTimes = edits.map(({ line }) => Date.parse(line.markedAt ?? now));
  return new Date(Math.max(Date.parse(now), ...previousTimes)).toISOString();
}

function planStopEffects(rows: DeliveryRows, sent: SentMark, today: string): Effect[] {
  const lines = planLineChanges(rows, sent, today);
  const quantityChanges = lines.flatMap((line) =>
    listQuantityChanges(rows.linesById.get(line.id), line),
  );
  return [
    ...lines.map((line) => createPutEffect('deliveries', line)),
    ...planQuantityChanges(quantityChanges, rows.getProduct).filter(isEffect),
  ];
}

/** `currentLines` holds every line that `inputs` name, apart from a new order. */
export async function enqueueDeliveries(
  context: ServiceContext,
  inputs: readonly PayloadInput<'delivery'>[],
  currentLines: readonly Delivery[],
): Promise<void> {
  const { transaction } = context;
  const customerIds = inputs.map((input) => input.customerId);
  const { customers, products, priceVersions } = await selectTables(transaction, {
    customers: matchIds(customerIds),
    products: [],
    priceVersions: matchPriceVersions(customerIds),
  });
  const rows = {
    linesById: indexById(currentLines),
    getStop: createRowLookup('customers', customers),
    getProduct: createRowLookup('products', products),
    prices: buildPriceIndex(priceVersions),
  };
  const markId = context.createUuid();
  const payloads = inputs.map((input) => {
    if (isDateLocked(rows.getStop(input.customerId).lockedThroughDates, input.date)) {
      throw new AppError('PERIOD_LOCKED', `date (${input.date}) is covered by a final invoice`);
    }
    return parseInput(deliveryPayloadSchema, { markId, ...input });
  });
  if (payloads.some(setsSalePrice)) {
    requirePermission(await getRow(transaction, 'members', context.memberId), 'manage_catalogue');
  }
  const sentMarks = payloads.map((payload) => ({
    markId: payload.markId ?? markId,
    memberId: context.memberId,
    payload,
  }));
  const items = (await addExchanges(transaction, rows, sentMarks)).map((sent, index) => ({
    // The server stores a line's `clientId` only if it differs from its `markId`.
    clientId: index === 0 ? markId : undefined,
    payload: sent.payload,
    effects: planStopEffects(rows, sent, context.today),
  }));
  await enqueueChanges(context, 'delivery', items, currentLines);
}

/** Queues one `delivery` item for each customer and date that has a changed line. */
export async function changeLines(
  context: ServiceContext,
  lines: readonly Delivery[],
  getChange: GetLineChange,
  markSource: ClientMarkSource = 'manual',
): Promise<void> {
  const currentLines = await readCurrentLines(context.transaction, lines);
  const edits = currentLines.flatMap((line) => {
    const change = getChange(line);
    return change ? { line, change } : [];
  });
  const editsByStop = groupBy(edits, ({ line }) => `${line.customerId}:${line.date}`);
  const inputs = [...editsByStop.values()].map((stopEdits) => ({
    customerId: stopEdits[0].line.customerId,
    date: stopEdits[0].line.date,
    markedAt: getMarkTime(context.now, stopEdits),
    markSource,
    lines: stopEdits.map(({ line, change }) => buildLineInput(line, change)),
  }));
  await enqueueDeliveries(context, inputs, currentLines);
}
