import type { Customer } from '@domain/customer';
import { formatRupees } from '@domain/money';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncButton, Button, CardContainer, ListRow, ScreenLayout } from '../../../components';
import { usePermission } from '../../../hooks';
import type { ClosureResult } from '../../../hooks/queries/accountClosure';
import { useAdjustmentSubmit } from '../../ledger/useAdjustmentSubmit';
import { SettlementSummary } from './SettlementSummary';

export function ClosureConfirmation({
  customer,
  result,
}: {
  customer: Customer;
  result: ClosureResult;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManagePayments = usePermission('manage_payments');
  const submitAdjustment = useAdjustmentSubmit();
  const customerId = customer.id;
  const { balancePaise } = result;
  const invoiceId = result.invoiceIds.at(-1);

  function recordRefund(): Promise<void> {
    return submitAdjustment({
      customerId,
      amountPaise: -balancePaise,
      note: t('billing.closure.refundNote'),
    });
  }

  const footer = (
    <>
      {canManagePayments && balancePaise > 0 && (
        <Button
          label={t('payments.record')}
          onPress={() => navigation.dispatch(StackActions.replace('PaymentEditor', { customerId }))}
        />
      )}
      {canManagePayments && balancePaise < 0 && (
        <AsyncButton label={t('billing.closure.recordRefund')} onPress={recordRefund} />
      )}
      <Button label={t('common.done')} variant="outline" onPress={navigation.goBack} />
    </>
  );
  return (
    <ScreenLayout title={t('billing.closure.closed')} subtitle={customer.name} footer={footer}>
      <SettlementSummary {...result} />
      {invoiceId !== undefined && (
        <CardContainer>
          <ListRow
            icon="receipt-outline"
            title={t('billing.closure.lastBill')}
            subtitle={formatRupees(result.billedPaise)}
            onPress={() => navigation.navigate('Invoice', { invoiceId })}
          />
        </CardContainer>
      )}
    </ScreenLayout>
  );
}
