import { groupBy } from '@domain/collections';
import { listDates } from '@domain/dates';

import {
  fetchItems,
  FORTNIGHT,
  getBalances,
  getCustomers,
  getPhoneRounds,
  getServerRounds,
  getStock,
  getSupplierBalances,
  mapByCustomerName,
} from './readers';
import { describeSince, EXPECTED_VALUES, RELEASES, setUpRelease } from './releases';
import { restoreOfflinePhone } from './restore';
import { getLine, getMatchingRow, TODAY } from './scenario/actions';
import { BANK_STATEMENT } from './scenario/yerwada';

const PAST_DATES = listDates('2026-12-01', '2026-12-03');

describe.each(RELEASES)('release %s, with its outboxes drained', (release) => {
  const expected = EXPECTED_VALUES[release];
  const restored = setUpRelease(release);

  it("accepts every one of the owner's items", async () => {
    expect(await restored.owner.listItems('rejected')).toEqual([]);
  });

  it("keeps the staff's rejected items, and adds none", async () => {
    const itemsBeforeSync = await (
      await restoreOfflinePhone(release, 'staff')
    ).listItems('rejected');

    expect(await restored.staff.listItems('rejected')).toEqual(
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
    const balances = await getBalances(restored.staff);

    expect(balances).toEqual({ Asha: null, Bala: null, Chitra: null, Deepa: null, Gita: null });
  });

  it('keeps deposits and containers', async () => {
    expect(await getCustomers(restored.owner)).toMatchObject({
      Farid: { depositPaise: 30_000, canCount: 4 }, // 2 opening + 7 issued - 4 returned - 1 lost
      Acknowledged: { depositPaise: 10_000, crateCount: 2 },
      Queued: { depositPaise: 10_000, crateCount: 2 },
    });
  });

  it('keeps stock', async () => {
    expect(await getStock(restored.owner)).toEqual(expected.STOCK);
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

  it('keeps every pending review', async () => {
    const items = await fetchItems(restored.owner, '/reviews');

    const groups = [...groupBy(items, (item) => item.reason)];
    const counts = groups.map(([reason, group]) => [reason, group.length]);
    expect(Object.fromEntries(counts)).toEqual(expected.REVIEW_COUNTS);
  });

  it('keeps the amounts of the late cash and skip', async () => {
    const items = await fetchItems(restored.owner, '/reviews');
    const reviews = items.filter(({ reason }) =>
      ['ROUTE_NOT_ASSIGNED', 'PERIOD_LOCKED'].includes(reason),
    );

    expect(reviews.map((item) => [item.customerName, item.date, item.amountPaise]).sort()).toEqual([
      ['Esha', '2026-12-01', 2000],
      ['Gita', '2026-11-30', -500],
    ]);
  });

  it('keeps the pending invitation', async () => {
    expect((await restored.owner.runtime.api.get('/members')).items).toContainEqual(
      expect.objectContaining({ name: 'Meena', role: 'manager', status: 'invited' }),
    );
  });

  it('has balances and bills that equal their entries', async () => {
    expect(await restored.listViolations()).toEqual([]);
  });

  describeSince('1.1', release, () => {
    it("keeps customers' flats, instructions and cycles", async () => {
      expect(await getCustomers(restored.owner)).toMatchObject({
        Hari: { building: 'Sai Heights', flat: 'A-101' },
        Indu: { deliveryInstruction: 'दोनदा बेल वाजवा' },
        Jaya: { billingCycle: 'weekly' },
        Queued: { building: 'Queued', flat: '1' },
      });
    });

    it('keeps exchanged containers', async () => {
      const { Indu } = await getCustomers(restored.owner);

      expect(Indu.canCount).toBe(2); // 1 opening + 2 - 1 on 27 November + 2 - 2 queued today
    });

    it('keeps a closed account', async () => {
      const path = { id: await restored.owner.getId('customers', 'Lata') };

      const preview = await restored.owner.runtime.api.get('/customers/{id}/closure-preview', {
        path,
      });

      expect(preview.lastClosure.result).toMatchObject({
        billedPaise: 7000,
        depositAppliedPaise: 10_000,
      });
    });

    it("keeps suppliers' dues", async () => {
      expect(await getSupplierBalances(restored.owner)).toEqual(expected.SUPPLIER_BALANCES);
    });

    it("keeps the staff's carried cash", async () => {
      const isStaff = ({ id }) => id === restored.staff.workspace.memberId;
      const { dailyBalances } = await getMatchingRow(restored.owner, 'cashBalances', isStaff);

      const entries = dailyBalances.map(({ date, carriedPaise }) => [date, carriedPaise / 100]);
      expect(Object.fromEntries(entries)).toEqual(expected.STAFF_CARRIED_CASH);
    });

    it.each(Object.entries(expected.DECEMBER_DEDUCTIONS))(
      "keeps the %s amount in December's profit",
      async (name, rupees) => {
        const query = { month: '2026-12' };

        const { profit } = await restored.owner.runtime.api.get('/reports/month', { query });

        expect(profit[`${name}Paise`]).toBe(rupees * 100);
      },
    );

    it('keeps the pending claims', async () => {
      const getAmount = ({ status, amountPaise }) => status === 'pending' && amountPaise / 100;

      expect(await mapByCustomerName(restored.owner, 'paymentClaims', getAmount)).toEqual(
        expected.PENDING_CLAIMS,
      );
    });

    it('keeps the dates of reminders', async () => {
      const dates = await mapByCustomerName(restored.owner, 'dueFollowUps', (row) => row.lastDate);

      expect(dates).toEqual(expected.REMINDER_DATES);
    });

    it("keeps customers' requests and their answers", async () => {
      const requests = await restored.owner.listRows('customerRequests');

      const entries = requests.map(({ date, status }) => [date, status]);
      expect(Object.fromEntries(entries)).toEqual(expected.REQUEST_STATUSES);
    });

    it("remembers a bank statement's recorded and ignored credits", async () => {
      const { api } = restored.owner.runtime;

      const { credits } = await api.upload('/imports/payments/preview', BANK_STATEMENT);

      expect(credits.map(({ status }) => status)).toEqual(['already_recorded', 'not_customer']);
    });
  });
});
