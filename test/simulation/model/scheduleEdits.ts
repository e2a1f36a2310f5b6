import {
  addDays,
  findValueOn,
  getLatestDate,
  listEntries,
  MIN_DATE,
  type DateRange,
} from './calendar';
import { recordEdit, recordFieldEdits } from './editOrder';
import { getRouteIdOn, getTermsOn } from './schedule';
import { getEntry, type Line, type Model, type Subscription, type Terms } from './state';

// What people do to routes and subscriptions. Pauses and holidays are stored as they are entered.

type SubscriptionFields = Omit<Subscription, 'changes' | 'closedDate'>;

export function addRoute(model: Model, id: string, isAssumed: boolean, date: string): void {
  model.routes.set(id, { isAssumed: new Map([[date, isAssumed]]), deletedDate: null });
}

export function setRouteAssumed(model: Model, id: string, isAssumed: boolean, date: string): void {
  if (!recordEdit(model, `${id} assumed ${date}`)) return;
  const route = getEntry(model.routes, id);
  if (isAssumed !== findValueOn(route.isAssumed, date)) route.isAssumed.set(date, isAssumed);
}

export function addCustomer(model: Model, id: string, routeId: string | null): void {
  const hasRoute = routeId !== null && getEntry(model.routes, routeId).deletedDate === null;
  const routeIds = new Map([[MIN_DATE, hasRoute ? routeId : null]]);
  model.customers.set(id, { routeIds, monthlyChargePaise: 0, billingCycle: 'monthly' });
}

export function moveCustomer(model: Model, id: string, routeId: string | null, date: string): void {
  if (!recordEdit(model, `${id} route ${date}`)) return;
  if (routeId === getRouteIdOn(model, id, date)) return;
  getEntry(model.customers, id).routeIds.set(date, routeId);
}

export function addSubscription(model: Model, fields: SubscriptionFields): void {
  model.subscriptions.set(fields.id, { ...fields, changes: new Map(), closedDate: null });
}

/** A new start date states that those days were due, even on a closed account. */
export function editSubscription(
  model: Model,
  id: string,
  fields: Partial<SubscriptionFields>,
): void {
  const subscription = getEntry(model.subscriptions, id);
  const { startDate } = subscription;
  Object.assign(subscription, recordFieldEdits(model, id, fields));
  if (subscription.startDate !== startDate) subscription.closedDate = null;
}

/** A pattern's days belong to the term `pattern`. */
function getTermName(field: string): string {
  return ['productId', 'quantity', 'shift'].includes(field) ? field : 'pattern';
}

function setTerms(model: Model, id: string, date: string, terms: Partial<Terms>): void {
  const { changes } = getEntry(model.subscriptions, id);
  changes.set(date, { ...changes.get(date), ...terms });
}

export function changeTerms(model: Model, id: string, date: string, terms: Partial<Terms>): void {
  const entries = Object.entries(terms).filter(([field]) =>
    recordEdit(model, `${id} ${date} ${getTermName(field)}`),
  );
  if (entries.length > 0) setTerms(model, id, date, Object.fromEntries(entries));
}

export function removeChange(model: Model, id: string, date: string): void {
  const { changes } = getEntry(model.subscriptions, id);
  const keptNames = ['productId', 'quantity', 'shift', 'pattern'].filter(
    (name) => !recordEdit(model, `${id} ${date} ${name}`),
  );
  const entries = Object.entries(changes.get(date) ?? {}).filter(([field]) =>
    keptNames.includes(getTermName(field)),
  );
  if (entries.length > 0) changes.set(date, Object.fromEntries(entries));
  else changes.delete(date);
}

/** The one-off orders from `fromDate` on that no person has marked. */
function listOpenOrders(model: Model, fromDate: string): Line[] {
  return [...model.lines.values()].filter(
    (line) =>
      line.subscriptionId === null &&
      line.date >= fromDate &&
      (line.isAssumed || line.outcome.status === 'pending'),
  );
}

/** Of two deactivations, the earlier counts. */
function recordDeactivation({ deactivatedDates }: Model, id: string, date: string): void {
  if (date <= (deactivatedDates.get(id) ?? date)) deactivatedDates.set(id, date);
}

export function deactivateCustomer(model: Model, customerId: string, date: string): void {
  recordDeactivation(model, customerId, date);
  for (const subscription of model.subscriptions.values()) {
    const endDate = addDays(getLatestDate(date, subscription.startDate), -1);
    const endsLater = subscription.endDate === null || subscription.endDate > endDate;
    if (subscription.customerId === customerId && endsLater) subscription.endDate = endDate;
  }
  for (const order of listOpenOrders(model, date)) {
    if (order.customerId === customerId) order.scheduled.quantity = 0;
  }
}

/** The periods from `date` on in which a subscription takes the product. */
function listProductPeriods(
  model: Model,
  productId: string,
  date: string,
): (DateRange & { subscription: Subscription })[] {
  return [...model.subscriptions.values()].flatMap((subscription) => {
    const { startDate, endDate, changes } = subscription;
    const firstDate = getLatestDate(date, startDate);
    const changeDates = listEntries(changes)
      .filter(([fromDate, terms]) => fromDate > firstDate && terms.productId)
      .map(([fromDate]) => fromDate);
    return [firstDate, ...changeDates]
      .filter((fromDate) => endDate === null || fromDate <= endDate)
      .map((fromDate, index, dates) => {
        const nextDate = dates[index + 1];
        return { subscription, fromDate, toDate: nextDate ? addDays(nextDate, -1) : endDate };
      })
      .filter(({ fromDate }) => getTermsOn(subscription, fromDate).productId === productId);
  });
}

/** A subscription ends, or is paused until its planned change to another product. */
export function deactivateProduct(model: Model, productId: string, date: string): void {
  recordDeactivation(model, productId, date);
  for (const { subscription, ...range } of listProductPeriods(model, productId, date)) {
    const { id: subscriptionId, endDate } = subscription;
    if (range.toDate === endDate) subscription.endDate = addDays(range.fromDate, -1);
    else model.pauses.set(`${subscriptionId} ${range.fromDate}`, { ...range, subscriptionId });
  }
  for (const { scheduled } of listOpenOrders(model, date)) {
    if (scheduled.productId === productId) scheduled.quantity = 0;
  }
}

/** `productId` takes over the subscriptions, pending orders, holidays and issues of `oldId` from `date`. */
export function transferSchedules(
  model: Model,
  oldId: string,
  productId: string,
  date: string,
): void {
  for (const { subscription, fromDate } of listProductPeriods(model, oldId, date)) {
    setTerms(model, subscription.id, fromDate, { productId });
  }
  for (const order of listOpenOrders(model, date)) {
    if (order.scheduled.productId !== oldId || order.isAssumed) continue;
    order.scheduled.productId = productId;
    order.salePricePaise = undefined;
  }
  for (const [id, holiday] of [...model.holidays]) {
    if (holiday.productId !== oldId || holiday.toDate < date) continue;
    model.holidays.set(`${id} ${productId}`, { ...holiday, productId });
  }
  for (const issueDate of getEntry(model.products, oldId).issueDates) {
    if (issueDate >= date) getEntry(model.products, productId).issueDates.add(issueDate);
  }
}
