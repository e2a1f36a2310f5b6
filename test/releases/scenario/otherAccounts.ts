import { randomUUID } from 'node:crypto';

import { saveCustomer } from '../../../src/services/customers';
import { startBusiness } from '../../../src/services/session/signIn';
import type { Phone } from '../phone';
import { collectCash, START_DATE, type Scenario } from './actions';
import { signInPhone } from './business';

export const DORMANT_OWNER_NUMBER = '9000000004';
const DELETED_NUMBER = '9000000005';
const RESTORE_DATE = '2026-10-01';
const REGISTER = Buffer.from('Name,Phone,Route,Opening balance\nMohan,9000000012,Camp,75\n');

export async function signInNewPhone(scenario: Scenario, phoneNumber: string): Promise<Phone> {
  const phone = scenario.createPhone();
  await signInPhone(scenario, phone, phoneNumber);
  return phone;
}

/** The server holds a replayed payment, because the phone that added its customer never returns. */
async function addRestoredBusiness(scenario: Scenario): Promise<void> {
  const lostPhone = await signInNewPhone(scenario, DORMANT_OWNER_NUMBER);
  await startBusiness(lostPhone.runtime, {
    name: 'Sai Water',
    language: 'hi',
    invoicePrefix: 'SW',
  });
  const query = { importId: randomUUID() };
  await lostPhone.runtime.api.upload('/imports/customers', REGISTER, { query });
  await lostPhone.sync();
  const phone = await signInNewPhone(scenario, DORMANT_OWNER_NUMBER);
  await scenario.postControl('/dev/backup');

  await lostPhone.run(saveCustomer, { name: 'Nanda' });
  await lostPhone.sync();
  await phone.sync();
  await collectCash(phone, 'Nanda', 9000, RESTORE_DATE);
  await phone.run(saveCustomer, { name: 'Omkar' });
  await phone.sync();

  await scenario.postControl('/dev/restore');
  await phone.sync();
}

/** Runs before the main business exists, because a restore changes every business. */
export async function addOtherAccounts(scenario: Scenario): Promise<void> {
  await scenario.setDate(RESTORE_DATE);
  await addRestoredBusiness(scenario);
  const { runtime } = await signInNewPhone(scenario, DELETED_NUMBER);
  await runtime.api.delete('/me');

  // After 57 days without a sync, the job makes the restored business dormant.
  await scenario.setDate(START_DATE);
  await scenario.postControl('/dev/jobs/midnight');
}
