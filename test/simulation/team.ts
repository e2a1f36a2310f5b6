import { PERMISSIONS } from '@domain/permissions';

import { joinBusiness, startBusiness } from '../../src/services/session/signIn';
import { addProduct } from './actions/catalogueActions';
import { addCustomer } from './actions/customerActions';
import { addRoute } from './actions/routeActions';
import { addSupplier, changeCost } from './actions/supplierActions';
import { runUserAction } from './intents';
import { getPhoneMember, listPhoneRows, runWithoutFaults, signInPhone, syncPhone } from './phone';
import type { Phone, Simulation } from './types';

const INITIAL_ACTIONS = [
  addProduct,
  addProduct,
  addRoute,
  addRoute,
  addSupplier,
  changeCost,
  ...Array.from({ length: 5 }, () => addCustomer),
];

export function getOwnerPhone({ phones: [owner] }: Simulation): Phone {
  if (!owner) throw new Error('simulation.phones is empty');
  return owner;
}

async function pickRouteIds(simulation: Simulation): Promise<string[]> {
  const routes = await listPhoneRows(getOwnerPhone(simulation), 'routes');
  return routes
    .filter((route) => !route.deletedDate && simulation.random.getBoolean(0.7))
    .map((route) => route.id);
}

async function addMember(simulation: Simulation, phone: Phone): Promise<void> {
  const role = phone.name === 'manager' ? 'manager' : 'staff';
  const { id } = await getOwnerPhone(simulation).runtime.api.post('/members', {
    body: { phone: phone.number, role, routeIds: await pickRouteIds(simulation) },
  });
  if (role === 'staff') simulation.model.staffIds.add(id);
  await joinBusiness(phone.runtime, id);
  await syncPhone(phone);
}

export async function setUpBusiness(simulation: Simulation): Promise<void> {
  const { phones } = simulation;
  const owner = getOwnerPhone(simulation);
  for (const phone of phones) await signInPhone(simulation, phone);
  await startBusiness(owner.runtime, {
    name: 'Gokul Dairy',
    language: 'en',
    invoicePrefix: 'GD',
    gstin: '27AAPFU0939F1ZV',
  });
  await syncPhone(owner);
  const { id, businessId } = await getPhoneMember(owner);
  Object.assign(simulation, { businessId, ownerMemberId: id });
  for (const action of INITIAL_ACTIONS) await runUserAction(simulation, owner, action);
  await syncPhone(owner);
  for (const phone of phones.slice(1)) await addMember(simulation, phone);
}

export async function changeScope(simulation: Simulation): Promise<void> {
  const { phones, random } = simulation;
  const { id } = await getPhoneMember(random.pickItem(phones.slice(1)));
  const body = random.getBoolean()
    ? { routeIds: await pickRouteIds(simulation) }
    : { perms: random.pickSubset(PERMISSIONS) };
  simulation.recordEvent('scope change', `${id} ${JSON.stringify(body)}`);
  await getOwnerPhone(simulation).runtime.api.patch('/members/{id}', { path: { id }, body });
}

/** The removed member's phone sends its queue, deletes its copy, and joins again as a new member. */
export function removeAndInviteMember(simulation: Simulation): Promise<void> {
  const owner = getOwnerPhone(simulation);
  const phone = simulation.random.pickItem(simulation.phones.slice(1));
  return runWithoutFaults(simulation, async () => {
    const { id } = await getPhoneMember(phone);
    await owner.runtime.api.delete('/members/{id}', { path: { id } });
    await syncPhone(phone);
    if (phone.sqlStorage.listDatabaseNames().length > 0) {
      simulation.violations.push(`${phone.name} kept its database after the removal`);
    }
    phone.resolvedClientIds = new Set(phone.writes.keys());
    // A session from before the removal cannot join without a new code.
    await signInPhone(simulation, phone);
    await syncPhone(owner);
    await addMember(simulation, phone);
  });
}
