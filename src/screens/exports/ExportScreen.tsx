import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { downloadExport, type ExportKind } from '../../api/exports';
import { CardContainer, ScreenLayout, type IconName } from '../../components';
import { useLanguage } from '../../hooks/useLanguage';
import { useApi } from '../../hooks/useRuntime';
import { useSyncNow } from '../../hooks/useSync';
import { useToday } from '../../hooks/useToday';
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
  const api = useApi();
  const syncNow = useSyncNow();
  const today = useToday();
  const { language } = useLanguage();
  const [dates, setDates] = useState(() => getPeriodDates('thisMonth', today));

  async function downloadWorkbook(kind: ExportKind): Promise<Uint8Array> {
    // The export must include the work that is still in this phone's outbox.
    await syncNow();
    return downloadExport(api, kind, { ...dates, language });
  }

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
