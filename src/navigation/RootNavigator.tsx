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
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

type RootStack = typeof Stack;

// Gives `useNavigation()` the routes and params of RootStack.
declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
  interface RootNavigator extends RootStack {}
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
