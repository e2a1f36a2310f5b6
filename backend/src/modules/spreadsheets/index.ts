export { exportEndpoints } from './exports/routes.ts';
export { importEndpoints } from './imports/routes.ts';
export { paymentImportEndpoints } from './statements/routes.ts';
