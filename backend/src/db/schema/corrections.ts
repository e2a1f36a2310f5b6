import { sql } from 'drizzle-orm';
import {
  bigint,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type { OutboxEntity, Payload } from '../../domain/entities.ts';
import type { ReviewItemReason, ReviewStatus } from '../../domain/enums.ts';
import { members } from './accounts.ts';
import { products } from './catalogue.ts';
import {
  entryOrderColumns,
  identityColumns,
  QUANTITY_COLUMN,
  referenceWithinBusiness,
} from './columns.ts';
import { customers } from './customers.ts';

export const adjustments = pgTable(
  'adjustments',
  {
    ...identityColumns,
    ...entryOrderColumns,
    customerId: uuid().notNull(),
    /** Positive raises the customer's dues. */
    amountPaise: bigint({ mode: 'number' }).notNull(),
    note: text(),
    createdBy: uuid().notNull(),
  },
  (table) => [
    referenceWithinBusiness(
      'adjustments_customer_fk',
      [table.businessId, table.customerId],
      customers,
    ),
    referenceWithinBusiness('adjustments_member_fk', [table.businessId, table.createdBy], members),
    index('adjustments_customer_index').on(table.businessId, table.customerId),
  ],
);

/** The locked delivery that an adjustment corrects. The delivery row itself is not changed. */
export const deliveryAdjustments = pgTable(
  'delivery_adjustments',
  {
    id: uuid()
      .primaryKey()
      .references(() => adjustments.id, { onDelete: 'cascade' }),
    businessId: uuid().notNull(),
    /** Not a foreign key: an order that first arrives after the lock has no delivery row. */
    deliveryId: uuid().notNull(),
    productId: uuid().notNull(),
    date: date().notNull(),
    previousQty: numeric(QUANTITY_COLUMN).notNull(),
    deliveredQty: numeric(QUANTITY_COLUMN).notNull(),
    previousReturnedCount: integer().notNull().default(0),
    /** The empties taken back, once corrected. Null without an exchange. */
    returnedCount: integer(),
    unitPricePaise: integer().notNull(),
    /** When the person made the correction. Of two corrections, the later one wins. */
    markedAt: timestamp({ withTimezone: true }).notNull(),
    /** Set when the delivery is edited after its invoice was voided. */
    reversedAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    referenceWithinBusiness(
      'delivery_adjustments_product_fk',
      [table.businessId, table.productId],
      products,
    ),
    index('delivery_adjustments_delivery_index').on(table.businessId, table.deliveryId),
  ],
);

export type ReviewedChange = {
  [Entity in OutboxEntity]: { entity: Entity; payload: Payload<Entity> };
}[OutboxEntity];

/** The entities that can lower a customer's held containers or deposit. */
export type WithdrawalChange = Extract<
  ReviewedChange,
  { entity: 'returnableTxn' | 'depositEntry' }
>;

/** A recent return or refund that is in the books, and goes to review if the balance stops covering it. */
export const provisionalWithdrawals = pgTable(
  'provisional_withdrawals',
  {
    /** `id` is that of the review item that the entry had, or would have. */
    ...identityColumns,
    customerId: uuid().notNull(),
    memberId: uuid().notNull(),
    clientId: uuid(),
    change: jsonb().$type<WithdrawalChange>().notNull(),
    madeAt: timestamp({ withTimezone: true }).notNull(),
    /** When the entry was put in the books. */
    ...entryOrderColumns,
  },
  (table) => [
    referenceWithinBusiness(
      'provisional_withdrawals_member_fk',
      [table.businessId, table.memberId],
      members,
    ),
    index('provisional_withdrawals_customer_index').on(table.businessId, table.customerId),
  ],
);

/** A write that is not in the books, and waits for a decision in Needs review. */
export const reviewItems = pgTable(
  'review_items',
  {
    ...identityColumns,
    ...entryOrderColumns,
    /** Not a foreign key: the customer may have been deleted, or be waiting for review too. */
    customerId: uuid(),
    /** The sender. */
    memberId: uuid().notNull(),
    /** The outbox item that was answered with `reason`. */
    clientId: uuid(),
    /** Set for a dispute: the line already stores the mark, and `change` repeats it. */
    deliveryId: uuid(),
    reason: text().$type<ReviewItemReason>().notNull(),
    change: jsonb().$type<ReviewedChange>().notNull(),
    /** When the sender made `change`. Can be null for a mark, and for an item of release 1.1. */
    madeAt: timestamp({ withTimezone: true }),
    status: text().$type<ReviewStatus>().notNull().default('pending'),
  },
  (table) => [
    referenceWithinBusiness('review_items_member_fk', [table.businessId, table.memberId], members),
    index('review_items_customer_index').on(table.businessId, table.customerId),
    index('review_items_pending_index')
      .on(table.businessId, table.entryNo)
      .where(sql`${table.status} = 'pending'`),
  ],
);
