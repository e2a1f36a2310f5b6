import { businessInputSchema, checkInvoicePrefix } from '@domain/business';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import {
  FormAmountField,
  FormChoiceField,
  FormPhoneField,
  FormScreen,
  FormTextField,
  MoreOptions,
  useFormExit,
  useZodForm,
} from '../../components';
import { useBusiness } from '../../hooks';
import { useUpdateBusiness } from '../../hooks/queries/business';
import { LANGUAGE_OPTIONS } from '../../i18n/languages';
import { useRecentCode } from '../auth/recentCode';

const businessFormSchema = businessInputSchema.superRefine(checkInvoicePrefix);

export function BusinessDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const exitForm = useFormExit();
  const business = useBusiness();
  const sendUpdate = useUpdateBusiness();
  const { runWithRecentCode, codeSheet } = useRecentCode();
  const form = useZodForm(businessFormSchema, {
    ...business,
    monthlyChargePaise: business.monthlyChargePaise ?? 0,
    roundOffLimitPaise: business.roundOffLimitPaise ?? undefined,
  });
  const { control } = form;

  async function submitDetails(values: z.infer<typeof businessFormSchema>): Promise<void> {
    await runWithRecentCode(() => sendUpdate(values));
    exitForm();
  }

  return (
    <FormScreen
      title={t('settings.businessDetails')}
      subtitle={t('settings.printedOnBills')}
      form={form}
      onSubmit={submitDetails}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('settings.businessName')}
        autoCapitalize="words"
      />
      <FormTextField
        isOptional
        multiline
        control={control}
        name="address"
        label={t('settings.address')}
      />
      <FormPhoneField isOptional control={control} name="phone" label={t('common.phone')} />
      <FormTextField
        isOptional
        control={control}
        name="upiId"
        label={t('settings.upiId')}
        hint={t('settings.upiIdHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="invoicePrefix"
        label={t('settings.invoicePrefix')}
        hint={t('settings.invoicePrefixHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormChoiceField
        control={control}
        name="language"
        label={t('settings.billLanguage')}
        options={LANGUAGE_OPTIONS}
      />
      <FormTextField
        isOptional
        control={control}
        name="gstin"
        label={t('settings.gstin')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <MoreOptions isInitiallyOpen={Boolean(business.monthlyChargePaise)}>
        <FormAmountField
          control={control}
          name="monthlyChargePaise"
          label={t('settings.monthlyCharge')}
          hint={t('settings.monthlyChargeHint')}
        />
        <FormAmountField
          control={control}
          name="roundOffLimitPaise"
          label={t('settings.roundOffLimit')}
          hint={t('settings.roundOffLimitHint')}
        />
      </MoreOptions>
      {codeSheet}
    </FormScreen>
  );
}
