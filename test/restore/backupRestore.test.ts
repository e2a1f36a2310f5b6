import { sumBy } from '@domain/collections';

import { saveProduct } from '../../src/services/catalogue';
import { quickAddCustomer, saveCustomer } from '../../src/services/customers';
import { markRestDelivered, markStop } from '../../src/services/deliveries';
import { recordPayment } from '../../src/services/ledger';
import { saveRoute } from '../../src/services/routes';
import { joinBusiness, loadAccount, startBusiness } from '../../src/services/session/signIn';
import { pauseSubscriptions } from '../../src/services/subscriptions';
import { createPhone } from '../releases/phone';
import { signInPhone } from '../releases/scenario/business';
import { startServer } from '../releases/server';

const TODAY = '2026-11-10';
let server;
let now = new Date(`${TODAY}T00:30:00+05:30`);
let phoneCount = 0;

beforeAll(async () => (server = await startServer()));
afterAll(() => server?.stop());

async function setTime(time) {
  now = new Date(`${TODAY}T${time}:00+05:30`);
  await server.control.put('/dev/clock', { now, isFrozen: true });
}

function signInAgain(phone) {
  const getSignInCode = async (number) =>
    (await server.control.get(`/dev/codes/${number}`)).data.code;
  return signInPhone({ getSignInCode }, phone, phone.number);
}

async function signInNewPhone() {
  const phone = createPhone(server.apiUrl, () => now);
  phoneCount += 1;
  phone.number = String(9_000_000_000 + phoneCount);
  await signInAgain(phone);
  return phone;
}

async function joinTeam({ owner, routeId }, phone, role = 'staff') {
  const body = { phone: phone.number, role, routeIds: [routeId] };
  const invitation = await owner.runtime.api.post('/members', { body });
  await joinBusiness(phone.runtime, invitation.id);
  await syncPhones(phone);
  return phone;
}

async function syncPhones(...phones) {
  for (const phone of phones) {
    await phone.sync().catch((error) => {
      if (error.code !== 'TEAM_UNCONFIRMED') throw error;
    });
  }
}

async function createDairy() {
  await setTime('00:30');
  const owner = await signInNewPhone();
  await startBusiness(owner.runtime, { name: 'Gokul Dairy', language: 'en', invoicePrefix: 'GD' });
  await owner.sync();
  const productId = await owner.run(saveProduct, { name: 'Milk', unit: 'L', pricePaise: 6000 });
  const routeId = await owner.run(saveRoute, { name: 'East' });
  await owner.sync();
  const dairy = { owner, productId, routeId };
  return { ...dairy, staff: await joinTeam(dairy, await signInNewPhone()) };
}

async function addHome({ productId, routeId }, phone, customer) {
  await phone.run(quickAddCustomer, {
    customer: { routeId, ...customer },
    subscriptions: [{ productId, quantity: 1, pattern: 'daily', startDate: TODAY }],
  });
  return phone.getId('customers', customer.name);
}

async function deliverAll(phone) {
  for (const line of await phone.listLines(TODAY))
    await phone.run(markStop, { lines: [line], status: 'delivered' });
}

function collectCash(phone, customerId, amountPaise) {
  return phone.run(recordPayment, { customerId, amountPaise, mode: 'cash', date: TODAY });
}

async function backUpServer() {
  await server.control.post('/dev/backup');
  await setTime('06:00');
}

function restoreServer() {
  return server.control.post('/dev/restore');
}

async function confirmTeam(owner) {
  await owner.runtime.api.post('/restore/confirm-team');
  await owner.sync();
}

async function getReport(owner) {
  return (await owner.runtime.api.get('/restore')).restore;
}

async function getTotals(owner) {
  const [business] = await owner.listRows('businesses');
  const deliveries = await owner.listRows('deliveries');
  return {
    deliveredQty: sumBy(deliveries, (line) => line.deliveredQty),
    cashPaise: sumBy(await owner.listRows('payments'), (payment) => payment.amountPaise),
    violations: await server.listViolations(business.id),
  };
}

it.each([1, 2])(
  'puts back 100 marks and ₹30,000 after restoring the backup %i time(s)',
  async (restoreCount) => {
    const dairy = await createDairy();
    const { owner, staff } = dairy;
    const customerIds = [];
    for (let index = 0; index < 100; index += 1)
      customerIds.push(await addHome(dairy, owner, { name: `Home ${index}` }));
    await syncPhones(owner, staff);
    await backUpServer();
    await deliverAll(staff);
    for (const id of customerIds.slice(0, 20)) await collectCash(staff, id, 150_000);
    await syncPhones(staff, owner);

    for (let index = 0; index < restoreCount; index += 1) {
      await restoreServer();
      await syncPhones(owner, staff);
    }
    await confirmTeam(owner);

    expect(await getTotals(owner)).toEqual({
      deliveredQty: 100,
      cashPaise: 3_000_000,
      violations: [],
    });
  },
);

it('does not double cash that the backup holds', async () => {
  const dairy = await createDairy();
  const { owner } = dairy;
  await collectCash(owner, await addHome(dairy, owner, { name: 'Asha' }), 500);
  await owner.sync();
  await backUpServer();

  await restoreServer();
  await owner.sync();

  expect(await owner.listRows('customers')).toMatchObject([{ balancePaise: -500 }]);
  expect((await getReport(owner)).heldItems).toEqual([]);
});

