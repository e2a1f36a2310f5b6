import { AppError } from '../../src/api/appError';
import { addCustomer } from './actions/customerActions';
import type { UserAction } from './actions/picks';
import { ROUND_ACTIONS } from './actions/roundActions';
import { acceptAllReviews } from './billingSteps';
import { runWithoutFaults, signInPhone, syncPhone } from './phone';
import { drainQueues, performUserAction, runStep } from './steps';
import { getOwnerPhone } from './team';
import type { Phone, Simulation } from './types';

const LOST_ACTION_COUNT = 15;
const LOST_ACTIONS: UserAction[] = [
  ...ROUND_ACTIONS,
  { run: addCustomer, permission: 'manage_customers', weight: 8 },
];

async function performLostAction(simulation: Simulation, phone: Phone): Promise<void> {
  await performUserAction(simulation, phone, LOST_ACTIONS);
  if (simulation.random.getBoolean()) await syncPhone(phone);
}

/** Until the owner confirms the team, another member's phone pushes but cannot pull. */
async function replayItems(simulation: Simulation, phone: Phone): Promise<void> {
  await signInPhone(simulation, phone)
    .then(() => syncPhone(phone))
    .catch((error: unknown) => {
      if (!(error instanceof AppError && error.code === 'TEAM_UNCONFIRMED')) throw error;
    });
}

/**
 * Backs the database up, works a round, and restores the backup. The phones must put every item
 * back. The model follows their new order.
 */
export function runRestore(simulation: Simulation): Promise<void> {
  const { backend, phones, random, model, intents, appliedIntents } = simulation;
  return runWithoutFaults(simulation, async () => {
    await drainQueues(simulation);
    await backend.backUpDatabase();
    const modelBackup = structuredClone(model);
    appliedIntents.clear();
    for (let index = 0; index < LOST_ACTION_COUNT; index += 1)
      await runStep(simulation, performLostAction, random.pickItem(phones));
    for (const phone of phones) await syncPhone(phone);

    await backend.restoreDatabase();
    Object.assign(model, modelBackup, { now: simulation.now });
    for (const [clientId, intent] of appliedIntents) intents.set(clientId, intent);
    simulation.wasRestored = true;
    simulation.recordEvent('database restored');
    const firstPhones = random.pickSubset(phones).reverse();
    for (const phone of new Set([...firstPhones, ...phones])) await replayItems(simulation, phone);
    await getOwnerPhone(simulation).runtime.api.post('/restore/confirm-team');
    await drainQueues(simulation);
    await acceptAllReviews(simulation);
    for (const clientId of appliedIntents.keys()) {
      if (intents.has(clientId)) simulation.violations.push(`the restore lost item ${clientId}`);
    }
  });
}
