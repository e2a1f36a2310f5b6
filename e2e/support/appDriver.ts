import type { Language } from '@domain/enums';
import type { Locator, Page, Route } from '@playwright/test';

import { PREVIEW_SETTINGS_KEY, type PreviewSettings } from '../../dev/previewSettings';
import { requestTokens, type TestUser } from './accounts';
import type { TestServer } from './testServer';

type PhoneSettings = Omit<PreviewSettings, 'apiUrl' | 'clockOffsetMs'>;

/** One simulated phone that runs the preview. A string name or text must match exactly. */
export interface AppDriver {
  page: Page;
  /** Texts that the app has passed to the share sheet. */
  sharedTexts: string[];
  /** Links that the app has opened. They are recorded, never followed. */
  openedUrls: string[];
  /** Starts the app signed in as `user`, or signed out for `null`. */
  open(user: TestUser | null, options?: PhoneSettings & { language?: Language }): Promise<void>;
  /** Keeps the secure store and the SQLite database, as a phone does. */
  restart(): Promise<void>;
  /** Brings the app to the foreground, which starts a sync. */
  bringToForeground(): Promise<void>;
  setOffline(isOffline: boolean): Promise<void>;
  getButton(name: string | RegExp): Locator;
  /** Ignores the screens that are mounted behind the current one. */
  getText(text: string | RegExp): Locator;
  getField(label: string | RegExp): Locator;
  /** The topmost bottom sheet. */
  getSheet(): Locator;
  pressButton(name: string | RegExp): Promise<void>;
  openTab(name: string): Promise<void>;
  /** Confirms `date` in the open date picker. */
  pickDate(date: string): Promise<void>;
  /** Runs `sql` on the phone's SQLite database. */
  queryDatabase<Row>(sql: string): Promise<Row[]>;
}

export async function createAppDriver(
  page: Page,
  server: TestServer,
  previewUrl: string,
): Promise<AppDriver> {
  const sharedTexts: string[] = [];
  const openedUrls: string[] = [];
  let phoneSettings: PhoneSettings = {};

  function writeStorage(entries: Record<string, string> = {}): Promise<void> {
    const settings = {
      ...phoneSettings,
      apiUrl: server.url,
      clockOffsetMs: server.getClockOffsetMs(),
    };
    return page.evaluate((values) => void Object.assign(localStorage, values), {
      ...entries,
      [PREVIEW_SETTINGS_KEY]: JSON.stringify(settings),
    });
  }

  function bringToForeground(): Promise<void> {
    return page.evaluate(() => void document.dispatchEvent(new Event('visibilitychange')));
  }

  const abortRequest = (route: Route): Promise<void> => route.abort('internetdisconnected');
  const getButton = (name: string | RegExp): Locator =>
    page.getByRole('button', { name, exact: true });
  const unhiddenElements = page.locator(':not([aria-hidden="true"] *):visible');

  const removeClockListener = server.addClockListener(async () => {
    if (page.url() === 'about:blank') return;
    await writeStorage();
    await bringToForeground();
  });
  page.on('close', removeClockListener);
  await page.exposeFunction('alert', (text: string) => void sharedTexts.push(text));
  await page.exposeFunction('open', (url: string) => void openedUrls.push(url));
  // A live preview must not reload in the middle of a test when a source file changes.
  await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);

  return {
    page,
    sharedTexts,
    openedUrls,
    bringToForeground,
    getButton,
    async open(user, { language = 'en', ...settings } = {}) {
      phoneSettings = settings;
      const tokens = user && JSON.stringify(await requestTokens(server, user.phone));
      // `localStorage` is writable only from a document of the preview's origin.
      await page.route(
        previewUrl,
        (route) => route.fulfill({ contentType: 'text/html', body: '' }),
        { times: 1 },
      );
      await page.goto(previewUrl);
      await writeStorage(tokens ? { language, tokens } : { language });
      await page.goto(previewUrl);
    },
    async restart() {
      await page.goto(previewUrl);
    },
    // The browser's own offline mode would also stop the preview from loading on a restart.
    async setOffline(isOffline) {
      if (isOffline) await page.route(`${server.url}/**`, abortRequest);
      else await page.unroute(`${server.url}/**`, abortRequest);
      await page.evaluate((isOnline) => {
        Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
        window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
      }, !isOffline);
    },
    getText: (text) => page.getByText(text, { exact: true }).and(unhiddenElements),
    getField: (label) => page.getByLabel(label, { exact: true }).and(unhiddenElements),
    getSheet: () => page.getByRole('dialog').last(),
    pressButton: (name) => getButton(name).click(),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    queryDatabase: <Row>(sql: string) =>
      page.evaluate((query) => window.previewDatabase.getAllAsync<Row>(query, []), sql),
    async pickDate(date) {
      const input = page.getByTestId('date-picker').locator('input');
      await input.fill(date);
      await page.getByTestId('date-picker').locator('[type=submit]').click();
    },
  };
}
