import * as en from '../src/i18n/en';
import * as mr from '../src/i18n/mr';
import { listAccessibilityViolations } from './support/accessibility';
import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { createTourBusiness, visitOwnerScreens } from './support/screenTour';

/** Names that vendors read in Latin script, and the test business's invoice prefix and UPI handle. */
const UNTRANSLATED_WORDS = [
  'CSV',
  'English',
  'Excel',
  'GST',
  'ID',
  'MB',
  'PDF',
  'QR',
  'SMS',
  'UPI',
  'WhatsApp',
  'XLSX',
  'GD',
  'upi',
];

async function switchToMarathi(app: AppDriver) {
  await app.openTab('More');
  await app.pressButton('Settings');
  await app.page.getByRole('radio', { name: 'मराठी' }).click();
  await app.pressButton('मागे');
}

test('acceptance check 10: every screen is in Marathi after the switch', async ({
  app,
  server,
}) => {
  test.slow();
  await app.open(await createTourBusiness(server));
  await switchToMarathi(app);

  await visitOwnerScreens(app, mr, async (screenName) => {
    const texts = await app.getText(/[a-z]/i).allInnerTexts();
    const latinWords = texts.join(' ').match(/[a-z]+/gi) ?? [];
    expect
      .soft(
        latinWords.filter((word) => !UNTRANSLATED_WORDS.includes(word)),
        screenName,
      )
      .toEqual([]);
  });
});

test('acceptance check 10: amounts keep Indian grouping in Marathi', async ({ app, server }) => {
  await app.open(await createTourBusiness(server));
  await switchToMarathi(app);

  await app.openTab('ग्राहक');

  await expect(app.getButton(/आशा पाटील/)).toContainText('₹1,00,000');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`no screen has an accessibility violation in the ${colorScheme} theme`, async ({
    app,
    server,
  }) => {
    test.slow();
    await app.page.emulateMedia({ colorScheme });
    await app.open(await createTourBusiness(server));

    await visitOwnerScreens(app, en, async (screenName) => {
      expect.soft(await listAccessibilityViolations(app.page), screenName).toEqual([]);
    });
  });
}
