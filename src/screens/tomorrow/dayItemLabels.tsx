import { isDateInRange } from '@domain/dates';
import { hasDayChange, type DayItem } from '@domain/dayItems';
import { formatNumber } from '@domain/quantities';
import { findHolidayOn } from '@domain/schedule';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, StatusTag, Typography } from '../../components';
import { useFormatters, useTranslate } from '../../hooks';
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
  const t = useTranslate();
  const getPauseText = usePauseText();
  const longerPause = schedules
    .flatMap(({ pauses }) => pauses)
    .find(({ fromDate, toDate }) => fromDate !== toDate && isDateInRange(date, fromDate, toDate));
  if (longerPause) return getPauseText(longerPause);
  if (schedules.some((schedule) => findHolidayOn(schedule, date))) return t('today.holiday');
  return lines.length === 0 ? t('tomorrow.notDue') : null;
}

export function DayItemTitle({ day, item }: DayItemProps): ReactElement {
  const t = useTranslate();
  return (
    <Row style={styles.shrinkable}>
      <ProductSwatch color={item.product.color} />
      <Typography style={styles.shrinkable}>{getDayItemTitle(t, { day, item })}</Typography>
    </Row>
  );
}

/** Shows a change, such as "1 → 3 L", and why the subscription is not due. */
export function DayItemStatus({ item }: Pick<DayItemProps, 'item'>): ReactElement {
  const t = useTranslate();
  const { formatQuantity } = useFormatters();
  const notDueReason = useNotDueReason(item);
  const { product, quantity, regularQty } = item;
  const changeText =
    quantity === 0
      ? `${formatQuantity(regularQty, product)} → ${t('tomorrow.none')}`
      : `${formatNumber(regularQty)} → ${formatQuantity(quantity, product)}`;
  return (
    <>
      {hasDayChange(item) && (
        <StatusTag tone={quantity === 0 ? 'danger' : 'info'} label={changeText} />
      )}
      {notDueReason !== null && (
        <Typography variant="caption" color="textSecondary">
          {notDueReason}
        </Typography>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
});
