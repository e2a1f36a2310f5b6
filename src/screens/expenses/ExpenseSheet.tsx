import { EXPENSE_CATEGORIES, expensePayloadSchema, type ExpenseCategory } from '@domain/expense';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import {
  FormAmountField,
  FormChoiceField,
  FormDateField,
  FormSelectField,
  FormSheet,
  FormTextField,
  useToast,
  useZodForm,
} from '../../components';
import { useService, useToday } from '../../hooks';
import { useStoredMembers } from '../../hooks/queries/members';
import type { MemberRound } from '../../services/settlements/memberRounds';
import { recordExpense } from '../../services/settlements/writes';
import { getMemberName } from '../shared/displayText';

const expenseFormSchema = expensePayloadSchema.omit({ id: true, isReversed: true });

interface ExpenseSheetProps {
  /** The round whose cash paid for the expense. */
  round?: MemberRound;
  onClose: () => void;
}

export function ExpenseSheet({ round, onClose }: ExpenseSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const showToast = useToast();
  const saveExpense = useService(recordExpense);
  const { data: members = [] } = useStoredMembers();
  const form = useZodForm(expenseFormSchema, {
    category: 'fuel',
    date: round?.date ?? today,
    memberId: round?.memberId ?? null,
    note: null,
  });
  const { control } = form;
  const isSalary = useWatch({ control, name: 'category' }) === 'salary';
  const categories = EXPENSE_CATEGORIES.filter((category) => !round || category !== 'salary');
  const memberOptions = members
    .filter(({ role, status }) => role !== 'owner' && status === 'active')
    .map((member) => ({ value: member.id, label: getMemberName(member) }));

  /** `memberId` names the recipient of a salary, and the payer of anything else. */
  function clearOutdatedMember(category: ExpenseCategory): void {
    if ((category === 'salary') !== isSalary) form.setValue('memberId', null);
  }

  async function submitExpense(values: z.output<typeof expenseFormSchema>): Promise<void> {
    await saveExpense(values);
    showToast(t('common.saved'));
  }

  return (
    <FormSheet
      title={t('expenses.add')}
      subtitle={round && t('expenses.paidByMember', { name: getMemberName(round.member) })}
      form={form}
      onSubmit={submitExpense}
      onClose={onClose}
    >
      <FormAmountField control={control} name="amountPaise" label={t('common.amount')} />
      <FormChoiceField
        control={control}
        name="category"
        label={t('expenses.category')}
        options={categories.map((value) => ({ value, label: t(`expenses.categories.${value}`) }))}
        onValueChange={clearOutdatedMember}
      />
      {!round && memberOptions.length > 0 && (
        <FormSelectField
          control={control}
          name="memberId"
          label={t(isSalary ? 'expenses.paidTo' : 'expenses.paidBy')}
          emptyLabel={t('expenses.nobody')}
          options={memberOptions}
        />
      )}
      {!round && (
        <FormDateField control={control} name="date" label={t('common.date')} maxDate={today} />
      )}
      <FormTextField isOptional control={control} name="note" label={t('common.note')} />
    </FormSheet>
  );
}
