import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { renderRouteRun } from '../../../test/support/renderRouteRun';
import { buildRoundRows } from '../../../test/support/roundRows';
import * as swipeAreaModule from './StopSwipeArea';

async function swipeStop({ translationX, velocityX = 0, state = State.END }) {
  const [panDetector] = screen.UNSAFE_getAllByType(GestureDetector);
  await act(async () =>
    fireGestureHandler(panDetector.props.gesture, [
      { state: State.ACTIVE, translationX },
      { state, translationX, velocityX },
    ]),
  );
}

describe('a swipe', () => {
  it.each([
    { translationX: 120, velocityX: 0, title: 'Record return' },
    { translationX: -120, velocityX: 0, title: 'Collect cash' },
    { translationX: 30, velocityX: 600, title: 'Record return' },
  ])('of $translationX dp at $velocityX dp/s opens "$title"', async ({ title, ...swipe }) => {
    await renderRouteRun(buildRoundRows([{ bottleCount: 2 }]));

    await swipeStop(swipe);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it.each([
    { reason: 'is too short', bottleCount: 2, translationX: 50 },
    { reason: 'is cancelled', bottleCount: 2, translationX: 120, state: State.CANCELLED },
    { reason: 'finds no container to return', bottleCount: 0, translationX: 120 },
  ])('opens nothing if it $reason', async ({ bottleCount, ...swipe }) => {
    await renderRouteRun(buildRoundRows([{ bottleCount }]));

    await swipeStop(swipe);

    expect(screen.queryByRole('heading', { name: 'Record return' })).toBeNull();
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
    // The last off-screen row, which mounts after the visible ones.
    await screen.findByText('Customer 15');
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
