import { IMPORT_FIELD_TITLES } from '@domain/importFields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardContainer, InlineNotice, Typography } from '../../components';
import { useLanguage } from '../../hooks';
import type { ImportSummary } from '../../hooks/queries/spreadsheets';
import { isValidationCode } from '../../i18n/translateError';
import { CollapsedList } from './CollapsedList';

function RowError({ error }: { error: ImportSummary['errors'][number] }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { code, row, column, field, value, otherRow } = error;
  const fieldTitle = field && IMPORT_FIELD_TITLES[field][language];
  const position =
    column === null ? t('dataImport.row', { row }) : t('dataImport.cell', { row, column });
  return (
    <View accessible>
      <Typography variant="label" color="danger">
        {fieldTitle ? `${position} · ${fieldTitle}` : position}
      </Typography>
      {value !== '' && <Typography variant="bodyStrong">{value}</Typography>}
      <Typography color="textSecondary">
        {isValidationCode(code)
          ? t(`validation.${code}`)
          : t(`dataImport.errors.${code}`, { otherRow, field: fieldTitle })}
      </Typography>
    </View>
  );
}

export function RowErrorList({ summary }: { summary: ImportSummary }): ReactElement | null {
  const { t } = useTranslation();
  const errors = summary.errors.filter((error) => !error.questionId);
  const errorCount = summary.errorCount - summary.openQuestionCount;
  if (errors.length === 0) return null;
  return (
    <>
      <InlineNotice
        tone="danger"
        title={t('dataImport.errorCount', { count: errorCount })}
        message={t('dataImport.errorsHint')}
      />
      <CardContainer>
        <CollapsedList items={errors} renderItem={(error) => <RowError error={error} />} />
      </CardContainer>
    </>
  );
}
