import { businessInputSchema, checkInvoicePrefix } from '@domain/accountInputs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { updateBusiness } from '../../api/settings';
import {
  FormAmountField,
  FormChoiceField,
  FormPhoneField,
  FormScreen,
  FormTextField,
  MoreOptions,
} from '../../components';
import { useServerMutation } from '../../hooks/useServerMutation';
import { useBusiness } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';
import { LANGUAGE_OPTIONS } from '../../i18n/languages';
import type { StackScreenProps } from '../../navigation/params';

const businessFormSchema = businessInputSchema.superRefine(checkInvoicePrefix);

export function BusinessDetailsScreen({
  navigation,
}: StackScreenProps<'BusinessDetails'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const business = useBusiness();
  const sendUpdate = useServerMutation(updateBusiness);
  const form = useZodForm(businessFormSchema, {
    ...business,
    monthlyChargePaise: business.monthlyChargePaise ?? 0,
  });
  const { control } = form;

  async function submitDetails(values: z.infer<typeof businessFormSchema>): Promise<void> {
    await sendUpdate({ ...values, id: business.id });
    showToast(t('common.saved'));
    navigation.goBack();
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
      </MoreOptions>
    </FormScreen>
  );
}
