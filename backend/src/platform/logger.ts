import { pino, type DestinationStream, type Logger } from 'pino';

const SAFE_ERROR_PROPERTIES = ['code', 'constraint', 'table', 'column', 'syscall', 'responseCode'];

/**
 * Drops `message`, because database, SMTP and JSON errors quote their input, which can hold a
 * customer's name, phone or address. The type, code and stack frames locate the fault.
 */
export function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  const properties = Object.entries(error).filter(([key]) => SAFE_ERROR_PROPERTIES.includes(key));
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    ...Object.fromEntries(properties),
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error under the `error` key, which is serialized without personal data. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError } }, destination);
}
