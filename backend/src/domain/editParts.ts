// Splits an edit into the values that it sets, so that each value goes to the edit that was made last.
import type { Change } from './changes.ts';
import { getPriceVersionId, getProductIssueId, getSubscriptionVersionId } from './derivedIds.ts';
import type { Payload, SingleEntity } from './entities.ts';
import { SYNCED_ROW_SCHEMAS, type SyncedTable } from './syncProtocol.ts';
import { UNCHANGED_TERMS } from './terms.ts';

/** Payload fields that win or lose together. */
export interface EditPart {
  /** Name the values that `fields` set. */
  keys: string[];
  /** A later edit with one of these keys overrules the part. Defaults to `keys`. */
  conflictingKeys?: string[];
  fields: object;
}

/** `base` with the `fields` of only some `parts` is the payload of the edit without the others. */
export interface SplitEdit {
  base: object;
  parts: EditPart[];
}

type Splitter<Entity extends SingleEntity> = (payload: Payload<Entity>, today: string) => SplitEdit;

/** These keep a history by date, so only the edits of one `actionDate` conflict. */
const DATED_FIELDS = ['routeId', 'assumeDelivered'];

function getFieldKey(id: string, field: string, actionDate: string | undefined): string {
  return actionDate && DATED_FIELDS.includes(field)
    ? `${id}:${field}:${actionDate}`
    : `${id}:${field}`;
}

function getCostKey(productId: string, effectiveFrom: string): string {
  return `${productId}:cost:${effectiveFrom}`;
}

/** Two deactivations do not conflict: both apply, so that deliveries stop from the earlier date. */
function buildActivationPart(id: string, active: boolean): EditPart {
  return {
    keys: [`${id}:active:${active}`],
    conflictingKeys: [`${id}:active:${!active}`],
    fields: { active },
  };
}

/** Each column is a part. A deletion has none, because it wins in every order. */
function splitColumns(
  table: SyncedTable,
  payload: { id: string; isDeleted?: boolean },
  actionDate?: string,
): SplitEdit {
  if (payload.isDeleted) return { base: payload, parts: [] };
  const isColumn = (field: string): boolean =>
    field !== 'id' && field in SYNCED_ROW_SCHEMAS[table].shape;
  const entries = Object.entries(payload);
  return {
    base: Object.fromEntries(entries.filter(([field]) => !isColumn(field))),
    parts: entries
      .filter(([field]) => isColumn(field))
      .map(([field, value]) =>
        field === 'active'
          ? buildActivationPart(payload.id, value === true)
          : { keys: [getFieldKey(payload.id, field, actionDate)], fields: { [field]: value } },
      ),
  };
}

function buildSinglePartEdit(payload: object, ...keys: string[]): SplitEdit {
  return { base: {}, parts: [{ keys, fields: payload }] };
}

const splitCustomer: Splitter<'customer'> = ({ afterCustomerId, ...payload }, today) => {
  const { id, routeId, actionDate = today } = payload;
  const edit = splitColumns('customers', payload, actionDate);
  if (afterCustomerId === undefined) return edit;
  // A position that comes with a move is on the new route, so it loses with the move.
  const key = getFieldKey(id, routeId === undefined ? 'sequence' : 'routeId', actionDate);
  return { ...edit, parts: [...edit.parts, { keys: [key], fields: { afterCustomerId } }] };
};

const splitProduct: Splitter<'product'> = ({ pricePaise, costPaise, ...payload }, today) => {
  const { id: productId, actionDate = today } = payload;
  const { priceEffectiveFrom = actionDate, costEffectiveFrom = actionDate } = payload;
  const { base, parts } = splitColumns('products', payload);
  if (pricePaise !== undefined) {
    const price = { productId, customerId: null, effectiveFrom: priceEffectiveFrom };
    parts.push({ keys: [getPriceVersionId(price)], fields: { pricePaise } });
  }
  if (costPaise !== undefined)
    parts.push({ keys: [getCostKey(productId, costEffectiveFrom)], fields: { costPaise } });
  return { base, parts };
};

/** A move deletes the price of one date and sets that of another. */
const splitPriceVersion: Splitter<'priceVersion'> = (payload) => {
  const { previousEffectiveFrom = payload.effectiveFrom, ...price } = payload;
  const deletion = { ...price, effectiveFrom: previousEffectiveFrom, isDeleted: true };
  const isMove = previousEffectiveFrom !== price.effectiveFrom;
  const edits = price.isDeleted ? [deletion] : [...(isMove ? [deletion] : []), price];
  return {
    base: {},
    parts: edits.map((fields) => ({ keys: [getPriceVersionId(fields)], fields })),
  };
};

/** A deletion removes every term. */
const splitSubscriptionVersion: Splitter<'subscriptionVersion'> = (payload) => {
  const { subscriptionId, effectiveFrom, previousEffectiveFrom, isDeleted, ...terms } = payload;
  const { productId, quantity, shift, pattern, ...days } = isDeleted ? UNCHANGED_TERMS : terms;
  const id = getSubscriptionVersionId(subscriptionId, effectiveFrom);
  return {
    base: { subscriptionId, effectiveFrom, previousEffectiveFrom },
    parts: Object.entries({ productId, quantity, shift, pattern })
      .filter(([, value]) => value !== undefined)
      .map(([term, value]) => ({
        keys: [`${id}:${term}`],
        fields: term === 'pattern' ? { pattern, ...days } : { [term]: value },
      })),
  };
};

/** Half of a move would deliver the issue twice. */
const splitProductIssue: Splitter<'productIssue'> = (payload) => {
  const { productId, deliveryDate, previousDeliveryDate = deliveryDate, isDeleted } = payload;
  const dates = isDeleted ? [deliveryDate] : [deliveryDate, previousDeliveryDate];
  return buildSinglePartEdit(payload, ...dates.map((date) => getProductIssueId(productId, date)));
};

/** The other entities only add entries, or order their own writes. */
const SPLITTERS: { [Entity in SingleEntity]?: Splitter<Entity> } = {
  customer: splitCustomer,
  product: splitProduct,
  priceVersion: splitPriceVersion,
  subscriptionVersion: splitSubscriptionVersion,
  productIssue: splitProductIssue,
  route: (payload, today) => splitColumns('routes', payload, payload.actionDate ?? today),
  subscription: (payload) => splitColumns('subscriptions', payload),
  pause: (payload) => splitColumns('pauses', payload),
  holiday: (payload) => splitColumns('holidays', payload),
  supplier: (payload) => splitColumns('suppliers', payload),
  stopOrder: (payload) => buildSinglePartEdit(payload, `${payload.routeId}:stops`),
  supplierOrder: (payload) =>
    buildSinglePartEdit(payload, `${payload.supplierId}:order:${payload.date}`),
  costVersion: (payload) =>
    buildSinglePartEdit(payload, getCostKey(payload.productId, payload.effectiveFrom)),
};

export function splitEdit<Entity extends SingleEntity>(
  entity: Entity,
  payload: Payload<Entity>,
  today: string,
): SplitEdit {
  return SPLITTERS[entity]?.(payload, today) ?? { base: payload, parts: [] };
}

/** The keys of the stored values that an import can overwrite: patched columns, and prices. */
export function listImportedKeys(changes: readonly Change[], today: string): string[] {
  return changes.flatMap((change) => {
    if (change.kind === 'patch')
      return Object.keys(change.fields).map((field) => getFieldKey(change.id, field, today));
    return change.kind === 'put' && change.table === 'priceVersions' ? [change.id] : [];
  });
}
