import { runMemberRead, runMemberTransaction } from '../../db/transactions.ts';
import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ensureDeliveriesGenerated } from '../rounds/index.ts';
import { businessStatusSchema, restoreReportSchema } from './restoreSchemas.ts';
import { confirmTeam, getBusinessStatus, getRestoreReport } from './restoreService.ts';

export const restoreEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/restore',
    operationId: 'getRestoreReport',
    summary: 'Get the last database restore, with the items that could not be put back',
    access: 'owner',
    response: restoreReportSchema,
    handle: (_input, request) => runMemberRead(request, getRestoreReport),
  }),
  defineEndpoint({
    method: 'post',
    path: '/restore/confirm-team',
    operationId: 'confirmTeam',
    summary: 'Let the members read again after a restore, and retry the held items',
    access: 'owner',
    async handle(_input, request) {
      await ensureDeliveriesGenerated(request);
      await runMemberTransaction(request, (context) => confirmTeam(context, request.logger));
    },
  }),
  defineEndpoint({
    method: 'get',
    path: '/businesses/:id/status',
    operationId: 'getBusinessStatus',
    summary: 'Tell a phone whose membership is unknown whether a restore may have lost it',
    access: 'public',
    params: idParamsSchema,
    response: businessStatusSchema,
    handle: ({ params }, request) => getBusinessStatus(request, params.id),
  }),
];
