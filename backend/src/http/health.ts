import { z } from 'zod';
import { isSchemaCurrent } from '../db/migrate.ts';
import { HttpError } from '../domain/httpError.ts';
import type { Dependencies } from '../runtime/dependencies.ts';
import { defineEndpoint } from './defineEndpoint.ts';

export async function checkReadiness({ database }: Dependencies): Promise<{ status: 'ok' }> {
  if (!(await isSchemaCurrent(database))) {
    throw new HttpError(503, 'SERVER_BUSY', 'database has pending migrations');
  }
  return { status: 'ok' };
}

const healthSchema = z.object({ status: z.literal('ok') });

export const healthEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/health',
    operationId: 'checkLiveness',
    summary: 'Check that the process is running',
    access: 'public',
    response: healthSchema,
    handle: () => ({ status: 'ok' as const }),
  }),
  defineEndpoint({
    method: 'get',
    path: '/health/ready',
    operationId: 'checkReadiness',
    summary: 'Check that the database is reachable and migrated',
    access: 'public',
    response: healthSchema,
    handle: (_input, request) => checkReadiness(request),
  }),
];
