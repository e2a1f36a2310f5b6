import { getQuestionId, IGNORE_ANSWER } from '@domain/importCodes';
import {
  getColumnName,
  IMPORT_FIELD_TITLES,
  IMPORT_FIELDS,
  MULTI_COLUMN_FIELDS,
  type ImportField,
  type ImportKind,
} from '@domain/importFields';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardContainer, ListRow, SelectSheet, StatusTag, Typography } from '../../components';
import { useLanguage } from '../../hooks';
import type { ImportSummary } from '../../hooks/queries/spreadsheets';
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
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function getFieldLabel(field: ImportField | null): string {
    return field ? IMPORT_FIELD_TITLES[field][language] : t('dataImport.notImported');
  }

  function getColumnLabel(index: number): string {
    return [getColumnName(index), columns[index]?.title].filter(Boolean).join(' · ');
  }

  /** Giving a field to the edited column takes it from the column that had it. */
  function assignField(newField: ImportField | null): void {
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
    <CardContainer title={t('dataImport.columns')}>
      <Typography variant="caption" color="textSecondary">
        {t('dataImport.columnsHint')}
      </Typography>
      {columns.map(
        ({ title, sample, field }, index) =>
          Boolean(title || sample) && (
            <ListRow
              key={index}
              title={getColumnLabel(index)}
              subtitle={sample}
              trailing={
                <View style={styles.field}>
                  <StatusTag
                    label={getFieldLabel(field)}
                    tone={field ? 'primary' : 'neutral'}
                    icon="chevron-down"
                  />
                </View>
              }
              onPress={isDisabled ? undefined : () => setEditedIndex(index)}
            />
          ),
      )}
      {editedIndex !== null && (
        <SelectSheet
          title={getColumnLabel(editedIndex)}
          options={[null, ...IMPORT_FIELDS[kind]].map((value) => ({
            value,
            label: getFieldLabel(value),
          }))}
          value={columns[editedIndex]?.field}
          onSelect={assignField}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  field: { maxWidth: '50%' },
});
