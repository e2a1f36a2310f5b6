import { hasPermission } from '@domain/permissions';

import { AppError } from '../../src/api/appError';
import { listOutboxItems } from '../../src/db/outbox';
import { signOut } from '../../src/services/session/signOut';
import { discardRejectedItems, retryRejectedItem } from '../../src/services/sync/rejectedItems';
import { CATALOGUE_ACTIONS } from './actions/catalogueActions';
import { CLOSING_ACTIONS } from './actions/closingActions';
import { CUSTOMER_ACTIONS } from './actions/customerActions';
import { DOOR_ACTIONS } from './actions/doorActions';
import type { UserAction } from './actions/picks';
import { PRICE_ACTIONS } from './actions/priceActions';
import { ROUND_ACTIONS } from './actions/roundActions';
import { ROUTE_ACTIONS } from './actions/routeActions';
import { SUBSCRIPTION_ACTIONS } from './actions/subscriptionActions';
import { SUPPLIER_ACTIONS } from './actions/supplierActions';
import { runMidnightJob } from './arrivals';
import * as billing from './billingSteps';
import { runUserAction, TICK_MS } from './intents';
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
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const CLOCK_SKEWS_MS = [0, 10 * MINUTE_MS, HOUR_MS, -HOUR_MS, 3 * DAY_MS, -5 * DAY_MS];
const USER_ACTIONS = [
  ROUND_ACTIONS,
  DOOR_ACTIONS,
  CUSTOMER_ACTIONS,
  SUBSCRIPTION_ACTIONS,
  ROUTE_ACTIONS,
  SUPPLIER_ACTIONS,
  CLOSING_ACTIONS,
  CATALOGUE_ACTIONS,
  PRICE_ACTIONS,
].flat();

export async function performUserAction(
  simulation: Simulation,
  phone: Phone,
  actions: readonly UserAction[] = USER_ACTIONS,
): Promise<void> {
  const { random } = simulation;
  const member = await getPhoneMember(phone);
  const permittedActions = actions.filter(({ permission }) => hasPermission(member, permission));
  const action = random.pickWeighted(permittedActions.map(({ run, weight }) => [run, weight]));
  await runUserAction(simulation, phone, action);
}

/** Uses the owner's phone, which no change takes a row away from. */
function performCheckedAction(simulation: Simulation): Promise<void> {
  const owner = getOwnerPhone(simulation);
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
    const [item] = await runPhoneService(simulation, phone, retryRejectedItem, clientId);
    const intent = simulation.intents.get(clientId);
    if (item && intent) simulation.intents.set(item.clientId, intent);
  }
  phone.resolvedClientIds.add(clientId);
}

function changeConnectivity({ random }: Simulation, phone: Phone): void {
  phone.isOnline = !phone.isOnline || random.getBoolean();
}

/** A phone that shows the wrong date syncs before anyone uses it. One that is an hour off may not. */
function skewClock(simulation: Simulation, phone: Phone): Promise<void> {
  return runWithoutFaults(simulation, async () => {
    await syncPhone(phone);
    const wasSkewed = phone.clockSkewMs !== 0;
    phone.clockSkewMs = simulation.random.pickItem(CLOCK_SKEWS_MS);
    simulation.recordEvent('clock skew', `${phone.name} ${phone.clockSkewMs}`);
    if (wasSkewed || Math.abs(phone.clockSkewMs) > HOUR_MS) await syncPhone(phone);
  });
}

function signOutAndIn(simulation: Simulation, phone: Phone): Promise<void> {
  return runWithoutFaults(simulation, async () => {
    await signOut(phone.runtime);
    await signInPhone(simulation, phone);
    if (phone.runtime.store.getState().session.status === 'firstSync') await syncPhone(phone);
  });
}

export async function deliverDelayedRequests(simulation: Simulation): Promise<void> {
  for (const sendRequest of simulation.delayedRequests.splice(0)) {
    simulation.now += TICK_MS;
    await sendRequest();
  }
}

/** The second pass gives each phone what the later phones pushed in the first. */
export async function drainQueues(simulation: Simulation): Promise<void> {
  for (const phone of simulation.phones) await syncPhone(phone);
  await deliverDelayedRequests(simulation);
  for (const phone of simulation.phones) await syncPhone(phone);
}

function advanceMinutes(simulation: Simulation): void {
  simulation.now += simulation.random.getInteger(1, 20) * MINUTE_MS;
}

/** The midnight job is sometimes missed, as when the server is down. */
async function advanceDays(simulation: Simulation): Promise<void> {
  const { random } = simulation;
  simulation.now += (random.getBoolean(0.8) ? 1 : random.getInteger(2, 9)) * DAY_MS;
  simulation.isMidnightJobDue = true;
  if (random.getBoolean(0.7)) await runMidnightJob(simulation);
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
  [billing.finalizeCycles, 3],
  [billing.voidInvoice, 5],
  [billing.reversePayment, 1],
  [billing.adjustDelivery, 3],
  [billing.correctPrices, 1],
  [billing.resolveReview, 4],
  [billing.closeAccount, 1],
];

/** A coded error is a refusal or an injected fault, which the app would show to its user. */
export async function runStep(simulation: Simulation, step: Step, phone: Phone): Promise<void> {
  simulation.now += TICK_MS;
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
