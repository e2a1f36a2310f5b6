export { isEntryInForce, isMoneyEntry, REVERSAL_DATE_QUERY } from './conditions.ts';
export { duesEndpoints } from './duesRoutes.ts';
export { holdingsEndpoints } from './holdingsRoutes.ts';
export { isReceiptVisible, memberDisplayName } from './paymentRepository.ts';
export { paymentEndpoints } from './paymentRoutes.ts';
export { buildSettledCharges, INVOICE_SETTLEMENT } from './settlementQuery.ts';
export { reserveEntryNo } from './statementRepository.ts';
export { ledgerEndpoints } from './statementRoutes.ts';
export { ledgerEntrySchema } from './statementSchemas.ts';
