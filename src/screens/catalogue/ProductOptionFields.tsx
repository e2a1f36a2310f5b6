import { amountPaiseField, dateField } from '@domain/fields';
import { productFieldsSchema, type Product } from '@domain/product';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import {
  FormChoiceField,
  FormDateField,
  FormDecimalField,
  FormSwitchField,
  FormTextField,
  MoreOptions,
  Typography,
} from '../../components';
import { useBusiness, useFormatters, usePermission } from '../../hooks';
import { SupplyTermsRow } from '../suppliers/SupplyTermsRow';

export const productFormSchema = productFieldsSchema.extend({
  pricePaise: amountPaiseField,
  gstEffectiveFrom: dateField,
});

export type ProductFormValues = z.infer<typeof productFormSchema>;

const QUANTITY_STEP_OPTIONS = [1, 0.5, 0.25].map((value) => ({ value, label: String(value) }));

export function ProductOptionFields({
  control,
  product,
}: {
  control: Control<ProductFormValues>;
  product: Product | null;
}): ReactElement {
  const { t } = useTranslation();
  const business = useBusiness();
  const canEditCost = usePermission('manage_accounts');
  const { formatFullDate } = useFormatters();
  const [tracksStock, gstRatePercent] = useWatch({
    control,
    name: ['tracksStock', 'gstRatePercent'],
  });
  return (
    <>
      <FormDecimalField
        isOptional
        control={control}
        name="lowStockThreshold"
        label={t('catalogue.lowStockThreshold')}
        hint={t(tracksStock ? 'catalogue.lowStockThresholdHint' : 'catalogue.stockNotTracked')}
      />
      <MoreOptions>
        {product && (
          <SupplyTermsRow
            product={product}
            title={t(canEditCost ? 'suppliers.costs.title' : 'suppliers.supplier')}
          />
        )}
        <FormSwitchField
          control={control}
          name="tracksStock"
          label={t('catalogue.tracksStock')}
          hint={t('catalogue.tracksStockHint')}
        />
        <FormChoiceField
          control={control}
          name="quantityStep"
          label={t('catalogue.quantityStep')}
          hint={t('catalogue.quantityStepHint')}
          options={QUANTITY_STEP_OPTIONS}
        />
        {business.gstin !== null && (
          <>
            <FormTextField
              isOptional
              control={control}
              name="hsnCode"
              label={t('catalogue.hsnCode')}
              inputMode="numeric"
            />
            <FormDecimalField
              control={control}
              name="gstRatePercent"
              label={t('catalogue.gstRate')}
              hint={t('catalogue.gstRateHint')}
              suffix="%"
            />
            {product && gstRatePercent !== product.gstRatePercent && (
              <FormDateField
                control={control}
                name="gstEffectiveFrom"
                label={t('catalogue.gstFrom')}
                hint={t('catalogue.gstFromHint')}
              />
            )}
            {product?.earlierGstRates.map(({ beforeDate, gstRatePercent: rate }) => (
              <Typography key={beforeDate} variant="caption" color="textSecondary">
                {t('catalogue.earlierGstRate', { rate, date: formatFullDate(beforeDate) })}
              </Typography>
            ))}
          </>
        )}
      </MoreOptions>
    </>
  );
}
