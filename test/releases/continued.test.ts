import { fetchItems, FORTNIGHT, getBalances, getServerRounds } from './readers';
import { describeSince, EXPECTED_VALUES, RELEASES, setUpRelease } from './releases';
import { restoreOfflinePhone } from './restore';
import { getLine, getMatchingRow, submitPageForm } from './scenario/actions';
import { DORMANT_OWNER_NUMBER, signInNewPhone } from './scenario/otherAccounts';

describe.each(RELEASES)('release %s, billed a fortnight later', (release) => {
  const expected = EXPECTED_VALUES[release];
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

describe.each(RELEASES)('release %s, with its open records', (release) => {
  describeSince('1.1', release, () => {
    let dormantOwner;
    const restored = setUpRelease(release, async (scenario) => {
      dormantOwner = await signInNewPhone(scenario, DORMANT_OWNER_NUMBER);
      await dormantOwner.sync();
    });

    it('undoes the last import', async () => {
      const { api } = dormantOwner.runtime;
      const path = { kind: 'customers' };
      const { latest } = await api.get('/imports/{kind}/latest', { path });
      const balancesBeforeUndo = await getBalances(dormantOwner);

      await api.post('/imports/{kind}/undo', { path, body: { importId: latest.id } });
      await dormantOwner.sync();

      expect(balancesBeforeUndo).toEqual({ Mohan: 75, Omkar: 0 });
      expect(await getBalances(dormantOwner)).toEqual({ Omkar: 0 });
    });

    it('withdraws an accepted request through the link that the customer already has', async () => {
      const { owner, apiUrl } = restored;
      const offlineOwner = await restoreOfflinePhone(release, 'owner');
      const { pageUrl } = await getMatchingRow(
        offlineOwner,
        'customers',
        ({ name }) => name === 'Jaya',
      );
      const request = await getMatchingRow(
        owner,
        'customerRequests',
        ({ action }) => action === 'pause',
      );

      await submitPageForm(apiUrl + new URL(pageUrl).pathname, {
        form: 'withdraw',
        requestId: request.id,
      });
      await owner.sync();

      expect(await getLine(owner, 'Jaya', '2026-12-05')).toMatchObject({ expectedQty: 1 });
    });

    it('keeps the item that a restore left held', async () => {
      const { restore } = await dormantOwner.runtime.api.get('/restore');

      expect(restore).toMatchObject({
        isTeamConfirmed: false,
        heldItems: [{ errorCode: 'NOT_FOUND', item: { payload: { amountPaise: 9000 } } }],
      });
    });

    it('keeps a business dormant until its owner answers', async () => {
      expect(await dormantOwner.listRows('businesses')).toMatchObject([
        { dormantSinceDate: '2026-10-01' },
      ]);
    });
  });
});
