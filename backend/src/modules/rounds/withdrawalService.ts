// Offline phones can together take back more containers or deposit than a customer has. Their entries
// are booked in the order in which they were made, as far as the balance covers them, so the result
// does not depend on the order of their arrival.
import { findRows } from '../../db/businessRows.ts';
import type { WriteContext } from '../../db/contexts.ts';
import { customers, type ReviewedChange, type WithdrawalChange } from '../../db/schema/index.ts';
import { createDeleteEffect, createIncrementEffect, type Change } from '../../domain/changes.ts';
import { groupBy, indexById } from '../../domain/collections.ts';
import { getDepositChangePaise, planDepositEntry } from '../../domain/depositEntry.ts';
import {
  getHeldCountChange,
  HELD_COUNT_FIELDS,
  planContainerEntry,
  type HeldCounts,
} from '../../domain/returnableTxn.ts';
import { getHistoryKey, loadContainerHistories } from './assumedEmpties.ts';
import {
  replayHistory,
  type ContainerHistory,
  type ContainerMovement,
} from './containerHistory.ts';
import { recountAssumedEmpties } from './lineUpdateService.ts';
import { createReviewItems, getReviewItemId, setReviewStatus } from './reviewIntake.ts';
import {
  deleteProvisionalWithdrawal,
  insertProvisionalWithdrawal,
  listProvisionalWithdrawals,
  listWaitingWithdrawals,
  type Withdrawal,
} from './withdrawalRepository.ts';
import { writeChanges } from './writeService.ts';

interface Candidate extends Withdrawal {
  isBooked: boolean;
}

const ENTITY_RULES = {
  returnableTxn: { table: 'returnableTxns', reason: 'RETURN_EXCEEDS_HELD' },
  depositEntry: { table: 'depositEntries', reason: 'AMOUNT_EXCEEDS_DEPOSIT' },
} as const;

export function isWithdrawalChange(change: ReviewedChange): change is WithdrawalChange {
  return change.entity in ENTITY_RULES;
}

function getBalanceField({ entity, payload }: WithdrawalChange): keyof HeldCounts | 'depositPaise' {
  return entity === 'depositEntry' ? 'depositPaise' : HELD_COUNT_FIELDS[payload.type];
}

/** Negative for an entry that raises the balance. */
function getWithdrawnAmount({ entity, payload }: WithdrawalChange): number {
  return entity === 'depositEntry' ? -getDepositChangePaise(payload) : -getHeldCountChange(payload);
}

function toMovement({ change }: Withdrawal, sign: 1 | -1): ContainerMovement {
  const { id, date } = change.payload;
  return { id, date, shift: null, issued: 0, returned: sign * getWithdrawnAmount(change) };
}

/** `history` includes the `candidates` that are booked. Returns those that belong in the books. */
function selectCovered(candidates: readonly Candidate[], history: ContainerHistory): Candidate[] {
  const booked = candidates.filter(({ isBooked }) => isBooked);
  const movements = [...history.movements, ...booked.map((entry) => toMovement(entry, -1))];
  const covered: Candidate[] = [];
  for (const candidate of candidates) {
    const { heldCount } = replayHistory({ ...history, movements });
    if (getWithdrawnAmount(candidate.change) > heldCount) continue;
    movements.push(toMovement(candidate, 1));
    covered.push(candidate);
  }
  return covered;
}

