import { MAX_DISTINCT_PAYMENT_COUNT } from '@domain/payment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useService } from '../../hooks';
import { useMatchingPaymentFinder, type NamedPayment } from '../../hooks/queries/payments';
import { useDevice } from '../../lib/DeviceContext';
import { recordPayment, type PaymentInput } from '../../services/ledger';
import { QuestionSheet, useQuestion } from '../shared/QuestionSheet';
import { ComparedPaymentRow } from './ComparedPaymentRow';

interface PaymentSaver {
  /** Resolves to the payment's `distinctFromIds`, or to null if it is already recorded. */
  confirmDistinct: (input: PaymentInput) => Promise<string[] | null>;
  /** Resolves to false if the user answers that the payment is already recorded. */
  savePayment: (input: PaymentInput, serverMatches?: readonly NamedPayment[]) => Promise<boolean>;
  questionSheet: ReactNode;
}

/** Records a payment, after asking if it may repeat another. The caller renders `questionSheet`. */
export function usePaymentSaver(): PaymentSaver {
  const { t } = useTranslation();
  const device = useDevice();
  const findMatches = useMatchingPaymentFinder();
  const enqueuePayment = useService(recordPayment);
  const { askQuestion, questionSheet } = useQuestion();

  function askIfDistinct(matches: readonly NamedPayment[]): Promise<boolean | null> {
    return askQuestion((onAnswer) => (
      <QuestionSheet
        title={t('payments.duplicate.title')}
        message={t('payments.duplicate.message')}
        options={[
          { label: t('payments.duplicate.skip'), value: false },
          { label: t('payments.duplicate.save'), value: true },
        ]}
        onAnswer={onAnswer}
      >
        {matches.map((payment) => (
          <ComparedPaymentRow key={payment.id} payment={payment} />
        ))}
      </QuestionSheet>
    ));
  }

  async function confirmDistinct(
    input: PaymentInput,
    serverMatches: readonly NamedPayment[] = [],
  ): Promise<string[] | null> {
    const matches = (await findMatches(input, serverMatches)).slice(0, MAX_DISTINCT_PAYMENT_COUNT);
    if (matches.length > 0 && !(await askIfDistinct(matches))) return null;
    return matches.map(({ id }) => id);
  }

  async function savePayment(
    input: PaymentInput,
    serverMatches?: readonly NamedPayment[],
  ): Promise<boolean> {
    const distinctFromIds = await confirmDistinct(input, serverMatches);
    if (!distinctFromIds) return false;
    await enqueuePayment({ ...input, distinctFromIds });
    device.triggerHaptic('success');
    return true;
  }

  return { confirmDistinct, savePayment, questionSheet };
}
