import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createRoute } from '../support/factories.ts';
import { applyItem, queueItems } from '../support/outbox.ts';
import { createStaffedStop, fetchReviewItems } from '../support/reviews.ts';
import { createMember } from '../support/accounts.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { buildSync, fetchDeliveredQuantities, MARK_DATE } from './markSyncs.ts';

const server = setUpTestServer();

it.each([
  [
    'subscriptionVersion',
    ({ subscriptionId }) => ({
      subscriptionId,
      effectiveFrom: MARK_DATE,
      pattern: 'weekdays',
      weekdays: [0, 1],
    }),
  ],
  ['customer', ({ customerId, otherRouteId }) => ({ id: customerId, routeId: otherRouteId })],
])(
  'a late %s edit that stops nothing keeps a Mark the rest that its marker then paused',
  async (entity, buildPayload) => {
    const stop = await createStaffedStop(server);
    const { owner, subscriptionId } = stop;
    const { id: otherRouteId } = await createRoute(owner, { name: 'Route B' });
    const manager = await createMember(owner, { role: 'manager' });
    const payload = buildPayload({ ...stop, otherRouteId });
    const pushEdit = await queueItems(manager, [{ entity, payload }]);
    await buildSync('owner', ['05:20', { markSource: 'bulk' }])(stop);
    await applyItem(owner, 'pause', { id: randomUUID(), subscriptionId, fromDate: MARK_DATE });

    expect(await pushEdit()).toMatchObject([{ status: 'applied' }]);

    expect(await fetchDeliveredQuantities(owner)).toEqual([1]);
    expect(await fetchReviewItems(owner)).toEqual([]);
  },
);
