import type { PayloadInput } from '@domain/entities';

import { recordStockMovement, savePrice, saveProduct } from '../../../src/services/catalogue';
import { quickAddCustomer } from '../../../src/services/customers';
import { saveRoute } from '../../../src/services/routes';
import {
  connectSession,
  joinBusiness,
  sendSignInCode,
  signIn,
  startBusiness,
} from '../../../src/services/session/signIn';
import { saveProductIssue, type NewSubscriptionInput } from '../../../src/services/subscriptions';
import type { Phone } from '../phone';
import { START_DATE, type Scenario } from './actions';

const OWNER_NUMBER = '9000000001';
const STAFF_NUMBER = '9000000002';
const INVITED_NUMBER = '9000000003';

interface SampleCustomer extends Omit<PayloadInput<'customer'>, 'id'> {
  route: string;
  product: string;
  terms?: Partial<NewSubscriptionInput>;
}

/** Without `terms`, each takes one pack of `product` daily from `START_DATE`. */
const CUSTOMERS: SampleCustomer[] = [
  { name: 'Asha', route: 'East', product: 'Milk', openingBalancePaise: 10_000 },
  { name: 'Bala', route: 'East', product: 'Milk', addressLine: '१२, शिवाजी नगर' },
  { name: 'Chitra', route: 'Hill', product: 'Milk' },
  { name: 'Deepa', route: 'Hill', product: 'Milk' },
  { name: 'Esha', route: 'Hill', product: 'Paper' },
  {
    name: 'Farid',
    route: 'West',
    product: 'Water',
    depositPaise: 30_000,
    monthlyChargePaise: 3000,
    openingContainers: { can: 2 },
  },
  { name: 'Gita', route: 'East', product: 'Paper' },
  { name: 'Hari', route: 'Yerwada', product: 'Times', building: 'Sai Heights', flat: 'A-101' },
  {
    name: 'Indu',
    route: 'Yerwada',
    product: 'Jar',
    terms: { quantity: 2, pattern: 'interval', intervalDays: 7 },
    phone: '9000000011',
    language: 'mr',
    deliveryInstruction: 'दोनदा बेल वाजवा',
    openingContainers: { can: 1 },
  },
  { name: 'Jaya', route: 'Yerwada', product: 'Curd', billingCycle: 'weekly' },
  { name: 'Kiran', route: 'Yerwada', product: 'Magazine', terms: { pattern: 'issue' } },
  { name: 'Lata', route: 'Yerwada', product: 'Curd', depositPaise: 10_000 },
];

export async function signInPhone(
  scenario: Scenario,
  { runtime }: Phone,
  phone: string,
): Promise<void> {
  await sendSignInCode(runtime, phone);
  await signIn(runtime, { phone, code: await scenario.getSignInCode(phone) });
  await connectSession(runtime);
}

async function addProducts(owner: Phone): Promise<void> {
  const milkId = await owner.run(saveProduct, {
    name: 'Milk',
    unit: 'L',
    quantityStep: 0.5,
    pricePaise: 6000,
    lowStockThreshold: 10,
  });
  await owner.run(recordStockMovement, {
    productId: milkId,
    type: 'inward',
    qty: 30,
    date: START_DATE,
  });
  await owner.run(saveProduct, {
    name: 'Water',
    unit: 'L',
    packSize: 20,
    pricePaise: 4000,
    returnableType: 'can',
    tracksStock: false,
    hsnCode: '2201',
    gstRatePercent: 12,
  });
  const paper = { name: 'Paper', unit: 'piece', pricePaise: 500, tracksStock: false } as const;
  await owner.run(savePrice, {
    productId: await owner.run(saveProduct, paper),
    effectiveFrom: START_DATE,
    pricePaise: 500,
    weekdayPricesPaise: [800, 500, 500, 500, 500, 500, 500],
  });
}

async function addYerwadaProducts(owner: Phone): Promise<void> {
  const uncounted = { unit: 'piece', tracksStock: false } as const;
  await owner.run(savePrice, {
    productId: await owner.run(saveProduct, { ...uncounted, name: 'Times', pricePaise: 1800 }),
    effectiveFrom: START_DATE,
    pricePaise: 1800,
    monthlyPricePaise: 49_500,
  });
  await owner.run(saveProduct, {
    ...uncounted,
    name: 'Jar',
    pricePaise: 3000,
    returnableType: 'can',
    exchangesContainers: true,
    gstRatePercent: 18,
  });
  await owner.run(saveProduct, {
    name: 'Curd',
    unit: 'pack',
    pricePaise: 3500,
    lowStockThreshold: 12,
    color: 'blue',
  });
  const magazine = { ...uncounted, name: 'Magazine', pricePaise: 5000 };
  const productId = await owner.run(saveProduct, magazine);
  for (const deliveryDate of ['2026-11-28', '2026-12-10'])
    await owner.run(saveProductIssue, { productId, deliveryDate });
}

async function addCustomers(owner: Phone): Promise<void> {
  await owner.run(saveRoute, { name: 'East' });
  await owner.run(saveRoute, { name: 'Hill' });
  await owner.run(saveRoute, { name: 'West', assumeDelivered: true });
  await owner.run(saveRoute, { name: 'Yerwada' });
  for (const { route, product, terms, ...fields } of CUSTOMERS) {
    const productId = await owner.getId('products', product);
    await owner.run(quickAddCustomer, {
      customer: { ...fields, routeId: await owner.getId('routes', route) },
      subscriptions: [
        { productId, quantity: 1, pattern: 'daily', startDate: START_DATE, ...terms },
      ],
    });
  }
  await owner.run(savePrice, {
    productId: await owner.getId('products', 'Milk'),
    customerId: await owner.getId('customers', 'Bala'),
    effectiveFrom: START_DATE,
    pricePaise: 5500,
  });
  await owner.run(savePrice, {
    productId: await owner.getId('products', 'Times'),
    customerId: await owner.getId('customers', 'Hari'),
    effectiveFrom: START_DATE,
    monthlyDiscountPaise: 3000,
  });
}

async function inviteMembers({ owner, staff }: Scenario): Promise<void> {
  const { api } = owner.runtime;
  const routeIds = [await owner.getId('routes', 'East'), await owner.getId('routes', 'Hill')];
  const invitation = await api.post('/members', {
    body: { name: 'Ravi', phone: STAFF_NUMBER, role: 'staff', routeIds },
  });
  await joinBusiness(staff.runtime, invitation.id);
  await api.post('/members', { body: { name: 'Meena', phone: INVITED_NUMBER, role: 'manager' } });
  await api.post('/auth/request-code', { body: { phone: INVITED_NUMBER } });
}

export async function setUpBusiness(scenario: Scenario): Promise<void> {
  const { owner, staff } = scenario;
  await scenario.setDate(START_DATE);
  await signInPhone(scenario, owner, OWNER_NUMBER);
  await signInPhone(scenario, staff, STAFF_NUMBER);
  await startBusiness(owner.runtime, {
    name: 'Gokul Dairy',
    language: 'en',
    invoicePrefix: 'GD',
    gstin: '27AAPFU0939F1ZV',
    upiId: 'gokul@example',
  });
  await owner.sync();
  const device = { token: 'owner-push-token', platform: 'android' } as const;
  await owner.runtime.api.post('/devices', { body: device });
  await addProducts(owner);
  await addYerwadaProducts(owner);
  await addCustomers(owner);
  await owner.sync();
  await inviteMembers(scenario);
}
