import type { Customer } from '@domain/rows';

import type { Reader } from '../database';
import { selectRows } from '../rows';

/** Largest balance first. Includes inactive customers, whose dues remain. */
export function listCustomersWithDues(reader: Reader): Promise<Customer[]> {
  return selectRows(reader, 'customers', 'WHERE balancePaise > 0 ORDER BY balancePaise DESC, name');
}
