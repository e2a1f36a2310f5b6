import { z } from 'zod';
import { createIncrementEffect, createPutEffect, type Change } from './changes.ts';
import type { Customer } from './customer.ts';
import { CONTAINER_TYPES, type ContainerType } from './enums.ts';
import {
  amountPaiseField,
  containerCountField,
  dateField,
  idField,
  timestampField,
} from './fields.ts';
import { HttpError } from './httpError.ts';
import { planLedgerEntry } from './ledgerEntry.ts';
import { requirePermission, requireRouteAccess } from './permissions.ts';
import { loadRow, requireDateNotInFuture, type Author, type WriteDefinition } from './writes.ts';

export const returnableTxnSchema = z
  .object({
    id: idField,
    customerId: idField,
    type: z.enum(CONTAINER_TYPES),
    issued: z.int().describe('Negative when a corrected mark takes containers back.'),
    returned: z.int().describe('Negative when a corrected mark reverses its exchange.'),
    lost: z.int(),
    date: dateField,
    createdAt: timestampField,
  })
  .meta({ id: 'ReturnableTxn' });
export type ReturnableTxn = z.infer<typeof returnableTxnSchema>;

export const returnableTxnPayloadSchema = z
  .strictObject({
    id: idField,
    customerId: idField,
    type: z.enum(CONTAINER_TYPES),
    issued: containerCountField.default(0),
    returned: containerCountField.default(0),
    lost: containerCountField.default(0),
    chargePaise: amountPaiseField.default(0).describe('The total charge for the lost containers.'),
    date: dateField,
  })
  .refine((txn) => txn.issued + txn.returned + txn.lost > 0, {
    path: ['returned'],
    error: 'NUMBER_NOT_POSITIVE',
  })
  .refine((txn) => txn.chargePaise === 0 || txn.lost > 0, {
    path: ['lost'],
    error: 'NUMBER_NOT_POSITIVE',
  });
type ReturnableTxnPayload = z.output<typeof returnableTxnPayloadSchema>;

/** The customer field that stores the held count of each container type. */
export const HELD_COUNT_FIELDS = {
  bottle: 'bottleCount',
  can: 'canCount',
  crate: 'crateCount',
} as const satisfies Record<ContainerType, keyof Customer>;

export type HeldCounts = Pick<Customer, (typeof HELD_COUNT_FIELDS)[ContainerType]>;
type ContainerCounts = Pick<ReturnableTxn, 'issued' | 'returned' | 'lost'>;

export function getHeldCount(customer: HeldCounts, type: ContainerType): number {
  return customer[HELD_COUNT_FIELDS[type]];
}

export function countIssuedContainers(deliveredQty: number): number {
  return Math.ceil(deliveredQty);
}

export function getHeldCountChange({ issued, returned, lost }: ContainerCounts): number {
  return issued - returned - lost;
}

/** A corrected mark can leave `heldCount` negative; issuing is still allowed then. */
export function exceedsHeldCount(counts: ContainerCounts, heldCount: number): boolean {
  return counts.returned + counts.lost > 0 && heldCount + getHeldCountChange(counts) < 0;
}

export interface ContainerIssue extends Pick<
  ReturnableTxn,
  'customerId' | 'type' | 'issued' | 'date'
> {
  /** Random by default. */
  id?: string;
  /** Null for the containers that a new customer already holds. */
  deliveryId: string | null;
  /** The empties that the delivery took in exchange. */
  returned?: number;
}

export function planContainerIssue(entry: ContainerIssue): Change[] {
  const { customerId, type, issued, returned = 0 } = entry;
  if (issued === 0 && returned === 0) return [];
  return [
    { kind: 'containerEntry', entry },
    createIncrementEffect('customers', customerId, HELD_COUNT_FIELDS[type], issued - returned),
  ];
}

/** Checks nothing, so the held count can become negative. */
export function planContainerEntry(
  { chargePaise, ...txn }: ReturnableTxnPayload,
  now: Date,
): Change[] {
  const { id, customerId, type, date } = txn;
  const charge = { customerId, date, amountPaise: chargePaise, refId: id };
  return [
    createPutEffect('returnableTxns', { ...txn, createdAt: now.toISOString() }),
    createIncrementEffect(
      'customers',
      customerId,
      HELD_COUNT_FIELDS[type],
      getHeldCountChange(txn),
    ),
    ...(chargePaise > 0 ? planLedgerEntry({ ...charge, reason: 'lost_container' }) : []),
  ];
}

function planReturnableTxn(
  customer: Customer,
  txn: ReturnableTxnPayload,
  author: Author,
): Change[] {
  const { type, date } = txn;
  requireRouteAccess(author.member, customer.routeId);
  requireDateNotInFuture(author, date);
  const heldCount = getHeldCount(customer, type);
  if (exceedsHeldCount(txn, heldCount)) {
    const message = `returned (${txn.returned}) plus lost (${txn.lost}) exceeds heldCount (${heldCount})`;
    throw new HttpError(422, 'RETURN_EXCEEDS_HELD', message, { heldCount, type });
  }
  return planContainerEntry(txn, author.now);
}

export const returnableTxnWrite = {
  payloadSchema: returnableTxnPayloadSchema,
  authorize(member, { chargePaise }) {
    requirePermission(member, ['mark_deliveries', 'manage_customers']);
    if (chargePaise > 0) requirePermission(member, 'manage_payments');
  },
  loadRows: (source, { customerId }) => loadRow(source, 'customers', customerId),
  planChanges: planReturnableTxn,
} satisfies WriteDefinition<ReturnableTxnPayload, Customer>;
