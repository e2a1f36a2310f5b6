import { screen } from '@testing-library/react-native';

import { RouteRunScreen } from '../../src/screens/routeRun/RouteRunScreen';
import type { RootStackParamList } from '../../src/screens/shared/params';
import { renderStackScreen } from './render';
import type { buildRoundRows } from './roundRows';
import { TODAY } from './rowFactories';
import type { TestAppOptions } from './testApp';

type RouteRunOptions = TestAppOptions & { params?: Partial<RootStackParamList['RouteRun']> };

/** Opens today's round of the route in `rows`, and waits for "Customer 1". */
export async function renderRouteRun(
  rows: ReturnType<typeof buildRoundRows>,
  { params, ...options }: RouteRunOptions = {},
): ReturnType<typeof renderStackScreen> {
  const routeParams = { routeId: rows.routes[0].id, date: TODAY, ...params };
  const app = await renderStackScreen(RouteRunScreen, routeParams, { rows, ...options });
  await screen.findByText('Customer 1');
  return app;
}