it.each([
  ['owner', 'manager', 'staff'],
  ['owner', 'staff', 'manager'],
  ['manager', 'owner', 'staff'],
  ['manager', 'staff', 'owner'],
  ['staff', 'owner', 'manager'],
  ['staff', 'manager', 'owner'],
])(
  'ends with the same books when the %s replays first, then the %s and the %s',
  async (...order) => {
    const dairy = await createDairy();
    const { owner, staff } = dairy;
    const manager = await joinTeam(dairy, await signInNewPhone(), 'manager');
    await backUpServer();
    const id = await addHome(dairy, manager, { name: 'Asha', openingBalancePaise: 10_000 });
    await syncPhones(manager, owner);
    await owner.run(saveCustomer, { id, name: 'Asha Patil', landmark: 'Temple' });
    await syncPhones(owner, manager);
    await manager.run(saveCustomer, { id, name: 'Asha Kale' });
    await syncPhones(manager, staff);
    await deliverAll(staff);
    await collectCash(staff, id, 4000);
    await staff.sync();

    await restoreServer();
    for (const role of order) {
      await syncPhones({ owner, manager, staff }[role]);
      if (role === 'owner') await confirmTeam(owner);
    }
    await owner.sync();

    expect(await owner.listRows('customers')).toMatchObject([
      { name: 'Asha Kale', landmark: 'Temple', balancePaise: 6000 },
    ]);
    expect(await getTotals(owner)).toEqual({ deliveredQty: 1, cashPaise: 4000, violations: [] });
  },
);

it.each([
  ['owner', 'staff'],
  ['staff', 'owner'],
])('reviews Mark the rest on a paused home when the %s replays before the %s', async (...order) => {
  const dairy = await createDairy();
  const { owner, staff } = dairy;
  await addHome(dairy, owner, { name: 'Asha' });
  await syncPhones(owner, staff);
  await backUpServer();
  const lines = await staff.listLines(TODAY);
  await owner.run(pauseSubscriptions, {
    subscriptionIds: [lines[0].subscriptionId],
    fromDate: TODAY,
  });
  await staff.run(markRestDelivered, { lines });
  await syncPhones(owner, staff);

  await restoreServer();
  await syncPhones(...order.map((role) => dairy[role]));
  await confirmTeam(owner);

  expect(await getTotals(owner)).toMatchObject({ deliveredQty: 0 });
  expect((await owner.runtime.api.get('/reviews')).items).toMatchObject([
    { reason: 'DELIVERY_STOPPED' },
  ]);
});

it('keeps an edit made after the restore over an older one that is replayed later', async () => {
  const dairy = await createDairy();
  const { owner } = dairy;
  const id = await addHome(dairy, owner, { name: 'Asha' });
  await owner.sync();
  const manager = await joinTeam(dairy, await signInNewPhone(), 'manager');
  await backUpServer();
  await manager.run(saveCustomer, { id, name: 'Older', landmark: 'Temple' });
  await manager.sync();
  await restoreServer();
  await owner.sync();
  await owner.run(saveCustomer, { id, name: 'Newer' });

  await syncPhones(owner, manager, owner);

  expect(await owner.listRows('customers')).toMatchObject([{ name: 'Newer', landmark: 'Temple' }]);
});

describe('a member who joined after the backup gets their work back once invited again', () => {
  async function recordThenRestore(dairy, phone) {
    const customerId = await addHome(dairy, dairy.owner, { name: 'Asha' });
    await dairy.owner.sync();
    await joinTeam(dairy, phone);
    await deliverAll(phone);
    await phone.sync();
    await collectCash(phone, customerId, 37_800);
    await restoreServer();
  }
  const expectedTotals = { deliveredQty: 1, cashPaise: 37_800, violations: [] };

  it('when the backup lacks their user', async () => {
    const dairy = await createDairy();
    await backUpServer();
    const newcomer = await signInNewPhone();
    await recordThenRestore(dairy, newcomer);
    await expect(newcomer.sync()).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
    await signInAgain(newcomer);

    await joinTeam(dairy, newcomer);
    await dairy.owner.sync();

    expect(await getTotals(dairy.owner)).toEqual(expectedTotals);
  });

  it('when their session is still valid', async () => {
    const dairy = await createDairy();
    const newcomer = await signInNewPhone();
    await backUpServer();
    await recordThenRestore(dairy, newcomer);
    await newcomer.sync();
    await loadAccount(newcomer.runtime);
    expect(newcomer.runtime.store.getState().session.notice).toBe('membershipLost');

    await joinTeam(dairy, newcomer);
    await dairy.owner.sync();

    expect(await getTotals(dairy.owner)).toEqual(expectedTotals);
  });
});

it('lets a member who was removed after the backup read nothing', async () => {
  const { owner, staff } = await createDairy();
  await backUpServer();
  await owner.runtime.api.delete('/members/{id}', { path: { id: staff.workspace.memberId } });

  await restoreServer();

  await expect(staff.sync()).rejects.toMatchObject({ code: 'TEAM_UNCONFIRMED' });
});

it('lets members read once the owner has confirmed the team', async () => {
  const dairy = await createDairy();
  await backUpServer();
  await restoreServer();
  await addHome(dairy, dairy.owner, { name: 'Asha' });

  await confirmTeam(dairy.owner);
  await dairy.staff.sync();

  expect(await dairy.staff.listRows('customers')).toMatchObject([{ name: 'Asha' }]);
});

it('tells the owner of cash whose customer no phone has put back', async () => {
  const dairy = await createDairy();
  const { owner, staff } = dairy;
  await backUpServer();
  const customerId = await addHome(dairy, owner, { name: 'Asha' });
  await syncPhones(owner, staff);
  await collectCash(staff, customerId, 4000);
  await staff.sync();

  await restoreServer();
  await syncPhones(staff);

  expect(await getReport(owner)).toMatchObject({
    backupSyncedAt: '2026-11-09T19:00:00.000Z',
    isTeamConfirmed: false,
    heldItems: [
      { errorCode: 'NOT_FOUND', subjectName: 'Asha', item: { payload: { amountPaise: 4000 } } },
    ],
  });
});
