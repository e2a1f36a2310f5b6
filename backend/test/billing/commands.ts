import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect } from 'vitest';

import { sumBy } from '../../src/domain/collections.ts';
import { addDays, getLaterDate, getMonth } from '../../src/domain/dates.ts';
import type { MemberClient } from '../support/accounts.ts';
import {
  adjustBalance,
  buildCorrection,
  finalizeDrafts,
  generateDrafts,
  getBalancePaise,
  getInvoice,
  listInvoices,
  reversePayment,
  voidInvoice,
} from '../support/billing.ts';
import { buildMark, recordPayment, type TestSubscription } from '../support/factories.ts';
import { pushItem } from '../support/outbox.ts';
import { decideItems, fetchReviewItems } from '../support/reviews.ts';

export const FIRST_DATE = '2026-11-28';

/** What really happened to one customer, kept without any billing logic. */
export interface AccountModel {
  subscription: TestSubscription;
  quantityByDate: Map<string, number>;
  unreversedPayments: { id: string; amountPaise: number }[];
  adjustedPaise: number;
}

export interface BillingModel {
  owner: MemberClient;
  today: string;
  accounts: [AccountModel, AccountModel];
}

/** Every command has every field, and reads the ones that it needs. */
interface CommandInput {
  model: BillingModel;
  owner: MemberClient;
  account: AccountModel;
  customerId: string;
  date: string;
  quantity: number;
  amountPaise: number;
}

function advanceDay({ model, owner }: CommandInput) {
  model.today = addDays(model.today, 1);
  owner.server.clock.setDate(model.today);
}

/** A mark on a locked date is accepted from Needs review. */
async function markLine({ owner, account, date, quantity }: CommandInput) {
  const mark = buildMark(owner, account.subscription, { date, extraQty: quantity - 1 });
  const { error } = await pushItem(owner, 'delivery', mark);
  if (error) {
    expect(error.code).toBe('PERIOD_LOCKED');
    await decideItems(owner, await fetchReviewItems(owner), 'accept');
  }
  account.quantityByDate.set(date, quantity);
}

async function adjustLine({ owner, account, date, quantity }: CommandInput) {
  const correction = buildCorrection(account.subscription, date, quantity);
  const response = await owner.post('/adjustments', { id: randomUUID(), ...correction });
  if (response.ok) account.quantityByDate.set(date, quantity);
  else expect(response.body.code).toBe('PERIOD_NOT_LOCKED');
}

async function adjustAmount({ owner, account, customerId, amountPaise }: CommandInput) {
  await adjustBalance(owner, customerId, amountPaise);
  account.adjustedPaise += amountPaise;
}

async function generateMonth({ owner, date }: CommandInput) {
  await generateDrafts(owner, getMonth(date));
}

async function finalizeMonth({ owner, date }: CommandInput) {
  const month = getMonth(date);
  const draftIds = (await listInvoices(owner, { month, status: 'draft' })).map(({ id }) => id);
  await finalizeDrafts(owner, month);
  const finalInvoices = await listInvoices(owner, { month, status: 'final' });

  for (const { id } of finalInvoices.filter((invoice) => draftIds.includes(invoice.id))) {
    const invoice = await getInvoice(owner, id);
    expect(invoice.totalPaise).toBe(await getBalancePaise(owner, invoice.customerId));
    expect(invoice.previousDuePaise).toBe(
      sumBy(invoice.previousDueEntries, (entry) => entry.amountPaise),
    );
  }
}

async function billCustomer(input: CommandInput) {
  await generateDrafts(input.owner, getMonth(input.date), [input.customerId]);
  await finalizeMonth(input);
}

async function voidLatestInvoice({ owner, customerId, date }: CommandInput) {
  const [invoice] = await listInvoices(owner, {
    customerId,
    month: getMonth(date),
    status: 'final',
  });
  if (invoice) await voidInvoice(owner, invoice.id);
}

async function payAmount({ owner, account, customerId, amountPaise }: CommandInput) {
  account.unreversedPayments.push(await recordPayment(owner, { customerId, amountPaise }));
}

async function reverseOldestPayment({ owner, account }: CommandInput) {
  const payment = account.unreversedPayments.shift();
  if (payment) await reversePayment(owner, payment.id);
}

/** A command's weight is its relative frequency. */
const COMMANDS = {
  markLine: { weight: 6, run: markLine },
  billCustomer: { weight: 4, run: billCustomer },
  voidLatestInvoice: { weight: 3, run: voidLatestInvoice },
  adjustLine: { weight: 3, run: adjustLine },
  advanceDay: { weight: 2, run: advanceDay },
  generateMonth: { weight: 1, run: generateMonth },
  finalizeMonth: { weight: 1, run: finalizeMonth },
  adjustAmount: { weight: 1, run: adjustAmount },
  payAmount: { weight: 1, run: payAmount },
  reverseOldestPayment: { weight: 1, run: reverseOldestPayment },
};

interface Command {
  name: keyof typeof COMMANDS;
  accountIndex: 0 | 1;
  daysAgo: number;
  quantity: number;
  amountPaise: number;
}

const commandNames = Object.keys(COMMANDS) as Command['name'][];

export const commandArbitrary = fc.record<Command>({
  name: fc.oneof(
    ...commandNames.map((name) => ({
      arbitrary: fc.constant(name),
      weight: COMMANDS[name].weight,
    })),
  ),
  // Mostly one account, so that its commands build on each other.
  accountIndex: fc.constantFrom(0, 0, 0, 1),
  daysAgo: fc.nat(2),
  quantity: fc.constantFrom(0, 0.25, 1, 1.5, 3),
  amountPaise: fc.integer({ min: 1, max: 50_000 }),
});

export async function runCommand(model: BillingModel, command: Command): Promise<void> {
  const account = model.accounts[command.accountIndex];
  await COMMANDS[command.name].run({
    ...command,
    model,
    owner: model.owner,
    account,
    customerId: account.subscription.customerId,
    date: getLaterDate(FIRST_DATE, addDays(model.today, -command.daysAgo)),
  });
}
