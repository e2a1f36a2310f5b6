import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { adjustDelivery, billMonth, voidInvoice } from '../support/billing.ts';
import { buildMark } from '../support/factories.ts';
import { pushItem } from '../support/outbox.ts';
import { acceptAllItems, type StaffedStop } from '../support/reviews.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createOffice, FIRST_DATE, getCanCount, listReturnedCounts } from './office.ts';

const server = setUpTestServer();

describe('after the bill', () => {
  async function createBilledOffice() {
    const office = await createOffice(server, { assumeDelivered: true });
    server.clock.setDate('2026-12-01');
    return { ...office, invoice: await billMonth(office.owner) };
  }

  it('the invoice shows the cans that the customer really has', async () => {
    expect((await createBilledOffice()).invoice.canCount).toBe(6);
  });

  it.each([
    { deliveredQty: 0, returnedCount: null, canCount: 6 },
    { deliveredQty: 4, returnedCount: 4, canCount: 6 },
    { deliveredQty: 8, returnedCount: 6, canCount: 8 },
  ])(
    'a correction to $deliveredQty takes back $returnedCount',
    async ({ deliveredQty, returnedCount, canCount }) => {
      const office = await createBilledOffice();

      await adjustDelivery(office.owner, office.subscription, FIRST_DATE, deliveredQty);

      expect(await listReturnedCounts(office)).toEqual([returnedCount, 6, 6]);
      expect(await getCanCount(office)).toBe(canCount);
    },
  );

  it.each([
    { extraQty: 2, canCount: 8 },
    { extraQty: -2, canCount: 6 },
  ])("a late extra of $extraQty keeps an assumed day's empties", async ({ extraQty, canCount }) => {
    const office = await createBilledOffice();
    const extra = { date: FIRST_DATE, status: undefined, extraQty };
    await pushItem(office.staff, 'delivery', buildMark(office.staff, office.subscription, extra));

    await acceptAllItems(office.owner);

    expect(await getCanCount(office)).toBe(canCount);
  });

  it('reviews empties that were set for an assumed day without a tap', async () => {
    const office = await createBilledOffice();
    const count = { date: FIRST_DATE, status: undefined, returnedCount: 4 };
    await pushItem(office.staff, 'delivery', buildMark(office.staff, office.subscription, count));

    await acceptAllItems(office.owner);

    expect(await getCanCount(office)).toBe(8);
  });

  async function acceptLateSale(
    { owner, staff, subscription, productId }: StaffedStop,
    shift: 'morning' | 'evening',
    markSource: 'manual' | 'bulk' = 'manual',
  ) {
    await pushItem(staff, 'delivery', {
      ...buildMark(staff, subscription, { date: FIRST_DATE }),
      markSource,
      lines: [{ id: randomUUID(), productId, shift, status: 'delivered', expectedQty: 2 }],
    });
    await acceptAllItems(owner);
  }

  it("a correction does not take a late sale's full cans for empties", async () => {
    const office = await createBilledOffice();
    await acceptLateSale(office, 'morning');

    await adjustDelivery(office.owner, office.subscription, FIRST_DATE, 8);

    expect(await getCanCount(office)).toBe(10);
  });

  it('a late order that Mark the rest delivered counts once it is accepted', async () => {
    const office = await createBilledOffice();

    await acceptLateSale(office, 'morning', 'bulk');

    expect(await getCanCount(office)).toBe(8);
  });

  it('a late sale keeps its shift', async () => {
    const office = await createBilledOffice();

    await acceptLateSale(office, 'evening');

    const { body } = await office.owner.get('/deliveries', {
      fromDate: FIRST_DATE,
      toDate: FIRST_DATE,
    });
    expect(body.items).toContainEqual(
      expect.objectContaining({ shift: 'evening', deliveredQty: 2 }),
    );
  });

  it('a late count of empties is reviewed, and counts once through a void', async () => {
    const office = await createBilledOffice();
    const { owner, staff, subscription } = office;
    await pushItem(
      staff,
      'delivery',
      buildMark(staff, subscription, { date: FIRST_DATE, returnedCount: 4 }),
    );
    expect(await getCanCount(office)).toBe(6);

    await acceptAllItems(owner);
    expect(await getCanCount(office)).toBe(8);

    await voidInvoice(owner, office.invoice.id);
    expect(await listReturnedCounts(office)).toEqual([4, 6, 6]);
    expect(await getCanCount(office)).toBe(8);
  });
});
