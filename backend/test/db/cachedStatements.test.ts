import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { executeStatement, selectWithSharedParameters } from '../../src/db/cachedStatements.ts';
import { runTransaction } from '../../src/db/transactions.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

const COUNT_STATEMENT = {
  key: 'count samples',
  build: (bind) =>
    selectWithSharedParameters(
      bind,
      (bindShared) => sql`select count(*) from samples where value > ${bindShared('value', 'int')}`,
    ),
};

it("is planned only for PostgreSQL's first 5 runs, even after its table grows", async () => {
  const { rows } = await runTransaction(server.database, async (transaction) => {
    await transaction.execute(sql`create temporary table samples (value int) on commit drop`);
    for (const rowCount of [1, 10_000]) {
      await transaction.execute(
        sql`insert into samples select generate_series(1, ${rowCount}::int)`,
      );
      await transaction.execute(sql`analyze samples`);
      for (let value = 0; value < 10; value += 1)
        await executeStatement(transaction, COUNT_STATEMENT, { value });
    }
    return transaction.execute(sql`
      select custom_plans, generic_plans from pg_prepared_statements where statement like '%samples%'`);
  });

  expect(rows).toEqual([{ custom_plans: 5, generic_plans: 15 }]);
});
