import { MAX_IMPORT_FILE_BYTES } from '../../../domain/importFields.ts';
import { defineEndpoint } from '../../../http/defineEndpoint.ts';
import { customerImporter } from './customerImporter.ts';
import { priceListImporter } from './priceListImporter.ts';
import { customerImportSchema, importQuerySchema, productImportSchema } from '../shared/schemas.ts';
import { confirmImport, previewImport } from './service.ts';

const fileUpload = {
  method: 'post',
  query: importQuerySchema,
  body: { contentTypes: ['application/octet-stream'], maxBytes: MAX_IMPORT_FILE_BYTES },
} as const;

export const importEndpoints = [
  defineEndpoint({
    ...fileUpload,
    path: '/imports/customers/preview',
    operationId: 'previewCustomerImport',
    summary: 'Check a CSV or XLSX file of customers without writing anything',
    response: customerImportSchema,
    handle: (upload, request) => previewImport(request, customerImporter, upload),
  }),
  defineEndpoint({
    ...fileUpload,
    path: '/imports/customers',
    operationId: 'confirmCustomerImport',
    summary: 'Import every new customer of a CSV or XLSX file, or none',
    response: customerImportSchema,
    handle: (upload, request) => confirmImport(request, customerImporter, upload),
  }),
  defineEndpoint({
    ...fileUpload,
    path: '/imports/products/preview',
    operationId: 'previewProductImport',
    summary: 'Check a CSV or XLSX price list without writing anything',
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
];
