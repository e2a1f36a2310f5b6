import type { Business } from '@domain/business';
import { sumBy } from '@domain/collections';
import type { Customer } from '@domain/customer';
import { getMonthEndDate, getMonthStartDate } from '@domain/dates';
import {
  getAmountToPayPaise,
  getIssuedTotal,
  getPreviousDueKind,
  listTotalChanges,
  type PrimaryAmount,
} from '@domain/invoiceAmounts';
import { formatRupees } from '@domain/money';
import type { Payment } from '@domain/payment';
import { getRunningBalancePaise } from '@domain/unbilled';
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

type CustomerAccount = Pick<Customer, 'name' | 'balancePaise' | 'pageUrl'>;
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

/** `pageUrl` is null without `view_billing`, and for a customer who has not synced yet. */
function describePage({ t }: MessageContext, pageUrl: string | null): Paragraph {
  return pageUrl ? [t('customerPage.messages.link'), pageUrl] : [];
}

export function formatMonthlyRate(t: TFunction, monthlyPricePaise: number): string {
  return t('prices.monthly.rate', { amount: formatRupees(monthlyPricePaise) });
}

export function formatQuantityAtPrice(
  t: TFunction,
  { formatQuantity }: Formatters,
  line: Invoice['lines'][number],
): string {
  const { qty, pricePaise, monthly } = line;
  const price = monthly ? formatMonthlyRate(t, pricePaise) : formatRupees(pricePaise);
  const text = t('billing.quantityAtPrice', { quantity: formatQuantity(qty, line), price });
  if (!monthly) return text;
  const { dayCount, monthDayCount } = monthly;
  return `${qty === 1 ? price : text}, ${t('prices.monthly.days', { dayCount, monthDayCount })}`;
}

export function formatPeriod(
  t: TFunction,
  { formatDay, formatFullDate }: Formatters,
  invoice: Invoice,
): string {
  return t('billing.period', {
    fromDate: formatDay(invoice.periodStartDate),
    toDate: formatFullDate(invoice.periodEndDate),
  });
}

/** The month's name, or the period of a bill for part of it. */
export function formatBilledDates(t: TFunction, formatters: Formatters, invoice: Invoice): string {
  const { month, periodStartDate, periodEndDate } = invoice;
  const isWholeMonth =
    periodStartDate === getMonthStartDate(month) && periodEndDate === getMonthEndDate(month);
  return isWholeMonth ? formatters.formatMonth(month) : formatPeriod(t, formatters, invoice);
}

