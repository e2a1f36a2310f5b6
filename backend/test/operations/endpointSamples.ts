import { randomUUID } from 'node:crypto';
import { ACCOUNT_EXPORT_KINDS } from '../../src/domain/dataAccess.ts';
import type { Permission } from '../../src/domain/permissions.ts';
import { IDENTITY_SAMPLES } from './identitySamples.ts';
import { BILLED_DATE, BILLED_MONTH, DRAFT_MONTH, TODAY, type RowIds } from './populatedBusiness.ts';
import type { RequestInput, SampleRequest } from './sampleRequest.ts';

const PAGE = { limit: 10, cursor: undefined };
const DATE_RANGE = { fromDate: BILLED_DATE, toDate: TODAY };
const REPORT_FLAGS: Permission[] = ['view_billing', 'view_all_routes'];
const CUSTOMER_IMPORT_FLAGS: Permission[] = [
  'manage_customers',
  'manage_subscriptions',
  'manage_payments',
  'view_all_routes',
];
const buildCustomerPage = (ids: RowIds) => ({ params: { id: ids.customerId }, query: PAGE });
const buildInvoicePath = (ids: RowIds) => ({ params: { id: ids.invoiceId } });
const buildReviewPath = (ids: RowIds) => ({ params: { id: ids.reviewItemId } });
const buildSelection = (ids: RowIds) => ({
  body: { month: DRAFT_MONTH, customerIds: [ids.customerId] },
});
const buildPriceCorrection = ({ productId, customerId }: RowIds) => ({
  body: { productId, customerId, ...DATE_RANGE },
});
const buildCustomerFile = () => ({
  query: { sheetIndex: 0, columns: undefined },
  file: 'Name,Phone\nMeera Iyer,9822000001',
});
const STATEMENT_FLAGS: Permission[] = ['manage_payments', 'view_billing', 'view_all_routes'];

const buildStatementFile = () => ({ file: 'Date,Narration,Credit\n03/10/26,Milk,500' });

const buildProductFile = () => ({
  query: { sheetIndex: 0, columns: undefined },
  file: 'Product,Unit,List price\nGhee,kg,700',
});

function buildAdjustment({ customerId, subscriptionId, productId }: RowIds): RequestInput {
  const delivery = {
    id: randomUUID(),
    subscriptionId,
    productId,
    date: BILLED_DATE,
    deliveredQty: 2,
  };
  return { body: { id: randomUUID(), customerId, amountPaise: 500, note: 'Extra', delivery } };
}

function buildPayment({ customerId }: RowIds, overrides: object = {}): RequestInput {
  return {
    body: {
      id: randomUUID(),
      customerId,
      amountPaise: 500,
      mode: 'cash',
      date: TODAY,
      reference: 'Receipt 1',
      ...overrides,
    },
  };
}

