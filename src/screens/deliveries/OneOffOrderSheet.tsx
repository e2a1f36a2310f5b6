import type { Customer } from '@domain/customer';
import { SHIFTS, type Shift } from '@domain/enums';
import { dateField, idField, positiveLineQuantityField } from '@domain/fields';
import type { Product } from '@domain/product';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  FormDateField,
  FormSheet,
  FormSwitchField,
  MoreOptions,
  useToast,
  useZodForm,
} from '../../components';
import { Button } from '../../components/basics/Button';
import { useService, useToday } from '../../hooks';
import { addOrder } from '../../services/deliveries';
import { ProductField, ProductQuantityField, ShiftField } from '../subscriptions/productFields';
import { ProductLoader } from './ProductLoader';

interface OneOffOrderSheetProps {
  customer: Customer;
  date: string;
  shift?: Shift;
  onClose: () => void;
}

const orderFormSchema = z.object({
  productId: idField,
  quantity: positiveLineQuantityField,
  date: dateField,
  shift: z.enum(SHIFTS),
  isDelivered: z.boolean(),
});

export function OrderButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t('deliveries.order')}
      icon="add"
      variant="secondary"
      size="compact"
      onPress={onPress}
    />
  );
}

export function OneOffOrderSheet(props: OneOffOrderSheetProps): ReactElement {
  return (
    <ProductLoader onClose={props.onClose}>
      {(products) => <OrderForm {...props} products={products.filter(({ active }) => active)} />}
    </ProductLoader>
  );
}

function OrderForm({
  customer,
  date,
  shift = 'morning',
  products,
  onClose,
}: OneOffOrderSheetProps & { products: Product[] }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const today = useToday();
  const saveOrder = useService(addOrder);
  const form = useZodForm(orderFormSchema, {
    productId: products.length === 1 ? products[0]?.id : undefined,
    quantity: 1,
    date,
    shift,
    isDelivered: false,
  });
  const { control } = form;
  const [productId, orderDate] = useWatch({ control, name: ['productId', 'date'] });
  const product = products.find(({ id }) => id === productId);
  const canBeDelivered = orderDate <= today;

  async function submitOrder(values: z.output<typeof orderFormSchema>): Promise<void> {
    const isDelivered = canBeDelivered && values.isDelivered;
    await saveOrder({ ...values, customerId: customer.id, isDelivered });
    showToast(t('deliveries.orderAdded'));
  }

  return (
    <FormSheet
      title={t('deliveries.order')}
      subtitle={customer.name}
      form={form}
      onSubmit={submitOrder}
      onClose={onClose}
    >
      <ProductField control={control} name="productId" products={products} />
      {product && <ProductQuantityField control={control} name="quantity" product={product} />}
      <FormDateField control={control} name="date" label={t('common.date')} />
      {canBeDelivered && (
        <FormSwitchField
          control={control}
          name="isDelivered"
          label={t('deliveries.alreadyDelivered')}
        />
      )}
      <MoreOptions>
        <ShiftField control={control} name="shift" />
      </MoreOptions>
    </FormSheet>
  );
}
