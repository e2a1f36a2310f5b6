import { expect, it } from 'vitest';
import { createBilledAccount } from '../support/billing.ts';
import { downloadRows } from '../support/spreadsheets.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const customer = { flat: '402', building: 'Shanti Heights B', addressLine: '' };

it("puts the flat and building in an invoice's address", async () => {
  const { invoice } = await createBilledAccount(server, { customer });

  expect(invoice.buyer.addressLine).toBe('402, Shanti Heights B');
});

it("puts the flat and building in an export's address", async () => {
  const { owner } = await createBilledAccount(server, { customer });

  expect(await downloadRows(owner, '/exports/ledger')).toMatchObject([
    { Address: '402, Shanti Heights B' },
  ]);
});
