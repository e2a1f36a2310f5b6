import type { Endpoint } from './http/defineEndpoint.ts';
import { healthEndpoints } from './http/health.ts';
import {
  accountClosureEndpoints,
  invoiceDocumentEndpoints,
  invoiceEndpoints,
  invoiceLinkEndpoints,
  reportEndpoints,
} from './modules/billing/index.ts';
import { stockEndpoints, supplierEndpoints } from './modules/catalogue/index.ts';
import { customerPageEndpoints } from './modules/customerPage/index.ts';
import {
  accountEndpoints,
  accountPageEndpoints,
  authEndpoints,
  businessEndpoints,
  deviceEndpoints,
  memberEndpoints,
  operatorEndpoints,
  sessionEndpoints,
} from './modules/identity/index.ts';
import {
  duesEndpoints,
  holdingsEndpoints,
  ledgerEndpoints,
  paymentEndpoints,
} from './modules/ledger/index.ts';
import {
  adjustmentEndpoints,
  deliveryEndpoints,
  dormancyEndpoints,
  priceCorrectionEndpoints,
} from './modules/rounds/index.ts';
import {
  exportEndpoints,
  importEndpoints,
  paymentImportEndpoints,
} from './modules/spreadsheets/index.ts';
import { reviewEndpoints, syncEndpoints } from './modules/sync/index.ts';
import { fontEndpoints } from './pages/fonts.ts';

/** The reads that aggregate over a whole business. */
export const REPORT_OPERATION_IDS = new Set([
  'getMonthReport',
  'getMonthSummary',
  'getProfitTrend',
  'listContainerHolders',
  'listDueCycles',
  'listDues',
  'listDuplicatePayments',
  'listInvoiceLinks',
  'listInvoices',
]);

const moduleEndpoints: Endpoint[] = [
  // Express tries routes in order, and these get most requests.
  ...syncEndpoints,
  ...accountClosureEndpoints,
  ...accountEndpoints,
  ...accountPageEndpoints,
  ...adjustmentEndpoints,
  ...authEndpoints,
  ...businessEndpoints,
  ...customerPageEndpoints,
  ...deliveryEndpoints,
  ...dormancyEndpoints,
  ...deviceEndpoints,
  ...duesEndpoints,
  ...exportEndpoints,
  ...fontEndpoints,
  ...healthEndpoints,
  ...importEndpoints,
  ...invoiceDocumentEndpoints,
  ...invoiceLinkEndpoints,
  ...invoiceEndpoints,
  ...ledgerEndpoints,
  ...holdingsEndpoints,
  ...memberEndpoints,
  ...operatorEndpoints,
  ...paymentEndpoints,
  ...paymentImportEndpoints,
  ...priceCorrectionEndpoints,
  ...reportEndpoints,
  ...reviewEndpoints,
  ...sessionEndpoints,
  ...stockEndpoints,
  ...supplierEndpoints,
];

export const endpoints: Endpoint[] = moduleEndpoints.map((endpoint) =>
  REPORT_OPERATION_IDS.has(endpoint.operationId) ? { ...endpoint, workload: 'report' } : endpoint,
);
