import { formatRupees } from '@domain/money';
import { formatNumber } from '@domain/quantities';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  EmptyListMessage,
  LabelValueRow,
  MetricTile,
  PagedList,
  Row,
  SearchField,
  StaleDataNotice,
} from '../../components';
import { useFormatters, useServerSearchText } from '../../hooks';
import { useHasBillingCycles, useInvoices, type MonthSummary } from '../../hooks/queries/invoices';
import { formatBilledDates } from '../../i18n/customerMessages';
import { InvoiceCard } from './InvoiceCard';

function MonthTotals({ summary }: { summary: MonthSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column gap="sm">
      {summary.draftCount > 0 && (
        <Row>
          <MetricTile
            label={t('billing.totals.draftSubtotal')}
            value={formatRupees(summary.draftSubtotalPaise)}
          />
          <MetricTile
            label={t('billing.totals.draftCount', { count: summary.draftCount })}
            value={formatNumber(summary.draftCount)}
          />
        </Row>
      )}
      {summary.finalCount > 0 && (
        <>
          <Row>
            <MetricTile
              label={t('billing.totals.billed')}
              value={formatRupees(summary.billedPaise)}
            />
            <MetricTile
              label={t('billing.totals.finalCount', { count: summary.finalCount })}
              value={formatNumber(summary.finalCount)}
            />
          </Row>
          <Row>
            <MetricTile
              tone="success"
              label={t('billing.totals.collected')}
              value={formatRupees(summary.collectedPaise)}
              onPress={() => navigation.navigate('Payments')}
            />
            <MetricTile
              tone="warning"
              label={t('billing.totals.outstanding')}
              value={formatRupees(summary.outstandingPaise)}
              onPress={() => navigation.navigate('Dues')}
            />
          </Row>
          {summary.roundOffPaise > 0 && (
            <LabelValueRow
              label={t('ledger.reasons.round_off')}
              value={formatRupees(-summary.roundOffPaise)}
            />
          )}
          {summary.correctionPaise !== 0 && (
            <LabelValueRow
              label={t('billing.totals.corrections')}
              value={formatRupees(summary.correctionPaise)}
            />
          )}
        </>
      )}
    </Column>
  );
}

interface MonthInvoiceListProps {
  month: string;
  summary: MonthSummary;
  notices: ReactNode;
}

function NoInvoicesMessage({ summary }: { summary: MonthSummary }): ReactElement {
  const { t } = useTranslation();
  const count = summary.unbilledCustomerCount;
  return count > 0 ? (
    <EmptyListMessage
      icon="receipt-outline"
      title={t('billing.readyTitle', { count })}
      message={t('billing.readyMessage')}
    />
  ) : (
    <EmptyListMessage
      icon="receipt-outline"
      title={t('billing.nothingToBill')}
      message={t('billing.emptyMessage')}
    />
  );
}

export function MonthInvoiceList({ month, summary, notices }: MonthInvoiceListProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const hasBillingCycles = useHasBillingCycles();
  const [searchText, setSearchText] = useState('');
  const search = useServerSearchText(searchText);
  const invoices = useInvoices({ month, search }, { keepsPreviousData: true });
  const hasInvoices = summary.draftCount + summary.finalCount > 0;
  const emptyMessage = search ? (
    <EmptyListMessage icon="search-outline" title={t('common.noResults')} />
  ) : (
    <NoInvoicesMessage summary={summary} />
  );

  return (
    <PagedList
      list={invoices}
      header={
        <>
          <StaleDataNotice query={invoices.query} />
          {notices}
          {hasInvoices && <MonthTotals summary={summary} />}
          {(hasInvoices || searchText !== '') && (
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('billing.search')}
            />
          )}
        </>
      }
      renderItem={({ item }) => (
        <InvoiceCard
          invoice={item}
          title={item.customerName}
          subtitle={hasBillingCycles ? formatBilledDates(t, formatters, item) : undefined}
        />
      )}
      empty={emptyMessage}
    />
  );
}
