import { getCustomerCode } from './customerCode.ts';

export interface UpiRequest {
  /** A value that passed `upiIdField`, so it has no character that needs escaping. */
  upiId: string;
  payeeName: string;
  /** Null lets the payer type the amount. */
  amountPaise: number | null;
  /** The payer. Their code starts the note, because banks cut its end. */
  customerId?: string;
  note: string;
}

/** Some UPI apps refuse a request whose note is longer. */
const MAX_TEXT_LENGTH = 50;

function encodeText(text: string): string {
  return encodeURIComponent([...text].slice(0, MAX_TEXT_LENGTH).join('').trim());
}

/** Avoids `URLSearchParams`, which writes a space as "+": UPI apps show that plus sign. */
export function buildUpiUri(request: UpiRequest): string {
  const { upiId, payeeName, amountPaise, customerId } = request;
  const note = customerId ? `${getCustomerCode(customerId)} ${request.note}` : request.note;
  const parameters = [
    `pa=${upiId}`,
    `pn=${encodeText(payeeName)}`,
    ...(amountPaise === null ? [] : [`am=${(amountPaise / 100).toFixed(2)}`]),
    'cu=INR',
    `tn=${encodeText(note)}`,
  ];
  return `upi://pay?${parameters.join('&')}`;
}
