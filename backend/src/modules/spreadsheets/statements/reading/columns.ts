import { toMatchKey } from '../../../../domain/matchKey.ts';
import {
  STATEMENT_FIELDS,
  type ColumnFields,
  type StatementField,
} from '../../../../domain/statements.ts';
import { MAX_HEADER_ROW_COUNT } from '../../imports/files/sheet.ts';

/** Comma-separated, preferred title first: "Value Date" is the date only without a "Txn Date". */
const TITLES: Record<StatementField, string> = {
  date: 'transaction date,txn date,tran date,date,transaction date and time,date & time,date and time,creation time,post date,posting date,value date,value dt,दिनांक,तारीख',
  narration:
    'narration,description,txn description,transaction description,particulars,transaction particulars,transaction remarks,transaction details,details,transaction reference,remarks,विवरण,तपशील',
  credit:
    'credit,credits,credit amount,credit amt,deposit,deposits,deposit amt,deposit amount,cr amount,cr,जमा',
  debit:
    'debit,debits,debit amount,debit amt,withdrawal,withdrawals,withdrawal amt,withdrawal amount,dr amount,dr,नावे',
  amount: 'amount,transaction amount,total transaction amount,txn amount,रकम,रक्कम',
  direction: 'dr/cr,cr/dr,debit/credit,credit/debit,transaction type,txn type,type',
  reference:
    'utr,utr no,utr number,transaction utr,rrn,upi ref no,upi transaction id,chq/ref no,chq/ref number,ref no/cheque no,ref no/chq no,cheque/reference no,reference no,reference number,reference,ref no',
  transactionId: 'transaction id,txn id,phonepe reference id',
  status: 'status,transaction status,txn status,payment status',
  payerName: 'payer,payer/receiver,payer name,received from,customer name,sender name,name',
  payerUpiId: 'customer vpa,payer vpa,vpa,upi id,payer upi id,other transaction details',
  note: 'notes,note,remarks,message',
  balance: 'balance,closing balance,available balance,running balance,bal',
};

const TITLE_KEYS = STATEMENT_FIELDS.map(
  (field) => [field, TITLES[field].split(',').map(toMatchKey)] as const,
);

const MAX_TITLE_LENGTH = 100;

/** The hint in "Deposit Amount (INR )" or "Amount in Rs". */
const TITLE_HINT = /\(.*\)|\b(in )?(rs|inr)\b/gi;

/** A preamble line such as "Date: 3 Apr 2026" matches one title. */
const MIN_TITLE_COUNT = 2;

/** Gives each field to one column. Of two "Dr / Cr" columns, the second describes the balance. */
export function matchTitles(titles: readonly string[]): ColumnFields {
  const keys = titles.map((title) =>
    toMatchKey(title.slice(0, MAX_TITLE_LENGTH).replace(TITLE_HINT, '')),
  );
  const fields = keys.map((): StatementField | null => null);
  for (const [field, titleKeys] of TITLE_KEYS) {
    const columnIndex = titleKeys
      .map((key) => keys.indexOf(key))
      .find((index) => fields[index] === null);
    if (columnIndex !== undefined) fields[columnIndex] = field;
  }
  return fields;
}

/** Returns the leading row with the most recognized titles. */
export function findHeaderIndex(rows: readonly string[][]): number | null {
  const counts = rows
    .slice(0, MAX_HEADER_ROW_COUNT)
    .map((cells) => matchTitles(cells).filter(Boolean).length);
  const maxCount = Math.max(...counts);
  return maxCount >= MIN_TITLE_COUNT ? counts.indexOf(maxCount) : null;
}
