import { z } from 'zod';
import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { checkReadiness } from './service.ts';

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
