import { z } from 'zod';
import { BILLING_CYCLES } from './billingCycles.ts';
import {
  createPatchEffect,
  createPutEffect,
  createRouteReconciliation,
  planActivation,
  type Change,
} from './changes.ts';
import { loadCommitments, planCancellation, type Commitments } from './commitments.ts';
import {
  loadCustomerContents,
  planCustomerDeletion,
  type CustomerContents,
} from './customerDeletion.ts';
import { getEarlierDate, getMonth } from './dates.ts';
import { CONTAINER_TYPES, LANGUAGES } from './enums.ts';
import {
  actionDateField,
  addressField,
  amountPaiseField,
  containerCountField,
  dateField,
  gstinField,
  idField,
  nameField,
  noteField,
  phoneField,
  restrictedAmountField,
  shortTextField,
  signedAmountPaiseField,
} from './fields.ts';
import { parseInput } from './httpError.ts';
import { planOpeningEntries } from './openingEntries.ts';
import { requirePermission, requireRouteAccess, type Permission } from './permissions.ts';
import type { Route } from './route.ts';
import { formerRouteSchema, getRouteIdOn, moveToRoute, removeFromRoute } from './routeHistory.ts';
import { loadStops, moveStopAfter, planSequences } from './stopOrder.ts';
import { unbilledMonthSchema } from './unbilled.ts';
import {
  createNotFoundError,
  loadRow,
  type Author,
  type RowSource,
  type WriteDefinition,
  type WritePlan,
} from './writes.ts';

const editableFields = z.strictObject({
  name: nameField,
  phone: phoneField.nullable(),
  addressLine: addressField,
  building: shortTextField.nullable().describe('With its wing, such as "Shanti Heights B".'),
  flat: shortTextField.nullable(),
  landmark: shortTextField.nullable(),
  deliveryInstruction: addressField.nullable().describe('Shown to staff on the stop.'),
  routeId: idField.nullable(),
  notes: noteField.nullable(),
  language: z.enum(LANGUAGES).nullable(),
  gstin: gstinField.nullable(),
  monthlyChargePaise: amountPaiseField.nullable().describe("Null uses the business's default."),
  billingCycle: z.enum(BILLING_CYCLES),
  active: z.boolean(),
});

export const customerSchema = z
  .object({
    id: idField,
    ...editableFields.shape,
    formerRoutes: z
      .array(formerRouteSchema)
      .describe('Earliest first. `routeId` applies after the last one.'),
    sequence: z.int(),
    pageUrl: z
      .url()
      .nullable()
      .describe("The link to the customer's page. Null without `view_billing`."),
    pageOpenedDate: dateField.nullable().describe('The last date on which `pageUrl` was opened.'),
    balancePaise: restrictedAmountField.describe(
      'Null without `view_dues`. Without `view_billing`, an advance is 0.',
    ),
    unbilledPaise: restrictedAmountField.describe(
      'What the next invoices would add to `balancePaise`. Null without `view_billing`.',
    ),
    unbilledMonths: z
      .array(unbilledMonthSchema)
      .nullable()
      .describe('The parts of `unbilledPaise`, oldest first.'),
    depositPaise: restrictedAmountField,
    bottleCount: z.int(),
    canCount: z.int(),
    crateCount: z.int(),
    lockedThroughDates: z.array(dateField).describe('The `periodEndDate` of each final invoice.'),
  })
  .meta({ id: 'Customer' });
export type Customer = z.infer<typeof customerSchema>;

export const CUSTOMER_DEFAULTS = {
  phone: null,
  addressLine: '',
  building: null,
  flat: null,
  landmark: null,
  deliveryInstruction: null,
  routeId: null,
  formerRoutes: [],
  pageUrl: null,
  pageOpenedDate: null,
  notes: null,
  language: null,
  gstin: null,
  monthlyChargePaise: null,
  billingCycle: 'monthly',
  active: true,
  balancePaise: 0,
  unbilledPaise: 0,
  unbilledMonths: [],
  depositPaise: 0,
  bottleCount: 0,
  canCount: 0,
  crateCount: 0,
  lockedThroughDates: [],
} satisfies Partial<Customer>;

export const customerPayloadSchema = editableFields
  .partial()
  .extend({
    id: idField,
    afterCustomerId: idField
      .nullish()
      .describe(
        "The preceding stop, or null for the first. Without it, a customer joins the route's end.",
      ),
    openingBalancePaise: signedAmountPaiseField.optional(),
    depositPaise: amountPaiseField.optional(),
    openingContainers: z.partialRecord(z.enum(CONTAINER_TYPES), containerCountField).optional(),
    isDeleted: z
      .boolean()
      .optional()
      .describe('A customer with a mark or an entry is deactivated instead.'),
    actionDate: actionDateField,
  })
  .describe(
    'The changed fields. A new customer needs `name`, and only a new one takes the opening values and `depositPaise`.',
  );
export type CustomerPayload = z.output<typeof customerPayloadSchema>;

const newCustomerSchema = customerPayloadSchema.required({ name: true });
export type NewCustomer = z.output<typeof newCustomerSchema>;

/** A final invoice locks its customer's deliveries from the first of its month to its period end. */
export function isDateLocked(lockedThroughDates: readonly string[], date: string): boolean {
  return lockedThroughDates.some(
    (endDate) => date <= endDate && getMonth(date) === getMonth(endDate),
  );
}

const MONTHLY_CHARGE_PERMISSIONS: Permission[] = ['manage_payments', 'manage_billing'];

