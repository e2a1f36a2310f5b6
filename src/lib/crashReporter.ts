import * as Sentry from '@sentry/react-native';

import type { Device } from './device';

/**
 * Copies an allowlist of fields. Error messages are dropped too: a message can quote a customer's
 * name or address, which no pattern can recognize. The type, stack and tags identify the fault.
 */
function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { app, os, device, react_native_context } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    tags: event.tags,
    contexts: { app, os, react_native_context, device: { model: device?.model } },
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
        type,
        stacktrace,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
      })),
    },
  };
}

/** Starts Sentry, which also captures unhandled errors. Without `dsn`, nothing is started. */
export function startCrashReporter(dsn: string | undefined): Device['reportError'] {
  if (!dsn) return () => undefined;

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record URLs, console output and the labels of touched views. The native SDKs
    // skip `beforeSend` but honour this limit.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
  return (error, context) => {
    Sentry.captureException(error, { tags: context });
  };
}
