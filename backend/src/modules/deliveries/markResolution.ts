import { version as getUuidVersion } from 'uuid';
import { createRowLookup, loadRowLookup, type RowLookup } from '../../db/businessRows.ts';
import type { ReadContext } from '../../db/contexts.ts';
import { customers, products, subscriptions } from '../../db/schema/index.ts';
import { indexById } from '../../domain/collections.ts';
import { getEarlierDate } from '../../domain/dates.ts';
import { createPendingLine, createSubscriptionLine } from '../../domain/deliveryLines.ts';
import { getLineId } from '../../domain/marks.ts';
import type { DeliveryLinePayload, Payload } from '../../domain/payloads.ts';
import type { Delivery, Product, Subscription } from '../../domain/rows.ts';
import { HttpError } from '../../http/httpError.ts';
import { loadPriceIndex } from '../prices/repository.ts';
import { requireActive } from '../subscriptions/access.ts';
import { loadSchedules } from '../subscriptions/repository.ts';
import { indexSchedules, type LineRules } from './lineRules.ts';
import { findDeliveries, listStopPolicies, type StoredDelivery } from './repository.ts';

const DERIVED_ID_VERSION = 5;

/** Every row that a list of delivery payloads refers to. */
export interface MarkInputs extends LineRules {
  storedLinesById: ReadonlyMap<string, StoredDelivery>;
  getSubscription: RowLookup<Subscription>;
  getProduct: RowLookup<Product>;
}

export function isMark({ status }: DeliveryLinePayload): boolean {
  return status === 'delivered' || status === 'skipped';
}

/** Runs the same number of queries for any number of payloads. */
export async function loadMarkInputs(
  context: ReadContext,
  payloads: readonly Payload<'delivery'>[],
): Promise<MarkInputs> {
  const { now, today } = context;
  const customerIds = payloads.map((payload) => payload.customerId);
  const fromDate = payloads.map((payload) => payload.date).reduce(getEarlierDate, today);
  const lines = payloads.flatMap((payload) =>
    payload.lines.map((line) => ({ ...line, id: getLineId(line, payload.date) })),
  );
  const lineIds = lines.map((line) => line.id);
  const storedLinesById = indexById(await findDeliveries(context, lineIds));
  const newLines = lines.filter((line) => !storedLinesById.has(line.id));
  const newSubscriptionIds = newLines.flatMap((line) => line.subscriptionId ?? []);
  const newProductIds = newLines.map((line) => line.productId);
  // A mark keeps the quantity that the phone sent. Only the other lines follow the schedule.
  const subscriptionIds = lines
    .filter((line) => !isMark(line))
    .flatMap((line) => line.subscriptionId ?? []);
  return {
    now,
    today,
    storedLinesById,
    getStop: createRowLookup(customers, await listStopPolicies(context, { customerIds })),
    getSubscription: await loadRowLookup(context, subscriptions, newSubscriptionIds),
    getProduct: await loadRowLookup(context, products, newProductIds),
    schedulesById: indexSchedules(await loadSchedules(context, { subscriptionIds }, fromDate)),
    prices: await loadPriceIndex(context, customerIds),
  };
}

function createLine(
  inputs: MarkInputs,
  { customerId, date }: Payload<'delivery'>,
  change: DeliveryLinePayload,
): Delivery {
  if (change.subscriptionId !== null) {
    const subscription = inputs.getSubscription(change.subscriptionId);
    return createSubscriptionLine(subscription, date, change.expectedQty);
  }
  // Otherwise an order could take the id of a subscription line that is not generated yet.
  if (getUuidVersion(change.id) === DERIVED_ID_VERSION) {
    throw new HttpError(409, 'ID_CONFLICT', `id ${change.id} is reserved for subscription lines`);
  }
  const product = inputs.getProduct(change.productId);
  if (!isMark(change)) requireActive(inputs.getStop(customerId), product);
  return createPendingLine({ ...change, customerId, date, shift: change.shift ?? 'morning' });
}

/** Returns `existingLine`, or a new pending line, after checking that the ids in `change` match. */
export function resolveLine(
  inputs: MarkInputs,
  payload: Payload<'delivery'>,
  change: DeliveryLinePayload,
  existingLine: Delivery | undefined,
): Delivery {
  const line = existingLine ?? createLine(inputs, payload, change);
  const isSameLine =
    line.customerId === payload.customerId &&
    line.date === payload.date &&
    line.productId === change.productId &&
    line.subscriptionId === change.subscriptionId;
  if (isSameLine) return line;
  const message = `no line ${line.id} has this customerId, date, productId and subscriptionId`;
  throw new HttpError(404, 'NOT_FOUND', message);
}
