import { getColumnName } from '@domain/importFields';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardContainer, ListRow, SelectSheet, StatusTag, Typography } from '../../components';

interface ColumnFieldsCardProps<Field extends string> {
  hint: string;
  columns: readonly { title: string; sample: string; field: Field | null }[];
  fields: readonly Field[];
  getFieldTitle: (field: Field) => string;
  isDisabled?: boolean;
  onAssign: (columnIndex: number, field: Field | null) => void;
}

/** Lists a file's columns, and lets the user choose the field of each. */
export function ColumnFieldsCard<Field extends string>({
  hint,
  columns,
  fields,
  getFieldTitle,
  isDisabled,
  onAssign,
}: ColumnFieldsCardProps<Field>): ReactElement {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function getFieldLabel(field: Field | null): string {
    return field ? getFieldTitle(field) : t('dataImport.notImported');
  }

  function getColumnLabel(index: number): string {
    return [getColumnName(index), columns[index]?.title].filter(Boolean).join(' · ');
  }

  return (
    <CardContainer title={t('dataImport.columns')}>
      <Typography variant="caption" color="textSecondary">
        {hint}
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
          options={[null, ...fields].map((value) => ({
            value,
            label: getFieldLabel(value),
          }))}
          value={columns[editedIndex]?.field}
          onSelect={(field) => onAssign(editedIndex, field)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  field: { maxWidth: '50%' },
});
