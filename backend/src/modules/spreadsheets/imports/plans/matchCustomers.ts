import { groupBy } from '../../../../domain/collections.ts';
import type { Customer } from '../../../../domain/customer.ts';
import { hasFields } from '../../../../domain/writes.ts';
import { buildError } from '../tables/diagnostics.ts';
import { askQuestion, toOptions } from '../tables/questions.ts';
import type { CustomerPlanContext } from './context.ts';
import type { CustomerRows } from './groupCustomers.ts';
import {
  buildIdentity,
  compareIdentities,
  describeContact,
  getIdentityKey,
  pickContactChanges,
  type Contact,
  type Identity,
} from '../../../../domain/search/customerIdentity.ts';

export interface CustomerMatch {
  stored: Customer;
  contactChanges: Partial<Contact>;
  /** The rows may describe someone other than `stored`, so nothing is added from them. */
  isUncertain: boolean;
}

interface StoredEntry {
  stored: Customer;
  identity: Identity;
}

/** Keeps matching linear where many customers share a key. */
const MAX_CANDIDATES_PER_KEY = 30;
const NAME_END_LENGTH = 3;

/** Customers that are the same or similar share a key. One slip leaves one end of a name intact. */
function listCandidateKeys({ name, phone, address }: Identity): string[] {
  return [
    `name:${name}`,
    `nameAndPhone:${name},${phone}`,
    `nameAndAddress:${name},${address}`,
    `nameStart:${name.slice(0, NAME_END_LENGTH)},${phone},${address}`,
    `nameEnd:${name.slice(-NAME_END_LENGTH)},${phone},${address}`,
    ...(address ? [`address:${address}`] : []),
    ...(phone ? [`phone:${phone}`, `phoneAndAddress:${phone},${address}`] : []),
  ];
}

function askMatch(
  { diagnostics }: CustomerPlanContext,
  { contact, rows: [row] }: CustomerRows,
  stored: Customer,
  isObvious: boolean,
): CustomerMatch | null {
  const contactChanges = pickContactChanges(contact, stored);
  const hasChanges = hasFields(contactChanges);
  if (isObvious && !hasChanges) return { stored, contactChanges, isUncertain: false };
  const answer = askQuestion(
    diagnostics,
    {
      kind: 'storedCustomer',
      key: row.rowNumber,
      row: row.rowNumber,
      subject: describeContact(contact),
      detail: describeContact(stored),
      options: toOptions(hasChanges ? ['same', 'keep', 'different'] : ['same', 'different']),
      suggestion: isObvious ? 'same' : null,
    },
    buildError('CUSTOMER_MAY_EXIST', row, 'name'),
  );
  if (answer === 'different') return null;
  return {
    stored,
    contactChanges: answer === 'same' ? contactChanges : {},
    isUncertain: answer === null,
  };
}

/** With the same due, one agreeing part is enough to ask. */
function repeatsDue({ identity, rows }: CustomerRows, entry: StoredEntry): boolean {
  const { balancePaise } = entry.stored;
  return (
    balancePaise !== 0 &&
    rows.some(({ values }) => values.openingDue === balancePaise) &&
    (['name', 'phone', 'address'] as const).some(
      (part) => identity[part] !== '' && identity[part] === entry.identity[part],
    )
  );
}

function matchCandidates(
  context: CustomerPlanContext,
  group: CustomerRows,
  candidates: readonly StoredEntry[],
): CustomerMatch | null {
  const entriesByResult = groupBy(candidates, ({ identity }) =>
    compareIdentities(group.identity, identity),
  );
  const sameEntries = entriesByResult.get('same');
  const entry =
    (sameEntries ?? entriesByResult.get('similar'))?.[0] ??
    candidates.find((candidate) => repeatsDue(group, candidate));
  return entry ? askMatch(context, group, entry.stored, sameEntries?.length === 1) : null;
}

/** Finds the stored customer of each group that has one. A stored customer matches one group at most. */
export function matchCustomers(
  context: CustomerPlanContext,
  groups: readonly CustomerRows[],
): Map<CustomerRows, CustomerMatch> {
  const entries = context.customers.map((stored) => ({
    stored,
    identity: buildIdentity(stored),
  }));
  const unmatchedById = new Map(entries.map((entry) => [entry.stored.id, entry]));
  const isUnmatched = ({ stored }: StoredEntry): boolean => unmatchedById.has(stored.id);
  const matches = new Map<CustomerRows, CustomerMatch>();

  function runPass(findMatch: (group: CustomerRows) => CustomerMatch | null | undefined): void {
    for (const group of groups) {
      const match = unmatchedById.size > 0 && !matches.has(group) && findMatch(group);
      if (!match) continue;
      matches.set(group, match);
      unmatchedById.delete(match.stored.id);
    }
  }

  runPass(({ id }) => {
    const stored = unmatchedById.get(id)?.stored;
    return stored && { stored, contactChanges: {}, isUncertain: false };
  });

  const entriesByIdentity = groupBy(entries.filter(isUnmatched), ({ identity }) =>
    getIdentityKey(identity),
  );
  runPass(({ identity }) => {
    const equalEntries = entriesByIdentity.get(getIdentityKey(identity)) ?? [];
    const stored = equalEntries.find(isUnmatched)?.stored;
    return stored && { stored, contactChanges: {}, isUncertain: equalEntries.length > 1 };
  });

  const keyedEntries = [...unmatchedById.values()].map((entry) =>
    listCandidateKeys(entry.identity).map((key) => ({ key, entry })),
  );
  const candidatesByKey = groupBy(keyedEntries.flat(), ({ key }) => key);
  const listCandidates = ({ identity }: CustomerRows): StoredEntry[] => {
    const keyed = listCandidateKeys(identity).flatMap(
      (key) => candidatesByKey.get(key)?.slice(0, MAX_CANDIDATES_PER_KEY) ?? [],
    );
    return [...new Set(keyed.map(({ entry }) => entry))].filter(isUnmatched);
  };
  // A row that agrees on two parts takes its customer before a row that is only similar can.
  const askedGroups = new Set<CustomerRows>();
  runPass((group) => {
    const candidates = listCandidates(group).filter(
      ({ identity }) => compareIdentities(group.identity, identity) === 'same',
    );
    if (candidates.length > 0) askedGroups.add(group);
    return matchCandidates(context, group, candidates);
  });
  runPass((group) =>
    askedGroups.has(group) ? null : matchCandidates(context, group, listCandidates(group)),
  );
  return matches;
}
