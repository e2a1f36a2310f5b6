import { randomUUID } from 'node:crypto';
import type { MemberRecord, MemberWriteContext, ReadContext } from '../../src/db/contexts.ts';
import { addDays } from '../../src/domain/dates.ts';
import type { MemberRole } from '../../src/domain/enums.ts';
import type { OutboxItem } from '../../src/modules/sync/outboxSchemas.ts';
import { applySeedItems, buildItem, getSampleId, getSubscriptionId } from './outbox.ts';
import { SAMPLE_PRODUCTS, SAMPLE_SUPPLIERS } from './sampleCatalogue.ts';
import {
  ADDITIONAL_ORDERS,
  DELIVERY_INSTRUCTIONS,
  OFFICE_NAME,
  SAMPLE_ORDERS,
  SAMPLE_ROUTES,
  type CustomerName,
  type SampleSubscription,
} from './sampleData.ts';

export type Team = Record<MemberRole, MemberRecord>;

const OPENING_STOCK = 10;
const BOTTLE_DEPOSIT_PAISE = 10_000;

function buildCatalogueItems(context: ReadContext): OutboxItem[] {
  const suppliers = SAMPLE_SUPPLIERS.map(({ name, phone }) =>
    buildItem('supplier', { id: getSampleId(context, name), name, phone }),
  );
  const products = Object.entries(SAMPLE_PRODUCTS).map(([productKey, product]) => {
    const supplier = SAMPLE_SUPPLIERS.find(({ productKeys }) =>
      productKeys.some((key) => key === productKey),
    );
    return buildItem('product', {
      id: getSampleId(context, productKey),
      supplierId: supplier ? getSampleId(context, supplier.name) : null,
      ...product,
    });
  });
  const openingStock = SAMPLE_SUPPLIERS.flatMap(({ productKeys }) => productKeys).map(
    (productKey) =>
      buildItem('stockMovement', {
        id: randomUUID(),
        productId: getSampleId(context, productKey),
        type: 'inward',
        qty: OPENING_STOCK,
        date: context.today,
        note: 'Opening stock',
      }),
  );
  return [...suppliers, ...products, ...openingStock];
}

function buildSubscriptionItem(
  context: ReadContext,
  name: CustomerName,
  { productKey, ...terms }: SampleSubscription,
): OutboxItem {
  return buildItem('subscription', {
    id: getSubscriptionId(context, name, productKey),
    customerId: getSampleId(context, name),
    productId: getSampleId(context, productKey),
    pattern: 'daily',
    startDate: context.today,
    ...terms,
  });
}

/** Every sixth customer is away for four days at some point in the next two months. */
function buildScheduleItems(
  context: ReadContext,
  name: CustomerName,
  customerIndex: number,
): OutboxItem[] {
  const orders = [
    ...(SAMPLE_ORDERS[customerIndex % SAMPLE_ORDERS.length] ?? []),
    ...(ADDITIONAL_ORDERS[name] ?? []),
  ];
  const fromDate = addDays(context.today, Math.floor(customerIndex * 1.6));
  return orders.flatMap((order) => {
    const subscription = buildSubscriptionItem(context, name, order);
    const pause = buildItem('pause', {
      id: randomUUID(),
      subscriptionId: getSubscriptionId(context, name, order.productKey),
      fromDate,
      toDate: addDays(fromDate, 3),
    });
    return customerIndex % 6 === 5 ? [subscription, pause] : [subscription];
  });
}

function buildHouseholdItems(context: ReadContext): OutboxItem[] {
  const customers = SAMPLE_ROUTES.flatMap((route) =>
    route.buildings.flatMap((building) =>
      building.residents.map((name, floorIndex) => ({
        id: getSampleId(context, name),
        name,
        building: building.name,
        flat: `${floorIndex + 1}0${(floorIndex % 3) + 1}`,
        deliveryInstruction: DELIVERY_INSTRUCTIONS[name] ?? null,
        landmark: building.landmark,
        routeId: getSampleId(context, route.name),
      })),
    ),
  );
  return customers.flatMap((customer, index) => {
    const takesBottles =
      SAMPLE_ORDERS[index % SAMPLE_ORDERS.length]?.[0]?.productKey === 'bottledMilk';
    return [
      buildItem('customer', {
        ...customer,
        phone: String(9_000_000_101 + index),
        openingBalancePaise: 90_000 + (index % 9) * 31_300,
        ...(takesBottles && {
          depositPaise: BOTTLE_DEPOSIT_PAISE,
          openingContainers: { bottle: 2 },
        }),
      }),
      ...buildScheduleItems(context, customer.name, index),
    ];
  });
}

function buildOfficeItems(context: ReadContext): OutboxItem[] {
  return [
    buildItem('customer', {
      id: getSampleId(context, OFFICE_NAME),
      name: OFFICE_NAME,
      phone: '9000000100',
      addressLine: 'Office 2, Canal Road',
      routeId: getSampleId(context, 'Karve Nagar'),
      billingCycle: 'weekly',
    }),
    buildSubscriptionItem(context, OFFICE_NAME, {
      productKey: 'cowMilk',
      quantity: 3,
      pattern: 'weekdays',
      weekdays: [1, 2, 3, 4, 5, 6],
    }),
  ];
}

/** The newspaper's monthly rate, and an own price that follows the list price. */
function buildPriceItems(context: ReadContext): OutboxItem[] {
  const effectiveFrom = context.today;
  return [
    buildItem('priceVersion', {
      productId: getSampleId(context, 'newspaper'),
      effectiveFrom,
      pricePaise: SAMPLE_PRODUCTS.newspaper.pricePaise,
      monthlyPricePaise: 19_900,
    }),
    buildItem('priceVersion', {
      productId: getSampleId(context, 'cowMilk'),
      customerId: getSampleId(context, 'Farida Khan'),
      effectiveFrom,
      discountPaise: 200,
    }),
  ];
}

export async function seedMasterData(ownerContext: MemberWriteContext, team: Team): Promise<void> {
  const routeItems = SAMPLE_ROUTES.map(({ name, assigneeRole }) =>
    buildItem('route', {
      id: getSampleId(ownerContext, name),
      name,
      assigneeMemberId: team[assigneeRole].id,
    }),
  );
  await applySeedItems(ownerContext, [
    ...buildCatalogueItems(ownerContext),
    ...routeItems,
    ...buildHouseholdItems(ownerContext),
    ...buildOfficeItems(ownerContext),
    ...buildPriceItems(ownerContext),
  ]);
}
