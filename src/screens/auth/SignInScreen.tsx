import { phoneField } from '@domain/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  ErrorNotice,
  FormPhoneField,
  LanguageSwitch,
  useOpenUrl,
  useZodForm,
} from '../../components';
import { useAsyncAction, useLanguage, useSessionAction } from '../../hooks';
import { usePrivacyPolicyUrl } from '../../hooks/queries/account';
import { sendSignInCode } from '../../services/session/signIn';
import { AuthLayout } from './AuthLayout';
import type { AuthScreenProps } from './params';

const phoneSchema = z.object({ phone: phoneField });

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { language, setLanguage } = useLanguage();
  const openUrl = useOpenUrl();
  const privacyPolicyUrl = usePrivacyPolicyUrl();
  const form = useZodForm(phoneSchema, { phone: '' });
  const sendCode = useSessionAction(sendSignInCode);
  const { run, isRunning, error } = useAsyncAction();

  function submitPhone(): void {
    void run(
      form.handleSubmit(async ({ phone }) => {
        await sendCode(phone);
        navigation.navigate('SignInCode', { phone });
      }),
    );
  }

  return (
    <AuthLayout hasLargeHero title={t('auth.signIn')} subtitle={t('auth.signInSubtitle')}>
      <LanguageSwitch value={language} onChange={(value) => void setLanguage(value)} />
      <FormPhoneField
        control={form.control}
        name="phone"
        label={t('auth.phone')}
        autoComplete="tel"
        onSubmitEditing={submitPhone}
      />
      <ErrorNotice error={error} />
      <Button label={t('auth.sendCode')} isLoading={isRunning} onPress={submitPhone} />
      <Button
        label={t('settings.privacyPolicy')}
        variant="ghost"
        size="compact"
        onPress={() => openUrl(privacyPolicyUrl)}
      />
    </AuthLayout>
  );
}
