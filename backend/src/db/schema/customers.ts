import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { BillingCycle } from '../../domain/billingCycles.ts';
import type { Language } from '../../domain/enums.ts';
import type { Route } from '../../domain/route.ts';
import type { FormerRoute } from '../../domain/routeHistory.ts';
import { businesses, members } from './accounts.ts';
import { referenceWithinBusiness, syncedColumns } from './columns.ts';

export const routes = pgTable(
  'routes',
  {
    ...syncedColumns,
    businessId: uuid()
      .notNull()
      .references(() => businesses.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    assigneeMemberId: uuid(),
    assumeDelivered: boolean().notNull().default(false),
    assumeDeliveredVersions: jsonb()
      .$type<Route['assumeDeliveredVersions']>()
      .notNull()
      .default([]),
    deletedDate: date(),
  },
  (table) => [
    unique('routes_business_id_unique').on(table.businessId, table.id),
    referenceWithinBusiness(
      'routes_assignee_fk',
      [table.businessId, table.assigneeMemberId],
      members,
    ).onDelete('no action'),
  ],
);

export const customers = pgTable(
  'customers',
  {
    ...syncedColumns,
    businessId: uuid()
      .notNull()
      .references(() => businesses.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    phone: text(),
    addressLine: text().notNull(),
    building: text(),
    flat: text(),
    landmark: text(),
    deliveryInstruction: text(),
    routeId: uuid(),
    formerRoutes: jsonb().$type<FormerRoute[]>().notNull().default([]),
    sequence: integer().notNull(),
    notes: text(),
    language: text().$type<Language>(),
    gstin: text(),
    monthlyChargePaise: integer(),
    billingCycle: text().$type<BillingCycle>().notNull().default('monthly'),
    active: boolean().notNull().default(true),
    /** The first date whose orders a deactivation cancelled. Not synced. */
    deactivatedDate: date(),
    // Stored sums of the ledger, deposit and returnable entries, updated in the same transaction.
    balancePaise: bigint({ mode: 'number' }).notNull().default(0),
    depositPaise: bigint({ mode: 'number' }).notNull().default(0),
    bottleCount: integer().notNull().default(0),
    canCount: integer().notNull().default(0),
    crateCount: integer().notNull().default(0),
    /** The `periodEndDate` of each final invoice. */
    lockedThroughDates: date().array().notNull().default([]),
  },
  (table) => [
    unique('customers_business_id_unique').on(table.businessId, table.id),
    referenceWithinBusiness(
      'customers_route_fk',
      [table.businessId, table.routeId],
      routes,
    ).onDelete('no action'),
    index('customers_route_index').on(table.routeId, table.sequence),
    index('customers_sync_index').on(table.businessId, table.syncVersion, table.id),
    check('customers_deposit_not_negative', sql`${table.depositPaise} >= 0`),
  ],
);
