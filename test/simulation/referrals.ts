// The model takes from the server which entry goes to Needs review, and which deleted customer stays.
import { BALANCE_REASONS } from '@domain/enums';

import type { StoredReviewItem } from '../../backend/test/support/simulationDatabase';
import { removeCustomer } from './model/deletions';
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

export async function finishDeletions({ model, backend, recordEvent }: Simulation): Promise<void> {
  for (const [id, date] of model.deletionRequestDates) {
    if (await backend.database.hasCustomer(id)) recordEvent('deleted customer kept', id);
    else removeCustomer(model, id, date);
  }
  model.deletionRequestDates.clear();
}
