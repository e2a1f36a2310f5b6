import { getBusinessDate } from '../../../domain/dates.ts';
import { XLSX_CONTENT_TYPE } from '../../../domain/importFields.ts';
import { defineEndpoint } from '../../../http/defineEndpoint.ts';
import { languageQuerySchema, importKindParamsSchema } from '../shared/schemas.ts';
import { exportParamsSchema, exportQuerySchema } from './schemas.ts';
import { createExport } from './service.ts';
import { createTemplate } from './templateService.ts';

export const exportEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/exports/:kind',
    operationId: 'downloadExport',
    summary: "Export the business's records as an XLSX workbook",
    workload: 'file',
    params: exportParamsSchema,
    query: exportQuerySchema,
    response: { contentTypes: [XLSX_CONTENT_TYPE] },
    handle: ({ params, query }, request) => createExport(request, params.kind, query),
  }),
  defineEndpoint({
    method: 'get',
    path: '/imports/:kind/template',
    operationId: 'downloadImportTemplate',
    summary: 'Get an XLSX template with example rows',
    params: importKindParamsSchema,
    query: languageQuerySchema,
    response: { contentTypes: [XLSX_CONTENT_TYPE] },
    handle: ({ params, query }, { clock }) =>
      createTemplate(params.kind, query.language, getBusinessDate(clock.getNow())),
  }),
];
