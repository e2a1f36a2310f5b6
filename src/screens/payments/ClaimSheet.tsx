import type { Customer } from '@domain/customer';
import { paymentClaimPayloadSchema } from '@domain/paymentClaim';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import {
  FormAmountField,
  FormSheet,
  FormTextField,
  InlineNotice,
  useZodForm,
} from '../../components';
import { useService } from '../../hooks';
import { recordClaim } from '../../services/ledger';

const claimFormSchema = paymentClaimPayloadSchema.pick({ amountPaise: true, reference: true });

interface ClaimSheetProps {
  customer: Customer;
  amountPaise: number | null;
  onSaved: () => void;
  onClose: () => void;
}

export function ClaimSheet({
  customer,
  amountPaise,
  onSaved,
  onClose,
}: ClaimSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveClaim = useService(recordClaim);
  const form = useZodForm(claimFormSchema, {
    amountPaise: amountPaise ?? undefined,
    reference: null,
  });

  async function submitClaim(values: z.output<typeof claimFormSchema>): Promise<void> {
    await saveClaim({ ...values, customerId: customer.id });
    onSaved();
  }

  return (
    <FormSheet
      title={t('payments.claim.title')}
      subtitle={customer.name}
      form={form}
      onSubmit={submitClaim}
      onClose={onClose}
    >
      <FormAmountField
        autoFocus={amountPaise === null}
        control={form.control}
        name="amountPaise"
        label={t('common.amount')}
      />
      <FormTextField
        isOptional
        control={form.control}
        name="reference"
        label={t('payments.claim.reference')}
        inputMode="numeric"
      />
      <InlineNotice tone="info" message={t('payments.claim.hint')} />
    </FormSheet>
  );
}
