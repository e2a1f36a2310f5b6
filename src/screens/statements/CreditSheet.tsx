import type { Customer } from '@domain/customer';
import { formatRupees } from '@domain/money';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenuSheet, ConfirmationSheet, SelectSheet } from '../../components';
import { useForgetPayer, type StatementCredit } from '../../hooks/queries/statements';
import { isLocked, type Choice } from './choices';
import { describeCustomer, getPayerLabel } from './CreditCard';

export type CreditSheetKind = 'menu' | 'customers' | 'forget';

interface CreditSheetProps {
  kind: CreditSheetKind;
  credit: StatementCredit;
  customers: readonly Customer[];
  onChoose: (choice: Choice) => void;
  onForgotten: () => Promise<unknown>;
  /** Null closes the sheet. */
  onChangeKind: (kind: CreditSheetKind | null) => void;
}

/** Lists first the customers whose dues are closest to the credit. */
function CustomerSheet({
  credit,
  customers,
  onChoose,
  onChangeKind,
}: CreditSheetProps): ReactElement {
  const { t } = useTranslation();
  const { amountPaise } = credit;
  const options = useMemo(() => {
    const getDistance = (customer: Customer): number =>
      Math.abs((customer.balancePaise ?? 0) - amountPaise);
    return [...customers]
      .sort((first, second) => getDistance(first) - getDistance(second))
      .map((customer) => ({
        value: customer.id,
        label: customer.name,
        description: [describeCustomer(t, customer), customer.phone].filter(Boolean).join(' · '),
      }));
  }, [customers, amountPaise, t]);

  return (
    <SelectSheet
      title={`${getPayerLabel(t, credit)} · ${formatRupees(amountPaise)}`}
      options={options}
      onSelect={(customerId) => onChoose({ customerId })}
      onClose={() => onChangeKind(null)}
    />
  );
}

export function CreditSheet(props: CreditSheetProps): ReactElement {
  const { kind, credit, onChoose, onForgotten, onChangeKind } = props;
  const { t } = useTranslation();
  const forgetPayer = useForgetPayer();
  const isRecorded = credit.status === 'already_recorded';

  if (kind === 'customers') return <CustomerSheet {...props} />;
  if (kind === 'forget') {
    return (
      <ConfirmationSheet
        title={getPayerLabel(t, credit)}
        message={t('statements.forgetMessage')}
        confirmLabel={t('statements.forget')}
        onConfirm={() => forgetPayer(credit.memoryIds).then(onForgotten)}
        onClose={() => onChangeKind(null)}
      />
    );
  }
  return (
    <ActionMenuSheet
      title={`${getPayerLabel(t, credit)} · ${formatRupees(credit.amountPaise)}`}
      subtitle={[credit.payerUpiId, credit.reference, credit.note].filter(Boolean).join(' · ')}
      actions={[
        !isLocked(credit) && {
          icon: 'person-outline',
          label: t('statements.chooseCustomer'),
          onPress: () => onChangeKind('customers'),
        },
        !isRecorded && {
          icon: 'person-remove-outline',
          label: t('statements.notCustomer'),
          onPress: () => onChoose('ignore'),
        },
        !isRecorded && {
          icon: 'time-outline',
          label: t('statements.leaveOut'),
          onPress: () => onChoose('skip'),
        },
        credit.memoryIds.length > 0 && {
          icon: 'trash-outline',
          label: t('statements.forget'),
          isDestructive: true,
          onPress: () => onChangeKind('forget'),
        },
      ]}
      onClose={() => onChangeKind(null)}
    />
  );
}
