import type { z } from 'zod';
import { alertSchema } from './alert.ts';
import { businessSchema } from './business.ts';
import { costVersionSchema } from './costVersion.ts';
import { cashBalanceSchema } from './cashBalance.ts';
import { customerSchema } from './customer.ts';
import { customerRequestSchema } from './customerRequest.ts';
import { addDays } from './dates.ts';
import { deliverySchema } from './delivery.ts';
import { depositReceiptSchema } from './depositEntry.ts';
import { dueFollowUpSchema } from './dueFollowUp.ts';
import { expenseSchema } from './expense.ts';
import { holidaySchema } from './holiday.ts';
import { memberSchema } from './member.ts';
import { pauseSchema } from './pause.ts';
import { paymentSchema } from './payment.ts';
import { paymentClaimSchema } from './paymentClaim.ts';
import { priceVersionSchema } from './priceVersion.ts';
import { productSchema } from './product.ts';
import { productIssueSchema } from './productIssue.ts';
import { purchaseSchema } from './purchase.ts';
import { returnableTxnSchema } from './returnableTxn.ts';
import { routeSchema } from './route.ts';
import { settlementSchema } from './settlement.ts';
import { stockMovementSchema } from './stockMovement.ts';
import { subscriptionSchema } from './subscription.ts';
import { subscriptionVersionSchema } from './subscriptionVersion.ts';
import { supplierSchema } from './supplier.ts';
import { supplierEntrySchema } from './supplierEntry.ts';
import { supplierOrderSchema } from './supplierOrder.ts';

/** The shape of rows and payloads. A release that changes either increments it. */
export const FORMAT_VERSION = 2;
export const FORMAT_VERSION_HEADER = 'X-Format-Version';

export const MAX_OUTBOX_BATCH_SIZE = 50;
export const MAX_CONFIRMED_ID_COUNT = 500;
export const RETAINED_DAY_COUNT = 7;

/** The keys of `changes` in a pull, and the phone's tables. Each follows those it refers to. */
export const SYNCED_ROW_SCHEMAS = {
  businesses: businessSchema,
  members: memberSchema,
  routes: routeSchema,
  suppliers: supplierSchema,
  products: productSchema,
  customers: customerSchema,
  priceVersions: priceVersionSchema,
  subscriptions: subscriptionSchema,
  subscriptionVersions: subscriptionVersionSchema,
  pauses: pauseSchema,
  holidays: holidaySchema,
  customerRequests: customerRequestSchema,
  productIssues: productIssueSchema,
  deliveries: deliverySchema,
  payments: paymentSchema,
  returnableTxns: returnableTxnSchema,
  stockMovements: stockMovementSchema,
  costVersions: costVersionSchema,
  supplierOrders: supplierOrderSchema,
  purchases: purchaseSchema,
  supplierEntries: supplierEntrySchema,
  alerts: alertSchema,
  depositEntries: depositReceiptSchema,
  paymentClaims: paymentClaimSchema,
  dueFollowUps: dueFollowUpSchema,
  expenses: expenseSchema,
  settlements: settlementSchema,
  cashBalances: cashBalanceSchema,
};

export type SyncedTable = keyof typeof SYNCED_ROW_SCHEMAS;
export type SyncedRow<Table extends SyncedTable> = z.infer<(typeof SYNCED_ROW_SCHEMAS)[Table]>;
export const SYNCED_TABLES = Object.keys(SYNCED_ROW_SCHEMAS) as SyncedTable[];

/** The phone holds the rows of these tables from `getEarliestRetainedDate` onward. */
export const DATED_TABLES = [
  'customerRequests',
  'deliveries',
  'payments',
  'returnableTxns',
  'settlements',
  'stockMovements',
  'supplierOrders',
  'purchases',
  'supplierEntries',
  'alerts',
  'depositEntries',
] as const satisfies SyncedTable[];

export function getEarliestRetainedDate(today: string): string {
  return addDays(today, -RETAINED_DAY_COUNT);
}
