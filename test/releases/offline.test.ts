import { ENTITIES } from '@domain/entities';

import { countOutboxItems } from '../../src/db/outbox';
import { markStop } from '../../src/services/deliveries';
import { discardRejectedItems } from '../../src/services/sync/rejectedItems';
import { OUTBOX_STATES } from './phone';
import { FORTNIGHT, getBalances, getPhoneRounds, getStock } from './readers';
import { describeSince, EXPECTED_VALUES, RELEASES } from './releases';
import { restoreOfflinePhone } from './restore';
import { getLine, TODAY } from './scenario/actions';

describe.each(RELEASES)('a phone from release %s, still offline', (release) => {
  const expected = EXPECTED_VALUES[release];

  it.each(['owner', 'staff'])('keeps the %s signed in', async (name) => {
    const phone = await restoreOfflinePhone(release, name);

    expect(phone.runtime.store.getState().session.status).toBe('active');
  });

  it.each(['owner', 'staff'])("has only valid payloads in the %s's outbox", async (name) => {
    const phone = await restoreOfflinePhone(release, name);
    const items = (await Promise.all(OUTBOX_STATES.map(phone.listItems))).flat();

    expect(
      items.filter(
        ({ entity, payload }) => !ENTITIES[entity].payloadSchema.safeParse(payload).success,
      ),
    ).toEqual([]);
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
    const items = await (await restoreOfflinePhone(release, 'staff')).listItems('rejected');

    const payments = items
      .filter((item) => item.entity === 'payment')
      .map(({ payload, lastError }) => [payload.amountPaise / 100, lastError.code]);
    expect(payments).toEqual(expected.REJECTED_PAYMENTS);
  });

  it('discards its rejected items and keeps its queue', async () => {
    const staff = await restoreOfflinePhone(release, 'staff');
    const { database } = staff.workspace;
    const { unsyncedCount } = await database.read(countOutboxItems);
    const clientIds = (await staff.listItems('rejected')).map((item) => item.clientId);

    await staff.run(discardRejectedItems, clientIds);

    expect(await database.read(countOutboxItems)).toMatchObject({
      unsyncedCount,
      rejectedCount: 0,
    });
  });

  describeSince('1.1', release, () => {
    it('counts its own receipts, reversals and closings in stock once', async () => {
      const owner = await restoreOfflinePhone(release, 'owner');

      // Chitra's milk is queued on the other phone.
      expect(await getStock(owner)).toEqual({ ...expected.STOCK, Milk: 2 });
    });
  });
});
