import { formatRupees } from '@domain/money';
import { getRunningBalancePaise } from '@domain/unbilled';
import { useTranslation } from 'react-i18next';

import type { RunningAccount } from '../../i18n/customerMessages';

export interface DueOption {
  value: 'fullDue' | 'billedDue';
  label: string;
  amountPaise: number;
}

/** Everything owed up to today, and then the billed part alone if that is less. */
export function useDueOptions(customer: RunningAccount | undefined): DueOption[] {
  const { t } = useTranslation();
  if (!customer) return [];
  const amounts = {
    fullDue: getRunningBalancePaise(customer) ?? 0,
    billedDue: customer.unbilledPaise ? (customer.balancePaise ?? 0) : 0,
  };
  return (['fullDue', 'billedDue'] as const)
    .filter((value) => amounts[value] > 0)
    .map((value) => ({
      value,
      amountPaise: amounts[value],
      label: t(`payments.${value}`, { amount: formatRupees(amounts[value]) }),
    }));
}
