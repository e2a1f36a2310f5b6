// Tells the model of each action when the server takes it, even if its response is then lost.
import { getDeliveryId, getSubstituteLineId } from '@domain/derivedIds';
import type { AxiosResponse } from 'axios';

import type { StoredReviewItem } from '../../backend/test/support/simulationDatabase';
import type { components } from '../../src/api/schema';
import type { EntityPayload } from '../../src/db/outbox';
import { findEditedLines } from './editedLines';
import { followResentItem, listRecordedMarks, recordLateSkips } from './intents';
import {
  closeAccount,
  finalizeCycles,
  finalizeDraft,
  generateDraft,
  voidBill,
} from './model/bills';
import { countBottles } from './model/bottles';
import { getDate, getMonth } from './model/calendar';
import { adjustLine, recordCorrections } from './model/corrections';
import { restoreNamedCustomers } from './model/deletions';
import { markPendingLines, overruleMarks } from './model/markEdits';
import { correctPrices } from './model/priceEdits';
import { updateLines } from './model/rounds';
import type { Line, Model } from './model/state';
import { listDueLines, stopUnseenMarks } from './model/stops';
import { finishDeletions, removeDisplacedEntries } from './referrals';
import type { Intent, Simulation } from './types';

type OutboxResult = components['schemas']['OutboxResult'];

/** A successful POST. The server has validated both bodies. */
interface Exchange {
  simulation: Simulation;
  model: Model;
  memberId?: string;
  /** The id in the path. */
  id: string;
  request: AxiosResponse['data'];
  response: AxiosResponse['data'];
}

const UUID_PATTERN = /[\da-f-]{36}/;

/** A mark can depend on a subscription that was refused, and an order needs an active customer. */
const ALLOWED_REFUSALS: Record<string, string[]> = {
  delivery: ['NOT_FOUND', 'CUSTOMER_INACTIVE', 'PRODUCT_INACTIVE'],
  payment: [],
  depositEntry: [],
  returnableTxn: [],
};

export function checkRefusal(
  simulation: Simulation,
  entity: string,
  code: string,
  item: { customerId: string | null },
): void {
  const isAllowed = ALLOWED_REFUSALS[entity]?.includes(code) ?? true;
  if (!isAllowed)
    simulation.violations.push(`${entity} ${JSON.stringify(item)} was refused with ${code}`);
}

function applyIntent(model: Model, intent: Intent): void {
  intent(model);
  updateLines(model);
}

/** The server saves consecutive marks together, and only then counts assumed empties. */
function endsBatch(changes: readonly { entity: string }[], index: number): boolean {
  return changes[index]?.entity !== 'delivery' || changes[index + 1]?.entity !== 'delivery';
}

/** Does nothing for an item that was applied before. */
function applyItemIntent(simulation: Simulation, clientId: string): void {
  const { model, intents, appliedIntents, recordEvent } = simulation;
  const intent = intents.get(clientId);
  if (!intent) return;
  intents.delete(clientId);
  appliedIntents.set(clientId, intent);
  recordEvent('intent applied', clientId);
  applyIntent(model, intent);
}

function applyAcceptedItems(simulation: Simulation, items: readonly StoredReviewItem[]): void {
  const { model, acceptedDisputeIds } = simulation;
  const changes = items.map((item) => item.change);
  for (const [index, { id, clientId, deliveryId, memberId, reason, change }] of items.entries()) {
    if (deliveryId && change.entity === 'delivery') {
      acceptedDisputeIds.add(id);
      simulation.recordEvent(`dispute accepted ${reason}`, JSON.stringify(change.payload));
      for (const { key, mark } of listRecordedMarks(simulation, change.payload, {
        memberId,
        time: Date.parse(change.payload.markedAt),
      }))
        applyIntent(model, () => overruleMarks(model, key, mark));
    } else {
      applyItemIntent(simulation, clientId ?? id);
    }
    if (endsBatch(changes, index)) countBottles(model);
  }
}

