import { getColumnName } from '@domain/importFields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '../../components';
import type { ImportSummary } from '../../hooks/queries/spreadsheets';

/** Names every row and column that the import skips or interprets. */
export function ImportWarnings({ summary }: { summary: ImportSummary }): ReactElement {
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
