import { buildCustomer, TODAY } from '../../../test/support/rowFactories';
import { failStatements } from '../../../test/support/sqlStorage';
import { startTestApp } from '../../../test/support/testApp';
import { recordPayment } from '../ledger';

/** One customer who owes 1,000 paise, on a server that answers a push with its changes. */
async function startApp() {
  const customer = buildCustomer({ balancePaise: 1000 });
  const app = await startTestApp({ rows: { customers: [customer] } });
  app.server.sync.answersPushWithPage = true;
  app.server.sync.applyItem = ({ payload }) => {
    customer.balancePaise -= payload.amountPaise;
    app.server.sync.putRows({ customers: [{ ...customer, notes: 'From the server' }] });
  };
  const payment = { customerId: customer.id, amountPaise: 10, mode: 'cash', date: TODAY };
  return Object.assign(app, {
    payCash: () => app.run(recordPayment, payment),
    getCustomer: async () => (await app.listRows('customers')).find(({ id }) => id === customer.id),
  });
}

it('is up to date after one request', async () => {
  const app = await startApp();
  await app.payCash();

  await app.sync();

  expect(app.server.requests).toHaveLength(1);
  expect(await app.getCustomer()).toMatchObject({ balancePaise: 990, notes: 'From the server' });
});

it('pulls the pages that follow', async () => {
  const app = await startApp();
  app.server.sync.putRows({ customers: [buildCustomer()] });
  app.server.sync.pageSize = 1;
  await app.payCash();

  await app.sync();

  expect(await app.getCustomer()).toMatchObject({ balancePaise: 990, notes: 'From the server' });
});

it('requests a page only with the last batch', async () => {
  const app = await startApp();
  for (let index = 0; index < 60; index += 1) await app.payCash();

  await app.sync();

  expect(app.server.requests.map(({ body }) => body.since !== undefined)).toEqual([false, true]);
  expect(await app.getCustomer()).toMatchObject({ balancePaise: 400 });
});

it('counts a payment once when its outcome cannot be stored', async () => {
  const app = await startApp();
  await app.payCash();
  failStatements(app.device.sqlStorage, /SET state = 'acknowledged'/);

  await expect(app.sync()).rejects.toMatchObject({ code: 'STORAGE_FAILED' });

  expect(await app.getCustomer()).toMatchObject({ balancePaise: 990 });
});
