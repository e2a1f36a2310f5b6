import { onTestFinished } from 'vitest';
import type { MemberClient } from './accounts.ts';

/**
 * Makes every insert of the member's business into `tableName` fail with `sqlState`, until the
 * returned function is called or the test ends.
 */
export async function failInserts(
  { server, businessId }: MemberClient,
  tableName: string,
  sqlState: string,
): Promise<() => Promise<void>> {
  const pool = server.database.$client;
  await pool.query(`
    create function fail_insert() returns trigger language plpgsql
      as $$ begin raise sqlstate '${sqlState}'; end $$;
    create trigger fail_insert before insert on ${tableName} for each row
      when (new.business_id = '${businessId}') execute function fail_insert()`);
  const dropTrigger = async () => {
    await pool.query('drop function if exists fail_insert cascade');
  };
  onTestFinished(dropTrigger);
  return dropTrigger;
}
