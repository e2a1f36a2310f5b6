import { PERMISSIONS } from '@domain/permissions';

import { retryRejectedItem } from '../../src/services/sync/rejectedItems';
import {
  fetchItems,
  FORTNIGHT,
  getBalances,
  getCustomers,
  getPhoneRounds,
  getStock,
  getSupplierBalances,
} from './readers';
import { describeSince, EXPECTED_VALUES, RELEASES, setUpRelease } from './releases';
import { updateStaff } from './scenario/actions';

describe.each(RELEASES)('release %s, with its rejections resolved', (release) => {
  const expected = EXPECTED_VALUES[release];
  const restored = setUpRelease(release, async ({ owner, staff, syncPhones }) => {
    await updateStaff(restored, { perms: PERMISSIONS });
    for (const { clientId, lastError } of await staff.listItems('rejected')) {
      if (!lastError.details?.isSentForReview) await staff.run(retryRejectedItem, clientId);
    }
    for (const { id } of await fetchItems(owner, '/reviews')) {
      await owner.runtime.api.post('/reviews/{id}/accept', { path: { id } });
    }
    await syncPhones();
  });

  it('accepts every retried item', async () => {
    const items = await restored.staff.listItems('rejected');

    expect(items.filter(({ lastError }) => !lastError.details?.isSentForReview)).toEqual([]);
  });

  it('posts the retried payment, deposit and containers', async () => {
    expect(await getCustomers(restored.owner)).toMatchObject({
      Rejected: { balancePaise: -1500, depositPaise: 10_000, crateCount: 2 },
    });
  });

  it('follows the retried schedule', async () => {
    expect(await getPhoneRounds(restored.staff, FORTNIGHT)).toEqual(expected.RESOLVED_ROUNDS);
  });

  it('posts the accepted cash and skip', async () => {
    expect(await getBalances(restored.owner)).toMatchObject({ Esha: 23 - 20, Gita: 13 - 5 });
  });

  it('has balances and bills that equal their entries', async () => {
    expect(await restored.listViolations()).toEqual([]);
  });

  describeSince('1.1', release, () => {
    it('posts the accepted payment, reversal, deposit and containers', async () => {
      expect(await getCustomers(restored.owner)).toMatchObject({
        Reviewed: { balancePaise: -1500, depositPaise: 10_000, crateCount: 2 },
      });
    });

    it('moves stock for the retried and accepted items', async () => {
      expect(await getStock(restored.owner)).toEqual(expected.RESOLVED_STOCK);
    });

    it("posts the retried and accepted items to suppliers' dues", async () => {
      expect(await getSupplierBalances(restored.owner)).toEqual(
        expected.RESOLVED_SUPPLIER_BALANCES,
      );
    });
  });
});
