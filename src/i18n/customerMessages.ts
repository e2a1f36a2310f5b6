import type { Business } from '@domain/business';
import type { Customer } from '@domain/customer';
import { formatRupees } from '@domain/money';
import type { Payment } from '@domain/payment';
import type { TFunction } from 'i18next';

import type { ResponseBody } from '../api/operations';
import type { Formatters } from './formatters';

type InvoiceLink = ResponseBody<'/invoices/{id}/link'>;
type Invoice = InvoiceLink['invoice'];

/** `t` and `formatters` are in the customer's language, which can differ from the app's. */
export interface MessageContext {
  t: TFunction;
  formatters: Formatters;
  business: Pick<Business, 'name' | 'upiId'>;
}

type CustomerAccount = Pick<Customer, 'name' | 'balancePaise'>;
type Paragraph = (string | false | null)[];

/** A longer bill is summed in the message, and itemized in its PDF. */
const MAX_ITEMIZED_LINE_COUNT = 5;

function composeMessage(
  { t, business }: MessageContext,
  customerName: string,
  paragraphs: Paragraph[],
): string {
  return [[t('billing.messages.greeting', { name: customerName })], ...paragraphs, [business.name]]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

function formatAmountLine(label: string, amountPaise: number): string {
  return `${label}: ${formatRupees(amountPaise)}`;
}

function formatUpiLine({ t, business }: MessageContext): string | null {
  return business.upiId && t('billing.messages.payByUpi', { upiId: business.upiId });
}

function listChargeLines({ t, formatters }: MessageContext, invoice: Invoice): Paragraph {
  const { lines, deliveryChargePaise } = invoice;
  if (lines.length > MAX_ITEMIZED_LINE_COUNT)
    return [formatAmountLine(t('billing.subtotal'), invoice.subtotalPaise)];
  return [
    ...lines.map((line) =>
      formatAmountLine(
        `${line.name}, ${formatters.formatQuantity(line.qty, line)}`,
        line.amountPaise,
      ),
    ),
    deliveryChargePaise > 0 && formatAmountLine(t('billing.deliveryCharge'), deliveryChargePaise),
  ];
}

export function formatBalance(t: TFunction, balancePaise: number): string {
  if (balancePaise === 0) return t('common.noDues');
  return t(balancePaise > 0 ? 'ledger.dueAmount' : 'ledger.advanceAmount', {
    amount: formatRupees(Math.abs(balancePaise)),
  });
}

export function buildBillMessage(context: MessageContext, { invoice, url }: InvoiceLink): string {
  const { t, formatters } = context;
  const { previousDuePaise, totalPaise, paidState } = invoice;
  const previousLabel = t(previousDuePaise < 0 ? 'billing.previousAdvance' : 'billing.previousDue');
  return composeMessage(context, invoice.customerName, [
    [
      t('billing.messages.billHeading', {
        month: formatters.formatMonth(invoice.month),
        number: invoice.number,
      }),
      ...listChargeLines(context, invoice),
      previousDuePaise !== 0 && formatAmountLine(previousLabel, previousDuePaise),
      // WhatsApp shows text between asterisks in bold.
      `*${formatAmountLine(t('common.total'), totalPaise)}*`,
      paidState === 'partly_paid' &&
        formatAmountLine(t('billing.stillToPay'), invoice.outstandingPaise ?? 0),
    ],
    [paidState === 'paid' ? t('billing.messages.nothingToPay') : formatUpiLine(context)],
    [t('billing.messages.fullBill'), url],
  ]);
}

export function buildReminderMessage(
  context: MessageContext,
  { name, balancePaise }: CustomerAccount,
): string {
  const reminder = context.t('dues.reminderMessage', { amount: formatRupees(balancePaise ?? 0) });
  return composeMessage(context, name, [[reminder], [formatUpiLine(context)]]);
}

export function buildReceiptMessage(
  context: MessageContext,
  { name, balancePaise }: CustomerAccount,
  payment: Pick<Payment, 'amountPaise' | 'mode' | 'date'>,
): string {
  const { t, formatters } = context;
  const receipt = t('payments.receiptMessage', {
    amount: formatRupees(payment.amountPaise),
    mode: t(`common.paymentModes.${payment.mode}`),
    date: formatters.formatFullDate(payment.date),
  });
  const balance =
    balancePaise !== null &&
    t('payments.receiptBalance', { balance: formatBalance(t, balancePaise) });
  return composeMessage(context, name, [[receipt, balance]]);
}
