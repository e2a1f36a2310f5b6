import { PickListScreen } from '../../screens/pickList/PickListScreen';
import { RouteRunScreen } from '../../screens/routeRun/RouteRunScreen';
import { Stack } from '../stack';

export const roundScreens = (
  <Stack.Group>
    <Stack.Screen name="RouteRun" component={RouteRunScreen} />
    <Stack.Screen name="PickList" component={PickListScreen} />
  </Stack.Group>
);
