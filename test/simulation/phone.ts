import type { Member } from '@domain/member';
import type { SyncedRow, SyncedTable } from '@domain/syncProtocol';

import type { Reader } from '../../src/db/database';
import { listOutboxItems, type OutboxItem } from '../../src/db/outbox';
import { getRow, selectRows } from '../../src/db/rows';
import { runService, type Service } from '../../src/services/serviceContext';
import { createRuntime } from '../../src/services/session/createRuntime';
import type { RuntimeDevice } from '../../src/services/session/runtime';
import {
  connectSession,
  restoreSession,
  sendSignInCode,
  signIn,
} from '../../src/services/session/signIn';
import { closeWorkspace, getWorkspace } from '../../src/services/session/workspace';
import { createMemorySecureStore } from '../support/memorySecureStore';
import { createSqlStorage } from '../support/sqlStorage';
import { createFaultyAdapter } from './network';
import { NoCandidateError } from './random';
import type { Phone, Simulation } from './types';

const STORAGE_FAULT_PROBABILITY = 0.002;

export function createPhone(simulation: Simulation, name: string, number: string): Phone {
  const { backend, random } = simulation;
  const sqlStorage = createSqlStorage();
  sqlStorage.onStatement = (sql) => {
    const isWrite = /^(INSERT|UPDATE|DELETE|COMMIT)/.test(sql);
    if (!simulation.hasFaults || !isWrite || !random.getBoolean(STORAGE_FAULT_PROBABILITY)) return;
    simulation.recordEvent('fault failStatement', name);
    throw new Error('database or disk is full');
  };
  const device: RuntimeDevice = {
    apiUrl: backend.server.url,
    getNow: () => new Date(simulation.now + phone.clockSkewMs),
    createUuid: random.createUuid,
    secureStore: createMemorySecureStore(),
    openDatabase: sqlStorage.openDatabase,
    deleteDatabase: sqlStorage.deleteDatabase,
    getLanguageCodes: () => [],
    reportError(error, context) {
      const isDefect = context?.code === 'UNEXPECTED' && !(error instanceof NoCandidateError);
      if (isDefect) simulation.violations.push(`${name} reported ${String(error)}`);
    },
  };
  const phone: Phone = {
    name,
    number,
    device,
    sqlStorage,
    runtime: createRuntime(device),
    isOnline: true,
    clockSkewMs: 0,
    writes: new Map(),
    resolvedClientIds: new Set(),
  };
  return phone;
}

export async function runWithoutFaults(
  simulation: Simulation,
  work: () => Promise<void>,
): Promise<void> {
  const { hasFaults } = simulation;
  simulation.hasFaults = false;
  try {
    await work();
  } finally {
    simulation.hasFaults = hasFaults;
  }
}

export async function restartApp(simulation: Simulation, phone: Phone): Promise<void> {
  await closeWorkspace(phone.runtime);
  phone.runtime = createRuntime(phone.device, createFaultyAdapter(simulation, phone));
  await runWithoutFaults(simulation, () => restoreSession(phone.runtime));
}

export async function signInPhone(simulation: Simulation, phone: Phone): Promise<void> {
  await restartApp(simulation, phone);
  await sendSignInCode(phone.runtime, phone.number);
  const code = await simulation.backend.server.getLastCode(phone.number);
  await signIn(phone.runtime, { phone: phone.number, code });
  await connectSession(phone.runtime);
}

export function syncPhone({ runtime }: Phone): Promise<void> {
  return getWorkspace(runtime).syncEngine.sync();
}

export function readPhone<Result>(
  { runtime }: Phone,
  read: (reader: Reader) => Promise<Result>,
): Promise<Result> {
  return getWorkspace(runtime).database.read(read);
}

export function listPhoneRows<Table extends SyncedTable>(
  phone: Phone,
  table: Table,
): Promise<SyncedRow<Table>[]> {
  return readPhone(phone, (reader) => selectRows(reader, table));
}

export function getPhoneMember(phone: Phone): Promise<Member> {
  return readPhone(phone, (reader) =>
    getRow(reader, 'members', getWorkspace(phone.runtime).memberId),
  );
}

/** Runs a service, and returns the items that it queued after recording them in `phone.writes`. */
export async function runPhoneService<Input>(
  simulation: Simulation,
  phone: Phone,
  service: Service<Input, unknown>,
  input: Input,
): Promise<OutboxItem[]> {
  await runService(getWorkspace(phone.runtime), service, input);
  const queuedItems = await readPhone(phone, (reader) => listOutboxItems(reader, 'queued'));
  const items = queuedItems.filter(({ clientId }) => !phone.writes.has(clientId));
  for (const item of items) {
    phone.writes.set(item.clientId, item);
    simulation.recordEvent(
      `write ${item.entity}`,
      `${phone.name} ${item.clientId} ${JSON.stringify(item.payload)}`,
    );
  }
  return items;
}
