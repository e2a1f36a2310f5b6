import pg from 'pg';
import { HttpError } from '../domain/httpError.ts';

/** Returns PostgreSQL's error, with its SQLSTATE `code` and `constraint`. Drizzle wraps it. */
export function findDatabaseError(error: unknown): pg.DatabaseError | undefined {
  if (error instanceof pg.DatabaseError) return error;
  return error instanceof Error ? findDatabaseError(error.cause) : undefined;
}

const LOCK_NOT_AVAILABLE = '55P03';

export function isLockTimeout(error: unknown): boolean {
  return findDatabaseError(error)?.code === LOCK_NOT_AVAILABLE;
}

/** SQLSTATE classes: connection exception, rollback, insufficient resources, operator intervention. */
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;
/** pg reports a lost connection and a pool timeout without a code. */
const CONNECTION_FAILURE_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;
const SOCKET_ERROR_CODES: unknown[] = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];

/** True if the database was unreachable or overloaded, so the same request may succeed later. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if (error instanceof pg.DatabaseError) {
    // FATAL concerns the connection, never the statement.
    return (
      error.severity === 'FATAL' ||
      isLockTimeout(error) ||
      TRANSIENT_SQLSTATE.test(error.code ?? '')
    );
  }
  return (
    ('code' in error && SOCKET_ERROR_CODES.includes(error.code)) ||
    CONNECTION_FAILURE_MESSAGE.test(error.message) ||
    isTransientDatabaseError(error.cause)
  );
}

const NUMERIC_VALUE_OUT_OF_RANGE = '22003';

/** Returns undefined unless `error` is a database error that a correct server can meet. */
export function convertDatabaseError(error: unknown): HttpError | undefined {
  // Valid inputs can still add up to more than a stored balance holds.
  if (findDatabaseError(error)?.code === NUMERIC_VALUE_OUT_OF_RANGE) {
    return new HttpError(
      422,
      'VALIDATION_FAILED',
      'a resulting amount or quantity is out of range',
    );
  }
  return isTransientDatabaseError(error)
    ? new HttpError(503, 'SERVER_BUSY', 'database is unavailable; retry the request')
    : undefined;
}
