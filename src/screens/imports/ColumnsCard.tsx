import { getQuestionId, IGNORE_ANSWER } from '@domain/importCodes';
import {
  IMPORT_FIELD_TITLES,
  IMPORT_FIELDS,
  MULTI_COLUMN_FIELDS,
  type ImportField,
  type ImportKind,
} from '@domain/importFields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks';
import type { ImportSummary } from '../../hooks/queries/spreadsheets';
import { ColumnFieldsCard } from './ColumnFieldsCard';
import type { ImportAnswers } from './importFile';

interface ColumnsCardProps {
  kind: ImportKind;
  columns: ImportSummary['columns'];
  /** Set while `columns` does not yet show the previous change. */
  isDisabled: boolean;
  onAnswer: (answers: ImportAnswers) => void;
}

export function ColumnsCard({
  kind,
  columns,
  isDisabled,
  onAnswer,
}: ColumnsCardProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();

  /** Giving a field to the edited column takes it from the column that had it. */
  function assignField(editedIndex: number, newField: ImportField | null): void {
    const isExclusive = newField !== null && !MULTI_COLUMN_FIELDS.includes(newField);
    const answers: ImportAnswers = {};
    for (const [index, { field }] of columns.entries()) {
      const id = getQuestionId('column', index);
      if (index === editedIndex) answers[id] = newField ?? IGNORE_ANSWER;
      else if (isExclusive && field === newField) answers[id] = IGNORE_ANSWER;
    }
    onAnswer(answers);
  }

  return (
    <ColumnFieldsCard
      hint={t('dataImport.columnsHint')}
      columns={columns}
      fields={IMPORT_FIELDS[kind]}
      getFieldTitle={(field) => IMPORT_FIELD_TITLES[field][language]}
      isDisabled={isDisabled}
      onAssign={assignField}
    />
  );
}
