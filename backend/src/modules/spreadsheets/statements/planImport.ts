import { v5 as createUuidV5 } from 'uuid';
import { groupBy, indexById } from '../../../domain/collections.ts';
import { countDaysBetween } from '../../../domain/dates.ts';
import type { Payload } from '../../../domain/entities.ts';
import { HttpError } from '../../../domain/httpError.ts';
import { MAX_DISTINCT_PAYMENT_COUNT } from '../../../domain/payment.ts';
import type { PaymentClaim } from '../../../domain/paymentClaim.ts';
import { isPossibleDuplicate, normalizeReference } from '../../../domain/paymentDuplicates.ts';
import { MIN_ID_PREFIX_LENGTH } from '../../../domain/statements.ts';
import {
  getReference,
  getReferenceKey,
  isRrn,
  type StoredRows,
  type CreditLink,
  type StoredPayment,
} from './matching/storedRows.ts';
import { canIgnorePayer, type CreditMatch } from './matching/matchCredits.ts';
import { MAX_DAY_OFFSET, type PaymentPool } from './matching/paymentPool.ts';
import { isConfirmedByCode } from './matching/rankCustomers.ts';
import type { Credit } from './reading/credit.ts';
import type { Choice } from './schemas.ts';

export interface MatchedStatement {
  storedRows: StoredRows;
  pool: PaymentPool;
  matches: CreditMatch[];
}

interface ImportPlan {
  payments: Payload<'payment'>[];
  links: CreditLink[];
  ignoredHashes: Set<string>;
  /** Includes the credits that an earlier request with the same `importId` recorded. */
  recordedCredits: Credit[];
  openCount: number;
}

/** Replaces each id prefix with its customer's id, and refuses a choice that names no credit. */
function resolveChoices(
  choices: readonly Choice[],
  { storedRows, matches }: MatchedStatement,
): Map<number, Choice> {
  const customersByPrefix = groupBy(storedRows.customers, ({ id }) =>
    id.slice(0, MIN_ID_PREFIX_LENGTH),
  );
  const unusedIndexes = new Set(matches.map(({ credit }) => credit.index));
  return new Map(
    choices.map((choice) => {
      const { index, target } = choice;
      if (!unusedIndexes.delete(index))
        throw new HttpError(
          400,
          'VALIDATION_FAILED',
          `choices: index ${index} is unknown or repeated`,
        );
      if (target === 'skip' || target === 'ignore') return [index, choice];
      const group = customersByPrefix.get(target.slice(0, MIN_ID_PREFIX_LENGTH)) ?? [];
      const [customer, otherCustomer] = group.filter(({ id }) => id.startsWith(target));
      if (!customer || otherCustomer)
        throw new HttpError(404, 'NOT_FOUND', `choices: ${target} does not name one customer`);
      return [index, { ...choice, target: customer.id }];
    }),
  );
}

/** A claim without an RRN, such as "Says paid by UPI" at the door, fits by its amount and date. */
function findClaim(claims: readonly PaymentClaim[], credit: Credit): PaymentClaim | undefined {
  const equalClaims = claims.filter((claim) => claim.amountPaise === credit.amountPaise);
  const referenceKey = getReferenceKey(credit) ?? '';
  return (
    equalClaims.find((claim) => normalizeReference(claim.reference) === referenceKey) ??
    equalClaims.find(
      ({ reference, paidDate }) =>
        !(credit.rrn && isRrn(normalizeReference(reference))) &&
        Math.abs(countDaysBetween(credit.date, paidDate)) <= MAX_DAY_OFFSET,
    )
  );
}

/** Each payment settles its claim, and is marked as distinct from the equal payments of its day. */
function createPaymentBuilder(
  storedRows: StoredRows,
): (id: string, customerId: string, credit: Credit) => Payload<'payment'> {
  const getDayKey = (row: StoredPayment): string =>
    `${row.customerId}:${row.date}:${row.amountPaise}`;
  const paymentsByDay: Map<string, StoredPayment[]> = groupBy(storedRows.payments, getDayKey);
  const claimsByCustomerId = groupBy(storedRows.pendingClaims, (claim) => claim.customerId);
  const settledClaims = new Set<PaymentClaim>();

  return (id, customerId, credit) => {
    const { amountPaise, date, mode } = credit;
    const fields = { id, customerId, amountPaise, date, mode };
    const payment = { ...fields, referenceKey: getReferenceKey(credit), reversalReason: null };
    const equalPayments =
      paymentsByDay.get(getDayKey(payment))?.slice(0, MAX_DISTINCT_PAYMENT_COUNT) ?? [];
    paymentsByDay.set(getDayKey(payment), [...equalPayments, payment]);
    const claims = claimsByCustomerId.get(customerId)?.filter((row) => !settledClaims.has(row));
    const claim = findClaim(claims ?? [], credit);
    if (claim) settledClaims.add(claim);
    return {
      ...fields,
      reference: getReference(credit),
      claimId: claim?.id,
      distinctFromIds: equalPayments
        .filter((other) => isPossibleDuplicate(other, payment))
        .map((other) => other.id),
    };
  };
}

function buildLink(match: CreditMatch, paymentId: string, isConfirmed: boolean): CreditLink {
  const { credit, creditHash, evidence } = match;
  const { payerHash } = evidence;
  return { paymentId, creditHash, keyKind: credit.keyKind, payerHash, isConfirmed };
}

/** Plans the certain credits and the chosen ones. */
export function planImport(
  statement: MatchedStatement,
  choices: readonly Choice[],
  importId: string,
): ImportPlan {
  const { storedRows, pool, matches } = statement;
  const choicesByIndex = resolveChoices(choices, statement);
  const buildPayment = createPaymentBuilder(storedRows);
  const paymentsById = indexById(storedRows.payments);
  const plan: ImportPlan = {
    payments: [],
    links: [],
    ignoredHashes: new Set(),
    recordedCredits: [],
    openCount: 0,
  };

  for (const match of matches) {
    const { credit, creditHash, evidence, payment } = match;
    const choice = choicesByIndex.get(credit.index);
    const target = choice?.target ?? match.customerId ?? 'skip';
    const paymentId = createUuidV5(creditHash, importId);

    if (paymentsById.has(paymentId)) {
      if (payment?.id === paymentId) plan.recordedCredits.push(credit);
    } else if (payment && match.isIdentical) {
      if (target !== 'skip' && target !== payment.customerId)
        throw new HttpError(409, 'FIGURES_CHANGED', `credit ${credit.index} is already recorded`);
    } else if (payment?.customerId === target && !choice?.isNew) {
      // Without a link, the payment could also account for an equal credit of a later statement.
      plan.links.push(buildLink(match, payment.id, false));
    } else if (target === 'ignore') {
      if (evidence.payerHash) plan.ignoredHashes.add(evidence.payerHash);
      if (!canIgnorePayer(evidence)) plan.ignoredHashes.add(creditHash);
    } else if (target === 'skip') {
      if (match.status !== 'not_customer') plan.openCount += 1;
    } else {
      const similarPayment = choice?.isNew ? null : pool.takeSimilar(credit, target);
      const isConfirmed = choice !== undefined || isConfirmedByCode(evidence, target);
      plan.links.push(buildLink(match, similarPayment?.id ?? paymentId, isConfirmed));
      if (similarPayment) continue;
      plan.payments.push(buildPayment(paymentId, target, credit));
      plan.recordedCredits.push(credit);
    }
  }
  return plan;
}
