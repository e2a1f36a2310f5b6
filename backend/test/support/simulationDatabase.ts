import pg from 'pg';
import type { reviewItems } from '../../src/db/schema/index.ts';

export type StoredReviewItem = Pick<
  typeof reviewItems.$inferSelect,
  'id' | 'clientId' | 'customerId' | 'deliveryId' | 'memberId' | 'reason' | 'status' | 'change'
>;

/** What the app's simulation needs from PostgreSQL, and no endpoint offers. */
export interface SimulationDatabase {
  /** Includes the decided items. Oldest first. */
  listReviewItems: (businessId: string) => Promise<StoredReviewItem[]>;
  hasCustomer: (id: string) => Promise<boolean>;
  getSyncVersion: (businessId: string) => Promise<number>;
  deleteAllAccounts: () => Promise<unknown>;
  close: () => Promise<void>;
}

export async function connectSimulationDatabase(databaseUrl: string): Promise<SimulationDatabase> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return {
    async listReviewItems(businessId) {
      const { rows } = await client.query<StoredReviewItem>(
        `select id, client_id as "clientId", delivery_id as "deliveryId", member_id as "memberId",
           customer_id as "customerId", reason, status, change
         from review_items where business_id = $1 order by entry_no`,
        [businessId],
      );
      return rows;
    },
    async hasCustomer(id) {
      return (await client.query('select from customers where id = $1', [id])).rowCount === 1;
    },
    async getSyncVersion(businessId) {
      const { rows } = await client.query<{ version: number }>(
        'select sync_version::float8 as version from businesses where id = $1',
        [businessId],
      );
      return rows[0]?.version ?? 0;
    },
    deleteAllAccounts: () => client.query('delete from businesses; delete from users'),
    close: () => client.end(),
  };
}
