import type { Customer } from '@domain/customer';
import { positiveAmountPaiseField } from '@domain/fields';
import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormAmountField, FormSheet, LabelValueRow, useToast, useZodForm } from '../../components';
import { useService, useToday } from '../../hooks';
import { recordPayment } from '../../services/ledger';
import { RunningAmounts } from '../shared/RunningAmounts';

interface CollectCashSheetProps {
  customer: Customer;
  onClose: () => void;
}

const cashFormSchema = z.object({ amountPaise: positiveAmountPaiseField });

export function CollectCashSheet({ customer, onClose }: CollectCashSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const today = useToday();
  const savePayment = useService(recordPayment);
  const form = useZodForm(cashFormSchema, {});
  const duePaise = customer.balancePaise ?? 0;

  async function submitCash({ amountPaise }: z.output<typeof cashFormSchema>): Promise<void> {
    await savePayment({ customerId: customer.id, amountPaise, mode: 'cash', date: today });
    showToast(t('routeRun.cashSaved', { amount: formatRupees(amountPaise) }));
  }

  return (
    <FormSheet
      title={t('routeRun.collectCash')}
      subtitle={customer.name}
      form={form}
      onSubmit={submitCash}
      onClose={onClose}
    >
      {Boolean(customer.unbilledPaise) && <RunningAmounts customer={customer} />}
      {duePaise > 0 && !customer.unbilledPaise && (
        <LabelValueRow isEmphasized label={t('common.due')} value={formatRupees(duePaise)} />
      )}
      <FormAmountField
        autoFocus
        control={form.control}
        name="amountPaise"
        label={t('common.amount')}
      />
    </FormSheet>
  );
}
