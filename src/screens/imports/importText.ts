import { UNREADABLE_FILE_REASONS } from '@domain/importCodes';
import { MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ROW_COUNT } from '@domain/importFields';
import { formatNumber } from '@domain/quantities';
import type { TFunction } from 'i18next';

import { AppError } from '../../hooks';
import type { ImportSummary } from '../../hooks/queries/spreadsheets';
import { translateError } from '../../i18n/translateError';

export const LIMIT_VALUES = {
  megabytes: MAX_IMPORT_FILE_BYTES / 2 ** 20,
  rows: formatNumber(MAX_IMPORT_ROW_COUNT),
};

/** Names the cause and the fix when a whole file is refused. */
export function describeFileError(t: TFunction, error: unknown): string {
  if (!(error instanceof AppError)) return translateError(t, error);
  if (error.code === 'PAYLOAD_TOO_LARGE') return t('dataImport.fileTooLarge', LIMIT_VALUES);
  if (error.code === 'TOO_MANY_ROWS') return t('dataImport.tooManyRows', LIMIT_VALUES);
  const reason = UNREADABLE_FILE_REASONS.find((candidate) => candidate === error.details?.reason);
  return reason
    ? t(`dataImport.unreadable.${reason}`, { replace: error.details })
    : translateError(t, error);
}

/** The number of customers or products that confirming adds or changes. */
export function countChanges(summary: ImportSummary): number {
  return 'customerCount' in summary
    ? summary.customerCount
    : summary.newProductCount + summary.priceChangeCount;
}
