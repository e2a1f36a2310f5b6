import { parseRupeesToPaise } from '../../../../domain/typedInput.ts';
import { normalizeCell, parseStatementDate } from './cells.ts';
import type { ParsedEntry, TransferDetails } from './credit.ts';
import { extractUpiId, parseNarration } from './narration.ts';

/** Bounds the cost of the patterns below. A bank's SMS has about 200 characters. */
const MAX_MESSAGE_LENGTH = 1000;

const NUMBER = String.raw`\d[\d,]{0,14}(?<!,)(?:\.\d{1,2})?`;
const CURRENCY = String.raw`(?:\b(?:rs|inr)[.:]?|₹) ?`;
const AMOUNT_PATTERN = new RegExp(`(?:${CURRENCY}|(?:credited|debited) by )(${NUMBER})`, 'gi');
const BALANCE_PATTERN = new RegExp(String.raw`(?:\b|avl)bal(?:ance)?\b\D{0,25}${NUMBER}`, 'gi');

/** The first of these words decides: a debit SMS goes on to say who was credited. */
const DIRECTION_PATTERN =
  /\b(?:(?<credit>credited|received|deposited|credit (?:of|by))|debit(?:ed)?|sent|paid|spent|withdrawn)\b/i;
const NOT_COMPLETED_PATTERN = /\b(failed|declined|pending|request(ed)?|(will be|not) credited)\b/i;
const DATE_PATTERN =
  /\b(\d{4}-\d\d-\d\d|\d\d?[-/]\d\d?[-/]\d{2,4}|\d\d?[- ]?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}[-, ]{0,2}\d{2,4})(?!\d)/i;
const LABELLED_RRN_PATTERN = /\b(?:upi|rrn|utr|ref)\D{0,12}(\d{12})(?![\d@])/i;
const APP_TRANSACTION_ID_PATTERN = /\bT\d{15,30}\b/;
const PAYER_PATTERN = /\b(?:from|by|linked to) (?:vpa )?/gi;
const NAME_PATTERN =
  /^(?!(?:rs|inr|upi|neft|imps|mob|transfer|account|your)\b)((?:\b(?:mrs?|ms|dr|smt|shri|\p{L})\. ?|[\p{L}\p{M}' ]){2,60}?)(?= (?:on|ref|upi|in|to|via|thru|through|is|has)\b| ?[.,;(-]| ref|$)/iu;

function listAmounts(text: string): string[] {
  const matches = text.replace(BALANCE_PATTERN, '').matchAll(AMOUNT_PATTERN);
  return [...matches].map(([, amount = '']) => amount);
}

/** A message can have several lines. It ends at a blank line or at the next message's amount. */
export function splitMessages(text: string): string[] {
  const messages: string[] = [];
  let lines: string[] = [];
  let hasAmount = false;
  for (const line of [...text.split(/\n|(?=Dear )/).map(normalizeCell), '']) {
    const isAmountLine = listAmounts(line).length > 0;
    if (hasAmount && (isAmountLine || !line)) {
      messages.push(lines.join(' ').trim().slice(-MAX_MESSAGE_LENGTH));
      lines = [];
      hasAmount = false;
    }
    lines.push(line);
    hasAmount ||= isAmountLine;
  }
  return messages;
}

export function isTransactionMessage(message: string): boolean {
  return DIRECTION_PATTERN.test(message);
}

/** Only the text after "from" or "by" names the payer. Elsewhere, a UPI ID is the vendor's own. */
function parseDetails(message: string): TransferDetails {
  const payerTexts = [...message.matchAll(PAYER_PATTERN)].map((match) =>
    message.slice(match.index + match[0].length),
  );
  const firstWords = payerTexts.map((text) => /^[^ @]*(@[a-z]+)?/i.exec(text)?.[0] ?? '');
  const payerUpiId = firstWords.map(extractUpiId).find(Boolean) ?? null;
  const narration = parseNarration(message);
  const nameTexts = narration.payerName ? [narration.payerName] : payerTexts;
  const payerName = nameTexts.map((text) => NAME_PATTERN.exec(text)?.[1]).find(Boolean);
  return {
    rrn: LABELLED_RRN_PATTERN.exec(message)?.[1] ?? (narration.payerName && narration.rrn),
    payerName: payerUpiId ? null : (payerName ?? null),
    isNameTruncated: narration.isNameTruncated,
    payerUpiId,
    note: null,
  };
}

/** Returns null for a message that reports no transaction. */
export function parseMessage(message: string, row: number): ParsedEntry | null {
  const direction = DIRECTION_PATTERN.exec(message);
  if (!direction) return null;
  const isCredit = direction.groups?.credit !== undefined;
  const amounts = listAmounts(message);
  // Two amounts mean two messages without a line break, whose payers could be confused.
  const amountPaise = amounts.length === 1 ? parseRupeesToPaise(amounts.join()) : null;
  if (!amountPaise) return isCredit ? { row, field: 'amount', value: amounts.join(', ') } : null;
  const dateText = DATE_PATTERN.exec(message)?.[0];
  const date = dateText ? parseStatementDate(dateText) : null;
  if (dateText && !date) return isCredit ? { row, field: 'date', value: dateText } : null;
  return {
    ...parseDetails(message),
    row,
    date,
    amountPaise: isCredit ? amountPaise : -amountPaise,
    transactionId: APP_TRANSACTION_ID_PATTERN.exec(message)?.[0] ?? null,
    text: message.replace(BALANCE_PATTERN, ''),
    isFailed: NOT_COMPLETED_PATTERN.test(message),
    balancePaise: null,
  };
}
