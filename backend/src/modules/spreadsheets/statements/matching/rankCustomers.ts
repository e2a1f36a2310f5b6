import { groupBy, sumBy } from '../../../../domain/collections.ts';
import { extractCustomerCodes, getCustomerCode } from '../../../../domain/customerCode.ts';
import { normalizeReference } from '../../../../domain/paymentDuplicates.ts';
import { MATCH_REASONS, type MatchReason } from '../../../../domain/statements.ts';
import type { Credit } from '../reading/credit.ts';
import { getTransferKey } from '../reading/selectCredits.ts';
import { getReferenceKey, type StoredRows } from './storedRows.ts';
import { createNameMatcher, listCommonIds } from './nameMatcher.ts';
import { extractMobile, getPayerKey } from './payers.ts';

const SCORES: Record<MatchReason, number> = {
  code: 40,
  mobile: 20,
  confirmed_payer: 20,
  claim: 20,
  confirmed_name: 6,
  name: 4,
  similar_payment: 2,
  amount: 2,
  name_part: 1,
};

const MAX_SUGGESTION_COUNT = 3;

export interface Candidate {
  customerId: string;
  reasons: MatchReason[];
  score: number;
}

export interface Evidence {
  payerHash: string | null;
  isPayerUnique: boolean;
  customerIds: Record<Exclude<MatchReason, 'name_part'>, ReadonlySet<string>>;
  idsByWord: ReadonlySet<string>[];
}

export type ComputeHash = (text: string) => string;

/** Reversing any of a payer's payments to a customer cancels the confirmations before it. */
function indexConfirmedCustomers(links: StoredRows['links']): Map<string | null, Set<string>> {
  const customerIdsByHash = new Map<string | null, Set<string>>();
  for (const { payerHash, customerId, isConfirmed, reversalReason } of links) {
    if (payerHash === null) continue;
    const customerIds = customerIdsByHash.get(payerHash) ?? new Set();
    if (reversalReason !== null) customerIds.delete(customerId);
    else if (isConfirmed) customerIds.add(customerId);
    customerIdsByHash.set(payerHash, customerIds);
  }
  return customerIdsByHash;
}

function toIdSet(rows: readonly { id: string }[] = []): Set<string> {
  return new Set(rows.map(({ id }) => id));
}

export function createEvidenceCollector(
  { customers, links, pendingClaims }: StoredRows,
  computeHash: ComputeHash,
): (credit: Credit) => Evidence {
  const matchName = createNameMatcher(customers);
  const confirmedIdsByHash = indexConfirmedCustomers(links);
  const customersByCode = groupBy(customers, ({ id }) => getCustomerCode(id));
  const customersByPhone = groupBy(customers, ({ phone }) => phone);
  // Payers often leave out the paise.
  const customersByRupees = groupBy(customers, ({ balancePaise }) =>
    Math.floor(balancePaise / 100),
  );
  const idsByRupees = new Map(
    [...customersByRupees].map(([rupees, rows]) => [rupees, toIdSet(rows)]),
  );
  const claimsByKey = groupBy(
    pendingClaims.filter((claim) => normalizeReference(claim.reference) !== null),
    (claim) => getTransferKey(normalizeReference(claim.reference), claim.amountPaise),
  );

  return (credit) => {
    const { fullMatchIds, idsByWord } = matchName(credit.payerName ?? '');
    const payerKey = getPayerKey(credit);
    const isPayerUnique = payerKey?.isUnique ?? false;
    // A middle name tells namesakes apart.
    const isNameShared = !isPayerUnique && fullMatchIds.size > 1 && idsByWord.length <= 2;
    const payerHash = payerKey && !isNameShared ? computeHash(`payer:${payerKey.text}`) : null;
    const confirmedIds = confirmedIdsByHash.get(payerHash);
    const codes = extractCustomerCodes(`${credit.text} ${credit.note ?? ''}`);
    const claims = claimsByKey.get(getTransferKey(getReferenceKey(credit), credit.amountPaise));
    return {
      payerHash,
      isPayerUnique,
      idsByWord,
      customerIds: {
        code: toIdSet(codes.flatMap((code) => customersByCode.get(code) ?? [])),
        mobile: toIdSet(customersByPhone.get(extractMobile(credit.payerUpiId) ?? '')),
        confirmed_payer: new Set(isPayerUnique ? confirmedIds : []),
        claim: new Set(claims?.map(({ customerId }) => customerId)),
        confirmed_name: new Set(isPayerUnique ? [] : confirmedIds),
        name: fullMatchIds,
        similar_payment: new Set(),
        amount: idsByRupees.get(Math.floor(credit.amountPaise / 100)) ?? new Set(),
      },
    };
  };
}

