import type { Customer } from '@domain/customer';
import type { Contact } from '@domain/search/customerIdentity';

import { findSimilarCustomer, hasBuildings } from '../../db/queries/customerEditor';
import { useLocalQuery } from '../useLocalQuery';
import { useWorkspace } from '../useRuntime';

export function useFindSimilarCustomer(): (contact: Contact) => Promise<Customer | undefined> {
  const { database } = useWorkspace();
  return (contact) => database.read((reader) => findSimilarCustomer(reader, contact));
}

/** Whether any customer has a building or a flat. */
export function useHasBuildings(): boolean {
  return useLocalQuery(['hasBuildings'], hasBuildings, { tables: ['customers'] }).data ?? false;
}
