import {
  customerPayloadSchema,
  holidayPayloadSchema,
  pausePayloadSchema,
  productPayloadSchema,
  routePayloadSchema,
  subscriptionPayloadSchema,
} from './payloads.ts';
import { checkDateRange, checkPatternDays, checkSubscriptionDates } from './recordChecks.ts';
import type { Customer, Product, Route, Subscription } from './rows.ts';

// What a payload must carry when its `id` names no stored row, and the values of omitted fields.

export const newProductSchema = productPayloadSchema.required({
  name: true,
  unit: true,
  pricePaise: true,
});
export const PRODUCT_DEFAULTS = {
  category: '',
  packSize: 1,
  quantityStep: 1,
  returnableType: 'none',
  lowStockThreshold: 0,
  tracksStock: true,
  stockBalance: 0,
  hsnCode: null,
  gstRatePercent: 0,
  active: true,
} satisfies Partial<Product>;

export const newRouteSchema = routePayloadSchema.required({ name: true });
export const ROUTE_DEFAULTS = {
  assigneeMemberId: null,
  assumeDelivered: false,
} satisfies Partial<Route>;

export const newCustomerSchema = customerPayloadSchema.required({ name: true });
export const CUSTOMER_DEFAULTS = {
  phone: null,
  addressLine: '',
  landmark: null,
  routeId: null,
  routeJoinedDate: null,
  notes: null,
  language: null,
  gstin: null,
  monthlyChargePaise: null,
  active: true,
  balancePaise: 0,
  depositPaise: 0,
  bottleCount: 0,
  canCount: 0,
  crateCount: 0,
  lockedThroughDates: [],
} satisfies Partial<Customer>;

export const newSubscriptionSchema = subscriptionPayloadSchema
  .required({ customerId: true, productId: true, quantity: true, pattern: true, startDate: true })
  .superRefine(checkPatternDays)
  .superRefine(checkSubscriptionDates);
export const SUBSCRIPTION_DEFAULTS = {
  weekdays: null,
  customDates: null,
  shift: 'morning',
  endDate: null,
} satisfies Partial<Subscription>;

export const newPauseSchema = pausePayloadSchema
  .required({ subscriptionId: true, fromDate: true })
  .superRefine(checkDateRange);

export const newHolidaySchema = holidayPayloadSchema
  .required({ fromDate: true, toDate: true })
  .superRefine(checkDateRange);
