import { hasRequiredFields, STATEMENT_FIELDS, type StatementField } from '@domain/statements';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ScreenLayout } from '../../components';
import type { StatementPreview } from '../../hooks/queries/statements';
import { ColumnFieldsCard } from '../imports/ColumnFieldsCard';

interface ColumnsStepProps {
  subtitle: string;
  columns: StatementPreview['columns'];
  /** Receives the `columns` query parameter. */
  onSubmit: (columns: string) => void;
  onRestart: () => void;
}

export function ColumnsStep({
  subtitle,
  columns,
  onSubmit,
  onRestart,
}: ColumnsStepProps): ReactElement {
  const { t } = useTranslation();
  const [fields, setFields] = useState(columns.map((column) => column.field));

  /** Giving a field to a column takes it from the column that had it. */
  function assignField(editedIndex: number, newField: StatementField | null): void {
    const otherFields = fields.map((field) => (field === newField ? null : field));
    setFields(otherFields.map((field, index) => (index === editedIndex ? newField : field)));
  }

  return (
    <ScreenLayout
      title={t('statements.columnsTitle')}
      subtitle={subtitle}
      footer={
        <Button
          label={t('statements.useColumns')}
          disabled={!hasRequiredFields(fields)}
          onPress={() => onSubmit(fields.join(','))}
        />
      }
    >
      <ColumnFieldsCard
        hint={t('statements.columnsHint')}
        columns={columns.map((column, index) => ({ ...column, field: fields[index] ?? null }))}
        fields={STATEMENT_FIELDS}
        getFieldTitle={(field) => t(`statements.fields.${field}`)}
        onAssign={assignField}
      />
      <Button variant="ghost" label={t('statements.startAgain')} onPress={onRestart} />
    </ScreenLayout>
  );
}
