import { sumBy } from '@domain/collections';
import type { Customer } from '@domain/customer';
import { DEPOSIT_ACTIONS, settleDeposit } from '@domain/depositEntry';
import { formatRupees } from '@domain/money';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  CardContainer,
  Column,
  FormAmountField,
  FormChoiceField,
  FormScreen,
  FormStepperField,
  FormSwitchField,
  LabelValueRow,
  Typography,
  useZodForm,
} from '../../../components';
import type { ClosureInput, ClosurePreview } from '../../../hooks/queries/accountClosure';
import { RequestWarning } from '../RequestWarning';
import { UnmarkedStopsNotice } from '../UnmarkedStopsNotice';
import {
  closureFormSchema,
  DEFAULT_CLOSURE_VALUES,
  settleContainers,
  type ClosureValues,
  type ContainerSettlement,
} from './closureForm';
import { SettlementSummary } from './SettlementSummary';

interface ContainerSettlementCardProps {
  control: Control<ClosureValues>;
  settlement: ContainerSettlement;
  /** Keeps a typed charge visible, so that an error in it can be corrected. */
  hasTypedCharge: boolean;
}

function ContainerSettlementCard({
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

interface CloseAccountFormProps {
  customer: Customer;
  preview: ClosurePreview;
  onSubmit: (input: ClosureInput) => Promise<void>;
}

export function CloseAccountForm({
  customer,
  preview,
  onSubmit,
}: CloseAccountFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useZodForm(closureFormSchema, DEFAULT_CLOSURE_VALUES);
  const { control } = form;
  const [losses, depositAction] = useWatch({ control, name: ['losses', 'depositAction'] });
  const { balancePaise, unbilledPaise, depositPaise, unmarkedStopCount } = preview;
  const containers = settleContainers(preview, losses);
  const chargePaise = sumBy(containers, (container) => container.chargePaise);
  const settlement = settleDeposit(
    balancePaise + unbilledPaise + chargePaise,
    depositPaise,
    depositAction,
  );
  const amounts = [
    {
      label: t(balancePaise < 0 ? 'billing.previousAdvance' : 'billing.previousDue'),
      amountPaise: balancePaise,
    },
    { label: t('billing.closure.lastBill'), amountPaise: unbilledPaise },
    { label: t('ledger.reasons.lost_container'), amountPaise: chargePaise },
    { label: t('ledger.reasons.deposit_applied'), amountPaise: -settlement.depositAppliedPaise },
  ].filter(({ amountPaise }) => amountPaise !== 0);

  function openDeliveries(): void {
    navigation.dispatch(
      StackActions.push('CustomerDetail', { customerId: customer.id, tab: 'deliveries' }),
    );
  }

  return (
    <FormScreen
      title={t('billing.closure.title')}
      subtitle={customer.name}
      form={form}
      submitLabel={t('billing.closure.submit')}
      onSubmit={({ ignoresUnmarkedStops }) =>
        onSubmit({
          containers,
          depositAction,
          ignoresUnmarkedStops,
          expectedAmounts: { balancePaise, unbilledPaise, depositPaise },
        })
      }
    >
      <Typography color="textSecondary">{t('billing.closure.explanation')}</Typography>
      <RequestWarning customerIds={[customer.id]} />
      {unmarkedStopCount > 0 && (
        <Column gap="xs">
          <UnmarkedStopsNotice
            stopCount={unmarkedStopCount}
            action={{ label: t('billing.view'), onPress: openDeliveries }}
          />
          <FormSwitchField
            control={control}
            name="ignoresUnmarkedStops"
            label={t('billing.closure.ignoreUnmarked')}
          />
        </Column>
      )}
      {containers.map((container) => (
        <ContainerSettlementCard
          key={container.type}
          control={control}
          settlement={container}
          hasTypedCharge={losses[container.type].chargePaise !== null}
        />
      ))}
      {depositPaise > 0 && (
        <FormChoiceField
          control={control}
          name="depositAction"
          label={t('billing.closure.deposit', { amount: formatRupees(depositPaise) })}
          options={DEPOSIT_ACTIONS.map((value) => ({
            value,
            label: t(`billing.closure.depositActions.${value}`),
          }))}
        />
      )}
      {amounts.length > 0 && (
        <CardContainer>
          {amounts.map(({ label, amountPaise }) => (
            <LabelValueRow key={label} label={label} value={formatRupees(amountPaise)} />
          ))}
        </CardContainer>
      )}
      <SettlementSummary {...settlement} />
    </FormScreen>
  );
}
