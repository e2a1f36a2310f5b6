import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { listDuplicatePairs } from '../../src/domain/paymentDuplicates.ts';
import { recordPayment } from '../support/factories.ts';
import { uploadFile } from '../support/spreadsheets.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { buildFile, createDairy, LATER_TRANSFER, STRANGER } from './dairy.ts';
import { importStatement, previewStatement } from './requests.ts';

const server = setUpTestServer();
const SECOND_RRN = { rrn: '612345678902' };
const SMS =
  'Rs.1860.00 credited to A/c XX1234 on 03-10-26 from VPA 9000000001@ybl (UPI 612345678901)';

it('previews the totals of the credits, and records nothing', async () => {
  const { owner, listPayments } = await createDairy(server);
  const file = await buildFile(
    {},
    { ...STRANGER, ...SECOND_RRN },
    { ...LATER_TRANSFER, rupees: -90 },
  );

  expect(await previewStatement(owner, file)).toMatchObject({
    creditCount: 2,
    creditTotalPaise: 256_000,
    excludedCount: 1,
  });
  expect(await listPayments()).toEqual([]);
});

it('records only the certain credits when there are no choices', async () => {
  const { owner, asha, listPayments } = await createDairy(server);
  const file = await buildFile(
    {},
    { ...STRANGER, ...SECOND_RRN, name: 'RAVI JOSHI', rupees: 2295 },
  );

  const result = await importStatement(owner, file);

  expect(result).toMatchObject({ recordedCount: 1, recordedTotalPaise: 186_000, openCount: 1 });
  expect(await listPayments()).toMatchObject([
    {
      customerId: asha.id,
      amountPaise: 186_000,
      mode: 'upi',
      date: '2026-10-03',
      reference: '612345678901',
    },
  ]);
});

it('records a certain credit for the customer whose id prefix is chosen', async () => {
  const { ravi, importCredit, listPayments } = await createDairy(server);

  await importCredit({}, ravi.id.slice(0, 8));

  expect(await listPayments()).toMatchObject([{ customerId: ravi.id }]);
});

it('skips a certain credit on request', async () => {
  const { importCredit } = await createDairy(server);

  expect(await importCredit({}, 'skip')).toMatchObject({ recordedCount: 0, openCount: 1 });
});

it.each([
  ["another business's customer", (id: string) => `1:${id}`, 404],
  ['an unknown credit', () => '2:ignore', 400],
  ['a repeated credit', () => '1:ignore,1:skip', 400],
])('records nothing if a choice names %s', async (_title, buildChoices, status) => {
  const { owner, listPayments } = await createDairy(server);
  const choices = buildChoices((await createDairy(server)).ravi.id);
  const file = await buildFile({}, { ...STRANGER, ...SECOND_RRN });

  await uploadFile(owner, '/imports/payments', file).query({ choices }).expect(status);

  expect(await listPayments()).toEqual([]);
});

describe('unknown column titles', () => {
  const file = 'Din,Mahiti,Aale\n03/10/26,UPI/CR/612345678901/ASHA PAT/HDFC/9000000001/Milk,1860';

  it('need a choice of columns', async () => {
    const { owner } = await createDairy(server);

    expect(await previewStatement(owner, file)).toMatchObject({
      needsColumns: true,
      creditCount: 0,
    });
    await uploadFile(owner, '/imports/payments', file).expect(422);
  });

  it('are read by the chosen columns', async () => {
    const { owner, getAshaBalancePaise } = await createDairy(server);

    await importStatement(owner, file, { columns: 'date,narration,credit' });

    expect(await getAshaBalancePaise()).toBe(0);
  });
});

describe('one credit counts once', () => {
  it('in overlapping statements', async () => {
    const { owner, importCredit } = await createDairy(server);
    await importCredit({}, undefined, 'sbi');

    const result = await importStatement(
      owner,
      await buildFile({}, { ...LATER_TRANSFER, rupees: 40 }),
    );

    expect(result).toMatchObject({ recordedCount: 1, recordedTotalPaise: 4000 });
  });

  it('in an SMS and then its statement', async () => {
    const { owner, importCredit, getAshaBalancePaise } = await createDairy(server);

    await importStatement(owner, SMS);

    expect(await importCredit()).toMatchObject({ recordedCount: 0, openCount: 0 });
    expect(await getAshaBalancePaise()).toBe(0);
  });

  it.each([
    ['paytmBusiness', 'hdfc'],
    ['hdfc', 'paytmBusiness'],
  ] as const)('in %s and then %s, whose references differ', async (firstLayout, secondLayout) => {
    const { importCredit, getAshaBalancePaise } = await createDairy(server);

    await importCredit({}, undefined, firstLayout);
    await importCredit({}, undefined, secondLayout);

    expect(await getAshaBalancePaise()).toBe(0);
  });

  it('when two phones import it together', async () => {
    const { importCredit, getAshaBalancePaise } = await createDairy(server);

    await Promise.all([importCredit(), importCredit()]);

    expect(await getAshaBalancePaise()).toBe(0);
  });

  it('when a request is repeated, which gets the same response', async () => {
    const { owner, getAshaBalancePaise } = await createDairy(server);
    const query = { importId: randomUUID() };
    const firstResult = await importStatement(owner, SMS, query);

    expect(await importStatement(owner, SMS, query)).toEqual(firstResult);
    expect(await getAshaBalancePaise()).toBe(0);
  });

  it('when a stale choice gives it to another customer, which is refused', async () => {
    const { owner, ravi, importCredit } = await createDairy(server);
    await importCredit();

    await uploadFile(owner, '/imports/payments', SMS)
      .query({ choices: `0:${ravi.id}` })
      .expect(409);
  });
});

