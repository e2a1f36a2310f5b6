import { hasPermission } from '@domain/permissions';

import { AppError } from '../../src/api/appError';
import { listOutboxItems } from '../../src/db/outbox';
import { signOut } from '../../src/services/session/signOut';
import { discardRejectedItems, retryRejectedItem } from '../../src/services/sync/rejectedItems';
import { MASTER_DATA_ACTIONS } from './actions/masterDataActions';
import { ROUND_ACTIONS } from './actions/roundActions';
import * as billing from './billingSteps';
import {
  getPhoneMember,
  readPhone,
  restartApp,
  runPhoneService,
  runWithoutFaults,
  signInPhone,
  syncPhone,
} from './phone';
import { checkPrediction } from './predictions';
import { NoCandidateError } from './random';
import { changeScope, getOwnerPhone, removeAndInviteMember } from './team';
import type { Phone, Simulation } from './types';

type Step = (simulation: Simulation, phone: Phone) => Promise<unknown> | void;

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const CLOCK_SKEWS_MS = [0, 0, 10 * MINUTE_MS, -10 * MINUTE_MS, DAY_MS, -DAY_MS];
const USER_ACTIONS = [...ROUND_ACTIONS, ...MASTER_DATA_ACTIONS];

async function performUserAction(simulation: Simulation, phone: Phone): Promise<void> {
  const { random } = simulation;
  const member = await getPhoneMember(phone);
  const permittedActions = USER_ACTIONS.filter(({ permission }) =>
    hasPermission(member, permission),
  );
  const action = random.pickWeighted(permittedActions.map(({ run, weight }) => [run, weight]));
  await runPhoneService(simulation, phone, (context) => action({ ...context, random }), null);
}

/** Uses the owner's phone, which no change takes a row away from. */
function performCheckedAction(simulation: Simulation): Promise<void> {
  const owner = getOwnerPhone(simulation);
  owner.clockSkewMs = 0;
  return runWithoutFaults(simulation, async () => {
    await syncPhone(owner);
    await performUserAction(simulation, owner);
    await checkPrediction(simulation, owner);
  });
}

function attemptSync(_: Simulation, phone: Phone): Promise<void> {
  return syncPhone(phone);
}

async function resolveIssue(simulation: Simulation, phone: Phone): Promise<void> {
  const { random } = simulation;
  const { clientId, lastError } = random.pickItem(
    await readPhone(phone, (reader) => listOutboxItems(reader, 'rejected')),
  );
  if (lastError?.details?.isSentForReview || random.getBoolean(0.3)) {
    await runPhoneService(simulation, phone, discardRejectedItems, [clientId]);
  } else {
    await runPhoneService(simulation, phone, retryRejectedItem, clientId);
  }
  phone.resolvedClientIds.add(clientId);
}

function changeConnectivity({ random }: Simulation, phone: Phone): void {
  phone.isOnline = !phone.isOnline || random.getBoolean();
}

function skewClock({ random }: Simulation, phone: Phone): void {
  phone.clockSkewMs = random.pickItem(CLOCK_SKEWS_MS);
}

function signOutAndIn(simulation: Simulation, phone: Phone): Promise<void> {
  return runWithoutFaults(simulation, async () => {
    await signOut(phone.runtime);
    await signInPhone(simulation, phone);
    if (phone.runtime.store.getState().session.status === 'firstSync') await syncPhone(phone);
  });
}

export async function deliverDelayedRequests({ delayedRequests }: Simulation): Promise<void> {
  for (const send of delayedRequests.splice(0)) await send();
}

async function advanceClock(simulation: Simulation, durationMs: number): Promise<void> {
  simulation.now += durationMs;
  await simulation.backend.freezeClock(simulation.now);
}

function advanceMinutes(simulation: Simulation): Promise<void> {
  return advanceClock(simulation, simulation.random.getInteger(1, 20) * MINUTE_MS);
}

/** The midnight job is sometimes missed, as when the server is down. */
async function advanceDays(simulation: Simulation): Promise<void> {
  const { backend, random } = simulation;
  await advanceClock(simulation, (random.getBoolean(0.8) ? 1 : random.getInteger(2, 9)) * DAY_MS);
  if (random.getBoolean(0.7)) await backend.server.runJob('midnight');
}

const STEPS: [Step, number][] = [
  [performUserAction, 110],
  [performCheckedAction, 4],
  [attemptSync, 36],
  [resolveIssue, 4],
  [restartApp, 3],
  [changeConnectivity, 8],
  [skewClock, 3],
  [signOutAndIn, 1],
  [deliverDelayedRequests, 3],
  [advanceMinutes, 6],
  [advanceDays, 8],
  [changeScope, 4],
  [removeAndInviteMember, 1],
  [billing.finalizeMonth, 6],
  [billing.voidInvoice, 5],
  [billing.reversePayment, 1],
  [billing.adjustDelivery, 3],
  [billing.correctPrices, 1],
  [billing.resolveReview, 4],
  [billing.closeAccount, 1],
];

/** A coded error is a refusal or an injected fault, which the app would show to its user. */
async function runStep(simulation: Simulation, step: Step, phone: Phone): Promise<void> {
  simulation.recordEvent(
    `step ${step.name}`,
    `${phone.name} ${new Date(simulation.now).toISOString()}`,
  );
  try {
    await step(simulation, phone);
  } catch (error) {
    if (error instanceof AppError) simulation.recordEvent(`error ${error.code}`);
    else if (!(error instanceof NoCandidateError)) throw error;
  }
}

export async function runRandomStep(simulation: Simulation): Promise<void> {
  const { phones, random } = simulation;
  await runStep(simulation, random.pickWeighted(STEPS), random.pickItem(phones));
  for (const phone of phones) {
    if (!phone.runtime.workspace) await restartApp(simulation, phone);
    if (!phone.runtime.workspace) throw new Error(`${phone.name} was signed out`);
  }
}

/** While `busyPhone` waits for a response, its user keeps working, or another phone syncs. */
export async function runConcurrentStep(simulation: Simulation, busyPhone: Phone): Promise<void> {
  const phone = simulation.random.pickItem([busyPhone, ...simulation.phones]);
  await runStep(simulation, performUserAction, phone);
  if (phone === busyPhone || !phone.isOnline) return;
  await runWithoutFaults(simulation, () => runStep(simulation, attemptSync, phone));
}
