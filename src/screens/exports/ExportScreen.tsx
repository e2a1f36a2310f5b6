import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardContainer, ScreenLayout, type IconName } from '../../components';
import { useToday } from '../../hooks';
import { useDownloadExport, type ExportKind } from '../../hooks/queries/spreadsheets';
import { PeriodFields } from './PeriodFields';
import { getPeriodDates } from './periods';
import { WorkbookRow } from './WorkbookRow';

const EXPORTS: { kind: ExportKind; icon: IconName }[] = [
  { kind: 'invoices', icon: 'receipt-outline' },
  { kind: 'payments', icon: 'wallet-outline' },
  { kind: 'ledger', icon: 'book-outline' },
  { kind: 'deliveries', icon: 'bicycle-outline' },
  { kind: 'customers', icon: 'people-outline' },
];

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [dates, setDates] = useState(() => getPeriodDates('thisMonth', today));
  const downloadWorkbook = useDownloadExport(dates);

  function getFileName(kind: ExportKind): string {
    const period = kind === 'customers' ? today : `${dates.fromDate}_${dates.toDate}`;
    return `${t(`dataExport.kinds.${kind}`)}_${period}`;
  }

  return (
    <ScreenLayout title={t('dataExport.title')} subtitle={t('dataExport.subtitle')}>
      <PeriodFields dates={dates} onChange={setDates} />
      <CardContainer>
        {EXPORTS.map(({ kind, icon }) => (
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
    </ScreenLayout>
  );
}
