import type { Customer } from '@domain/customer';
import { PAYMENT_MODES, type PaymentMode } from '@domain/enums';
import { listPaymentPermissions, paymentPayloadSchema } from '@domain/payment';
import { hasPermission, type MemberAccess } from '@domain/permissions';
import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import {
  Button,
  Column,
  FormAmountField,
  FormChoiceField,
  FormDateField,
  FormScreen,
  FormSelectField,
  FormTextField,
  useZodForm,
} from '../../components';
import { useMember, useToday } from '../../hooks';
import { formatAddress } from '../shared/displayText';
import { BalancePreview } from './BalancePreview';
import { useDueOptions } from './useDueOptions';

export function listAllowedModes(member: MemberAccess): PaymentMode[] {
  return PAYMENT_MODES.filter((mode) =>
    listPaymentPermissions(mode).some((permission) => hasPermission(member, permission)),
  );
}

const paymentFormSchema = paymentPayloadSchema.omit({ id: true });
export type PaymentValues = z.output<typeof paymentFormSchema>;

interface PaymentFormProps {
  customers: readonly Customer[];
  /** With a `customerId`, the customer cannot be changed. */
  defaults: { customerId?: string; mode?: PaymentMode };
  onSubmit: (values: PaymentValues) => Promise<void>;
}

export function PaymentForm({ customers, defaults, onSubmit }: PaymentFormProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const modes = listAllowedModes(useMember());
  const form = useZodForm(paymentFormSchema, {
    mode: 'cash',
    date: today,
    reference: null,
    ...defaults,
  });
  const { control } = form;
  const [customerId, amountPaise] = useWatch({ control, name: ['customerId', 'amountPaise'] });
  const customerOptions = useMemo(
    () =>
      customers.map((customer) => ({
        value: customer.id,
        label: customer.name,
        description: formatAddress(customer),
      })),
    [customers],
  );
  const selectedCustomer = customers.find(({ id }) => id === customerId);
  const dueOptions = useDueOptions(selectedCustomer);
  const isCustomerFixed = defaults.customerId !== undefined;

  return (
    <FormScreen
      title={t('payments.record')}
      subtitle={isCustomerFixed ? selectedCustomer?.name : undefined}
      form={form}
      onSubmit={onSubmit}
    >
      {!isCustomerFixed && (
        <FormSelectField
          control={control}
          name="customerId"
          label={t('common.customer')}
          options={customerOptions}
        />
      )}
      <Column gap="sm">
        <FormAmountField
          autoFocus={isCustomerFixed}
          control={control}
          name="amountPaise"
          label={t('common.amount')}
        />
        {selectedCustomer && (
          <BalancePreview customer={selectedCustomer} changePaise={-amountPaise} />
        )}
        {!amountPaise &&
          dueOptions.map((option) => (
            <Button
              key={option.value}
              label={option.label}
              variant="secondary"
              size="compact"
              onPress={() =>
                form.setValue('amountPaise', option.amountPaise, {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
      </Column>
      <FormChoiceField
        control={control}
        name="mode"
        label={t('payments.mode')}
        options={modes.map((value) => ({ value, label: t(`common.paymentModes.${value}`) }))}
      />
      <FormDateField control={control} name="date" label={t('common.date')} maxDate={today} />
      <FormTextField
        isOptional
        control={control}
        name="reference"
        label={t('payments.reference')}
        hint={t('payments.referenceHint')}
      />
    </FormScreen>
  );
}
