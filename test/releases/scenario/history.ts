import { randomUUID } from 'node:crypto';

import { savePrice } from '../../../src/services/catalogue';
import { saveCustomer } from '../../../src/services/customers';
import { addExtra, addOrder, markRestDelivered, markStop } from '../../../src/services/deliveries';
import { recordReturnables } from '../../../src/services/ledger';
import { saveHoliday } from '../../../src/services/routes';
import { changeTerms, pauseSubscriptions } from '../../../src/services/subscriptions';
import type { Phone } from '../phone';
import { collectCash, getLine, getSubscriptionId, updateStaff, type Scenario } from './actions';
import { recordReversals } from './reversals';
import { buyCurd, closeStaffRound } from './supplies';
import { recordYerwadaHistory } from './yerwada';

// 27 November to 3 December 2026. The server receives everything in this file.

/** Marks every stop but Farid's, whose route is assumed. */
async function deliverRound({ owner, staff, setDate }: Scenario, date: string): Promise<void> {
  await owner.sync();
  await setDate(date);
  await owner.sync();
  const faridId = await owner.getId('customers', 'Farid');
  const lines = (await owner.listLines(date)).filter((line) => line.customerId !== faridId);
  await owner.run(markRestDelivered, { lines });
  await owner.sync();
  await staff.sync();
}

async function planDecember(owner: Phone): Promise<void> {
  const productId = await owner.getId('products', 'Milk');
  await owner.run(changeTerms, {
    subscriptionId: await getSubscriptionId(owner, 'Asha', '2026-11-30'),
    productId,
    quantity: 2,
    pattern: 'alternate',
    effectiveFrom: '2026-12-01',
  });
  await owner.run(saveHoliday, {
    routeId: await owner.getId('routes', 'Hill'),
    fromDate: '2026-12-01',
    toDate: '2026-12-01',
    note: 'Road closed',
  });
  await owner.run(savePrice, {
    productId,
    effectiveFrom: '2026-12-02',
    pricePaise: 6400,
    movesCustomerPrices: true,
  });
}

/** Leaves Bala with a void bill and a draft, and Asha with an adjustment and a reversed payment. */
async function billNovember(owner: Phone): Promise<void> {
  const { api } = owner.runtime;
  const body = { month: '2026-11' };
  await api.post('/invoices/generate', { body });
  await api.post('/invoices/finalize', { body });
  const query = { customerId: await owner.getId('customers', 'Bala') };
  for (const { id } of (await api.get('/invoices', { query })).items) {
    await api.post('/invoices/void', { body: { invoiceId: id, reason: 'Wrong address' } });
  }
  await api.post('/invoices/generate', { body });

  const { id, customerId, subscriptionId, productId, date } = await getLine(
    owner,
    'Asha',
    '2026-11-28',
  );
  const delivery = { id, subscriptionId, productId, date, deliveredQty: 0 };
  await api.post('/adjustments', { body: { id: randomUUID(), customerId, delivery } });

  await collectCash(owner, 'Farid', 25_000, '2026-12-01');
  const path = { id: await collectCash(owner, 'Asha', 20_000, '2026-12-01') };
  await owner.sync();
  await api.post('/payments/{id}/reverse', { path, body: { reason: 'Wrong customer' } });
}

/** The staff's skip arrives after its bill, and their cash after they have lost its route. */
async function billBeforeStaffSync(scenario: Scenario): Promise<void> {
  const { owner, staff } = scenario;
  const lines = [await getLine(staff, 'Gita', '2026-11-30')];
  await staff.run(markStop, { lines, status: 'skipped' });
  await collectCash(staff, 'Esha', 2000, '2026-12-01');
  await billNovember(owner);
  await updateStaff(scenario, { routeIds: [await owner.getId('routes', 'East')] });
  await staff.sync();
}

async function planNextWeek(owner: Phone): Promise<void> {
  const productId = await owner.getId('products', 'Milk');
  await owner.run(changeTerms, {
    subscriptionId: await getSubscriptionId(owner, 'Asha', '2026-12-03'),
    productId,
    quantity: 3,
    pattern: 'weekdays',
    weekdays: [1, 3, 5],
    effectiveFrom: '2026-12-10',
  });
  await owner.run(addExtra, { line: await getLine(owner, 'Asha', '2026-12-11'), quantity: 1 });
  await owner.run(addExtra, { line: await getLine(owner, 'Farid', '2026-12-06'), quantity: 2 });
  await owner.run(pauseSubscriptions, {
    subscriptionIds: [await getSubscriptionId(owner, 'Bala', '2026-12-03')],
    fromDate: '2026-12-08',
    toDate: '2026-12-09',
  });
  const customerId = await owner.getId('customers', 'Gita');
  await owner.run(addOrder, { customerId, productId, date: '2026-12-05', quantity: 2 });
}

export async function recordHistory(scenario: Scenario): Promise<void> {
  const { owner } = scenario;
  await buyCurd(owner);
  for (const day of [27, 28, 29, 30]) await deliverRound(scenario, `2026-11-${day}`);
  await planDecember(owner);

  await deliverRound(scenario, '2026-12-01');
  await billBeforeStaffSync(scenario);

  await deliverRound(scenario, '2026-12-02');
  await owner.run(saveCustomer, {
    id: await owner.getId('customers', 'Chitra'),
    routeId: await owner.getId('routes', 'East'),
  });
  const customerId = await owner.getId('customers', 'Farid');
  await owner.run(recordReturnables, [
    { customerId, type: 'can', returned: 4, lost: 1, chargePaise: 15_000, date: '2026-12-02' },
  ]);
  await recordYerwadaHistory(owner, '2026-12-02');

  await deliverRound(scenario, '2026-12-03');
  await closeStaffRound(scenario, '2026-12-03');
  await recordReversals(scenario, '2026-12-03');
  await planNextWeek(owner);
  await owner.sync();
}
