import { randomUUID } from 'node:crypto';
import type { Customer } from '../../src/domain/customer.ts';
import { getDeliveryId } from '../../src/domain/derivedIds.ts';
import type { Product } from '../../src/domain/product.ts';
import type {
  CycleResult,
  DueCycle,
  FinalizeResult,
  Invoice,
  InvoiceDetail,
  MonthSummary,
} from '../../src/modules/billing/invoices/schemas.ts';
import type { LedgerEntry } from '../../src/modules/ledger/statementSchemas.ts';
import type { DeliveryCorrection } from '../../src/modules/rounds/adjustmentSchemas.ts';
import { createOwner, type MemberClient } from './accounts.ts';
import type { RequestClient } from './apiClient.ts';
import { createSubscribedCustomer, markDeliveries, type TestSubscription } from './factories.ts';
import { applyItem } from './outbox.ts';
import type { TestServer } from './testServer.ts';

export const NOVEMBER = '2026-11';

type AccountOverrides = Parameters<typeof createSubscribedCustomer>[1] & {
  business?: Parameters<typeof createOwner>[1];
};

/** A new business whose one customer takes 1 L a day at ₹60, from today. */
export async function createAccount(server: TestServer, overrides: AccountOverrides = {}) {
  const owner = await createOwner(server, overrides.business);
  return { owner, ...(await createSubscribedCustomer(owner, overrides)) };
}

/** `createAccount` with all 30 days of November delivered, and the clock on 1 December. */
export async function createDeliveredAccount(server: TestServer, overrides: AccountOverrides = {}) {
  const account = await createAccount(server, overrides);
  server.clock.setDate('2026-12-01');
  await markDeliveries(account.owner, account.subscription, '2026-11-01', '2026-11-30');
  return account;
}

/** `createDeliveredAccount` with November's invoice final. */
export async function createBilledAccount(server: TestServer, overrides: AccountOverrides = {}) {
  const account = await createDeliveredAccount(server, overrides);
  return { ...account, invoice: await billMonth(account.owner) };
}

export async function listInvoices(client: RequestClient, query: object = {}): Promise<Invoice[]> {
  const { body } = await client.get('/invoices', { limit: 500, ...query }).expect(200);
  return body.items;
}

export async function getInvoice(client: RequestClient, id: string): Promise<InvoiceDetail> {
  return (await client.get(`/invoices/${id}`).expect(200)).body;
}

/** Generates, and returns all of the month's drafts. */
export async function generateDrafts(
  client: RequestClient,
  month = NOVEMBER,
  customerIds?: string[],
): Promise<Invoice[]> {
  await client.post('/invoices/generate', { month, customerIds }).expect(200);
  return listInvoices(client, { month, status: 'draft' });
}

export async function finalizeDrafts(
  client: RequestClient,
  month = NOVEMBER,
  customerIds?: string[],
): Promise<FinalizeResult> {
  return (await client.post('/invoices/finalize', { month, customerIds }).expect(200)).body;
}

/** Generates and finalizes, and returns the first of the new invoices in stop order. */
export async function billMonth(client: RequestClient, month = NOVEMBER): Promise<InvoiceDetail> {
  const [draft] = await generateDrafts(client, month);
  if (!draft) throw new Error(`month ${month} has nothing to bill`);
  await finalizeDrafts(client, month);
  return getInvoice(client, draft.id);
}

export async function listDueCycles(client: RequestClient): Promise<DueCycle[]> {
  return (await client.get('/cycle-invoices/due').expect(200)).body.items;
}

export async function finalizeDueCycles(
  client: RequestClient,
  customerIds?: string[],
): Promise<CycleResult> {
  return (await client.post('/cycle-invoices/finalize', { customerIds }).expect(200)).body;
}

export async function voidInvoice(
  client: RequestClient,
  invoiceId: string,
): Promise<InvoiceDetail> {
  const { body } = await client
    .post('/invoices/void', { invoiceId, reason: 'Wrong quantity' })
    .expect(200);
  return body;
}

export async function getMonthSummary(
  client: RequestClient,
  month = NOVEMBER,
  customerId?: string,
): Promise<MonthSummary> {
  return (await client.get('/invoices/summary', { month, customerId }).expect(200)).body;
}

/** Newest first. */
export async function listLedgerEntries(
  client: RequestClient,
  customerId: string,
): Promise<LedgerEntry[]> {
  const { body } = await client.get(`/customers/${customerId}/ledger`, { limit: 500 }).expect(200);
  return body.items;
}

export async function getBalancePaise(client: RequestClient, customerId: string): Promise<number> {
  const { body } = await client.get(`/customers/${customerId}/ledger`, { limit: 1 }).expect(200);
  return body.balancePaise;
}

/** The first customer and the first product, as a phone receives them. */
export async function pullAccountRows(
  client: RequestClient,
): Promise<{ customer: Customer; product: Product }> {
  const { changes } = (await client.get('/sync').expect(200)).body;
  return { customer: changes.customers[0], product: changes.products[0] };
}

export function buildCorrection(
  subscription: TestSubscription,
  date: string,
  deliveredQty: number,
): { customerId: string; delivery: DeliveryCorrection } {
  const { id: subscriptionId, customerId, productId } = subscription;
  const id = getDeliveryId(subscriptionId, date);
  return { customerId, delivery: { id, subscriptionId, productId, date, deliveredQty } };
}

export async function adjustDelivery(
  client: RequestClient,
  subscription: TestSubscription,
  date: string,
  deliveredQty: number,
): Promise<void> {
  await client
    .post('/adjustments', {
      id: randomUUID(),
      ...buildCorrection(subscription, date, deliveredQty),
    })
    .expect(200);
}

export async function adjustBalance(
  client: RequestClient,
  customerId: string,
  amountPaise: number,
): Promise<void> {
  await client.post('/adjustments', { id: randomUUID(), customerId, amountPaise }).expect(200);
}

export async function reversePayment(client: RequestClient, paymentId: string): Promise<void> {
  await client.post(`/payments/${paymentId}/reverse`, { reason: 'Mistyped amount' }).expect(200);
}

export async function downloadInvoicePdf(client: RequestClient, id = ''): Promise<Buffer> {
  return (await client.get(`/invoices/${id}/pdf`).expect(200)).body;
}

/** Saves a list price from 1 November, and gives it to the month's unbilled deliveries. */
export async function repriceNovember(
  client: MemberClient,
  productId: string,
  pricePaise: number,
): Promise<void> {
  await applyItem(client, 'priceVersion', { productId, effectiveFrom: '2026-11-01', pricePaise });
  await client
    .post('/price-corrections', { productId, fromDate: '2026-11-01', toDate: '2026-11-30' })
    .expect(200);
}
