import type { ImportKind } from '@domain/importFields';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, type AppErrorCode } from '../../api/appError';
import { previewImport, type ImportQuery, type ImportSummary } from '../../api/imports';
import { EmptyListMessage, IconButton, QueryContent, ScreenLayout } from '../../components';
import { useApi } from '../../hooks/useRuntime';
import { useSyncNow } from '../../hooks/useSync';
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
  const api = useApi();
  const syncNow = useSyncNow();
  const [query, setQuery] = useState<ImportQuery>({});
  const upload = { kind, bytes: file.bytes, query };

  async function loadPreview(): Promise<ImportSummary> {
    // The file may name a product that is still in this phone's outbox.
    await syncNow();
    return previewImport(api, upload);
  }

  // Not `useServerQuery`, which would upload the file again after every pull.
  const preview = useQuery({
    queryKey: ['importPreview', file.id, query],
    queryFn: loadPreview,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });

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
