import { addDays } from '@domain/dates';

import { buildRoundRows } from '../../../test/support/roundRows';
import {
  buildCustomer,
  buildDelivery,
  buildRoute,
  TODAY,
} from '../../../test/support/rowFactories';
import { createSqlStorage } from '../../../test/support/sqlStorage';
import { prepareDatabase } from '../migrate';
import { deleteRows, upsertRows } from '../rows';
import { getProgressRows } from './today';

const { customers, subscriptions } = buildRoundRows([{}, {}, {}]);
const [customer] = customers;
const line = buildDelivery(subscriptions[0], { date: TODAY });

/** Reads today, runs `write`, and reads `date` with and without the first result. */
async function readAroundWrite(write, date = TODAY) {
  const database = await prepareDatabase(await createSqlStorage().openDatabase('test.db'));
  await database.write(async (transaction) => {
    await upsertRows(transaction, 'customers', customers);
    await upsertRows(transaction, 'deliveries', [line]);
  });
  const previous = await database.read((reader) => getProgressRows(reader, TODAY));
  await database.write(write);
  async function readStops(previousRows) {
    const rows = await database.read((reader) => getProgressRows(reader, date, previousRows));
    return rows.stopRows.sort((first, second) =>
      first.customer.id.localeCompare(second.customer.id),
    );
  }
  return { previous, updated: await readStops(previous), full: await readStops(undefined) };
}

describe('progress rows that are read with their previous result', () => {
  it('keep the entries of unchanged customers', async () => {
    const { previous, updated } = await readAroundWrite((transaction) =>
      upsertRows(transaction, 'deliveries', [{ ...line, status: 'skipped' }]),
    );

    expect(previous.stopRows.filter((stop) => !updated.includes(stop))).toMatchObject([
      { customer: { id: customer.id } },
    ]);
  });

  it.each([
    ['a new delivery', 'deliveries', [buildDelivery(subscriptions[1], { date: TODAY })]],
    ['a changed delivery', 'deliveries', [{ ...line, status: 'skipped' }]],
    ['a new customer', 'customers', [buildCustomer()]],
    ['a customer who left the route', 'customers', [{ ...customer, routeId: null }]],
    ['more rows than the log holds', 'routes', Array.from({ length: 5_001 }, () => buildRoute())],
  ])('equal a full read after storing %s', async (_name, table, rows) => {
    const { updated, full } = await readAroundWrite((transaction) =>
      upsertRows(transaction, table, rows),
    );

    expect(updated).toEqual(full);
  });

  it.each([
    ['deliveries', line.id],
    ['customers', customer.id],
  ])('equal a full read after a deletion from %s', async (table, id) => {
    const { updated, full } = await readAroundWrite((transaction) =>
      deleteRows(transaction, table, [id]),
    );

    expect(updated).toEqual(full);
  });

  it('equal a full read of another date', async () => {
    const { updated, full } = await readAroundWrite(
      (transaction) => upsertRows(transaction, 'customers', [buildCustomer()]),
      addDays(TODAY, 1),
    );

    expect(updated).toEqual(full);
  });
});
