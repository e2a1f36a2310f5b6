import { getBusinessDate } from '../../src/domain/dates.ts';
import { buildPriceIndex, findPriceVersion } from '../../src/domain/prices.ts';
import type { SyncPage } from '../../src/modules/sync/pullSchemas.ts';
import type { UserClient } from '../support/accounts.ts';

function sortByContent<Item>(items: Item[]): Item[] {
  return items.sort((first, second) => JSON.stringify(first).localeCompare(JSON.stringify(second)));
}

/** Returns what a phone syncs for each customer, without ids, so that two businesses compare. */
export async function loadStoredCustomers(client: UserClient) {
  const { changes }: SyncPage = (await client.get('/sync').expect(200)).body;
  const prices = buildPriceIndex(changes.priceVersions);
  const date = getBusinessDate(client.server.clock.getNow());
  const productsById = new Map(
    changes.products.map(({ id, stockBalance, ...product }) => [id, product]),
  );

  function listSubscriptions(ownerId: string) {
    const subscriptions = changes.subscriptions.filter(({ customerId }) => customerId === ownerId);
    return subscriptions.map(({ id, customerId, productId, trackedFromDate, ...terms }) => {
      const price = findPriceVersion(prices, { productId, customerId, date });
      const pauses = changes.pauses.filter(({ subscriptionId }) => subscriptionId === id);
      const versions = changes.subscriptionVersions.filter(
        ({ subscriptionId }) => subscriptionId === id,
      );
      return {
        product: productsById.get(productId),
        ...terms,
        pricePaise: price?.pricePaise,
        weekdayPricesPaise: price?.weekdayPricesPaise,
        hasOwnPrice: price?.customerId === customerId,
        pauses: sortByContent(pauses.map(({ fromDate, toDate }) => ({ fromDate, toDate }))),
        versions: sortByContent(
          versions.map(({ effectiveFrom, quantity }) => ({ effectiveFrom, quantity })),
        ),
      };
    });
  }

  return sortByContent(
    changes.customers.map(({ id, routeId, pageUrl, ...customer }) => ({
      ...customer,
      routeName: changes.routes.find((route) => route.id === routeId)?.name,
      subscriptions: sortByContent(listSubscriptions(id)),
    })),
  );
}
