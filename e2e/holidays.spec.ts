import { randomUUID } from 'node:crypto';

import { openCustomer } from './support/customerSteps';
import { createStop } from './support/factories';
import { expect, test } from './support/fixtures';
import { applyPayloads, listServerRows } from './support/serverData';

test('makes nothing due on a holiday', async ({ app, owner, server }) => {
  await createStop(owner);
  await app.open(owner);
  await app.openTab('More');
  await app.pressButton('Holidays');

  await app.pressButton('Add holiday');
  await app.pressButton('Save');
  await expect
    .poll(() => listServerRows(owner, 'holidays'))
    .toMatchObject([{ fromDate: '2026-11-11' }]);
  await server.setDate('2026-11-12');
  await server.runJob('midnight');

  const { data } = await owner.api.get('/deliveries', {
    params: { fromDate: '2026-11-11', toDate: '2026-11-12' },
  });
  expect(data.items).toMatchObject([{ date: '2026-11-12' }]);
});

test('names a holiday on the round and the calendar', async ({ app, owner }) => {
  await createStop(owner);
  const dates = { fromDate: '2026-11-10', toDate: '2026-11-10' };
  await applyPayloads(owner, 'holiday', [{ id: randomUUID(), ...dates, note: 'Diwali' }]);

  await openCustomer(app, owner, 'Deliveries');
  await expect(app.getText('Holiday 10 Nov: Diwali')).toBeVisible();

  await app.pressButton('Back');
  await app.openTab('Today');
  await app.pressButton(/Route A/);
  await expect(app.getText('Holiday 10 Nov: Diwali')).toBeVisible();
});
