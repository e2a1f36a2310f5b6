import { randomUUID } from 'node:crypto';

import { saveBillMessage } from '../../../src/db/queries/billMessages';
import { sellBasket } from '../../../src/services/basket';
import { savePrice, saveProduct } from '../../../src/services/catalogue';
import { recordPayment } from '../../../src/services/ledger';
import { changeTerms } from '../../../src/services/subscriptions';
import type { Phone } from '../phone';
import { getMatchingRow, getSubscriptionId, markToday, submitPageForm, TODAY } from './actions';

// December on the Yerwada route, which the captures have from release 1.1 on.

export const BANK_STATEMENT = Buffer.from(`Date,Narration,Withdrawal,Deposit
01/12/2026,UPI-INDU-9000000011@ybl-SBIN0000001-633512345601-JAR,,50.00
02/12/2026,UPI-OM TRADERS-omtraders@oksbi-SBIN0000001-633612345602-REFUND,,700.00
`);

async function sendBill(owner: Phone, customerName: string): Promise<void> {
  const { api, database } = owner.workspace;
  const query = { customerId: await owner.getId('customers', customerName) };
  for (const { id, month } of (await api.get('/invoices', { query })).items) {
    await api.post('/invoices/{id}/opened', { path: { id } });
    await database.write((transaction) =>
      saveBillMessage(transaction, { month, invoiceId: id, status: 'recorded' }),
    );
  }
}

/** Waives the remaining ₹2. */
async function collectRoundedCash(
  owner: Phone,
  customerName: string,
  amountPaise: number,
  date: string,
): Promise<void> {
  const customerId = await owner.getId('customers', customerName);
  await owner.run(recordPayment, {
    customerId,
    amountPaise,
    roundOffPaise: 200,
    mode: 'cash',
    date,
  });
}

/** Sells one pack for ₹30 in cash, which is below the list price. */
async function sellCurd(owner: Phone, customerName: string, date: string): Promise<void> {
  await owner.run(sellBasket, {
    customerId: await owner.getId('customers', customerName),
    date,
    shift: 'morning',
    items: [
      { productId: await owner.getId('products', 'Curd'), quantity: 1, salePricePaise: 3000 },
    ],
    payment: { mode: 'cash', amountPaise: 3000 },
  });
}

async function changeSchedules(owner: Phone): Promise<void> {
  await owner.run(changeTerms, {
    subscriptionId: await getSubscriptionId(owner, 'Indu', TODAY),
    pattern: 'interval',
    intervalDays: 4,
    effectiveFrom: '2026-12-10',
  });
  await owner.run(changeTerms, {
    subscriptionId: await getSubscriptionId(owner, 'Kiran', '2026-12-10'),
    pattern: 'monthly',
    monthDays: [15],
    effectiveFrom: '2026-12-12',
  });
}

/** Jaya's request is accepted automatically. Later requests need an answer. */
async function submitPageForms(owner: Phone): Promise<void> {
  const { api } = owner.runtime;
  const path = { id: (await getMatchingRow(owner, 'businesses')).id };
  const { url } = await api.post('/customers/{id}/link/revoke', {
    path: { id: await owner.getId('customers', 'Jaya') },
  });
  await api.patch('/businesses/{id}', { path, body: { requestMode: 'automatic' } });
  await submitPageForm(url, { form: 'away', date: '2026-12-05', toDate: '2026-12-06' });

  await api.patch('/businesses/{id}', {
    path,
    body: { requestMode: 'ask', requestCutoffTime: '20:00' },
  });
  await submitPageForm(url, { form: 'claim', amount: '80', reference: '633612345603' });
}

export async function recordYerwadaHistory(owner: Phone, date: string): Promise<void> {
  await sendBill(owner, 'Indu');
  await collectRoundedCash(owner, 'Kiran', 4800, date);
  await sellCurd(owner, 'Jaya', date);
  await changeSchedules(owner);
  const jarId = await owner.getId('products', 'Jar');
  await owner.run(saveProduct, { id: jarId, gstRatePercent: 5, gstEffectiveFrom: '2026-12-01' });
  await owner.sync();

  await owner.runtime.api.post('/customers/{id}/close', {
    path: { id: await owner.getId('customers', 'Lata') },
    body: { id: randomUUID(), depositAction: 'apply' },
  });
  await submitPageForms(owner);
  const query = { choices: '1:ignore' };
  await owner.runtime.api.upload('/imports/payments', BANK_STATEMENT, { query });
}

export async function queueYerwadaItems(owner: Phone): Promise<void> {
  await collectRoundedCash(owner, 'Hari', 6000, TODAY);
  await sellCurd(owner, 'Kiran', TODAY);
  await markToday(owner, 'Indu', 'delivered');
  await owner.run(savePrice, {
    productId: await owner.getId('products', 'Times'),
    effectiveFrom: '2026-12-11',
    pricePaise: 1800,
    monthlyPricePaise: 52_600,
  });
}
