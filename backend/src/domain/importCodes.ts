// The codes that an import returns. The app translates each one.

/** `details.reason` of a FILE_UNREADABLE error. */
export const UNREADABLE_FILE_REASONS = [
  'NOT_UTF8',
  'UNBALANCED_QUOTE',
  'LEGACY_OR_ENCRYPTED_WORKBOOK',
  'WORKBOOK_CORRUPT',
  'WORKBOOK_TOO_LARGE',
  'TOO_MANY_COLUMNS',
  'NO_ROWS',
] as const;
export type UnreadableFileReason = (typeof UNREADABLE_FILE_REASONS)[number];

/** An error blocks the import. Its code is one of these or a ValidationCode. */
export const IMPORT_ERROR_CODES = [
  'COLUMN_MISSING',
  'COLUMN_DUPLICATED',
  'CELL_WITHOUT_COLUMN',
  'FORMULA_ERROR',
  'TEXT_UNREADABLE',
  'PHONE_TRUNCATED',
  'DATE_NOT_DAY_FIRST',
  'PERCENT_AMBIGUOUS',
  'QUANTITY_MISSING',
  'PATTERN_INVALID',
  'SHIFT_INVALID',
  'UNIT_INVALID',
  'UNIT_MISMATCH',
  'CONTAINER_TYPE_INVALID',
  'CONTAINER_TYPE_AMBIGUOUS',
  'LANGUAGE_INVALID',
  'BOOLEAN_INVALID',
  'PAUSES_INVALID',
  'QUANTITY_CHANGES_INVALID',
  'PRODUCT_UNKNOWN',
  'PRODUCT_AMBIGUOUS',
  'PRODUCT_INACTIVE',
  'NEW_PRODUCT_FORBIDDEN',
  'NEW_ROUTE_FORBIDDEN',
  'ROUTE_AMBIGUOUS',
  'CUSTOMER_AMBIGUOUS',
  'CUSTOMER_MAY_EXIST',
  'CUSTOMER_INACTIVE',
  'VALUE_CONFLICT',
  'ROW_DUPLICATED',
] as const;
export type ImportErrorCode = (typeof IMPORT_ERROR_CODES)[number];

/** A warning names rows that were skipped or interpreted. It does not block the import. */
export const IMPORT_WARNING_CODES = [
  'HEADER_UNRECOGNIZED',
  'TITLE_ROW_SKIPPED',
  'TOTAL_ROW_SKIPPED',
  'CUSTOMER_EXISTS',
  'NAME_ONLY',
  'OPENING_VALUE_REPEATED',
  'STARTS_IN_PAST',
] as const;
export type ImportWarningCode = (typeof IMPORT_WARNING_CODES)[number];
