import { indexById } from '@domain/collections';
import { listDates } from '@domain/dates';
import { PERMISSIONS } from '@domain/permissions';

import { countOutboxItems, listOutboxItems } from '../../src/db/outbox';
import { markStop } from '../../src/services/deliveries';
import { discardRejectedItems, retryRejectedItem } from '../../src/services/sync/rejectedItems';
import * as expected from './expectedValues';
import { restoreOfflinePhone, restoreRelease } from './restore';
import { getLine, updateStaff } from './scenario/actions';

const RELEASES = ['1.0'];
const TODAY = '2026-12-04';
const FORTNIGHT = listDates(TODAY, '2026-12-17');
const PAST_DATES = listDates('2026-12-01', '2026-12-03');

async function mapByName(phone, table, getValue) {
  return Object.fromEntries((await phone.listRows(table)).map((row) => [row.name, getValue(row)]));
}

function getBalances(phone) {
  return mapByName(phone, 'customers', (customer) => customer.balancePaise / 100);
}

async function tabulateLines(phone, lines, dates) {
  const customersById = indexById(await phone.listRows('customers'));
  const productsById = indexById(await phone.listRows('products'));
  const rounds = {};
  for (const { customerId, productId, shift, date, expectedQty, extraQty } of lines) {
    const key = `${customersById.get(customerId).name} ${productsById.get(productId).name} ${shift}`;
    rounds[key] ??= dates.map(() => 0);
    rounds[key][dates.indexOf(date)] += expectedQty + extraQty;
  }
  return rounds;
}

async function getPhoneRounds(phone, dates) {
  return tabulateLines(phone, (await Promise.all(dates.map(phone.listLines))).flat(), dates);
}

async function getServerRounds(phone, dates) {
  const query = { fromDate: dates[0], toDate: dates.at(-1), limit: 500 };
  return tabulateLines(phone, await fetchItems(phone, '/deliveries', query), dates);
}

async function fetchItems(phone, path, query) {
  return (await phone.runtime.api.get(path, { query })).items;
}

function listRejectedItems(phone) {
  return phone.workspace.database.read((reader) => listOutboxItems(reader, 'rejected'));
}

/** The returned object is filled before the enclosing block's tests, which only read from it. */
function setUpRelease(release, prepare) {
  const restored = {};
  beforeAll(async () => {
    Object.assign(restored, await restoreRelease(release));
    await restored.syncPhones();
    await prepare?.(restored);
  });
  afterAll(() => restored.stop?.());
  return restored;
}

describe.each(RELEASES)('a phone from release %s, still offline', (release) => {
  it.each(['owner', 'staff'])('keeps the %s signed in', async (name) => {
    const phone = await restoreOfflinePhone(release, name);

    expect(phone.runtime.store.getState().session.status).toBe('active');
  });

  it('counts its own acknowledged and queued payments once', async () => {
    const owner = await restoreOfflinePhone(release, 'owner');

    expect(await getBalances(owner)).toEqual({ ...expected.BALANCES, Chitra: 240, Gita: 23 });
  });

  it("shows the next fortnight's rounds with its own queued changes", async () => {
    const owner = await restoreOfflinePhone(release, 'owner');

    expect(await getPhoneRounds(owner, FORTNIGHT)).toEqual({
      ...expected.ALL_ROUNDS,
      // The change to the 7th is queued on the other phone.
      'Asha Milk morning': [0, 2, 0, 2, 0, 2, 0, 4, 0, 0, 3, 0, 3, 0],
    });
  });

  it.each([
    ['Gita', 'pending'],
    ['Chitra', 'delivered'],
  ])('shows %s as %s after its queued marks and Undo', async (name, status) => {
    const staff = await restoreOfflinePhone(release, 'staff');

    expect(await getLine(staff, name, TODAY)).toMatchObject({ status });
  });

  it('marks a stop', async () => {
    const staff = await restoreOfflinePhone(release, 'staff');

    await staff.run(markStop, { lines: [await getLine(staff, 'Gita', TODAY)], status: 'skipped' });

    expect(await getLine(staff, 'Gita', TODAY)).toMatchObject({ status: 'skipped' });
  });

  it('keeps the reason of each rejected payment', async () => {
    const items = await listRejectedItems(await restoreOfflinePhone(release, 'staff'));

    expect(items.filter((item) => item.entity === 'payment')).toMatchObject([
      { payload: { amountPaise: 2000 }, lastError: { code: 'ROUTE_NOT_ASSIGNED' } },
      { payload: { amountPaise: 1500 }, lastError: { code: 'FORBIDDEN' } },
    ]);
  });

  it('discards its rejected items and keeps its queue', async () => {
    const staff = await restoreOfflinePhone(release, 'staff');
    const { database } = staff.workspace;
    const { unsyncedCount } = await database.read(countOutboxItems);
    const clientIds = (await listRejectedItems(staff)).map((item) => item.clientId);

    await staff.run(discardRejectedItems, clientIds);

    expect(await database.read(countOutboxItems)).toMatchObject({
      unsyncedCount,
      rejectedCount: 0,
    });
  });
});