/** All strong evidence must agree on one customer. A code picks one of a payer's two accounts. */
export function findCertainCustomerId({ customerIds }: Evidence): string | null {
  const { code, mobile, confirmed_payer: confirmed, claim } = customerIds;
  const [customerId, ...otherIds] = code.size > 0 ? code : new Set([...mobile, ...confirmed]);
  if (customerId === undefined || otherIds.length > 0) return null;
  const isUndisputed = [mobile, confirmed, claim].every(
    (ids) => ids.size === 0 || ids.has(customerId),
  );
  const isOnlyRemembered = code.size + mobile.size === 0;
  return isUndisputed && !(isOnlyRemembered && fitsOtherCustomer(customerIds, customerId))
    ? customerId
    : null;
}

/** A payer who once paid a neighbour's bill can now be paying their own. */
function fitsOtherCustomer({ name, amount }: Evidence['customerIds'], customerId: string): boolean {
  if (name.has(customerId) || amount.has(customerId)) return false;
  return [...name].some((id) => amount.has(id));
}

/** Recording a credit with a customer's code confirms its payer, unless the name is another's. */
export function isConfirmedByCode({ customerIds }: Evidence, customerId: string): boolean {
  const { code, name } = customerIds;
  return code.has(customerId) && (name.size === 0 || name.has(customerId));
}

function listReasons({ customerIds, idsByWord }: Evidence, customerId: string): MatchReason[] {
  return MATCH_REASONS.filter((reason) =>
    reason === 'name_part'
      ? !customerIds.name.has(customerId) && idsByWord.some((ids) => ids.has(customerId))
      : customerIds[reason].has(customerId),
  );
}

/** Returns the best few. An amount or a surname that many customers share suggests none of them. */
export function rankCustomers(evidence: Evidence): Candidate[] {
  const { amount: amountIds, ...otherIds } = evidence.customerIds;
  const selectiveIds = [amountIds, ...evidence.idsByWord].filter(
    (ids) => ids.size <= MAX_SUGGESTION_COUNT,
  );
  const candidateIds = new Set([
    ...[...Object.values(otherIds), ...selectiveIds].flatMap((ids) => [...ids]),
    ...evidence.idsByWord.flatMap((ids) => listCommonIds(ids, amountIds)),
  ]);

  const candidates = [...candidateIds]
    .map((customerId) => {
      const reasons = listReasons(evidence, customerId);
      return { customerId, reasons, score: sumBy(reasons, (reason) => SCORES[reason]) };
    })
    .sort((first, second) => second.score - first.score);
  const omittedScore = candidates[MAX_SUGGESTION_COUNT]?.score ?? 0;
  const minScore = (candidates[0]?.score ?? 0) > SCORES.amount ? SCORES.amount : omittedScore;
  return candidates.slice(0, MAX_SUGGESTION_COUNT).filter(({ score }) => score > minScore);
}

/** The best candidate, if at least its name fits and it is clearly ahead of the next. */
export function findLikelyCustomerId([first, second]: readonly Candidate[]): string | null {
  if (!first || first.score < SCORES.name) return null;
  return first.score - (second?.score ?? 0) >= SCORES.amount ? first.customerId : null;
}
