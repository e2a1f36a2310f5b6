import type { Customer } from '@domain/customer';
import { calculateRoundOffPaise, paymentPayloadSchema } from '@domain/payment';
import { useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useZodForm } from '../../components';
import { useBusiness, useToday } from '../../hooks';
import { useServerPaymentMatches } from '../../hooks/queries/payments';
import { usePaymentSaver } from './usePaymentSaver';

const paymentFormSchema = paymentPayloadSchema.pick({
  amountPaise: true,
  mode: true,
  date: true,
  reference: true,
});
type PaymentValues = z.output<typeof paymentFormSchema>;

export type PaymentDefaults = Partial<Pick<PaymentValues, 'amountPaise' | 'mode' | 'date'>>;
export type SavedPayment = PaymentValues & { customerId: string; roundOffPaise: number };

export interface PaymentFormState {
  form: UseFormReturn<z.input<typeof paymentFormSchema>, unknown, PaymentValues>;
  customer: Customer;
  amountPaise: number;
  /** 0 unless the amount leaves dues that are within the business's limit. */
  offeredRoundOffPaise: number;
  roundOffPaise: number;
  setIsRoundedOff: (isRoundedOff: boolean) => void;
  /** Resolves to false if nothing was saved. */
  submitPayment: (values: PaymentValues) => Promise<boolean>;
  questionSheet: ReactNode;
}

export interface PaymentFormOptions {
  customer: Customer;
  defaults?: PaymentDefaults;
  onSaved?: (payment: SavedPayment) => void;
}

/** Nobody pays paise in cash, so a round-off below a rupee is selected by default. */
const ONE_RUPEE_PAISE = 100;

export function usePaymentForm({
  customer,
  defaults = {},
  onSaved,
}: PaymentFormOptions): PaymentFormState {
  const today = useToday();
  const { roundOffLimitPaise } = useBusiness();
  const { savePayment, questionSheet } = usePaymentSaver();
  const [roundOffChoice, setIsRoundedOff] = useState<boolean>();
  const form = useZodForm(paymentFormSchema, {
    amountPaise: defaults.amountPaise,
    mode: defaults.mode ?? 'cash',
    date: defaults.date ?? today,
    reference: null,
  });
  const [amountPaise, date, reference] = useWatch({
    control: form.control,
    name: ['amountPaise', 'date', 'reference'],
  });
  const customerId = customer.id;
  const serverMatches = useServerPaymentMatches({ customerId, amountPaise, date, reference });
  const offeredRoundOffPaise =
    amountPaise > 0 ? calculateRoundOffPaise(customer, amountPaise, roundOffLimitPaise) : 0;
  const isRoundedOff = roundOffChoice ?? offeredRoundOffPaise < ONE_RUPEE_PAISE;
  const roundOffPaise = isRoundedOff ? offeredRoundOffPaise : 0;

  async function submitPayment(values: PaymentValues): Promise<boolean> {
    const payment = { ...values, customerId, roundOffPaise };
    const isSaved = await savePayment(payment, serverMatches);
    if (isSaved) onSaved?.(payment);
    return isSaved;
  }

  return {
    form,
    customer,
    amountPaise,
    offeredRoundOffPaise,
    roundOffPaise,
    setIsRoundedOff,
    submitPayment,
    questionSheet,
  };
}
