import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { convertDatabaseError } from '../db/errors.ts';
import { ERROR_CODES } from '../domain/errorCodes.ts';
import { HttpError } from '../domain/httpError.ts';

export const errorResponseSchema = z
  .object({
    status: z.int(),
    code: z.enum(ERROR_CODES),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** The shape of the errors that Express and its body parsers raise for a malformed request. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  limit: z.int().optional(),
});

export function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError?.status === 413) {
    const maxBytes = clientError.limit;
    return new HttpError(413, 'PAYLOAD_TOO_LARGE', `body exceeds ${maxBytes} bytes`, { maxBytes });
  }
  if (clientError) return new HttpError(400, 'VALIDATION_FAILED', 'malformed URL or body');
  return (
    convertDatabaseError(error) ?? new HttpError(500, 'INTERNAL_ERROR', 'unexpected server error')
  );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { operationId } = response.locals;
    if (response.headersSent || response.destroyed) {
      // Closing the connection stops the client from taking a truncated file for a complete one.
      logger.warn({ error, operationId }, 'response was interrupted');
      response.destroy();
      return;
    }
    const { status, code, message, details } = toHttpError(error);
    if (status >= 500)
      logger[status === 500 ? 'error' : 'warn']({ error, operationId }, 'request failed');
    if (details?.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
    response.locals.errorCode = code;
    response.status(status).json({ status, code, message, details } satisfies ErrorResponse);
  };
}
