import { addDays, getDate, isInRange } from './calendar';
import { deactivateProduct } from './scheduleEdits';
import { getEntry, type Model } from './state';

// A deleted customer returns for a write that names one of their rows.

export function removeCustomer(model: Model, customerId: string): void {
  const isOwn = (row: { customerId: string }): boolean => row.customerId === customerId;
  const lines = [...model.lines].filter(([, line]) => isOwn(line));
  const hasCash = [...model.entries.values()].some((entry) => isOwn(entry) && entry.cash);
  if (hasCash || lines.some(([, line]) => line.outcome.status !== 'pending'))
    throw new Error(`customerId ${customerId} has cash or a marked line, and cannot be deleted`);
  const subscriptions = [...model.subscriptions.values()].filter(isOwn);
  const customer = getEntry(model.customers, customerId);
  model.deletedCustomers.set(customerId, {
    customer,
    subscriptions,
    lines,
    date: getDate(model.now),
  });
  model.customers.delete(customerId);
  for (const { id } of subscriptions) model.subscriptions.delete(id);
  for (const [key] of lines) model.lines.delete(key);
}

/** Nothing is due on the days on which they were deleted, nor of a product deactivated meanwhile. */
function restoreCustomer(model: Model, customerId: string): void {
  const { customer, subscriptions, lines, date } = getEntry(model.deletedCustomers, customerId);
  const range = { fromDate: date, toDate: addDays(getDate(model.now), -1) };
  const ownRows = {
    subscriptions: new Map(subscriptions.map((subscription) => [subscription.id, subscription])),
    lines: new Map(lines),
  };
  for (const [id, deactivatedDate] of model.deactivatedDates) {
    if (model.products.has(id)) deactivateProduct({ ...model, ...ownRows }, id, deactivatedDate);
  }
  model.deletedCustomers.delete(customerId);
  model.customers.set(customerId, customer);
  for (const [subscriptionId, subscription] of ownRows.subscriptions) {
    model.subscriptions.set(subscriptionId, subscription);
    model.pauses.set(`${subscriptionId} deleted ${date}`, { ...range, subscriptionId });
  }
  for (const [key, line] of lines) {
    if (isInRange(line.date, range)) line.scheduled.quantity = 0;
    model.lines.set(key, line);
  }
}

/** Restores the customers who have a row whose id is in `payloadText`, and returns their ids. */
export function restoreNamedCustomers(model: Model, payloadText: string): string[] {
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
  return customerIds;
}
