import { dateField, noteField, positiveStockQuantityField } from '@domain/fields';
import type { Product } from '@domain/product';
import { listReceivedLines, type PurchaseType } from '@domain/purchase';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  FormChoiceField,
  FormDateField,
  FormDecimalField,
  FormSheet,
  FormTextField,
  InlineNotice,
  useToast,
  useZodForm,
} from '../../components';
import { useFormatters, useService, useToday } from '../../hooks';
import type { SupplyRows } from '../../hooks/queries/suppliers';
import { recordStockMovement } from '../../services/catalogue';
import { recordPurchase } from '../../services/suppliers';
import { sumProductQuantity } from '../suppliers/orderLines';
import { formatPackSuffix } from '../suppliers/supplyText';

const REASONS_BY_TYPE = {
  inward: ['receipt', 'otherInward'],
  adjust: ['wastage', 'surplus', 'return'],
} as const;

const movementFormSchema = z.object({
  reason: z.enum([...REASONS_BY_TYPE.inward, ...REASONS_BY_TYPE.adjust]),
  quantity: positiveStockQuantityField,
  date: dateField,
  note: noteField.nullable(),
});
type MovementFormValues = z.infer<typeof movementFormSchema>;

function isPurchaseType(reason: MovementFormValues['reason']): reason is PurchaseType {
  return reason === 'receipt' || reason === 'return';
}

export interface MovementTarget {
  product: Product;
  type: 'inward' | 'adjust';
}

export function StockMovementSheet({
  product,
  type,
  rows,
  onClose,
}: MovementTarget & { rows: SupplyRows; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const showToast = useToast();
  const recordMovement = useService(recordStockMovement);
  const savePurchase = useService(recordPurchase);
  const supplier = rows.suppliers.find(({ id, active }) => active && id === product.supplierId);
  const reasons = REASONS_BY_TYPE[type].filter((value) => supplier || !isPurchaseType(value));
  const form = useZodForm(movementFormSchema, { reason: reasons[0], date: today, note: null });
  const { control } = form;
  const [reason, date] = useWatch({ control, name: ['reason', 'date'] });
  const receivedLines = supplier
    ? listReceivedLines(rows.purchases, { supplierId: supplier.id, date })
    : [];
  const receivedQty = sumProductQuantity(receivedLines, product.id);

  async function submitMovement({ quantity, note }: MovementFormValues): Promise<void> {
    const productId = product.id;
    if (supplier && isPurchaseType(reason)) {
      await savePurchase({
        supplierId: supplier.id,
        type: reason,
        date,
        lines: [{ productId, qty: quantity }],
      });
    } else {
      const qty = reason === 'wastage' || reason === 'return' ? -quantity : quantity;
      await recordMovement({ productId, type, qty, date, note });
    }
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
      {reasons.length > 1 && (
        <FormChoiceField
          control={control}
          name="reason"
          label={t(type === 'inward' ? 'stock.source' : 'common.reason')}
          options={reasons.map((value) => ({
            value,
            label: t(`stock.reasons.${value}`, { name: supplier?.name }),
          }))}
        />
      )}
      {receivedQty > 0 && reason === 'receipt' && (
        <InlineNotice
          tone="warning"
          title={t('suppliers.alreadyReceived')}
          message={formatters.formatQuantity(receivedQty, product)}
        />
      )}
      <FormDecimalField
        control={control}
        name="quantity"
        label={t('common.quantity')}
        suffix={formatPackSuffix({ t, formatters }, product)}
      />
      <FormDateField control={control} name="date" label={t('common.date')} maxDate={today} />
      {!isPurchaseType(reason) && (
        <FormTextField isOptional control={control} name="note" label={t('common.note')} />
      )}
    </FormSheet>
  );
}
