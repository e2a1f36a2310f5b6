import { DEFAULT_PERMISSIONS, PERMISSIONS } from '@domain/permissions';
import type { AxiosAdapter } from 'axios';

import { getErrorCode } from '../../../src/api/appError';
import { savePrice } from '../../../src/services/catalogue';
import { saveCustomer } from '../../../src/services/customers';
import { addExtra, undoStop } from '../../../src/services/deliveries';
import { undoPayment } from '../../../src/services/ledger';
import { deleteRoute } from '../../../src/services/routes';
import { changeTerms } from '../../../src/services/subscriptions';
import { sendOverHttp, type Phone } from '../phone';
import {
  collectCash,
  getLine,
  getSubscriptionId,
  markToday,
  TODAY,
  updateStaff,
  type Scenario,
} from './actions';
import { prepareEntitySets, writeEntities } from './entities';
import { queueYerwadaItems } from './yerwada';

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

async function undoToday(phone: Phone, customerName: string): Promise<void> {
  await phone.run(undoStop, { lines: [await getLine(phone, customerName, TODAY)] });
}

/** A proxy refuses the staff's first set. They have lost every flag when the second syncs. */
async function addRejectedItems(scenario: Scenario): Promise<void> {
  const { owner, staff } = scenario;
  const paymentId = await collectCash(owner, 'Jaya', 900, TODAY);
  await owner.sync();
  await updateStaff(scenario, { perms: [...PERMISSIONS] });
  await staff.sync();
  await writeEntities(staff, 'Rejected');
  await pushThrough(staff, refuseInProxy);
  await writeEntities(staff, 'Reviewed');
  // The set's own reversal cancels its payment in review. This one waits, and changes no balance.
  const reversal = {
    paymentId,
    customerId: await owner.getId('customers', 'Jaya'),
    reason: 'Twice',
  };
  await staff.run(undoPayment, reversal);
  await owner.run(undoPayment, reversal);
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
  await queueYerwadaItems(owner);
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
  await owner.sync();
  await prepareEntitySets(owner);
  await addRejectedItems(scenario);
  await markToday(staff, 'Gita', 'delivered');
  await staff.sync();
  await owner.sync();

  await writeEntities(owner, 'Retained');
  await owner.sync();
  await writeEntities(owner, 'Acknowledged');
  await pushThrough(owner, sendOverHttp);
  await collectCash(staff, 'Gita', 1000, TODAY);
  await pushThrough(staff, sendOverHttp);

  await queueOwnerItems(owner);
  await queueStaffItems(staff);
}
