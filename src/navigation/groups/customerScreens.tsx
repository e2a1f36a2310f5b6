import { CustomerDetailScreen } from '../../screens/customers/detail/CustomerDetailScreen';
import { CustomerEditorScreen } from '../../screens/customers/editor/CustomerEditorScreen';
import { QuickAddScreen } from '../../screens/customers/editor/QuickAddScreen';
import { SubscriptionEditorScreen } from '../../screens/subscriptions/editor/SubscriptionEditorScreen';
import { Stack } from '../stack';

export const customerScreens = (
  <Stack.Group>
    <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
    <Stack.Screen name="CustomerEditor" component={CustomerEditorScreen} />
    <Stack.Screen name="QuickAdd" component={QuickAddScreen} />
    <Stack.Screen name="SubscriptionEditor" component={SubscriptionEditorScreen} />
  </Stack.Group>
);
