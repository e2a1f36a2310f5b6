import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { darkPalette, type Palette } from '../constants/theme';
import { useColors, useSessionStatus } from '../hooks';
import { AuthFlow } from '../screens/auth/AuthFlow';
import { CloseAccountScreen } from '../screens/billing/closeAccount/CloseAccountScreen';
import { InvoiceScreen } from '../screens/billing/invoice/InvoiceScreen';
import { SendBillsScreen } from '../screens/billing/sendBills/SendBillsScreen';
import { CatalogueScreen } from '../screens/catalogue/CatalogueScreen';
import { ProductEditorScreen } from '../screens/catalogue/ProductEditorScreen';
import { CustomerDetailScreen } from '../screens/customers/detail/CustomerDetailScreen';
import { CustomerEditorScreen } from '../screens/customers/editor/CustomerEditorScreen';
import { QuickAddScreen } from '../screens/customers/editor/QuickAddScreen';
import { CollectScreen } from '../screens/dues/CollectScreen';
import { DuesScreen } from '../screens/dues/DuesScreen';
import { RemindersScreen } from '../screens/dues/RemindersScreen';
import { ExpensesScreen } from '../screens/expenses/ExpensesScreen';
import { ExportScreen } from '../screens/exports/ExportScreen';
import { HolidayListScreen } from '../screens/holidays/HolidayListScreen';
import { ImportScreen } from '../screens/imports/ImportScreen';
import { AdjustmentScreen } from '../screens/ledger/AdjustmentScreen';
import { CashCollectedScreen } from '../screens/payments/CashCollectedScreen';
import { PaymentEditorScreen } from '../screens/payments/PaymentEditorScreen';
import { PaymentListScreen } from '../screens/payments/PaymentListScreen';
import { UpiQrScreen } from '../screens/payments/UpiQrScreen';
import { PickListScreen } from '../screens/pickList/PickListScreen';
import { CustomerPricesScreen } from '../screens/prices/CustomerPricesScreen';
import { ProductPricesScreen } from '../screens/prices/ProductPricesScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { ContainerHoldersScreen } from '../screens/returnables/ContainerHoldersScreen';
import { NeedsReviewScreen } from '../screens/reviews/NeedsReviewScreen';
import { RouteRunScreen } from '../screens/routeRun/RouteRunScreen';
import { RouteEditorScreen } from '../screens/routes/RouteEditorScreen';
import { RouteListScreen } from '../screens/routes/RouteListScreen';
import { BusinessDetailsScreen } from '../screens/settings/BusinessDetailsScreen';
import { ChangeNumberScreen } from '../screens/settings/ChangeNumberScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SignedInPhonesScreen } from '../screens/settings/SignedInPhones';
import type { RootStackParamList } from '../screens/shared/params';
import { IncomingShareListener } from '../screens/statements/IncomingShareListener';
import { SettlementListScreen } from '../screens/settlements/SettlementListScreen';
import { SettlementScreen } from '../screens/settlements/SettlementScreen';
import { StatementScreen } from '../screens/statements/StatementScreen';
import { StockHistoryScreen } from '../screens/stock/StockHistoryScreen';
import { SubscriptionEditorScreen } from '../screens/subscriptions/editor/SubscriptionEditorScreen';
import { SupplierDetailScreen } from '../screens/suppliers/SupplierDetailScreen';
import { SupplierOrderScreen } from '../screens/suppliers/SupplierOrderScreen';
import { SuppliersScreen } from '../screens/suppliers/SuppliersScreen';
import { SupplyTermsScreen } from '../screens/suppliers/SupplyTermsScreen';
import { SyncIssuesScreen } from '../screens/syncIssues/SyncIssuesScreen';
import { MemberDetailScreen } from '../screens/team/MemberDetailScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import { TomorrowScreen } from '../screens/tomorrow/TomorrowScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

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
          <Stack.Screen name="RouteRun" component={RouteRunScreen} />
          <Stack.Screen name="PickList" component={PickListScreen} />
          <Stack.Screen name="Tomorrow" component={TomorrowScreen} />

          <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
          <Stack.Screen name="CustomerEditor" component={CustomerEditorScreen} />
          <Stack.Screen name="QuickAdd" component={QuickAddScreen} />
          <Stack.Screen name="SubscriptionEditor" component={SubscriptionEditorScreen} />

          <Stack.Screen name="Invoice" component={InvoiceScreen} />
          <Stack.Screen name="SendBills" component={SendBillsScreen} />
          <Stack.Screen name="Dues" component={DuesScreen} />
          <Stack.Screen name="Collect" component={CollectScreen} />
          <Stack.Screen name="Reminders" component={RemindersScreen} />
          <Stack.Screen name="Payments" component={PaymentListScreen} />
          <Stack.Screen name="PaymentEditor" component={PaymentEditorScreen} />
          <Stack.Screen name="Expenses" component={ExpensesScreen} />
          <Stack.Screen name="Settlements" component={SettlementListScreen} />
          <Stack.Screen name="Settlement" component={SettlementScreen} />
          <Stack.Screen name="CashCollected" component={CashCollectedScreen} />
          <Stack.Screen name="UpiQr" component={UpiQrScreen} />
          <Stack.Screen name="Adjustment" component={AdjustmentScreen} />
          <Stack.Screen name="CloseAccount" component={CloseAccountScreen} />
          <Stack.Screen name="NeedsReview" component={NeedsReviewScreen} />

          <Stack.Screen name="Catalogue" component={CatalogueScreen} />
          <Stack.Screen name="ProductEditor" component={ProductEditorScreen} />
          <Stack.Screen name="ProductPrices" component={ProductPricesScreen} />
          <Stack.Screen name="CustomerPrices" component={CustomerPricesScreen} />
          <Stack.Screen name="StockHistory" component={StockHistoryScreen} />
          <Stack.Screen name="SupplierDetail" component={SupplierDetailScreen} />
          <Stack.Screen name="SupplierOrder" component={SupplierOrderScreen} />
          <Stack.Screen name="Suppliers" component={SuppliersScreen} />
          <Stack.Screen name="SupplyTerms" component={SupplyTermsScreen} />
          <Stack.Screen name="ContainerHolders" component={ContainerHoldersScreen} />
          <Stack.Screen name="Routes" component={RouteListScreen} />
          <Stack.Screen name="RouteEditor" component={RouteEditorScreen} />
          <Stack.Screen name="Holidays" component={HolidayListScreen} />

          <Stack.Screen name="Team" component={TeamScreen} />
          <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="BusinessDetails" component={BusinessDetailsScreen} />
          <Stack.Screen name="SignedInPhones" component={SignedInPhonesScreen} />
          <Stack.Screen name="ChangeNumber" component={ChangeNumberScreen} />

          <Stack.Screen name="Reports" component={ReportsScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Statement" component={StatementScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />

          <Stack.Screen name="SyncIssues" component={SyncIssuesScreen} />
        </Stack.Navigator>
      ) : (
        <AuthFlow />
      )}
      {isSessionActive && <IncomingShareListener />}
    </NavigationContainer>
  );
}
