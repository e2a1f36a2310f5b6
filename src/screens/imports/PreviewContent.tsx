import { getQuestionId } from '@domain/importCodes';
import { getColumnName, type ImportKind } from '@domain/importFields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice, SelectField } from '../../components';
import type { ImportSummary } from '../../hooks/queries/spreadsheets';
import { ColumnsCard } from './ColumnsCard';
import { CustomerCards } from './CustomerCards';
import { CustomerSummary } from './CustomerSummary';
import { countChanges, type ImportAnswers } from './importFile';
import { PriceListSummary } from './PriceListSummary';
import { QuestionsCard } from './QuestionsCard';
import { RowErrorList } from './RowErrorList';

/** Names every row and column that the import skips or interprets. */
function ImportWarnings({ summary }: { summary: ImportSummary }): ReactElement {
  const { t } = useTranslation();
  const questionIds = summary.questions.map(({ id }) => id);
  const ignoredTitles = summary.columns.flatMap(({ field, title, sample }, index) =>
    field === null && sample !== '' && !questionIds.includes(getQuestionId('column', index))
      ? title || getColumnName(index)
      : [],
  );

  function formatRows({ rows, rowCount }: ImportSummary['warnings'][number]): string {
    const listedRows = t('dataImport.rows', { count: rowCount, rows: rows.join(', ') });
    return rowCount === rows.length
      ? listedRows
      : t('dataImport.andMore', { text: listedRows, moreCount: rowCount - rows.length });
  }

  return (
    <>
      {ignoredTitles.length > 0 && (
        <InlineNotice
          tone="warning"
          title={ignoredTitles.join(', ')}
          message={t('dataImport.ignoredColumns', { count: ignoredTitles.length })}
        />
      )}
      {summary.warnings.map((warning) => (
        <InlineNotice
          key={warning.code}
          tone="info"
          title={formatRows(warning)}
          message={t(`dataImport.warnings.${warning.code}`)}
        />
      ))}
    </>
  );
}

/** False where there is only one choice, or the subject is the suggested product's own name. */
function isAssumption({
  suggestion,
  options,
  subject,
}: ImportSummary['questions'][number]): boolean {
  const suggested = options.find(({ value }) => value === suggestion);
  return suggested !== undefined && options.length > 1 && suggested.label !== subject;
}

interface PreviewContentProps {
  kind: ImportKind;
  summary: ImportSummary;
  isUpdating: boolean;
  onChangeSheet: (sheetIndex: number) => void;
  onAnswer: (answers: ImportAnswers) => void;
}

function PreviewOutcome({ summary }: { summary: ImportSummary }): ReactElement {
  const { t } = useTranslation();
  if (summary.errorCount > 0) return <RowErrorList summary={summary} />;
  if (countChanges(summary) === 0)
    return <InlineNotice tone="success" message={t('dataImport.nothingNew')} />;
  return 'customerCount' in summary ? (
    <CustomerSummary summary={summary} />
  ) : (
    <PriceListSummary summary={summary} />
  );
}

export function PreviewContent({
  kind,
  summary,
  isUpdating,
  onChangeSheet,
  onAnswer,
}: PreviewContentProps): ReactElement {
  const { t } = useTranslation();
  const { sheetNames, sheetIndex, questions } = summary;

  return (
    <>
      {sheetNames.length > 1 && (
        <SelectField
          label={t('dataImport.sheet')}
          hint={t('dataImport.sheetHint', { sheetCount: sheetNames.length })}
          options={sheetNames.map((label, value) => ({ label, value }))}
          value={sheetIndex}
          onChange={onChangeSheet}
        />
      )}
      <QuestionsCard
        title={t('dataImport.openQuestions')}
        questions={questions.filter(({ suggestion }) => suggestion === null)}
        onAnswer={onAnswer}
      />
      <PreviewOutcome summary={summary} />
      <ImportWarnings summary={summary} />
      <QuestionsCard
        title={t('dataImport.suggestedAnswers')}
        questions={questions.filter(isAssumption)}
        onAnswer={onAnswer}
      />
      {'sampleCustomers' in summary && summary.errorCount === 0 && (
        <CustomerCards summary={summary} />
      )}
      <ColumnsCard
        kind={kind}
        columns={summary.columns}
        isDisabled={isUpdating}
        onAnswer={onAnswer}
      />
    </>
  );
}
