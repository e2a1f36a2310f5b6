import { groupBy } from '@domain/collections';
import { MAX_CHOICE_COUNT, MIN_ID_PREFIX_LENGTH, type CreditStatus } from '@domain/statements';

import type { StatementCredit } from '../../hooks/queries/statements';

export type Choice = 'skip' | 'ignore' | { customerId: string; isNew?: boolean };

/** By credit index. */
export type Choices = ReadonlyMap<number, Choice>;

export const CREDIT_GROUPS = ['check', 'matched', 'other'] as const;
export type CreditGroup = (typeof CREDIT_GROUPS)[number];

/** A choice does not change a credit's group, so no card moves under the finger. */
export const GROUP_BY_STATUS: Record<CreditStatus, CreditGroup> = {
  suggested: 'check',
  unknown: 'check',
  certain: 'matched',
  already_recorded: 'other',
  not_customer: 'other',
};

/** What saving does with a credit. */
export interface Outcome {
  customerId: string | null;
  /** The stored payment that the credit counts as, though no reference proves it. */
  similarPayment?: StatementCredit['similarPayments'][number];
  isNewPayment: boolean;
  isIgnored: boolean;
}

/** A reference or an earlier import proves that the credit is recorded, so it takes no choice. */
export function isLocked({ status, similarPayments }: StatementCredit): boolean {
  return status === 'already_recorded' && similarPayments.length === 0;
}

export function getOutcome(credit: StatementCredit, choice: Choice | undefined): Outcome {
  if (isLocked(credit))
    return { customerId: credit.customerId, isNewPayment: false, isIgnored: false };
  if (typeof choice === 'string')
    return { customerId: null, isNewPayment: false, isIgnored: choice === 'ignore' };
  const customerId = choice?.customerId ?? credit.customerId;
  const similarPayment = choice?.isNew
    ? undefined
    : credit.similarPayments.find((payment) => payment.customerId === customerId);
  return {
    customerId,
    similarPayment,
    isNewPayment: customerId !== null && !similarPayment,
    isIgnored: !choice && credit.status === 'not_customer',
  };
}

/** Drops new entries past the number that one request takes. */
export function addChoices(choices: Choices, entries: readonly [number, Choice][]): Choices {
  return new Map([...new Map([...choices, ...entries])].slice(0, MAX_CHOICE_COUNT));
}

/** The first suggestion of each likely credit that has no choice yet. */
export function listLikelyChoices(
  credits: readonly StatementCredit[],
  choices: Choices,
): [number, Choice][] {
  return credits.flatMap(({ index, isLikely, suggestions: [first] }) =>
    isLikely && first && !choices.has(index) ? [[index, { customerId: first.customerId }]] : [],
  );
}

/** Shortens each customer id to its prefix where that is unique, since choices travel in the URL. */
export function formatChoices(
  credits: readonly StatementCredit[],
  choices: Choices,
  customerIds: readonly string[],
): string {
  const getPrefix = (id: string): string => id.slice(0, MIN_ID_PREFIX_LENGTH);
  const idsByPrefix = groupBy(customerIds, getPrefix);
  return credits
    .flatMap((credit) => {
      const choice = choices.get(credit.index);
      if (!choice || isLocked(credit)) return [];
      if (typeof choice === 'string') return `${credit.index}:${choice}`;
      const prefix = getPrefix(choice.customerId);
      const id = idsByPrefix.get(prefix)?.length === 1 ? prefix : choice.customerId;
      return `${credit.index}:${id}${choice.isNew ? ':new' : ''}`;
    })
    .join(',');
}
