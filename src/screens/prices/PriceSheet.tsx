import { WEEKDAYS } from '@domain/dates';
import { amountPaiseField, dateField } from '@domain/fields';
import type { PriceVersion } from '@domain/priceVersion';
import type { Product } from '@domain/product';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  FormAmountField,
  FormDateField,
  FormSheet,
  FormSwitchField,
  MoreOptions,
  Typography,
  useZodForm,
} from '../../components';
import { useFormatters, useService, useToday } from '../../hooks';
import { savePrice } from '../../services/catalogue';

const priceFormSchema = z.object({
  pricePaise: amountPaiseField,
  effectiveFrom: dateField,
  /** A null weekday costs `pricePaise`. */
  weekdayOverrides: z.array(amountPaiseField.nullable()),
  movesCustomerPrices: z.boolean(),
});

interface PriceSheetProps {
  product: Product;
  /** Null changes the list price. */
  customerId: string | null;
  currentPrice: PriceVersion | undefined;
  /** How many customers have their own price, which a list price change offers to move. */
  ownPriceCount?: number;
  onClose: () => void;
}

export function PriceSheet({
  product,
  customerId,
  currentPrice,
  ownPriceCount = 0,
  onClose,
}: PriceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatPackSize, formatWeekday } = useFormatters();
  const save = useService(savePrice);
  const initialOverrides = WEEKDAYS.map((weekday) => {
    const weekdayPrice = currentPrice?.weekdayPricesPaise?.[weekday] ?? null;
    return weekdayPrice === currentPrice?.pricePaise ? null : weekdayPrice;
  });
  const form = useZodForm(priceFormSchema, {
    pricePaise: currentPrice?.pricePaise ?? undefined,
    effectiveFrom: useToday(),
    weekdayOverrides: initialOverrides,
    movesCustomerPrices: false,
  });
  const { control } = form;

  function submitPrice({
    weekdayOverrides,
    ...values
  }: z.infer<typeof priceFormSchema>): Promise<void> {
    const weekdayPricesPaise = weekdayOverrides.every((price) => price === null)
      ? null
      : weekdayOverrides.map((price) => price ?? values.pricePaise);
    return save({ ...values, productId: product.id, customerId, weekdayPricesPaise });
  }

  return (
    <FormSheet
      title={t(customerId === null ? 'prices.changePrice' : 'prices.setOwnPrice')}
      subtitle={`${product.name} · ${formatPackSize(product)}`}
      form={form}
      onSubmit={submitPrice}
      onClose={onClose}
    >
      <FormAmountField control={control} name="pricePaise" label={t('prices.price')} />
      <FormDateField
        control={control}
        name="effectiveFrom"
        label={t('common.fromDate')}
        hint={t('prices.effectiveFromHint')}
      />
      {ownPriceCount > 0 && (
        <FormSwitchField
          control={control}
          name="movesCustomerPrices"
          label={t('prices.moveOwnPrices')}
          hint={t('prices.moveOwnPricesHint', { count: ownPriceCount })}
        />
      )}
      <MoreOptions isInitiallyOpen={initialOverrides.some((price) => price !== null)}>
        <Typography color="textSecondary">{t('prices.weekdayPricesHint')}</Typography>
        {WEEKDAYS.map((weekday) => (
          <FormAmountField
            key={weekday}
            control={control}
            name={`weekdayOverrides.${weekday}`}
            label={formatWeekday(weekday)}
          />
        ))}
      </MoreOptions>
    </FormSheet>
  );
}
