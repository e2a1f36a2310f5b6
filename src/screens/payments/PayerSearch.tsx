import type { Customer } from '@domain/customer';
import { formatRupees } from '@domain/money';
import { getCustomerSearchTexts } from '@domain/search/searchIndex';
import { useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet } from 'react-native';

import {
  BalanceText,
  CardContainer,
  Column,
  EmptyListMessage,
  ListRow,
  ScreenLayout,
  SearchField,
  Typography,
} from '../../components';
import { theme } from '../../constants/theme';
import { useFormatters, useSearchResults } from '../../hooks';
import {
  formatLabeledAmounts,
  getVisibleBalancePaise,
  listRunningAmounts,
} from '../../i18n/customerMessages';
import { formatAddress } from '../shared/displayText';
import { PaymentFormSheet } from './PaymentForm';
import {
  listPayerResults,
  removeNameTitle,
  sortDebtorsFirst,
  type PayerResult,
} from './paymentSearch';
import { ReceiptButton } from './ReceiptButton';
import type { SavedPayment } from './usePaymentForm';

/** A field cannot take the focus until the sheet's modal window is gone. */
const SHEET_DISMISSAL_DELAY_MS = 150;

function PayerCard({
  customer,
  onPress,
}: {
  customer: Customer;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const balancePaise = getVisibleBalancePaise(customer);
  const details = [
    !customer.active && t('common.inactive'),
    formatAddress(customer) || customer.phone,
  ];
  return (
    <CardContainer onPress={onPress} style={styles.card}>
      <ListRow
        title={customer.name}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={
          <Column align="flex-end" style={styles.amounts}>
            {balancePaise !== null && <BalanceText balancePaise={balancePaise} />}
            {Boolean(customer.unbilledPaise) && (
              <Typography variant="caption" color="textSecondary">
                {formatLabeledAmounts(listRunningAmounts(t, customer).slice(-1))}
              </Typography>
            )}
          </Column>
        }
      />
    </CardContainer>
  );
}

function SavedPaymentCard({
  customer,
  payment,
}: {
  customer: Customer;
  payment: SavedPayment;
}): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const details = [
    customer.name,
    t(`common.paymentModes.${payment.mode}`),
    formatRelativeDate(payment.date),
  ];
  return (
    <CardContainer role="status" aria-live="polite" style={styles.savedCard}>
      <ListRow
        icon="checkmark-circle-outline"
        tone="success"
        title={t('payments.savedAmount', { amount: formatRupees(payment.amountPaise) })}
        subtitle={details.join(' · ')}
      />
      <ReceiptButton size="compact" customer={customer} payment={payment} />
    </CardContainer>
  );
}

/** Records one payment after another: each save returns to an empty search. */
export function PayerSearch({ customers }: { customers: readonly Customer[] }): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState<PayerResult | null>(null);
  const [lastPayment, setLastPayment] = useState<SavedPayment | null>(null);
  const [focusCount, setFocusCount] = useState(0);
  const sortedCustomers = useMemo(() => sortDebtorsFirst(customers), [customers]);
  const textMatches = useSearchResults(
    sortedCustomers,
    removeNameTitle(searchText),
    getCustomerSearchTexts,
  );
  const deferredText = useDeferredValue(searchText);
  const results = useMemo(
    () => listPayerResults(sortedCustomers, textMatches, deferredText),
    [sortedCustomers, textMatches, deferredText],
  );
  const lastPayer = customers.find(({ id }) => id === lastPayment?.customerId);
  const selectedCustomer = customers.find(({ id }) => id === selection?.customer.id);

  useEffect(() => {
    if (!lastPayment) return undefined;
    const timer = setTimeout(() => setFocusCount((count) => count + 1), SHEET_DISMISSAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [lastPayment]);

  function selectPayer(result: PayerResult): void {
    Keyboard.dismiss();
    setSelection(result);
  }

  function startNextPayment(payment: SavedPayment): void {
    setLastPayment(payment);
    setSearchText('');
  }

  return (
    <ScreenLayout title={t('payments.record')} isScrollable={false}>
      <Column gap="sm" style={styles.header}>
        {/* The key remounts the field, which focuses it again after each payment. */}
        <SearchField
          key={focusCount}
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('payments.search')}
        />
        {lastPayment && lastPayer && searchText === '' && (
          <SavedPaymentCard customer={lastPayer} payment={lastPayment} />
        )}
      </Column>
      {/* Not VirtualList: FlashList throws on the layout event of a row that typing has removed. */}
      <FlatList
        tabIndex={0}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        data={results}
        keyExtractor={({ customer }) => customer.id}
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => (
          <PayerCard customer={item.customer} onPress={() => selectPayer(item)} />
        )}
        ListEmptyComponent={
          <EmptyListMessage
            icon="search-outline"
            title={t('common.noResults')}
            message={t('payments.searchHint')}
          />
        }
      />
      {selectedCustomer && (
        <PaymentFormSheet
          customer={selectedCustomer}
          defaults={{ ...lastPayment, amountPaise: selection?.amountPaise }}
          onSaved={startNextPayment}
          onClose={() => setSelection(null)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.sm },
  list: { gap: theme.spacing.sm, padding: theme.spacing.lg, paddingTop: theme.spacing.xs },
  card: { paddingVertical: theme.spacing.sm },
  savedCard: { gap: theme.spacing.sm, padding: theme.spacing.md },
  amounts: { gap: 0, maxWidth: '50%' },
});
