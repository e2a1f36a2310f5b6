import { buildRoundRows } from '../../../test/support/roundRows';
import {
  buildDelivery,
  buildProduct,
  buildSubscription,
  TODAY,
} from '../../../test/support/rowFactories';
import { startTestApp } from '../../../test/support/testApp';
import { listLocalStockHistory } from './stock';

const rows = buildRoundRows([{}, {}], { tracksStock: true });
const curd = buildProduct({ name: 'Curd', tracksStock: true });
const curdSubscription = buildSubscription({
  customerId: rows.customers[0].id,
  productId: curd.id,
  quantity: 5,
});
const deliveries = [
  ...rows.subscriptions.map((subscription) => buildDelivery(subscription, { date: TODAY })),
  buildDelivery(curdSubscription, { date: '2026-11-09' }),
];

it.each([
  { scope: 'every product', productId: null, expectedQuantities: [-2, -5] },
  { scope: 'one product', productId: curd.id, expectedQuantities: [-5] },
])(
  'totals the daily deliveries of $scope, newest first',
  async ({ productId, expectedQuantities }) => {
    const app = await startTestApp({ rows: { products: [...rows.products, curd], deliveries } });

    const history = await app.database.read((reader) => listLocalStockHistory(reader, productId));

    expect(history.map(({ qty }) => qty)).toEqual(expectedQuantities);
  },
);