// prettier-ignore
export const ENDPOINT_SAMPLES: SampleRequest[] = [
  ...IDENTITY_SAMPLES,
  { title: 'openInvoiceLink', access: 'public', build: () => ({ params: { token: 'token' } }) },
  { title: 'pullChanges', access: [], build: () => ({ query: { since: undefined, limit: 1000 } }) },
  { title: 'listDeliveries', access: [], ignoresUnknownIds: true, build: ({ customerId, routeId }) => ({ query: { ...PAGE, ...DATE_RANGE, customerId, routeId } }) },
  { title: 'listDeliveries unfiltered', access: [], build: () => ({ query: DATE_RANGE }) },
  { title: 'listUnmarkedDates', access: [] },
  { title: 'listReturnableTxns', access: [], build: buildCustomerPage },
  { title: 'listContainerHolders', access: [] },
  { title: 'listStockMovements', access: ['manage_stock'], ignoresUnknownIds: true, build: ({ productId }) => ({ query: { ...PAGE, productId } }) },
  { title: 'listStockMovements unfiltered', access: ['manage_stock'] },

  { title: 'markRestDelivered', access: ['manage_billing'], ignoresUnknownIds: true, build: buildSelection },
  { title: 'generateInvoices', access: ['manage_billing'], ignoresUnknownIds: true, build: buildSelection },
  { title: 'finalizeInvoices', access: ['manage_billing'], ignoresUnknownIds: true, build: buildSelection },
  { title: 'finalizeInvoices unfiltered', access: ['manage_billing'], build: () => ({ body: { month: DRAFT_MONTH } }) },
  { title: 'listDueCycles', access: ['manage_billing'] },
  { title: 'finalizeDueCycles', access: ['manage_billing'], ignoresUnknownIds: true, build: ({ customerId }) => ({ body: { customerIds: [customerId] } }) },
  { title: 'voidInvoice', access: ['manage_billing'], build: ({ invoiceId }) => ({ body: { invoiceId, reason: 'Wrong rate' } }) },
  { title: 'previewAccountClosure', access: ['manage_billing'], build: (ids) => ({ params: { id: ids.customerId } }) },
  { title: 'closeAccount', access: ['manage_billing'], build: (ids) => ({ params: { id: ids.customerId }, body: { id: randomUUID(), containers: [{ type: 'bottle', returned: 4, lost: 1, chargePaise: 2000 }], depositAction: 'apply', ignoresUnmarkedStops: true } }) },

  { title: 'listInvoices', access: ['view_billing'], ignoresUnknownIds: true, build: ({ customerId, routeId }) => ({ query: { ...PAGE, month: BILLED_MONTH, customerId, routeId, status: 'final', search: 'a' } }) },
  { title: 'listInvoices unfiltered', access: ['view_billing'] },
  { title: 'getMonthSummary', access: ['view_billing'], ignoresUnknownIds: true, build: ({ customerId }) => ({ query: { month: BILLED_MONTH, customerId } }) },
  { title: 'getMonthSummary unfiltered', access: ['view_billing'], build: () => ({ query: { month: BILLED_MONTH } }) },
  { title: 'listUnansweredRequests', access: ['view_billing'], ignoresUnknownIds: true, build: ({ customerId }) => ({ query: { month: BILLED_MONTH, customerId } }) },
  { title: 'getInvoice', access: ['view_billing'], build: buildInvoicePath },
  { title: 'getInvoicePdf', access: ['view_billing'], build: buildInvoicePath },
  { title: 'getRouteInvoicesPdf', access: ['view_billing'], build: ({ routeId }) => ({ query: { month: BILLED_MONTH, routeId } }) },
  { title: 'getInvoiceLink', access: ['view_billing'], build: buildInvoicePath },
  { title: 'listInvoiceLinks', access: ['view_billing'], build: () => ({ query: { ...PAGE, month: BILLED_MONTH } }) },
  { title: 'recordInvoiceMessageOpened', access: ['view_billing'], build: buildInvoicePath },
  { title: 'listDues', access: ['view_dues'], alternativeFlags: ['view_billing'], ignoresUnknownIds: true, build: ({ routeId }) => ({ query: { ...PAGE, sort: 'age', routeId, search: 'a' } }) },
  { title: 'listDues unfiltered', access: ['view_billing'], alternativeFlags: ['view_dues'] },
  { title: 'listLedgerEntries', access: ['view_billing'], build: buildCustomerPage },
  { title: 'listDepositEntries', access: ['view_billing'], build: buildCustomerPage },

  { title: 'listPayments', access: ['collect_cash'], alternativeFlags: ['view_billing'], ignoresUnknownIds: true, build: ({ customerId }) => ({ query: { ...PAGE, ...DATE_RANGE, customerId, recordedBy: undefined, mode: 'cash' } }) },
  { title: 'listPayments unfiltered', access: ['view_billing'], alternativeFlags: ['collect_cash'] },
  { title: 'getCashCollected', access: ['collect_cash'], alternativeFlags: ['view_billing'], build: () => ({ query: { date: TODAY } }) },
  { title: 'createPayment in cash', access: ['collect_cash'], alternativeFlags: ['manage_payments'], build: (ids) => buildPayment(ids) },
  { title: 'createPayment by UPI', access: ['manage_payments'], build: (ids) => buildPayment(ids, { mode: 'upi' }) },
  { title: 'createPayment repeated', access: ['manage_payments'], build: (ids) => buildPayment(ids, { id: ids.paymentId, mode: 'upi', reference: null }) },
  { title: 'reversePayment', access: ['manage_payments'], build: (ids) => ({ params: { id: ids.paymentId }, body: { reason: 'Mistyped' } }) },
  { title: 'listMatchingPayments', access: ['collect_cash'], alternativeFlags: ['view_billing'], ignoresUnknownIds: true, build: ({ customerId }) => ({ query: { customerId, amountPaise: 500, date: TODAY, reference: '412345678901' } }) },
  { title: 'listDuplicatePayments', access: ['manage_payments'] },
  { title: 'confirmDistinctPayments', access: ['manage_payments'], build: (ids) => ({ params: { id: ids.paymentId }, body: { otherId: ids.repeatedPaymentId } }) },
  { title: 'previewAdjustment', access: ['manage_payments'], build: buildAdjustment },
  { title: 'createAdjustment', access: ['manage_payments'], build: buildAdjustment },
  { title: 'createAdjustment repeated', access: ['manage_payments'], build: ({ adjustmentId, customerId }) => ({ body: { id: adjustmentId, customerId, amountPaise: 100 } }) },
  { title: 'listReviewItems', access: ['manage_payments'], build: () => ({ query: PAGE }) },
  { title: 'acceptReviewItem', access: ['manage_payments'], build: buildReviewPath },
  { title: 'acceptReviewItems', access: ['manage_payments'], ignoresUnknownIds: true, build: (ids) => ({ body: { ids: [ids.reviewItemId] } }) },
  { title: 'reopenReviewItem', access: ['manage_payments'], build: buildReviewPath },
  { title: 'listReviewOutcomes', access: [] },
  { title: 'dismissReviewItem', access: ['manage_payments'], build: buildReviewPath },

  { title: 'previewPriceCorrection', access: ['manage_catalogue'], build: buildPriceCorrection },
  { title: 'correctPrices', access: ['manage_catalogue'], build: buildPriceCorrection },

  { title: 'downloadImportTemplate', access: [], build: () => ({ params: { kind: 'customers' }, query: { language: 'mr' } }) },
  { title: 'previewCustomerImport', access: CUSTOMER_IMPORT_FLAGS, build: buildCustomerFile },
  { title: 'confirmCustomerImport', access: CUSTOMER_IMPORT_FLAGS, build: buildCustomerFile },
  { title: 'previewProductImport', access: ['manage_catalogue'], build: buildProductFile },
  { title: 'confirmProductImport', access: ['manage_catalogue'], build: buildProductFile },
  { title: 'previewPaymentImport', access: STATEMENT_FLAGS, build: buildStatementFile },
  { title: 'confirmPaymentImport', access: STATEMENT_FLAGS, build: buildStatementFile },
  { title: 'forgetPayer', access: STATEMENT_FLAGS, build: () => ({ body: { memoryIds: ['a'.repeat(43)] } }) },
  { title: 'getLatestImport', access: CUSTOMER_IMPORT_FLAGS, build: () => ({ params: { kind: 'customers' } }) },
  { title: 'undoImport', access: CUSTOMER_IMPORT_FLAGS, build: () => ({ params: { kind: 'customers' }, body: { importId: randomUUID() } }) },
  { title: 'listSupplierBalances', access: ['manage_accounts'], build: () => ({}) },
  { title: 'getSupplierStatement', access: ['manage_accounts'], build: (ids) => ({ params: { id: ids.supplierId }, query: { month: DRAFT_MONTH } }) },
  { title: 'getProfitTrend', access: ['manage_accounts'], build: () => ({ query: { month: DRAFT_MONTH } }) },
  ...ACCOUNT_EXPORT_KINDS.map((kind): SampleRequest => (
    { title: `downloadExport of ${kind}`, access: [...REPORT_FLAGS, 'manage_accounts'], build: () => ({ params: { kind }, query: DATE_RANGE }) }
  )),
  { title: 'getMonthReport', access: REPORT_FLAGS, build: () => ({ query: { month: BILLED_MONTH } }) },
  ...['customers', 'deliveries', 'invoices', 'payments', 'ledger'].map((kind) => (
    { title: `downloadExport of ${kind}`, access: REPORT_FLAGS, build: () => ({ params: { kind }, query: { ...DATE_RANGE, language: 'en' } }) }
  )),
];
