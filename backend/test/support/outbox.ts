import { randomUUID } from 'node:crypto';
import type { OutboxEntity, PayloadInput } from '../../src/domain/entities.ts';
import type { ErrorCode } from '../../src/domain/errorCodes.ts';
import { MAX_OUTBOX_BATCH_SIZE } from '../../src/domain/syncProtocol.ts';
import type { RequestClient } from './apiClient.ts';
import { pullPage } from './sync.ts';

/** Loosely typed, so that a test can send an invalid item. */
export interface TestItem {
  clientId?: string;
  madeAt?: string;
  replayVersion?: number;
  entity: string;
  payload: unknown;
}

export interface TestItemResult {
  clientId: string;
  status: 'applied' | 'superseded' | 'rejected';
  syncVersion: number;
  error?: { code: ErrorCode; message: string; details?: Record<string, unknown> };
}

export async function pushItems(
  client: RequestClient,
  testItems: readonly TestItem[],
): Promise<TestItemResult[]> {
  const results: TestItemResult[] = [];
  for (let offset = 0; offset < testItems.length; offset += MAX_OUTBOX_BATCH_SIZE) {
    const items = testItems
      .slice(offset, offset + MAX_OUTBOX_BATCH_SIZE)
      .map((item) => ({ clientId: randomUUID(), ...item }));
    const { body } = await client.post('/outbox', { items }).expect(200);
    results.push(...body.results);
  }
  return results;
}

export async function pushItem<Entity extends OutboxEntity>(
  client: RequestClient,
  entity: Entity,
  payload: PayloadInput<Entity>,
): Promise<TestItemResult> {
  const [result] = await pushItems(client, [{ entity, payload }]);
  if (!result) throw new Error(`POST /outbox returned no result for the ${entity} item`);
  return result;
}

/** For arranging data: throws unless every item is applied. */
export async function applyItems(client: RequestClient, items: readonly TestItem[]): Promise<void> {
  const results = await pushItems(client, items);
  const failure = results.find((result) => result.status !== 'applied');
  if (failure) throw new Error(`outbox item was not applied: ${JSON.stringify(failure)}`);
}

export function applyItem<Entity extends OutboxEntity>(
  client: RequestClient,
  entity: Entity,
  payload: PayloadInput<Entity>,
): Promise<void> {
  return applyItems(client, [{ entity, payload }]);
}

/** Pulls now, and returns a function that sends the items as one batch without pulling again. */
export async function queueItems(
  client: RequestClient,
  testItems: readonly TestItem[],
): Promise<() => Promise<TestItemResult[]>> {
  const pulledVersion = (await pullPage(client)).syncVersion;
  const items = testItems.map((item) => ({ clientId: randomUUID(), ...item }));
  return async () =>
    (await client.post('/outbox', { items, pulledVersion }).expect(200)).body.results;
}

export function queueItem<Entity extends OutboxEntity>(
  client: RequestClient,
  entity: Entity,
  payload: PayloadInput<Entity>,
): Promise<() => Promise<TestItemResult[]>> {
  return queueItems(client, [{ entity, payload }]);
}
