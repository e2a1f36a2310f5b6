export * from './corrections.ts';
export * from './invoices.ts';
export * from './ledger.ts';
