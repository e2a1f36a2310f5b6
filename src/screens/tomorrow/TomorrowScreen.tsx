import { addDays, getLaterDate, listDates } from '@domain/dates';
import type { DayChange } from '@domain/dayChanges';
import { startsLongerPause } from '@domain/dayItems';
import { getSubscriptionStatus } from '@domain/schedule';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  ChipGroup,
  Column,
  ConfirmationSheet,
  DatePickerDialog,
  ErrorNotice,
  IconButton,
  ScreenLayout,
  SearchField,
} from '../../components';
import { theme } from '../../constants/theme';
import { useFormatters, useService, useToday, useTranslate } from '../../hooks';
import type { ProductDayItem } from '../../hooks/queries/customerDays';
import { useCustomerDetails } from '../../hooks/queries/customers';
import { changeDayItem } from '../../services/dayChanges';
import { PauseSheet } from '../subscriptions/PauseSheet';
import { DayList } from './dayLists';

const DATE_CHIP_COUNT = 7;

interface CustomerPauseSheetProps {
  customerId: string;
  date: string;
  onClose: () => void;
}

function CustomerPauseSheet({
  customerId,
  date,
  onClose,
}: CustomerPauseSheetProps): ReactElement | null {
  const details = useCustomerDetails(customerId).data;
  if (!details) return null;
  return (
    <PauseSheet
      schedules={details.schedules.filter(
        (schedule) => getSubscriptionStatus(schedule, date) !== 'ended',
      )}
      defaultDates={{ fromDate: date, toDate: date }}
      onClose={onClose}
    />
  );
}

interface DateChipsProps {
  value: string;
  onChange: (date: string) => void;
}

const DateChips = memo(function DateChips(props: DateChipsProps): ReactElement {
  const t = useTranslate();
  const { formatRelativeDate } = useFormatters();
  const today = useToday();
  const options = listDates(today, addDays(today, DATE_CHIP_COUNT - 1)).map((value) => ({
    value,
    label: formatRelativeDate(value),
  }));
  return <ChipGroup {...props} isScrollable label={t('common.date')} options={options} />;
});

export function TomorrowScreen(): ReactElement {
  const t = useTranslate();
  const { formatFullDate, formatRelativeDate } = useFormatters();
  const navigation = useNavigation();
  const today = useToday();
  const saveChange = useService(changeDayItem);
  // The date stays at midnight, because the remaining messages concern the same morning.
  const [selectedDate, setSelectedDate] = useState(addDays(today, 1));
  const date = getLaterDate(selectedDate, today);
  const [searchText, setSearchText] = useState('');
  const [error, setError] = useState<unknown>(null);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const [pausedCustomerId, setPausedCustomerId] = useState<string | null>(null);
  const [resumedItem, setResumedItem] = useState<ProductDayItem | null>(null);
  const trimmedText = searchText.trim();
  const isSearching = trimmedText !== '';

  // Not `useAsyncAction`, which would drop a second tap on + while the first is being saved.
  const changeItem = useCallback(
    (item: ProductDayItem, change: DayChange): void => {
      setError(null);
      if (change.kind === 'reset' && item.lines.some(startsLongerPause)) setResumedItem(item);
      // `item` can be of the previous date, whose rows stay on screen until the new ones load.
      else saveChange({ key: { ...item, date }, change }).catch(setError);
    },
    [date, saveChange],
  );

  return (
    <ScreenLayout
      title={formatRelativeDate(date)}
      subtitle={formatFullDate(date)}
      actions={
        <IconButton
          icon="calendar-outline"
          label={t('tomorrow.otherDate')}
          onPress={() => setIsPickingDate(true)}
        />
      }
      footer={
        !isSearching && (
          <Button
            variant="secondary"
            icon="clipboard-outline"
            label={t('pickList.title')}
            onPress={() => navigation.navigate('PickList', { date })}
          />
        )
      }
      isScrollable={false}
    >
      <Column gap="xs" style={styles.controls}>
        <DateChips value={date} onChange={setSelectedDate} />
        <SearchField
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('tomorrow.search')}
        />
        <ErrorNotice error={error} />
      </Column>
      <DayList
        date={date}
        searchText={trimmedText}
        onChange={changeItem}
        onPause={setPausedCustomerId}
        onSearch={setSearchText}
      />
      {isPickingDate && (
        <DatePickerDialog
          title={t('common.date')}
          value={date}
          minDate={today}
          onSelect={setSelectedDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
      {pausedCustomerId !== null && (
        <CustomerPauseSheet
          customerId={pausedCustomerId}
          date={date}
          onClose={() => setPausedCustomerId(null)}
        />
      )}
      {resumedItem && (
        <ConfirmationSheet
          title={t('subscriptions.removePauseTitle')}
          message={t('tomorrow.removePauseMessage', { product: resumedItem.product.name })}
          confirmLabel={t('common.remove')}
          onConfirm={() => saveChange({ key: resumedItem, change: { kind: 'reset' } })}
          onClose={() => setResumedItem(null)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.sm },
});
