import { z } from 'zod';
import { createIncrementEffect, createPutEffect, type Change } from './changes.ts';
import type { Customer } from './customer.ts';
import { DEPOSIT_ENTRY_KINDS, PAYMENT_MODES, type DepositEntryKind } from './enums.ts';
import { dateField, idField, positiveAmountPaiseField, timestampField } from './fields.ts';
import { HttpError } from './httpError.ts';
import { planLedgerEntry } from './ledgerEntry.ts';
import { requirePermission, requireRouteAccess } from './permissions.ts';
import { loadRow, requireDateNotInFuture, type WriteDefinition } from './writes.ts';

export const depositEntryPayloadSchema = z.strictObject({
  id: idField,
  customerId: idField,
  kind: z.enum(DEPOSIT_ENTRY_KINDS),
  amountPaise: positiveAmountPaiseField,
  date: dateField,
  mode: z
    .enum(PAYMENT_MODES)
    .optional()
    .describe('How a received deposit was paid. Cash by default.'),
});

export const depositEntrySchema = z
  .object(depositEntryPayloadSchema.shape)
  .omit({ mode: true })
  .meta({ id: 'DepositEntry' });
export type DepositEntry = z.infer<typeof depositEntryPayloadSchema> & { recordedBy?: string };

/** A deposit that a member took. Phones hold these entries only, for Cash collected. */
export const depositReceiptSchema = z
  .object({
    ...depositEntrySchema.shape,
    mode: z.enum(PAYMENT_MODES),
    recordedBy: idField,
    createdAt: timestampField,
  })
  .meta({ id: 'DepositReceipt' });
export type DepositReceipt = z.infer<typeof depositReceiptSchema>;

export const DEPOSIT_ACTIONS = ['apply', 'refund'] as const;
export type DepositAction = (typeof DEPOSIT_ACTIONS)[number];

export interface DepositSettlement {
  depositAppliedPaise: number;
  depositRefundedPaise: number;
  /** Positive is left to collect. Negative is an advance to give back. */
  balancePaise: number;
}

export function getDepositChangePaise(entry: {
  kind: DepositEntryKind;
  amountPaise: number;
}): number {
  return entry.kind === 'received' ? entry.amountPaise : -entry.amountPaise;
}

/** Empties the deposit. `apply` uses as much of it as `duePaise` needs, and refunds the rest. */
export function settleDeposit(
  duePaise: number,
  depositPaise: number,
  action: DepositAction,
): DepositSettlement {
  const depositAppliedPaise =
    action === 'apply' ? Math.min(depositPaise, Math.max(0, duePaise)) : 0;
  return {
    depositAppliedPaise,
    depositRefundedPaise: depositPaise - depositAppliedPaise,
    balancePaise: duePaise - depositAppliedPaise,
  };
}

/** `depositPaise` is the deposit before `entry`. Only applying it touches the ledger. */
export function planDepositEntry(depositPaise: number, entry: DepositEntry): Change[] {
  const { id, customerId, date, kind, amountPaise } = entry;
  const changePaise = getDepositChangePaise(entry);
  if (depositPaise + changePaise < 0) {
    const message = `amountPaise (${amountPaise}) exceeds depositPaise (${depositPaise})`;
    throw new HttpError(422, 'AMOUNT_EXCEEDS_DEPOSIT', message, { depositPaise });
  }
  const credit = { customerId, date, amountPaise: -amountPaise, refId: id };
  return [
    { kind: 'depositEntry', entry },
    createIncrementEffect('customers', customerId, 'depositPaise', changePaise),
    ...(kind === 'applied' ? planLedgerEntry({ ...credit, reason: 'deposit_applied' }) : []),
  ];
}

export const depositEntryWrite = {
  payloadSchema: depositEntryPayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_payments'),
  loadRows: (source, { customerId }) => loadRow(source, 'customers', customerId),
  planChanges(customer, entry, author) {
    requireRouteAccess(author.member, customer.routeId);
    requireDateNotInFuture(author, entry.date);
    const recordedBy = author.member.id;
    if (entry.kind !== 'received')
      return planDepositEntry(customer.depositPaise ?? 0, { ...entry, recordedBy });
    const { mode = 'cash', amountPaise } = entry;
    const createdAt = author.now.toISOString();
    return [
      createPutEffect('depositEntries', { ...entry, mode, recordedBy, createdAt }),
      createIncrementEffect('customers', customer.id, 'depositPaise', amountPaise),
    ];
  },
} satisfies WriteDefinition<DepositEntry, Customer>;
