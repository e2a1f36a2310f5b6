import { formatRupees } from '@domain/money';
import type { Payment } from '@domain/payment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuestion } from '../shared/QuestionSheet';

interface ReversalQuestion {
  askToReverse: (payment: Pick<Payment, 'amountPaise' | 'roundOffPaise'>) => Promise<boolean>;
  reversalSheet: ReactNode;
}

/** The caller renders `reversalSheet`. */
export function useReversalQuestion(): ReversalQuestion {
  const { t } = useTranslation();
  const { askConfirmation, questionSheet } = useQuestion();
  return {
    reversalSheet: questionSheet,
    askToReverse: ({ amountPaise, roundOffPaise }) =>
      askConfirmation({
        title: t('payments.reverse.title'),
        message: t('payments.reverse.message', {
          amount: formatRupees(amountPaise + roundOffPaise),
        }),
        confirmLabel: t('payments.reverse.label'),
        variant: 'danger',
      }),
  };
}
