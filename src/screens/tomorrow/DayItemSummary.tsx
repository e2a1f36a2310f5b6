import { isDateInRange } from '@domain/dates';
import { hasDayChange, type DayItem } from '@domain/dayItems';
import { findHolidayOn } from '@domain/schedule';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, StatusTag, Typography } from '../../components';
import { useFormatters } from '../../hooks';
import type { CustomerDay, ProductDayItem } from '../../hooks/queries/customerDays';
import { ProductSwatch } from '../shared/ProductSwatch';
import { usePauseText } from '../subscriptions/useScheduleSummary';

export interface DayItemProps {
  day: CustomerDay;
  item: ProductDayItem;
}

/** Names the shift only for a customer who has an evening item. */
export function getDayItemTitle(t: TFunction, { day, item }: DayItemProps): string {
  const showsShift = day.items.some(({ shift }) => shift === 'evening');
  return showsShift
    ? `${item.product.name} · ${t(`common.shifts.${item.shift}`)}`
    : item.product.name;
}

/** Returns why the subscription is not due, unless the reason is a one-day pause. */
function useNotDueReason({ schedules, date, lines }: DayItem): string | null {
  const { t } = useTranslation();
  const getPauseText = usePauseText();
  const longerPause = schedules
    .flatMap(({ pauses }) => pauses)
    .find(({ fromDate, toDate }) => fromDate !== toDate && isDateInRange(date, fromDate, toDate));
  if (longerPause) return getPauseText(longerPause);
  if (schedules.some((schedule) => findHolidayOn(schedule, date))) return t('today.holiday');
  return lines.length === 0 ? t('tomorrow.notDue') : null;
}

function QuantityText({ item }: Pick<DayItemProps, 'item'>): ReactElement | null {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { product, quantity, regularQty } = item;
  const text = quantity === 0 ? t('tomorrow.none') : formatQuantity(quantity, product);
  if (!hasDayChange(item))
    return quantity === 0 ? null : <Typography variant="bodyStrong">{text}</Typography>;
  return (
    <StatusTag
      tone={quantity === 0 ? 'danger' : 'info'}
      label={`${regularQty === 0 ? 0 : formatQuantity(regularQty, product)} → ${text}`}
    />
  );
}

export function DayItemSummary({ day, item }: DayItemProps): ReactElement {
  const { t } = useTranslation();
  const notDueReason = useNotDueReason(item);
  return (
    <View>
      <Row wrap style={styles.row}>
        <ProductSwatch color={item.product.color} />
        <Typography style={styles.title}>{getDayItemTitle(t, { day, item })}</Typography>
        <QuantityText item={item} />
      </Row>
      {notDueReason !== null && (
        <Typography variant="caption" color="textSecondary">
          {notDueReason}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of a StatusTag, so that the first change does not move the stepper below it.
  row: { rowGap: 0, minHeight: 24 },
  title: { flexShrink: 1 },
});
