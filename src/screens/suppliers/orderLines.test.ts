import {
  buildCustomer,
  buildDelivery,
  buildProduct,
  buildSubscription,
} from '../../../test/support/rowFactories';
import { calculateOrderLine } from './orderLines';

const product = buildProduct({ stockBalance: 30, packsPerCrate: 24 });
const pendingLine = buildDelivery(
  buildSubscription({ customerId: buildCustomer().id, productId: product.id, quantity: 25 }),
  { status: 'pending' },
);
const demand = { deliveries: [pendingLine, pendingLine], earlierDeliveries: [], incomingLines: [] };

it('does not order for a skipped line', () => {
  const deliveries = [pendingLine, { ...pendingLine, status: 'skipped' }];

  expect(calculateOrderLine(product, { ...demand, deliveries }).neededQty).toBe(25);
});

it("does not count the stock that today's pending lines will take", () => {
  const line = calculateOrderLine(product, { ...demand, earlierDeliveries: [pendingLine] });

  expect(line).toMatchObject({ availableQty: 5, suggestedQty: 48 });
});

it("counts today's order before it is received", () => {
  const incomingLines = [{ productId: product.id, qty: 24 }];

  expect(calculateOrderLine(product, { ...demand, incomingLines }).suggestedQty).toBe(0);
});

it('orders the whole need of a product whose stock is not counted', () => {
  const paper = { ...product, tracksStock: false, packsPerCrate: null };

  expect(calculateOrderLine(paper, demand).suggestedQty).toBe(50);
});
