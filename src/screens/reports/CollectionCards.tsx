import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MonthReport } from '../../hooks/queries/reports';
import { getMemberName } from '../shared/displayText';
import { BreakdownCard } from './BreakdownCard';

export function CollectionCards({
  collections,
}: {
  collections: MonthReport['collections'];
}): ReactElement | null {
  const { t } = useTranslation();
  if (collections.totalPaise === 0) return null;
  return (
    <>
      <BreakdownCard
        title={t('reports.collectionsByMode')}
        parts={collections.byMode.map(({ mode, amountPaise }) => ({
          label: t(`common.paymentModes.${mode}`),
          amountPaise,
        }))}
      />
      <BreakdownCard
        title={t('reports.collectionsByMember')}
        parts={collections.byMember.map((member) => ({
          label: `${getMemberName(member)} · ${t(`common.roles.${member.role}`)}`,
          amountPaise: member.amountPaise,
        }))}
      />
    </>
  );
}
