import type { Effect } from '@domain/changes';
import { getBusinessDate } from '@domain/dates';
import { DATED_TABLES } from '@domain/syncProtocol';

import type { Reader } from '../../src/db/database';
import {
  countOutboxItems,
  listEffects,
  listOutboxItems,
  type OutboxItem,
} from '../../src/db/outbox';
import { findRow } from '../../src/db/rows';
import { compareRows } from './invariants';
import { readPhone, syncPhone } from './phone';
import type { Phone, Simulation } from './types';

/** Omits dated rows, which a pull may prune, and the stop numbers and links that the server sets. */
async function readAffectedRows(
  reader: Reader,
  effects: readonly Effect[],
): Promise<{ id: string }[]> {
  const masterEffects = effects.filter(
    (effect) => !DATED_TABLES.some((table) => table === effect.table),
  );
  const rows = await Promise.all(masterEffects.map(({ table, id }) => findRow(reader, table, id)));
  return rows.flatMap((row) => (row ? { ...row, sequence: null, pageUrl: null } : []));
}

function isBackdatedSubscription({ entity, payload }: OutboxItem, today: string): boolean {
  return entity === 'subscription' && (payload.startDate ?? today) < today;
}

/**
 * Without a concurrent change, the master rows and balances that an action shows offline must be
 * those that the server then returns. `phone` was up to date before its one queued action.
 */
export async function checkPrediction(simulation: Simulation, phone: Phone): Promise<void> {
  const items = await readPhone(phone, (reader) => listOutboxItems(reader, 'queued'));
  // A backdated subscription can make the server assume deliveries, which no phone predicts.
  if (items.some((item) => isBackdatedSubscription(item, getBusinessDate(simulation.now)))) return;
  const clientIds = items.map((item) => item.clientId);
  const effects = await readPhone(phone, (reader) => listEffects(reader, clientIds));
  const predictedRows = await readPhone(phone, (reader) => readAffectedRows(reader, effects));
  const { rejectedCount } = await readPhone(phone, countOutboxItems);

  await syncPhone(phone);

  if ((await readPhone(phone, countOutboxItems)).rejectedCount > rejectedCount) return;
  const serverRows = await readPhone(phone, (reader) => readAffectedRows(reader, effects));
  const label = `rows predicted for ${JSON.stringify(items.map((item) => item.payload))}`;
  simulation.violations.push(...compareRows(label, predictedRows, serverRows));
}
