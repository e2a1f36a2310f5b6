import { inspect } from 'node:util';

import { closeWorkspace } from '../../src/services/session/workspace';
import type { Backend } from './backend';
import { acceptAllReviews, billAllMonths } from './billingSteps';
import { checkInvariants } from './invariants';
import { createModel } from './model/state';
import { checkBooks, checkDisputes, checkRounds } from './modelChecks';
import { createPhone, syncPhone } from './phone';
import { createRandom } from './random';
import { runRestore } from './restore';
import { drainQueues, runConcurrentStep, runRandomStep } from './steps';
import { checkCarriedCash, checkProfit, checkStock } from './stockChecks';
import { setUpBusiness } from './team';
import type { Simulation } from './types';

/** Close to a month's end, which most seeds then cross. */
const START_TIME = Date.parse('2026-11-28T06:00:00+05:30');
/** A restore costs as much as the rest of a seed. */
const RESTORE_PROBABILITY = 0.15;
const PHONE_NAMES = ['owner', 'manager', 'staff'];

export interface SeedResult {
  seed: number;
  violations: string[];
  events: { event: string; detail?: string }[];
}

/** Decides every review and bills every month, so that each recorded item must be in the books. */
async function checkFinalState(simulation: Simulation): Promise<void> {
  await drainQueues(simulation);
  await checkDisputes(simulation);
  await acceptAllReviews(simulation);
  for (const phone of simulation.phones) await syncPhone(phone);
  await checkInvariants(simulation);
  await checkRounds(simulation);
  await billAllMonths(simulation);
  await checkBooks(simulation);
  await checkStock(simulation);
  await checkCarriedCash(simulation);
  await checkProfit(simulation);
}

export async function runSeed(
  backend: Backend,
  seed: number,
  stepCount: number,
): Promise<SeedResult> {
  const result: SeedResult = { seed, violations: [], events: [] };
  const simulation: Simulation = {
    backend,
    random: createRandom(seed),
    now: START_TIME,
    isMidnightJobDue: false,
    wasRestored: false,
    model: createModel(START_TIME),
    intents: new Map(),
    appliedIntents: new Map(),
    heldItems: [],
    markTimes: new Map(),
    confirmedClientIds: new Set(),
    acceptedDisputeIds: new Set(),
    voidedInvoiceIds: new Set(),
    businessId: '',
    ownerMemberId: '',
    phones: [],
    hasFaults: false,
    delayedRequests: [],
    runConcurrentStep: (phone) => runConcurrentStep(simulation, phone),
    recordEvent: (event, detail) => result.events.push({ event, detail }),
    violations: result.violations,
  };
  simulation.phones = PHONE_NAMES.map((name, index) =>
    createPhone(simulation, name, `9${index}${String(seed).padStart(8, '0')}`),
  );

  try {
    simulation.recordEvent('seed', String(seed));
    await backend.database.deleteAllAccounts();
    await setUpBusiness(simulation);
    simulation.hasFaults = true;
    const { random } = simulation;
    const restoreIndex = random.getBoolean(RESTORE_PROBABILITY)
      ? random.getInteger(0, stepCount - 1)
      : null;
    for (let index = 0; index < stepCount; index += 1) {
      if (index === restoreIndex) await runRestore(simulation);
      await runRandomStep(simulation);
    }
    simulation.hasFaults = false;
    await checkFinalState(simulation);
  } catch (error) {
    result.violations.push(inspect(error));
  }
  // sql.js databases are outside the garbage collector's heap.
  for (const { runtime, sqlStorage } of simulation.phones) {
    await closeWorkspace(runtime);
    await Promise.all(sqlStorage.listDatabaseNames().map(sqlStorage.deleteDatabase));
  }
  for (const line of backend.server.outputLines.splice(0))
    simulation.recordEvent('server log', line);
  return result;
}
