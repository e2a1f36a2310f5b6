import cors from 'cors';
import type { Router } from 'express';
import { createApp } from '../src/app.ts';
import type { Dependencies } from '../src/runtime/dependencies.ts';
import { startServer, type RunningServer } from '../src/server.ts';

/** The production app and job runner, plus the CORS headers that only the browser preview needs. */
export function startDevServer(
  dependencies: Dependencies,
  ...extraRouters: Router[]
): Promise<RunningServer> {
  const allowPreview = cors({
    exposedHeaders: ['Content-Disposition', 'Date', 'Retry-After'],
    maxAge: 3600,
  });
  return startServer(createApp(dependencies, [allowPreview, ...extraRouters]), dependencies);
}
