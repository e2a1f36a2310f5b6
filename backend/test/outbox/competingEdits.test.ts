import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { PayloadInput } from '../../src/domain/entities.ts';
import { createCustomer, createRoute } from '../support/factories.ts';
import { applyItem, type TestItem } from '../support/outbox.ts';
import { pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import {
  buildEdit,
  createManagedStop,
  MONDAY,
  pushEdit,
  TODAY,
  TUESDAY,
  type ManagedStop,
} from './competingEdits.ts';

const server = setUpTestServer();
let stop: ManagedStop;

beforeEach(async () => {
  stop = await createManagedStop(server);
});

function editTerms(terms: Partial<PayloadInput<'subscriptionVersion'>>): TestItem {
  const { subscriptionId } = stop;
  return buildEdit('subscriptionVersion', { subscriptionId, effectiveFrom: MONDAY, ...terms });
}

function editPrice(price: Partial<PayloadInput<'priceVersion'>>): TestItem {
  return buildEdit('priceVersion', { productId: stop.productId, effectiveFrom: MONDAY, ...price });
}

function editCustomer(fields: Partial<PayloadInput<'customer'>>): TestItem {
  return buildEdit('customer', { id: stop.customerId, ...fields });
}

async function fetchPricesByDate(): Promise<Record<string, number | null>> {
  const versions = await pullRows(stop.owner, 'priceVersions');
  return Object.fromEntries(versions.map((row) => [row.effectiveFrom, row.pricePaise]));
}

describe.each(['manager', 'owner'])(
  'the manager edits at 09:00 and the owner at 18:00, and the %s syncs first',
  (firstSender) => {
    async function pushEdits(earlierEdit: TestItem, laterEdit: TestItem): Promise<void> {
      const pushes = [
        () => pushEdit(stop.manager, '09:00', earlierEdit),
        () => pushEdit(stop.owner, '18:00', laterEdit),
      ];
      for (const push of firstSender === 'manager' ? pushes : pushes.reverse())
        expect(await push()).not.toBe('rejected');
    }

    it('keeps the later quantity', async () => {
      await pushEdits(editTerms({ quantity: 2 }), editTerms({ quantity: 3 }));

      expect(await pullRows(stop.owner, 'subscriptionVersions')).toMatchObject([{ quantity: 3 }]);
    });

    it('keeps the fields that only the earlier edit sets', async () => {
      await pushEdits(
        editCustomer({ name: 'Earlier', landmark: 'Temple' }),
        editCustomer({ name: 'Later' }),
      );

      expect(await pullRows(stop.owner, 'customers')).toMatchObject([
        { name: 'Later', landmark: 'Temple' },
      ]);
    });

    it('keeps the later pattern without the days of the earlier one', async () => {
      await pushEdits(
        editTerms({ quantity: 2, pattern: 'weekdays', weekdays: [1] }),
        editTerms({ pattern: 'alternate' }),
      );

      expect(await pullRows(stop.owner, 'subscriptionVersions')).toMatchObject([
        { quantity: 2, pattern: 'alternate', weekdays: null },
      ]);
    });

    it('removes a planned change except for the term that was set later', async () => {
      await pushEdit(stop.owner, '07:00', editTerms({ quantity: 2, shift: 'evening' }));

      await pushEdits(editTerms({ isDeleted: true }), editTerms({ quantity: 3 }));

      expect(await pullRows(stop.owner, 'subscriptionVersions')).toMatchObject([
        { quantity: 3, shift: null },
      ]);
    });

    it('leaves a planned change that was removed later removed', async () => {
      await pushEdits(editTerms({ quantity: 2 }), editTerms({ isDeleted: true }));

      expect(await pullRows(stop.owner, 'subscriptionVersions')).toEqual([]);
    });

    it('keeps the later end date', async () => {
      const id = stop.subscriptionId;

      await pushEdits(
        buildEdit('subscription', { id, endDate: MONDAY }),
        buildEdit('subscription', { id, endDate: TUESDAY }),
      );

      expect(await pullRows(stop.owner, 'subscriptions')).toMatchObject([{ endDate: TUESDAY }]);
    });

    it('does not refuse an overruled end that precedes the later start of its pause', async () => {
      const id = randomUUID();
      const { subscriptionId } = stop;
      await pushEdit(
        stop.owner,
        '07:00',
        buildEdit('pause', { id, subscriptionId, fromDate: TODAY }),
      );
      const range = { fromDate: TUESDAY, toDate: '2026-11-05' };

      await pushEdits(
        buildEdit('pause', { id, toDate: MONDAY }),
        buildEdit('pause', { id, ...range }),
      );

      expect(await pullRows(stop.owner, 'pauses')).toMatchObject([range]);
    });

    it('keeps the later price over one typed in Edit product', async () => {
      await pushEdits(
        buildEdit('product', { id: stop.productId, pricePaise: 6500, priceEffectiveFrom: MONDAY }),
        editPrice({ pricePaise: 7000 }),
      );

      expect(await fetchPricesByDate()).toEqual({ [TODAY]: 6000, [MONDAY]: 7000 });
    });

    it.each([
      { laterDate: MONDAY, expected: { [MONDAY]: 7000, [TUESDAY]: 6500 } },
      { laterDate: TUESDAY, expected: { [TUESDAY]: 7000 } },
    ])('moves a price, and keeps the later one of $laterDate', async ({ laterDate, expected }) => {
      await pushEdit(stop.owner, '07:00', editPrice({ pricePaise: 6500 }));

      await pushEdits(
        editPrice({ pricePaise: 6500, previousEffectiveFrom: MONDAY, effectiveFrom: TUESDAY }),
        editPrice({ pricePaise: 7000, effectiveFrom: laterDate }),
      );

      expect(await fetchPricesByDate()).toEqual({ [TODAY]: 6000, ...expected });
    });

    it('keeps the later cost over one typed in Edit product', async () => {
      const { productId } = stop;

      await pushEdits(
        buildEdit('product', { id: productId, costPaise: 4000 }),
        buildEdit('costVersion', { productId, effectiveFrom: TODAY, costPaise: 4500 }),
      );

      expect(await pullRows(stop.owner, 'costVersions')).toMatchObject([{ costPaise: 4500 }]);
    });

    it('leaves an issue that was deleted later deleted', async () => {
      const issue = { productId: stop.productId, deliveryDate: MONDAY };

      await pushEdits(
        buildEdit('productIssue', issue),
        buildEdit('productIssue', { ...issue, isDeleted: true }),
      );

      expect(await pullRows(stop.owner, 'productIssues')).toEqual([]);
    });

    it('keeps both of two moves on different days', async () => {
      const [earlier, later] = [await createRoute(stop.owner), await createRoute(stop.owner)];
      server.clock.setDate(TUESDAY);

      await pushEdits(
        editCustomer({ routeId: earlier.id, actionDate: MONDAY }),
        editCustomer({ routeId: later.id, actionDate: TUESDAY }),
      );

      const formerRoutes = [
        { routeId: stop.routeId, toDate: TODAY },
        { routeId: earlier.id, toDate: MONDAY },
      ];
      expect(await pullRows(stop.owner, 'customers')).toMatchObject([
        { routeId: later.id, formerRoutes },
      ]);
    });

    it('keeps the later of two moves on one day', async () => {
      const [earlier, later] = [await createRoute(stop.owner), await createRoute(stop.owner)];

      await pushEdits(editCustomer({ routeId: earlier.id }), editCustomer({ routeId: later.id }));

      expect(await pullRows(stop.owner, 'customers')).toMatchObject([{ routeId: later.id }]);
    });

    it('keeps the later stop order', async () => {
      const { owner, routeId, customerId } = stop;
      const { id: otherId } = await createCustomer(owner, { routeId });

      await pushEdits(
        buildEdit('stopOrder', { routeId, customerIds: [customerId, otherId] }),
        buildEdit('stopOrder', { routeId, customerIds: [otherId, customerId] }),
      );

      const customers = await pullRows(owner, 'customers');
      expect(customers.find(({ id }) => id === otherId)?.sequence).toBe(1);
    });

    it('leaves a customer who was activated later active', async () => {
      await pushEdits(editCustomer({ active: false }), editCustomer({ active: true }));

      expect(await pullRows(stop.owner, 'customers')).toMatchObject([{ active: true }]);
    });

    it('stops deliveries from the earlier of two deactivations', async () => {
      server.clock.setDate(TUESDAY);

      await pushEdits(
        editCustomer({ active: false, actionDate: MONDAY }),
        editCustomer({ active: false, actionDate: TUESDAY }),
      );

      expect(await pullRows(stop.owner, 'subscriptions')).toMatchObject([{ endDate: TODAY }]);
    });

    it('keeps a holiday deleted although it was edited later', async () => {
      const id = randomUUID();
      await applyItem(stop.owner, 'holiday', { id, fromDate: MONDAY, toDate: MONDAY });

      await pushEdits(
        buildEdit('holiday', { id, isDeleted: true }),
        buildEdit('holiday', { id, toDate: TUESDAY }),
      );

      expect(await pullRows(stop.owner, 'holidays')).toEqual([]);
    });
  },
);
