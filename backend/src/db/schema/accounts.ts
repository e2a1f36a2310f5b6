import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uniqueIndex,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import type { RequestMode } from '../../domain/business.ts';
import type { Language, MemberRole, MemberStatus } from '../../domain/enums.ts';
import type { Permission } from '../../domain/permissions.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  phone: text().notNull().unique('users_phone_unique'),
  language: text().$type<Language>().notNull().default('en'),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

/** Holds only the id, with which a phone learns that it must erase its copy of the user's data. */
export const deletedUsers = pgTable('deleted_users', { id: uuid().primaryKey() });

/** A request replaces only the code that its own network requested for the phone. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    phone: text().notNull(),
    clientNetwork: text().notNull(),
    codeHash: text().notNull(),
    /** Attempts from `clientNetwork`. */
    attemptCount: integer().notNull().default(0),
    /** Attempts from all other networks together. */
    foreignAttemptCount: integer().notNull().default(0),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ name: 'sign_in_codes_pkey', columns: [table.phone, table.clientNetwork] }),
  ],
);

/** One row per signed-in device, holding its current and previous refresh token. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    refreshTokenHash: text().notNull(),
    previousRefreshTokenHash: text(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    deviceName: text(),
    /** Null for a session that release 1.0 started. */
    signedInAt: timestamp({ withTimezone: true }),
    /** When a code was last entered on this device, at sign-in or later. */
    codeEnteredAt: timestamp({ withTimezone: true }),
    /** The businesses that removed the user after `codeEnteredAt`. The session cannot read them. */
    revokedBusinessIds: uuid().array().notNull().default([]),
  },
  (table) => [
    uniqueIndex('sessions_refresh_token_unique').on(table.refreshTokenHash),
    index('sessions_previous_refresh_token_index').on(table.previousRefreshTokenHash),
    index('sessions_user_index').on(table.userId),
  ],
);

/** Column names and order are those that rate-limiter-flexible's PostgreSQL store expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

export const businesses = pgTable(
  'businesses',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    language: text().$type<Language>().notNull(),
    gstin: text(),
    address: text(),
    phone: text(),
    upiId: text(),
    invoicePrefix: text().notNull(),
    nextInvoiceNo: integer().notNull().default(1),
    currency: text().$type<'INR'>().notNull().default('INR'),
    monthlyChargePaise: integer().notNull().default(0),
    roundOffLimitPaise: integer().notNull().default(1000),
    requestMode: text().$type<RequestMode>().notNull().default('ask'),
    requestCutoffTime: text().notNull().default('21:00'),
    /** Incremented first by every write transaction, which also serializes those transactions. */
    syncVersion: bigint({ mode: 'number' }).notNull().default(0),
    /** The last `syncVersion` that changed a synced table outside `MARK_SOURCE_NAMES`. Set by triggers. */
    nonMarkVersion: bigint({ mode: 'number' }).notNull().default(0),
    /** Part of every sync cursor. Replaced after a database restore to force a full sync. */
    syncEpoch: uuid().notNull().defaultRandom(),
    /** The `syncVersion` that the last restore moved to, above every lost one. 0 without a restore. */
    restoreVersion: bigint({ mode: 'number' }).notNull().default(0),
    restoredAt: timestamp({ withTimezone: true }),
    /** The last sync that the restored backup knew of. Later writes may have been lost. */
    backupSyncedAt: timestamp({ withTimezone: true }),
    /** False from a restore, which undoes removals, until the owner has checked the members. */
    isTeamConfirmed: boolean().notNull().default(true),
    /** The last date whose pending deliveries exist. */
    generatedThroughDate: date().notNull(),
    /** The date of the last sync before a long gap. Nothing is generated or billed while it is set. */
    dormantSinceDate: date(),
    /** The latest date of any settlement. A mark of a later date recalculates none. */
    lastSettlementDate: date(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    check('businesses_next_invoice_no_positive', sql`${table.nextInvoiceNo} > 0`),
    check('businesses_monthly_charge_not_negative', sql`${table.monthlyChargePaise} >= 0`),
    check('businesses_round_off_limit_not_negative', sql`${table.roundOffLimitPaise} >= 0`),
  ],
);

export const members = pgTable(
  'members',
  {
    id: uuid().primaryKey().defaultRandom(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id, { onDelete: 'cascade' }),
    /** Null until the invitation is accepted, and after the user deletes their account. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    name: text(),
    phone: text().notNull(),
    role: text().$type<MemberRole>().notNull(),
    perms: text().array().$type<Permission[]>().notNull(),
    routeIds: uuid().array().notNull().default([]),
    /** The flags and routes that the member has held, besides the current ones. */
    grantedPerms: text().array().$type<Permission[]>().notNull().default([]),
    grantedRouteIds: uuid().array().notNull().default([]),
    status: text().$type<MemberStatus>().notNull(),
    /** When the invitation was last sent. */
    invitedAt: timestamp({ withTimezone: true }),
    removedAt: timestamp({ withTimezone: true }),
    lastSyncedAt: timestamp({ withTimezone: true }),
    /** Part of the member's sync cursor. Incremented when the set of rows they may read changes. */
    scopeVersion: integer().notNull().default(1),
    syncVersion: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    unique('members_business_id_unique').on(table.businessId, table.id),
    uniqueIndex('members_active_user_unique')
      .on(table.userId)
      .where(sql`${table.status} = 'active'`),
    uniqueIndex('members_phone_unique')
      .on(table.phone, table.businessId)
      .where(sql`${table.status} <> 'removed'`),
    index('members_user_index').on(table.userId),
    check(
      'members_removed_at_matches_status',
      sql`(${table.status} = 'removed') = (${table.removedAt} is not null)`,
    ),
  ],
);

/** Push tokens. Signing out deletes the session, and the token with it. */
export const devices = pgTable(
  'devices',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    token: text().notNull(),
    platform: text().$type<'android' | 'ios'>().notNull(),
  },
  (table) => [
    index('devices_member_index').on(table.memberId),
    index('devices_token_index').on(table.token),
  ],
);
