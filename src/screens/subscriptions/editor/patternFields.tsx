import { getMonth, isDateInRange } from '@domain/dates';
import type { Pattern } from '@domain/enums';
import { useState, type ReactElement } from 'react';
import { useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  CalendarCard,
  ChoiceChip,
  FieldFrame,
  FormChoiceField,
  FormDecimalField,
  Row,
  useFormField,
} from '../../../components';
import { useFormatters } from '../../../hooks';
import type { SubscriptionFormValues } from './subscriptionForm';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
const MONTH_DAYS = Array.from({ length: 31 }, (_, index) => index + 1);
const DEFAULT_INTERVAL_DAYS = 3;

function toggleValue<Value extends number | string>(
  values: readonly Value[],
  toggled: Value,
): Value[] {
  return values.includes(toggled)
    ? values.filter((value) => value !== toggled)
    : [...values, toggled].sort((first, second) => (first < second ? -1 : 1));
}

function WeekdaysField({ control }: { control: Control<SubscriptionFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const { onChange, error } = useFormField({ control, name: 'weekdays' });
  const weekdays = useWatch({ control, name: 'weekdays' });
  return (
    <FieldFrame label={t('subscriptions.weekdays')} error={error}>
      <Row wrap gap="xs">
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <ChoiceChip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday)}
            isSelected={weekdays.includes(weekday)}
            onPress={() => onChange(toggleValue(weekdays, weekday))}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

function CustomDatesField({ control }: { control: Control<SubscriptionFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { onChange, error } = useFormField({ control, name: 'customDates' });
  const [customDates, startDate, endDate] = useWatch({
    control,
    name: ['customDates', 'startDate', 'endDate'],
  });
  const [month, setMonth] = useState(getMonth(startDate));
  const dates = customDates ?? [];
  const isSelectable = (date: string): boolean => isDateInRange(date, startDate, endDate);

  function toggleDate(date: string): void {
    const nextDates = toggleValue(dates, date);
    onChange(nextDates.length === 0 ? null : nextDates);
  }

  return (
    <FieldFrame
      label={t('subscriptions.customDates')}
      hint={t('subscriptions.dateCount', { count: dates.filter(isSelectable).length })}
      error={error}
    >
      <CalendarCard
        month={month}
        onChangeMonth={setMonth}
        getDay={(date) => ({ isSelected: dates.includes(date), isDisabled: !isSelectable(date) })}
        onPressDay={toggleDate}
      />
    </FieldFrame>
  );
}

function MonthDaysField({ control }: { control: Control<SubscriptionFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { onChange, error } = useFormField({ control, name: 'monthDays' });
  const monthDays = useWatch({ control, name: 'monthDays' }) ?? [];

  function toggleDay(day: number): void {
    const nextDays = toggleValue(monthDays, day);
    onChange(nextDays.length === 0 ? null : nextDays);
  }

  return (
    <FieldFrame
      label={t('subscriptions.customDates')}
      hint={t('subscriptions.monthDaysHint')}
      error={error}
    >
      <Row wrap gap="xs">
        {MONTH_DAYS.map((day) => (
          <ChoiceChip
            key={day}
            role="checkbox"
            label={String(day)}
            isSelected={monthDays.includes(day)}
            onPress={() => toggleDay(day)}
            style={styles.monthDay}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

interface PatternFieldsProps {
  form: UseFormReturn<SubscriptionFormValues>;
  patterns: readonly Pattern[];
  label: string;
  hint?: string;
}

/** Offers `patterns`, and asks for the days of the selected pattern if it is one of them. */
export function PatternFields({ form, patterns, ...fieldProps }: PatternFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const formPattern = useWatch({ control, name: 'pattern' });
  const pattern = patterns.includes(formPattern) ? formPattern : null;

  // An invalid number in a hidden field would block the submit without a visible error.
  function resetIntervalDays(selectedPattern: Pattern): void {
    const intervalDays = form.getValues('intervalDays') ?? DEFAULT_INTERVAL_DAYS;
    form.setValue('intervalDays', selectedPattern === 'interval' ? intervalDays : null);
    form.clearErrors('intervalDays');
  }

  return (
    <>
      <FormChoiceField
        {...fieldProps}
        control={control}
        name="pattern"
        options={patterns.map((value) => ({ value, label: t(`subscriptions.patterns.${value}`) }))}
        onValueChange={resetIntervalDays}
      />
      {pattern === 'weekdays' && <WeekdaysField control={control} />}
      {pattern === 'custom' && <CustomDatesField control={control} />}
      {pattern === 'monthly' && <MonthDaysField control={control} />}
      {pattern === 'interval' && (
        <FormDecimalField
          control={control}
          name="intervalDays"
          label={t('subscriptions.intervalDays')}
          hint={t('subscriptions.intervalHint')}
          isInteger
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Wide enough for two digits, so that the days line up in columns.
  monthDay: { minWidth: 51 },
});
