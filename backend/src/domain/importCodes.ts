// The codes that an import returns. The app translates each one.

/** `details.reason` of a FILE_UNREADABLE error. */
export const UNREADABLE_FILE_REASONS = [
  'PDF',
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
  'COLUMN_UNMAPPED',
  'CELL_WITHOUT_COLUMN',
  'FORMULA_ERROR',
  'TEXT_UNREADABLE',
  'DATE_NOT_DAY_FIRST',
  'PERCENT_AMBIGUOUS',
  'QUANTITY_MISSING',
  'PATTERN_INVALID',
  'SHIFT_INVALID',
  'UNIT_MISMATCH',
  'CONTAINER_TYPE_INVALID',
  'CONTAINER_TYPE_AMBIGUOUS',
  'LANGUAGE_INVALID',
  'BILLING_CYCLE_INVALID',
  'BOOLEAN_INVALID',
  'PAUSES_INVALID',
  'QUANTITY_CHANGES_INVALID',
  'PRICE_CHANGES_INVALID',
  'PRICE_AMBIGUOUS',
  'TOTAL_AMBIGUOUS',
  'SUBSCRIPTION_AMBIGUOUS',
  'PRODUCT_MISSING',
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
  'PHONE_IN_NOTES',
  'PHONE_TRUNCATED',
  'NO_QUANTITY',
  'OPENING_VALUE_DIFFERS',
  'SUBSCRIPTION_DIFFERS',
] as const;
export type ImportWarningCode = (typeof IMPORT_WARNING_CODES)[number];

export const IMPORT_QUESTION_KINDS = [
  'column',
  'sourceColumn',
  'columnProduct',
  'product',
  'unit',
  'quantityUnit',
  'total',
  'sameCustomer',
  'storedCustomer',
  'extraSubscription',
] as const;
export type ImportQuestionKind = (typeof IMPORT_QUESTION_KINDS)[number];

export const IGNORE_ANSWER = 'ignore';

/** The answers that are not a field, a unit, a column index or a product id. */
export const IMPORT_ANSWERS = [
  IGNORE_ANSWER,
  'add',
  'total',
  'entry',
  'same',
  'keep',
  'different',
] as const;

/** The key `*` answers every question of the kind that has no suggestion. */
export function getQuestionId(kind: ImportQuestionKind, key: string | number): string {
  return `${kind}.${key}`;
}
