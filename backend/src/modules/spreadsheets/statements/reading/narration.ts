import type { TransferDetails } from './credit.ts';

/** Bounds the cost of the patterns below. Real narrations have about 100 characters. */
export const MAX_NARRATION_LENGTH = 300;

const RRN_PATTERN = /(?<![\w.*])\d{12}(?![\w@])/;
const UPI_ID_PATTERN = /[\w.*-]{1,64}@[a-z]+\b(?!\.[a-z]{2,3}\b)/i;
const BANK_TRANSFER_PATTERN = /^(?:by transfer-|dep tfr )?(?:neft|rtgs|(?:by )?(?:cash|clg|chq))/i;

interface Grammar {
  pattern: RegExp;
  isNameTruncated?: boolean;
}

/** `template` has the placeholders <rrn>, <name>, <upiId>, <note> and <any>, separated by "/". */
function compileTemplate(template: string): RegExp {
  const source = template
    .replace(/<(name|upiId|note)>/g, '(?<$1>[^/]*)')
    .replace('<rrn>', '(?<rrn>\\d{12})')
    .replaceAll('<any>', '[^/]*');
  return new RegExp(source, 'i');
}

/** The first match applies. A field's position tells a payer's mobile number from one in a note. */
const GRAMMARS: Grammar[] = [
  // SBI, Canara and PNB, then Union Bank.
  {
    pattern: compileTemplate('UPI/CR/<rrn>/<name>(?:/<any>/<upiId>(?:/<note>)?)?'),
    isNameTruncated: true,
  },
  { pattern: compileTemplate('UPIAB/<rrn>/CR/<name>/<any>/<upiId>'), isNameTruncated: true },
  // Axis, where the bank and the note follow the name in either order.
  { pattern: /UPI\/P2[AM]\/(?<rrn>\d{12})\/(?<name>[^/]*)\/?(?<note>.*)/i },
  // Bank of Baroda.
  { pattern: compileTemplate('UPI/<rrn>/[\\d:]{8}/UPI/<upiId>(?:/<note>)?') },
  // ICICI's two forms, then Kotak.
  { pattern: compileTemplate('UPI/<rrn>/<note>/<upiId>/') },
  { pattern: compileTemplate('UPI/<name>/<upiId>/<note>/<any>/<rrn>') },
  { pattern: compileTemplate('UPI/<name>/<rrn>(?:/<note>)?') },
  // HDFC, whose separator also occurs in UPI IDs.
  {
    pattern: /UPI-(?<name>[^-]*)-(?<upiId>[^@]+@[^-]*)-[^-]*-(?<rrn>\d{12})-?(?<note>.*)/i,
  },
  // PhonePe and Paytm.
  { pattern: /^(?:money )?received from (?<name>[^@]+)$/i },
];

function extractRrn(text: string): string | null {
  return RRN_PATTERN.exec(text)?.[0] ?? null;
}

export function extractUpiId(text: string): string | null {
  return UPI_ID_PATTERN.exec(text)?.[0].toLowerCase() ?? null;
}

/** NEFT, RTGS, cheques and cash. Their 12-digit numbers are account numbers, not RRNs. */
export function isBankTransfer(text: string): boolean {
  return BANK_TRANSFER_PATTERN.test(text);
}

export function parseNarration(text: string): TransferDetails {
  for (const { pattern, isNameTruncated = false } of GRAMMARS) {
    const groups = pattern.exec(text)?.groups;
    if (!groups) continue;
    return {
      rrn: groups.rrn ?? null,
      payerName: groups.name?.trim() || null,
      isNameTruncated,
      payerUpiId: groups.upiId?.replaceAll(' ', '').toLowerCase() || null,
      note: groups.note?.trim() || null,
    };
  }
  return {
    rrn: /\b(upi|imps)/i.test(text) ? extractRrn(text) : null,
    payerName: null,
    isNameTruncated: false,
    payerUpiId: extractUpiId(text),
    note: null,
  };
}
