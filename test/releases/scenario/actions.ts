import type { Delivery } from '@domain/delivery';

import type { RequestBody } from '../../../src/api/operations';
import { recordPayment } from '../../../src/services/ledger';
import type { Phone } from '../phone';

export interface Scenario {
  owner: Phone;
  staff: Phone;
  getSignInCode(phoneNumber: string): Promise<string>;
  /** Moves the server's and the phones' clocks to the morning of `date`. */
  setDate(date: string): Promise<void>;
}

export async function getLine(phone: Phone, customerName: string, date: string): Promise<Delivery> {
  const customerId = await phone.getId('customers', customerName);
  const line = (await phone.listLines(date)).find((row) => row.customerId === customerId);
  if (!line) throw new Error(`${customerName} has no line on ${date}`);
  return line;
}

/** Returns the id of the customer's subscription that is due on `date`. */
export async function getSubscriptionId(
  phone: Phone,
  customerName: string,
  date: string,
): Promise<string> {
  const { subscriptionId } = await getLine(phone, customerName, date);
  if (!subscriptionId) throw new Error(`${customerName} has only an order on ${date}`);
  return subscriptionId;
}

/** Returns the payment's id. */
export async function collectCash(
  phone: Phone,
  customerName: string,
  amountPaise: number,
  date: string,
): Promise<string> {
  const customerId = await phone.getId('customers', customerName);
  return phone.run(recordPayment, { customerId, amountPaise, mode: 'cash', date });
}

export async function updateStaff(
  { owner, staff }: Scenario,
  body: RequestBody<'/members/{id}', 'patch'>,
): Promise<void> {
  await owner.runtime.api.patch('/members/{id}', { path: { id: staff.workspace.memberId }, body });
}
