import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the operation, never the URL, headers or body: those hold tokens and personal data. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const { operationId, errorCode } = response.locals;
      const durationMs = Math.round(performance.now() - startTime);
      logger.info(
        { method: request.method, operationId, status: response.statusCode, errorCode, durationMs },
        'request completed',
      );
    });
    next();
  };
}
