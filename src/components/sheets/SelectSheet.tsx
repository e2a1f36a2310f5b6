import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { theme } from '../../constants/theme';
import { useSearchResults } from '../../hooks';
import { Column } from '../basics/Flex';
import { Icon } from '../basics/Icon';
import { EmptyListMessage } from '../content/EmptyListMessage';
import { ListRow } from '../content/ListRow';
import type { ChoiceOption, ChoiceValue } from '../inputs/choices';
import { SearchField } from '../inputs/SearchField';
import { VirtualList } from '../layout/VirtualList';
import { BottomSheet } from './BottomSheet';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 7;

interface SelectSheetProps<Value extends ChoiceValue> {
  title: string;
  options: readonly ChoiceOption<Value>[];
  value?: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

function getOptionTexts(option: ChoiceOption<ChoiceValue>): (string | null | undefined)[] {
  return [option.label, option.description];
}

export function SelectSheet<Value extends ChoiceValue>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: SelectSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matchingOptions = useSearchResults(options, searchText, getOptionTexts);
  const emptyMessage = <EmptyListMessage icon="search-outline" title={t('common.noResults')} />;

  function renderOption(option: ChoiceOption<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.description}
        trailing={
          <Icon
            name={isSelected ? 'radio-button-on' : 'radio-button-off'}
            size={24}
            color={isSelected ? 'primary' : 'textSecondary'}
          />
        }
        onPress={() => {
          onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <BottomSheet title={title} onClose={onClose}>
        <Column gap="sm">
          {options.length === 0 && emptyMessage}
          {options.map((option) => (
            <View key={String(option.value)}>{renderOption(option)}</View>
          ))}
        </Column>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={title} onClose={onClose} isScrollable={false}>
      <View style={styles.search}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('common.search')}
        />
      </View>
      <VirtualList
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        empty={emptyMessage}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.sm },
});
