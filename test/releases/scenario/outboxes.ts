import { DEFAULT_PERMISSIONS, PERMISSIONS } from '@domain/permissions';
import type { AxiosAdapter } from 'axios';

import { getErrorCode } from '../../../src/api/appError';
import {
  markAlertRead,
  recordStockMovement,
  savePrice,
  saveProduct,
} from '../../../src/services/catalogue';
import { saveCustomer } from '../../../src/services/customers';
import { addExtra, markStop, undoStop } from '../../../src/services/deliveries';
import { recordDepositEntry, recordReturnables } from '../../../src/services/ledger';
import { deleteRoute, reorderStops, saveHoliday, saveRoute } from '../../../src/services/routes';
import {
  changeTerms,
  createSubscription,
  pauseSubscriptions,
} from '../../../src/services/subscriptions';
import { sendOverHttp, type Phone } from '../phone';
import { collectCash, getLine, getSubscriptionId, updateStaff, type Scenario } from './actions';

const TODAY = '2026-12-04';

const refuseInProxy: AxiosAdapter = (config) =>
  Promise.resolve({ config, status: 400, statusText: '', headers: {}, data: 'Bad Request' });

const loseResponse: AxiosAdapter = async (config) => {
  await sendOverHttp(config);
  throw new Error('The response was lost');
};

/** No pull follows, so applied items stay in the outbox. */
async function pushThrough(phone: Phone, adapter: AxiosAdapter): Promise<void> {
  phone.adapter = adapter;
  await phone.workspace.syncEngine.push().catch((error: unknown) => {
    if (getErrorCode(error) !== 'OFFLINE') throw error;
  });
  phone.adapter = sendOverHttp;
}

async function markToday(
  phone: Phone,
  customerName: string,
  status: 'delivered' | 'skipped',
): Promise<void> {
  await phone.run(markStop, { lines: [await getLine(phone, customerName, TODAY)], status });
}

async function undoToday(phone: Phone, customerName: string): Promise<void> {
  await phone.run(undoStop, { lines: [await getLine(phone, customerName, TODAY)] });
}

async function readAlert(phone: Phone): Promise<void> {
  const alert = (await phone.listRows('alerts')).find(({ readBy }) => readBy.length === 0);
  if (!alert) throw new Error('The phone has no unread alert');
  await phone.run(markAlertRead, alert.id);
}

/** Queues every entity but `alert`, on a new product, route and customer that are called `name`. */
async function writeEntities(phone: Phone, name: string): Promise<void> {
  const productId = await phone.run(saveProduct, { name, unit: 'piece', pricePaise: 2000 });
  await phone.run(savePrice, { productId, effectiveFrom: '2026-12-14', pricePaise: 2200 });
  await phone.run(recordStockMovement, { productId, type: 'inward', qty: 50, date: TODAY });

  const routeId = await phone.run(saveRoute, { name });
  const customerId = await phone.run(saveCustomer, { name, routeId });
  const neighbourId = await phone.run(saveCustomer, { name: `${name} neighbour`, routeId });
  await phone.run(reorderStops, { routeId, customerIds: [neighbourId, customerId] });

  const subscriptionId = await phone.run(createSubscription, {
    customerId,
    productId,
    quantity: 1,
    pattern: 'daily',
    startDate: TODAY,
  });
  await phone.run(changeTerms, { subscriptionId, quantity: 2, effectiveFrom: '2026-12-07' });
  await phone.run(pauseSubscriptions, {
    subscriptionIds: [subscriptionId],
    fromDate: '2026-12-09',
    toDate: '2026-12-10',
  });
  await phone.run(saveHoliday, { routeId, fromDate: '2026-12-12', toDate: '2026-12-12' });

  await markToday(phone, name, 'delivered');
  await collectCash(phone, name, 1500, TODAY);
  const entry = { customerId, date: TODAY };
  await phone.run(recordReturnables, [{ ...entry, type: 'crate', issued: 2 }]);
  await phone.run(recordDepositEntry, { ...entry, kind: 'received', amountPaise: 10_000 });
}

/** The staff work offline with every flag, and have none when they sync. */
async function addRejectedItems(scenario: Scenario): Promise<void> {
  const { staff } = scenario;
  await updateStaff(scenario, { perms: [...PERMISSIONS] });
  await staff.sync();
  // Reading an alert needs no flag, so only a refused request rejects it.
  await readAlert(staff);
  await pushThrough(staff, refuseInProxy);
  await writeEntities(staff, 'Rejected');
  await updateStaff(scenario, { perms: [] });
  await staff.sync();
  await updateStaff(scenario, { perms: [...DEFAULT_PERMISSIONS.staff] });
  await staff.sync();
}

async function queueOwnerItems(owner: Phone): Promise<void> {
  await collectCash(owner, 'Asha', 15_000, TODAY);
  await owner.run(changeTerms, {
    subscriptionId: await getSubscriptionId(owner, 'Chitra', TODAY),
    productId: await owner.getId('products', 'Water'),
    quantity: 1,
    pattern: 'alternate',
    effectiveFrom: '2026-12-12',
  });
  await pushThrough(owner, loseResponse);

  await writeEntities(owner, 'Queued');
  await readAlert(owner);
  const productId = await owner.getId('products', 'Milk');
  await owner.run(savePrice, {
    productId,
    effectiveFrom: TODAY,
    pricePaise: 6600,
    movesCustomerPrices: true,
  });
  await owner.run(changeTerms, {
    subscriptionId: await getSubscriptionId(owner, 'Bala', TODAY),
    productId,
    quantity: 2,
    pattern: 'daily',
    shift: 'evening',
    effectiveFrom: TODAY,
  });
  await markToday(owner, 'Bala', 'delivered');
  await owner.run(saveCustomer, {
    id: await owner.getId('customers', 'Deepa'),
    routeId: await owner.getId('routes', 'East'),
  });
  await owner.run(deleteRoute, await owner.getId('routes', 'Hill'));
}

/** One Undo withdraws a mark that the server has, and the other a mark that is still queued. */
async function queueStaffItems(staff: Phone): Promise<void> {
  await undoToday(staff, 'Gita');
  await markToday(staff, 'Chitra', 'skipped');
  await undoToday(staff, 'Chitra');
  await markToday(staff, 'Chitra', 'delivered');
  await collectCash(staff, 'Chitra', 4000, TODAY);
  await staff.run(addExtra, { line: await getLine(staff, 'Asha', '2026-12-07'), quantity: -1 });
}

export async function fillOutboxes(scenario: Scenario): Promise<void> {
  const { owner, staff } = scenario;
  await scenario.setDate(TODAY);
  await addRejectedItems(scenario);
  await markToday(staff, 'Gita', 'delivered');
  await staff.sync();
  await owner.sync();

  await writeEntities(owner, 'Acknowledged');
  await readAlert(owner);
  await pushThrough(owner, sendOverHttp);
  await collectCash(staff, 'Gita', 1000, TODAY);
  await pushThrough(staff, sendOverHttp);

  await queueOwnerItems(owner);
  await queueStaffItems(staff);
}
