import {
  buildCustomer,
  buildDelivery,
  buildProduct,
  buildSubscription,
} from '../../../test/support/rowFactories';
import { calculateOrderLine, listUnmatchedLines } from './orderLines';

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

describe('listUnmatchedLines, for an order of 11 November', () => {
  const lines = [{ productId: 'milk', qty: 120 }];
  const buildOrder = (day) => ({ supplierId: 'dairy', date: `2026-11-${day}`, lines });
  const buildReceipt = (day, overrides = {}) => ({
    ...buildOrder(day),
    type: 'receipt',
    orderDate: `2026-11-${day}`,
    createdAt: `2026-11-${day}T12:00:00.000Z`,
    ...overrides,
  });

  it.each([
    ['lists goods recorded on the day before', [], [buildReceipt('10')], lines],
    ['lists goods recorded a day late', [], [buildReceipt('12')], lines],
    [
      "lists a receipt on top of another day's order",
      ['10'],
      [buildReceipt('10'), buildReceipt('10')],
      lines,
    ],
    ["omits the receipt of another day's order", ['10'], [buildReceipt('10')], []],
    ['omits older goods', [], [buildReceipt('09')], []],
    ['omits a reversed receipt', [], [buildReceipt('10', { isReversed: true })], []],
    ["omits another supplier's goods", [], [buildReceipt('10', { supplierId: 'other' })], []],
  ])('%s', (_, orderDays, purchases, expected) => {
    const orders = orderDays.map(buildOrder);

    expect(listUnmatchedLines({ orders, purchases }, buildOrder('11'))).toEqual(expected);
  });
});
