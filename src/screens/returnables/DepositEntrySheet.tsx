import { depositEntryPayloadSchema } from '@domain/depositEntry';
import { DEPOSIT_ENTRY_KINDS, PAYMENT_MODES } from '@domain/enums';
import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormAmountField,
  FormChoiceField,
  FormDateField,
  FormSheet,
  useZodForm,
} from '../../components';
import { useService, useToday } from '../../hooks';
import { recordDepositEntry } from '../../services/ledger';

const depositEntrySchema = depositEntryPayloadSchema.omit({ id: true });

interface DepositEntrySheetProps {
  customerId: string;
  depositPaise: number;
  onClose: () => void;
}

export function DepositEntrySheet({
  customerId,
  depositPaise,
  onClose,
}: DepositEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const record = useService(recordDepositEntry);
  const form = useZodForm(depositEntrySchema, {
    customerId,
    kind: 'received',
    mode: 'cash',
    date: today,
  });
  const isReceived = useWatch({ control: form.control, name: 'kind' }) === 'received';
  const kindOptions = DEPOSIT_ENTRY_KINDS.map((kind) => ({
    value: kind,
    label: t(`returnables.depositKinds.${kind}`),
  }));
  return (
    <FormSheet
      title={t('returnables.depositEntry')}
      subtitle={t('returnables.depositAmount', { amount: formatRupees(depositPaise) })}
      form={form}
      onSubmit={record}
      onClose={onClose}
    >
      {depositPaise > 0 && (
        <FormChoiceField
          control={form.control}
          name="kind"
          label={t('returnables.depositKind')}
          options={kindOptions}
        />
      )}
      <FormAmountField control={form.control} name="amountPaise" label={t('common.amount')} />
      {isReceived && (
        <FormChoiceField
          control={form.control}
          name="mode"
          label={t('payments.mode')}
          options={PAYMENT_MODES.map((value) => ({
            value,
            label: t(`common.paymentModes.${value}`),
          }))}
        />
      )}
      <FormDateField control={form.control} name="date" label={t('common.date')} maxDate={today} />
    </FormSheet>
  );
}
