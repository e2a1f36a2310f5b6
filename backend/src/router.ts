import { Router, type Request, type Response } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { MemberRecord } from './db/contexts.ts';
import { HttpError, parseInput } from './domain/httpError.ts';
import { FORMAT_VERSION, FORMAT_VERSION_HEADER } from './domain/syncProtocol.ts';
import { authorizeMember } from './http/authorization.ts';
import { readBody, sendResult } from './http/bodies.ts';
import type { Endpoint } from './http/defineEndpoint.ts';
import { consumeRateLimit, getClientNetwork } from './http/rateLimit.ts';
import type { PublicRequestContext } from './http/requestContext.ts';
import { formatHeadersSchema, memberHeadersSchema } from './http/schemas.ts';
import { createIdentityLoader, verifyAccessToken } from './modules/identity/index.ts';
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
  const loadIdentity = createIdentityLoader(dependencies);
  // Counted per process: a shared counter would add a database write to every request.
  const requestLimiter = new RateLimiterMemory({
    points: dependencies.config.REQUESTS_PER_MINUTE,
    duration: 60,
  });

  async function createRequestContext(
    endpoint: Endpoint,
    request: Request,
    response: Response,
  ): Promise<RequestContext> {
    const context = {
      ...dependencies,
      clientNetwork: getClientNetwork(request.ip),
      userAgent: request.get('user-agent'),
      disconnectSignal: createDisconnectSignal(response),
    };
    if (endpoint.access === 'public') {
      await consumeRateLimit(requestLimiter, context.clientNetwork);
      return context;
    }
    const accessToken = request.get('authorization')?.match(/^Bearer (.+)$/i)?.[1] ?? '';
    const sessionId = verifyAccessToken(dependencies, accessToken);
    await consumeRateLimit(requestLimiter, sessionId);
    const memberId = parseInput(memberHeadersSchema, request.headers)['x-member-id'];
    const identity = await loadIdentity(sessionId, memberId);
    if (endpoint.access !== 'user') {
      authorizeMember(endpoint, identity.member, identity.business);
    }
    return { ...context, ...identity };
  }

  const router = Router();
  for (const endpoint of endpoints) {
    router[endpoint.method](endpoint.path, async (request, response) => {
      response.locals.operationId = endpoint.operationId;
      requireFormatVersion(request);
      // Access is checked first, so an anonymous caller cannot make the server buffer an upload.
      const context = await createRequestContext(endpoint, request, response);
      const input = {
        params: endpoint.params && parseInput(endpoint.params, request.params),
        query: endpoint.query && parseInput(endpoint.query, request.query),
        body: await readBody(endpoint, request, response),
      };
      const result = await admitRequest(endpoint, context, () => endpoint.handle(input, context));
      await sendResult(endpoint, result, response);
    });
  }
  return router;
}
