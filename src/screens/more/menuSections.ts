import { canViewReports, listImportKinds } from '@domain/dataAccess';
import { hasPermission, type MemberAccess } from '@domain/permissions';
import type { ParseKeys } from 'i18next';

import type { IconName } from '../../components';

interface MenuEntry {
  screen:
    | 'Routes'
    | 'Catalogue'
    | 'Suppliers'
    | 'Holidays'
    | 'Payments'
    | 'Dues'
    | 'CashCollected'
    | 'Settlements'
    | 'Expenses'
    | 'NeedsReview'
    | 'Reports'
    | 'Team'
    | 'Import'
    | 'Export'
    | 'Settings';
  labelKey: ParseKeys;
  icon: IconName;
  isVisible: boolean;
}

interface MenuSection {
  titleKey: ParseKeys;
  entries: MenuEntry[];
}

export function listMenuSections(member: MemberAccess, { hasTeam = true } = {}): MenuSection[] {
  const isOwner = member.role === 'owner';
  const canViewBilling = hasPermission(member, 'view_billing');
  const canViewAllRoutes = hasPermission(member, 'view_all_routes');
  const sections: MenuSection[] = [
    {
      titleKey: 'more.deliverySection',
      entries: [
        {
          screen: 'Routes',
          labelKey: 'routes.title',
          icon: 'bicycle-outline',
          isVisible: canViewAllRoutes,
        },
        {
          screen: 'Catalogue',
          labelKey: 'catalogue.title',
          icon: 'pricetags-outline',
          isVisible: canViewBilling,
        },
        {
          screen: 'Holidays',
          labelKey: 'holidays.title',
          icon: 'calendar-clear-outline',
          isVisible: canViewAllRoutes && hasPermission(member, 'manage_subscriptions'),
        },
      ],
    },
    {
      titleKey: 'more.moneySection',
      entries: [
        {
          screen: 'Payments',
          labelKey: 'payments.title',
          icon: 'wallet-outline',
          isVisible: canViewBilling,
        },
        {
          screen: 'Dues',
          labelKey: 'dues.title',
          icon: 'hourglass-outline',
          isVisible: canViewBilling,
        },
        {
          screen: 'CashCollected',
          labelKey: 'more.cashCollected',
          icon: 'cash-outline',
          isVisible: canViewBilling,
        },
        {
          screen: 'NeedsReview',
          labelKey: 'reviews.title',
          icon: 'file-tray-full-outline',
          isVisible: hasPermission(member, 'manage_payments'),
        },
        {
          screen: 'Reports',
          labelKey: 'reports.title',
          icon: 'bar-chart-outline',
          isVisible: canViewReports(member),
        },
      ],
    },
    {
      titleKey: 'more.costSection',
      entries: [
        {
          screen: 'Suppliers',
          labelKey: 'suppliers.title',
          icon: 'storefront-outline',
          isVisible: hasPermission(member, 'manage_stock'),
        },
        {
          screen: 'Expenses',
          labelKey: 'expenses.title',
          icon: 'receipt-outline',
          isVisible: hasPermission(member, 'manage_accounts'),
        },
        {
          screen: 'Settlements',
          labelKey: 'settlements.title',
          icon: 'clipboard-outline',
          isVisible: hasTeam && hasPermission(member, 'manage_accounts'),
        },
      ],
    },
    {
      titleKey: 'more.businessSection',
      entries: [
        {
          screen: 'Team',
          labelKey: 'team.title',
          icon: 'people-circle-outline',
          isVisible: isOwner,
        },
        {
          screen: 'Import',
          labelKey: 'dataImport.title',
          icon: 'cloud-upload-outline',
          isVisible: listImportKinds(member).length > 0,
        },
        {
          screen: 'Export',
          labelKey: 'dataExport.title',
          icon: 'download-outline',
          isVisible: canViewReports(member),
        },
        {
          screen: 'Settings',
          labelKey: 'settings.title',
          icon: 'settings-outline',
          isVisible: true,
        },
      ],
    },
  ];

  return sections
    .map((section) => ({ ...section, entries: section.entries.filter((entry) => entry.isVisible) }))
    .filter((section) => section.entries.length > 0);
}

export function hasMoreThanSettings(member: MemberAccess): boolean {
  return listMenuSections(member).some(({ entries }) =>
    entries.some((entry) => entry.screen !== 'Settings'),
  );
}