async function listCovered(
  context: WriteContext,
  candidates: readonly Candidate[],
): Promise<Candidate[]> {
  const payloads = candidates.map(({ change }) => change.payload);
  const customerIds = payloads.map(({ customerId }) => customerId);
  const customersById = indexById(await findRows(context, customers, customerIds));
  const { historiesByKey } = await loadContainerHistories(context, payloads);
  // The sort is stable, so equal times keep the booked entries first.
  const groups = groupBy(
    [...candidates].sort((first, second) => first.madeAt.getTime() - second.madeAt.getTime()),
    ({ change }) => `${change.payload.customerId}:${getBalanceField(change)}`,
  );
  return [...groups.values()].flatMap((group) => {
    const [{ change }] = group;
    const customer = customersById.get(change.payload.customerId);
    if (!customer) return [];
    // A return leaves fewer empties for the assumed days after it, so the count falls by less.
    const history =
      change.entity === 'returnableTxn' ? historiesByKey.get(getHistoryKey(change.payload)) : null;
    const initialCount = customer[getBalanceField(change)];
    return selectCovered(group, history ?? { initialCount, movements: [] });
  });
}

async function moveToReview(context: WriteContext, withdrawal: Withdrawal): Promise<void> {
  const { id, memberId, clientId, change, madeAt } = withdrawal;
  const { customerId } = change.payload;
  const { table, reason } = ENTITY_RULES[change.entity];
  const postedPaise = await deleteProvisionalWithdrawal(context, withdrawal);
  const amount = getWithdrawnAmount(change);
  await writeChanges(context, [
    createDeleteEffect(table, change.payload.id),
    createIncrementEffect('customers', customerId, getBalanceField(change), amount),
    createIncrementEffect('customers', customerId, 'balancePaise', -postedPaise),
  ]);
  await recountAssumedEmpties(context, [change.payload]);
  await createReviewItems(context, [
    { id, customerId, memberId, clientId, reason, change, madeAt },
  ]);
  // An entry that waited before has an accepted item.
  await setReviewStatus(context, [withdrawal], 'pending');
}

/** The entry is known to be covered. */
function planBooking({ now }: WriteContext, { change, memberId }: Withdrawal): Change[] {
  const { entity, payload } = change;
  return entity === 'depositEntry'
    ? planDepositEntry(payload.amountPaise, { ...payload, recordedBy: memberId })
    : planContainerEntry(payload, now);
}

/**
 * Books the customers' waiting returns and refunds that their balances cover, and moves to review
 * the provisional ones that they do not. Returns the `clientId` of each that it booked.
 */
export async function settleWithdrawals(
  context: WriteContext,
  customerIds: readonly string[],
): Promise<(string | null)[]> {
  if (customerIds.length === 0) return [];
  const booked = await listProvisionalWithdrawals(context, customerIds);
  const waiting = await listWaitingWithdrawals(context, customerIds);
  const candidates = [
    ...booked.map((entry) => ({ ...entry, isBooked: true })),
    ...waiting.map((entry) => ({ ...entry, isBooked: false })),
  ];
  if (candidates.length === 0) return [];

  const covered = await listCovered(context, candidates);
  for (const candidate of candidates) {
    if (candidate.isBooked && !covered.includes(candidate)) await moveToReview(context, candidate);
  }
  const released = covered.filter(({ isBooked }) => !isBooked);
  for (const withdrawal of released) {
    await writeChanges(context, planBooking(context, withdrawal));
    await setReviewStatus(context, [withdrawal], 'accepted');
    await insertProvisionalWithdrawal(context, withdrawal);
  }
  return released.map(({ clientId }) => clientId);
}

/** For the deliveries that the server marks in bulk, which can cover any customer's return. */
export async function settleWaitingWithdrawals(context: WriteContext): Promise<void> {
  const waiting = await listWaitingWithdrawals(context);
  const customerIds = waiting.map(({ change }) => change.payload.customerId);
  await settleWithdrawals(context, customerIds);
}

/** Call once an outbox item has put its `change` in the books. */
export async function trackBookedEntry(
  context: WriteContext,
  entry: Omit<Withdrawal, 'id'> & { clientId: string },
): Promise<void> {
  if (getWithdrawnAmount(entry.change) > 0) {
    const id = getReviewItemId(context.businessId, entry);
    await insertProvisionalWithdrawal(context, { id, ...entry });
  }
  await settleWithdrawals(context, [entry.change.payload.customerId]);
}
