import { getColumnName, type ImportField, type ImportKind } from '@domain/importFields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice, SelectField } from '../../components';
import type { ImportQuery, ImportSummary } from '../../hooks/queries/spreadsheets';
import { ColumnsCard } from './ColumnsCard';
import { CustomerSummary } from './CustomerSummary';
import { countChanges } from './importFile';
import { PriceListSummary } from './PriceListSummary';
import { RowErrorList } from './RowErrorList';
import { SampleCustomersCard } from './SampleCustomersCard';

/** Names every row and column that the import skips or interprets. */
function ImportWarnings({ summary }: { summary: ImportSummary }): ReactElement {
  const { t } = useTranslation();
  const ignoredTitles = summary.columns.flatMap(({ field, title, sample }, index) =>
    field === null && sample !== '' ? title || getColumnName(index) : [],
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

interface PreviewContentProps {
  kind: ImportKind;
  summary: ImportSummary;
  isUpdating: boolean;
  onChangeQuery: (query: ImportQuery) => void;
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
  onChangeQuery,
}: PreviewContentProps): ReactElement {
  const { t } = useTranslation();
  const { sheetNames, sheetIndex } = summary;

  function changeFields(fields: (ImportField | null)[]): void {
    onChangeQuery({ sheetIndex, columns: fields.join(',') });
  }

  return (
    <>
      {sheetNames.length > 1 && (
        <SelectField
          label={t('dataImport.sheet')}
          hint={t('dataImport.sheetHint', { sheetCount: sheetNames.length })}
          options={sheetNames.map((label, value) => ({ label, value }))}
          value={sheetIndex}
          onChange={(index) => onChangeQuery({ sheetIndex: index })}
        />
      )}
      <PreviewOutcome summary={summary} />
      <ImportWarnings summary={summary} />
      {'sampleCustomers' in summary && summary.errorCount === 0 && (
        <SampleCustomersCard customers={summary.sampleCustomers} />
      )}
      <ColumnsCard
        kind={kind}
        columns={summary.columns}
        isDisabled={isUpdating}
        onChange={changeFields}
      />
    </>
  );
}
