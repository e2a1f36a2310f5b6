import { PAYMENT_MODES, type PaymentMode } from '@domain/enums';
import { formatRupees } from '@domain/money';
import { listPaymentPermissions } from '@domain/payment';
import { hasPermission, type MemberAccess } from '@domain/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  FormAmountField,
  FormChoiceField,
  FormDateField,
  FormScreen,
  FormSheet,
  FormTextField,
  SwitchRow,
} from '../../components';
import { useMember, useToday } from '../../hooks';
import { formatAddress } from '../shared/displayText';
import { BalancePreview } from './BalancePreview';
import { useDueOptions } from './useDueOptions';
import { usePaymentForm, type PaymentFormOptions, type PaymentFormState } from './usePaymentForm';

export function listAllowedModes(member: MemberAccess): PaymentMode[] {
  return PAYMENT_MODES.filter((mode) =>
    listPaymentPermissions(mode).some((permission) => hasPermission(member, permission)),
  );
}

function AmountFields({ state }: { state: PaymentFormState }): ReactElement {
  const { t } = useTranslation();
  const { form, customer, amountPaise, offeredRoundOffPaise, roundOffPaise } = state;
  const dueOptions = useDueOptions(customer);
  const otherOptions = dueOptions.filter((option) => option.amountPaise !== amountPaise);
  const isCustomAmount = Boolean(amountPaise) && otherOptions.length === dueOptions.length;
  return (
    <Column gap="sm">
      <FormAmountField
        autoFocus={!form.formState.defaultValues?.amountPaise}
        control={form.control}
        name="amountPaise"
        label={t('common.amount')}
      />
      {offeredRoundOffPaise > 0 && (
        <SwitchRow
          label={t('payments.roundOffOffer', { amount: formatRupees(offeredRoundOffPaise) })}
          value={roundOffPaise > 0}
          onChange={state.setIsRoundedOff}
        />
      )}
      <BalancePreview customer={customer} changePaise={-amountPaise - roundOffPaise} />
      {!isCustomAmount &&
        otherOptions.map((option) => (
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
  );
}

function DetailFields({ form: { control } }: Pick<PaymentFormState, 'form'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const modes = listAllowedModes(useMember());
  return (
    <>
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
    </>
  );
}

export function PaymentForm(options: PaymentFormOptions): ReactElement {
  const { t } = useTranslation();
  const state = usePaymentForm(options);
  return (
    <FormScreen
      title={t('payments.record')}
      subtitle={options.customer.name}
      form={state.form}
      onSubmit={state.submitPayment}
    >
      <AmountFields state={state} />
      <DetailFields form={state.form} />
      {state.questionSheet}
    </FormScreen>
  );
}

interface PaymentFormSheetProps extends PaymentFormOptions {
  /** Asks only for the amount, which is cash received today. */
  isCashOnly?: boolean;
  onClose: () => void;
}

export function PaymentFormSheet({
  isCashOnly = false,
  onClose,
  ...options
}: PaymentFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const state = usePaymentForm(options);
  const { customer, form } = state;
  return (
    <FormSheet
      title={isCashOnly ? t('routeRun.collectCash') : customer.name}
      subtitle={isCashOnly ? customer.name : formatAddress(customer) || undefined}
      form={form}
      onSubmit={state.submitPayment}
      onClose={onClose}
    >
      <AmountFields state={state} />
      {!isCashOnly && <DetailFields form={form} />}
      {state.questionSheet}
    </FormSheet>
  );
}
