import { getMonth, getMonthStartDate } from '@domain/dates';
import type { Delivery } from '@domain/delivery';
import { formatNumber, sumQuantities } from '@domain/quantities';
import { isRunningOn } from '@domain/schedule';
import { getTermsInForce } from '@domain/terms';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import {
  CalendarCard,
  CardContainer,
  ChipGroup,
  Column,
  LabelValueRow,
  OlderHistoryNotice,
  Row,
  screenStyles,
  StatusTag,
  type CalendarDay,
  type IconName,
} from '../../../components';
import type { Tone } from '../../../constants/theme';
import {
  useFormatters,
  usePermission,
  useRefreshControl,
  useSyncNow,
  useToday,
} from '../../../hooks';
import { useMonthDeliveries } from '../../../hooks/queries/rounds';
import { DeliveryEditSheet } from '../../deliveries/DeliveryEditSheet';
import { HolidayNotice } from '../../holidays/HolidayNotice';
import type { CustomerTabProps } from '../../shared/CustomerDetailsLoader';
import {
  DAY_STATES,
  listMonthHolidays,
  listMonthProducts,
  summarizeDay,
  type DayState,
} from './deliveryCalendar';
import { MonthAmountCard } from './MonthAmountCard';

const DAY_STATE_STYLES: Record<DayState, { tone: Tone; icon?: IconName }> = {
  delivered: { tone: 'success', icon: 'checkmark' },
  skipped: { tone: 'danger', icon: 'close' },
  paused: { tone: 'info', icon: 'pause' },
  holiday: { tone: 'info', icon: 'calendar-clear-outline' },
  unmarked: { tone: 'warning', icon: 'help' },
  scheduled: { tone: 'neutral' },
};

function CalendarLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap justify="center">
      {DAY_STATES.map((state) => (
        <StatusTag
          key={state}
          {...DAY_STATE_STYLES[state]}
          label={t(`customers.dayStates.${state}`)}
        />
      ))}
    </Row>
  );
}

/** A month grid of one product's daily quantities. */
export function DeliveriesTab({ details, header }: CustomerTabProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatQuantity, formatPackSize } = useFormatters();
  const refreshControl = useRefreshControl(useSyncNow());
  const canViewBilling = usePermission('view_billing');
  const [month, setMonth] = useState(getMonth(today));
  const [selectedProductId, setSelectedProductId] = useState<string | null>(null);
  const [editedDate, setEditedDate] = useState<string | null>(null);
  const { linesByDate, historyQuery } = useMonthDeliveries(details, month);

  const monthLines = [...linesByDate.values()].flat();
  const products = listMonthProducts(details, monthLines, month);
  const currentProductId = details.schedules.find((schedule) => isRunningOn(schedule, today))
    ?.product.id;
  const product =
    products.find(({ id }) => id === (selectedProductId ?? currentProductId)) ?? products[0];
  const hasRepeatedName = new Set(products.map(({ name }) => name)).size < products.length;
  const isMonthLoaded = linesByDate.has(getMonthStartDate(month));
  const isProductLine = (line: Delivery): boolean => line.productId === product?.id;
  const deliveredQuantity = sumQuantities(
    monthLines.filter(isProductLine).map((line) => line.deliveredQty),
  );

  function getDay(date: string): CalendarDay {
    const lines = linesByDate.get(date);
    if (!lines) return { isDisabled: true, description: t('customers.dayUnavailable') };
    const schedules = details.schedules.filter(
      (schedule) => getTermsInForce(schedule, date).productId === product?.id,
    );
    const summary = summarizeDay(lines.filter(isProductLine), { schedules, date, today });
    if (!summary || !product) return { isToday: date === today };

    const day = {
      ...DAY_STATE_STYLES[summary.state],
      isToday: date === today,
      description: t(`customers.dayStates.${summary.state}`),
    };
    if (summary.quantity === 0) return day;
    return {
      ...day,
      caption: formatNumber(summary.quantity),
      description: `${day.description}, ${formatQuantity(summary.quantity, product)}`,
    };
  }

  return (
    <ScrollView
      contentContainerStyle={screenStyles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <Column>
        {header}
        {products.length > 1 && (
          <ChipGroup
            isScrollable
            label={t('common.product')}
            options={products.map((option) => ({
              value: option.id,
              label: hasRepeatedName ? `${option.name} (${formatPackSize(option)})` : option.name,
            }))}
            value={product?.id}
            onChange={setSelectedProductId}
          />
        )}
        {historyQuery.error && (
          <OlderHistoryNotice error={historyQuery.error} onRetry={historyQuery.refetch} />
        )}
        <CalendarCard
          month={month}
          onChangeMonth={setMonth}
          getDay={getDay}
          onPressDay={setEditedDate}
        />
        {listMonthHolidays(details.schedules, month).map((holiday) => (
          <HolidayNotice key={holiday.id} holiday={holiday} />
        ))}
        {product && isMonthLoaded && (
          <CardContainer>
            <LabelValueRow
              isEmphasized
              label={t('customers.deliveredTotal', { product: product.name })}
              value={formatQuantity(deliveredQuantity, product)}
            />
          </CardContainer>
        )}
        {canViewBilling && (
          <MonthAmountCard
            customer={details.customer}
            month={month}
            monthLines={isMonthLoaded ? monthLines : null}
          />
        )}
        <CalendarLegend />
      </Column>
      {editedDate !== null && (
        <DeliveryEditSheet
          customer={details.customer}
          date={editedDate}
          lines={linesByDate.get(editedDate) ?? []}
          onClose={() => setEditedDate(null)}
        />
      )}
    </ScrollView>
  );
}
