import { BILLING_CYCLES } from '@domain/billingCycles';
import type { ContainerType } from '@domain/enums';
import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormAmountField,
  FormDecimalField,
  FormSelectField,
  FormTextField,
} from '../../../components';
import { useBusiness, usePermission } from '../../../hooks';
import { LANGUAGE_OPTIONS } from '../../../i18n/languages';
import type { CustomerFormValues } from './customerForm';
import { DeliveryInstructionField } from './deliveryFields';
import { OpeningBalanceFields } from './OpeningBalanceFields';

interface AdditionalCustomerFieldsProps {
  control: Control<CustomerFormValues>;
  isNew: boolean;
  containerTypes: readonly ContainerType[];
}

export function AdditionalCustomerFields({
  control,
  isNew,
  containerTypes,
}: AdditionalCustomerFieldsProps): ReactElement {
  const { t } = useTranslation();
  const business = useBusiness();
  const canManagePayments = usePermission('manage_payments');
  const canManageBilling = usePermission('manage_billing');
  return (
    <>
      {isNew && canManagePayments && (
        <>
          <OpeningBalanceFields
            control={control}
            amountName="openingAmountPaise"
            kindName="openingKind"
          />
          <FormAmountField
            control={control}
            name="openingDepositPaise"
            label={t('returnables.deposit')}
            hint={t('returnables.depositHint')}
            isOptional
          />
        </>
      )}
      {isNew &&
        containerTypes.map((type) => (
          <FormDecimalField
            key={type}
            control={control}
            name={`openingContainers.${type}`}
            label={t(`customers.openingContainers.${type}`)}
            isInteger
            isOptional
          />
        ))}
      <DeliveryInstructionField control={control} name="deliveryInstruction" />
      <FormTextField
        control={control}
        name="notes"
        label={t('customers.notes')}
        hint={t('customers.notesHint')}
        multiline
        isOptional
      />
      <FormSelectField
        control={control}
        name="language"
        label={t('customers.billLanguage')}
        options={LANGUAGE_OPTIONS}
        emptyLabel={t('customers.businessDefault')}
      />
      <FormSelectField
        control={control}
        name="billingCycle"
        label={t('billing.cycles.label')}
        options={BILLING_CYCLES.map((value) => ({
          value,
          label: t(`billing.cycles.names.${value}`),
          description: t(`billing.cycles.endDates.${value}`),
        }))}
      />
      {(canManagePayments || canManageBilling) && (
        <FormAmountField
          control={control}
          name="monthlyChargePaise"
          label={t('customers.monthlyCharge')}
          hint={t('customers.monthlyChargeHint', {
            amount: formatRupees(business.monthlyChargePaise ?? 0),
          })}
          isOptional
        />
      )}
      {business.gstin !== null && (
        <FormTextField
          control={control}
          name="gstin"
          label={t('customers.gstin')}
          autoCapitalize="characters"
          autoCorrect={false}
          isOptional
        />
      )}
    </>
  );
}
