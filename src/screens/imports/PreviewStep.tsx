import type { ImportKind } from '@domain/importFields';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyListMessage, IconButton, QueryContent, ScreenLayout } from '../../components';
import { getErrorCode, type AppErrorCode } from '../../hooks';
import { useImportPreview, type ImportQuery } from '../../hooks/queries/spreadsheets';
import type { ImportFile } from './importFile';
import { describeFileError } from './importText';
import { PreviewContent } from './PreviewContent';
import { PreviewFooter } from './PreviewFooter';

/** Sending the same file again cannot fix these. */
const FILE_ERROR_CODES: AppErrorCode[] = ['FILE_UNREADABLE', 'TOO_MANY_ROWS', 'PAYLOAD_TOO_LARGE'];

interface PreviewStepProps {
  kind: ImportKind;
  file: ImportFile;
  onPickFile: () => void;
}

export function PreviewStep({ kind, file, onPickFile }: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState<ImportQuery>({});
  const upload = { kind, bytes: file.bytes, query };
  const preview = useImportPreview(file.id, upload);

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
          <PreviewFooter upload={upload} preview={preview} onPickFile={onPickFile} />
        )
      }
    >
      {FILE_ERROR_CODES.includes(getErrorCode(preview.error)) ? (
        <EmptyListMessage
          icon="alert-circle-outline"
          title={t('dataImport.fileRefused')}
          message={describeFileError(t, preview.error)}
        />
      ) : (
        <QueryContent query={preview}>
          {(summary) => (
            <PreviewContent
              kind={kind}
              summary={summary}
              isUpdating={preview.isFetching}
              onChangeQuery={setQuery}
            />
          )}
        </QueryContent>
      )}
    </ScreenLayout>
  );
}
