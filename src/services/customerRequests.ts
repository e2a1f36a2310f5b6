import { createPatchEffect, createPutEffect, isEffect, type Effect } from '@domain/changes';
import { indexById } from '@domain/collections';
import {
  customerRequestSchema,
  type CustomerRequest,
  type RequestDecision,
} from '@domain/customerRequest';
import { deliveryPayloadSchema, planLineChanges } from '@domain/delivery';
import { authorizeWrite, planWrite } from '@domain/entities';
import { parseInput } from '@domain/httpError';
import { buildPriceIndex } from '@domain/prices';
import { getRequestWriteId, planAcceptance } from '@domain/requestWrites';
import { createRowLookup, type Author } from '@domain/writes';

import { getRequestRows, listAnsweredRequestIds } from '../db/queries/customerRequests';
import { createRowSource, findRow, getRow } from '../db/rows';
import { enqueueChanges, type ServiceContext } from './serviceContext';

/** Predicts the rows that the server will write. Returns null if the request can no longer apply. */
async function predictAcceptance(
  { transaction, memberId, now, today }: ServiceContext,
  author: Author,
  request: CustomerRequest,
): Promise<Effect[] | null> {
  const rows = await getRequestRows(transaction, request);
  const acceptance = planAcceptance(request, rows, now);
  if (!acceptance) return null;
  const markId = getRequestWriteId(request.id, 'mark');
  const deliveryRows = {
    linesById: indexById(acceptance.lines),
    getStop: () => rows.customer,
    getProduct: createRowLookup('products', rows.product ? [rows.product] : []),
    // A pending line has no price.
    prices: buildPriceIndex([]),
  };
  const effects: Effect[] = [];
  for (const { entity, payload } of acceptance.writes) {
    if (entity === 'pause') {
      const pause = authorizeWrite(author.member, entity, payload);
      const plan = await planWrite(createRowSource(transaction), author, entity, pause);
      if (plan !== 'superseded') effects.push(...plan.filter(isEffect));
    } else {
      const sent = { markId, memberId, payload: parseInput(deliveryPayloadSchema, payload) };
      const lines = planLineChanges(deliveryRows, sent, today);
      effects.push(...lines.map((line) => createPutEffect('deliveries', line)));
    }
  }
  return effects;
}

/**
 * Queues one item for each of `requests` that is still pending, in that order. The item carries the
 * pauses and orders only as effects, so that the server makes them once for any number of phones.
 * Resolves with the number of requests that were accepted too late to apply.
 */
export async function decideRequests(
  context: ServiceContext,
  { requests, status }: { requests: readonly CustomerRequest[]; status: RequestDecision['status'] },
): Promise<number> {
  const { transaction, memberId, now, today } = context;
  const author = {
    member: await getRow(transaction, 'members', memberId),
    now: new Date(now),
    today,
  };
  let expiredCount = 0;
  for (const shownRequest of requests) {
    const { id } = shownRequest;
    // Billing also shows the requests that are older than the phone's rows.
    const stored = await findRow(transaction, 'customerRequests', id);
    if (!stored && (await listAnsweredRequestIds(transaction)).includes(id)) continue;
    const request = stored ?? customerRequestSchema.parse(shownRequest);
    if (request.status !== 'pending') continue;
    const payload = authorizeWrite(author.member, 'requestDecision', { ...request, status });
    const effects = status === 'accepted' ? await predictAcceptance(context, author, request) : [];
    if (!effects) expiredCount += 1;
    const decision = createPatchEffect('customerRequests', id, {
      status: effects ? status : 'expired',
    });
    await enqueueChanges(context, 'requestDecision', [
      { payload, effects: [decision, ...(effects ?? [])] },
    ]);
  }
  return expiredCount;
}
