import { setImmediate } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { createFairQueue } from '../../src/runtime/admission.ts';

const { signal } = new AbortController();
const runForever = () => new Promise(() => {});

function createQueue(overrides = {}) {
  return createFairQueue({ concurrency: 1, maxTasksPerBusiness: 3, maxTaskCount: 9, ...overrides });
}

it('serves businesses round-robin', async () => {
  const queue = createQueue();
  const servedIds = [];

  await Promise.all([...'aaabbc'].map((id) => queue.runTask(id, signal, () => servedIds.push(id))));

  expect(servedIds.join('')).toBe('abcaba');
});

it("keeps a free slot for another business while one business's tasks wait", async () => {
  const queue = createQueue({ concurrency: 2 });
  const task = vi.fn(runForever);
  void queue.runTask('a', signal, task);
  void queue.runTask('a', signal, task);

  expect(await queue.runTask('b', signal, () => 'served')).toBe('served');
  await setImmediate();
  expect(task).toHaveBeenCalledOnce();
});

it.each([
  [{ maxTasksPerBusiness: 1 }, 'a', 429],
  [{ maxTaskCount: 1 }, 'b', 503],
])('with %o refuses a task of business %s with %i', async (limits, businessId, status) => {
  const queue = createQueue(limits);
  void queue.runTask('a', signal, runForever);

  await expect(queue.runTask(businessId, signal, vi.fn())).rejects.toMatchObject({
    status,
    details: { retryAfterSeconds: 5 },
  });
});

it('frees the slot of a task that fails', async () => {
  const queue = createQueue({ maxTaskCount: 1 });
  await expect(
    queue.runTask('a', signal, () => Promise.reject(new Error('failed'))),
  ).rejects.toThrow();

  expect(await queue.runTask('a', signal, () => 'served')).toBe('served');
});
