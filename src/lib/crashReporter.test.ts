import * as Sentry from '@sentry/react-native';

import { startCrashReporter } from './crashReporter';

const mockEnvelopes: unknown[] = [];

// The real SDK runs, with a transport that records envelopes instead of sending them.
jest.mock('@sentry/react-native', () => {
  // The SDK starts intervals on import, which would keep the test process alive.
  jest.useFakeTimers({ advanceTimers: true });
  const sdk = jest.requireActual<typeof Sentry>('@sentry/react-native');
  const init = jest.fn((options: Sentry.ReactNativeOptions) =>
    sdk.init({
      ...options,
      enableNative: false,
      // This integration asks Metro for source frames, in development builds only.
      integrations: (defaults) => defaults.filter(({ name }) => name !== 'DebugSymbolicator'),
      transport: () => ({
        send: async (envelope) => {
          mockEnvelopes.push(envelope);
          return {};
        },
        flush: async () => true,
      }),
    }),
  );
  return { ...sdk, init };
});

async function reportFailedBatch(): Promise<string> {
  mockEnvelopes.length = 0;
  const customer = { name: 'Sunita Deshmukh', phone: '9876543210', addressLine: '12 Tilak Road' };
  const reportError = startCrashReporter('https://key@sentry.invalid/1');
  Sentry.addBreadcrumb({ category: 'touch', message: `Call ${customer.name}` });
  Sentry.setExtra('batch', [customer]);
  const error = new TypeError(`Invalid payload ${JSON.stringify(customer)}`, {
    cause: new Error(customer.addressLine),
  });

  reportError(error, { operation: 'pushOutbox', itemCount: 1 });

  await Sentry.flush();
  return JSON.stringify(mockEnvelopes);
}

beforeEach(() => jest.clearAllMocks());
afterAll(() => jest.useRealTimers());

it.each([undefined, ''])('does not start Sentry when the DSN is %p', (dsn) => {
  startCrashReporter(dsn)(new Error('ignored'));

  expect(Sentry.init).not.toHaveBeenCalled();
});

it.each(['"type":"TypeError"', '"operation":"pushOutbox"', '"frames":[{'])(
  'reports a failed batch with %s',
  async (expectedText) => {
    expect(await reportFailedBatch()).toContain(expectedText);
  },
);

it("reports a failed batch without the customer's name, phone or address", async () => {
  expect(await reportFailedBatch()).not.toMatch(/Sunita|9876543210|Tilak/);
});