function getSubstituteId({ id, subscriptionId, date, outcome }: Line): string {
  return getSubstituteLineId(subscriptionId ? getDeliveryId(id, date) : id, outcome.productId);
}

/** Accepting a card also accepts the items that it needs, and a delivery can release a return. */
async function applyAcceptedReviews({ simulation, model }: Exchange): Promise<void> {
  const { backend, businessId, acceptedDisputeIds, intents } = simulation;
  const allItems = await backend.database.listReviewItems(businessId);
  removeDisplacedEntries(simulation, allItems);
  recordLateSkips(simulation, allItems);
  const items = allItems.filter(
    ({ id, clientId, deliveryId, status }) =>
      status === 'accepted' &&
      (deliveryId ? !acceptedDisputeIds.has(id) : intents.has(clientId ?? id)),
  );
  if (items.length === 0) return;
  model.arrival = { ...model.arrival, isAccepted: true };
  recordCorrections(model, { memberId: simulation.ownerMemberId, getSubstituteId }, () =>
    applyAcceptedItems(simulation, items),
  );
}

/** Only a later edit supersedes these, so the model decides that for itself. */
const TIME_ORDERED_ENTITIES = [
  'subscription',
  'subscriptionVersion',
  'priceVersion',
  'costVersion',
];

/** A line keeps a mark that does not count. */
function isStored(entity: string, status?: string, errorCode?: string | null): boolean {
  const isKeptMark =
    entity === 'delivery' && (status === 'superseded' || errorCode === 'DELIVERY_STOPPED');
  const isOverruledEdit = status === 'superseded' && TIME_ORDERED_ENTITIES.includes(entity);
  return status === 'applied' || isKeptMark || isOverruledEdit;
}

async function applyReleasedItems({ simulation, model }: Exchange): Promise<void> {
  const { backend, businessId, heldItems, intents } = simulation;
  const items = heldItems.filter(({ clientId }) => intents.has(clientId));
  if (items.length === 0) return;
  const outcomes = await backend.auditor.listOutcomes(businessId);
  items.sort((first, second) => first.replayVersion - second.replayVersion);
  for (const { clientId, entity } of items) {
    const outcome = outcomes.find((other) => other.clientId === clientId);
    if (isStored(entity, outcome?.status, outcome?.errorCode))
      applyItemIntent(simulation, clientId);
    countBottles(model);
  }
}

function applyBatch({ simulation, model, memberId, request, response }: Exchange): void {
  const results: OutboxResult[] = response.results;
  const isReplay = request.items.some((item: object) => 'replayVersion' in item);
  const seenVersion = isReplay ? 0 : (request.pulledVersion ?? 0);
  const dueLines = listDueLines(model);
  const appliedItems: EntityPayload[] = [];
  results.forEach(({ clientId, status, error, syncVersion }, index) => {
    const { entity, payload, madeAt } = request.items[index];
    followResentItem(simulation, { clientId, payload });
    simulation.recordEvent(`result ${error?.code ?? status}`, clientId);
    model.arrival = {
      memberId,
      version: syncVersion,
      seenVersion,
      madeTime: madeAt && Date.parse(madeAt),
    };
    if (status === 'applied' && simulation.intents.has(clientId))
      appliedItems.push({ entity, payload });
    if (status === 'held') simulation.heldItems.push(request.items[index]);
    if (isStored(entity, status, error?.code)) applyItemIntent(simulation, clientId);
    else if (error && !error.details?.isSentForReview)
      checkRefusal(simulation, entity, error.code, payload);
    if (endsBatch(request.items, index)) countBottles(model);
  });
  const edits = appliedItems.flatMap((item) => findEditedLines(model, item) ?? []);
  applyIntent(model, () => stopUnseenMarks(model, dueLines, edits));
}

