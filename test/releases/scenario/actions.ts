import { randomUUID } from 'node:crypto';

import type { Delivery } from '@domain/delivery';
import type { SyncedRow, SyncedTable } from '@domain/syncProtocol';
import { create as createAxios } from 'axios';

import type { RequestBody } from '../../../src/api/operations';
import { markStop } from '../../../src/services/deliveries';
import { recordPayment } from '../../../src/services/ledger';
import type { Phone } from '../phone';

export const START_DATE = '2026-11-27';
/** The last day of the scenario. */
export const TODAY = '2026-12-04';

const browser = createAxios({ proxy: false, headers: { 'User-Agent': 'Mozilla/5.0' } });

export interface Scenario {
  owner: Phone;
  staff: Phone;
  /** Returns another phone, whose files are not saved. */
  createPhone(): Phone;
  /** Calls one of the test server's `/dev` routes. */
  postControl(path: string): Promise<unknown>;
  getSignInCode(phoneNumber: string): Promise<string>;
  /** Moves the server's and the phones' clocks to the morning of `date`. */
  setDate(date: string): Promise<void>;
}

export async function getMatchingRow<Table extends SyncedTable>(
  phone: Phone,
  table: Table,
  isMatch: (row: SyncedRow<Table>) => boolean = () => true,
): Promise<SyncedRow<Table>> {
  const row = (await phone.listRows(table)).find(isMatch);
  if (!row) throw new Error(`${table} has no row that matches ${isMatch}`);
  return row;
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

export async function markToday(
  phone: Phone,
  customerName: string,
  status: 'delivered' | 'skipped',
): Promise<void> {
  await phone.run(markStop, { lines: [await getLine(phone, customerName, TODAY)], status });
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

/** Follows the redirect, so the customer's page also counts as opened. */
export async function submitPageForm(url: string, values: Record<string, string>): Promise<void> {
  await browser.post(url, new URLSearchParams({ nonce: randomUUID(), ...values }));
}

export async function updateStaff(
  { owner, staff }: Scenario,
  body: RequestBody<'/members/{id}', 'patch'>,
): Promise<void> {
  await owner.runtime.api.patch('/members/{id}', { path: { id: staff.workspace.memberId }, body });
}
