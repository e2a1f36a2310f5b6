import { MAX_IMPORT_FILE_BYTES, XLSX_CONTENT_TYPE } from '@domain/importFields';

import { AppError } from '../../hooks';
import type { Device } from '../../lib/device';

export interface ImportFile {
  /** New for each pick, because a corrected file keeps its name. */
  id: string;
  fileName: string;
  bytes: Uint8Array;
}

/** Android's providers label a CSV file with any of these types. */
const MIME_TYPES = [
  XLSX_CONTENT_TYPE,
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

/** Resolves with null when the user cancels. An oversized file is refused before it is loaded. */
export async function pickImportFile(device: Device): Promise<ImportFile | null> {
  const pickedDocument = await device.pickDocument(MIME_TYPES);
  if (!pickedDocument) return null;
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
