import { describe, expect, it } from 'vitest';

import { createOwner } from '../support/accounts.ts';
import { createBilledAccount, reversePayment } from '../support/billing.ts';
import { createCustomer, recordPayment } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

async function createDebtors() {
  const owner = await createOwner(server);
  await createCustomer(owner, { name: 'Oldest', openingBalancePaise: 10_000 });
  server.clock.setDate('2026-11-20');
  await createCustomer(owner, { name: 'Largest', openingBalancePaise: 90_000 });
  await createCustomer(owner, { name: 'Advance', openingBalancePaise: -5000 });
  await createCustomer(owner, { name: 'Settled' });
  return owner;
}

describe('GET /dues', () => {
  it.each([
    { sort: 'amount', names: ['Largest', 'Oldest'] },
    { sort: 'age', names: ['Oldest', 'Largest'] },
  ])('lists only the customers who owe, by $sort', async ({ sort, names }) => {
    const owner = await createDebtors();

    const { body } = await owner.get('/dues', { sort }).expect(200);

    expect(body.items).toMatchObject(names.map((customerName) => ({ customerName })));
  });

  it('gives the totals of all pages on each page', async () => {
    const owner = await createDebtors();
    const { nextCursor } = (await owner.get('/dues', { limit: 1 }).expect(200)).body;

    const { body } = await owner.get('/dues', { cursor: nextCursor }).expect(200);

    expect(body).toMatchObject({
      items: [{ customerName: 'Oldest' }],
      totalPaise: 100_000,
      customerCount: 2,
    });
  });

  it.each([
    { amountPaise: 19_999, oldestDueDate: '2026-11-01' },
    { amountPaise: 20_000, oldestDueDate: '2026-12-01' },
  ])(
    'dates the dues from $oldestDueDate after paying $amountPaise of an opening 20000',
    async ({ amountPaise, oldestDueDate }) => {
      const { owner, customer } = await createBilledAccount(server, {
        customer: { openingBalancePaise: 20_000 },
      });
      server.clock.setDate('2026-12-05');
      await recordPayment(owner, { customerId: customer.id, amountPaise });

      const { body } = await owner.get('/dues').expect(200);

      expect(body.items).toMatchObject([{ oldestDueDate, lastPaymentDate: '2026-12-05' }]);
    },
  );

  it('ignores a reversed payment', async () => {
    const { owner, customer } = await createBilledAccount(server, {
      customer: { openingBalancePaise: 20_000 },
    });
    const payment = await recordPayment(owner, { customerId: customer.id, amountPaise: 200_000 });
    await reversePayment(owner, payment.id);

    const { body } = await owner.get('/dues').expect(200);

    expect(body.items).toMatchObject([{ oldestDueDate: '2026-11-01', lastPaymentDate: null }]);
  });

  it('keeps a deactivated customer', async () => {
    const { owner, customer } = await createBilledAccount(server);
    await applyItem(owner, 'customer', { id: customer.id, active: false });

    const { body } = await owner.get('/dues').expect(200);

    expect(body.items).toMatchObject([{ active: false, balancePaise: 180_000 }]);
  });
});