async function applyOutboxResults(exchange: Exchange): Promise<void> {
  const { simulation, request, response } = exchange;
  for (const clientId of request.confirmedClientIds ?? [])
    simulation.confirmedClientIds.add(clientId);
  if (response.results.length === 0) return applyReleasedItems(exchange);
  restoreNamedCustomers(simulation.model, JSON.stringify(request.items));
  applyBatch(exchange);
  await applyReleasedItems(exchange);
  await applyAcceptedReviews(exchange);
}

function listCustomerIds({ model, request }: Exchange): string[] {
  return request.customerIds ?? [...model.customers.keys()];
}

const OBSERVERS: Record<string, (exchange: Exchange) => unknown> = {
  '/outbox': applyOutboxResults,
  '/restore/confirm-team': applyReleasedItems,
  '/reviews/{id}/accept': applyAcceptedReviews,
  '/reviews/accept': applyAcceptedReviews,
  '/deliveries/mark-rest'(exchange) {
    const { simulation, model, request } = exchange;
    const hasEnded = (date: string): boolean =>
      getMonth(date) === request.month && date < getDate(model.now);
    for (const id of listCustomerIds(exchange))
      markPendingLines(model, id, hasEnded, {
        status: 'delivered',
        memberId: simulation.ownerMemberId,
      });
  },
  '/invoices/generate'(exchange) {
    for (const id of listCustomerIds(exchange))
      generateDraft(exchange.model, id, exchange.request.month);
  },
  '/invoices/finalize'(exchange) {
    for (const id of listCustomerIds(exchange))
      finalizeDraft(exchange.model, id, exchange.request.month);
  },
  '/cycle-invoices/finalize'(exchange) {
    for (const id of listCustomerIds(exchange)) finalizeCycles(exchange.model, id);
  },
  '/invoices/void'({ simulation, model, response }) {
    if (simulation.voidedInvoiceIds.has(response.id)) return;
    simulation.voidedInvoiceIds.add(response.id);
    voidBill(model, response.customerId, response.periodEndDate);
  },
  '/adjustments'({ simulation, model, request: { customerId, delivery } }) {
    const { productId, shift, expectedQty, deliveredQty: quantity } = delivery;
    adjustLine(
      model,
      { ...delivery, customerId },
      {
        productId,
        shift,
        quantity,
        scheduledQuantity: expectedQty,
        status: quantity > 0 ? 'delivered' : 'skipped',
        memberId: simulation.ownerMemberId,
        time: model.now,
        isBulk: false,
      },
    );
  },
  '/payments/{id}/reverse': ({ model, id }) => model.entries.delete(id),
  '/price-corrections': ({ model, request }) => correctPrices(model, request.productId, request),
  '/customers/{id}/close': ({ simulation, model, id, request }) =>
    closeAccount(model, id, request.id, simulation.ownerMemberId),
};

export async function observeResponse(
  simulation: Simulation,
  { config, data }: AxiosResponse,
  memberId?: string,
): Promise<void> {
  const { model, backend, businessId } = simulation;
  const { method, url = '' } = config;
  const observe = method === 'post' && OBSERVERS[url.replace(UUID_PATTERN, '{id}')];
  if (!observe) return;
  if (url !== '/outbox') {
    simulation.recordEvent('online action', `${url} ${config.data}`);
    model.arrival = {
      version: await backend.database.getSyncVersion(businessId),
      seenVersion: Infinity,
    };
  }
  model.now = simulation.now;
  const id = UUID_PATTERN.exec(url)?.[0] ?? '';
  await observe({
    simulation,
    model,
    memberId,
    id,
    request: JSON.parse(config.data ?? '{}'),
    response: JSON.parse(data || '{}'),
  });
  await finishDeletions(simulation);
  updateLines(model);
  countBottles(model);
}

/** After a missed midnight, call this once the first request has had the chance to catch up. */
export async function runMidnightJob(simulation: Simulation): Promise<void> {
  const { backend, model, now } = simulation;
  if (!simulation.isMidnightJobDue) return;
  simulation.isMidnightJobDue = false;
  applyIntent(model, () => (model.now = now));
  countBottles(model);
  await backend.freezeClock(now);
  await backend.server.runJob('midnight');
}
