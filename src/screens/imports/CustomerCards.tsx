import { BILLING_CYCLES } from '@domain/billingCycles';
import { IMPORT_FIELD_TITLES, type ImportField } from '@domain/importFields';
import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BalanceText, CardContainer, ListRow, Typography } from '../../components';
import { useFormatters, useLanguage } from '../../hooks';
import type { CustomerImport } from '../../hooks/queries/spreadsheets';
import { formatMonthlyRate } from '../../i18n/customerMessages';
import { useScheduleSummary } from '../subscriptions/useScheduleSummary';
import { CollapsedList } from './CollapsedList';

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

function SampleCustomerRow({ customer }: { customer: SampleCustomer }): ReactElement {
  const { name, phone, flat, building, addressLine, notes, openingBalancePaise, subscriptions } =
    customer;
  return (
    <View>
      <ListRow
        title={name}
        subtitle={[phone, flat, building, addressLine, notes].filter(Boolean).join(' · ')}
        trailing={<BalanceText balancePaise={openingBalancePaise} />}
      />
      {subscriptions.map((subscription, index) => (
        <SubscriptionLine key={index} subscription={subscription} />
      ))}
    </View>
  );
}

function UpdateRow({ update }: { update: CustomerImport['updates'][number] }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();

  function formatValue(field: ImportField, value: string | null): string | null {
    const cycle = field === 'billingCycle' && BILLING_CYCLES.find((code) => code === value);
    return cycle ? t(`billing.cycles.names.${cycle}`) : value;
  }

  return (
    <View accessible>
      <Typography variant="bodyStrong">{update.name}</Typography>
      {update.changes.map(({ field, value, previousValue }) => (
        <Typography key={field} variant="caption">
          {t(previousValue ? 'dataImport.changedValue' : 'dataImport.addedValue', {
            field: IMPORT_FIELD_TITLES[field][language],
            value: formatValue(field, value),
            previousValue: formatValue(field, previousValue),
          })}
        </Typography>
      ))}
      {update.subscriptions.map((subscription, index) => (
        <SubscriptionLine key={index} subscription={subscription} />
      ))}
    </View>
  );
}

function OwnPriceRow({ price }: { price: CustomerImport['ownPrices'][number] }): ReactElement {
  const { t } = useTranslation();
  const { formatPackSize } = useFormatters();
  const formatPrice = (dailyPaise: number, monthlyPaise?: number): string =>
    monthlyPaise === undefined ? formatRupees(dailyPaise) : formatMonthlyRate(t, monthlyPaise);
  const listPrice = t('dataImport.listPrice', {
    amount: formatPrice(price.listPricePaise, price.listMonthlyPricePaise),
  });
  return (
    <ListRow
      title={price.customerName}
      subtitle={[price.product.name, formatPackSize(price.product), listPrice].join(' · ')}
      trailing={
        <Typography variant="subheading">
          {formatPrice(price.pricePaise, price.monthlyPricePaise)}
        </Typography>
      }
    />
  );
}

/** Shows how the rows were read, so that a wrong column, unit or date order is noticed. */
export function CustomerCards({ summary }: { summary: CustomerImport }): ReactElement {
  const { t } = useTranslation();
  const { updates, ownPrices, sampleCustomers, updatedCustomerCount, ownPriceCount } = summary;
  return (
    <>
      {updates.length > 0 && (
        <CardContainer title={t('dataImport.updates', { updatedCustomerCount })}>
          <CollapsedList items={updates} renderItem={(update) => <UpdateRow update={update} />} />
        </CardContainer>
      )}
      {ownPrices.length > 0 && (
        <CardContainer title={t('dataImport.ownPrices', { ownPriceCount })}>
          <CollapsedList items={ownPrices} renderItem={(price) => <OwnPriceRow price={price} />} />
        </CardContainer>
      )}
      {sampleCustomers.length > 0 && (
        <CardContainer title={t('dataImport.firstCustomers')}>
          <CollapsedList
            items={sampleCustomers}
            renderItem={(customer) => <SampleCustomerRow customer={customer} />}
          />
        </CardContainer>
      )}
    </>
  );
}
