import { randomUUID } from 'node:crypto';
import {
  applyEffect,
  createPutEffect,
  isEffect,
  type Change,
  type StoredRow,
} from '../../src/domain/changes.ts';
import { indexById } from '../../src/domain/collections.ts';
import { getBusinessDate } from '../../src/domain/dates.ts';
import {
  deliveryPayloadSchema,
  planLineChanges,
  type Delivery,
} from '../../src/domain/delivery.ts';
import { listQuantityChanges, planQuantityChanges } from '../../src/domain/deliveryEffects.ts';
import { buildDeliveryLines } from '../../src/domain/deliveryLines.ts';
import {
  authorizeWrite,
  planWrite,
  type PayloadInput,
  type SingleEntity,
} from '../../src/domain/entities.ts';
import { buildPriceIndex } from '../../src/domain/prices.ts';
import { buildSchedules } from '../../src/domain/schedule.ts';
import type { SyncedRow, SyncedTable } from '../../src/domain/syncProtocol.ts';
import { createRowLookup, type RowSource } from '../../src/domain/writes.ts';
import type { MemberClient } from '../support/accounts.ts';
import type { TestItem, TestItemResult } from '../support/outbox.ts';
import { pullPage } from '../support/sync.ts';

/** Queues writes with the app's rules, on the rows that it last pulled. A refusal is an `HttpError`. */
export async function createOfflinePhone(client: MemberClient) {
  let page = await pullPage(client);
  const queue: TestItem[] = [];
  let madeAt: string | undefined;

  const listRows = <Table extends SyncedTable>(table: Table, filter: object = {}) =>
    (page.changes[table] as StoredRow[]).filter((row) =>
      Object.entries(filter).every(([key, value]) => row[key] === value),
    ) as SyncedRow<Table>[];
  const createLookup = <Table extends SyncedTable>(table: Table) =>
    createRowLookup(table, listRows(table));
  const source: RowSource = {
    listRows: async (table, filter) => listRows(table, filter),
    findRow: async (table, id) => listRows(table, { id })[0] ?? null,
    getLastSequence: async () => 0,
    wasDeleted: async () => false,
  };

  function enqueueItem(entity: string, payload: object, changes: readonly Change[]): void {
    queue.push({ clientId: randomUUID(), entity, payload, madeAt });
    for (const effect of changes.filter(isEffect)) {
      const rows: StoredRow[] = page.changes[effect.table];
      const row = applyEffect(rows.find(({ id }) => id === effect.id) ?? null, effect);
      const otherRows = rows.filter(({ id }) => id !== effect.id);
      Object.assign(page.changes, { [effect.table]: row ? [...otherRows, row] : otherRows });
    }
  }

  function listLines(customerId: string, date: string): Delivery[] {
    const customer = createLookup('customers')(customerId);
    const subscribers = listRows('subscriptions', { customerId }).map((subscription) => ({
      subscription,
      customer,
    }));
    const schedules = buildSchedules({
      ...page.changes,
      subscribers,
      versions: page.changes.subscriptionVersions,
    });
    return buildDeliveryLines(schedules, listRows('deliveries', { customerId, date }), date);
  }

  /** Keeps the queue, so that it can be sent again to a restored database. */
  async function pushQueue(sendsPulledVersion = true): Promise<TestItemResult[]> {
    const batch = {
      items: queue,
      pulledVersion: sendsPulledVersion ? page.syncVersion : undefined,
    };
    return (await client.post('/outbox', batch).expect(200)).body.results;
  }

  return {
    memberId: client.memberId,
    queue,
    listRows,
    listLines,
    pushQueue,
    /** Sets `madeAt` for the items that are queued from now on. */
    setTime(time: string) {
      madeAt = time;
    },
    async syncQueue() {
      await pushQueue();
      queue.length = 0;
      page = await pullPage(client);
    },
    async enqueueWrite<Entity extends SingleEntity>(entity: Entity, input: PayloadInput<Entity>) {
      const now = client.server.clock.getNow();
      const member = createLookup('members')(client.memberId);
      const payload = authorizeWrite(member, entity, input);
      const plan = await planWrite(
        source,
        { member, now, today: getBusinessDate(now) },
        entity,
        payload,
      );
      if (plan !== 'superseded') enqueueItem(entity, payload, plan);
    },
    enqueueDelivery(input: PayloadInput<'delivery'>) {
      const markId = randomUUID();
      const payload = deliveryPayloadSchema.parse({ ...input, markId });
      const rows = {
        linesById: indexById(listLines(payload.customerId, payload.date)),
        getStop: createLookup('customers'),
        getProduct: createLookup('products'),
        prices: buildPriceIndex(page.changes.priceVersions),
      };
      const lines = planLineChanges(
        rows,
        { markId, memberId: client.memberId, payload },
        payload.date,
      );
      const quantityChanges = lines.flatMap((line) =>
        listQuantityChanges(rows.linesById.get(line.id), line),
      );
      enqueueItem('delivery', payload, [
        ...lines.map((line) => createPutEffect('deliveries', line)),
        ...planQuantityChanges(quantityChanges, rows.getProduct),
      ]);
    },
  };
}

export type OfflinePhone = Awaited<ReturnType<typeof createOfflinePhone>>;
