import { SHIFTS } from '@domain/enums';
import type { Product } from '@domain/product';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormChoiceField,
  FormSelectField,
  FormStepperField,
  type FieldBinding,
} from '../../components';
import { useFormatters } from '../../hooks';

interface ProductFieldProps<Values extends FieldValues> extends FieldBinding<Values> {
  /** Only the active ones are offered. */
  products: readonly Product[];
  emptyLabel?: string;
  onValueChange?: () => void;
}

export function ProductField<Values extends FieldValues>({
  products,
  ...fieldProps
}: ProductFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { formatPackSize } = useFormatters();
  const options = products
    .filter((product) => product.active)
    .map((product) => ({
      value: product.id,
      label: product.name,
      description: formatPackSize(product),
    }));
  return <FormSelectField {...fieldProps} label={t('common.product')} options={options} />;
}

interface ProductQuantityFieldProps<Values extends FieldValues> extends FieldBinding<Values> {
  product: Product;
  label?: string;
}

export function ProductQuantityField<Values extends FieldValues>({
  product,
  label,
  ...binding
}: ProductQuantityFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  return (
    <FormStepperField
      {...binding}
      label={label ?? t('common.quantity')}
      step={product.quantityStep}
      min={product.quantityStep}
      formatValue={(quantity) => formatQuantity(quantity, product)}
    />
  );
}

export function ShiftField<Values extends FieldValues>(
  binding: FieldBinding<Values>,
): ReactElement {
  const { t } = useTranslation();
  const options = SHIFTS.map((shift) => ({ value: shift, label: t(`common.shifts.${shift}`) }));
  return <FormChoiceField {...binding} label={t('subscriptions.shift')} options={options} />;
}
