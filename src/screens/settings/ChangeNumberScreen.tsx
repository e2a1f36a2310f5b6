import { phoneField } from '@domain/fields';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  FormPhoneField,
  FormScreen,
  ScreenLayout,
  Typography,
  useFormExit,
  useZodForm,
} from '../../components';
import { useMember, useSessionAction } from '../../hooks';
import { useChangeNumber } from '../../hooks/queries/account';
import { sendSignInCode } from '../../services/session/signIn';
import { CodeForm } from '../auth/CodeForm';
import { useRecentCode } from '../auth/recentCode';

function NewNumberCodeStep({ phone, onBack }: { phone: string; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const exitForm = useFormExit();
  const changeNumber = useChangeNumber();
  const { runWithRecentCode, codeSheet } = useRecentCode();

  async function submitCode(code: string): Promise<void> {
    await runWithRecentCode(() => changeNumber({ phone, code }));
    exitForm(t('settings.number.changed'));
  }

  return (
    <ScreenLayout title={t('settings.number.title')}>
      <Typography>{t('auth.codeSubtitle', { phone })}</Typography>
      <CodeForm phone={phone} submitLabel={t('settings.number.submit')} onSubmit={submitCode}>
        <Button label={t('auth.changeNumber')} variant="ghost" size="compact" onPress={onBack} />
      </CodeForm>
      {codeSheet}
    </ScreenLayout>
  );
}

export function ChangeNumberScreen(): ReactElement {
  const { t } = useTranslation();
  const currentPhone = useMember().phone;
  const newPhoneField = phoneField.refine((phone) => phone !== currentPhone, 'PHONE_UNCHANGED');
  const form = useZodForm(z.object({ phone: newPhoneField }), { phone: '' });
  const sendCode = useSessionAction(sendSignInCode);
  const [newPhone, setNewPhone] = useState<string | null>(null);

  async function submitPhone({ phone }: { phone: string }): Promise<void> {
    await sendCode(phone);
    setNewPhone(phone);
  }

  if (newPhone) return <NewNumberCodeStep phone={newPhone} onBack={() => setNewPhone(null)} />;
  return (
    <FormScreen
      title={t('settings.number.title')}
      submitLabel={t('auth.sendCode')}
      form={form}
      onSubmit={submitPhone}
    >
      <Typography>{t('settings.number.introduction', { phone: currentPhone })}</Typography>
      <FormPhoneField control={form.control} name="phone" label={t('settings.number.newNumber')} />
    </FormScreen>
  );
}
