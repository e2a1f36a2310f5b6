import type { CreditStatus } from '../../../../domain/statements.ts';
import { mapInSlices } from '../../shared/mapInSlices.ts';
import type { Credit } from '../reading/credit.ts';
import type { StoredRows, StoredPayment } from './storedRows.ts';
import { NEAR_DAY_OFFSETS, type PaymentPool } from './paymentPool.ts';
import {
  createEvidenceCollector,
  findCertainCustomerId,
  findLikelyCustomerId,
  rankCustomers,
  type Candidate,
  type ComputeHash,
  type Evidence,
} from './rankCustomers.ts';

interface PartialMatch {
  credit: Credit;
  creditHash: string;
  evidence: Evidence;
  /** The certain or likely customer, before stored payments are considered. */
  bestCustomerId: string | null;
  /** The stored payment that records the credit. */
  payment: StoredPayment | null;
  /** Whether a reference or a link ties `payment` to the credit, and not only an amount and a date. */
  isIdentical: boolean;
}

export interface CreditMatch extends PartialMatch {
  status: CreditStatus;
  customerId: string | null;
  candidates: Candidate[];
  isLikely: boolean;
  similarPayments: StoredPayment[];
  wasReversed: boolean;
}

/** False if the evidence names a customer, whose payment "Not a customer" must not hide. */
export function canIgnorePayer({ payerHash, isPayerUnique, customerIds }: Evidence): boolean {
  const { code, mobile, claim, name } = customerIds;
  const matchCount = code.size + mobile.size + claim.size + (isPayerUnique ? 0 : name.size);
  return payerHash !== null && matchCount === 0;
}

function classifyCredit(
  match: PartialMatch,
  storedRows: StoredRows,
  pool: PaymentPool,
): CreditMatch {
  const { credit, creditHash, evidence, bestCustomerId, payment } = match;
  const closedMatch = {
    ...match,
    customerId: payment?.customerId ?? null,
    candidates: [],
    isLikely: false,
    similarPayments: [],
    wasReversed: false,
  };
  if (payment) return { ...closedMatch, status: 'already_recorded' };
  const isPayerIgnored = storedRows.ignoredHashes.has(evidence.payerHash ?? '');
  if (storedRows.ignoredHashes.has(creditHash) || (isPayerIgnored && canIgnorePayer(evidence)))
    return { ...closedMatch, status: 'not_customer' };

  const similarPayments = pool.listSimilar(credit);
  const similarIds = new Set(similarPayments.map(({ customerId }) => customerId));
  const candidates = rankCustomers({
    ...evidence,
    customerIds: { ...evidence.customerIds, similar_payment: similarIds },
  });
  const wasReversed = pool.wasReversed(credit, creditHash, bestCustomerId);
  const isReferenceUsed = similarPayments.some((row) => row.amountPaise !== credit.amountPaise);
  const needsReview =
    wasReversed || isPayerIgnored || isReferenceUsed || similarIds.has(bestCustomerId ?? '');
  const customerId = needsReview ? null : findCertainCustomerId(evidence);
  const uncertainStatus = candidates.length > 0 ? 'suggested' : 'unknown';
  const isBestLikely =
    bestCustomerId !== null && bestCustomerId === findLikelyCustomerId(candidates);
  // A spouse often has the name of another customer, so a name alone is not accepted in bulk.
  const isNameOnly = candidates[0]?.reasons.every((reason) => reason === 'name');
  return {
    ...match,
    status: customerId ? 'certain' : uncertainStatus,
    customerId,
    candidates,
    isLikely: !customerId && !needsReview && isBestLikely && !isNameOnly,
    similarPayments,
    wasReversed,
  };
}

function takeNearPayments(matches: readonly PartialMatch[], pool: PaymentPool): void {
  for (const dayOffset of NEAR_DAY_OFFSETS) {
    for (const match of matches) {
      if (match.bestCustomerId)
        match.payment ??= pool.takeNear(match.credit, match.bestCustomerId, dayOffset);
    }
  }
}

/** Takes from `pool` the payments that already record a credit: the surest pairs first. */
export async function matchCredits(
  credits: readonly Credit[],
  storedRows: StoredRows,
  pool: PaymentPool,
  computeHash: ComputeHash,
): Promise<CreditMatch[]> {
  const collectEvidence = createEvidenceCollector(storedRows, computeHash);
  const matches = await mapInSlices(credits, (credit): PartialMatch => {
    const creditHash = computeHash(`credit:${credit.key}`);
    const evidence = collectEvidence(credit);
    const payment = pool.takeIdentical(credit, creditHash);
    const bestCustomerId =
      findCertainCustomerId(evidence) ?? findLikelyCustomerId(rankCustomers(evidence));
    return { credit, creditHash, evidence, bestCustomerId, payment, isIdentical: payment !== null };
  });
  takeNearPayments(
    matches.filter(({ evidence }) => findCertainCustomerId(evidence)),
    pool,
  );
  takeNearPayments(matches, pool);
  return mapInSlices(matches, (match) => classifyCredit(match, storedRows, pool));
}
