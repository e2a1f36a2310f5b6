import type { ErrorCode } from '@domain/errorCodes';

/** `OFFLINE` covers every request that got no response, timeouts included. */
export type AppErrorCode = ErrorCode | 'OFFLINE' | 'STORAGE_FAILED' | 'UNEXPECTED';

interface AppErrorOptions {
  details?: Record<string, unknown>;
  /** The HTTP status, if the error is a response. */
  status?: number;
  cause?: unknown;
}

/** Screens translate `code` and `details`, and never show `message`. */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: AppErrorCode;
  readonly details?: Record<string, unknown>;
  readonly status?: number;

  constructor(
    code: AppErrorCode,
    message: string,
    { details, status, cause }: AppErrorOptions = {},
  ) {
    super(message, { cause });
    this.code = code;
    this.details = details;
    this.status = status;
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'UNEXPECTED';
}