describe.each(RELEASES)('release %s, with its outboxes drained', (release) => {
  const restored = setUpRelease(release);

  it("accepts every one of the owner's items", async () => {
    expect(await listRejectedItems(restored.owner)).toEqual([]);
  });

  it("keeps the staff's rejected items, and adds none", async () => {
    const itemsBeforeSync = await listRejectedItems(await restoreOfflinePhone(release, 'staff'));

    expect(await listRejectedItems(restored.staff)).toEqual(
      itemsBeforeSync.map(({ subjectName, ...item }) => expect.objectContaining(item)),
    );
  });

  it.each(['owner', 'staff'])("reports no failure on the %s's phone", (name) => {
    expect(restored[name].reportedErrors).toEqual([]);
  });

  it('counts every payment once, also the one whose response was lost', async () => {
    expect(await getBalances(restored.owner)).toEqual(expected.BALANCES);
  });

  it("gives the staff their route's customers, without balances", async () => {
    const balances = await mapByName(restored.staff, 'customers', (row) => row.balancePaise);

    expect(balances).toEqual({ Asha: null, Bala: null, Chitra: null, Deepa: null, Gita: null });
  });

  it('keeps deposits and containers', async () => {
    expect(await mapByName(restored.owner, 'customers', (row) => row)).toMatchObject({
      Farid: { depositPaise: 30_000, canCount: 4 }, // 2 opening + 7 issued - 4 returned - 1 lost
      Acknowledged: { depositPaise: 10_000, crateCount: 2 },
      Queued: { depositPaise: 10_000, crateCount: 2 },
    });
  });

  it('keeps stock', async () => {
    expect(await mapByName(restored.owner, 'products', (row) => row.stockBalance)).toEqual({
      Milk: 1, // 30 received - 16 in November + 1 adjusted - 11 on 1 to 3 December - 3 today
      Water: 0,
      Paper: 0,
      Acknowledged: 49,
      Queued: 49,
    });
  });

  it("keeps November's bills", async () => {
    const invoices = await fetchItems(restored.owner, '/invoices', { month: '2026-11' });

    const bills = invoices.map(({ customerName, status, number, subtotalPaise, totalPaise }) => [
      customerName,
      status,
      number,
      subtotalPaise / 100,
      totalPaise / 100,
    ]);
    expect(bills.sort()).toEqual(expected.NOVEMBER_BILLS);
  });

  it("keeps a final bill's GST rate", async () => {
    const customerId = await restored.owner.getId('customers', 'Farid');

    expect(await fetchItems(restored.owner, '/invoices', { customerId })).toMatchObject([
      { lines: [{ hsnCode: '2201', gstRatePercent: 12, amountPaise: 16_000 }] },
    ]);
  });

  it('prints a final bill', async () => {
    const { owner } = restored;
    const [{ id }] = await fetchItems(owner, '/invoices', { status: 'final' });

    const bytes = await owner.runtime.api.download('/invoices/{id}/pdf', { path: { id } });

    expect(new TextDecoder().decode(bytes.subarray(0, 5))).toBe('%PDF-');
  });

  it.each([
    ['owner', expected.ALL_ROUNDS],
    ['staff', expected.EAST_ROUNDS],
  ])("shows the next fortnight's rounds on the %s's phone", async (name, expectedRounds) => {
    expect(await getPhoneRounds(restored[name], FORTNIGHT)).toEqual(expectedRounds);
  });

  it.each([
    ['phone', getPhoneRounds],
    ['server', getServerRounds],
  ])("keeps a former route's holiday in the %s's past rounds", async (_, getRounds) => {
    expect(await getRounds(restored.owner, PAST_DATES)).toEqual(expected.PAST_ROUNDS);
  });

  it.each([
    ['a mark on a queued replacement', 'Bala', { deliveredQty: 2, unitPricePaise: 6100 }],
    ['a mark that follows an Undo', 'Chitra', { deliveredQty: 1, unitPricePaise: 6600 }],
    ['the Undo of a synced mark', 'Gita', { deliveredQty: 0, status: 'pending' }],
  ])('applies %s', async (_, name, expectedFields) => {
    expect(await getLine(restored.owner, name, TODAY)).toMatchObject(expectedFields);
  });

  it('keeps the pending reviews', async () => {
    const reviews = await fetchItems(restored.owner, '/reviews');

    expect(reviews.map((item) => [item.customerName, item.date, item.amountPaise]).sort()).toEqual([
      ['Esha', '2026-12-01', 2000],
      ['Gita', '2026-11-30', -500],
    ]);
  });

  it('keeps the pending invitation', async () => {
    expect(await fetchItems(restored.owner, '/members')).toContainEqual(
      expect.objectContaining({ name: 'Meena', role: 'manager', status: 'invited' }),
    );
  });

  it('has balances and bills that equal their entries', async () => {
    expect(await restored.listViolations()).toEqual([]);
  });
});

