import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createRoute, markDelivery } from '../support/factories.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import type { TestStop } from '../support/stops.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createUnmarkedStop, fetchDays } from './unmarkedStop.ts';

const server = setUpTestServer();

describe('pauses', () => {
  async function createPausedStop(fromDate: string, toDate?: string) {
    const { owner, subscriptionId } = await createUnmarkedStop(server);
    const id = randomUUID();
    await applyItem(owner, 'pause', { id, subscriptionId, fromDate, toDate });
    return { owner, id };
  }

  it('cancels the lines of its dates, both bounds included', async () => {
    const { owner } = await createPausedStop('2026-11-02', '2026-11-04');

    expect(await fetchDays(owner)).toEqual([1, 5]);
  });

  it("restores today's line once when a pause from today is deleted", async () => {
    const { owner, id } = await createPausedStop('2026-11-05');
    expect(await fetchDays(owner)).toEqual([1, 2, 3, 4]);

    await applyItem(owner, 'pause', { id, isDeleted: true });

    expect(await fetchDays(owner)).toEqual([1, 2, 3, 4, 5]);
  });

  it('makes the dates after a new toDate due again', async () => {
    const { owner, id } = await createPausedStop('2026-11-02');

    await applyItem(owner, 'pause', { id, toDate: '2026-11-03' });

    expect(await fetchDays(owner)).toEqual([1, 4, 5]);
  });

  it('refuses a toDate before the stored fromDate', async () => {
    const { owner, id } = await createPausedStop('2026-11-02');

    const result = await pushItem(owner, 'pause', { id, toDate: '2026-11-01' });

    expect(result.error?.details).toEqual({
      issues: [{ path: 'toDate', message: 'END_BEFORE_START' }],
    });
  });

  it('supersedes an edit of a pause that was deleted', async () => {
    const { owner, id } = await createPausedStop('2026-11-02');
    await applyItem(owner, 'pause', { id, isDeleted: true });

    expect((await pushItem(owner, 'pause', { id, toDate: '2026-11-03' })).status).toBe(
      'superseded',
    );
  });

  it.each(['manual', 'bulk'] as const)('keeps a %s mark', async (markSource) => {
    const { owner, subscription, subscriptionId } = await createUnmarkedStop(server);
    await markDelivery(owner, subscription, { date: '2026-11-03', markSource });

    await applyItem(owner, 'pause', { id: randomUUID(), subscriptionId, fromDate: '2026-11-01' });

    expect(await fetchDays(owner)).toEqual([3]);
  });
});

describe('holidays', () => {
  const dates = { fromDate: '2026-11-02', toDate: '2026-11-05' };

  it.each([
    ['the business', () => ({})],
    ['the route', ({ routeId }: TestStop) => ({ routeId })],
    ['the product', ({ productId }: TestStop) => ({ productId })],
  ])('cancels the lines of %s', async (_description, getScope) => {
    const stop = await createUnmarkedStop(server);

    await applyItem(stop.owner, 'holiday', { id: randomUUID(), ...dates, ...getScope(stop) });

    expect(await fetchDays(stop.owner)).toEqual([1]);
  });

  it.each([
    [{ isDeleted: true }, [1, 2, 3, 4, 5]],
    [{ fromDate: '2026-11-01', toDate: '2026-11-03' }, [4, 5]],
  ])('after the change %o leaves the days %o', async (change, expectedDays) => {
    const { owner } = await createUnmarkedStop(server);
    const id = randomUUID();
    await applyItem(owner, 'holiday', { id, ...dates });

    await applyItem(owner, 'holiday', { id, ...change });

    expect(await fetchDays(owner)).toEqual(expectedDays);
  });

  it('applies to a customer only from the day on which they join its route', async () => {
    const { owner, customerId } = await createUnmarkedStop(server);
    const { id: routeId } = await createRoute(owner);
    await applyItem(owner, 'holiday', { id: randomUUID(), routeId, ...dates });

    await applyItem(owner, 'customer', { id: customerId, routeId, actionDate: '2026-11-04' });

    expect(await fetchDays(owner)).toEqual([1, 2, 3]);
  });

  it.each([
    ['customer', ({ customerId }: TestStop) => ({ id: customerId, routeId: null })],
    ['route', ({ routeId }: TestStop) => ({ id: routeId, isDeleted: true })],
  ] as const)(
    'still covers past days after a %s change empties its route',
    async (entity, getChange) => {
      const stop = await createUnmarkedStop(server);
      const { owner, routeId, subscriptionId } = stop;
      await applyItem(owner, 'holiday', { id: randomUUID(), routeId, ...dates });
      await applyItem(owner, entity, { ...getChange(stop), actionDate: '2026-11-04' });

      // This recalculates every date from the 1st.
      await applyItem(owner, 'subscriptionVersion', {
        subscriptionId,
        quantity: 2,
        effectiveFrom: '2026-11-01',
      });

      expect(await fetchDays(owner)).toEqual([1, 4, 5]);
    },
  );
});
