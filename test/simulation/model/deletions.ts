import { deactivateCustomer } from './scheduleEdits';
import { getEntry, type Model } from './state';

// A deleted customer returns for a write that names one of their rows.

export function removeCustomer(model: Model, customerId: string, date: string): void {
  const isOwn = (row: { customerId: string }): boolean => row.customerId === customerId;
  const lines = [...model.lines].filter(([, line]) => isOwn(line));
  const hasCash = [...model.entries.values()].some((entry) => isOwn(entry) && entry.cash);
  if (hasCash || lines.some(([, line]) => line.outcome.status !== 'pending'))
    throw new Error(`customerId ${customerId} has cash or a marked line, and cannot be deleted`);
  const subscriptions = [...model.subscriptions.values()].filter(isOwn);
  const customer = getEntry(model.customers, customerId);
  model.deletedCustomers.set(customerId, { customer, subscriptions, lines, date });
  model.customers.delete(customerId);
  model.deactivatedDates.delete(customerId);
  for (const { id } of subscriptions) model.subscriptions.delete(id);
  for (const [key] of lines) model.lines.delete(key);
}

/** Their deliveries stop at once. `removeCustomer` follows unless they turn out to be in use. */
export function requestDeletion(model: Model, customerId: string, date: string): void {
  deactivateCustomer(model, customerId, date);
  model.deletionRequestDates.set(customerId, date);
}

function restoreCustomer(model: Model, customerId: string): void {
  const { customer, subscriptions, lines, date } = getEntry(model.deletedCustomers, customerId);
  model.deletedCustomers.delete(customerId);
  model.customers.set(customerId, customer);
  for (const subscription of subscriptions) model.subscriptions.set(subscription.id, subscription);
  for (const [key, line] of lines) model.lines.set(key, line);
  requestDeletion(model, customerId, date);
}

/** Restores the customers who have a row whose id is in `payloadText`. */
export function restoreNamedCustomers(model: Model, payloadText: string): void {
  const pausedIds = [...model.pauses]
    .filter(([id]) => payloadText.includes(id))
    .map(([, pause]) => pause.subscriptionId);
  const customerIds = [...model.deletedCustomers]
    .filter(
      ([customerId, { subscriptions }]) =>
        payloadText.includes(customerId) ||
        subscriptions.some(({ id }) => payloadText.includes(id) || pausedIds.includes(id)),
    )
    .map(([customerId]) => customerId);
  for (const id of customerIds) restoreCustomer(model, id);
}
