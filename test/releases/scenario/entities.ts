import {
  markAlertRead,
  recordStockMovement,
  savePrice,
  saveProduct,
} from '../../../src/services/catalogue';
import { decideRequests } from '../../../src/services/customerRequests';
import { saveCustomer } from '../../../src/services/customers';
import {
  recordClaim,
  recordDepositEntry,
  recordFollowUp,
  recordReturnables,
  undoPayment,
} from '../../../src/services/ledger';
import { reorderStops, saveHoliday, saveRoute } from '../../../src/services/routes';
import { closeRound, recordExpense } from '../../../src/services/settlements/writes';
import {
  changeTerms,
  createSubscription,
  pauseSubscriptions,
  saveProductIssue,
} from '../../../src/services/subscriptions';
import { reverseStockMovement } from '../../../src/services/suppliers';
import type { Phone } from '../phone';
import { collectCash, getMatchingRow, markToday, submitPageForm, TODAY } from './actions';
import { buyCrate, getMemberRound } from './supplies';

/** One set of items for each outbox state. The dates keep two sets from writing the same row. */
export const ENTITY_SETS = {
  Retained: { requestDate: '2026-12-07', closingDate: '2026-12-02' },
  Acknowledged: { requestDate: '2026-12-08', closingDate: '2026-12-03' },
  Queued: { requestDate: '2026-12-09', closingDate: '2026-12-04' },
  Rejected: { requestDate: '2026-12-10', closingDate: '2026-12-03' },
  Reviewed: { requestDate: '2026-12-11', closingDate: '2026-12-04' },
};
type SetName = keyof typeof ENTITY_SETS;

async function writeProduct(phone: Phone, name: SetName): Promise<void> {
  const productId = await phone.run(saveProduct, { name, unit: 'piece', pricePaise: 2000 });
  await phone.run(savePrice, { productId, effectiveFrom: '2026-12-14', pricePaise: 2200 });
  await phone.run(saveProductIssue, { productId, deliveryDate: '2026-12-11' });

  await phone.run(recordStockMovement, { productId, type: 'inward', qty: 50, date: TODAY });
  await buyCrate(phone, {
    supplierName: name,
    productId,
    date: TODAY,
    packsPerCrate: 10,
    costPaise: 1500,
    paidPaise: 10_000,
  });
}

async function writeSchedules(phone: Phone, name: SetName): Promise<void> {
  const routeId = await phone.run(saveRoute, { name });
  const customerId = await phone.run(saveCustomer, { name, routeId, building: name, flat: '1' });
  const neighbourId = await phone.run(saveCustomer, { name: `${name} neighbour`, routeId });
  await phone.run(reorderStops, { routeId, customerIds: [neighbourId, customerId] });

  const terms = { productId: await phone.getId('products', name), quantity: 1, startDate: TODAY };
  await phone.run(createSubscription, { ...terms, customerId: neighbourId, pattern: 'issue' });
  const subscriptionId = await phone.run(createSubscription, {
    ...terms,
    customerId,
    pattern: 'daily',
  });
  await phone.run(changeTerms, { subscriptionId, quantity: 2, effectiveFrom: '2026-12-07' });
  await phone.run(pauseSubscriptions, {
    subscriptionIds: [subscriptionId],
    fromDate: '2026-12-09',
    toDate: '2026-12-10',
  });
  await phone.run(saveHoliday, { routeId, fromDate: '2026-12-12', toDate: '2026-12-12' });
}

async function writeAccountEntries(phone: Phone, name: SetName): Promise<void> {
  const customerId = await phone.getId('customers', name);
  await collectCash(phone, name, 1500, TODAY);
  const paymentId = await collectCash(phone, name, 700, TODAY);
  await phone.run(undoPayment, { paymentId, customerId, reason: 'Wrong amount' });
  await phone.run(recordClaim, { customerId, amountPaise: 1200, reference: null });
  await phone.run(recordFollowUp, { customerId, type: 'reminder' });
  const entry = { customerId, date: TODAY };
  await phone.run(recordReturnables, [{ ...entry, type: 'crate', issued: 2 }]);
  await phone.run(recordDepositEntry, {
    ...entry,
    kind: 'received',
    amountPaise: 10_000,
    mode: 'cash',
  });
}

/** Closes an evening round that has no deliveries, with 2 packs damaged and 1 short. */
async function writeClosing(phone: Phone, name: SetName): Promise<void> {
  await phone.run(recordExpense, { category: 'packaging', amountPaise: 2500, date: TODAY });
  const { memberId } = phone.workspace;
  const date = ENTITY_SETS[name].closingDate;
  const routeIds = [await phone.getId('routes', name)];
  const round = await getMemberRound(phone, { memberId, date, shift: 'evening' }, routeIds);
  const product = await getMatchingRow(phone, 'products', (row) => row.name === name);
  const counts = { loadedQty: 5, returnedQty: 2, damagedQty: 2 };
  const goods = [{ product, ...counts, deliveredQty: 0, seenDeliveredQty: 0 }];
  await phone.run(closeRound, { ...round, goods, handedOverPaise: 500 });
}

async function changeSyncedRows(phone: Phone, name: SetName): Promise<void> {
  const movement = await getMatchingRow(phone, 'stockMovements', (row) => row.note === name);
  await phone.run(reverseStockMovement, movement.id);
  const { requestDate } = ENTITY_SETS[name];
  const request = await getMatchingRow(
    phone,
    'customerRequests',
    (row) => row.date === requestDate,
  );
  await phone.run(decideRequests, { requests: [request], status: 'accepted' });
  const { memberId } = phone.workspace;
  const alert = await getMatchingRow(phone, 'alerts', (row) => !row.readBy.includes(memberId));
  await phone.run(markAlertRead, alert.id);
}

/** Queues every entity, on a new product, supplier, route and customer that are called `name`. */
export async function writeEntities(phone: Phone, name: SetName): Promise<void> {
  await writeProduct(phone, name);
  await writeSchedules(phone, name);
  await markToday(phone, name, 'delivered');
  await writeAccountEntries(phone, name);
  await writeClosing(phone, name);
  await changeSyncedRows(phone, name);
}

/** For each set, adds a stock entry to reverse and a request from Jaya to answer. */
export async function prepareEntitySets(owner: Phone): Promise<void> {
  const productId = await owner.getId('products', 'Curd');
  const path = { id: await owner.getId('customers', 'Jaya') };
  const { url } = await owner.runtime.api.get('/customers/{id}/link', { path });
  for (const [note, { requestDate }] of Object.entries(ENTITY_SETS)) {
    await owner.run(recordStockMovement, { productId, type: 'inward', qty: 1, date: TODAY, note });
    await submitPageForm(url, { form: 'order', date: requestDate, item: productId, quantity: '1' });
  }
  await owner.sync();
}
