import { lt } from 'drizzle-orm';
import type { Queryable } from '../../db/database.ts';
import { businesses } from '../../db/schema/index.ts';

/** Lists the businesses whose deliveries for `date` do not exist yet. */
export async function listUngeneratedBusinessIds(
  database: Queryable,
  date: string,
): Promise<string[]> {
  const rows = await database
    .select({ id: businesses.id })
    .from(businesses)
    .where(lt(businesses.generatedThroughDate, date))
    .orderBy(businesses.createdAt);
  return rows.map((row) => row.id);
}
