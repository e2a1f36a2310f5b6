import type { Customer } from '@domain/customer';
import { amountPaiseField, lineQuantityField, noteField } from '@domain/fields';
import type { Product } from '@domain/product';
import { MAX_LINE_QUANTITY } from '@domain/quantities';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  AmountHero,
  CardContainer,
  FormAmountField,
  FormScreen,
  FormStepperField,
  FormTextField,
  ListRow,
  MoreOptions,
  QueryContent,
  useZodForm,
} from '../../components';
import { InlineNotice } from '../../components/content/InlineNotice';
import { LabelValueRow } from '../../components/content/LabelValueRow';
import { useFormatters } from '../../hooks';
import { useAdjustmentPreview, type DeliveryCorrection } from '../../hooks/queries/ledger';
import { useAdjustmentSubmit } from './useAdjustmentSubmit';

interface DeliveryAdjustmentFormProps {
  customer: Customer;
  product: Product;
  delivery: DeliveryCorrection;
  billedQty: number;
  /** The billed quantity, with earlier adjustments. */
  previousQty: number;
}

const correctionFormSchema = z.object({
  deliveredQty: lineQuantityField,
  customAmountPaise: amountPaiseField.nullable(),
  note: noteField.nullable(),
});

export function DeliveryAdjustmentForm({
  customer,
  product,
  delivery,
  billedQty,
  previousQty,
}: DeliveryAdjustmentFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, formatFullDate } = useFormatters();
  const submitAdjustment = useAdjustmentSubmit();
  const isCorrected = previousQty !== billedQty;
  // The usual first correction: a billed day was not delivered, or a skipped day was.
  const oppositeQty = billedQty > 0 ? 0 : 1;
  const form = useZodForm(correctionFormSchema, {
    deliveredQty: isCorrected ? previousQty : oppositeQty,
    customAmountPaise: null,
    note: null,
  });
  const { isSubmitting } = useFormState({ control: form.control });
  const [deliveredQty, customAmountPaise] = useWatch({
    control: form.control,
    name: ['deliveredQty', 'customAmountPaise'],
  });
  const correction = { ...delivery, deliveredQty };
  const previewQuery = useAdjustmentPreview(customer.id, correction, {
    enabled: !isSubmitting,
    keepsPreviousData: true,
  });
  // After a lost response, `previousQty` is refetched with this very correction in it.
  const [submittedPreviousQty, setSubmittedPreviousQty] = useState<number>();
  const initialQty = submittedPreviousQty ?? previousQty;
  const isCredit = deliveredQty < initialQty;

  async function submitCorrection({ note }: z.output<typeof correctionFormSchema>): Promise<void> {
    if (deliveredQty === initialQty) {
      form.setError('deliveredQty', {
        message: t(
          isCorrected ? 'ledger.adjustment.sameAsCorrected' : 'ledger.adjustment.unchanged',
        ),
      });
      return;
    }
    const amountPaise =
      customAmountPaise === null ? undefined : customAmountPaise * (isCredit ? -1 : 1);
    setSubmittedPreviousQty(initialQty);
    await submitAdjustment({ customerId: customer.id, delivery: correction, amountPaise, note });
  }

  return (
    <FormScreen
      title={t('ledger.adjustment.title')}
      subtitle={customer.name}
      form={form}
      onSubmit={submitCorrection}
    >
      <CardContainer>
        <ListRow
          icon="lock-closed-outline"
          tone="neutral"
          title={product.name}
          subtitle={t('ledger.adjustment.billed', {
            quantity: formatQuantity(billedQty, product),
            date: formatFullDate(delivery.date),
          })}
        />
        {isCorrected && (
          <LabelValueRow
            label={t('ledger.adjustment.alreadyCorrected')}
            value={formatQuantity(previousQty, product)}
          />
        )}
        <FormStepperField
          control={form.control}
          name="deliveredQty"
          label={t('ledger.adjustment.deliveredQuantity')}
          step={product.quantityStep}
          min={0}
          max={MAX_LINE_QUANTITY}
          formatValue={(quantity) => formatQuantity(quantity, product)}
        />
      </CardContainer>
      {deliveredQty !== initialQty && (
        <QueryContent query={previewQuery}>
          {({ amountPaise }) => (
            <AmountHero
              tone={isCredit ? 'success' : 'warning'}
              icon={isCredit ? 'remove-circle-outline' : 'add-circle-outline'}
              label={t(isCredit ? 'ledger.adjustment.credit' : 'ledger.adjustment.debit')}
              amountPaise={
                amountPaiseField.safeParse(customAmountPaise).data ?? Math.abs(amountPaise)
              }
            />
          )}
        </QueryContent>
      )}
      {Boolean(previewQuery.data?.coveredQty) && (
        <InlineNotice tone="info" message={t('prices.monthly.correctionNotice')} />
      )}
      <MoreOptions>
        <FormAmountField
          isOptional
          control={form.control}
          name="customAmountPaise"
          label={t('ledger.adjustment.customAmount')}
        />
        <FormTextField isOptional control={form.control} name="note" label={t('common.note')} />
      </MoreOptions>
    </FormScreen>
  );
}
