import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { measure } from 'react-native-reanimated';

import { renderStackScreen } from '../../../test/support/render';
import { buildRoundRows } from '../../../test/support/roundRows';
import { TODAY } from '../../../test/support/rowFactories';
import { RouteRunScreen } from './RouteRunScreen';
import * as swipeAreaModule from './StopSwipeArea';

// Swipeable measures its panels when a gesture starts, and Jest has no layout.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: jest.fn(),
}));

async function renderStops(rows) {
  const app = await renderStackScreen(
    RouteRunScreen,
    { routeId: rows.routes[0].id, date: TODAY },
    { rows },
  );
  await screen.findByText('Customer 1');
  return app;
}

async function swipeStop(translationX: number) {
  // The end of the left panel, the start of the row and the start of the right panel.
  for (const pageX of [104, 0, -104]) jest.mocked(measure).mockReturnValueOnce({ pageX });
  const [panDetector] = screen.UNSAFE_getAllByType(GestureDetector);
  await act(async () =>
    fireGestureHandler(panDetector.props.gesture, [
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}

describe('a swipe', () => {
  it.each([
    { translationX: 120, title: 'Record return' },
    { translationX: -120, title: 'Collect cash' },
  ])('of $translationX dp opens "$title"', async ({ translationX, title }) => {
    await renderStops(buildRoundRows([{ bottleCount: 2 }]));

    await swipeStop(translationX);

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  });
});

describe('one tap on a 300-stop route', () => {
  const rows = buildRoundRows(Array(300).fill({}), { returnableType: 'bottle' });

  async function markSecondStop() {
    fireEvent.press(screen.getAllByRole('button', { name: 'Delivered' })[1]);
    await screen.findByText('1 of 300 marked');
  }

  it('re-renders only that card', async () => {
    // Every render of a card renders its swipe area.
    const renderSpy = jest.spyOn(swipeAreaModule, 'StopSwipeArea');
    await renderStops(rows);
    renderSpy.mockClear();

    await markSecondStop();

    const renderedNames = renderSpy.mock.calls.map(
      ([{ children }]) => children.props.stop.customer.name,
    );
    expect(new Set(renderedNames)).toEqual(new Set(['Customer 2']));
  });

  it('commits one SQLite transaction', async () => {
    const { database } = await renderStops(rows);
    const onCommit = jest.fn();
    database.addCommitListener(onCommit);

    await markSecondStop();

    expect(onCommit).toHaveBeenCalledTimes(1);
  });
});
