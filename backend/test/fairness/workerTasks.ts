import { threadId } from 'node:worker_threads';
import { HttpError } from '../../src/domain/httpError.ts';

export async function getThreadId(): Promise<number> {
  return threadId;
}

export async function refuseRows(maxRowCount: number): Promise<void> {
  throw new HttpError(422, 'TOO_MANY_ROWS', 'too many rows', { maxRowCount });
}

export async function incrementForever(counter: Int32Array): Promise<void> {
  for (;;) Atomics.add(counter, 0, 1);
}

export async function exhaustHeap(): Promise<void> {
  const arrays = [];
  for (;;) arrays.push(new Array(100_000).fill(0));
}
