import { UNREADABLE_FILE_REASONS } from '@domain/importCodes';
import {
  MAX_IMPORT_FILE_BYTES,
  MAX_IMPORT_ROW_COUNT,
  XLSX_CONTENT_TYPE,
} from '@domain/importFields';
import { formatNumber } from '@domain/quantities';
import type { TFunction } from 'i18next';

import { AppError, getErrorCode, type AppErrorCode } from '../../hooks';
import type { ImportSummary } from '../../hooks/queries/spreadsheets';
import { translateError } from '../../i18n/translateError';
import type { Device, PickedDocument } from '../../lib/device';

export interface ImportFile {
  /** New for each pick, because a corrected file keeps its name. */
  id: string;
  fileName: string;
  bytes: Uint8Array;
}

/** Answers by question id. */
export type ImportAnswers = Record<string, string>;

/** Android's providers label a CSV file with any of these types. */
const MIME_TYPES = [
  XLSX_CONTENT_TYPE,
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
  // Selectable, so that the user is told what to download instead.
  'application/pdf',
];

/** Resolves with null when the user cancels. */
export async function pickImportFile(device: Device): Promise<ImportFile | null> {
  const pickedDocument = await device.pickDocument(MIME_TYPES);
  return pickedDocument && loadImportFile(device, pickedDocument);
}

/** An oversized file is refused before it is loaded. */
export async function loadImportFile(
  device: Device,
  pickedDocument: PickedDocument,
): Promise<ImportFile> {
  if (pickedDocument.sizeBytes > MAX_IMPORT_FILE_BYTES) {
    throw new AppError(
      'PAYLOAD_TOO_LARGE',
      `sizeBytes (${pickedDocument.sizeBytes}) exceeds ${MAX_IMPORT_FILE_BYTES}`,
    );
  }
  return {
    id: device.createUuid(),
    fileName: pickedDocument.fileName,
    bytes: await pickedDocument.readBytes(),
  };
}

export const LIMIT_VALUES = {
  megabytes: MAX_IMPORT_FILE_BYTES / 2 ** 20,
  rows: formatNumber(MAX_IMPORT_ROW_COUNT),
};

const FILE_ERROR_CODES: AppErrorCode[] = ['FILE_UNREADABLE', 'TOO_MANY_ROWS', 'PAYLOAD_TOO_LARGE'];

/** Sending the same file again cannot fix such an error. */
export function isFileError(error: unknown): boolean {
  return FILE_ERROR_CODES.includes(getErrorCode(error));
}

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
    ? summary.customerCount + summary.updatedCustomerCount
    : summary.newProductCount + summary.priceChangeCount;
}

/** Selects the wording of the confirm button and of its toast. */
export function getChangeKind(summary: ImportSummary): 'customers' | 'updates' | 'products' {
  if (!('customerCount' in summary)) return 'products';
  return summary.updatedCustomerCount > 0 ? 'updates' : 'customers';
}

export function formatAnswers(answers: ImportAnswers): string | undefined {
  return (
    Object.entries(answers)
      .map((entry) => entry.join(':'))
      .join(',') || undefined
  );
}