describe.each(RELEASES)('release %s, with its rejections resolved', (release) => {
  const restored = setUpRelease(release, async ({ owner, staff, syncPhones }) => {
    await updateStaff(restored, { perms: PERMISSIONS });
    for (const { clientId, lastError } of await listRejectedItems(staff)) {
      if (!lastError.details?.isSentForReview) await staff.run(retryRejectedItem, clientId);
    }
    for (const { id } of await fetchItems(owner, '/reviews')) {
      await owner.runtime.api.post('/reviews/{id}/accept', { path: { id } });
    }
    await syncPhones();
  });

  it('accepts every retried item', async () => {
    const items = await listRejectedItems(restored.staff);

    expect(items.filter(({ lastError }) => !lastError.details?.isSentForReview)).toEqual([]);
  });

  it('posts the retried payment, deposit and containers', async () => {
    expect(await mapByName(restored.owner, 'customers', (row) => row)).toMatchObject({
      Rejected: { balancePaise: -1500, depositPaise: 10_000, crateCount: 2 },
    });
  });

  it('follows the retried schedule', async () => {
    expect(await getPhoneRounds(restored.staff, FORTNIGHT)).toEqual({
      ...expected.ALL_ROUNDS,
      'Rejected Rejected morning': expected.NEW_CUSTOMER_ROUND,
    });
  });

  it('posts the accepted cash and skip', async () => {
    expect(await getBalances(restored.owner)).toMatchObject({ Esha: 23 - 20, Gita: 13 - 5 });
  });
});

describe.each(RELEASES)('release %s, billed a fortnight later', (release) => {
  const body = { month: '2026-12' };
  const restored = setUpRelease(release, async ({ owner, setDate }) => {
    await setDate('2026-12-18');
    await owner.sync();
    await owner.runtime.api.post('/deliveries/mark-rest', { body });
    await owner.runtime.api.post('/invoices/generate', { body });
  });

  it("has generated the fortnight's rounds on the server", async () => {
    expect(await getServerRounds(restored.owner, FORTNIGHT)).toEqual(expected.ALL_ROUNDS);
  });

  it('bills list, own and weekday prices', async () => {
    const drafts = await fetchItems(restored.owner, '/invoices', body);

    const subtotals = drafts.map((draft) => [draft.customerName, draft.subtotalPaise / 100]);
    expect(Object.fromEntries(subtotals)).toEqual(expected.DECEMBER_SUBTOTALS);
  });

  it("bills the product's GST rate", async () => {
    const customerId = await restored.owner.getId('customers', 'Farid');

    expect(await fetchItems(restored.owner, '/invoices', { ...body, customerId })).toMatchObject([
      { lines: [{ gstRatePercent: 12, amountPaise: 76_000 }] },
    ]);
  });
});
