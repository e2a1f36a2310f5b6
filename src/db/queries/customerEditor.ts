import type { Customer } from '@domain/customer';
import { buildIdentity, compareIdentities, type Contact } from '@domain/search/customerIdentity';

import type { Reader } from '../database';
import { selectColumns, selectRows } from '../rows';

export async function findSimilarCustomer(
  reader: Reader,
  contact: Contact,
): Promise<Customer | undefined> {
  const candidates = await selectRows(
    reader,
    'customers',
    "WHERE phone = ? OR replace(name, ' ', '') = replace(?, ' ', '') COLLATE NOCASE",
    [contact.phone, contact.name],
  );
  const identity = buildIdentity(contact);
  return candidates.find(
    (customer) => compareIdentities(identity, buildIdentity(customer)) !== 'different',
  );
}

export async function hasBuildings(reader: Reader): Promise<boolean> {
  const rows = await selectColumns(
    reader,
    'customers',
    ['id'],
    'WHERE coalesce(building, flat) IS NOT NULL LIMIT 1',
  );
  return rows.length > 0;
}
