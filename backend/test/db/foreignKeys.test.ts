import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

it("starts an index with a column of each foreign key, so no cascade scans others' rows", async () => {
  const { rows } = await server.database.$client.query(`
    select conname as name, exists (
      select from pg_index where indrelid = conrelid and indpred is null and indkey[0] = any(conkey)
    ) as "isIndexed"
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);

  expect(rows).toContainEqual({ name: 'deliveries_customer_fk', isIndexed: true });
  expect(rows.filter((row) => !row.isIndexed)).toEqual([]);
});
