import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BalanceText, CardContainer, Divider, ListRow, Typography } from '../../components';
import { useFormatters } from '../../hooks';
import type { CustomerImport } from '../../hooks/queries/spreadsheets';
import { useScheduleSummary } from '../subscriptions/useScheduleSummary';

type SampleCustomer = CustomerImport['sampleCustomers'][number];

function SubscriptionLine({
  subscription,
}: {
  subscription: SampleCustomer['subscriptions'][number];
}): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, formatFullDate } = useFormatters();
  const schedule = useScheduleSummary(subscription);
  const { product, quantity, startDate } = subscription;
  const start = t('dataImport.startsOn', { date: formatFullDate(startDate) });
  return (
    <Typography variant="caption">
      {[product.name, formatQuantity(quantity, product), schedule, start].join(' · ')}
    </Typography>
  );
}

/** Shows how the first rows were read, so that a wrong column or date order is noticed. */
export function SampleCustomersCard({
  customers,
}: {
  customers: SampleCustomer[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (customers.length === 0) return null;
  return (
    <CardContainer title={t('dataImport.firstCustomers')}>
      {customers.map(
        ({ name, phone, addressLine, openingBalancePaise, subscriptions }, customerIndex) => (
          <Fragment key={customerIndex}>
            {customerIndex > 0 && <Divider />}
            <View>
              <ListRow
                title={name}
                subtitle={[phone, addressLine].filter(Boolean).join(' · ')}
                trailing={<BalanceText balancePaise={openingBalancePaise} />}
              />
              {subscriptions.map((subscription, index) => (
                <SubscriptionLine key={index} subscription={subscription} />
              ))}
            </View>
          </Fragment>
        ),
      )}
    </CardContainer>
  );
}
