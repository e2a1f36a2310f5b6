import { IMPORT_FIELD_TITLES } from '@domain/importFields';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, CardContainer, Divider, InlineNotice, Typography } from '../../components';
import { useLanguage } from '../../hooks';
import type { ImportSummary } from '../../hooks/queries/spreadsheets';
import { isValidationCode } from '../../i18n/translateError';

/** Keeps the column mapping, which often causes the errors, within reach. */
const COLLAPSED_ERROR_COUNT = 5;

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

export function RowErrorList({ summary }: { summary: ImportSummary }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { errors, errorCount } = summary;
  const visibleErrors = isExpanded ? errors : errors.slice(0, COLLAPSED_ERROR_COUNT);
  return (
    <>
      <InlineNotice
        tone="danger"
        title={t('dataImport.errorCount', { count: errorCount })}
        message={t('dataImport.errorsHint')}
      />
      <CardContainer>
        {visibleErrors.map((error, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <RowError error={error} />
          </Fragment>
        ))}
        {visibleErrors.length < errors.length && (
          <Button
            variant="ghost"
            label={t('dataImport.showMore', { errorCount: errors.length - visibleErrors.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </CardContainer>
    </>
  );
}
