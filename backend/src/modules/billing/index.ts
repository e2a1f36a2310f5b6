export { accountClosureEndpoints } from './closure/routes.ts';
export { invoiceDocumentEndpoints } from './documents/routes.ts';
export { buildGstRatePercent } from './invoices/calculationQuery.ts';
export { CUSTOMER_ADDRESS, STOP_ORDER } from './invoices/expressions.ts';
export { invoiceEndpoints } from './invoices/routes.ts';
export { addUnbilledPaise, selectUnbilledMonths } from './invoices/unbilledQuery.ts';
export { invoiceLinkEndpoints } from './links/routes.ts';
export { reportEndpoints } from './reports/routes.ts';
