import { hasPermission, type MemberAccess, type Permission } from './permissions.ts';

/** A statement is matched against every customer's dues, so importing one needs all of these. */
export const STATEMENT_PERMISSIONS: readonly Permission[] = [
  'manage_payments',
  'view_billing',
  'view_all_routes',
];

export function canImportStatement(member: MemberAccess): boolean {
  return STATEMENT_PERMISSIONS.every((flag) => hasPermission(member, flag));
}

export const STATEMENT_FIELDS = [
  'date',
  'narration',
  'credit',
  'debit',
  'amount',
  'direction',
  'reference',
  'transactionId',
  'status',
  'payerName',
  'payerUpiId',
  'note',
  'balance',
] as const;
export type StatementField = (typeof STATEMENT_FIELDS)[number];

export type ColumnFields = readonly (StatementField | null)[];

export function hasRequiredFields(fields: ColumnFields): boolean {
  return fields.includes('date') && (fields.includes('credit') || fields.includes('amount'));
}

export const CREDIT_STATUSES = [
  'certain',
  'suggested',
  'unknown',
  'already_recorded',
  'not_customer',
] as const;
export type CreditStatus = (typeof CREDIT_STATUSES)[number];

/** Why a customer fits a credit, strongest first. Only the first three can make it certain. */
export const MATCH_REASONS = [
  'code',
  'mobile',
  'confirmed_payer',
  'claim',
  'confirmed_name',
  'name',
  'similar_payment',
  'amount',
  'name_part',
] as const;
export type MatchReason = (typeof MATCH_REASONS)[number];

// Choices travel in the URL, which proxies limit to 8 KB.
export const MAX_CHOICE_COUNT = 400;
export const MIN_ID_PREFIX_LENGTH = 8;
