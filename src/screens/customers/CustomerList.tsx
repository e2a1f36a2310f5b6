import type { Customer } from '@domain/customer';
import { getCustomerSearchTexts } from '@domain/search/searchIndex';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ChipGroup,
  Column,
  EmptyListMessage,
  SearchField,
  VirtualList,
  type ChoiceOption,
} from '../../components';
import { theme } from '../../constants/theme';
import { useSearchResults, useSyncNow } from '../../hooks';
import type { CustomerDirectory } from '../../hooks/queries/customers';
import { CustomerCard } from './CustomerCard';
import { filterCustomers, type CustomerFilter } from './customerFilters';

/** Offers a filter only when it would shorten the list without emptying it. */
function useFilterOptions({
  customers,
  routes,
}: CustomerDirectory): ChoiceOption<CustomerFilter>[] {
  const { t } = useTranslation();
  return useMemo(() => {
    const options: ChoiceOption<CustomerFilter>[] = [
      { value: 'due', label: t('customers.withDues') },
      { value: 'lowAdvance', label: t('customers.lowAdvance') },
      ...routes.map((route) => ({ value: `route:${route.id}` as const, label: route.name })),
      { value: 'noRoute', label: t('common.noRoute') },
      { value: 'inactive', label: t('common.inactive') },
    ];
    return options.filter(({ value }) => {
      const matchCount = filterCustomers(customers, value).length;
      return matchCount > 0 && matchCount < customers.length;
    });
  }, [customers, routes, t]);
}

export function CustomerList({ directory }: { directory: CustomerDirectory }): ReactElement {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const listRef = useRef<FlashListRef<Customer>>(null);
  const [searchText, setSearchText] = useState('');
  const [selectedFilter, setSelectedFilter] = useState<CustomerFilter>('all');
  const filterOptions = useFilterOptions(directory);
  const filter = filterOptions.some(({ value }) => value === selectedFilter)
    ? selectedFilter
    : 'all';
  const filteredCustomers = useMemo(
    () => filterCustomers(directory.customers, filter),
    [directory.customers, filter],
  );
  const customers = useSearchResults(filteredCustomers, searchText, getCustomerSearchTexts);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [searchText, filter]);

  return (
    <>
      <Column gap="xs" style={styles.controls}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('customers.searchPlaceholder')}
        />
        {filterOptions.length > 0 && (
          <ChipGroup
            isScrollable
            label={t('customers.filter')}
            options={[{ value: 'all', label: t('common.all') }, ...filterOptions]}
            value={filter}
            onChange={setSelectedFilter}
          />
        )}
      </Column>
      <VirtualList
        ref={listRef}
        data={customers}
        keyExtractor={(customer) => customer.id}
        renderItem={({ item }) => <CustomerCard customer={item} />}
        onRefresh={syncNow}
        empty={
          <EmptyListMessage
            icon="search-outline"
            title={t('common.noResults')}
            message={t('customers.noResultsMessage')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.xs },
});
