import { isAccountExport } from '@domain/dataAccess';
import { getLaterDate } from '@domain/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardContainer,
  DateField,
  Fill,
  MoreOptions,
  Row,
  ScreenLayout,
  SelectField,
  SwitchRow,
  type IconName,
} from '../../components';
import { useBusiness, usePermission, useToday } from '../../hooks';
import { useDownloadExport, type ExportKind } from '../../hooks/queries/spreadsheets';
import { findMatchingPeriod, getPeriodDates, PERIODS, type PeriodDates } from './periods';
import { WorkbookRow } from './WorkbookRow';

interface PeriodFieldsProps {
  dates: PeriodDates;
  onChange: (dates: PeriodDates) => void;
}

function PeriodFields({ dates, onChange }: PeriodFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <SelectField
        label={t('dataExport.period')}
        placeholder={t('dataExport.ownDates')}
        options={PERIODS.map((value) => ({ value, label: t(`dataExport.periods.${value}`) }))}
        value={findMatchingPeriod(dates, today)}
        onChange={(period) => onChange(getPeriodDates(period, today))}
      />
      <Row gap="md" align="flex-start">
        <Fill>
          <DateField
            label={t('common.fromDate')}
            value={dates.fromDate}
            maxDate={today}
            onChange={(fromDate) =>
              onChange({ fromDate, toDate: getLaterDate(fromDate, dates.toDate) })
            }
          />
        </Fill>
        <Fill>
          <DateField
            label={t('common.toDate')}
            value={dates.toDate}
            minDate={dates.fromDate}
            maxDate={today}
            onChange={(toDate) => onChange({ ...dates, toDate })}
          />
        </Fill>
      </Row>
    </>
  );
}

const EXPORTS: { kind: ExportKind; icon: IconName }[] = [
  { kind: 'invoices', icon: 'receipt-outline' },
  { kind: 'payments', icon: 'wallet-outline' },
  { kind: 'ledger', icon: 'book-outline' },
  { kind: 'deliveries', icon: 'bicycle-outline' },
  { kind: 'customers', icon: 'people-outline' },
  { kind: 'profit', icon: 'trending-up-outline' },
  { kind: 'suppliers', icon: 'storefront-outline' },
  { kind: 'costs', icon: 'pricetags-outline' },
  { kind: 'expenses', icon: 'card-outline' },
  { kind: 'round-goods', icon: 'cube-outline' },
  { kind: 'round-cash', icon: 'cash-outline' },
];

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [dates, setDates] = useState(() => getPeriodDates('thisMonth', today));
  const hasGstin = useBusiness().gstin !== null;
  const canViewAccounts = usePermission('manage_accounts');
  const [usesIssueDate, setUsesIssueDate] = useState(false);
  const downloadWorkbook = useDownloadExport({
    ...dates,
    invoiceDate: usesIssueDate ? 'issue' : undefined,
  });

  function getFileName(kind: ExportKind): string {
    const period =
      kind === 'customers' || kind === 'costs' ? today : `${dates.fromDate}_${dates.toDate}`;
    return `${t(`dataExport.kinds.${kind}`)}_${period}`;
  }

  function renderWorkbooks(workbooks: typeof EXPORTS): ReactElement {
    return (
      <CardContainer>
        {workbooks.map(({ kind, icon }) => (
          <WorkbookRow
            key={kind}
            icon={icon}
            title={t(`dataExport.kinds.${kind}`)}
            subtitle={t(`dataExport.descriptions.${kind}`)}
            fileName={getFileName(kind)}
            downloadWorkbook={() => downloadWorkbook(kind)}
          />
        ))}
      </CardContainer>
    );
  }

  return (
    <ScreenLayout title={t('dataExport.title')} subtitle={t('dataExport.subtitle')}>
      <PeriodFields dates={dates} onChange={setDates} />
      {hasGstin && (
        <SwitchRow
          label={t('dataExport.byIssueDate')}
          value={usesIssueDate}
          onChange={setUsesIssueDate}
        />
      )}
      {renderWorkbooks(EXPORTS.filter(({ kind }) => !isAccountExport(kind)))}
      {canViewAccounts && (
        <MoreOptions>
          {renderWorkbooks(EXPORTS.filter(({ kind }) => isAccountExport(kind)))}
        </MoreOptions>
      )}
    </ScreenLayout>
  );
}
