import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { measure } from 'react-native-reanimated';

import { renderRouteRun } from '../../../test/support/renderRouteRun';
import { buildRoundRows } from '../../../test/support/roundRows';
import * as swipeAreaModule from './StopSwipeArea';

// Swipeable measures its panels when a gesture starts, and Jest has no layout.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: jest.fn(),
}));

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
    await renderRouteRun(buildRoundRows([{ bottleCount: 2 }]));

    await swipeStop(translationX);

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  });
});

describe('one tap on a 300-stop route', () => {
  const rows = buildRoundRows(Array(300).fill({}), { returnableType: 'bottle' });

  async function markStopAt(index) {
    fireEvent.press(screen.getAllByRole('button', { name: 'Delivered' })[index]);
    await screen.findByText('1 of 300 marked');
  }

  it.each([
    { index: 1, expectedNames: ['Customer 2'] },
    // Marking the open stop opens the next one.
    { index: 0, expectedNames: ['Customer 1', 'Customer 2'] },
  ])('re-renders only $expectedNames', async ({ index, expectedNames }) => {
    // Every render of a card renders its swipe area.
    const renderSpy = jest.spyOn(swipeAreaModule, 'StopSwipeArea');
    await renderRouteRun(rows);
    renderSpy.mockClear();

    await markStopAt(index);

    const renderedNames = renderSpy.mock.calls.map(
      ([{ children }]) => children.props.stop.customer.name,
    );
    expect(new Set(renderedNames)).toEqual(new Set(expectedNames));
  });

  it('commits one SQLite transaction', async () => {
    const { database } = await renderRouteRun(rows);
    const onCommit = jest.fn();
    database.addCommitListener(onCommit);

    await markStopAt(1);

    expect(onCommit).toHaveBeenCalledTimes(1);
  });
});
