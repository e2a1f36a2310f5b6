import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, useToast } from '../../components';
import { getErrorCode, useAsyncAction, type QueryState } from '../../hooks';
import {
  useConfirmImport,
  type ImportSummary,
  type ImportUpload,
} from '../../hooks/queries/spreadsheets';
import { countChanges } from './importText';

interface PreviewFooterProps {
  upload: ImportUpload;
  preview: QueryState<ImportSummary>;
  onPickFile: () => void;
}

export function PreviewFooter({ upload, preview, onPickFile }: PreviewFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const confirm = useConfirmImport();
  const { run, isRunning, error } = useAsyncAction();
  const changeCount = preview.data?.errorCount === 0 ? countChanges(preview.data) : 0;

  async function importFile(): Promise<void> {
    try {
      const summary = await confirm(upload);
      showToast(t(`dataImport.imported.${upload.kind}`, { count: countChanges(summary) }));
      if (navigation.isFocused()) navigation.goBack();
    } catch (confirmError) {
      // The stored rows changed after the preview, so it no longer lists every problem.
      if (getErrorCode(confirmError) !== 'IMPORT_HAS_ERRORS') throw confirmError;
      await preview.refetch();
    }
  }

  if (changeCount === 0) {
    return (
      <Button
        variant="secondary"
        label={t('dataImport.chooseAnotherFile')}
        isLoading={preview.isFetching}
        onPress={onPickFile}
      />
    );
  }
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t(`dataImport.confirm.${upload.kind}`, { count: changeCount })}
        isLoading={isRunning || preview.isFetching}
        onPress={() => void run(importFile)}
      />
    </>
  );
}
