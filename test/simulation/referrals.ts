// The model takes from the server which entry goes to Needs review, and which deletion is refused.
import { BALANCE_REASONS } from '@domain/enums';

import type { StoredReviewItem } from '../../backend/test/support/simulationDatabase';
import { removeCustomer, restoreNamedCustomers } from './model/deletions';
import { updateLines } from './model/rounds';
import type { Simulation } from './types';

/** A competing entry can move a return or a refund out of the books. Accepting it puts it back. */
export function removeDisplacedEntries(
  { model, intents, recordEvent }: Simulation,
  items: readonly StoredReviewItem[],
): void {
  for (const { clientId, status, reason, change } of items) {
    if (change.entity !== 'returnableTxn' && change.entity !== 'depositEntry') continue;
    const { id } = change.payload;
    const entry = model.entries.get(id);
    const isWaiting = status === 'pending' && BALANCE_REASONS.some((code) => code === reason);
    if (!isWaiting || !entry || !clientId) continue;
    recordEvent('entry displaced', id);
    model.entries.delete(id);
    intents.set(clientId, ({ entries }) => entries.set(id, entry));
  }
}

/** Runs `applyItems` with the deleted customers whom `items` name. */
export async function runWithRestoredCustomers(
  { model, backend, recordEvent }: Simulation,
  items: readonly unknown[],
  applyItems: () => void,
): Promise<void> {
  const customerIds = restoreNamedCustomers(model, JSON.stringify(items));
  if (customerIds.length > 0) updateLines(model);
  applyItems();
  for (const id of customerIds) {
    if (await backend.database.hasCustomer(id)) recordEvent('customer restored', id);
    else if (model.customers.has(id)) removeCustomer(model, id);
  }
}
