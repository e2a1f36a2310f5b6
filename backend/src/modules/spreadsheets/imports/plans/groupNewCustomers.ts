import { v5 as createUuidV5 } from 'uuid';

import { groupBy } from '../../../../domain/collections.ts';
import { toMatchKey } from '../cells/matchKey.ts';
import type { CustomerValues } from '../cells/rowSchemas.ts';
import { mapInSlices } from '../../shared/mapInSlices.ts';
import { type Diagnostics, reportError, reportWarning } from '../tables/diagnostics.ts';
import type { ParsedRow } from '../tables/parseRows.ts';
import type { CustomerPlanContext } from './context.ts';

type CustomerRow = ParsedRow<CustomerValues>;

export interface CustomerRows {
  id: string;
  identity: Identity;
  rows: [CustomerRow, ...CustomerRow[]];
}

/** A phone alone identifies nobody, because two households may share it. A blank part is ''. */
type Identity = [name: string, phone: string, address: string];

const WILDCARD = '*';

function buildIdentity(name: string, phone?: string | null, address = ''): Identity {
  return [toMatchKey(name), phone ?? '', toMatchKey(address)];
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

/** Reports each group that may or may not be a stored customer, or an earlier one in the file. */
async function checkSimilarCustomers(
  diagnostics: Diagnostics,
  groups: readonly CustomerRows[],
  storedKeys: ReadonlySet<string>,
): Promise<void> {
  const earlierRowsByKey = new Map<string, CustomerRow>();
  await mapInSlices(groups, ({ identity, rows: [row] }) => {
    const lookupKeys = listLookupKeys(identity);
    const similarRow = lookupKeys.map((key) => earlierRowsByKey.get(key)).find(Boolean);
    if (lookupKeys.some((key) => storedKeys.has(key))) {
      reportError(diagnostics, 'CUSTOMER_MAY_EXIST', row, 'name');
    } else if (similarRow && !haveDifferentCodes(similarRow, row)) {
      reportError(diagnostics, 'CUSTOMER_AMBIGUOUS', row, 'name', similarRow);
    }
    for (const key of listIndexKeys(identity)) earlierRowsByKey.set(key, row);
  });
}

async function groupRows(
  businessId: string,
  rows: readonly CustomerRow[],
): Promise<CustomerRows[]> {
  const entries = await mapInSlices(rows, (row) => {
    const { name, phone, address, customerCode } = row.values;
    const identity = buildIdentity(name, phone, address);
    return { row, identity, key: [...identity, customerCode].join() };
  });
  return mapInSlices(
    groupBy(entries, (entry) => entry.key),
    ([key, [first, ...others]]) => ({
      // The id is derived from the file, so a second import finds a customer who was edited since.
      id: createUuidV5(`customer:${key}`, businessId),
      identity: first.identity,
      rows: [first.row, ...others.map((entry) => entry.row)],
    }),
  );
}

/** Groups rows by name, phone, address and customer code, and leaves out the stored customers. */
export async function groupNewCustomers(
  { businessId, customers, diagnostics }: CustomerPlanContext,
  rows: readonly CustomerRow[],
): Promise<CustomerRows[]> {
  const keyLists = await mapInSlices(customers, ({ name, phone, addressLine }) =>
    listIndexKeys(buildIdentity(name, phone, addressLine)),
  );
  const storedKeys = new Set(keyLists.flat());
  const storedIds = new Set(customers.map((customer) => customer.id));
  const isStored = ({ id, identity }: CustomerRows): boolean =>
    storedIds.has(id) || storedKeys.has(identity.join());

  const groups = await groupRows(businessId, rows);
  for (const row of groups.filter(isStored).flatMap((group) => group.rows)) {
    reportWarning(diagnostics, 'CUSTOMER_EXISTS', row);
  }
  const newGroups = groups.filter((group) => !isStored(group));
  await checkSimilarCustomers(diagnostics, newGroups, storedKeys);
  return newGroups;
}
