import { buildRoundRows } from '../../../test/support/roundRows';
import {
  buildCustomer,
  buildDelivery,
  buildPayment,
  buildRoute,
  TODAY,
} from '../../../test/support/rowFactories';
import { createSqlStorage } from '../../../test/support/sqlStorage';
import { prepareDatabase } from '../migrate';
import { deleteRows, upsertRows } from '../rows';
import { getRoundRows } from './rounds';

const { routes, customers, subscriptions } = buildRoundRows([{}, {}, {}]);
const routeId = routes[0].id;
const [customer] = customers;
const line = buildDelivery(subscriptions[0], { date: TODAY });
const payment = buildPayment({ customerId: customer.id, date: TODAY });

/** Reads the round, runs `write`, and reads it again with and without the first result. */
async function readAroundWrite(write) {
  const database = await prepareDatabase(await createSqlStorage().openDatabase('test.db'));
  const readRound = (previous) =>
    database.read((reader) => getRoundRows(reader, TODAY, routeId, previous));
  await database.write(async (transaction) => {
    await upsertRows(transaction, 'customers', customers);
    await upsertRows(transaction, 'payments', [payment]);
  });
  const previous = await readRound(undefined);
  await database.write(write);
  return { previous, updated: await readRound(previous), full: await readRound(undefined) };
}

describe('a round that is read with its previous result', () => {
  it('keeps the stops that did not change', async () => {
    const { previous, updated } = await readAroundWrite((transaction) =>
      upsertRows(transaction, 'deliveries', [line]),
    );

    expect(updated.stopRows.map((stop) => previous.stopRows.includes(stop))).toEqual([
      false,
      true,
      true,
    ]);
  });

  it.each([
    ['a new delivery', 'deliveries', line],
    ['a changed payment', 'payments', { ...payment, reversalReason: 'Wrong customer' }],
    ['a payment with another customerId', 'payments', { ...payment, customerId: customers[1].id }],
    ['a new first stop', 'customers', buildCustomer({ routeId, sequence: 0 })],
    ['a reordered stop', 'customers', { ...customer, sequence: 9 }],
    ['an inactive customer', 'customers', { ...customer, active: false }],
    ['a customer who left the route', 'customers', { ...customer, routeId: null }],
  ])('equals a full read after storing %s', async (_name, table, row) => {
    const { updated, full } = await readAroundWrite((transaction) =>
      upsertRows(transaction, table, [row]),
    );

    expect(updated).toEqual(full);
  });

  it.each([
    ['payments', payment.id],
    ['customers', customer.id],
  ])('equals a full read after a deletion from %s', async (table, id) => {
    const { updated, full } = await readAroundWrite((transaction) =>
      deleteRows(transaction, table, [id]),
    );

    expect(updated).toEqual(full);
  });

  it('equals a full read after more changes than the log holds', async () => {
    const { updated, full } = await readAroundWrite(async (transaction) => {
      await upsertRows(transaction, 'deliveries', [line]);
      await upsertRows(
        transaction,
        'routes',
        Array.from({ length: 5_001 }, () => buildRoute()),
      );
    });

    expect(updated).toEqual(full);
  });
});
