import { z } from 'zod';
import {
  createPatchEffect,
  createPutEffect,
  createReconciliation,
  type Change,
} from './changes.ts';
import { getEarlierDate, getMonth } from './dates.ts';
import { planDepositEntry } from './depositEntry.ts';
import { getOpeningDepositId } from './derivedIds.ts';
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
import { planLedgerEntry } from './ledgerEntry.ts';
import { requirePermission, requireRouteAccess, type Permission } from './permissions.ts';
import { planContainerIssue } from './returnableTxn.ts';
import { loadStops, moveStopAfter, planSequences } from './stopOrder.ts';
import { loadCommitments, planCancellation, type Commitments } from './subscription.ts';
import { loadRow, type Author, type RowSource, type WriteDefinition } from './writes.ts';

const editableFields = z.strictObject({
  name: nameField,
  phone: phoneField.nullable(),
  addressLine: addressField,
  landmark: shortTextField.nullable(),
  routeId: idField.nullable(),
  notes: noteField.nullable(),
  language: z.enum(LANGUAGES).nullable(),
  gstin: gstinField.nullable(),
  monthlyChargePaise: amountPaiseField.nullable().describe("Null uses the business's default."),
  active: z.boolean(),
});

export const customerSchema = z
  .object({
    id: idField,
    ...editableFields.shape,
    routeJoinedDate: dateField.nullable().describe('Null until the customer first changes route.'),
    sequence: z.int(),
    balancePaise: restrictedAmountField,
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
  landmark: null,
  routeId: null,
  routeJoinedDate: null,
  notes: null,
  language: null,
  gstin: null,
  monthlyChargePaise: null,
  active: true,
  balancePaise: 0,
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
    actionDate: actionDateField,
  })
  .describe(
    'The changed fields. A new customer needs `name`, and only a new one takes the opening values and `depositPaise`.',
  );
type CustomerPayload = z.output<typeof customerPayloadSchema>;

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
    actionDate,
    ...fields
  } = payload;
  return fields;
}

/** The opening values are entries like any others, so each stored balance stays a sum of entries. */
function planOpeningEntries(
  { id: customerId, openingBalancePaise, depositPaise, openingContainers }: CustomerPayload,
  date: string,
): Change[] {
  const changes = CONTAINER_TYPES.flatMap((type) =>
    planContainerIssue({
      customerId,
      date,
      type,
      issued: openingContainers?.[type] ?? 0,
      deliveryId: null,
    }),
  );
  if (openingBalancePaise) {
    const entry = { customerId, date, amountPaise: openingBalancePaise, refId: customerId };
    changes.push(...planLedgerEntry({ ...entry, reason: 'opening_balance' }));
  }
  if (depositPaise) {
    const entry = {
      id: getOpeningDepositId(customerId),
      customerId,
      date,
      amountPaise: depositPaise,
    };
    changes.push(...planDepositEntry(0, { ...entry, kind: 'received' }));
  }
  return changes;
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

/** `sequence` applies only if the customer moves to another route. */
function planUpdate(
  stored: Customer,
  payload: CustomerPayload,
  sequence: number,
  { member, today }: Author,
): Change[] {
  const { id, routeId = stored.routeId, actionDate = today } = payload;
  requireRouteAccess(member, stored.routeId);
  if (payload.monthlyChargePaise !== undefined)
    requirePermission(member, MONTHLY_CHARGE_PERMISSIONS);
  const update = createPatchEffect('customers', id, pickRowFields(payload));
  if (routeId === stored.routeId) return [update];

  requireRouteAccess(member, routeId);
  const moveDate = getEarlierDate(actionDate, today);
  return [
    update,
    createPatchEffect('customers', id, { routeJoinedDate: moveDate, sequence }),
    { kind: 'resyncRoutes', routeIds: [stored.routeId, routeId] },
    // The two routes can differ in their holidays and in `assumeDelivered`.
    createReconciliation({ customerIds: [id] }, moveDate),
  ];
}

interface CustomerRows {
  stored: Customer | null;
  /** The customer's route after the write. */
  routeId: string | null;
  lastSequence: number;
  /** Loaded only with `afterCustomerId`. */
  stops: Customer[];
  precedingStop: Customer | null;
  commitments: Commitments | null;
}

async function loadCustomerRows(
  source: RowSource,
  payload: CustomerPayload,
): Promise<CustomerRows> {
  const { id, afterCustomerId, active } = payload;
  const stored = await source.findRow('customers', id);
  let { routeId = stored?.routeId ?? null } = payload;
  // A route deleted while the phone was offline leaves the customer without one, like its others.
  if (routeId && (await source.wasDeleted('routes', routeId))) routeId = null;
  if (routeId) await loadRow(source, 'routes', routeId);
  return {
    stored,
    routeId,
    lastSequence: await source.getLastSequence(routeId),
    stops: afterCustomerId === undefined ? [] : await loadStops(source, routeId),
    precedingStop: afterCustomerId ? await loadRow(source, 'customers', afterCustomerId) : null,
    commitments: active === false ? await loadCommitments(source, { customerId: id }) : null,
  };
}

function planCustomer(rows: CustomerRows, sentPayload: CustomerPayload, author: Author): Change[] {
  const { stored, routeId, lastSequence, stops, precedingStop, commitments } = rows;
  const payload = sentPayload.routeId ? { ...sentPayload, routeId } : sentPayload;
  const { id, afterCustomerId, actionDate = author.today } = payload;
  if (precedingStop) requireRouteAccess(author.member, precedingStop.routeId);
  const stopIds = stops.map((stop) => stop.id);
  return [
    stored
      ? planUpdate(stored, payload, lastSequence + 1, author)
      : planNewCustomer(parseInput(newCustomerSchema, payload), lastSequence + 1, author),
    afterCustomerId === undefined
      ? []
      : planSequences(stops, moveStopAfter(stopIds, id, afterCustomerId)),
    commitments ? planCancellation(commitments, actionDate) : [],
  ].flat();
}

export const customerWrite = {
  payloadSchema: customerPayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_customers'),
  loadRows: loadCustomerRows,
  planChanges: planCustomer,
} satisfies WriteDefinition<CustomerPayload, CustomerRows>;
