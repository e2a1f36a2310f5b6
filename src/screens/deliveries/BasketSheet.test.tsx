import { waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/support/interactions';
import { renderScreen } from '../../../test/support/render';
import {
  buildCustomer,
  buildPayment,
  buildPriceVersion,
  buildProduct,
  TODAY,
} from '../../../test/support/rowFactories';
import { BasketSheet } from './BasketSheet';

const customer = buildCustomer();
const product = buildProduct();
const payment = buildPayment({ customerId: customer.id, amountPaise: 6000, date: TODAY });
const rows = {
  customers: [customer],
  products: [product],
  priceVersions: [buildPriceVersion({ productId: product.id, pricePaise: 6000 })],
  payments: [payment],
};
const sale = { entity: 'delivery' };

it.each([
  [['Same payment, do not save', 'On account'], [sale]],
  [['Different payment, save it'], [sale, { payload: { distinctFromIds: [payment.id] } }]],
])(
  "asks before repeating the day's payment, and follows %j",
  async (buttonNames, expectedItems) => {
    const onClose = jest.fn();
    const app = await renderScreen(
      <BasketSheet mode="sale" customer={customer} date={TODAY} onClose={onClose} />,
      { rows },
    );

    for (const name of ['Cash', ...buttonNames]) await pressButton(name);

    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(await app.listQueuedItems()).toMatchObject(expectedItems);
  },
);
