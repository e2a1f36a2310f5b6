import { v5 as createUuidV5 } from 'uuid';

import type { CustomerValues } from '../cells/rowSchemas.ts';
import { buildError } from '../tables/diagnostics.ts';
import type { ParsedRow } from '../tables/parseRows.ts';
import { askQuestion, toOptions } from '../tables/questions.ts';
import type { CustomerPlanContext } from './context.ts';
import {
  buildIdentity,
  describeContact,
  getIdentityKey,
  isFullName,
  pickContactChanges,
  type Contact,
  type Identity,
} from '../../../../domain/search/customerIdentity.ts';

type CustomerRow = ParsedRow<CustomerValues>;

export interface CustomerRows {
  id: string;
  contact: Contact;
  identity: Identity;
  rows: [CustomerRow, ...CustomerRow[]];
}

const WILDCARD = '*';

function combineKeys(name: string, phones: string[], addresses: string[]): string[] {
  return phones.flatMap((phone) => addresses.map((address) => [name, phone, address].join()));
}

// Two rows are similar when they differ only where one is blank. That holds exactly when an
// index key of one equals a lookup key of the other, which avoids comparing every pair.

function listIndexKeys({ name, phone, address }: Identity): string[] {
  return combineKeys(name, [phone, WILDCARD], [address, WILDCARD]);
}

function listLookupKeys({ name, phone, address }: Identity): string[] {
  return combineKeys(name, phone ? [phone, ''] : [WILDCARD], address ? [address, ''] : [WILDCARD]);
}

function toContact({ name, phone, address = '', building, wing, flat }: CustomerValues): Contact {
  return {
    name,
    phone: phone?.mobile ?? null,
    addressLine: address,
    building: [building, wing].filter(Boolean).join(' ') || null,
    flat: flat ?? null,
  };
}

function createGroup(businessId: string, row: CustomerRow): CustomerRows {
  const contact = toContact(row.values);
  const identity = buildIdentity(contact);
  // The id is derived from the file, so a second import finds a customer who was edited since.
  const key = [getIdentityKey(identity), row.values.customerCode].join();
  return { id: createUuidV5(`customer:${key}`, businessId), contact, identity, rows: [row] };
}

/** `later` has one row, which equals or is similar to the rows of `earlier`. */
function isSameCustomer(
  { diagnostics }: CustomerPlanContext,
  earlier: CustomerRows,
  later: CustomerRows,
): boolean {
  const [row] = later.rows;
  const [earlierRow] = earlier.rows;
  const { customerCode } = row.values;
  const isEqual = getIdentityKey(earlier.identity) === getIdentityKey(later.identity);
  if (customerCode && earlierRow.values.customerCode)
    return customerCode === earlierRow.values.customerCode;
  if (isEqual && (later.identity.phone || later.identity.address)) return true;

  const answer = askQuestion(
    diagnostics,
    {
      kind: 'sameCustomer',
      key: row.rowNumber,
      row: row.rowNumber,
      subject: describeContact(later.contact),
      detail: String(earlierRow.rowNumber),
      options: toOptions(['same', 'different']),
      suggestion: isEqual && isFullName(later.contact.name) ? 'same' : null,
    },
    buildError('CUSTOMER_AMBIGUOUS', row, 'name', earlierRow),
  );
  return answer === 'same';
}

/** Groups rows by name, phone, address and customer code, and asks where those are not enough. */
export function groupCustomers(
  context: CustomerPlanContext,
  rows: readonly CustomerRow[],
): CustomerRows[] {
  const groups: CustomerRows[] = [];
  const latestGroupsByKey = new Map<string, CustomerRows>();
  const groupsByRowNumber = new Map<number, CustomerRows>();

  function addRow(row: CustomerRow): CustomerRows {
    const candidate = createGroup(context.businessId, row);
    const namesake = latestGroupsByKey.get(candidate.id);
    const earlier =
      namesake ??
      listLookupKeys(candidate.identity)
        .map((key) => latestGroupsByKey.get(key))
        .find(Boolean);
    if (earlier && isSameCustomer(context, earlier, candidate)) {
      earlier.rows.push(row);
      earlier.contact = {
        ...earlier.contact,
        ...pickContactChanges(candidate.contact, earlier.contact),
      };
      earlier.identity = buildIdentity(earlier.contact);
      return earlier;
    }
    const group = namesake
      ? { ...candidate, id: createUuidV5('namesake', namesake.id) }
      : candidate;
    for (const key of [candidate.id, ...listIndexKeys(group.identity)])
      latestGroupsByKey.set(key, group);
    groups.push(group);
    return group;
  }

  for (const row of rows) {
    // A sheet row with several quantity columns arrives as several rows.
    const group = groupsByRowNumber.get(row.rowNumber);
    if (group) group.rows.push(row);
    else groupsByRowNumber.set(row.rowNumber, addRow(row));
  }
  return groups;
}
