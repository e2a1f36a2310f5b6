import { listAccessibilityViolations } from './support/accessibility';
import { createCustomer } from './support/factories';
import { expect, test } from './support/fixtures';
import { listServerRows } from './support/serverData';
import { pickFile } from './support/sharedFiles';

const STATEMENT_LINES = [
  'Date,Narration,Debit,Credit',
  '03/10/26,UPI/CR/612345678901/ASHA PAT/HDFC/9000000001/Milk,,1000',
  '04/10/26,UPI/CR/612345678902/ASHA PAT/SBIN/ashapatil1/Milk,,860',
  '05/10/26,UPI/DR/612345678903/FEED STO/SBIN/feedstore1/Bran,500,',
];

test("records a statement's certain and chosen credits", async ({ app, owner }) => {
  await createCustomer(owner, {
    name: 'Asha Patil',
    phone: '9000000001',
    openingBalancePaise: 186_000,
  });
  await app.open(owner);
  await app.openTab('More');
  await app.pressButton('Payments');
  await app.pressButton('Match payments');
  const buffer = Buffer.from(STATEMENT_LINES.join('\n'));
  await pickFile(app, 'Choose file', { name: 'statement.csv', buffer });

  await app.page.getByRole('checkbox', { name: /Asha Patil/ }).click();
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
  await app.pressButton('Record 2 payments · ₹1,860');

  await expect(app.getText('2 payments recorded')).toBeVisible();
  expect(await listServerRows(owner, 'customers')).toMatchObject([{ balancePaise: 0 }]);
});
