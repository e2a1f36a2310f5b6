import type { Effect } from '@domain/changes';
import { getBusinessDate } from '@domain/dates';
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
  omittedFields: readonly string[],
): Promise<{ id: string }[]> {
  const masterEffects = effects.filter(
    (effect) => !DATED_TABLES.some((table) => table === effect.table),
  );
  const rows = await Promise.all(masterEffects.map(({ table, id }) => findRow(reader, table, id)));
  const blankFields = Object.fromEntries(omittedFields.map((name) => [name, null]));
  return rows.flatMap((row) => (row ? { ...row, ...blankFields } : []));
}

function describeAssumedLines({ model }: Simulation): string {
  return JSON.stringify(
    [...model.lines].flatMap(([key, line]) => (line.isAssumed ? [key, line.outcome] : [])),
  );
}

/**
 * Without a concurrent change, the master rows and balances that an action shows offline must be
 * those that the server then returns. `phone` was up to date before its one queued action.
 */
export async function checkPrediction(simulation: Simulation, phone: Phone): Promise<void> {
  const items = await readPhone(phone, (reader) => listOutboxItems(reader, 'queued'));
  const assumedLines = describeAssumedLines(simulation);
  const clientIds = items.map((item) => item.clientId);
  const effects = await readPhone(phone, (reader) => listEffects(reader, clientIds));
  const omittedFields = listUnpredictableFields(simulation, items);
  const predictedRows = await readPhone(phone, (reader) =>
    readAffectedRows(reader, effects, omittedFields),
  );
  const { rejectedCount } = await readPhone(phone, countOutboxItems);

  await syncPhone(phone);

  if ((await readPhone(phone, countOutboxItems)).rejectedCount > rejectedCount) return;
  // A backdated schedule can change the deliveries that the server assumes, which no phone predicts.
  const changesSchedule = items.some(({ entity }) => entity !== 'delivery');
  if (changesSchedule && describeAssumedLines(simulation) !== assumedLines) return;
  const serverRows = await readPhone(phone, (reader) =>
    readAffectedRows(reader, effects, omittedFields),
  );
  const label = `rows predicted for ${JSON.stringify(items.map((item) => item.payload))}`;
  simulation.violations.push(...compareRows(label, predictedRows, serverRows));
}
