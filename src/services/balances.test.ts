import { buildCustomer, buildProduct, MEMBER_ID, TODAY } from '../../test/support/rowFactories';
import { startTestApp } from '../../test/support/testApp';
import { markAlertRead, recordStockMovement } from './catalogue';
import { recordDepositEntry, recordPayment, recordReturnables } from './ledger';

const milk = buildProduct({ stockBalance: 0.1 });
const customer = buildCustomer({
  balancePaise: 200_000,
  depositPaise: 30_000,
  bottleCount: 2,
  canCount: 1,
});
const entry = { customerId: customer.id, date: TODAY };

function startApp(rows = {}) {
  return startTestApp({ rows: { products: [milk], customers: [customer], ...rows } });
}

describe('recordPayment', () => {
  it.each([
    [200_000, 50_000],
    [100_000, -50_000],
    [null, null],
  ])('takes a balance of %s to %s', async (balancePaise, expectedPaise) => {
    const app = await startApp({ customers: [{ ...customer, balancePaise }] });

    await app.run(recordPayment, { ...entry, amountPaise: 150_000, mode: 'upi' });

    expect(await app.listRows('customers')).toMatchObject([{ balancePaise: expectedPaise }]);
  });

  it.each([0, -1, 100_000_001])('refuses amountPaise %i', async (amountPaise) => {
    const app = await startApp();

    await expect(
      app.run(recordPayment, { ...entry, amountPaise, mode: 'cash' }),
    ).rejects.toMatchObject({ code: 'VALIDATION_FAILED' });
  });
});

describe('recordReturnables', () => {
  it('refuses a return above the held count, and stores no other entry of that action', async () => {
    const app = await startApp();
    const entries = [
      { ...entry, type: 'can', returned: 1 },
      { ...entry, type: 'bottle', returned: 3 },
    ];

    await expect(app.run(recordReturnables, entries)).rejects.toMatchObject({
      code: 'RETURN_EXCEEDS_HELD',
      details: { type: 'bottle', heldCount: 2 },
    });

    expect(await app.listRows('customers')).toMatchObject([{ bottleCount: 2, canCount: 1 }]);
  });

  it('charges for a lost container', async () => {
    const app = await startApp();

    await app.run(recordReturnables, [{ ...entry, type: 'can', lost: 1, chargePaise: 15_000 }]);

    expect(await app.listRows('customers')).toMatchObject([{ canCount: 0, balancePaise: 215_000 }]);
  });
});

describe('recordDepositEntry', () => {
  it.each([
    ['received', { depositPaise: 40_000, balancePaise: 200_000 }],
    ['refunded', { depositPaise: 20_000, balancePaise: 200_000 }],
    ['applied', { depositPaise: 20_000, balancePaise: 190_000 }],
  ])('updates the customer when a deposit is %s', async (kind, expected) => {
    const app = await startApp();

    await app.run(recordDepositEntry, { ...entry, kind, amountPaise: 10_000 });

    expect(await app.listRows('customers')).toMatchObject([expected]);
  });

  it('refuses a refund above the deposit', async () => {
    const app = await startApp();

    await expect(
      app.run(recordDepositEntry, { ...entry, kind: 'refunded', amountPaise: 30_001 }),
    ).rejects.toMatchObject({
      code: 'AMOUNT_EXCEEDS_DEPOSIT',
      details: { depositPaise: 30_000 },
    });
  });
});

it('adds a stock movement to the balance without floating-point error', async () => {
  const app = await startApp();

  await app.run(recordStockMovement, { productId: milk.id, type: 'inward', qty: 0.2, date: TODAY });

  expect(await app.listRows('products')).toMatchObject([{ stockBalance: 0.3 }]);
});

it('records one reader when an alert is read twice', async () => {
  const alertId = '6f1c1a52-6a55-4c0e-9d0b-3f1f0a6a7c11';
  const app = await startApp({
    alerts: [{ id: alertId, productId: milk.id, kind: 'low_stock', date: TODAY, readBy: [] }],
  });

  await app.run(markAlertRead, alertId);
  await app.run(markAlertRead, alertId);

  expect(await app.listRows('alerts')).toMatchObject([{ readBy: [MEMBER_ID] }]);
});
