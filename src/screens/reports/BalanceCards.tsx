import { formatRupees } from '@domain/money';
import { formatNumber } from '@domain/quantities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardContainer, Divider, LabelValueRow, ListRow } from '../../components';
import type { Tone } from '../../constants/theme';
import type { MonthReport } from '../../hooks/queries/reports';
import { BreakdownCard } from './BreakdownCard';

/** Indexed like `dues.byAge`, newest first. */
const AGE_TONES: Tone[] = ['primary', 'warning', 'danger', 'danger'];

export function LedgerCard({
  ledger,
  isCurrentMonth,
}: {
  ledger: MonthReport['ledger'];
  isCurrentMonth: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  if (Object.values(ledger).every((amountPaise) => amountPaise === 0)) return null;
  return (
    <CardContainer title={t('reports.ledger')}>
      <LabelValueRow
        label={t('reports.openingBalance')}
        value={formatRupees(ledger.openingPaise)}
      />
      <LabelValueRow label={t('reports.billsIssued')} value={formatRupees(ledger.invoicedPaise)} />
      <LabelValueRow
        label={t('reports.adjustments')}
        value={formatRupees(ledger.adjustedPaise + ledger.roundOffPaise)}
      />
      <LabelValueRow label={t('reports.collected')} value={formatRupees(-ledger.collectedPaise)} />
      {ledger.roundOffPaise > 0 && (
        <LabelValueRow
          label={t('ledger.reasons.round_off')}
          value={formatRupees(-ledger.roundOffPaise)}
        />
      )}
      <Divider />
      <LabelValueRow
        isEmphasized
        label={t(isCurrentMonth ? 'reports.balanceToday' : 'reports.closingBalance')}
        value={formatRupees(ledger.closingPaise)}
      />
    </CardContainer>
  );
}

export function DuesCard({
  dues,
  isCurrentMonth,
}: {
  dues: MonthReport['dues'];
  isCurrentMonth: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { totalPaise, advancePaise, depositPaise, byAge } = dues;
  if (totalPaise + advancePaise + depositPaise === 0) return null;

  const parts = byAge.map(({ minAgeDays, maxAgeDays, amountPaise }, index) => ({
    label:
      maxAgeDays === null
        ? t('reports.ageOver', { days: minAgeDays - 1 })
        : t('reports.ageRange', { minAgeDays, maxAgeDays }),
    tone: AGE_TONES[index],
    amountPaise,
  }));
  return (
    <BreakdownCard
      title={t(isCurrentMonth ? 'reports.duesByAge' : 'reports.closingDuesByAge')}
      parts={parts}
    >
      <LabelValueRow isEmphasized label={t('common.total')} value={formatRupees(totalPaise)} />
      {advancePaise > 0 && (
        <LabelValueRow label={t('reports.advances')} value={formatRupees(advancePaise)} />
      )}
      {depositPaise > 0 && (
        <LabelValueRow label={t('reports.deposits')} value={formatRupees(depositPaise)} />
      )}
    </BreakdownCard>
  );
}

export function ContainersCard({
  containers,
  isCurrentMonth,
}: {
  isCurrentMonth: boolean;
  containers: MonthReport['containers'];
}): ReactElement | null {
  const { t } = useTranslation();
  if (containers.length === 0) return null;
  return (
    <CardContainer
      title={t(isCurrentMonth ? 'reports.containersOut' : 'reports.closingContainers')}
    >
      {containers.map(({ type, heldCount, issued, returned, lost }) => (
        <ListRow
          key={type}
          icon="repeat-outline"
          title={t(`common.containerCounts.${type}`, { count: heldCount })}
          subtitle={t('reports.containerMovements', {
            issued: formatNumber(issued),
            returned: formatNumber(returned),
            lost: formatNumber(lost),
          })}
        />
      ))}
    </CardContainer>
  );
}
