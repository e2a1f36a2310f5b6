import { businessInputSchema, checkInvoicePrefix } from '@domain/business';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  Divider,
  ErrorNotice,
  FieldFrame,
  FormTextField,
  LanguageSwitch,
  Typography,
  useZodForm,
} from '../../components';
import { useAsyncAction, useLanguage, useSessionAction } from '../../hooks';
import { startBusiness } from '../../services/session/signIn';
import { AuthLayout } from './AuthLayout';
import { ChangeNumberButton } from './ChangeNumberButton';
import { DeleteAccountButton } from './DeleteAccountButton';
import type { AuthScreenProps } from './params';
import { suggestInvoicePrefix } from './suggestInvoicePrefix';

const setupSchema = businessInputSchema
  .pick({ name: true, invoicePrefix: true, gstin: true })
  .superRefine(checkInvoicePrefix);

export function BusinessSetupScreen({
  navigation,
}: AuthScreenProps<'BusinessSetup'>): ReactElement {
  const { t } = useTranslation();
  const { language, setLanguage } = useLanguage();
  const form = useZodForm(setupSchema, {
    name: '',
    invoicePrefix: suggestInvoicePrefix(''),
    gstin: null,
  });
  const name = useWatch({ control: form.control, name: 'name' });
  const createBusiness = useSessionAction(startBusiness);
  const { run, isRunning, error } = useAsyncAction();

  useEffect(() => {
    if (form.getFieldState('invoicePrefix').isDirty) return;
    form.resetField('invoicePrefix', { defaultValue: suggestInvoicePrefix(name) });
  }, [form, name]);

  function submitBusiness(): void {
    void run(form.handleSubmit((values) => createBusiness({ ...values, language })));
  }

  return (
    <AuthLayout title={t('auth.setupTitle')}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('auth.businessName')}
        placeholder={t('auth.businessNameExample')}
        autoCapitalize="words"
      />
      <FieldFrame label={t('common.language')}>
        <LanguageSwitch value={language} onChange={(value) => void setLanguage(value)} />
      </FieldFrame>
      <FormTextField
        control={form.control}
        name="invoicePrefix"
        label={t('auth.invoicePrefix')}
        hint={t('auth.invoicePrefixHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="gstin"
        label={t('auth.gstin')}
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ErrorNotice error={error} />
      <Button label={t('auth.createBusiness')} isLoading={isRunning} onPress={submitBusiness} />
      <Divider />
      <Column gap="sm">
        <Typography color="textSecondary" align="center">
          {t('auth.worksForSomeone')}
        </Typography>
        <Button
          label={t('auth.joinInstead')}
          variant="outline"
          size="compact"
          onPress={() => navigation.navigate('Invitation', undefined, { pop: true })}
        />
        <ChangeNumberButton />
        <DeleteAccountButton />
      </Column>
    </AuthLayout>
  );
}
