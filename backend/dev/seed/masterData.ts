import { randomUUID } from 'node:crypto';
import { v5 as createUuidV5 } from 'uuid';
import type { MemberRecord, MemberWriteContext, ReadContext } from '../../src/db/contexts.ts';
import { addDays } from '../../src/domain/dates.ts';
import type { MemberRole } from '../../src/domain/enums.ts';
import type { OutboxItem } from '../../src/modules/sync/outboxSchemas.ts';
import { applySeedItems, buildItem } from './outbox.ts';
import { SAMPLE_ORDERS, SAMPLE_PRODUCTS, SAMPLE_ROUTES } from './sampleData.ts';

export type Team = Record<MemberRole, MemberRecord>;

const OPENING_STOCK = 10;
const BOTTLE_DEPOSIT_PAISE = 10_000;

/** Derives a row's id from its key in the sample data, so that no lookup is needed. */
export function getSampleId({ businessId }: ReadContext, key: string): string {
  return createUuidV5(key, businessId);
}

function buildCatalogueItems(context: ReadContext): OutboxItem[] {
  return Object.entries(SAMPLE_PRODUCTS).flatMap(([productKey, product]) => {
    const productId = getSampleId(context, productKey);
    return [
      buildItem('product', { id: productId, ...product }),
      buildItem('stockMovement', {
        id: randomUUID(),
        productId,
        type: 'inward',
        qty: OPENING_STOCK,
        date: context.today,
        note: 'Opening stock',
      }),
    ];
  });
}

/** Every sixth customer is away for four days at some point in the next two months. */
function buildSubscriptionItems(
  context: ReadContext,
  customerId: string,
  customerIndex: number,
): OutboxItem[] {
  const orders = SAMPLE_ORDERS[customerIndex % SAMPLE_ORDERS.length] ?? [];
  const fromDate = addDays(context.today, Math.floor(customerIndex * 1.6));
  return orders.flatMap(({ productKey, ...order }) => {
    const id = randomUUID();
    const productId = getSampleId(context, productKey);
    const subscription = buildItem('subscription', {
      id,
      customerId,
      productId,
      pattern: 'daily',
      startDate: context.today,
      ...order,
    });
    const pause = buildItem('pause', {
      id: randomUUID(),
      subscriptionId: id,
      fromDate,
      toDate: addDays(fromDate, 3),
    });
    return customerIndex % 6 === 5 ? [subscription, pause] : [subscription];
  });
}

function buildCustomerItems(context: ReadContext): OutboxItem[] {
  const customers = SAMPLE_ROUTES.flatMap((route) =>
    route.buildings.flatMap((building) =>
      building.residents.map((name, floorIndex) => ({
        id: randomUUID(),
        name,
        addressLine: `${floorIndex + 1}0${(floorIndex % 3) + 1}, ${building.name}`,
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
        openingBalancePaise: 90_000 + (index % 9) * 31_000,
        ...(takesBottles && {
          depositPaise: BOTTLE_DEPOSIT_PAISE,
          openingContainers: { bottle: 2 },
        }),
      }),
      ...buildSubscriptionItems(context, customer.id, index),
    ];
  });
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
    ...buildCustomerItems(ownerContext),
  ]);
}
