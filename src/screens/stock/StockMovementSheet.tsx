import { dateField, noteField, positiveStockQuantityField } from '@domain/fields';
import type { Product } from '@domain/product';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  FormChoiceField,
  FormDateField,
  FormDecimalField,
  FormSheet,
  FormTextField,
  useToast,
  useZodForm,
} from '../../components';
import { useFormatters, useService, useToday } from '../../hooks';
import { recordStockMovement } from '../../services/catalogue';

const movementFormSchema = z.object({
  sign: z.literal([1, -1]),
  quantity: positiveStockQuantityField,
  date: dateField,
  note: noteField.nullable(),
});

export interface MovementTarget {
  product: Product;
  type: 'inward' | 'adjust';
}

export function StockMovementSheet({
  product,
  type,
  onClose,
}: MovementTarget & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatPackSize } = useFormatters();
  const today = useToday();
  const showToast = useToast();
  const recordMovement = useService(recordStockMovement);
  const form = useZodForm(movementFormSchema, {
    sign: type === 'inward' ? 1 : -1,
    date: today,
    note: null,
  });
  const { control } = form;

  async function submitMovement({
    sign,
    quantity,
    date,
    note,
  }: z.infer<typeof movementFormSchema>): Promise<void> {
    await recordMovement({ productId: product.id, type, qty: sign * quantity, date, note });
    showToast(t('common.saved'));
  }

  return (
    <FormSheet
      title={t(`stock.${type}`)}
      subtitle={product.name}
      form={form}
      onSubmit={submitMovement}
      onClose={onClose}
    >
      {type === 'adjust' && (
        <FormChoiceField
          control={control}
          name="sign"
          label={t('common.reason')}
          options={[
            { value: -1, label: t('stock.wastage') },
            { value: 1, label: t('stock.surplus') },
          ]}
        />
      )}
      <FormDecimalField
        control={control}
        name="quantity"
        label={t('common.quantity')}
        suffix={
          product.packSize === 1
            ? t(`common.units.${product.unit}`)
            : `× ${formatPackSize(product)}`
        }
      />
      <FormDateField control={control} name="date" label={t('common.date')} maxDate={today} />
      <FormTextField isOptional control={control} name="note" label={t('common.note')} />
    </FormSheet>
  );
}
