export { isCharge, isEntryInForce } from './conditions.ts';
export { duesEndpoints } from './duesRoutes.ts';
export { memberDisplayName } from './paymentRepository.ts';
export { paymentEndpoints } from './paymentRoutes.ts';
export { reserveEntryNo } from './statementRepository.ts';
export { ledgerEndpoints } from './statementRoutes.ts';
export { ledgerEntrySchema } from './statementSchemas.ts';
