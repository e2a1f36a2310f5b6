import { v5 as createUuidV5 } from 'uuid';

import { groupBy } from '../../../domain/collections.ts';
import { toMatchKey } from '../cells/matchKey.ts';
import type { CustomerValues } from '../cells/rowSchemas.ts';
import { reportError, reportWarning } from '../tables/diagnostics.ts';
import type { ParsedRow } from '../tables/parseRows.ts';
import type { CustomerPlanContext } from './context.ts';

type CustomerRow = ParsedRow<CustomerValues>;

export interface CustomerRows {
  id: string;
  rows: [CustomerRow, ...CustomerRow[]];
}

/** A phone alone identifies nobody, because two households may share it. A blank part is ''. */
type Identity = [name: string, phone: string, address: string];

const WILDCARD = '*';

function buildIdentity(name: string, phone?: string | null, address = ''): Identity {
  return [toMatchKey(name), phone ?? '', toMatchKey(address)];
}

function getRowIdentity({ values }: CustomerRow): Identity {
  return buildIdentity(values.name, values.phone, values.address);
}

function haveDifferentCodes(
  { values: first }: CustomerRow,
  { values: second }: CustomerRow,
): boolean {
  return Boolean(
    first.customerCode && second.customerCode && first.customerCode !== second.customerCode,
  );
}

function combineKeys(name: string, phones: string[], addresses: string[]): string[] {
  return phones.flatMap((phone) => addresses.map((address) => [name, phone, address].join()));
}

// Two identities are similar when they differ only where one is blank. That holds exactly when an
// index key of one equals a lookup key of the other, which avoids comparing every pair.

function listIndexKeys([name, phone, address]: Identity): string[] {
  return combineKeys(name, [phone, WILDCARD], [address, WILDCARD]);
}

function listLookupKeys([name, phone, address]: Identity): string[] {
  return combineKeys(name, phone ? [phone, ''] : [WILDCARD], address ? [address, ''] : [WILDCARD]);
}

/**
 * Groups rows by name, phone, address and customer code, and leaves out the customers that exist.
 * A row that may or may not be the same person as another is an error.
 */
export function groupNewCustomers(
  { businessId, customers, diagnostics }: CustomerPlanContext,
  rows: readonly CustomerRow[],
): CustomerRows[] {
  const storedIdentities = customers.map(({ name, phone, addressLine }) =>
    buildIdentity(name, phone, addressLine),
  );
  const storedKeys = new Set(storedIdentities.flatMap(listIndexKeys));
  const storedIds = new Set(customers.map((customer) => customer.id));
  const rowsByKey = groupBy(rows, (row) =>
    [...getRowIdentity(row), row.values.customerCode].join(),
  );

  const earlierRowsByKey = new Map<string, CustomerRow>();
  const newCustomers: CustomerRows[] = [];
  for (const [key, customerRows] of rowsByKey) {
    const [firstRow] = customerRows;
    const identity = getRowIdentity(firstRow);
    // The id is derived from the file, so a second import finds a customer who was edited since.
    const id = createUuidV5(`customer:${key}`, businessId);
    if (storedIds.has(id) || storedKeys.has(identity.join())) {
      for (const row of customerRows) reportWarning(diagnostics, 'CUSTOMER_EXISTS', row);
      continue;
    }

    const lookupKeys = listLookupKeys(identity);
    const similarRow = lookupKeys.map((lookupKey) => earlierRowsByKey.get(lookupKey)).find(Boolean);
    if (lookupKeys.some((lookupKey) => storedKeys.has(lookupKey))) {
      reportError(diagnostics, 'CUSTOMER_MAY_EXIST', firstRow, 'name');
    } else if (similarRow && !haveDifferentCodes(similarRow, firstRow)) {
      reportError(diagnostics, 'CUSTOMER_AMBIGUOUS', firstRow, 'name', similarRow);
    }
    for (const indexKey of listIndexKeys(identity)) earlierRowsByKey.set(indexKey, firstRow);
    newCustomers.push({ id, rows: customerRows });
  }
  return newCustomers;
}
