// Offline phones can together take back more containers or deposit than a customer has. Which of
// their entries are in the books depends on the entries, and not on the order of their arrival.
import { findRows, loadRowLookup } from '../../db/businessRows.ts';
import type { MemberRecord, MemberWriteContext } from '../../db/contexts.ts';
import {
  customers,
  members,
  type ReviewedChange,
  type WithdrawalChange,
} from '../../db/schema/index.ts';
import { createDeleteEffect, createIncrementEffect } from '../../domain/changes.ts';
import { groupBy, indexById, sumBy } from '../../domain/collections.ts';
import { getDepositChangePaise } from '../../domain/depositEntry.ts';
import { ROLES } from '../../domain/enums.ts';
import {
  getHeldCountChange,
  HELD_COUNT_FIELDS,
  type HeldCounts,
} from '../../domain/returnableTxn.ts';
import type { RowLookup } from '../../domain/writes.ts';
import { applyChanges, createReviewItems, getReviewItemId } from '../rounds/index.ts';
import { acceptWrite } from './reviewAcceptance.ts';
import {
  listWaitingWithdrawals,
  setReviewStatus,
  type ReviewItemRecord,
} from './reviewRepository.ts';
import {
  deleteProvisionalWithdrawal,
  insertProvisionalWithdrawal,
  listDisplaceableWithdrawals,
  type Withdrawal,
} from './withdrawalRepository.ts';

interface Candidate extends Withdrawal {
  /** Set for an entry that is in review, and undefined for one that is in the books. */
  record?: ReviewItemRecord;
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
function getWithdrawnAmount({ change: { entity, payload } }: Pick<Withdrawal, 'change'>): number {
  return entity === 'depositEntry' ? -getDepositChangePaise(payload) : -getHeldCountChange(payload);
}

/** The earlier date first, then the smaller amount, the more senior role and the smaller id. */
function sortByPriority(
  candidates: readonly Candidate[],
  getMember: RowLookup<MemberRecord>,
): Candidate[] {
  const getRoleIndex = ({ memberId }: Candidate): number => ROLES.indexOf(getMember(memberId).role);
  return [...candidates].sort(
    (first, second) =>
      first.change.payload.date.localeCompare(second.change.payload.date) ||
      getWithdrawnAmount(first) - getWithdrawnAmount(second) ||
      getRoleIndex(first) - getRoleIndex(second) ||
      first.change.payload.id.localeCompare(second.change.payload.id),
  );
}

/** `balance` includes the sorted `candidates` that are in the books. Returns those that belong there. */
function selectCovered(candidates: readonly Candidate[], balance: number): Candidate[] {
  const booked = candidates.filter(({ record }) => !record);
  let remaining = balance + sumBy(booked, getWithdrawnAmount);
  const covered: Candidate[] = [];
  for (const candidate of candidates) {
    if (getWithdrawnAmount(candidate) > remaining) continue;
    remaining -= getWithdrawnAmount(candidate);
    covered.push(candidate);
  }
  return covered;
}

async function moveToReview(context: MemberWriteContext, withdrawal: Withdrawal): Promise<void> {
  const { id, memberId, clientId, change } = withdrawal;
  const { customerId } = change.payload;
  const { table, reason } = ENTITY_RULES[change.entity];
  const postedPaise = await deleteProvisionalWithdrawal(context, withdrawal);
  await applyChanges(context, [
    createDeleteEffect(table, change.payload.id),
    createIncrementEffect(
      'customers',
      customerId,
      getBalanceField(change),
      getWithdrawnAmount(withdrawal),
    ),
    createIncrementEffect('customers', customerId, 'balancePaise', -postedPaise),
  ]);
  await createReviewItems(context, [{ id, customerId, memberId, clientId, reason, change }]);
  // An entry that waited before has an accepted item.
  await setReviewStatus(context, [withdrawal], 'pending');
}

/**
 * Books the customers' waiting returns and refunds that their balances cover, and moves to review
 * the displaceable ones that they do not. Returns the `clientId` of each that it booked.
 */
export async function settleWithdrawals(
  context: MemberWriteContext,
  customerIds: readonly string[],
): Promise<(string | null)[]> {
  if (customerIds.length === 0) return [];
  const allCandidates: Candidate[] = [
    ...(await listDisplaceableWithdrawals(context, customerIds)),
    ...(await listWaitingWithdrawals(context, customerIds)).flatMap((record) =>
      isWithdrawalChange(record.change) ? { ...record, change: record.change, record } : [],
    ),
  ];
  const candidateCustomerIds = allCandidates.map(({ change }) => change.payload.customerId);
  const customersById = indexById(await findRows(context, customers, candidateCustomerIds));
  const memberIds = allCandidates.map(({ memberId }) => memberId);
  const groups = groupBy(
    sortByPriority(allCandidates, await loadRowLookup(context, members, memberIds)),
    ({ change }) => `${change.payload.customerId}:${getBalanceField(change)}`,
  );
  const covered = [...groups.values()].flatMap((candidates) => {
    const [{ change }] = candidates;
    const customer = customersById.get(change.payload.customerId);
    return customer ? selectCovered(candidates, customer[getBalanceField(change)]) : [];
  });

  for (const candidate of allCandidates) {
    if (!candidate.record && !covered.includes(candidate)) await moveToReview(context, candidate);
  }
  const bookedClientIds: (string | null)[] = [];
  for (const { record, ...withdrawal } of covered) {
    if (!record) continue;
    await acceptWrite(context, record);
    await insertProvisionalWithdrawal(context, withdrawal);
    bookedClientIds.push(withdrawal.clientId);
  }
  return bookedClientIds;
}

/** Call once the outbox item `clientId` has put `change` in the books. */
export async function trackBookedEntry(
  context: MemberWriteContext,
  clientId: string,
  change: WithdrawalChange,
): Promise<void> {
  if (getWithdrawnAmount({ change }) > 0) {
    const id = getReviewItemId(context.businessId, { clientId, change });
    await insertProvisionalWithdrawal(context, {
      id,
      memberId: context.member.id,
      clientId,
      change,
    });
  } else {
    await settleWithdrawals(context, [change.payload.customerId]);
  }
}
