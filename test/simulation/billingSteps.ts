import { addDays, getBusinessDate, getMonth } from '@domain/dates';
import type { SyncedRow, SyncedTable } from '@domain/syncProtocol';

import type { HttpClient } from '../../src/api/client';
import {
  DEFAULT_CLOSURE_VALUES,
  settleContainers,
} from '../../src/screens/billing/closeAccount/closureForm';
import { checkRefusal } from './arrivals';
import { TICK_MS } from './intents';
import { listPhoneRows } from './phone';
import { getOwnerPhone } from './team';
import type { Simulation } from './types';

// The owner's online actions. They skip the push that the app does first, which makes late marks
// more frequent.

/** An item whose row was refused, or an entry beyond the deposit, stays in Needs review until it is dismissed. */
const UNACCEPTABLE_REASONS = ['NOT_FOUND', 'AMOUNT_EXCEEDS_DEPOSIT'];

function getOwnerApi(simulation: Simulation): HttpClient {
  return getOwnerPhone(simulation).runtime.api;
}

function pickRecentMonth({ random, now }: Simulation): string {
  return getMonth(addDays(getBusinessDate(now), -random.getInteger(0, 10)));
}

async function pickOwnerRow<Table extends SyncedTable>(
  simulation: Simulation,
  table: Table,
): Promise<SyncedRow<Table>> {
  return simulation.random.pickItem(await listPhoneRows(getOwnerPhone(simulation), table));
}

export async function finalizeMonth(simulation: Simulation): Promise<void> {
  const api = getOwnerApi(simulation);
  const { id } = await pickOwnerRow(simulation, 'customers');
  const body = {
    month: pickRecentMonth(simulation),
    customerIds: simulation.random.getBoolean() ? [id] : undefined,
  };
  if (simulation.random.getBoolean(0.3)) await api.post('/deliveries/mark-rest', { body });
  await api.post('/invoices/generate', { body });
  const { finalizedCount } = await api.post('/invoices/finalize', { body });
  if (finalizedCount > 0) simulation.recordEvent('invoices finalized', JSON.stringify(body));
}

export async function finalizeCycles(simulation: Simulation): Promise<void> {
  const { finalizedCount } = await getOwnerApi(simulation).post('/cycle-invoices/finalize', {
    body: {},
  });
  if (finalizedCount > 0) simulation.recordEvent('cycles finalized');
}

export async function voidInvoice(simulation: Simulation): Promise<void> {
  const api = getOwnerApi(simulation);
  const { items } = await api.get('/invoices', {
    query: { month: pickRecentMonth(simulation), status: 'final' },
  });
  const invoice = simulation.random.pickItem(items);
  await api.post('/invoices/void', { body: { invoiceId: invoice.id, reason: 'Wrong quantity' } });
  simulation.recordEvent('invoice voided', invoice.customerId);
}

export async function reversePayment(simulation: Simulation): Promise<void> {
  const { id } = await pickOwnerRow(simulation, 'payments');
  await getOwnerApi(simulation).post('/payments/{id}/reverse', {
    path: { id },
    body: { reason: 'Mistyped' },
  });
}

export async function adjustDelivery(simulation: Simulation): Promise<void> {
  const { random } = simulation;
  const line = await pickOwnerRow(simulation, 'deliveries');
  const delivery = { ...line, deliveredQty: random.getInteger(0, 3) };
  await getOwnerApi(simulation).post('/adjustments', {
    body: { id: random.createUuid(), customerId: line.customerId, delivery },
  });
  simulation.recordEvent('delivery adjusted', JSON.stringify(delivery));
}

export async function correctPrices(simulation: Simulation): Promise<void> {
  const { id: productId } = await pickOwnerRow(simulation, 'products');
  const toDate = getBusinessDate(simulation.now);
  await getOwnerApi(simulation).post('/price-corrections', {
    body: { productId, fromDate: addDays(toDate, -10), toDate },
  });
}

export async function resolveReview(simulation: Simulation): Promise<void> {
  const api = getOwnerApi(simulation);
  const review = simulation.random.pickItem((await api.get('/reviews')).items);
  const decision = simulation.random.getBoolean(0.8) ? 'accept' : 'dismiss';
  await api.post(`/reviews/{id}/${decision}`, { path: { id: review.id } });
  simulation.recordEvent(`review ${decision}ed`, JSON.stringify(review));
}

export async function closeAccount(simulation: Simulation): Promise<void> {
  const { id } = await pickOwnerRow(simulation, 'customers');
  const api = getOwnerApi(simulation);
  const preview = await api.get('/customers/{id}/closure-preview', { path: { id } });
  await api.post('/customers/{id}/close', {
    path: { id },
    body: {
      id: simulation.random.createUuid(),
      containers: settleContainers(preview, DEFAULT_CLOSURE_VALUES.losses),
      depositAction: 'apply',
      ignoresUnmarkedStops: true,
    },
  });
}

/** Dismisses a card that cannot be accepted, which must not be a lost mark, rupee or container. */
export async function acceptAllReviews(simulation: Simulation): Promise<void> {
  const api = getOwnerApi(simulation);
  for (;;) {
    const [review] = (await api.get('/reviews', { query: { limit: 1 } })).items;
    if (!review) return;
    simulation.now += TICK_MS;
    const { decisions } = await api.post('/reviews/accept', { body: { ids: [review.id] } });
    const errorCode = decisions[0]?.errorCode;
    if (!errorCode) continue;
    if (!UNACCEPTABLE_REASONS.includes(errorCode))
      checkRefusal(simulation, review.entity, errorCode, review);
    await api.post('/reviews/{id}/dismiss', { path: { id: review.id } });
  }
}

export async function billAllMonths(simulation: Simulation): Promise<void> {
  const today = getBusinessDate(simulation.now);
  const dates = [...simulation.model.lines.values()].map((line) => line.date);
  simulation.now += TICK_MS;
  for (const month of new Set(
    dates
      .filter((date) => date <= today)
      .sort()
      .map(getMonth),
  )) {
    for (const path of [
      '/deliveries/mark-rest',
      '/invoices/generate',
      '/invoices/finalize',
    ] as const)
      await getOwnerApi(simulation).post(path, { body: { month } });
  }
}
