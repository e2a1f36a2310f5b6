import type { ImportKind } from '@domain/importFields';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ErrorNotice,
  IconButton,
  QueryContent,
  ScreenLayout,
  Typography,
  useToast,
} from '../../components';
import { getErrorCode, useAsyncAction, type QueryState } from '../../hooks';
import {
  useConfirmImport,
  useImportPreview,
  type ImportSummary,
  type ImportUpload,
} from '../../hooks/queries/spreadsheets';
import { FileErrorMessage } from './FileErrorMessage';
import {
  countChanges,
  formatAnswers,
  getChangeKind,
  isFileError,
  type ImportAnswers,
  type ImportFile,
} from './importFile';
import { PreviewContent } from './PreviewContent';

interface PreviewFooterProps {
  upload: ImportUpload;
  preview: QueryState<ImportSummary>;
  onPickFile: () => void;
}

function PreviewFooter({ upload, preview, onPickFile }: PreviewFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const confirm = useConfirmImport();
  const { run, isRunning, error } = useAsyncAction();
  const changeCount = preview.data?.errorCount === 0 ? countChanges(preview.data) : 0;

  async function importFile(): Promise<void> {
    try {
      const summary = await confirm(upload);
      const count = countChanges(summary);
      showToast(
        count === 0
          ? t('dataImport.nothingNew')
          : t(`dataImport.imported.${getChangeKind(summary)}`, { count }),
      );
      if (navigation.isFocused()) navigation.goBack();
    } catch (confirmError) {
      // The stored rows changed after the preview, so it no longer lists every problem.
      if (getErrorCode(confirmError) !== 'IMPORT_HAS_ERRORS') throw confirmError;
      await preview.refetch();
    }
  }

  const openQuestionCount = preview.data?.openQuestionCount;
  if (openQuestionCount) {
    return (
      <Typography variant="bodyStrong" align="center">
        {t('dataImport.openQuestionCount', { count: openQuestionCount })}
      </Typography>
    );
  }
  if (!preview.data || changeCount === 0) {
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
        label={t(`dataImport.confirm.${getChangeKind(preview.data)}`, { count: changeCount })}
        isLoading={isRunning || preview.isFetching}
        onPress={() => void run(importFile)}
      />
    </>
  );
}

interface PreviewStepProps {
  kind: ImportKind;
  file: ImportFile;
  onPickFile: () => void;
}

export function PreviewStep({ kind, file, onPickFile }: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const [sheetIndex, setSheetIndex] = useState<number>();
  const [answers, setAnswers] = useState<ImportAnswers>({});
  const upload = {
    kind,
    bytes: file.bytes,
    query: { sheetIndex, answers: formatAnswers(answers) },
  };
  const preview = useImportPreview(file.id, upload);

  function changeSheet(index: number): void {
    setSheetIndex(index);
    setAnswers({});
  }

  return (
    <ScreenLayout
      title={t('dataImport.previewTitle')}
      subtitle={file.fileName}
      actions={
        <IconButton
          icon="folder-open-outline"
          label={t('dataImport.changeFile')}
          onPress={onPickFile}
        />
      }
      footer={
        !preview.isPending && (
          // Other answers are another import, which needs its own id.
          <PreviewFooter
            key={JSON.stringify(upload.query)}
            upload={upload}
            preview={preview}
            onPickFile={onPickFile}
          />
        )
      }
    >
      {isFileError(preview.error) ? (
        <FileErrorMessage error={preview.error} />
      ) : (
        <QueryContent query={preview}>
          {(summary) => (
            <PreviewContent
              kind={kind}
              summary={summary}
              isUpdating={preview.isFetching}
              onChangeSheet={changeSheet}
              onAnswer={(newAnswers) => setAnswers({ ...answers, ...newAnswers })}
            />
          )}
        </QueryContent>
      )}
    </ScreenLayout>
  );
}
