import { sumBy } from '@domain/collections';
import { getMonth } from '@domain/dates';
import { getPayingMemberId, type Expense, type ExpenseCategory } from '@domain/expense';
import { formatRupees } from '@domain/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AmountHero,
  CardContainer,
  Column,
  ConfirmationSheet,
  EmptyListMessage,
  ListRow,
  ListScreen,
  MonthSwitch,
  StatusTag,
  Typography,
  type IconName,
} from '../../components';
import { useFormatters, useService, useSyncNow, useToday } from '../../hooks';
import { useStoredMembers } from '../../hooks/queries/members';
import { useMonthExpenses } from '../../hooks/queries/settlements';
import { reverseExpense } from '../../services/settlements/writes';
import { getMemberName } from '../shared/displayText';
import { ExpenseSheet } from './ExpenseSheet';

const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  fuel: 'bicycle-outline',
  salary: 'people-outline',
  rent: 'home-outline',
  repairs: 'construct-outline',
  electricity: 'flash-outline',
  packaging: 'cube-outline',
  other: 'receipt-outline',
};

function ExpenseCard({
  expense,
  onPress,
}: {
  expense: Expense;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { category, amountPaise, paidDate, note, memberId, isReversed } = expense;
  const member = useStoredMembers().data?.find(({ id }) => id === memberId);
  const memberKey = getPayingMemberId(expense) ? 'expenses.paidByMember' : 'expenses.paidToMember';
  const details = [
    formatDay(paidDate),
    member && t(memberKey, { name: getMemberName(member) }),
    note,
  ];
  return (
    <CardContainer onPress={isReversed ? undefined : onPress}>
      <ListRow
        icon={CATEGORY_ICONS[category]}
        tone={isReversed ? 'neutral' : 'primary'}
        title={t(`expenses.categories.${category}`)}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={
          <Column gap="xs" align="flex-end">
            <Typography variant="bodyStrong" color={isReversed ? 'textSecondary' : 'text'}>
              {formatRupees(amountPaise)}
            </Typography>
            {isReversed && <StatusTag tone="danger" label={t('expenses.reversed')} />}
          </Column>
        }
      />
    </CardContainer>
  );
}

export function ExpensesScreen(): ReactElement {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const saveReversal = useService(reverseExpense);
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(currentMonth);
  const [isAdding, setIsAdding] = useState(false);
  const [selectedExpense, setSelectedExpense] = useState<Expense | null>(null);
  const query = useMonthExpenses(month);
  const totalPaise = sumBy(query.data ?? [], (row) => (row.isReversed ? 0 : row.amountPaise));

  const header = (
    <>
      <MonthSwitch month={month} maxMonth={currentMonth} onChange={setMonth} />
      {totalPaise > 0 && (
        <AmountHero
          tone="primary"
          icon="receipt-outline"
          label={t('expenses.monthTotal')}
          amountPaise={totalPaise}
        />
      )}
    </>
  );

  return (
    <ListScreen
      title={t('expenses.title')}
      query={query}
      data={query.data}
      header={header}
      renderItem={({ item }) => (
        <ExpenseCard expense={item} onPress={() => setSelectedExpense(item)} />
      )}
      empty={
        <EmptyListMessage
          icon="receipt-outline"
          title={t('expenses.emptyTitle')}
          message={t('expenses.emptyMessage')}
        />
      }
      addAction={{ label: t('expenses.add'), onPress: () => setIsAdding(true) }}
      onRefresh={syncNow}
    >
      {isAdding && <ExpenseSheet onClose={() => setIsAdding(false)} />}
      {selectedExpense && (
        <ConfirmationSheet
          isDestructive
          title={t('expenses.reverseTitle')}
          message={t('expenses.reverseMessage', {
            category: t(`expenses.categories.${selectedExpense.category}`),
            amount: formatRupees(selectedExpense.amountPaise),
          })}
          confirmLabel={t('expenses.reverse')}
          cancelLabel={t('common.back')}
          onConfirm={() => saveReversal(selectedExpense)}
          onClose={() => setSelectedExpense(null)}
        />
      )}
    </ListScreen>
  );
}
