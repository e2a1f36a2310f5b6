import type { Supplier } from '@domain/supplier';
import { SUPPLIER_ENTRY_TYPES, supplierEntryFieldsSchema } from '@domain/supplierEntry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import {
  FormAmountField,
  FormChoiceField,
  FormDateField,
  FormSheet,
  FormTextField,
  useToast,
  useZodForm,
} from '../../components';
import { useService, useToday } from '../../hooks';
import { recordSupplierEntry } from '../../services/suppliers';

interface SupplierEntrySheetProps {
  supplier: Supplier;
  onClose: () => void;
}

export function SupplierEntrySheet({ supplier, onClose }: SupplierEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const showToast = useToast();
  const saveEntry = useService(recordSupplierEntry);
  const form = useZodForm(supplierEntryFieldsSchema, { type: 'payment', date: today, note: null });
  const { control } = form;

  async function submitEntry(values: z.infer<typeof supplierEntryFieldsSchema>): Promise<void> {
    await saveEntry({ ...values, supplierId: supplier.id });
    showToast(t('common.saved'));
  }

  return (
    <FormSheet
      title={t('suppliers.pay')}
      subtitle={supplier.name}
      form={form}
      onSubmit={submitEntry}
      onClose={onClose}
    >
      <FormAmountField control={control} name="amountPaise" label={t('common.amount')} />
      <FormChoiceField
        control={control}
        name="type"
        label={t('suppliers.entryType')}
        options={SUPPLIER_ENTRY_TYPES.map((value) => ({
          value,
          label: t(`suppliers.entryTypes.${value}`),
        }))}
      />
      <FormDateField control={control} name="date" label={t('common.date')} maxDate={today} />
      <FormTextField isOptional control={control} name="note" label={t('common.note')} />
    </FormSheet>
  );
}
