import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { addAppStateListener, addNetworkListener } from './systemEvents';

jest.mock('expo-network');

describe('addAppStateListener', () => {
  it.each([
    { state: 'active', expectedCalls: [[true]] },
    { state: 'background', expectedCalls: [[false]] },
    { state: 'inactive', expectedCalls: [] },
  ] as const)('reports $state as $expectedCalls', ({ state, expectedCalls }) => {
    const listener = jest.fn();
    addAppStateListener(listener);

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

    expect(listener.mock.calls).toEqual(expectedCalls);
  });
});

describe('addNetworkListener', () => {
  it.each([
    { isConnected: true, expected: true },
    { isConnected: false, expected: false },
    { isConnected: undefined, expected: false },
  ])('reports isConnected $isConnected as $expected', ({ isConnected, expected }) => {
    const listener = jest.fn();
    addNetworkListener(listener);

    jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected });

    expect(listener).toHaveBeenCalledWith(expected);
  });

  const online = { isConnected: true, isInternetReachable: true };
  const unreachable = { isConnected: true, isInternetReachable: false };
  const offline = { isConnected: false, isInternetReachable: false };

  it.each([
    { name: 'capability changes', states: [online, online, online], expected: [true] },
    {
      name: 'a reconnection',
      states: [online, offline, offline, online],
      expected: [true, false, true],
    },
    {
      name: 'a network that is validated late',
      states: [offline, unreachable, online],
      expected: [false, true],
    },
    {
      name: 'a suspended network',
      states: [online, unreachable, online],
      expected: [true, false, true],
    },
  ])('reports $name as $expected', ({ states, expected }) => {
    const listener = jest.fn();
    addNetworkListener(listener);

    for (const state of states) jest.mocked(addNetworkStateListener).mock.lastCall?.[0](state);

    expect(listener.mock.calls.flat()).toEqual(expected);
  });

  it('removes the native subscription on unsubscribe', () => {
    const remove = jest.fn();
    jest.mocked(addNetworkStateListener).mockReturnValue({ remove });
    const unsubscribe = addNetworkListener(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