function listChargeLines({ t, formatters }: MessageContext, invoice: Invoice): Paragraph {
  const { lines, deliveryChargePaise } = invoice;
  if (lines.length > MAX_ITEMIZED_LINE_COUNT)
    return [formatAmountLine(t('billing.subtotal'), invoice.subtotalPaise)];
  return [
    ...lines.map((line) =>
      formatAmountLine(
        `${line.name}, ${formatQuantityAtPrice(t, formatters, line)}`,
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

export type RunningAccount = Pick<Customer, 'balancePaise' | 'unbilledPaise'>;

export type ReceiptValues = Pick<Payment, 'amountPaise' | 'roundOffPaise' | 'mode' | 'date'>;

/** A member with `view_dues` alone has no `unbilledPaise`, and does not know the size of an advance. */
export function getVisibleBalancePaise({
  balancePaise,
  unbilledPaise,
}: RunningAccount): number | null {
  return balancePaise !== null && unbilledPaise === null ? Math.max(0, balancePaise) : balancePaise;
}

export interface LabeledAmount {
  label: string;
  amount: string;
}

/** The ledger balance unless it is 0, the unbilled amount, and last their sum. */
export function listRunningAmounts(t: TFunction, account: RunningAccount): LabeledAmount[] {
  const { balancePaise, unbilledPaise } = account;
  const runningPaise = getRunningBalancePaise(account) ?? 0;
  const labelAmount = (label: string, amountPaise: number): LabeledAmount => ({
    label,
    amount: formatRupees(Math.abs(amountPaise)),
  });
  return [
    ...(balancePaise
      ? [labelAmount(t(`ledger.running.${balancePaise < 0 ? 'advance' : 'due'}`), balancePaise)]
      : []),
    labelAmount(t('ledger.running.unbilled'), unbilledPaise ?? 0),
    labelAmount(t(`ledger.running.${runningPaise < 0 ? 'advanceLeft' : 'toPay'}`), runningPaise),
  ];
}

/** Returns "Advance ₹700 · Not yet billed ₹960 · To pay ₹260". */
export function formatLabeledAmounts(amounts: readonly LabeledAmount[]): string {
  return amounts.map(({ label, amount }) => `${label} ${amount}`).join(' · ');
}

/** WhatsApp shows text between asterisks in bold. */
function formatBold(text: string): string {
  return `*${text}*`;
}

function listTotalLines({ t }: MessageContext, invoice: Invoice): Paragraph {
  const formatTotal = ({ kind, amountPaise }: PrimaryAmount): string =>
    formatAmountLine(t(`billing.amounts.${kind}`), amountPaise);
  const totalLine = formatTotal(getIssuedTotal(invoice));
  const changes = listTotalChanges(invoice);
  if (changes.length === 0) return [formatBold(totalLine)];
  return [
    totalLine,
    ...changes.map(({ kind, amountPaise }) =>
      formatAmountLine(t(`billing.totalChanges.${kind}`), amountPaise),
    ),
    formatBold(formatTotal({ kind: 'stillToPay', amountPaise: getAmountToPayPaise(invoice) })),
  ];
}

function describeInvoice(context: MessageContext, invoice: Invoice): Paragraph {
  const { t, formatters } = context;
  const { number, previousDuePaise } = invoice;
  return [
    t('billing.messages.billHeading', { month: formatBilledDates(t, formatters, invoice), number }),
    ...listChargeLines(context, invoice),
    previousDuePaise !== 0 &&
      formatAmountLine(t(`billing.${getPreviousDueKind(invoice)}`), previousDuePaise),
    ...listTotalLines(context, invoice),
  ];
}

/** The total of `invoice` includes `earlierInvoices`, which have their own paragraphs. */
function describeInvoices(
  context: MessageContext,
  earlierInvoices: readonly Invoice[],
  invoice: Invoice,
): Paragraph[] {
  const { t, formatters } = context;
  const otherPaise =
    invoice.previousDuePaise - sumBy(earlierInvoices, (earlier) => earlier.subtotalPaise);
  return [
    [t('billing.messages.billsHeading', { month: formatters.formatMonth(invoice.month) })],
    ...[...earlierInvoices, invoice].map((part) => [
      `${formatPeriod(t, formatters, part)} (${part.number})`,
      ...listChargeLines(context, part),
    ]),
    [
      otherPaise !== 0 && formatAmountLine(t('billing.messages.otherEntries'), otherPaise),
      ...listTotalLines(context, invoice),
    ],
  ];
}

export function buildBillMessage(context: MessageContext, link: InvoiceLink): string {
  const { t } = context;
  const { invoice, url } = link;
  const { laterDuePaise } = invoice;
  const earlierInvoices = link.earlierInvoices.map((earlier) => earlier.invoice);
  const isAnythingDue = getAmountToPayPaise(invoice) + laterDuePaise > 0;
  return composeMessage(context, invoice.customerName, [
    ...(earlierInvoices.length > 0
      ? describeInvoices(context, earlierInvoices, invoice)
      : [describeInvoice(context, invoice)]),
    [laterDuePaise > 0 && formatAmountLine(t('billing.laterDue'), laterDuePaise)],
    [isAnythingDue ? formatUpiLine(context) : t('billing.messages.nothingToPay')],
    describePage(context, link.pageUrl),
    [t('billing.messages.fullBill'), ...link.earlierInvoices.map((earlier) => earlier.url), url],
  ]);
}

/** For a WhatsApp broadcast list, so it has no name, amount or link. */
export function buildBroadcastMessage(
  { t, formatters, business }: MessageContext,
  month: string,
): string {
  return `${t('customerPage.messages.broadcast', { month: formatters.formatMonth(month) })}\n\n${business.name}`;
}

export function buildPageLinkMessage(
  context: MessageContext,
  { name, pageUrl }: CustomerAccount,
): string {
  return composeMessage(context, name, [
    describePage(context, pageUrl),
    [context.t('customerPage.messages.keepLink')],
  ]);
}

export function buildReminderMessage(
  context: MessageContext,
  { name, balancePaise, pageUrl }: CustomerAccount,
): string {
  const reminder = context.t('dues.reminderMessage', { amount: formatRupees(balancePaise ?? 0) });
  return composeMessage(context, name, [
    [reminder],
    [formatUpiLine(context)],
    describePage(context, pageUrl),
  ]);
}

export function buildReceiptMessage(
  context: MessageContext,
  customer: CustomerAccount & RunningAccount,
  payment: ReceiptValues,
): string {
  const { t, formatters } = context;
  const { name, unbilledPaise } = customer;
  const balancePaise = getVisibleBalancePaise(customer);
  const receipt = t('payments.receiptMessage', {
    amount: formatRupees(payment.amountPaise),
    mode: t(`common.paymentModes.${payment.mode}`),
    date: formatters.formatFullDate(payment.date),
  });
  const balance = unbilledPaise
    ? formatLabeledAmounts(listRunningAmounts(t, customer))
    : balancePaise !== null &&
      t('payments.receiptBalance', { balance: formatBalance(t, balancePaise) });
  const roundOff =
    payment.roundOffPaise > 0 &&
    formatAmountLine(t('ledger.reasons.round_off'), payment.roundOffPaise);
  return composeMessage(context, name, [
    [receipt, roundOff, balance],
    describePage(context, customer.pageUrl),
  ]);
}
