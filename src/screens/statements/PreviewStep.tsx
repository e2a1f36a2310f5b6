import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryScreen, ScreenLayout } from '../../components';
import { useCustomers } from '../../hooks/queries/customers';
import { useStatementPreview, type PaymentImport } from '../../hooks/queries/statements';
import { FileErrorMessage } from '../imports/FileErrorMessage';
import { isFileError, type ImportFile } from '../imports/importFile';
import { ColumnsStep } from './ColumnsStep';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './ReviewStep';

interface PreviewStepProps {
  file: ImportFile;
  onRestart: () => void;
}

/** Uploads the file, and shows the step that its preview calls for. */
export function PreviewStep({ file, onRestart }: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const [columns, setColumns] = useState<string>();
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const [result, setResult] = useState<PaymentImport | null>(null);
  const [importCount, setImportCount] = useState(0);
  // An import makes the preview stale, so the next review has an id of its own.
  const upload = { id: `${file.id}:${importCount}`, bytes: file.bytes, columns };
  const previewQuery = useStatementPreview(upload);
  const customersQuery = useCustomers();
  const title = t('statements.title');
  const subtitle = file.fileName || t('statements.smsTitle');

  function reviewRemainingCredits(): void {
    setImportCount(importCount + 1);
    setResult(null);
  }

  function applyColumns(newColumns: string): void {
    setColumns(newColumns);
    setIsEditingColumns(false);
  }

  if (result) return <ResultStep result={result} onContinue={reviewRemainingCredits} />;
  if (isFileError(previewQuery.error)) {
    return (
      <ScreenLayout
        title={title}
        subtitle={subtitle}
        footer={<Button label={t('statements.startAgain')} onPress={onRestart} />}
      >
        <FileErrorMessage error={previewQuery.error} />
      </ScreenLayout>
    );
  }
  return (
    <QueryScreen title={title} query={previewQuery}>
      {(preview) =>
        // Text that is no credit SMS reads as one column, which no choice can repair.
        isEditingColumns || (preview.needsColumns && preview.columns.length > 1) ? (
          <ColumnsStep
            subtitle={subtitle}
            columns={preview.columns}
            onSubmit={applyColumns}
            onRestart={onRestart}
          />
        ) : (
          <QueryScreen title={title} query={customersQuery}>
            {(customers) => (
              <ReviewStep
                subtitle={subtitle}
                upload={upload}
                preview={preview}
                customers={customers}
                onRefetch={previewQuery.refetch}
                onEditColumns={() => setIsEditingColumns(true)}
                onRestart={onRestart}
                onImported={setResult}
              />
            )}
          </QueryScreen>
        )
      }
    </QueryScreen>
  );
}
