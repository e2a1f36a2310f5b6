import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice } from '../../components';
import { useAsyncAction, useSessionAction } from '../../hooks';
import { signOut } from '../../services/session/signOut';

export function ChangeNumberButton(): ReactElement {
  const { t } = useTranslation();
  const endSession = useSessionAction(signOut);
  const { run, error } = useAsyncAction();
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('auth.changeNumber')}
        variant="ghost"
        size="compact"
        onPress={() => void run(endSession)}
      />
    </>
  );
}
