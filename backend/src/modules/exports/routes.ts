import { XLSX_CONTENT_TYPE } from '../../domain/importFields.ts';
import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { exportParamsSchema, exportQuerySchema } from './schemas.ts';
import { createExport } from './service.ts';

export const exportEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/exports/:kind',
    operationId: 'downloadExport',
    summary: "Export the business's records as an XLSX workbook",
    params: exportParamsSchema,
    query: exportQuerySchema,
    response: { contentTypes: [XLSX_CONTENT_TYPE] },
    handle: ({ params, query }, request) => createExport(request, params.kind, query),
  }),
];
