import { startTestApp } from '../../../test/support/testApp';
import { saveLanguage } from './language';

describe('language', () => {
  it.each([
    [['ta', 'hi', 'en'], 'hi'],
    [['ta'], 'en'],
  ])('on a phone set to %j starts as %s', async (languageCodes, expected) => {
    const app = await startTestApp();
    app.device.getLanguageCodes.mockReturnValue(languageCodes);

    await app.restart();

    expect((await app.getState()).settings.language).toBe(expected);
  });

  it("keeps the user's choice across a restart", async () => {
    const app = await startTestApp();

    await saveLanguage(app.runtime, 'mr');
    await app.restart();

    expect((await app.getState()).settings.language).toBe('mr');
  });
});
