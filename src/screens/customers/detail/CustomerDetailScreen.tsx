import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ScreenLayout, TabStrip, type IconName } from '../../../components';
import { usePermission } from '../../../hooks';
import type { CustomerDetails } from '../../../hooks/queries/customers';
import { CustomerInvoicesTab } from '../../billing/CustomerInvoicesTab';
import { LedgerTab } from '../../ledger/LedgerTab';
import { ReturnablesTab } from '../../returnables/ReturnablesTab';
import { CustomerDetailsLoader, type CustomerTabProps } from '../../shared/CustomerDetailsLoader';
import type { RootStackParamList, StackScreenProps } from '../../shared/params';
import { SubscriptionsTab } from '../../subscriptions/SubscriptionsTab';
import { CustomerActions } from './CustomerActions';
import { CustomerSummaryCard } from './CustomerSummaryCard';
import { DeliveriesTab } from './DeliveriesTab';

type CustomerTabName = NonNullable<RootStackParamList['CustomerDetail']['tab']>;

const CUSTOMER_TABS: { name: CustomerTabName; icon: IconName; showsAmounts: boolean }[] = [
  { name: 'subscriptions', icon: 'repeat-outline', showsAmounts: false },
  { name: 'deliveries', icon: 'calendar-outline', showsAmounts: false },
  { name: 'ledger', icon: 'book-outline', showsAmounts: true },
  { name: 'returnables', icon: 'water-outline', showsAmounts: false },
  { name: 'invoices', icon: 'receipt-outline', showsAmounts: true },
];

function TabContent({
  name,
  details,
  header,
}: CustomerTabProps & { name: CustomerTabName }): ReactElement {
  switch (name) {
    case 'subscriptions':
      return <SubscriptionsTab details={details} header={header} />;
    case 'deliveries':
      return <DeliveriesTab details={details} header={header} />;
    case 'ledger':
      return <LedgerTab customerId={details.customer.id} header={header} />;
    case 'returnables':
      return <ReturnablesTab details={details} header={header} />;
    case 'invoices':
      return <CustomerInvoicesTab customerId={details.customer.id} header={header} />;
  }
}

export function CustomerDetailScreen({
  navigation,
  route: { params },
}: StackScreenProps<'CustomerDetail'>): ReactElement {
  const { t } = useTranslation();
  const canViewBilling = usePermission('view_billing');
  const tabOptions = CUSTOMER_TABS.filter((tab) => canViewBilling || !tab.showsAmounts).map(
    ({ name, icon }) => ({ value: name, label: t(`customers.tabs.${name}`), icon }),
  );
  const tabName = tabOptions.find(({ value }) => value === params.tab)?.value ?? 'subscriptions';

  function renderScreen(details: CustomerDetails): ReactElement {
    const header = (
      <Column gap="sm">
        <CustomerSummaryCard customer={details.customer} />
        <TabStrip
          label={t('common.customer')}
          options={tabOptions}
          value={tabName}
          onChange={(tab) => navigation.setParams({ tab })}
        />
      </Column>
    );
    return (
      <ScreenLayout
        title={details.customer.name}
        subtitle={details.route?.name}
        actions={<CustomerActions details={details} />}
        isScrollable={false}
      >
        <TabContent name={tabName} details={details} header={header} />
      </ScreenLayout>
    );
  }

  return (
    <CustomerDetailsLoader customerId={params.customerId}>{renderScreen}</CustomerDetailsLoader>
  );
}
