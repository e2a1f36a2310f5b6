import { describe, expect, it } from 'vitest';

import { createOwner } from '../support/accounts.ts';
import {
  billMonth,
  createAccount,
  createBilledAccount,
  createDeliveredAccount,
  generateDrafts,
  getMonthSummary,
  NOVEMBER,
  voidInvoice,
} from '../support/billing.ts';
import { createSubscription, markDelivery, recordPayment } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createOrderCustomer } from './factories.ts';

const server = setUpTestServer();

describe('GET /invoices/summary', () => {
  it('is all zero for a new business', async () => {
    expect(await getMonthSummary(await createOwner(server))).toEqual({
      billedPaise: 0,
      collectedPaise: 0,
      roundOffPaise: 0,
      outstandingPaise: 0,
      finalCount: 0,
      draftCount: 0,
      draftSubtotalPaise: 0,
      unbilledCustomerCount: 0,
      unmarkedStopCount: 0,
      unmarkedDates: [],
      earlierUnbilledMonths: [],
      correctionPaise: 0,
      productsWithoutHsnCode: [],
    });
  });

  it('counts a draft as not billed yet', async () => {
    const { owner } = await createDeliveredAccount(server);
    await generateDrafts(owner);

    expect(await getMonthSummary(owner)).toMatchObject({
      billedPaise: 0,
      draftCount: 1,
      draftSubtotalPaise: 180_000,
      unbilledCustomerCount: 1,
    });
  });

  it('counts a payment as collected only after it has settled older dues', async () => {
    const { owner, customer } = await createBilledAccount(server, {
      customer: { openingBalancePaise: 20_000 },
    });
    await recordPayment(owner, { customerId: customer.id, amountPaise: 150_000 });

    expect(await getMonthSummary(owner)).toMatchObject({
      billedPaise: 180_000,
      collectedPaise: 130_000,
      outstandingPaise: 50_000,
      unbilledCustomerCount: 0,
    });
  });

  it('does not count a void invoice', async () => {
    const { owner, invoice } = await createBilledAccount(server);
    await voidInvoice(owner, invoice.id);

    expect(await getMonthSummary(owner)).toMatchObject({
      billedPaise: 0,
      finalCount: 0,
      unbilledCustomerCount: 1,
    });
  });

  it('counts an unmarked stop once, and only before today', async () => {
    const { owner, customer, product } = await createAccount(server);
    await createSubscription(owner, { customerId: customer.id, productId: product.id });
    server.clock.setDate('2026-11-03');

    expect(await getMonthSummary(owner)).toMatchObject({
      unmarkedStopCount: 2,
      unmarkedDates: [
        { date: '2026-11-01', stopCount: 1 },
        { date: '2026-11-02', stopCount: 1 },
      ],
    });
  });

  it('does not count unmarked stops that are locked', async () => {
    const { owner, subscription } = await createAccount(server);
    server.clock.setDate('2026-11-10');
    await markDelivery(owner, subscription);
    await billMonth(owner);
    server.clock.setDate('2026-11-12');

    expect((await getMonthSummary(owner)).unmarkedDates).toEqual([
      { date: '2026-11-11', stopCount: 1 },
    ]);
  });

  it('names the earlier months that have unbilled deliveries', async () => {
    const { owner, subscription } = await createBilledAccount(server);
    await markDelivery(owner, subscription);
    await billMonth(owner, '2026-12');
    server.clock.setDate('2027-02-01');
    await markDelivery(owner, subscription, { date: '2026-12-31' });
    await markDelivery(owner, subscription);

    expect((await getMonthSummary(owner, '2027-02')).earlierUnbilledMonths).toEqual(['2026-12']);
  });

  it('covers only customerId', async () => {
    const { owner, product } = await createAccount(server);
    const other = await createOrderCustomer(owner, product.id);
    server.clock.setDate('2026-11-10');

    expect(await getMonthSummary(owner, NOVEMBER, other.id)).toMatchObject({
      unbilledCustomerCount: 1,
      unmarkedStopCount: 0,
    });
  });
});
