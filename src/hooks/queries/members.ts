import type { Member } from '@domain/member';
import type { UseQueryResult } from '@tanstack/react-query';

import { selectRows } from '../../db/rows';
import { useLocalQuery } from '../useLocalQuery';

/** The members on the phone. Staff hold only their own row. */
export function useStoredMembers(): UseQueryResult<Member[]> {
  return useLocalQuery(['storedMembers'], (reader) => selectRows(reader, 'members'), {
    tables: ['members'],
  });
}
