import type { Language } from '../../../../domain/enums.ts';
import {
  getAmountToPayPaise,
  getPreviousDueKind,
  getPrimaryAmount,
  listTotalChanges,
} from '../../../../domain/invoiceAmounts.ts';
import type { InvoiceBuyer, InvoiceSeller } from '../../../../domain/invoiceSnapshot.ts';
import type { InvoiceDetail } from '../../invoices/schemas.ts';
import { formatLocalDate } from '../pdf/dateFormats.ts';
import { formatInvoicePeriod } from '../pdf/headingSections.ts';
import { LABELS } from '../pdf/labels.ts';
import { formatLineQuantity, formatLineRate } from '../pdf/lineSections.ts';
import type { SlipRecipient } from './repository.ts';

export interface SlipRow {
  label: string;
  detail?: string;
  amountPaise: number;
}

export interface Slip {
  language: Language;
  seller: Pick<InvoiceSeller, 'name' | 'phone' | 'upiId'>;
  customerId: string;
  buyer: Pick<InvoiceBuyer, 'name' | 'addressLine'>;
  title: string;
  period: string;
  itemRows: SlipRow[];
  summaryRows: SlipRow[];
  totalRow: SlipRow;
  laterDuePaise: number;
  amountToPayPaise: number;
  paymentNote: string;
}

export const SLIP_LABELS: Record<Language, { duesTitle: string; otherItems: string }> = {
  en: { duesTitle: 'Dues slip', otherItems: 'Other items' },
  hi: { duesTitle: 'बाकी की पर्ची', otherItems: 'अन्य सामान' },
  mr: { duesTitle: 'बाकीची चिठ्ठी', otherItems: 'इतर माल' },
};

function listItemRows({ lines, deliveryChargePaise, language }: InvoiceDetail): SlipRow[] {
  const labels = LABELS[language];
  const productRows = lines.map((line) => ({
    label: line.name,
    detail: `${formatLineQuantity(line, labels)} · ${formatLineRate(line, labels)}`,
    amountPaise: line.amountPaise,
  }));
  if (deliveryChargePaise === 0) return productRows;
  return [...productRows, { label: labels.deliveryCharge, amountPaise: deliveryChargePaise }];
}

/** For a draft or a final invoice. */
export function buildInvoiceSlip(invoice: InvoiceDetail): Slip {
  const { language, seller, customerId, buyer, number, laterDuePaise } = invoice;
  const labels = LABELS[language];
  const amountToPayPaise = getAmountToPayPaise(invoice);
  const primaryAmount = getPrimaryAmount(invoice);
  const changeRows = listTotalChanges(invoice).map(({ kind, amountPaise }) => ({
    label: labels.totalChanges[kind],
    amountPaise,
  }));
  return {
    language,
    seller,
    customerId,
    buyer,
    title: number ? `${labels.documentTypes.bill} ${number}` : labels.statuses.draft,
    period: formatInvoicePeriod(invoice),
    itemRows: listItemRows(invoice),
    summaryRows: [
      { label: labels.subtotal, amountPaise: invoice.subtotalPaise },
      { label: labels[getPreviousDueKind(invoice)], amountPaise: invoice.previousDuePaise },
      ...changeRows,
    ],
    totalRow:
      primaryAmount.kind === 'advanceLeft'
        ? { label: labels.advanceLeft, amountPaise: primaryAmount.amountPaise }
        : { label: labels.totalDue, amountPaise: amountToPayPaise },
    laterDuePaise,
    amountToPayPaise,
    paymentNote: `Bill ${number ?? invoice.month}`,
  };
}

export function buildDuesSlip(
  recipient: SlipRecipient,
  business: Slip['seller'] & { language: Language },
  today: string,
): Slip {
  const { customerId, balancePaise } = recipient;
  const language = recipient.language ?? business.language;
  const labels = LABELS[language];
  return {
    language,
    seller: business,
    customerId,
    buyer: recipient,
    title: SLIP_LABELS[language].duesTitle,
    period: formatLocalDate(today, language, 'full'),
    itemRows: [{ label: labels.previousDue, amountPaise: balancePaise }],
    summaryRows: [],
    totalRow: { label: labels.totalDue, amountPaise: balancePaise },
    laterDuePaise: 0,
    amountToPayPaise: balancePaise,
    paymentNote: 'Dues',
  };
}
