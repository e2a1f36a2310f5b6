import type { Customer } from '@domain/customer';
import { positiveAmountPaiseField, reasonField } from '@domain/fields';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  FormAmountField,
  FormChoiceField,
  FormScreen,
  FormTextField,
  InlineNotice,
  useZodForm,
} from '../../components';
import { useSyncStatus } from '../../hooks';
import { BalancePreview } from '../payments/BalancePreview';
import { useAdjustmentSubmit } from './useAdjustmentSubmit';

function OfflineAdjustmentNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { errorCode } = useSyncStatus();
  if (errorCode !== 'OFFLINE') return null;
  return (
    <InlineNotice
      tone="warning"
      icon="cloud-offline-outline"
      message={t('ledger.adjustment.offline')}
    />
  );
}

const DIRECTIONS = ['credit', 'debit'] as const;
const SIGNS = { credit: -1, debit: 1 };

const adjustmentFormSchema = z.object({
  direction: z.enum(DIRECTIONS),
  amountPaise: positiveAmountPaiseField,
  note: reasonField,
});

export function AmountAdjustmentForm({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const submitAdjustment = useAdjustmentSubmit();
  const form = useZodForm(adjustmentFormSchema, { direction: 'credit', note: '' });
  const [direction, amountPaise] = useWatch({
    control: form.control,
    name: ['direction', 'amountPaise'],
  });
  const changePaise = SIGNS[direction] * amountPaise;

  return (
    <FormScreen
      title={t('ledger.adjustment.title')}
      subtitle={customer.name}
      form={form}
      onSubmit={({ note }) =>
        submitAdjustment({ customerId: customer.id, amountPaise: changePaise, note })
      }
    >
      <OfflineAdjustmentNotice />
      <FormChoiceField
        control={form.control}
        name="direction"
        label={t('ledger.adjustment.direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`ledger.adjustment.${value}`) }))}
      />
      <FormAmountField control={form.control} name="amountPaise" label={t('common.amount')} />
      <FormTextField
        control={form.control}
        name="note"
        label={t('common.reason')}
        hint={t('ledger.adjustment.reasonHint')}
      />
      <BalancePreview customer={customer} changePaise={changePaise} />
    </FormScreen>
  );
}
