import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParamList } from './params';

export const Stack = createNativeStackNavigator<RootStackParamList>();
