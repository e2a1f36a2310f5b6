import type { Endpoint } from './http/defineEndpoint.ts';
import { accountClosureEndpoints } from './modules/accountClosure/routes.ts';
import { accountEndpoints } from './modules/accounts/routes.ts';
import { adjustmentEndpoints } from './modules/adjustments/routes.ts';
import { authEndpoints } from './modules/auth/routes.ts';
import { businessEndpoints } from './modules/businesses/routes.ts';
import { deliveryEndpoints } from './modules/deliveries/routes.ts';
import { depositEndpoints } from './modules/deposits/routes.ts';
import { deviceEndpoints } from './modules/devices/routes.ts';
import { duesEndpoints } from './modules/dues/routes.ts';
import { exportEndpoints } from './modules/exports/routes.ts';
import { healthEndpoints } from './modules/health/routes.ts';
import { importEndpoints } from './modules/imports/routes.ts';
import { invoiceDocumentEndpoints } from './modules/invoiceDocuments/routes.ts';
import { invoiceLinkEndpoints } from './modules/invoiceLinks/routes.ts';
import { invoiceEndpoints } from './modules/invoices/routes.ts';
import { ledgerEndpoints } from './modules/ledger/routes.ts';
import { memberEndpoints } from './modules/members/routes.ts';
import { outboxEndpoints } from './modules/outbox/routes.ts';
import { paymentEndpoints } from './modules/payments/routes.ts';
import { priceCorrectionEndpoints } from './modules/priceCorrections/routes.ts';
import { reportEndpoints } from './modules/reports/routes.ts';
import { returnableEndpoints } from './modules/returnables/routes.ts';
import { reviewEndpoints } from './modules/reviews/routes.ts';
import { stockEndpoints } from './modules/stock/routes.ts';
import { syncEndpoints } from './modules/sync/routes.ts';

export const endpoints: Endpoint[] = [
  ...accountClosureEndpoints,
  ...accountEndpoints,
  ...adjustmentEndpoints,
  ...authEndpoints,
  ...businessEndpoints,
  ...deliveryEndpoints,
  ...depositEndpoints,
  ...deviceEndpoints,
  ...duesEndpoints,
  ...exportEndpoints,
  ...healthEndpoints,
  ...importEndpoints,
  ...invoiceDocumentEndpoints,
  ...invoiceLinkEndpoints,
  ...invoiceEndpoints,
  ...ledgerEndpoints,
  ...memberEndpoints,
  ...outboxEndpoints,
  ...paymentEndpoints,
  ...priceCorrectionEndpoints,
  ...reportEndpoints,
  ...returnableEndpoints,
  ...reviewEndpoints,
  ...stockEndpoints,
  ...syncEndpoints,
];
