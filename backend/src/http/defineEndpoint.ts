import type { z } from 'zod';
import type { Permission } from '../domain/permissions.ts';
import type { Workload } from '../runtime/admission.ts';
import type { Access, PublicRequestContext, RequestContextByAccess } from './requestContext.ts';

/** A raw request body. The handler receives a Buffer. */
export interface FileBody {
  contentTypes: readonly string[];
  maxBytes: number;
}

/** A response that is not JSON. The handler returns a `FileResult`. */
export interface FileResponse {
  contentTypes: readonly string[];
}

export interface FileResult {
  contentType: string;
  /** A stream or an async generator is sent with backpressure, and ended if the client leaves. */
  content: string | Uint8Array | AsyncIterable<string | Uint8Array>;
  /** Sent as `Content-Disposition: attachment`. */
  fileName?: string;
  headers?: Record<string, string>;
  status?: number;
}

type Parsed<Schema> = Schema extends z.ZodType
  ? z.output<Schema>
  : Schema extends FileBody
    ? Buffer
    : undefined;

type HandlerResult<Response> = Response extends z.ZodType
  ? z.output<Response>
  : Response extends FileResponse
    ? FileResult
    : unknown;

interface EndpointMetadata {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Express syntax: `/payments/:id/reverse`. */
  path: string;
  operationId: string;
  summary: string;
  /** The flag that the member needs. With a list, any one of them is enough. */
  permission?: Permission | readonly Permission[];
  /** The admission queue in which a member's request waits before `handle` runs. */
  workload?: Workload;
  /** Replaces `body` in OpenAPI, where the handler validates its parts one by one. */
  documentedBody?: z.ZodType;
  /** Defaults to 200, or to 204 without `response`. */
  status?: number;
}

export interface Endpoint extends EndpointMetadata {
  access: Access;
  status: number;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType | FileBody;
  response?: z.ZodType | FileResponse;
  handle(
    input: { params: unknown; query: unknown; body: unknown },
    context: PublicRequestContext,
  ): unknown;
}

/** One definition validates the request, types the handler and describes the operation in OpenAPI. */
export function defineEndpoint<
  EndpointAccess extends Access = 'member',
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Body extends z.ZodType | FileBody | undefined = undefined,
  Response extends z.ZodType | FileResponse | undefined = undefined,
>(
  definition: EndpointMetadata & {
    /** Defaults to `member`. */
    access?: EndpointAccess;
    params?: Params;
    query?: Query;
    body?: Body;
    response?: Response;
    handle: (
      input: { params: Parsed<Params>; query: Parsed<Query>; body: Parsed<Body> },
      context: RequestContextByAccess[EndpointAccess],
    ) => NoInfer<HandlerResult<Response> | Promise<HandlerResult<Response>>>;
  },
): Endpoint {
  return {
    ...definition,
    access: definition.access ?? 'member',
    status: definition.status ?? (definition.response ? 200 : 204),
  };
}
