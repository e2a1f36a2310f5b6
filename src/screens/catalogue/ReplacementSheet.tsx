import { amountPaiseField, dateField } from '@domain/fields';
import type { Product } from '@domain/product';
import { getPackRatio } from '@domain/quantities';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  FormAmountField,
  FormDateField,
  FormSheet,
  FormSwitchField,
  InlineNotice,
  useZodForm,
} from '../../components';
import { useFormatters, useToday } from '../../hooks';
import type { AnswerHandler } from '../shared/QuestionSheet';
import type { ProductFormValues } from './ProductOptionFields';

const replacementFormSchema = z.object({
  pricePaise: amountPaiseField,
  fromDate: dateField,
  scalesQuantities: z.boolean(),
});
export type ReplacementValues = z.infer<typeof replacementFormSchema>;

interface ReplacementSheetProps {
  product: Product;
  values: ProductFormValues;
  /** Omitted when the price in the editor is still that of another pack size. */
  pricePaise: number | undefined;
  onAnswer: AnswerHandler<ReplacementValues>;
}

export function ReplacementSheet({
  product,
  values,
  pricePaise,
  onAnswer,
}: ReplacementSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatPackSize, formatQuantity } = useFormatters();
  const today = useToday();
  const form = useZodForm(replacementFormSchema, {
    pricePaise,
    fromDate: today,
    scalesQuantities: true,
  });
  const { control } = form;
  const [fromDate, scalesQuantities] = useWatch({
    control,
    name: ['fromDate', 'scalesQuantities'],
  });
  const packRatio = getPackRatio(product, values) ?? 1;

  return (
    <FormSheet
      title={t('catalogue.replacement.title')}
      subtitle={`${values.name} · ${formatPackSize(values)}`}
      form={form}
      onSubmit={onAnswer}
      onClose={() => onAnswer(null)}
    >
      <FormAmountField
        control={control}
        name="pricePaise"
        label={t('prices.price')}
        hint={t('catalogue.replacement.priceHint')}
      />
      <FormDateField
        control={control}
        name="fromDate"
        label={t('common.fromDate')}
        hint={t(`catalogue.replacement.${fromDate > today ? 'staysActive' : 'turnsOff'}`)}
        minDate={today}
      />
      {packRatio !== 1 && (
        <FormSwitchField
          control={control}
          name="scalesQuantities"
          label={t('catalogue.replacement.keepAmount')}
          hint={t('catalogue.replacement.keepAmountHint')}
        />
      )}
      <InlineNotice
        tone="warning"
        message={t('catalogue.replacement.message', {
          oldQuantity: formatQuantity(1, product),
          newQuantity: formatQuantity(scalesQuantities ? packRatio : 1, values),
        })}
      />
    </FormSheet>
  );
}
