import { createStaffedStop, type StaffedStop } from '../support/reviews.ts';
import { pullPage } from '../support/sync.ts';
import type { TestServer } from '../support/testServer.ts';

export const FIRST_DATE = '2026-11-28';

/** An office that takes 6 cans a day from `FIRST_DATE`. */
export function createOffice(
  server: TestServer,
  { heldCount = 6, exchangesContainers = true, assumeDelivered = false } = {},
) {
  server.clock.setDate(FIRST_DATE);
  return createStaffedStop(server, {
    product: { returnableType: 'can', exchangesContainers },
    route: { assumeDelivered },
    customer: { openingContainers: { can: heldCount } },
    subscription: { quantity: 6 },
  });
}

export async function getCanCount({ owner }: StaffedStop) {
  return (await pullPage(owner)).changes.customers[0]?.canCount;
}

export async function listReturnedCounts({ owner }: StaffedStop) {
  const { body } = await owner
    .get('/deliveries', { fromDate: FIRST_DATE, toDate: '2026-11-30' })
    .expect(200);
  return body.items.map((line: { returnedCount: number | null }) => line.returnedCount);
}
