// The entry point of each worker thread.
import { convertDatabaseError } from '../db/errors.ts';
import { HttpError } from '../domain/httpError.ts';

export interface WorkerCall {
  moduleUrl: string;
  exportName: string;
  args: unknown[];
}

/** Structured cloning drops an error's class and properties, so an `HttpError` is sent as data. */
export type WorkerReply<Result> =
  { result: Result } | { httpError: Pick<HttpError, 'status' | 'code' | 'message' | 'details'> };

export async function callExport({ moduleUrl, exportName, args }: WorkerCall): Promise<unknown> {
  return (await import(moduleUrl))[exportName](...args);
}

export default async function handleCall(call: WorkerCall): Promise<WorkerReply<unknown>> {
  try {
    return { result: await callExport(call) };
  } catch (cause) {
    const error = convertDatabaseError(cause) ?? cause;
    if (!(error instanceof HttpError)) throw error;
    const { status, code, message, details } = error;
    return { httpError: { status, code, message, details } };
  }
}
