import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusTag } from '../../components';

export function UnsyncedTag(): ReactElement {
  const { t } = useTranslation();
  return <StatusTag label={t('payments.unsynced')} tone="warning" icon="cloud-upload-outline" />;
}
