import type { Reader } from '../database';
import { selectColumns } from '../rows';

export async function hasBillingCycles(reader: Reader): Promise<boolean> {
  const rows = await selectColumns(
    reader,
    'customers',
    ['id'],
    "WHERE billingCycle <> 'monthly' LIMIT 1",
  );
  return rows.length > 0;
}
