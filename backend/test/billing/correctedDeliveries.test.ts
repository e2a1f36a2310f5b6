import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { sumBy } from '../../src/domain/collections.ts';
import { getDeliveryId } from '../../src/domain/derivedIds.ts';
import { readText } from '../invoiceDocuments/pdfReader.ts';
import { createMember } from '../support/accounts.ts';
import {
  adjustDelivery,
  buildCorrection,
  createBilledAccount,
  downloadInvoicePdf,
  voidInvoice,
} from '../support/billing.ts';
import { buildMark } from '../support/factories.ts';
import { pushItem } from '../support/outbox.ts';
import { downloadRows } from '../support/spreadsheets.ts';
import { fetchDeliveries, pullPage } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const DATE = '2026-11-30';

function addBilledOrder(owner, subscription, id = randomUUID()) {
  const { customerId, delivery } = buildCorrection(subscription, DATE, 2);
  return owner.post('/adjustments', {
    id: randomUUID(),
    customerId,
    delivery: { ...delivery, id, subscriptionId: null },
  });
}

it('sends a day corrected to 0 to phones as skipped, with its amount', async () => {
  const { owner, subscription } = await createBilledAccount(server);
  const { cursor } = await pullPage(owner);

  await adjustDelivery(owner, subscription, DATE, 0);

  expect((await pullPage(owner, { since: cursor })).changes.deliveries).toMatchObject([
    { status: 'skipped', deliveredQty: 0, corrections: [{ previousQty: 1, amountPaise: -6000 }] },
  ]);
});

it('lists the quantity of the latest correction', async () => {
  const { owner, subscription } = await createBilledAccount(server);
  await adjustDelivery(owner, subscription, DATE, 0);

  await adjustDelivery(owner, subscription, DATE, 1.5);

  expect(await fetchDeliveries(owner, DATE)).toMatchObject([
    {
      status: 'delivered',
      deliveredQty: 1.5,
      corrections: [{ amountPaise: -6000 }, { amountPaise: 9000 }],
    },
  ]);
});

it('lists an accepted late skip as skipped', async () => {
  const { owner, subscription } = await createBilledAccount(server);
  await pushItem(
    owner,
    'delivery',
    buildMark(owner, subscription, { date: DATE, status: 'skipped' }),
  );
  const { body } = await owner.get('/reviews').expect(200);

  await owner.post(`/reviews/${body.items[0].id}/accept`).expect(200);

  expect(await fetchDeliveries(owner, DATE)).toMatchObject([
    { status: 'skipped', deliveredQty: 0 },
  ]);
});

it('lists an order that only a correction added', async () => {
  const { owner, subscription } = await createBilledAccount(server);

  await addBilledOrder(owner, subscription).expect(200);

  expect(await fetchDeliveries(owner, DATE)).toContainEqual(
    expect.objectContaining({ subscriptionId: null, status: 'delivered', deliveredQty: 2 }),
  );
});

it("refuses to add an order under a later subscription line's id", async () => {
  const { owner, subscription } = await createBilledAccount(server);

  const response = await addBilledOrder(
    owner,
    subscription,
    getDeliveryId(subscription.id, '2026-12-05'),
  );

  expect(response.body.code).toBe('ID_CONFLICT');
});

it('shows the corrected quantity, and no amount, without view_billing', async () => {
  const { owner, subscription } = await createBilledAccount(server);
  const staff = await createMember(owner, { perms: ['view_all_routes'] });
  const { cursor } = await pullPage(staff);

  await adjustDelivery(owner, subscription, DATE, 2);

  const expectedLines = [
    {
      deliveredQty: 2,
      unitPricePaise: null,
      corrections: [{ amountPaise: null, unitPricePaise: null }],
    },
  ];
  expect(await fetchDeliveries(staff, DATE)).toMatchObject(expectedLines);
  expect((await pullPage(staff, { since: cursor })).changes.deliveries).toMatchObject(
    expectedLines,
  );
});

it('turns a correction into a plain mark when its invoice is voided', async () => {
  const { owner, subscription, invoice } = await createBilledAccount(server);
  await adjustDelivery(owner, subscription, DATE, 2);

  await voidInvoice(owner, invoice.id);

  expect(await fetchDeliveries(owner, DATE)).toMatchObject([
    { deliveredQty: 2, corrections: null },
  ]);
});

it("marks a corrected day in the PDF's grid, with its amount", async () => {
  const { owner, subscription, invoice } = await createBilledAccount(server);

  await adjustDelivery(owner, subscription, DATE, 0);

  expect(await readText(await downloadInvoicePdf(owner, invoice.id))).toContain(
    '1 1 0* * Delivery corrected, 30 November, Cow milk: − ₹60.00',
  );
});

it('exports a day corrected to 0 as skipped and free', async () => {
  const { owner, subscription } = await createBilledAccount(server);

  await adjustDelivery(owner, subscription, DATE, 0);

  expect(
    await downloadRows(owner, `/exports/deliveries?fromDate=${DATE}&toDate=${DATE}`),
  ).toMatchObject([
    { Status: 'Skipped', 'Delivered quantity': 0, Amount: 0, 'Correction included': -60 },
  ]);
});

it('exports amounts that add up to the report, although each has half a paisa', async () => {
  const { owner, subscription } = await createBilledAccount(server, {
    product: { pricePaise: 6225 },
    subscription: { quantity: 0.5 },
  });
  await adjustDelivery(owner, subscription, DATE, 0);

  const rows = await downloadRows(owner, `/exports/deliveries?toDate=${DATE}`);

  const { body: report } = await owner.get('/reports/month', { month: '2026-11' }).expect(200);
  expect(report.sales.totalPaise).toBe(93_375 - 3113);
  expect(sumBy(rows, (row) => Math.round(Number(row.Amount) * 100))).toBe(93_375 - 3113);
});

it('previews a second correction from the billed and the corrected quantity', async () => {
  const { owner, subscription } = await createBilledAccount(server);
  await adjustDelivery(owner, subscription, DATE, 0);

  const { body } = await owner.post('/adjustments/preview', buildCorrection(subscription, DATE, 2));

  expect(body).toMatchObject({ billedQty: 1, previousQty: 0, amountPaise: 12_000 });
});
