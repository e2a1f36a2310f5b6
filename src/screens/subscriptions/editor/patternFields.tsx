import { getMonth, isDateInRange } from '@domain/dates';
import { useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CalendarCard, ChoiceChip, FieldFrame, Row, useFormField } from '../../../components';
import { useFormatters } from '../../../hooks';
import type { SubscriptionFormValues } from './subscriptionForm';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

function toggleValue<Value extends number | string>(
  values: readonly Value[],
  toggled: Value,
): Value[] {
  return values.includes(toggled)
    ? values.filter((value) => value !== toggled)
    : [...values, toggled].sort();
}

export function WeekdaysField({
  control,
}: {
  control: Control<SubscriptionFormValues>;
}): ReactElement {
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

export function CustomDatesField({
  control,
}: {
  control: Control<SubscriptionFormValues>;
}): ReactElement {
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
