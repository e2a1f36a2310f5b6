import { groupBy } from '@domain/collections';
import type { Customer } from '@domain/customer';
import type { DueFollowUp } from '@domain/dueFollowUp';
import type { Payment } from '@domain/payment';
import type { PaymentClaim } from '@domain/paymentClaim';

import type { Reader } from '../database';
import { selectRows, selectTables } from '../rows';
import { listCustomersWithDues } from './customers';

/** Undefined selects every route, and null the customers without one. */
export type RouteFilter = string | null | undefined;

export interface NamedClaim extends PaymentClaim, Pick<Customer, 'balancePaise'> {
  customerName: string;
  /** Null for the customer's own claim, and for a teammate whom the member may not see. */
  recordedByName: string | null;
}

export interface DueRoute {
  id: string | null;
  name: string | null;
}

export interface Debtor {
  customer: Customer;
  /** The latest one that waits for a decision. */
  claim: NamedClaim | undefined;
  remindedDate: string | undefined;
}

export interface CollectionStop extends Omit<Debtor, 'remindedDate'> {
  /** Today's, newest first. */
  payments: Payment[];
  deferredDate: string | undefined;
}

export interface CollectionRound {
  routes: DueRoute[];
  routeId: string | null;
  /** In stop order. Includes inactive customers, whose dues remain. */
  stops: CollectionStop[];
}

/** A customer who pays in full stays on the round for the day. The parameter is today. */
const IS_ON_COLLECTION_ROUND = `(balancePaise > 0 OR customers.id IN (
  SELECT customerId FROM payments WHERE date = ? AND reversalReason IS NULL))`;

/** Oldest first. */
export function listPendingClaims(reader: Reader): Promise<NamedClaim[]> {
  return reader.getAll(
    `SELECT paymentClaims.*, customers.name AS customerName, balancePaise,
       coalesce(members.name, members.phone) AS recordedByName
     FROM paymentClaims
     JOIN customers ON customers.id = customerId
     LEFT JOIN members ON members.id = recordedBy
     WHERE paymentClaims.status = 'pending' ORDER BY paidDate, paymentClaims.createdAt`,
  );
}

async function getClaimsByCustomerId(reader: Reader): Promise<Map<string, NamedClaim>> {
  return new Map((await listPendingClaims(reader)).map((claim) => [claim.customerId, claim]));
}

function getLastDatesByCustomerId(followUps: readonly DueFollowUp[]): Map<string, string> {
  return new Map(followUps.map(({ customerId, lastDate }) => [customerId, lastDate]));
}

export function listDueRoutes(reader: Reader, today: string): Promise<DueRoute[]> {
  return reader.getAll(
    `SELECT DISTINCT routeId AS id, routes.name FROM customers LEFT JOIN routes ON routes.id = routeId
     WHERE ${IS_ON_COLLECTION_ROUND} ORDER BY routeId IS NULL, routes.name COLLATE NOCASE`,
    [today],
  );
}

/** Largest balance first. Includes inactive customers, whose dues remain. */
export async function listDebtors(reader: Reader, routeId: RouteFilter): Promise<Debtor[]> {
  const customers = (await listCustomersWithDues(reader)).filter(
    (customer) => routeId === undefined || customer.routeId === routeId,
  );
  const claims = await getClaimsByCustomerId(reader);
  const remindedDates = getLastDatesByCustomerId(
    await selectRows(reader, 'dueFollowUps', `WHERE type = 'reminder'`),
  );
  return customers.map((customer) => ({
    customer,
    claim: claims.get(customer.id),
    remindedDate: remindedDates.get(customer.id),
  }));
}

async function listCollectionStops(
  reader: Reader,
  routeId: string | null,
  today: string,
): Promise<CollectionStop[]> {
  const { customers, payments, dueFollowUps } = await selectTables(reader, {
    customers: [
      `WHERE routeId IS ? AND ${IS_ON_COLLECTION_ROUND} ORDER BY sequence, id`,
      routeId,
      today,
    ],
    payments: ['WHERE date = ? AND reversalReason IS NULL ORDER BY createdAt DESC', today],
    dueFollowUps: [`WHERE type = 'deferral'`],
  });
  const paymentsByCustomerId = groupBy(payments, (payment) => payment.customerId);
  const claims = await getClaimsByCustomerId(reader);
  const deferredDates = getLastDatesByCustomerId(dueFollowUps);
  return customers.map((customer) => ({
    customer,
    payments: paymentsByCustomerId.get(customer.id) ?? [],
    claim: claims.get(customer.id),
    deferredDate: deferredDates.get(customer.id),
  }));
}

/** An undefined `selectedRouteId` selects the first of `routes`. */
export async function getCollectionRound(
  reader: Reader,
  selectedRouteId: string | null | undefined,
  today: string,
): Promise<CollectionRound> {
  const routes = await listDueRoutes(reader, today);
  const routeId = selectedRouteId === undefined ? (routes[0]?.id ?? null) : selectedRouteId;
  return { routes, routeId, stops: await listCollectionStops(reader, routeId, today) };
}
