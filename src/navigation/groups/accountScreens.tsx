import { BusinessDetailsScreen } from '../../screens/settings/BusinessDetailsScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { MemberDetailScreen } from '../../screens/team/MemberDetailScreen';
import { TeamScreen } from '../../screens/team/TeamScreen';
import { Stack } from '../stack';

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Team" component={TeamScreen} />
    <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="BusinessDetails" component={BusinessDetailsScreen} />
  </Stack.Group>
);
