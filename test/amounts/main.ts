// Runs random months on a phone and the real server, and compares every reader with `model.ts`.
// Usage: npm run test:amounts -- [--seeds 2] [--first-seed 1] [--steps 70]
import { parseArgs } from 'node:util';

import { getMonth } from '@domain/dates';
import { z } from 'zod';

import { closeWorkspace } from '../../src/services/session/workspace';
import { startBackend, type Backend } from '../simulation/backend';
import { NoCandidateError } from '../simulation/random';
import { ACTIONS } from './actions';
import { checkInvoice, checkPdf, checkReportAndExports } from './documentChecks';
import { MONTHS } from './model';
import { checkCalendar, checkCustomer, checkDues, checkOfflineStockHistory } from './phoneChecks';
import { startScenario, type Scenario } from './scenario';

const STEP_MS = 60_000;
const STEPS_PER_FULL_CHECK = 25;

const { values: options } = parseArgs({
  options: {
    seeds: { type: 'string', default: '2' },
    'first-seed': { type: 'string', default: '1' },
    steps: { type: 'string', default: '70' },
  },
});
const counts = z
  .record(z.enum(['seeds', 'first-seed', 'steps']), z.coerce.number().int().positive())
  .parse({ ...options });

async function runStep(scenario: Scenario): Promise<void> {
  const { backend, phone, random, accounts } = scenario;
  scenario.now += STEP_MS;
  await backend.freezeClock(scenario.now);
  try {
    await random.pickWeighted(ACTIONS)(scenario, random.pickItem(accounts));
  } catch (error) {
    if (!(error instanceof NoCandidateError)) throw error;
  }
  await phone.sync();
  for (const account of accounts) await checkCustomer(scenario, account);
}

async function checkReaders(scenario: Scenario): Promise<void> {
  const months = MONTHS.filter((month) => month <= getMonth(scenario.today));
  await checkDues(scenario);
  await checkOfflineStockHistory(scenario);
  for (const account of scenario.accounts) {
    for (const month of months) await checkCalendar(scenario, account, month);
    for (const invoice of account.invoices) await checkInvoice(scenario, account, invoice);
  }
  for (const month of months) await checkReportAndExports(scenario, month);
}

async function runSeed(backend: Backend, seed: number): Promise<void> {
  const scenario = await startScenario(backend, seed);
  let stepNo = 0;
  try {
    while (stepNo < counts.steps) {
      stepNo += 1;
      await runStep(scenario);
      if (stepNo % STEPS_PER_FULL_CHECK === 0 || stepNo === counts.steps)
        await checkReaders(scenario);
    }
    // Scanning a QR code is slow, so PDFs are checked once.
    for (const account of scenario.accounts) {
      for (const invoice of account.invoices) await checkPdf(scenario, account, invoice);
    }
    const invoiceCount = scenario.accounts.flatMap((account) => account.invoices).length;
    console.log(`Seed ${seed} passed on ${scenario.today}, with ${invoiceCount} final invoices`);
  } catch (error) {
    console.error(
      `Seed ${seed} failed. Replay: --first-seed ${seed} --seeds 1 --steps ${stepNo}`,
      error,
    );
    process.exitCode = 1;
  } finally {
    await closeWorkspace(scenario.phone.runtime);
  }
}

async function runSeeds(): Promise<void> {
  const backend = await startBackend();
  try {
    for (let offset = 0; offset < counts.seeds; offset += 1)
      await runSeed(backend, counts['first-seed'] + offset);
  } finally {
    await backend.stop();
  }
}

void runSeeds();
