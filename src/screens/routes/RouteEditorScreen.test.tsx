import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { FlatList, View } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';

import { pressButton, selectOption, typeText } from '../../../test/support/interactions';
import { renderStackScreen } from '../../../test/support/render';
import { buildRoundRows } from '../../../test/support/roundRows';
import { RouteEditorScreen } from './RouteEditorScreen';

const ROW_HEIGHT = 60;

async function renderThreeStops() {
  const rows = buildRoundRows([{}, {}, {}]);
  const app = await renderStackScreen(RouteEditorScreen, { routeId: rows.routes[0].id }, { rows });
  await screen.findByText('3. Customer 3');
  return { app, customerIds: rows.customers.map((customer) => customer.id) };
}

/** Jest has no layout, so each row reports the position that it would have on a phone. */
async function layOutRows() {
  for (const [index, handle] of screen.getAllByRole('button', { name: /^Drag/ }).entries()) {
    jest
      .spyOn(View.prototype, 'measureLayout')
      .mockImplementation((_, onSuccess) => onSuccess(0, index * ROW_HEIGHT, 360, ROW_HEIGHT));
    await fireEventAsync(handle, 'layout', {
      nativeEvent: { layout: { x: 0, y: index * ROW_HEIGHT, width: 360, height: ROW_HEIGHT } },
    });
  }
  const container = screen.UNSAFE_getAllByType(GestureDetector)[0].findByType(View);
  await fireEventAsync(container, 'layout', {
    nativeEvent: { layout: { width: 360, height: 640 } },
  });
  const list = screen.UNSAFE_getByType(FlatList);
  await fireEventAsync(list, 'contentSizeChange', 360, 640);
  await fireEventAsync(list, 'viewableItemsChanged', {
    viewableItems: [0, 1, 2].map((index) => ({ index, isViewable: true })),
  });
}

/** `fireGestureHandler` ends a gesture at once, but the list moves its placeholder between frames. */
async function dragStop(name: string, distance: number) {
  await fireEventAsync(screen.getByRole('button', { name: `Drag ${name}` }), 'pressIn');
  const { handlers } = screen.UNSAFE_getAllByType(GestureDetector)[0].props.gesture;
  handlers.onTouchesDown();
  for (let translationY = 0; translationY <= distance; translationY += 10) {
    handlers.onUpdate({ state: State.ACTIVE, translationY });
    await act(() => new Promise(requestAnimationFrame));
  }
  await act(async () => handlers.onEnd({ state: State.END, translationY: distance }));
}

it('reorders stops with the native drag gesture', async () => {
  await renderThreeStops();
  await layOutRows();

  await dragStop('Customer 1', 2 * ROW_HEIGHT);

  expect(await screen.findByText('3. Customer 1')).toBeOnTheScreen();
});

it('queues only the stop order after "Move after…"', async () => {
  const {
    app,
    customerIds: [firstId, secondId, thirdId],
  } = await renderThreeStops();

  await pressButton('Options for Customer 3');
  await pressButton('Move after…');
  await selectOption('Start of the route');
  await pressButton('Save');

  await waitFor(async () =>
    expect(await app.listQueuedItems()).toMatchObject([
      { entity: 'stopOrder', payload: { customerIds: [thirdId, firstId, secondId] } },
    ]),
  );
});

it('queues no stop order when only the name changes', async () => {
  const { app } = await renderThreeStops();

  await typeText('Route name', 'Kothrud');
  await pressButton('Save');

  await waitFor(async () =>
    expect(await app.listQueuedItems()).toMatchObject([{ entity: 'route' }]),
  );
});

it.each([
  ['Keep both', 1],
  ['Cancel', 0],
])(
  'asks before a second route of the same name, and on %s queues %i',
  async (answer, itemCount) => {
    const app = await renderStackScreen(RouteEditorScreen, {}, { rows: buildRoundRows() });
    await screen.findByLabelText('Route name');
    await typeText('Route name', 'route a');
    await pressButton('Save');
    await screen.findByText('Use this name twice?');

    await pressButton(answer);

    await waitFor(async () => expect(await app.listQueuedItems()).toHaveLength(itemCount));
  },
);
