import { SyncIssuesScreen } from '../../screens/syncIssues/SyncIssuesScreen';
import { Stack } from '../stack';

export const syncScreens = <Stack.Screen name="SyncIssues" component={SyncIssuesScreen} />;