describe('two equal credits count twice', () => {
  it.each(['hdfc', 'paytmBusiness'] as const)('in two %s statements', async (layout) => {
    const { importCredit, getAshaBalancePaise } = await createDairy(server);

    await importCredit({}, undefined, layout);
    await importCredit(SECOND_RRN, undefined, layout);

    expect(await getAshaBalancePaise()).toBe(-186_000);
  });

  it('without references, however often the file is imported', async () => {
    const { owner, listPayments } = await createDairy(server);
    const file = `Date,UPI ID,Credit${'\n03/10/26,9000000001@ybl,500'.repeat(2)}`;

    await importStatement(owner, file);
    await importStatement(owner, file);

    expect(await listPayments()).toHaveLength(2);
    expect(listDuplicatePairs(await listPayments())).toEqual([]);
  });
});

describe('a payment typed earlier', () => {
  async function typePayment(overrides: object = {}) {
    const dairy = await createDairy(server);
    const payment = { customerId: dairy.asha.id, amountPaise: 186_000, date: '2026-10-03' };
    await recordPayment(dairy.owner, { ...payment, mode: 'upi', ...overrides });
    return dairy;
  }

  it.each([
    [{ reference: 'UPI 6123 4567 8901', date: '2026-10-30' }, 'already_recorded'],
    [{}, 'already_recorded'],
    [{ reference: 'GPay 8901', date: '2026-10-06' }, 'already_recorded'],
    [{ date: '2026-10-12' }, 'suggested'],
    [{ mode: 'cash' }, 'suggested'],
    [{ reference: '612345678901', amountPaise: 18_600 }, 'suggested'],
    [{ reference: '612345678902' }, 'certain'],
    [{ date: '2026-09-03' }, 'certain'],
  ])('with %j makes the credit %s', async (overrides, status) => {
    const { previewCredit } = await typePayment(overrides);

    expect(await previewCredit()).toMatchObject({ status });
  });

  it('accounts for one of two equal credits in a statement', async () => {
    const { owner } = await typePayment();

    expect(await importStatement(owner, await buildFile({}, SECOND_RRN))).toMatchObject({
      recordedCount: 1,
    });
  });

  it('accounts for no second credit in a later statement', async () => {
    const { importCredit } = await typePayment();
    await importCredit();

    expect(await importCredit(SECOND_RRN)).toMatchObject({ recordedCount: 1 });
  });

  it.each([
    ['', 0],
    [':new', -186_000],
  ])('leaves, after the choice "id%s", a balance of %d', async (modifier, balancePaise) => {
    const { asha, importCredit, getAshaBalancePaise } = await typePayment();

    await importCredit({ ...STRANGER, rupees: 1860 }, asha.id + modifier);

    expect(await getAshaBalancePaise()).toBe(balancePaise);
  });
});

describe('a reversed payment', () => {
  async function reverseImportedPayment() {
    const dairy = await createDairy(server);
    await dairy.importCredit();
    await dairy.reverseLatestPayment();
    return dairy;
  }

  it('does not come back with its statement', async () => {
    const { importCredit, previewCredit } = await reverseImportedPayment();

    expect(await previewCredit()).toMatchObject({
      status: 'suggested',
      isLikely: false,
      wasReversed: true,
    });
    expect(await importCredit()).toMatchObject({ recordedCount: 0 });
  });

  it('is recorded again by a choice', async () => {
    const { ravi, importCredit, previewCredit } = await reverseImportedPayment();

    await importCredit({}, ravi.id);

    expect(await previewCredit()).toMatchObject({
      status: 'already_recorded',
      customerId: ravi.id,
    });
  });
});

it('reports a recorded payment that the bank took back', async () => {
  const { owner, asha, importCredit } = await createDairy(server);
  await importCredit();

  const { returnedPayments } = await previewStatement(
    owner,
    await buildFile({ date: '2026-10-30', rupees: -1860 }),
  );

  expect(returnedPayments).toEqual([
    { customerId: asha.id, amountPaise: 186_000, date: '2026-10-03' },
  ]);
});