function pickRowFields(payload: CustomerPayload): Partial<Customer> {
  const {
    id,
    afterCustomerId,
    openingBalancePaise,
    depositPaise,
    openingContainers,
    isDeleted,
    actionDate,
    ...fields
  } = payload;
  return fields;
}

export function planNewCustomer(
  payload: NewCustomer,
  sequence: number,
  { member, today }: Author,
): Change[] {
  const { id, name, routeId = null, actionDate = today } = payload;
  if (payload.openingBalancePaise || payload.depositPaise)
    requirePermission(member, 'manage_payments');
  if (payload.monthlyChargePaise != null) requirePermission(member, MONTHLY_CHARGE_PERMISSIONS);
  requireRouteAccess(member, routeId);
  return [
    createPutEffect('customers', {
      ...CUSTOMER_DEFAULTS,
      ...pickRowFields(payload),
      id,
      name,
      sequence,
    }),
    ...planOpeningEntries(payload, getEarlierDate(actionDate, today)),
  ];
}

interface CustomerRows {
  stored: Customer | null;
  /** The route that the payload names, or else the stored one. It may have been deleted. */
  route: Route | null;
  lastSequence: number;
  /** Loaded only with `afterCustomerId`. */
  stops: Customer[];
  precedingStop: Customer | null;
  /** Loaded only for a deactivation. */
  commitments: Commitments | null;
  /** Loaded only for a deletion. */
  contents: CustomerContents | null;
}

/** A route deleted while the phone was offline leaves the customer without one, like its others. */
function getExistingRouteId(route: Route | null): string | null {
  return route && !route.deletedDate ? route.id : null;
}

function planMove(stored: Customer, { route, lastSequence }: CustomerRows, date: string): Change[] {
  const routeId = route?.id ?? null;
  if (routeId === getRouteIdOn(stored, date)) return [];
  const moved = moveToRoute(stored, { routeId, sequence: lastSequence + 1 }, date);
  const history = route?.deletedDate ? removeFromRoute(moved, route.id, route.deletedDate) : moved;
  return [
    createPatchEffect('customers', stored.id, history),
    { kind: 'resyncRoutes', routeIds: [stored.routeId, history.routeId] },
    createRouteReconciliation({ customerIds: [stored.id] }, date),
  ];
}

function planUpdate(
  stored: Customer,
  rows: CustomerRows,
  { routeId, actionDate, ...payload }: CustomerPayload,
  { member, today }: Author,
): Change[] {
  if (payload.monthlyChargePaise !== undefined)
    requirePermission(member, MONTHLY_CHARGE_PERMISSIONS);
  const update = createPatchEffect('customers', stored.id, pickRowFields(payload));
  if (routeId === undefined) return [update];
  requireRouteAccess(member, routeId);
  return [update, ...planMove(stored, rows, getEarlierDate(actionDate ?? today, today))];
}

/** Returns null for a customer who was deleted. */
async function loadCustomerRows(
  source: RowSource,
  payload: CustomerPayload,
): Promise<CustomerRows | null> {
  const { id, afterCustomerId, active, isDeleted } = payload;
  const stored = await source.findRow('customers', id);
  if (!stored && (await source.wasDeleted('customers', id))) return null;
  if (!stored && isDeleted) throw createNotFoundError('customers', id);
  const { routeId = stored?.routeId } = payload;
  const route = routeId ? await loadRow(source, 'routes', routeId) : null;
  return {
    stored,
    route,
    lastSequence: await source.getLastSequence(getExistingRouteId(route)),
    stops: afterCustomerId === undefined ? [] : await loadStops(source, getExistingRouteId(route)),
    precedingStop:
      afterCustomerId && !(await source.wasDeleted('customers', afterCustomerId))
        ? await loadRow(source, 'customers', afterCustomerId)
        : null,
    commitments: active === false ? await loadCommitments(source, { customerId: id }) : null,
    contents: isDeleted ? await loadCustomerContents(source, id) : null,
  };
}

function planCustomer(
  rows: CustomerRows | null,
  payload: CustomerPayload,
  author: Author,
): WritePlan {
  if (!rows) return 'superseded';
  const { stored, route, lastSequence, stops, precedingStop, commitments, contents } = rows;
  const { id, afterCustomerId, actionDate = author.today } = payload;
  if (stored) requireRouteAccess(author.member, stored.routeId);
  if (precedingStop) requireRouteAccess(author.member, precedingStop.routeId);
  if (stored && contents) {
    const deactivation = planActivation('customers', { id, active: false }, actionDate);
    return [...deactivation, ...planCustomerDeletion(stored, contents)];
  }

  const newFields = { ...payload, routeId: getExistingRouteId(route) };
  const hasLaterMove = stored?.formerRoutes.some(({ toDate }) => toDate >= actionDate);
  const stopIds = stops.map((stop) => stop.id);
  return [
    stored
      ? planUpdate(stored, rows, payload, author)
      : planNewCustomer(parseInput(newCustomerSchema, newFields), lastSequence + 1, author),
    afterCustomerId === undefined || hasLaterMove
      ? []
      : planSequences(stops, moveStopAfter(stopIds, id, afterCustomerId)),
    stored ? planActivation('customers', payload, actionDate) : [],
    commitments ? planCancellation(commitments, actionDate) : [],
  ].flat();
}

export const customerWrite = {
  payloadSchema: customerPayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_customers'),
  loadRows: loadCustomerRows,
  planChanges: planCustomer,
} satisfies WriteDefinition<CustomerPayload, CustomerRows | null>;
