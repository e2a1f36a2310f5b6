import type { Customer } from '@domain/customer';
import type { Delivery } from '@domain/delivery';
import type { PaymentMode, Shift } from '@domain/enums';
import { getPlannedQuantity } from '@domain/marks';
import { formatRupees } from '@domain/money';
import { buildPriceIndex } from '@domain/prices';
import { createRowLookup } from '@domain/writes';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  FormDateField,
  FormSheet,
  FormSwitchField,
  MoreOptions,
  QueryFallback,
  useToast,
  useZodForm,
} from '../../components';
import { useFormatters, useService, useToday } from '../../hooks';
import { useBasketProducts, type PricedProducts } from '../../hooks/queries/doorSales';
import { orderBasket, sellBasket } from '../../services/basket';
import { usePaymentSaver } from '../payments/usePaymentSaver';
import { ShiftField } from '../subscriptions/productFields';
import { BasketActions } from './BasketActions';
import {
  basketFormSchema,
  getTotalPaise,
  getUsualPricePaise,
  isSale,
  listDueLines,
  listIncludedLines,
  toBasket,
  type BasketValues,
} from './basketForm';
import { BasketProducts } from './BasketProducts';

interface BasketSheetProps {
  /** A sale starts as handed over, and an order as pending. The member can change that. */
  mode: 'sale' | 'order';
  customer: Customer;
  date: string;
  shift?: Shift;
  /** The stop's lines. A sale can deliver the pending ones too, and count them in its total. */
  lines?: readonly Delivery[];
  onClose: () => void;
}

export function BasketSheet(props: BasketSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const query = useBasketProducts(props.customer.id);
  const title = t(props.mode === 'sale' ? 'deliveries.basket.title' : 'deliveries.order');
  if (query.data) return <BasketForm {...props} {...query.data} title={title} />;
  if (!query.error) return null;
  return (
    <BottomSheet title={title} onClose={props.onClose}>
      <QueryFallback query={query} />
    </BottomSheet>
  );
}

function BasketForm({
  mode,
  customer,
  date,
  shift = 'morning',
  lines: stopLines = [],
  products,
  priceVersions,
  ...sheetProps
}: BasketSheetProps & PricedProducts & { title: string }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const showToast = useToast();
  const today = useToday();
  const saveOrder = useService(orderBasket);
  const saveSale = useService(sellBasket);
  const { confirmDistinct, questionSheet } = usePaymentSaver();
  const activeProducts = products.filter((product) => product.active);
  const initialProducts = activeProducts.length === 1 ? activeProducts : [];
  const form = useZodForm(basketFormSchema, {
    items: initialProducts.map(({ id }) => ({ productId: id, quantity: 1, salePricePaise: null })),
    date,
    shift,
    isDelivered: mode === 'sale',
    includesStop: true,
  });
  const { control } = form;
  const values = useWatch({ control, compute: (current: BasketValues) => current });
  const getProduct = createRowLookup('products', products);
  const sources = {
    customer,
    today,
    getProduct,
    stopLines,
    prices: buildPriceIndex(priceVersions),
  };
  const dueLines = listDueLines(values, sources);

  function describeLine(line: Delivery): string {
    const product = getProduct(line.productId);
    return `${formatQuantity(getPlannedQuantity(line), product)} ${product.name}`;
  }

  function describeDueLines(): string {
    const amountPaise = getTotalPaise({ ...values, items: [], includesStop: true }, sources);
    const goods = dueLines.map(describeLine).join(', ');
    return amountPaise === null ? goods : `${goods} · ${formatRupees(amountPaise)}`;
  }

  /** Resolves to false if nothing was saved, which keeps the sheet open. */
  async function submitBasket(
    submitted: BasketValues,
    paymentMode?: PaymentMode,
  ): Promise<boolean> {
    const basket = toBasket(submitted, customer.id);
    if (!isSale(submitted, sources)) {
      await saveOrder(basket);
      showToast(t('deliveries.orderAdded'));
      return true;
    }
    const sale = { ...basket, pendingLines: listIncludedLines(submitted, sources) };
    if (!paymentMode) {
      await saveSale(sale);
      showToast(t('deliveries.basket.sold'));
      return true;
    }
    const payment = { mode: paymentMode, amountPaise: getTotalPaise(submitted, sources) ?? 0 };
    const distinctFromIds = await confirmDistinct({
      ...payment,
      customerId: customer.id,
      date: today,
    });
    if (!distinctFromIds) return false;
    await saveSale({ ...sale, payment: { ...payment, distinctFromIds } });
    showToast(t('deliveries.basket.paid', { amount: formatRupees(payment.amountPaise) }));
    return true;
  }

  const timeFields = (
    <>
      <FormDateField control={control} name="date" label={t('common.date')} />
      {values.date <= today && (
        <FormSwitchField
          control={control}
          name="isDelivered"
          label={t('deliveries.alreadyDelivered')}
        />
      )}
    </>
  );

  return (
    <FormSheet
      {...sheetProps}
      subtitle={customer.name}
      form={form}
      onSubmit={submitBasket}
      renderActions={({ submitForm, isRunning }) => (
        <BasketActions
          isSale={isSale(values, sources)}
          isDisabled={isRunning || values.items.length === 0}
          totalPaise={getTotalPaise(values, sources)}
          onSubmit={(paymentMode) =>
            submitForm((submitted) => submitBasket(submitted, paymentMode))
          }
        />
      )}
    >
      {mode === 'order' && timeFields}
      {dueLines.length > 0 && (
        <FormSwitchField
          control={control}
          name="includesStop"
          label={t('deliveries.basket.includeStop')}
          hint={describeDueLines()}
        />
      )}
      <BasketProducts
        control={control}
        products={products}
        getPricePaise={(productId) => getUsualPricePaise(sources, productId, values.date)}
      />
      <MoreOptions>
        {mode === 'sale' && timeFields}
        <ShiftField control={control} name="shift" />
      </MoreOptions>
      {questionSheet}
    </FormSheet>
  );
}
