import { getEarlierDate } from '@domain/dates';
import { dateField, stockQuantityField } from '@domain/fields';
import { listReceivedLines, type PurchaseType } from '@domain/purchase';
import type { Supplier } from '@domain/supplier';
import type { SupplierOrder } from '@domain/supplierOrder';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  FormDateField,
  FormDecimalField,
  FormSheet,
  InlineNotice,
  useToast,
  useZodForm,
} from '../../components';
import { useFormatters, useService, useToday } from '../../hooks';
import type { SupplyRows } from '../../hooks/queries/suppliers';
import { recordPurchase } from '../../services/suppliers';
import { listSuppliedProducts, listUnmatchedLines, sumProductQuantity } from './orderLines';
import { describeLines, formatPackSuffix } from './supplyText';

const purchaseFormSchema = z.object({
  date: dateField,
  lines: z.array(z.object({ productId: z.string(), qty: stockQuantityField.nullable() })),
});
type PurchaseFormValues = z.infer<typeof purchaseFormSchema>;

/** Only against an order does a receipt of nothing mean something: that the goods did not come. */
const nonEmptyFormSchema = purchaseFormSchema.refine(({ lines }) => lines.some(({ qty }) => qty), {
  path: ['lines', 0, 'qty'],
  error: 'NUMBER_NOT_POSITIVE',
});

interface PurchaseSheetProps {
  rows: SupplyRows;
  supplier: Supplier;
  type: PurchaseType;
  /** The outstanding part of the order that is being received. */
  order?: SupplierOrder;
  onClose: () => void;
}

export function PurchaseSheet({
  rows,
  supplier,
  type,
  order,
  onClose,
}: PurchaseSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const showToast = useToast();
  const savePurchase = useService(recordPurchase);
  // Fixed while the sheet is open, because the form's lines are bound by index.
  const [products] = useState(() =>
    order
      ? rows.products.filter(({ id }) => sumProductQuantity(order.lines, id) > 0)
      : listSuppliedProducts(rows.products, supplier.id),
  );
  const form = useZodForm(order ? purchaseFormSchema : nonEmptyFormSchema, {
    date: getEarlierDate(order?.date ?? today, today),
    lines: products.map(({ id }) => ({
      productId: id,
      qty: order ? sumProductQuantity(order.lines, id) : null,
    })),
  });
  const { control } = form;
  const selectedDate = useWatch({ control, name: 'date' });
  const orderKey = { supplierId: supplier.id, date: order?.date ?? selectedDate };
  const receivedLines = type === 'receipt' ? listReceivedLines(rows.purchases, orderKey) : [];
  const receivedTexts = describeLines({ t, formatters }, receivedLines, rows.products);
  const unmatchedLines = order ? listUnmatchedLines(rows, order) : [];

  async function submitPurchase(values: PurchaseFormValues): Promise<void> {
    const lines = values.lines
      .map(({ productId, qty }) => ({ productId, qty: qty ?? 0 }))
      .filter(({ qty }) => order || qty > 0);
    const dates = { date: values.date, orderDate: orderKey.date };
    await savePurchase({ supplierId: supplier.id, type, ...dates, lines });
    showToast(t('common.saved'));
  }

  return (
    <FormSheet
      title={t(`suppliers.entryTypes.${type}`)}
      subtitle={supplier.name}
      form={form}
      onSubmit={submitPurchase}
      onClose={onClose}
    >
      {receivedTexts.length > 0 && (
        <InlineNotice
          tone="warning"
          title={t('suppliers.alreadyReceived')}
          message={receivedTexts.join('\n')}
        />
      )}
      {unmatchedLines.length > 0 && (
        <InlineNotice
          tone="warning"
          title={t('suppliers.duplicate.message')}
          message={describeLines({ t, formatters }, unmatchedLines, rows.products).join('\n')}
        />
      )}
      {products.map((product, index) => (
        <FormDecimalField
          key={product.id}
          control={control}
          name={`lines.${index}.qty`}
          label={product.name}
          suffix={formatPackSuffix({ t, formatters }, product)}
        />
      ))}
      <FormDateField control={control} name="date" label={t('common.date')} maxDate={today} />
    </FormSheet>
  );
}
