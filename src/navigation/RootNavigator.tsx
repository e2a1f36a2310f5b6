import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { darkPalette, type Palette } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { useSessionStatus } from '../hooks/useSession';
import { AuthFlow } from '../screens/auth/AuthFlow';
import { accountScreens } from './groups/accountScreens';
import { billingScreens } from './groups/billingScreens';
import { catalogueScreens } from './groups/catalogueScreens';
import { customerScreens } from './groups/customerScreens';
import { reportScreens } from './groups/reportScreens';
import { roundScreens } from './groups/roundScreens';
import { syncScreens } from './groups/syncScreens';
import type { RootStackParamList } from './params';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

// React Navigation's documented way to type `useNavigation()`.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- the library declares this namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}

function createNavigationTheme(colors: Palette): Theme {
  const { primary, card, text, border } = colors;
  return {
    ...DefaultTheme,
    dark: colors === darkPalette,
    colors: { primary, card, text, border, background: colors.page, notification: colors.accent },
  };
}

export function RootNavigator(): ReactElement {
  const colors = useColors();
  const isSessionActive = useSessionStatus() === 'active';
  return (
    <NavigationContainer theme={createNavigationTheme(colors)}>
      {isSessionActive ? (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {roundScreens}
          {customerScreens}
          {billingScreens}
          {catalogueScreens}
          {accountScreens}
          {reportScreens}
          {syncScreens}
        </Stack.Navigator>
      ) : (
        <AuthFlow />
      )}
    </NavigationContainer>
  );
}
