import { hasPermission, type MemberAccess } from '@domain/permissions';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

import type { IconName } from '../components';
import { BillingScreen } from '../screens/billing/BillingScreen';
import { CustomersScreen } from '../screens/customers/CustomersScreen';
import { hasMoreThanSettings } from '../screens/more/menuSections';
import { MoreScreen } from '../screens/more/MoreScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabParamList } from '../screens/shared/params';
import { StockScreen } from '../screens/stock/StockScreen';
import { TodayScreen } from '../screens/today/TodayScreen';

interface TabDefinition {
  name: keyof TabParamList;
  labelKey: ParseKeys;
  icon: IconName;
  component: ComponentType;
}

export function listTabs(member: MemberAccess): TabDefinition[] {
  const tabs: (TabDefinition | false)[] = [
    { name: 'Today', labelKey: 'today.title', icon: 'sunny-outline', component: TodayScreen },
    {
      name: 'Customers',
      labelKey: 'customers.title',
      icon: 'people-outline',
      component: CustomersScreen,
    },
    hasPermission(member, 'view_billing') && {
      name: 'Billing',
      labelKey: 'billing.title',
      icon: 'receipt-outline',
      component: BillingScreen,
    },
    hasPermission(member, 'manage_stock') && {
      name: 'Stock',
      labelKey: 'stock.title',
      icon: 'cube-outline',
      component: StockScreen,
    },
    hasMoreThanSettings(member)
      ? { name: 'More', labelKey: 'more.title', icon: 'grid-outline', component: MoreScreen }
      : {
          name: 'SettingsTab',
          labelKey: 'settings.title',
          icon: 'settings-outline',
          component: SettingsScreen,
        },
  ];
  return tabs.filter((tab) => tab !== false);
}
