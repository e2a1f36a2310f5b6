export { accountClosureEndpoints } from './closure/routes.ts';
export { LABELS } from './documents/pdf/labels.ts';
export { UPI_LABELS } from './documents/pdf/upiLabels.ts';
export { invoiceDocumentEndpoints } from './documents/routes.ts';
export { PDF_CONTENT_TYPE } from './documents/service.ts';
export { buildGstRatePercent } from './invoices/lineQuery.ts';
export { CUSTOMER_ADDRESS, STOP_ORDER } from './invoices/expressions.ts';
export { prepareMonthlyLines } from './invoices/monthlyLineQuery.ts';
export { invoiceEndpoints } from './invoices/routes.ts';
export { addUnbilledPaise, selectUnbilledMonths } from './invoices/unbilledQuery.ts';
export {
  addPageUrl,
  buildPageUrl,
  decodeCustomerId,
  getPagePath,
  isCurrentToken,
  LINK_VERSION,
  PAGE_OPENED_DATE,
  selectLinkColumns,
  type VersionedCustomer,
} from './links/customerTokens.ts';
export { invoiceLinkEndpoints } from './links/routes.ts';
export { findFinalInvoice, findInlineInvoicePdf } from './links/service.ts';
export type { Profit } from './reports/profitSchemas.ts';
export { calculateMonthlyProfits } from './reports/profitService.ts';
export { reportEndpoints } from './reports/routes.ts';
