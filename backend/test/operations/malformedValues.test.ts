import { beforeAll, expect, it } from 'vitest';
import { encodeCursor } from '../../src/http/pagination.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { takeSnapshot } from './databaseSnapshot.ts';
import { ENDPOINT_SAMPLES } from './endpointSamples.ts';
import { OUTBOX_SAMPLES } from './outboxSamples.ts';
import { createPopulatedBusiness } from './populatedBusiness.ts';
import { sendRequest } from './sampleRequest.ts';

// Each list also holds extremes that pass validation and so reach the database.
const MALFORMED_NUMBERS = [-1, 0, 0.0001, 1e8, 2 ** 31, 1e308, 'NaN'];
const MALFORMED_TEXTS = ['a\0b', 'x'.repeat(5000)];
const MALFORMED_DATES = [
  '2026-02-30',
  '2026-13',
  '0000-01-01',
  '2000-01-01',
  '2099-12-31',
  '2000-01',
  '2099-12',
];
const MALFORMED_TIMESTAMPS = [
  '2026-11-01T25:00:00Z',
  '1970-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
];
const MALFORMED_CURSORS = [1e30, ['\0', 1e30], { date: '2026-02-30', id: 1 }].map(encodeCursor);
const UNPAIRED_SURROGATE = '\ud800';

const server = setUpTestServer();
let business;
let snapshot;

beforeAll(async () => {
  business = await createPopulatedBusiness(server, {
    name: 'Lata Kale',
    pricePaise: 5000,
    paymentPaise: 1000,
  });
  snapshot = await takeSnapshot(server.database);
});

/** An undefined value is an optional parameter, such as a cursor, that the valid request omits. */
function listMalformedValues(value, path) {
  if (value === undefined) return [...MALFORMED_TEXTS, ...MALFORMED_CURSORS];
  if (typeof value === 'number') return MALFORMED_NUMBERS;
  if (typeof value !== 'string') return [null, 'a\0b'];
  if (/T\d{2}:/.test(value)) return MALFORMED_TIMESTAMPS;
  if (/^\d{4}-\d{2}/.test(value)) return MALFORMED_DATES;
  // A URL cannot encode an unpaired surrogate.
  return path[0] === 'body' ? [...MALFORMED_TEXTS, UNPAIRED_SURROGATE] : MALFORMED_TEXTS;
}

/** Yields a copy of `container` for each malformed value at each depth, with that one value replaced. */
function* generateMutations(container, path = []) {
  for (const [key, value] of Object.entries(container)) {
    const valuePath = [...path, key];
    const replaceValue = (replacement) =>
      Object.assign(structuredClone(container), { [key]: replacement });
    if (path.length > 0 || key === 'file') {
      for (const malformedValue of listMalformedValues(value, valuePath)) {
        yield { input: replaceValue(malformedValue), path: valuePath.join('.'), malformedValue };
      }
    }
    if (value && typeof value === 'object') {
      for (const mutation of generateMutations(value, valuePath)) {
        yield { ...mutation, input: replaceValue(mutation.input) };
      }
    }
  }
}

it.each([...ENDPOINT_SAMPLES, ...OUTBOX_SAMPLES].filter(({ build }) => build))(
  'never answers a malformed value in $title with a server error',
  async (sample) => {
    const client = sample.access === 'user' ? business.invitee : business.owner;
    const failures = [];

    for (const { input, ...mutation } of generateMutations(sample.build(business.ids))) {
      const { status } = await sendRequest(client, sample, input);
      if (status >= 500) failures.push(mutation);
      // An accepted write would turn the next mutation into a repeat, which skips the rules.
      if (status < 300 && (input.body || input.file)) await snapshot.restore();
    }

    expect(failures).toEqual([]);
  },
);
