import { isDeepStrictEqual } from 'node:util';

import { indexById } from '@domain/collections';
import { isDateLocked } from '@domain/customer';
import { getBusinessDate, listDates } from '@domain/dates';
import type { Delivery } from '@domain/delivery';
import { BALANCE_REASONS } from '@domain/enums';
import { canAccessRoute } from '@domain/permissions';
import { getRouteIdOn } from '@domain/routeHistory';
import { getEarliestRetainedDate, SYNCED_TABLES } from '@domain/syncProtocol';

import { getSyncPage } from '../../src/api/sync';
import { listOutboxItems, type OutboxItem } from '../../src/db/outbox';
import { listDeliveryLines } from '../support/deliveryLines';
import { getPhoneMember, listPhoneRows, readPhone } from './phone';
import { getOwnerPhone } from './team';
import type { Phone, Simulation } from './types';

export function compareRows(
  label: string,
  phoneRows: readonly { id: string }[],
  serverRows: readonly { id: string }[],
): string[] {
  const phoneRowsById = indexById(phoneRows);
  const serverRowsById = indexById(serverRows);
  return [...new Set([...phoneRowsById.keys(), ...serverRowsById.keys()])]
    .map((id) => ({ phone: phoneRowsById.get(id) ?? null, server: serverRowsById.get(id) ?? null }))
    .filter(({ phone, server }) => !isDeepStrictEqual(phone, server))
    .map((rows) => `${label} differ: ${JSON.stringify(rows)}`);
}

/** Every table equals what a new phone of the same member would receive. */
async function checkRows(phone: Phone): Promise<string[]> {
  const { changes, hasMore } = await getSyncPage(phone.runtime.api, null);
  if (hasMore) throw new Error('The business has outgrown one sync page');
  const violations: string[] = [];
  for (const table of SYNCED_TABLES) {
    violations.push(...compareRows(table, await listPhoneRows(phone, table), changes[table]));
  }
  const shadowedRows = await readPhone(phone, (reader) =>
    reader.getAll('SELECT tableName, id FROM serverRows'),
  );
  return [...violations, ...shadowedRows.map((row) => `effects remain on ${JSON.stringify(row)}`)];
}

/** The rounds that the phone computes from the schedule equal the rows that the server generated. */
async function checkRounds({ now }: Simulation, phone: Phone): Promise<string[]> {
  const toDate = getBusinessDate(now);
  const fromDate = getEarliestRetainedDate(toDate);
  const { items } = await phone.runtime.api.get('/deliveries', {
    query: { fromDate, toDate, limit: 500 },
  });
  const linesByDate = await Promise.all(
    listDates(fromDate, toDate).map((date) =>
      readPhone(phone, (reader) => listDeliveryLines(reader, date)),
    ),
  );
  const customersById = indexById(await listPhoneRows(phone, 'customers'));
  const member = await getPhoneMember(phone);

  // The phone computes a past date's pending lines from the current schedule. The server leaves
  // them as they were on a locked date, and sends no holidays of a route outside the member's scope.
  function isComparable({ customerId, date, status }: Delivery): boolean {
    const customer = customersById.get(customerId);
    if (status !== 'pending' || !customer) return true;
    return (
      !isDateLocked(customer.lockedThroughDates, date) &&
      canAccessRoute(member, getRouteIdOn(customer, date))
    );
  }

  return compareRows(
    'delivery lines',
    linesByDate.flat().filter(isComparable),
    items.filter(isComparable),
  );
}

function findEntryId({ entity, payload }: OutboxItem): string | null {
  const isEntry =
    entity === 'payment' ||
    entity === 'depositEntry' ||
    entity === 'returnableTxn' ||
    entity === 'stockMovement';
  return isEntry ? payload.id : null;
}

/** Every write is applied, superseded, or rejected and listed in Sync issues. */
async function checkWrites(
  simulation: Simulation,
  phone: Phone,
  businessId: string,
): Promise<string[]> {
  const { auditor } = simulation.backend;
  const outcomes = await auditor.listOutcomes(businessId);
  const entryIds = await auditor.listEntryIds(businessId);
  const issues = await readPhone(phone, (reader) => listOutboxItems(reader, 'rejected'));

  function findProblem(item: OutboxItem): string | null {
    const outcome = outcomes.find(({ clientId }) => clientId === item.clientId);
    if (!outcome)
      return simulation.confirmedClientIds.has(item.clientId) ? null : 'never reached the server';
    const { status, errorCode } = outcome;
    simulation.recordEvent(
      `outcome ${status} ${errorCode ?? ''}`.trim(),
      JSON.stringify(item.payload),
    );
    if (errorCode === 'INTERNAL_ERROR') return 'crashed on the server';

    const entryId = findEntryId(item);
    const isStored = entryId !== null && entryIds.includes(entryId);
    const issue = issues.find(({ clientId }) => clientId === item.clientId);
    const isOpenRejection = status === 'rejected' && !phone.resolvedClientIds.has(item.clientId);
    // A phone is not told what becomes of a held item, so it only has to reach the books.
    const isRecovered =
      simulation.heldItems.some(({ clientId }) => clientId === item.clientId) &&
      !simulation.intents.has(item.clientId);
    if (isOpenRejection && !issue && !isRecovered) return 'is rejected but not listed';
    // A restore sends a reviewed item again, which lists it again.
    const isListedAgain = simulation.wasRestored && issue?.lastError?.details?.isSentForReview;
    const wasDisplaced = BALANCE_REASONS.some((code) => code === issue?.lastError?.code);
    if (issue && !isOpenRejection && !isListedAgain && !wasDisplaced)
      return `is listed but ${status}`;
    if (issue && isStored && !issue.lastError?.details?.isSentForReview)
      return 'is rejected but stored';
    // A competing entry moved it to Needs review, where it was dismissed.
    const isDisplaced = simulation.intents.has(item.clientId);
    return status === 'applied' && entryId !== null && !isStored && !isDisplaced
      ? 'is applied but not stored'
      : null;
  }

  return [...phone.writes.values()].flatMap((item) => {
    const problem = findProblem(item);
    return problem ? `${item.entity} ${JSON.stringify(item.payload)} ${problem}` : [];
  });
}

/** Call after every queue has drained and every phone has pulled. */
export async function checkInvariants(simulation: Simulation): Promise<void> {
  const { backend, phones, violations } = simulation;
  const { businessId } = await getPhoneMember(getOwnerPhone(simulation));
  // A restore skips invoice numbers on purpose.
  const isExpectedGap = (violation: string): boolean =>
    simulation.wasRestored && violation.startsWith('invoice numbers have no gap');
  const bookViolations = await backend.auditor.listViolations(businessId);
  violations.push(...bookViolations.filter((violation) => !isExpectedGap(violation)));
  for (const phone of phones) {
    const phoneViolations = [
      ...(await checkRows(phone)),
      ...(await checkRounds(simulation, phone)),
      ...(await checkWrites(simulation, phone, businessId)),
    ];
    violations.push(...phoneViolations.map((violation) => `${phone.name}: ${violation}`));
  }
}
