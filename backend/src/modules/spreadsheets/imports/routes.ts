import { MAX_IMPORT_FILE_BYTES } from '../../../domain/importFields.ts';
import { defineEndpoint } from '../../../http/defineEndpoint.ts';
import { customerImporter } from './customerImporter.ts';
import { priceListImporter } from './priceListImporter.ts';
import {
  customerImportSchema,
  importQuerySchema,
  latestImportSchema,
  productImportSchema,
  importKindParamsSchema,
  undoImportSchema,
} from '../shared/schemas.ts';
import { confirmImport, previewImport } from './service.ts';
import { getLatestImport, undoImport } from './undo/service.ts';

const fileUpload = {
  method: 'post',
  workload: 'file',
  query: importQuerySchema,
  body: { contentTypes: ['application/octet-stream'], maxBytes: MAX_IMPORT_FILE_BYTES },
} as const;

export const importEndpoints = [
  defineEndpoint({
    ...fileUpload,
    path: '/imports/customers/preview',
    operationId: 'previewCustomerImport',
    summary: 'Check a spreadsheet of customers without writing anything',
    response: customerImportSchema,
    handle: (upload, request) => previewImport(request, customerImporter, upload),
  }),
  defineEndpoint({
    ...fileUpload,
    path: '/imports/customers',
    operationId: 'confirmCustomerImport',
    summary: 'Import every new and changed customer of a spreadsheet, or none',
    response: customerImportSchema,
    handle: (upload, request) => confirmImport(request, customerImporter, upload),
  }),
  defineEndpoint({
    ...fileUpload,
    path: '/imports/products/preview',
    operationId: 'previewProductImport',
    summary: 'Check a price list without writing anything',
    response: productImportSchema,
    handle: (upload, request) => previewImport(request, priceListImporter, upload),
  }),
  defineEndpoint({
    ...fileUpload,
    path: '/imports/products',
    operationId: 'confirmProductImport',
    summary: 'Import every new product and changed price of a price list, or none',
    response: productImportSchema,
    handle: (upload, request) => confirmImport(request, priceListImporter, upload),
  }),
  defineEndpoint({
    method: 'get',
    path: '/imports/:kind/latest',
    operationId: 'getLatestImport',
    summary: 'Get the latest import of a kind, and whether it can be undone',
    params: importKindParamsSchema,
    response: latestImportSchema,
    handle: ({ params }, request) => getLatestImport(request, params.kind),
  }),
  defineEndpoint({
    method: 'post',
    path: '/imports/:kind/undo',
    operationId: 'undoImport',
    summary: 'Undo the latest import of a kind, unless a later write depends on it',
    params: importKindParamsSchema,
    body: undoImportSchema,
    handle: ({ params, body }, request) => undoImport(request, params.kind, body.importId),
  }),
];
