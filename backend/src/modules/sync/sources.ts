import { and, eq, isNull, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Viewer } from '../../db/contexts.ts';
import { hideAmount, selectRowColumns, type VersionedTable } from '../../db/businessRows.ts';
import * as tables from '../../db/schema/index.ts';
import { isCustomerInScope, isRouteInScope } from '../../db/scope.ts';
import { applyCorrections } from '../../domain/corrections.ts';
import type { Customer } from '../../domain/customer.ts';
import type { Delivery } from '../../domain/delivery.ts';
import { hasPermission, type Permission } from '../../domain/permissions.ts';
import { SYNCED_ROW_SCHEMAS, type SyncedTable } from '../../domain/syncProtocol.ts';
import type { ServerConfig } from '../../platform/config.ts';
import {
  addPageUrl,
  addUnbilledPaise,
  selectLinkColumns,
  selectUnbilledMonths,
} from '../billing/index.ts';
import { isReceiptVisible } from '../ledger/index.ts';
import { selectCorrections, selectDailyBalances } from '../rounds/index.ts';

/** The business row is not paged: its version changes with every write, so every page carries it. */
type PagedTable = Exclude<SyncedTable, 'businesses'>;
export type SourceName = PagedTable | 'tombstones';

type Columns = Record<string, SQLWrapper>;

export interface SyncViewer extends Viewer {
  /** Defaults to true. Pass false only for a business without monthly rates. */
  includesMonthlyRates?: boolean;
}

/** The rows and columns of one table that a member may read. */
export interface SyncSource {
  name: SourceName;
  table: VersionedTable & { date?: PgColumn; customerId?: PgColumn };
  columns: Columns;
  isVisible: SQL | undefined;
}

/** The flags that `listSyncSources` is given. Members who agree in these share a statement. */
export const READ_PERMISSIONS: readonly Permission[] = [
  'view_dues',
  'view_all_routes',
  'view_billing',
  'manage_stock',
  'manage_routes',
  'manage_accounts',
];

/** Calculates the fields that a source's `columns` alone do not give. */
export function completeRow(config: ServerConfig, name: SourceName, row: object): object {
  if (name === 'customers') return addPageUrl(config, addUnbilledPaise(row as Customer));
  return name === 'deliveries' ? applyCorrections(row as Delivery) : row;
}

const ALL_ROWS = undefined;
export const NO_ROWS = sql`false`;

function isSubscriptionInScope(member: Viewer, idColumn: SQLWrapper): SQL | undefined {
  if (hasPermission(member, 'view_all_routes')) return ALL_ROWS;
  return sql`${idColumn} = any(array(
    select parent.id from ${tables.subscriptions} as parent
    where ${isCustomerInScope(member, sql`parent.customer_id`)}))`;
}

function getVisibilityConditions(member: Viewer): Record<PagedTable, SQL | undefined> {
  const { holidays, priceVersions, paymentClaims, dueFollowUps } = tables;
  const canViewDues = hasPermission(member, 'view_dues');
  const canViewBilling = hasPermission(member, 'view_billing');
  const stockRows = hasPermission(member, 'manage_stock') ? ALL_ROWS : NO_ROWS;
  const accountRows = hasPermission(member, 'manage_accounts') ? ALL_ROWS : NO_ROWS;
  const canViewTeam = member.role !== 'staff' || hasPermission(member, 'manage_routes');
  return {
    members: canViewTeam ? ALL_ROWS : eq(tables.members.id, member.id),
    routes: isRouteInScope(member, tables.routes.id),
    products: ALL_ROWS,
    customers: isRouteInScope(member, tables.customers.routeId),
    priceVersions: canViewBilling
      ? or(isNull(priceVersions.customerId), isCustomerInScope(member, priceVersions.customerId))
      : NO_ROWS,
    subscriptions: isCustomerInScope(member, tables.subscriptions.customerId),
    subscriptionVersions: isSubscriptionInScope(member, tables.subscriptionVersions.subscriptionId),
    pauses: isSubscriptionInScope(member, tables.pauses.subscriptionId),
    holidays: or(isNull(holidays.routeId), isRouteInScope(member, holidays.routeId)),
    customerRequests: isCustomerInScope(member, tables.customerRequests.customerId),
    deliveries: isCustomerInScope(member, tables.deliveries.customerId),
    payments: isReceiptVisible(member, tables.payments),
    returnableTxns: isCustomerInScope(member, tables.returnableTxns.customerId),
    stockMovements: stockRows,
    suppliers: stockRows,
    supplierOrders: stockRows,
    purchases: stockRows,
    costVersions: accountRows,
    supplierEntries: accountRows,
    alerts: ALL_ROWS,
    depositEntries: isReceiptVisible(member, tables.depositEntries),
    paymentClaims: and(
      isCustomerInScope(member, paymentClaims.customerId),
      canViewDues ? ALL_ROWS : eq(paymentClaims.recordedBy, member.id),
    ),
    dueFollowUps: canViewDues ? isCustomerInScope(member, dueFollowUps.customerId) : NO_ROWS,
    productIssues: ALL_ROWS,
    expenses: accountRows,
    settlements: accountRows,
    cashBalances: accountRows,
  };
}

/** `view_dues` alone shows what a customer owes, and not an advance. */
function selectBalance(member: Viewer): SQL {
  const { balancePaise } = tables.customers;
  if (hasPermission(member, 'view_billing')) return sql`${balancePaise}`;
  return hasPermission(member, 'view_dues') ? sql`greatest(${balancePaise}, 0)` : sql`null`;
}

function getAmountColumns(member: SyncViewer): Partial<Record<PagedTable, Columns>> {
  const { customers, deliveries, paymentClaims } = tables;
  return {
    customers: {
      ...selectLinkColumns({ ...member, routeIds: [] }),
      balancePaise: selectBalance(member),
      unbilledMonths: selectUnbilledMonths(member, {
        includesMonthlyRates: member.includesMonthlyRates,
      }),
      depositPaise: hideAmount(member, customers.depositPaise),
      monthlyChargePaise: hideAmount(member, customers.monthlyChargePaise),
    },
    deliveries: {
      unitPricePaise: hideAmount(member, deliveries.unitPricePaise),
      salePricePaise: hideAmount(member, deliveries.salePricePaise),
      corrections: selectCorrections(member),
    },
    paymentClaims: { reference: hideAmount(member, paymentClaims.reference) },
    cashBalances: { dailyBalances: selectDailyBalances() },
  };
}

/**
 * Cursors hold an index into this list. Tombstones come first, so a row that one transaction
 * deleted and created again is never followed by its own tombstone.
 */
export function listSyncSources(member: SyncViewer): SyncSource[] {
  const conditions = getVisibilityConditions(member);
  const amountColumns = getAmountColumns(member);
  const { tombstones } = tables;
  return [
    {
      name: 'tombstones',
      table: tombstones,
      columns: { table: tombstones.tableName, id: tombstones.id },
      isVisible: ALL_ROWS,
    },
    ...(Object.keys(conditions) as PagedTable[]).map((name) => ({
      name,
      table: tables[name],
      columns: {
        ...selectRowColumns(tables[name], SYNCED_ROW_SCHEMAS[name]),
        ...amountColumns[name],
      },
      isVisible: conditions[name],
    })),
  ];
}
