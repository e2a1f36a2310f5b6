// Records what a person meant by each outbox item, for the model to do when the item arrives.
import { isDeepStrictEqual } from 'node:util';

import { getBusinessDate } from '@domain/dates';
import type { DeliveryPayload } from '@domain/delivery';
import { ASSUMED_MARK_ID, listMarks } from '@domain/marks';

import type { StoredReviewItem } from '../../backend/test/support/simulationDatabase';
import { listOutboxItems } from '../../src/db/outbox';
import { selectRows } from '../../src/db/rows';
import type { ServiceContext } from '../../src/services/serviceContext';
import { addMark, withdrawMarks } from './model/markEdits';
import { ASSUMED_MARK_TIME } from './model/marks';
import type { LineKey } from './model/rounds';
import { getEntry, type Mark } from './model/state';
import { runPhoneService } from './phone';
import type { Intent, Phone, Simulation } from './types';
import type { UserAction } from './actions/picks';

/** The clock advances by this much around each action, so that no two share a time. */
export const TICK_MS = 1000;

interface RecordedMark {
  key: LineKey;
  mark: Mark;
  /** Set for an Undo. */
  withdrawnTimes?: number[];
}

export function listRecordedMarks(
  { markTimes }: Simulation,
  { customerId, date, markSource, lines }: DeliveryPayload,
  author: Pick<Mark, 'memberId' | 'time'>,
): RecordedMark[] {
  const getMarkTime = (id: string): number =>
    id === ASSUMED_MARK_ID ? ASSUMED_MARK_TIME : getEntry(markTimes, id);
  return lines.map(
    ({ id, subscriptionId, productId, shift = 'morning', status = 'pending', ...line }) => ({
      key: { id, customerId, subscriptionId, date },
      mark: {
        ...author,
        productId,
        shift,
        status,
        quantity: line.expectedQty + line.extraQty,
        scheduledQuantity: line.expectedQty,
        returnedCount: line.returnedCount,
        salePricePaise: line.salePricePaise,
        isBulk: markSource === 'bulk',
        seenTime: line.seenMarkId ? getMarkTime(line.seenMarkId) : undefined,
      },
      withdrawnTimes: line.withdrawnMarkIds?.map(getMarkTime),
    }),
  );
}

function createMarkIntent(recordedMarks: readonly RecordedMark[]): Intent {
  return (model) => {
    for (const { key, mark, withdrawnTimes } of recordedMarks) {
      if (withdrawnTimes) withdrawMarks(model, key, mark, withdrawnTimes);
      else addMark(model, key, mark);
    }
  };
}

/** A removed member's phone sends its rejected items again, each under a new `clientId`. */
export function followResentItem(
  { phones, intents }: Simulation,
  item: { clientId: string; payload: unknown },
): void {
  const writes = phones.flatMap((phone) => [...phone.writes.values()]);
  if (intents.has(item.clientId) || writes.some(({ clientId }) => clientId === item.clientId))
    return;
  const original = writes.findLast(
    ({ clientId, payload }) => intents.has(clientId) && isDeepStrictEqual(payload, item.payload),
  );
  if (!original) return;
  intents.set(item.clientId, getEntry(intents, original.clientId));
  intents.delete(original.clientId);
}

/** The server makes a skip of a stop that arrives after its bill. No outbox item holds it. */
export function recordLateSkips(simulation: Simulation, items: readonly StoredReviewItem[]): void {
  const { intents, markTimes, recordEvent } = simulation;
  for (const { id, clientId, deliveryId, memberId, change } of items) {
    if (clientId || deliveryId || change.entity !== 'delivery' || markTimes.has(id)) continue;
    const time = Date.parse(change.payload.markedAt);
    recordEvent('late stop reviewed', id);
    markTimes.set(id, time);
    intents.set(
      id,
      createMarkIntent(listRecordedMarks(simulation, change.payload, { memberId, time })),
    );
  }
}

/** The server gives its own marks ids that only the pulled rows reveal. */
async function recordServerMarkTimes(
  { markTimes }: Simulation,
  { transaction }: ServiceContext,
): Promise<void> {
  const lines = await selectRows(
    transaction,
    'deliveries',
    'WHERE markId IS NOT NULL OR marks IS NOT NULL',
  );
  for (const { id, markedAt } of lines.flatMap(listMarks)) {
    if (!markTimes.has(id)) markTimes.set(id, Date.parse(markedAt));
  }
}

export async function runUserAction(
  simulation: Simulation,
  phone: Phone,
  action: UserAction['run'],
): Promise<void> {
  const { random, intents, markTimes } = simulation;
  simulation.now += TICK_MS;
  const time = simulation.now;

  async function runAction(context: ServiceContext): Promise<void> {
    const { transaction, memberId } = context;
    const listNewItems = async (): ReturnType<typeof listOutboxItems> =>
      (await listOutboxItems(transaction, 'queued')).filter(
        ({ clientId }) => !phone.writes.has(clientId) && !intents.has(clientId),
      );

    async function recordIntent(...newIntents: Intent[]): Promise<void> {
      const items = (await listNewItems()).filter(({ entity }) => entity !== 'delivery');
      newIntents.forEach((intent, index) => {
        const item = items[index];
        if (item) intents.set(item.clientId, intent);
        else simulation.violations.push(`${action.name} queued no item for its intent ${index}`);
      });
    }

    await recordServerMarkTimes(simulation, context);
    await action({
      ...context,
      random,
      time,
      date: getBusinessDate(time),
      listNewItems,
      recordIntent,
    });
    for (const { clientId, entity, payload } of await listNewItems()) {
      if (entity !== 'delivery') continue;
      markTimes.set(payload.markId ?? clientId, time);
      intents.set(
        clientId,
        createMarkIntent(listRecordedMarks(simulation, payload, { memberId, time })),
      );
    }
  }

  await runPhoneService(simulation, phone, runAction, null);
  simulation.now += TICK_MS;
}
