import { expect, type Locator } from '@playwright/test';

import type { TestUser } from './accounts';
import type { AppDriver } from './appDriver';
import {
  createNumberedStops,
  createProduct,
  createRoute,
  type TestSubscription,
} from './factories';
import { applyPayloads } from './serverData';

/** Creates "Route A" with "Customer 1" to "Customer <stopCount>". */
export async function createRound(owner: TestUser, stopCount: number): Promise<TestSubscription[]> {
  const product = await createProduct(owner);
  const route = await createRoute(owner);
  return createNumberedStops(owner, { routeId: route.id, productId: product.id, stopCount });
}

/** Like `createRound`, with the customers in flats 101 onward of "Shanti Heights B". */
export async function createWing(owner: TestUser, flatCount: number): Promise<void> {
  const customers = (await createRound(owner, flatCount)).map(({ customerId }, index) => ({
    id: customerId,
    building: 'Shanti Heights B',
    flat: String(101 + index),
  }));
  await applyPayloads(owner, 'customer', customers);
}

export async function openRouteRun(app: AppDriver, user: TestUser): Promise<void> {
  await app.open(user);
  await app.pressButton(/^Route A/);
  await expect(app.getButton('Pick-list')).toBeVisible();
}

export function getStopCard(app: AppDriver, customerName: string): Locator {
  return app.page.getByRole('group', { name: customerName, exact: true });
}

export function getStopButton(app: AppDriver, customerName: string, name: string): Locator {
  return getStopCard(app, customerName).getByRole('button', { name, exact: true });
}
