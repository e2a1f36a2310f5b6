import { CloseAccountScreen } from '../../screens/billing/closeAccount/CloseAccountScreen';
import { InvoiceScreen } from '../../screens/billing/invoice/InvoiceScreen';
import { SendBillsScreen } from '../../screens/billing/sendBills/SendBillsScreen';
import { DuesScreen } from '../../screens/dues/DuesScreen';
import { AdjustmentScreen } from '../../screens/ledger/AdjustmentScreen';
import { CashCollectedScreen } from '../../screens/payments/CashCollectedScreen';
import { PaymentEditorScreen } from '../../screens/payments/PaymentEditorScreen';
import { PaymentListScreen } from '../../screens/payments/PaymentListScreen';
import { UpiQrScreen } from '../../screens/payments/UpiQrScreen';
import { NeedsReviewScreen } from '../../screens/reviews/NeedsReviewScreen';
import { Stack } from '../stack';

export const billingScreens = (
  <Stack.Group>
    <Stack.Screen name="Invoice" component={InvoiceScreen} />
    <Stack.Screen name="SendBills" component={SendBillsScreen} />
    <Stack.Screen name="Dues" component={DuesScreen} />
    <Stack.Screen name="Payments" component={PaymentListScreen} />
    <Stack.Screen name="PaymentEditor" component={PaymentEditorScreen} />
    <Stack.Screen name="CashCollected" component={CashCollectedScreen} />
    <Stack.Screen name="UpiQr" component={UpiQrScreen} />
    <Stack.Screen name="Adjustment" component={AdjustmentScreen} />
    <Stack.Screen name="CloseAccount" component={CloseAccountScreen} />
    <Stack.Screen name="NeedsReview" component={NeedsReviewScreen} />
  </Stack.Group>
);
