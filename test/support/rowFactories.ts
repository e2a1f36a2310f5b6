import { randomUUID } from 'node:crypto';

import type { Business } from '@domain/business';
import { CUSTOMER_DEFAULTS, type Customer } from '@domain/customer';
import type { Delivery } from '@domain/delivery';
import { createSubscriptionLine } from '@domain/deliveryLines';
import { getPlannedQuantity } from '@domain/marks';
import type { Member } from '@domain/member';
import type { Pause } from '@domain/pause';
import type { Payment } from '@domain/payment';
import { DEFAULT_PERMISSIONS } from '@domain/permissions';
import { createPriceVersion } from '@domain/priceEdits';
import type { PriceVersion } from '@domain/priceVersion';
import { PRODUCT_DEFAULTS, type Product } from '@domain/product';
import { ROUTE_DEFAULTS, type Route } from '@domain/route';
import { SUBSCRIPTION_DEFAULTS, type Subscription } from '@domain/subscription';

/** A Tuesday. */
export const TODAY = '2026-11-10';
/** 06:00 in India on `TODAY`. */
export const NOW = '2026-11-10T00:30:00.000Z';
export const BUSINESS_ID = '00000000-0000-4000-8000-000000000001';
/** The signed-in member. */
export const MEMBER_ID = '00000000-0000-4000-8000-000000000002';

type Overrides<Row, RequiredField extends keyof Row = never> = Partial<Row> &
  Pick<Row, RequiredField>;

export function buildBusiness(overrides: Overrides<Business> = {}): Business {
  const contact = { gstin: null, address: null, phone: null, upiId: null };
  return {
    id: BUSINESS_ID,
    name: 'Gokul Dairy',
    language: 'en',
    invoicePrefix: 'GD',
    monthlyChargePaise: 0,
    roundOffLimitPaise: 1000,
    requestMode: 'ask',
    requestCutoffTime: '21:00',
    dormantSinceDate: null,
    ...contact,
    ...overrides,
  };
}

export function buildMember({ role = 'owner', ...overrides }: Overrides<Member> = {}): Member {
  const access = { role, perms: [...DEFAULT_PERMISSIONS[role]], routeIds: [] };
  return {
    id: randomUUID(),
    businessId: BUSINESS_ID,
    name: null,
    phone: '9000000001',
    status: 'active',
    ...access,
    ...overrides,
  };
}

export function buildRoute(overrides: Overrides<Route> = {}): Route {
  return { ...ROUTE_DEFAULTS, id: randomUUID(), name: 'Route A', ...overrides };
}

export function buildProduct(overrides: Overrides<Product> = {}): Product {
  return {
    ...PRODUCT_DEFAULTS,
    id: randomUUID(),
    name: 'Cow milk',
    category: 'Milk',
    unit: 'L',
    stockBalance: 100,
    ...overrides,
  };
}

export function buildPriceVersion(overrides: Overrides<PriceVersion, 'productId'>): PriceVersion {
  return createPriceVersion({
    customerId: null,
    effectiveFrom: '2026-01-01',
    pricePaise: 6000,
    ...overrides,
  });
}

export function buildCustomer(overrides: Overrides<Customer> = {}): Customer {
  return {
    ...CUSTOMER_DEFAULTS,
    id: randomUUID(),
    name: 'Asha Patil',
    addressLine: '12 Shanti Nagar',
    sequence: 1,
    ...overrides,
  };
}

export function buildSubscription(
  overrides: Overrides<Subscription, 'customerId' | 'productId'>,
): Subscription {
  return {
    ...SUBSCRIPTION_DEFAULTS,
    id: randomUUID(),
    quantity: 1,
    pattern: 'daily',
    startDate: '2026-11-01',
    ...overrides,
  };
}

export function buildPause(overrides: Overrides<Pause, 'subscriptionId'>): Pause {
  return { id: randomUUID(), fromDate: TODAY, toDate: null, ...overrides };
}

/** By default, today's line, marked delivered by the signed-in member. */
export function buildDelivery(
  subscription: Subscription,
  overrides: Overrides<Delivery> = {},
): Delivery {
  const mark = {
    status: 'delivered',
    markSource: 'manual',
    markedBy: MEMBER_ID,
    markedAt: NOW,
  } as const;
  const line = {
    ...createSubscriptionLine(subscription, overrides.date ?? TODAY, {
      ...subscription,
      expectedQty: subscription.quantity,
    }),
    ...mark,
    ...overrides,
  };
  return {
    ...line,
    deliveredQty: line.status === 'delivered' ? getPlannedQuantity(line) : 0,
    ...overrides,
  };
}

export function buildPayment(overrides: Overrides<Payment, 'customerId'>): Payment {
  const origin = { recordedBy: MEMBER_ID, createdAt: NOW, date: TODAY };
  return {
    id: randomUUID(),
    amountPaise: 50_000,
    mode: 'cash',
    roundOffPaise: 0,
    reference: null,
    referenceKey: null,
    distinctFromIds: [],
    reversalReason: null,
    ...origin,
    ...overrides,
  };
}
