import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAppSelector, useSessionStatus } from '../../hooks';
import { useAccountPolling } from '../../hooks/queries/account';
import { BusinessSetupScreen } from './BusinessSetupScreen';
import { InvitationScreen } from './InvitationScreen';
import type { AuthParamList } from './params';
import { ConnectingScreen, FirstSyncScreen } from './ProgressScreens';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';

const AuthStack = createNativeStackNavigator<AuthParamList>();
const SCREEN_OPTIONS = { headerShown: false };

function BusinessChoiceFlow(): ReactElement {
  const isInvited = useAppSelector(({ session }) => session.invitations.length > 0);
  useAccountPolling();
  return (
    <AuthStack.Navigator
      screenOptions={SCREEN_OPTIONS}
      initialRouteName={isInvited ? 'Invitation' : 'BusinessSetup'}
    >
      <AuthStack.Screen name="Invitation" component={InvitationScreen} />
      <AuthStack.Screen name="BusinessSetup" component={BusinessSetupScreen} />
    </AuthStack.Navigator>
  );
}

/** Every screen between launch and a member's first complete sync. */
export function AuthFlow(): ReactElement {
  const status = useSessionStatus();

  if (status === 'connecting') return <ConnectingScreen />;
  if (status === 'firstSync') return <FirstSyncScreen />;
  if (status === 'needsBusiness') return <BusinessChoiceFlow />;
  return (
    <AuthStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <AuthStack.Screen name="SignIn" component={SignInScreen} />
      <AuthStack.Screen name="SignInCode" component={SignInCodeScreen} />
    </AuthStack.Navigator>
  );
}
