import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import { createInMemoryAuth, type InMemoryAuth } from './authRoutes';
import { ErrorResponse, type RouteHandler, type ServerRequest } from './http';
import { createInMemorySync, type InMemorySync } from './syncRoutes';

export { ErrorResponse } from './http';
export type { RowsByTable } from './syncRoutes';

/** By route, such as `GET /invoices`: a body, an `ErrorResponse` or a handler. */
export type Responses = Record<string, RouteHandler | object | null>;

/** Implements the four auth endpoints, `GET /sync` and an idempotent `POST /outbox`. */
export interface InMemoryServer {
  /** Replaces axios's networking. */
  adapter: AxiosAdapter;
  auth: InMemoryAuth;
  sync: InMemorySync;
  /** Answers for other routes. An entry also overrides a built-in route. */
  responses: Responses;
  /** Every request that reached the server. */
  requests: ServerRequest[];
  isReachable: boolean;
  /** The next request to `route` takes effect, but its response never arrives. */
  loseNextResponse(route: string): void;
}

function parseRequest({
  method,
  url,
  params,
  data,
  headers,
}: InternalAxiosRequestConfig): ServerRequest {
  return {
    route: `${method?.toUpperCase()} ${url}`,
    query: params ?? {},
    body: typeof data === 'string' ? JSON.parse(data) : {},
    accessToken: headers.get('Authorization')?.toString().replace('Bearer ', ''),
    memberId: headers.get('X-Member-Id')?.toString(),
  };
}

export function createInMemoryServer(getNow: () => Date): InMemoryServer {
  const auth = createInMemoryAuth();
  const sync = createInMemorySync(getNow);
  const routesLosingResponse = new Set<string>();

  async function handleRequest(request: ServerRequest): Promise<unknown> {
    const isPublic = request.route in auth.routes || request.route.startsWith('GET /users/');
    if (!isPublic && !auth.isAuthenticated(request.accessToken)) {
      throw new ErrorResponse(401, 'UNAUTHENTICATED');
    }
    const response = { ...auth.routes, ...sync.routes, ...server.responses }[request.route];
    if (response === undefined) throw new ErrorResponse(404, 'NOT_FOUND');
    if (response instanceof ErrorResponse) throw response;
    return typeof response === 'function' ? response(request) : response;
  }

  const server: InMemoryServer = {
    auth,
    sync,
    responses: {},
    requests: [],
    isReachable: true,
    loseNextResponse: (route) => void routesLosingResponse.add(route),
    async adapter(config) {
      if (!server.isReachable) throw new Error('The server is unreachable');
      const request = parseRequest(config);
      server.requests.push(request);
      const body = await handleRequest(request).catch((error: unknown) => {
        if (error instanceof ErrorResponse) return error;
        throw error;
      });
      if (routesLosingResponse.delete(request.route)) throw new Error('The response was lost');
      const status = body instanceof ErrorResponse ? body.status : 200;
      const data = ArrayBuffer.isView(body) ? body : JSON.stringify(body);
      return { config, status, statusText: '', headers: {}, data };
    },
  };
  return server;
}
