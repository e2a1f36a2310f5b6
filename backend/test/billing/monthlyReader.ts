import { randomUUID } from 'node:crypto';
import type { MemberClient } from '../support/accounts.ts';
import { billMonth, createAccount } from '../support/billing.ts';
import { applyItem } from '../support/outbox.ts';
import type { TestServer } from '../support/testServer.ts';

/** One paper from 1 November, at ₹199 a month and ₹7 a copy. The clock is on 1 January. */
export async function createReader(server: TestServer, overrides = {}, today = '2027-01-01') {
  const account = await createAccount(server, {
    product: { name: 'Sakal', unit: 'piece', pricePaise: 700 },
    ...overrides,
  });
  const { owner, product, customer, subscription } = account;
  const savePrice = (fields: object) =>
    applyItem(owner, 'priceVersion', {
      productId: product.id,
      effectiveFrom: '2026-11-01',
      ...fields,
    });
  await savePrice({ pricePaise: 700, monthlyPricePaise: 19_900 });
  server.clock.setDate(today);
  return {
    ...account,
    savePrice,
    saveOwnPrice: (fields: object) => savePrice({ customerId: customer.id, ...fields }),
    addPause: (fromDate: string, toDate: string | null) =>
      applyItem(owner, 'pause', {
        id: randomUUID(),
        subscriptionId: subscription.id,
        fromDate,
        toDate,
      }),
  };
}

export async function billLines(owner: MemberClient, month?: string) {
  return (await billMonth(owner, month)).lines.map((line) => [
    line.monthly?.dayCount,
    line.amountPaise,
  ]);
}
