import type { PaymentMode, Shift } from '@domain/enums';
import type { ImportKind } from '@domain/importFields';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { IncomingShare } from '../../lib/device';

export type TabParamList = {
  Today: undefined;
  Customers: undefined;
  Billing: undefined;
  Stock: undefined;
  More: undefined;
  SettingsTab: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SyncIssues: undefined;

  /** A null `routeId` selects the customers without a route. */
  RouteRun: { routeId: string | null; date: string; shift?: Shift };
  /** Without `routeId`, all accessible routes together. */
  PickList: { routeId?: string | null; date: string; shift?: Shift };
  Tomorrow: undefined;

  CustomerDetail: {
    customerId: string;
    tab?: 'subscriptions' | 'deliveries' | 'ledger' | 'returnables' | 'invoices';
  };
  CustomerEditor: { customerId?: string; routeId?: string; afterCustomerId?: string } | undefined;
  QuickAdd: undefined;
  /** `effectiveFrom` is the date of the version, or the start, to edit. */
  SubscriptionEditor: { customerId: string; subscriptionId?: string; effectiveFrom?: string };

  Invoice: { invoiceId: string };
  SendBills: { month: string };
  Dues: undefined;
  /** A null `routeId` selects the customers without a route. */
  Collect: { routeId?: string | null } | undefined;
  Reminders: { routeId?: string | null } | undefined;
  Payments: undefined;
  PaymentEditor: { customerId?: string; mode?: PaymentMode; amountPaise?: number } | undefined;
  CashCollected: { date?: string } | undefined;
  UpiQr: { customerId: string; isBilledOnly?: boolean };
  /** With `delivery`, corrects that locked delivery to `deliveredQty`. */
  Adjustment: {
    customerId: string;
    delivery?: {
      id: string;
      productId: string;
      subscriptionId: string | null;
      date: string;
      deliveredQty: number;
    };
  };
  CloseAccount: { customerId: string };
  NeedsReview: undefined;

  Catalogue: undefined;
  ProductEditor: { productId?: string } | undefined;
  ProductPrices: { productId: string };
  CustomerPrices: { customerId: string };
  Expenses: undefined;
  Settlements: undefined;
  Settlement: { memberId: string; date: string; shift: Shift };
  StockHistory: { productId?: string } | undefined;
  Suppliers: undefined;
  SupplierDetail: { supplierId: string };
  SupplierOrder: undefined;
  SupplyTerms: undefined;
  ContainerHolders: undefined;
  Routes: undefined;
  RouteEditor: { routeId?: string } | undefined;
  Holidays: undefined;

  Team: undefined;
  MemberDetail: { memberId: string };
  Settings: undefined;
  BusinessDetails: undefined;
  SignedInPhones: undefined;
  ChangeNumber: undefined;

  Reports: undefined;
  Statement: { share: IncomingShare } | undefined;
  Import: { kind?: ImportKind } | undefined;
  Export: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
