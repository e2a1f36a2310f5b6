import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CardContainer, FormAmountField, FormStepperField } from '../../../components';
import type { ClosureValues, ContainerSettlement } from './closureForm';

interface ContainerSettlementCardProps {
  control: Control<ClosureValues>;
  settlement: ContainerSettlement;
  /** Keeps a typed charge visible, so that an error in it can be corrected. */
  hasTypedCharge: boolean;
}

export function ContainerSettlementCard({
  control,
  settlement: { type, returned, lost },
  hasTypedCharge,
}: ContainerSettlementCardProps): ReactElement {
  const { t } = useTranslation();
  const formatCount = (count: number): string => t(`common.containerCounts.${type}`, { count });
  return (
    <CardContainer title={t('billing.closure.held', { containers: formatCount(returned + lost) })}>
      <FormStepperField
        control={control}
        name={`losses.${type}.count`}
        label={t('billing.closure.lost')}
        hint={t('billing.closure.returned', { containers: formatCount(returned) })}
        min={0}
        max={returned + lost}
      />
      {(lost > 0 || hasTypedCharge) && (
        <FormAmountField
          isOptional
          control={control}
          name={`losses.${type}.chargePaise`}
          label={t('billing.closure.charge')}
        />
      )}
    </CardContainer>
  );
}
