import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ScreenLayout, TabStrip } from '../../../components';
import type { CustomerDetails } from '../../../db/queries/customers';
import { usePermission } from '../../../hooks/useSession';
import type { StackScreenProps } from '../../../navigation/params';
import { CustomerInvoicesTab } from '../../billing/CustomerInvoicesTab';
import { LedgerTab } from '../../ledger/LedgerTab';
import { ReturnablesTab } from '../../returnables/ReturnablesTab';
import { SubscriptionsTab } from '../../subscriptions/SubscriptionsTab';
import { CustomerActions } from './CustomerActions';
import { CustomerDetailsLoader } from './CustomerDetailsLoader';
import { CustomerSummaryCard } from './CustomerSummaryCard';
import { CUSTOMER_TABS, type CustomerTabName, type CustomerTabProps } from './customerTabs';
import { DeliveriesTab } from './DeliveriesTab';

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
        actions={<CustomerActions customer={details.customer} />}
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
