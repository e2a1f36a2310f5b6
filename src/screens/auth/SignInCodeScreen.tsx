import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useSessionAction } from '../../hooks';
import { useDevice } from '../../lib/DeviceContext';
import { signIn } from '../../services/session/signIn';
import { AuthLayout } from './AuthLayout';
import { CodeForm } from './CodeForm';
import type { AuthScreenProps } from './params';

export function SignInCodeScreen({
  navigation,
  route,
}: AuthScreenProps<'SignInCode'>): ReactElement {
  const { phone } = route.params;
  const { t } = useTranslation();
  const deviceName = useDevice().name;
  const verifyCode = useSessionAction(signIn);
  return (
    <AuthLayout title={t('auth.codeTitle')} subtitle={t('auth.codeSubtitle', { phone })}>
      <CodeForm
        phone={phone}
        submitLabel={t('auth.signIn')}
        onSubmit={(code) => verifyCode({ phone, code, deviceName })}
      >
        <Button
          label={t('auth.changeNumber')}
          variant="ghost"
          size="compact"
          onPress={() => navigation.goBack()}
        />
      </CodeForm>
    </AuthLayout>
  );
}
