import { randomUUID } from 'node:crypto';
import type { MemberReadContext, MemberWriteContext, ReadContext } from '../../../db/contexts.ts';
import { createRowSource } from '../../../db/rowSource.ts';
import type { CustomerRequest } from '../../../domain/customerRequest.ts';
import type { DayWrite } from '../../../domain/dayChanges.ts';
import { deliveryPayloadSchema } from '../../../domain/delivery.ts';
import { authorizeWrite } from '../../../domain/entities.ts';
import { parseInput } from '../../../domain/httpError.ts';
import { listAppliedChanges, planWithdrawal } from '../../../domain/requestUndo.ts';
import {
  getRequestWriteId,
  planAcceptance,
  type RequestRows,
} from '../../../domain/requestWrites.ts';
import { loadSchedules, requireCustomer } from '../../customers/index.ts';
import {
  applyDeliveryItems,
  applyWrite,
  getRequestFilter,
  trackRoundChanges,
  type ItemOutcome,
} from '../../rounds/index.ts';
import { listCustomerLines } from './accountRepository.ts';
import {
  getRequest,
  listUnansweredRequests,
  updateRequest,
  type RequestRecord,
} from './requestRepository.ts';

export async function getUnansweredRequests(
  context: MemberReadContext,
  filter: { month?: string; customerId?: string },
): Promise<{ items: CustomerRequest[] }> {
  return { items: await listUnansweredRequests(context, filter) };
}

async function loadRequestRows(
  context: ReadContext,
  { customerId, productId, fromDate, date: toDate }: RequestRecord,
): Promise<RequestRows> {
  return {
    customer: await requireCustomer(context, customerId),
    product: productId ? await createRowSource(context).findRow('products', productId) : null,
    schedules: await loadSchedules(context, { customerIds: [customerId] }, fromDate),
    storedLines: await listCustomerLines(context, customerId, { fromDate, toDate }),
  };
}

/** Applies each write as the outbox does. */
async function applyDayWrites(
  context: MemberWriteContext,
  writes: readonly DayWrite[],
  markId: string,
): Promise<void> {
  for (const { entity, payload } of writes) {
    if (entity === 'pause') {
      await applyWrite(context, entity, authorizeWrite(context.member, entity, payload));
    } else {
      const items = [{ clientId: markId, payload: parseInput(deliveryPayloadSchema, payload) }];
      await trackRoundChanges(context, getRequestFilter(context, items), () =>
        applyDeliveryItems(context, items),
      );
    }
  }
}

/** Makes the request's pauses, quantity or order. Call it once, as the request leaves `pending`. */
export async function fulfillRequest(
  context: MemberWriteContext,
  id: string,
): Promise<ItemOutcome> {
  const request = await getRequest(context, id);
  const rows = await loadRequestRows(context, request);
  const acceptance = planAcceptance(request, rows, context.now.toISOString());
  if (!acceptance) {
    await updateRequest(context, id, { status: 'expired' });
    return 'superseded';
  }
  await applyDayWrites(context, acceptance.writes, getRequestWriteId(id, 'mark'));
  const appliedChanges = listAppliedChanges(acceptance, rows);
  await updateRequest(context, id, { status: 'accepted', appliedChanges });
  return 'applied';
}

/** Reverts what an accepted request made. */
export async function withdrawRequest(
  context: MemberWriteContext,
  request: RequestRecord,
): Promise<void> {
  if (request.appliedChanges) {
    const writes = planWithdrawal(request.appliedChanges, await loadRequestRows(context, request), {
      now: context.now.toISOString(),
      createUuid: randomUUID,
    });
    await applyDayWrites(context, writes, randomUUID());
  }
  await updateRequest(context, request.id, { status: 'withdrawn', appliedChanges: null });
}
