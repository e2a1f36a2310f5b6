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

test('asks which product a quantity is of', async ({ app, owner }) => {
  await createProduct(owner);
  const { id: productId } = await createProduct(owner, { name: 'Buffalo milk' });
  await openImport(app, owner);
  await pickCsv(app, ['Name,Litre', 'Lata More,2']);

  await app.pressButton(/Which product is the column “Litre” for/);
  await app.getSheet().getByText('Buffalo milk').click();
  await app.pressButton('Add 1 customer');

  await expect
    .poll(() => listServerRows(owner, 'subscriptions'))
    .toMatchObject([{ productId, quantity: 2 }]);
});

test('reports the real count when the first response is lost', async ({ app, owner }) => {
  await openImport(app, owner);
  await pickCsv(app, ['Name,Due', 'Lata More,700']);
  await app.page.route(
    /\/imports\/customers\?/,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await app.pressButton('Add 1 customer');
  await expect(app.getText(/Could not connect/)).toBeVisible();

  await app.pressButton('Add 1 customer');

  await expect(app.getText('1 customer added')).toBeVisible();
});

test('undoes an import', async ({ app, owner }) => {
  await openImport(app, owner);
  await pickCsv(app, ['Name,Due', 'Lata More,700']);
  await app.pressButton('Add 1 customer');
  await app.pressButton('Import from Excel');

  await app.pressButton('Undo import');
  await app.getSheet().getByRole('button', { name: 'Undo import' }).click();

  await expect(app.getText('Import undone')).toBeVisible();
  expect(await listServerRows(owner, 'customers')).toEqual([]);
});

test('lists problems by row and column, and offers no confirmation', async ({ app, owner }) => {
  await openImport(app, owner);

  await pickCsv(app, ['Name,Due', 'Asha Patil,500', 'Ravi Joshi,some']);

  await expect(app.getText('Row 3, column B · Opening due')).toBeVisible();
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
