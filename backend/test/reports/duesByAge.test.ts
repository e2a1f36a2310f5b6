import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createOwner } from '../support/accounts.ts';
import { adjustBalance, reversePayment } from '../support/billing.ts';
import { createCustomer, recordPayment } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { getReport, sumLedgers } from './readers.ts';

const server = setUpTestServer();

describe('dues', () => {
  /** ₹100 charged on 1 November and ₹200 on 20 December, seen on 10 January. */
  async function createAgedDues() {
    const owner = await createOwner(server);
    const { id: customerId } = await createCustomer(owner, { openingBalancePaise: 10_000 });
    server.clock.setDate('2026-12-20');
    await adjustBalance(owner, customerId, 20_000);
    server.clock.setDate('2027-01-10');
    return { owner, customerId };
  }

  it.each([
    [4000, [20_000, 0, 6000, 0]],
    [15_000, [15_000, 0, 0, 0]],
  ])(
    'are aged after a payment of %d paise settles the oldest first',
    async (amountPaise, expected) => {
      const { owner, customerId } = await createAgedDues();
      await recordPayment(owner, { customerId, amountPaise });

      const { dues } = await getReport(owner, '2027-01');

      expect(dues.byAge.map((range) => range.amountPaise)).toEqual(expected);
      expect(dues.totalPaise).toBe(await sumLedgers(owner));
    },
  );

  it('keep their age when a payment is reversed', async () => {
    const { owner, customerId } = await createAgedDues();
    const payment = await recordPayment(owner, { customerId, amountPaise: 30_000 });
    await reversePayment(owner, payment.id);

    expect(
      (await getReport(owner, '2027-01')).dues.byAge.map((range) => range.amountPaise),
    ).toEqual([20_000, 0, 10_000, 0]);
  });

  it("are not reduced by another customer's advance", async () => {
    const { owner } = await createAgedDues();
    await createCustomer(owner, { openingBalancePaise: -5000, depositPaise: 700 });

    expect((await getReport(owner, '2027-01')).dues).toMatchObject({
      totalPaise: 30_000,
      advancePaise: 5000,
      depositPaise: 700,
    });
  });
});

it("reports a past month's dues, deposits and containers as of its last day", async () => {
  const owner = await createOwner(server);
  const { id: customerId } = await createCustomer(owner, {
    openingBalancePaise: 10_000,
    depositPaise: 700,
    openingContainers: { can: 3 },
  });
  const date = '2027-01-10';
  server.clock.setDate(date);
  await recordPayment(owner, { customerId, amountPaise: 15_000 });
  await applyItem(owner, 'depositEntry', {
    id: randomUUID(),
    customerId,
    date,
    kind: 'refunded',
    amountPaise: 700,
  });
  await applyItem(owner, 'returnableTxn', {
    id: randomUUID(),
    customerId,
    date,
    type: 'can',
    returned: 2,
  });

  expect(await getReport(owner, '2026-12')).toMatchObject({
    dues: {
      totalPaise: 10_000,
      advancePaise: 0,
      depositPaise: 700,
      byAge: [0, 10_000, 0, 0].map((amountPaise) => ({ amountPaise })),
    },
    containers: [{ type: 'can', heldCount: 3 }],
  });
});
