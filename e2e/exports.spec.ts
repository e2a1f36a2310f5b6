import { listAccessibilityViolations } from './support/accessibility';
import { createOwner } from './support/accounts';
import { createStop } from './support/factories';
import { expect, test } from './support/fixtures';
import { listServerRows } from './support/serverData';
import { receiveSharedFile } from './support/sharedFiles';

test.beforeEach(async ({ app, owner }) => {
  await createStop(owner, { customer: { openingBalancePaise: 20_000 } });
  await app.open(owner);
  await app.openTab('More');
  await app.pressButton('Export to Excel');
});

test('shares a customers export that imports into a new business', async ({ app, server }) => {
  const { buffer } = await receiveSharedFile(app, /^Customers/);

  const newOwner = await createOwner(server);
  await newOwner.api.post('/imports/customers', buffer);
  expect(await listServerRows(newOwner, 'customers')).toMatchObject([
    { name: 'Asha Patil', balancePaise: 20_000 },
  ]);
});

test('shares the ledger of the chosen period', async ({ app }) => {
  await app.pressButton(/^Period/);
  await app.getSheet().getByText('This financial year').click();

  const { name } = await receiveSharedFile(app, /^Ledger/);

  expect(name).toBe('Ledger_2026-04-01_2026-11-10.xlsx');
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});
