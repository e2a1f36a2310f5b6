import { signInCodeField } from '@domain/fields';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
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
import { useDevice } from '../../lib/DeviceContext';
import { sendSignInCode } from '../../services/session/signIn';

const CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 30;

const codeSchema = z.object({ code: signInCodeField });

interface Countdown {
  remainingSeconds: number;
  restartCountdown(): void;
}

/** Reads the clock on each tick, because timers stop while the user is in the SMS app. */
function useCountdown(durationSeconds: number): Countdown {
  const device = useDevice();
  const [startedAt, setStartedAt] = useState(() => device.getNow());
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => {
      setElapsedSeconds(Math.round((device.getNow().getTime() - startedAt.getTime()) / 1000));
    }, 1000);
    return () => clearInterval(timer);
  }, [device, startedAt, isRunning]);

  return {
    remainingSeconds: Math.max(0, durationSeconds - elapsedSeconds),
    restartCountdown() {
      setStartedAt(device.getNow());
      setElapsedSeconds(0);
    },
  };
}

interface CodeFormProps {
  /** The number to which a code has just been sent. */
  phone: string;
  submitLabel: string;
  onSubmit: (code: string) => Promise<unknown>;
  /** Shown under the resend button. */
  children?: ReactNode;
}

export function CodeForm({ phone, submitLabel, onSubmit, children }: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const form = useZodForm(codeSchema, { code: '' });
  const sendCode = useSessionAction(sendSignInCode);
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const { run, isRunning, error } = useAsyncAction();

  function submitCode(): void {
    void run(form.handleSubmit(({ code }) => onSubmit(code)));
  }

  async function resendCode(): Promise<void> {
    await sendCode(phone);
    form.reset();
    restartCountdown();
    showToast(t('auth.codeResent'));
  }

  return (
    <>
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
      <Button label={submitLabel} isLoading={isRunning} onPress={submitCode} />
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
        {children}
      </View>
    </>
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
