import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyListMessage } from '../../components';
import { describeFileError } from './importFile';

export function FileErrorMessage({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyListMessage
      icon="alert-circle-outline"
      title={t('dataImport.fileRefused')}
      message={describeFileError(t, error)}
    />
  );
}
