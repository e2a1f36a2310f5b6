import { z } from 'zod';
import { createPatchEffect, createPutEffect } from './changes.ts';
import {
  dateField,
  idField,
  noteField,
  positiveAmountPaiseField,
  timestampField,
} from './fields.ts';
import { requirePermission } from './permissions.ts';
import {
  loadRow,
  requireDateNotInFuture,
  requireUnchangedFields,
  type WriteDefinition,
} from './writes.ts';

export const EXPENSE_CATEGORIES = [
  'fuel',
  'salary',
  'rent',
  'repairs',
  'electricity',
  'packaging',
  'other',
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const expenseSchema = z
  .object({
    id: idField,
    category: z.enum(EXPENSE_CATEGORIES),
    amountPaise: z.int(),
    paidDate: dateField,
    note: z.string().nullable(),
    memberId: idField.nullable(),
    isReversed: z.boolean(),
    createdAt: timestampField,
  })
  .meta({ id: 'Expense' });
export type Expense = z.infer<typeof expenseSchema>;

export const expensePayloadSchema = z.strictObject({
  id: idField,
  category: z.enum(EXPENSE_CATEGORIES),
  amountPaise: positiveAmountPaiseField,
  date: dateField,
  note: noteField.nullable().default(null),
  memberId: idField
    .nullable()
    .default(null)
    .describe(
      'Who received a `salary`. In any other category, who paid it from the cash that they collected.',
    ),
  isReversed: z.boolean().optional().describe('Send the same expense with `true` to reverse it.'),
});

/** The member whose collected cash paid for the expense. A salary is paid to its member instead. */
export function getPayingMemberId({ category, memberId }: Expense): string | null {
  return category === 'salary' ? null : memberId;
}

export const expenseWrite = {
  payloadSchema: expensePayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_accounts'),
  async loadRows(source, { id, memberId }) {
    if (memberId) await loadRow(source, 'members', memberId);
    return source.findRow('expenses', id);
  },
  planChanges(stored, { date, isReversed = false, ...fields }, author) {
    const expense = { ...fields, paidDate: date, isReversed, createdAt: author.now.toISOString() };
    if (!stored) {
      requireDateNotInFuture(author, date);
      return [createPutEffect('expenses', expense)];
    }
    requireUnchangedFields(stored, expense, ['category', 'amountPaise', 'paidDate', 'memberId']);
    return isReversed && !stored.isReversed
      ? [createPatchEffect('expenses', stored.id, { isReversed })]
      : [];
  },
} satisfies WriteDefinition<z.output<typeof expensePayloadSchema>, Expense | null>;
