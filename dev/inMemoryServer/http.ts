import type { ErrorCode } from '@domain/errorCodes';

export interface ServerRequest {
  /** The method and path, such as `POST /outbox`. */
  route: string;
  query: Record<string, unknown>;
  body: Record<string, unknown>;
  accessToken?: string;
  memberId?: string;
}

/** Returns the response body, or throws `ErrorResponse`. */
export type RouteHandler = (request: ServerRequest) => unknown;

export class ErrorResponse extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly details?: Record<string, unknown>,
  ) {
    super(`${status} ${code}`);
  }
}
