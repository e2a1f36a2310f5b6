import { Router, type Request, type Response } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { z } from 'zod';
import type { MemberRecord } from './db/contexts.ts';
import { HttpError, parseInput } from './domain/httpError.ts';
import { FORMAT_VERSION, FORMAT_VERSION_HEADER } from './domain/syncProtocol.ts';
import { authorizeMember } from './http/authorization.ts';
import { readBody, sendResult } from './http/bodies.ts';
import type { Endpoint } from './http/defineEndpoint.ts';
import { consumeRateLimit, getClientNetwork } from './http/rateLimit.ts';
import type { PublicRequestContext } from './http/requestContext.ts';
import { formatHeadersSchema, memberHeadersSchema } from './http/schemas.ts';
import { loadIdentity, verifyAccessToken } from './modules/identity/index.ts';
import type { Dependencies } from './runtime/dependencies.ts';

type RequestContext = PublicRequestContext & { member?: MemberRecord | null };

function requireFormatVersion(request: Request): void {
  const version = parseInput(formatHeadersSchema, request.headers)['x-format-version'];
  if (version === undefined || version === FORMAT_VERSION) return;
  const message = `${FORMAT_VERSION_HEADER} is ${version}, and the server's is ${FORMAT_VERSION}`;
  throw version < FORMAT_VERSION
    ? new HttpError(426, 'APP_UPDATE_REQUIRED', message)
    : new HttpError(503, 'SERVER_UPDATE_REQUIRED', message);
}

function createDisconnectSignal(response: Response): AbortSignal {
  const controller = new AbortController();
  response.on('close', () => {
    if (!response.writableFinished) controller.abort();
  });
  return controller.signal;
}

async function readInput(
  endpoint: Endpoint,
  request: Request,
  response: Response,
): Promise<Parameters<Endpoint['handle']>[0]> {
  return {
    params: endpoint.params && parseInput(endpoint.params, request.params),
    query: endpoint.query && parseInput(endpoint.query, request.query),
    body: await readBody(endpoint, request, response),
  };
}

function admitRequest(
  { workload }: Endpoint,
  { admissionQueues, member, disconnectSignal }: RequestContext,
  handleRequest: () => unknown,
): unknown {
  return workload && member
    ? admissionQueues[workload].runTask(member.businessId, disconnectSignal, handleRequest)
    : handleRequest();
}

export function createEndpointRouter(
  endpoints: readonly Endpoint[],
  dependencies: Dependencies,
): Router {
  // Counted per process: a shared counter would add a database write to every request.
  const requestLimiter = new RateLimiterMemory({
    points: dependencies.config.REQUESTS_PER_MINUTE,
    duration: 60,
  });

  /** Returns the session id, or null on a public endpoint. Runs no query. */
  async function admitCaller({ access }: Endpoint, request: Request): Promise<string | null> {
    const accessToken = request.get('authorization')?.match(/^Bearer (.+)$/i)?.[1] ?? '';
    const sessionId = access === 'public' ? null : verifyAccessToken(dependencies, accessToken);
    await consumeRateLimit(requestLimiter, sessionId ?? getClientNetwork(request.ip));
    return sessionId;
  }

  async function createRequestContext(
    endpoint: Endpoint,
    request: Request,
    response: Response,
    sessionId: string | null,
  ): Promise<RequestContext> {
    const context = {
      clientNetwork: getClientNetwork(request.ip),
      userAgent: request.get('user-agent'),
      disconnectSignal: createDisconnectSignal(response),
      ...dependencies,
    };
    if (sessionId === null) return context;
    const memberId = parseInput(memberHeadersSchema, request.headers)['x-member-id'];
    const identity = await loadIdentity(dependencies, sessionId, memberId);
    if (endpoint.access !== 'user') {
      authorizeMember(endpoint, identity.member, identity.business);
    }
    return Object.assign(context, identity);
  }

  const router = Router();
  for (const endpoint of endpoints) {
    const hasJsonBody = endpoint.body instanceof z.ZodType;
    router[endpoint.method](endpoint.path, async (request, response) => {
      response.locals.operationId = endpoint.operationId;
      requireFormatVersion(request);
      const sessionId = await admitCaller(endpoint, request);
      const pendingContext = createRequestContext(endpoint, request, response, sessionId);
      // JSON is parsed during the access query. An upload is buffered only after it.
      if (!hasJsonBody) await pendingContext;
      const pendingInput = readInput(endpoint, request, response);
      // A refusal of access takes precedence over invalid input.
      await Promise.allSettled([pendingContext, pendingInput]);
      const context = await pendingContext;
      const input = await pendingInput;
      const result = await admitRequest(endpoint, context, () => endpoint.handle(input, context));
      await sendResult(endpoint, result, response);
    });
  }
  return router;
}
