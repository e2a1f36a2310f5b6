import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { useService } from '../../hooks';
import type { NamedClaim } from '../../hooks/queries/dues';
import {
  useConfirmDistinct,
  useReversePayment,
  type NamedPayment,
} from '../../hooks/queries/payments';
import { dismissClaim } from '../../services/ledger';
import { usePaymentSaver } from '../payments/usePaymentSaver';
import { useReversalQuestion } from '../payments/useReversalQuestion';
import { useQuestion } from '../shared/QuestionSheet';
import type { PaymentDecisions } from './paymentCards';

/** `runDecision` shows the progress and any error. The caller renders `sheets`. */
export function usePaymentDecisions(runDecision: (decide: () => Promise<unknown>) => void): {
  decisions: PaymentDecisions;
  sheets: ReactElement;
} {
  const { t } = useTranslation();
  const showToast = useToast();
  const saveDismissal = useService(dismissClaim);
  const sendConfirmation = useConfirmDistinct();
  const sendReversal = useReversePayment();
  const { savePayment, questionSheet: duplicateSheet } = usePaymentSaver();
  const { askConfirmation, questionSheet } = useQuestion();
  const { askToReverse, reversalSheet } = useReversalQuestion();

  async function acceptClaim({
    id: claimId,
    customerId,
    amountPaise,
    reference,
    paidDate: date,
  }: NamedClaim): Promise<void> {
    if (await savePayment({ claimId, customerId, amountPaise, reference, date, mode: 'upi' }))
      showToast(t('payments.saved'));
  }

  async function confirmDismissal(claim: NamedClaim): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: claim.customerName,
      message: t('payments.claim.dismissMessage', { amount: formatRupees(claim.amountPaise) }),
      confirmLabel: t('payments.claim.dismiss'),
      variant: 'danger',
    });
    if (isConfirmed) await saveDismissal(claim);
  }

  async function confirmReversal(payment: NamedPayment): Promise<void> {
    if (!(await askToReverse(payment))) return;
    await sendReversal({ id: payment.id, reason: t('payments.duplicate.reason') });
    showToast(t('payments.reversed'));
  }

  return {
    decisions: {
      acceptClaim: (claim) => runDecision(() => acceptClaim(claim)),
      dismissClaim: (claim) => runDecision(() => confirmDismissal(claim)),
      keepBoth: (pair) => runDecision(() => sendConfirmation(pair)),
      reversePayment: (payment) => runDecision(() => confirmReversal(payment)),
    },
    sheets: (
      <>
        {duplicateSheet}
        {questionSheet}
        {reversalSheet}
      </>
    ),
  };
}
