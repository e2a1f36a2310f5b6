import { findDatabaseError } from '../../db/errors.ts';
import type { ReviewReason } from '../../domain/enums.ts';
import { toHttpError, type ErrorResponse } from '../../http/errorHandler.ts';

const UNIQUE_VIOLATION = '23505';
const ACCESS_LOSS_CODES = ['ROUTE_NOT_ASSIGNED', 'MEMBER_REMOVED', 'FORBIDDEN'];

export function describeReview(reason: ReviewReason): ErrorResponse {
  return {
    status: ACCESS_LOSS_CODES.includes(reason) ? 403 : 409,
    code: reason,
    message: 'item was not applied and is stored for review',
    details: { isSentForReview: true },
  };
}

/** A validation issue can quote a payload key, and jsonb rejects NUL and unpaired surrogates. */
function replaceUnstorableCharacters(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/[\0\p{Surrogate}]/gu, '\ufffd') : value;
}

export function describeFailure(error: unknown): ErrorResponse {
  // Lookups are limited to the business, so an id that another business uses fails on insert.
  const databaseError = findDatabaseError(error);
  if (databaseError?.code === UNIQUE_VIOLATION) {
    const message = `id is already in use in ${databaseError.table}`;
    return { status: 409, code: 'ID_CONFLICT', message };
  }
  const { status, code, message, details } = toHttpError(error);
  return JSON.parse(
    JSON.stringify({ status, code, message, details }, replaceUnstorableCharacters),
  );
}
