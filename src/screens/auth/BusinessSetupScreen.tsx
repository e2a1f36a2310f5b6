import { businessInputSchema, checkInvoicePrefix } from '@domain/business';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  Divider,
  ErrorNotice,
  FieldFrame,
  FormTextField,
  InlineNotice,
  LanguageSwitch,
  Typography,
  useZodForm,
} from '../../components';
import { useAppSelector, useAsyncAction, useLanguage, useSessionAction } from '../../hooks';
import { startBusiness } from '../../services/session/signIn';
import { eraseAccount } from '../../services/session/signOut';
import { AuthLayout, ChangeNumberButton } from './AuthLayout';
import type { AuthScreenProps } from './params';
import { CodeConfirmationSheet } from './recentCode';
import { suggestInvoicePrefix } from './suggestInvoicePrefix';

/** For a user without a business, who cannot reach Settings. */
function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation();
  const runEraseAccount = useSessionAction(eraseAccount);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('settings.deleteAccount')}
        variant="dangerGhost"
        size="compact"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <CodeConfirmationSheet
          isDestructive
          title={t('settings.deleteAccount')}
          message={t('auth.deleteAccountMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={runEraseAccount}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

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
  const [invitation] = useAppSelector(({ session }) => session.invitations);
  const openInvitations = (): void => navigation.navigate('Invitation', undefined, { pop: true });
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
      {invitation && (
        <InlineNotice
          tone="info"
          message={t('auth.invitedBy', { businessName: invitation.businessName })}
          action={{ label: t('auth.seeInvitation'), onPress: openInvitations }}
        />
      )}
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
          onPress={openInvitations}
        />
        <ChangeNumberButton />
        <DeleteAccountButton />
      </Column>
    </AuthLayout>
  );
}
