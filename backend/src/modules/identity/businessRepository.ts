import { eq } from 'drizzle-orm';
import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import type { Queryable } from '../../db/database.ts';
import { getOnlyRow } from '../../db/businessRows.ts';
import { businesses } from '../../db/schema/accounts.ts';

export type BusinessRecord = typeof businesses.$inferSelect;

export async function insertBusiness(
  database: Queryable,
  business: typeof businesses.$inferInsert,
): Promise<BusinessRecord> {
  return getOnlyRow(await database.insert(businesses).values(business).returning());
}

export async function getBusiness({
  transaction,
  businessId,
}: ReadContext): Promise<BusinessRecord> {
  return getOnlyRow(
    await transaction.select().from(businesses).where(eq(businesses.id, businessId)),
  );
}

export async function updateBusiness(
  { transaction, businessId }: WriteContext,
  changes: Partial<BusinessRecord>,
): Promise<BusinessRecord> {
  return getOnlyRow(
    await transaction
      .update(businesses)
      .set(changes)
      .where(eq(businesses.id, businessId))
      .returning(),
  );
}

/** Every row of the business goes with it, through cascading foreign keys. */
export async function deleteBusinessRow({ transaction, businessId }: WriteContext): Promise<void> {
  await transaction.delete(businesses).where(eq(businesses.id, businessId));
}
