import { z } from 'zod';
import { SYNCED_ROW_SCHEMAS, SYNCED_TABLES, type SyncedTable } from '../../domain/syncProtocol.ts';

export const MAX_SYNC_PAGE_SIZE = 2000;

export const syncQuerySchema = z.object({
  since: z.string().max(1000).optional().describe('The `cursor` of the previous page.'),
  limit: z.coerce.number().int().min(1).max(MAX_SYNC_PAGE_SIZE).default(MAX_SYNC_PAGE_SIZE),
});
export type SyncQuery = z.infer<typeof syncQuerySchema>;

const changesSchema = z.object(
  Object.fromEntries(SYNCED_TABLES.map((table) => [table, z.array(SYNCED_ROW_SCHEMAS[table])])) as {
    [Table in SyncedTable]: z.ZodArray<(typeof SYNCED_ROW_SCHEMAS)[Table]>;
  },
);
export type Changes = z.infer<typeof changesSchema>;

const tombstoneSchema = z.object({ table: z.enum(SYNCED_TABLES), id: z.uuid() });
export type Tombstone = z.infer<typeof tombstoneSchema>;

export const syncPageSchema = z
  .object({
    changes: changesSchema,
    tombstones: z.array(tombstoneSchema).describe('Deleted rows. Apply them before `changes`.'),
    cursor: z.string(),
    hasMore: z.boolean(),
    requiresFullSync: z.boolean().describe('True on the first page of a full sync.'),
    syncVersion: z.int().describe("The business's version in the snapshot of this page."),
    serverTime: z.iso.datetime(),
    restoreVersion: z.int().describe('Changes when the database is restored from a backup.'),
    isTeamConfirmed: z
      .boolean()
      .describe('False from a restore until the owner confirms the team.'),
  })
  .meta({ id: 'SyncPage' });
export type SyncPage = z.infer<typeof syncPageSchema>;
