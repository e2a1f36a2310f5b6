import { act, screen } from '@testing-library/react-native';

import { renderStackScreen } from '../../../test/support/render';
import { buildRoundRows } from '../../../test/support/roundRows';
import { buildDelivery, TODAY } from '../../../test/support/rowFactories';
import { recordStockMovement } from '../../services/catalogue';
import { StockHistoryScreen } from './StockHistoryScreen';

it("lists an unsynced movement together with the server's delivery total", async () => {
  const rows = buildRoundRows([{}], { tracksStock: true });
  const movement = { productId: rows.products[0].id, date: TODAY, note: null };
  const items = [{ ...movement, id: 'total', type: 'delivered', qty: -3 }];
  const app = await renderStackScreen(StockHistoryScreen, undefined, {
    rows: { ...rows, deliveries: [buildDelivery(rows.subscriptions[0])] },
    responses: { 'GET /stock-movements': { items, nextCursor: null } },
  });
  await screen.findByText('-3 L');

  await act(() => app.run(recordStockMovement, { ...movement, type: 'inward', qty: 20 }));

  await screen.findByText('+20 L');
  const quantities = screen.getAllByText(/\d L$/).map((text) => text.props.children);
  // FlashList recycles cells, so the tree's order is not the displayed order.
  expect(quantities.sort()).toEqual(['+20 L', '-3 L']);
});
