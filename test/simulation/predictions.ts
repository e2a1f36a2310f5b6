import type { Effect } from '@domain/changes';
import { getBusinessDate } from '@domain/dates';
import { BALANCE_REASONS } from '@domain/enums';
import { DATED_TABLES, getEarliestRetainedDate } from '@domain/syncProtocol';

import type { Reader } from '../../src/db/database';
import {
  countOutboxItems,
  listEffects,
  listOutboxItems,
  type OutboxItem,
} from '../../src/db/outbox';
import { findRow } from '../../src/db/rows';
import { compareRows } from './invariants';
import { isBilled } from './model/state';
import { readPhone, syncPhone } from './phone';
import type { Phone, Simulation } from './types';

/** The totals that an assumed mark changes. Only the server creates one. */
const ASSUMED_MARK_FIELDS = ['unbilledPaise', 'unbilledMonths', 'bottleCount', 'stockBalance'];

/** The fields that the server sets, or derives from more than a phone holds. */
function listUnpredictableFields(
  { model, now }: Simulation,
  items: readonly OutboxItem[],
): string[] {
  const firstDate = getEarliestRetainedDate(getBusinessDate(now));
  const repricesOlderLines =
    items.some(({ payload }) => 'updatesDeliveries' in payload) &&
    [...model.lines.values()].some(
      ({ customerId, date, price }) =>
        price && date < firstDate && !isBilled(model, customerId, date),
    );
  return [
    ['sequence', 'createdAt', 'pageUrl'],
    repricesOlderLines ? ['unbilledPaise', 'unbilledMonths'] : [],
    // The server posts what a mark changes in a closed round's short goods.
    model.closings.size > 0 ? 'stockBalance' : [],
  ].flat();
}

/** Omits dated rows, which a pull may prune. */
async function readAffectedRows(
  reader: Reader,
  effects: readonly Effect[],
): Promise<{ id: string }[]> {
  const masterEffects = effects.filter(
    (effect) => !DATED_TABLES.some((table) => table === effect.table),
  );
  const rows = await Promise.all(masterEffects.map(({ table, id }) => findRow(reader, table, id)));
  return rows.flatMap((row) => row ?? []);
}

function clearFields(rows: readonly { id: string }[], fields: readonly string[]): { id: string }[] {
  const blankFields = Object.fromEntries(fields.map((name) => [name, null]));
  return rows.map((row) => ({ ...row, ...blankFields }));
}

function countAssumedLines({ model }: Simulation): number {
  return [...model.lines.values()].filter((line) => line.isAssumed).length;
}

function describeAssumedLines({ model }: Simulation): string {
  return JSON.stringify(
    [...model.lines].flatMap(([key, line]) => (line.isAssumed ? [key, line.outcome] : [])),
  );
}

async function countWaitingWithdrawals({ backend, businessId }: Simulation): Promise<number> {
  const reviews = await backend.database.listReviewItems(businessId);
  return reviews.filter(
    ({ status, reason }) => status === 'pending' && BALANCE_REASONS.some((code) => code === reason),
  ).length;
}

/** Returns the customer whom `items` delete, if Needs review has an item of theirs. No phone holds those. */
async function findReviewedDeletion(
  { backend, businessId }: Simulation,
  [item]: readonly OutboxItem[],
): Promise<string | null> {
  if (item?.entity !== 'customer' || !item.payload.isDeleted) return null;
  const { id } = item.payload;
  const reviews = await backend.database.listReviewItems(businessId);
  return reviews.some(({ customerId }) => customerId === id) ? id : null;
}

/**
 * Without a concurrent change, the master rows and balances that an action shows offline must be
 * those that the server then returns. `phone` was up to date before its one queued action.
 */
export async function checkPrediction(simulation: Simulation, phone: Phone): Promise<void> {
  const items = await readPhone(phone, (reader) => listOutboxItems(reader, 'queued'));
  const assumedLines = describeAssumedLines(simulation);
  const assumedLineCount = countAssumedLines(simulation);
  const clientIds = items.map((item) => item.clientId);
  const effects = await readPhone(phone, (reader) => listEffects(reader, clientIds));
  const omittedFields = listUnpredictableFields(simulation, items);
  const predictedRows = await readPhone(phone, (reader) => readAffectedRows(reader, effects));
  const { rejectedCount } = await readPhone(phone, countOutboxItems);
  const waitingCount = await countWaitingWithdrawals(simulation);

  await syncPhone(phone);

  if ((await readPhone(phone, countOutboxItems)).rejectedCount > rejectedCount) return;
  const keptId = await findReviewedDeletion(simulation, items);
  if (keptId) {
    const customer = await readPhone(phone, (reader) => findRow(reader, 'customers', keptId));
    if (customer?.active !== false)
      simulation.violations.push(`customer ${keptId} has a review item, and was not deactivated`);
    return;
  }
  // A backdated schedule can change the deliveries that the server assumes, which no phone predicts.
  const changesSchedule = items.some(({ entity }) => entity !== 'delivery');
  if (changesSchedule && describeAssumedLines(simulation) !== assumedLines) return;
  // An order or an Undo can leave a past line pending on an assumed route.
  if (countAssumedLines(simulation) > assumedLineCount) omittedFields.push(...ASSUMED_MARK_FIELDS);
  // The action can release or displace a return or a refund, and no phone holds those in review.
  if ((await countWaitingWithdrawals(simulation)) !== waitingCount)
    omittedFields.push('bottleCount', 'depositPaise', 'balancePaise');
  const serverRows = await readPhone(phone, (reader) => readAffectedRows(reader, effects));
  const label = `rows predicted for ${JSON.stringify(items.map((item) => item.payload))}`;
  simulation.violations.push(
    ...compareRows(
      label,
      clearFields(predictedRows, omittedFields),
      clearFields(serverRows, omittedFields),
    ),
  );
}
