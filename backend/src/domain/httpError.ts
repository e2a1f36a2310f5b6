import type { z } from 'zod';
import type { ErrorCode } from './errorCodes.ts';

/** An expected refusal. The app translates `code` and `details`; `message` is for developers. */
export class HttpError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly details: Record<string, unknown> | undefined;

  constructor(status: number, code: ErrorCode, message: string, details?: Record<string, unknown>) {
    super(message);
    this.name = 'HttpError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

const MAX_REPORTED_ISSUES = 20;

/** Throws 400 VALIDATION_FAILED, with the path and message of each issue in `details.issues`. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => ({ path: path.join('.'), message }));
  const summary = issues.map(({ path, message }) => `${path}: ${message}`).join('; ');
  throw new HttpError(400, 'VALIDATION_FAILED', `invalid input (${summary})`, { issues });
}
