import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './runtime/dependencies.ts';
import { endpoints } from './endpoints.ts';
import { createErrorHandler } from './http/errorHandler.ts';
import { HttpError } from './domain/httpError.ts';
import { createRequestLogger } from './http/requestLogger.ts';
import { createEndpointRouter } from './router.ts';

/** A smaller body, such as the answer to a mark, arrives in one TCP round trip either way. */
const MIN_COMPRESSED_BYTES = 8192;

/** `firstHandlers` run before the app's own. */
export function createApp(
  dependencies: Dependencies,
  firstHandlers: readonly RequestHandler[] = [],
): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  // Responses are sent with `no-store`, so hashing them for an ETag would be wasted work.
  app.set('etag', false);
  app.use(
    ...firstHandlers,
    createRequestLogger(dependencies.logger),
    helmet(),
    compression({ threshold: MIN_COMPRESSED_BYTES }),
  );
  app.use(createEndpointRouter(endpoints, dependencies));
  app.use(() => {
    throw new HttpError(404, 'NOT_FOUND', 'no endpoint matches the method and path');
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
