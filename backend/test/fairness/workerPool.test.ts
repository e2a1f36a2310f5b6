import { threadId } from 'node:worker_threads';
import { expect, it, vi } from 'vitest';
import { workerPool } from '../../dev/dependencies.ts';
import { exhaustHeap, getThreadId, incrementForever, refuseRows } from './workerTasks.ts';

function runTask(run, args = [], signal = undefined) {
  const moduleUrl = new URL('workerTasks.ts', import.meta.url).href;
  return workerPool.runTask({ moduleUrl, run }, args, signal);
}

it('runs a task in another thread', async () => {
  expect(await runTask(getThreadId)).toBeGreaterThan(threadId);
});

it("keeps an HttpError's status, code and details", async () => {
  await expect(runTask(refuseRows, [7])).rejects.toMatchObject({
    status: 422,
    code: 'TOO_MANY_ROWS',
    details: { maxRowCount: 7 },
  });
});

it('stops a task that never yields when its signal aborts', async () => {
  const counter = new Int32Array(new SharedArrayBuffer(4));
  const controller = new AbortController();
  const result = runTask(incrementForever, [counter], controller.signal);
  await vi.waitUntil(() => Atomics.load(counter, 0) !== 0, { timeout: 30_000 });

  controller.abort();

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  await expect.poll(() => Atomics.exchange(counter, 0, 0), { timeout: 30_000 }).toBe(0);
});

it('refuses a task that exceeds the heap limit, and runs the next', async () => {
  await expect(runTask(exhaustHeap)).rejects.toMatchObject({ code: 'PAYLOAD_TOO_LARGE' });

  expect(await runTask(getThreadId)).toBeGreaterThan(threadId);
});
