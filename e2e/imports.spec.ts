import { listAccessibilityViolations } from './support/accessibility';
import type { TestUser } from './support/accounts';
import type { AppDriver } from './support/appDriver';
import { createProduct } from './support/factories';
import { expect, test } from './support/fixtures';
import { listServerRows } from './support/serverData';
import { pickFile, receiveSharedFile } from './support/sharedFiles';

async function openImport(app: AppDriver, owner: TestUser): Promise<void> {
  await app.open(owner);
  await app.openTab('More');
  await app.pressButton('Import from Excel');
}

function pickCsv(app: AppDriver, lines: string[]): Promise<void> {
  return pickFile(app, 'Choose file', {
    name: 'register.csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}

test('previews customers, and adds them once confirmed', async ({ app, owner }) => {
  await createProduct(owner);
  await openImport(app, owner);

  await pickCsv(app, [
    'Name;Item;Qty;Balance',
    'Asha Patil;Cow milk;1;₹1,25,000',
    'Ravi Joshi;Cow milk;2;500',
  ]);
  await expect(app.getField('Opening dues: ₹1,25,500')).toBeVisible();
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
  expect(await listServerRows(owner, 'customers')).toEqual([]);
  await app.pressButton('Add 2 customers');

  await expect(app.getText('2 customers added')).toBeVisible();
  await app.openTab('Customers');
  await expect(app.getText('Ravi Joshi')).toBeVisible();
});

test('changes a matched column', async ({ app, owner }) => {
  await openImport(app, owner);
  await pickCsv(app, ['Name,Balance,Khata', 'Asha Patil,999,250']);

  await app.pressButton(/C · Khata/);
  await app.getSheet().getByText('Opening due').click();
  await expect(app.getField('Opening dues: ₹250')).toBeVisible();
  await app.pressButton('Add 1 customer');

  await expect
    .poll(() => listServerRows(owner, 'customers'))
    .toMatchObject([{ balancePaise: 25_000 }]);
});

test('lists problems by row and column, and offers no confirmation', async ({ app, owner }) => {
  await openImport(app, owner);

  await pickCsv(app, ['Name,Phone', 'Asha Patil,9876543210', 'Ravi Joshi,12345']);

  await expect(app.getText('Row 3, column B · Phone')).toBeVisible();
  await expect(app.getButton(/^Add /)).toBeHidden();
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});

test('imports the price list template', async ({ app, owner }) => {
  await openImport(app, owner);
  await app.getText('Price list').click();
  expect(await listAccessibilityViolations(app.page)).toEqual([]);

  await pickFile(app, 'Choose file', await receiveSharedFile(app, /Get the template/));
  await app.pressButton('Save 3 prices');

  await expect.poll(() => listServerRows(owner, 'products')).toHaveLength(3);
});
