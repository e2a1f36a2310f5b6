import { ExportScreen } from '../../screens/exports/ExportScreen';
import { ImportScreen } from '../../screens/imports/ImportScreen';
import { ReportsScreen } from '../../screens/reports/ReportsScreen';
import { Stack } from '../stack';

export const reportScreens = (
  <Stack.Group>
    <Stack.Screen name="Reports" component={ReportsScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
  </Stack.Group>
);
