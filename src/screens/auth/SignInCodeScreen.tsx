import { signInCodeField } from '@domain/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import {
  Button,
  ErrorNotice,
  FormTextField,
  Typography,
  useToast,
  useZodForm,
} from '../../components';
import { theme } from '../../constants/theme';
import { useAsyncAction, useSessionAction } from '../../hooks';
import { sendSignInCode, signIn } from '../../services/session/signIn';
import { AuthLayout } from './AuthLayout';
import type { AuthScreenProps } from './params';
import { useCountdown } from './useCountdown';

const CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 30;

const codeSchema = z.object({ code: signInCodeField });

export function SignInCodeScreen({
  navigation,
  route,
}: AuthScreenProps<'SignInCode'>): ReactElement {
  const { phone } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const form = useZodForm(codeSchema, { code: '' });
  const verifyCode = useSessionAction(signIn);
  const sendCode = useSessionAction(sendSignInCode);
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const { run, isRunning, error } = useAsyncAction();

  function submitCode(): void {
    void run(form.handleSubmit(({ code }) => verifyCode({ phone, code })));
  }

  async function resendCode(): Promise<void> {
    await sendCode(phone);
    form.reset();
    restartCountdown();
    showToast(t('auth.codeResent'));
  }

  return (
    <AuthLayout title={t('auth.codeTitle')} subtitle={t('auth.codeSubtitle', { phone })}>
      <FormTextField
        control={form.control}
        name="code"
        label={t('auth.code')}
        autoFocus
        autoComplete="one-time-code"
        keyboardType="number-pad"
        maxLength={CODE_LENGTH}
        onSubmitEditing={submitCode}
        style={styles.code}
      />
      <ErrorNotice error={error} />
      <Button label={t('auth.signIn')} isLoading={isRunning} onPress={submitCode} />
      <View>
        {remainingSeconds > 0 ? (
          <Typography color="textSecondary" align="center" style={styles.countdown}>
            {t('auth.resendCountdown', { seconds: remainingSeconds })}
          </Typography>
        ) : (
          <Button
            label={t('auth.resend')}
            variant="ghost"
            size="compact"
            onPress={() => void run(resendCode)}
          />
        )}
        <Button
          label={t('auth.changeNumber')}
          variant="ghost"
          size="compact"
          onPress={() => navigation.goBack()}
        />
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: theme.spacing.md },
  code: {
    fontSize: theme.typography.title.fontSize,
    letterSpacing: theme.spacing.md,
    textAlign: 'center',
  },
});
