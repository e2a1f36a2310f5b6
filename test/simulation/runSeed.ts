import { inspect } from 'node:util';

import { closeWorkspace } from '../../src/services/session/workspace';
import type { Backend } from './backend';
import { checkInvariants } from './invariants';
import { createPhone, syncPhone } from './phone';
import { createRandom } from './random';
import { deliverDelayedRequests, runConcurrentStep, runRandomStep } from './steps';
import { setUpBusiness } from './team';
import type { Simulation } from './types';

/** Close to a month's end, which most seeds then cross. */
const START_TIME = Date.parse('2026-11-28T06:00:00+05:30');
const PHONE_NAMES = ['owner', 'manager', 'staff'];

export interface SeedResult {
  seed: number;
  violations: string[];
  events: { event: string; detail?: string }[];
}

/** The second pass gives each phone what the later phones pushed in the first. */
async function drainQueues(simulation: Simulation): Promise<void> {
  for (const phone of simulation.phones) await syncPhone(phone);
  await deliverDelayedRequests(simulation);
  for (const phone of simulation.phones) await syncPhone(phone);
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
    await backend.freezeClock(simulation.now);
    await setUpBusiness(simulation);
    simulation.hasFaults = true;
    for (let index = 0; index < stepCount; index += 1) await runRandomStep(simulation);
    simulation.hasFaults = false;
    await drainQueues(simulation);
    await checkInvariants(simulation);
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
