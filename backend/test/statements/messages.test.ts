import { expect, it } from 'vitest';

import { readStatement } from '../../src/modules/spreadsheets/statements/reading/readStatement.ts';

const RRN = '612345678901';
const NAMED = { payerName: 'ASHA PATIL' };
const WITH_UPI_ID = { payerUpiId: '9000000001@ybl' };

function readText(text: string) {
  return readStatement(Buffer.from(text), '2026-11-01');
}

// prettier-ignore
const MESSAGES: [bank: string, text: string, expected: object][] = [
  ['SBI', `Dear SBI User, your A/c X1234-credited by Rs.1860 on 03Apr26 transfer from ASHA PATIL Ref No ${RRN} -SBI`, NAMED],
  ['HDFC', `Credit Alert!\nRs.1860.00 credited to HDFC Bank A/c XX1234 on 03-04-26 from VPA 9000000001@ybl (UPI ${RRN})`, WITH_UPI_ID],
  ['ICICI', `Dear Customer, Acct XX123 is credited with Rs 1860.00 on 03-Apr-26 from ASHA PATIL. UPI:${RRN}-ICICI Bank.`, NAMED],
  ['ICICI with Ref No', `ICICI Bank Account XX123 credited with INR 1,860.00 on 2026-04-03 from ASHA PATIL. Ref No ${RRN}.`, NAMED],
  ['Axis', `INR 1860.00 credited\nA/c no. XX1234\n03-04-26, 07:15:00 IST\nUPI/P2A/${RRN}/ASHA PATIL/HDFC BANK - Axis Bank`, NAMED],
  ['Kotak', `Received Rs.1860.00 in your Kotak Bank AC X1234 from ASHA PATIL on 03-04-26.UPI Ref:${RRN}.`, NAMED],
  ['Kotak with a UPI ID', `Received Rs.1860.00 in your Kotak Bank AC X1234 from 9000000001@ybl on 03-04-26.UPI Ref ${RRN}.`, WITH_UPI_ID],
  ['Baroda', `Dear BOB UPI User: Your account is credited with INR 1860.00 on 2026-04-03 07:15:00 AM by UPI Ref No ${RRN}; AvlBal: Rs11860.00 - BOB`, {}],
  ['PNB', `Your a/c XX1234 is credited for INR 1860.00 on 03-04-2026 by ASHA PATIL thru UPI:${RRN}. Bal INR 11,860.00 -PNB`, NAMED],
  ['PNB without a date', `Your a/c XX1234 is credited by Rs 1860.00 (UPI Ref ID:${RRN}). Avl Bal Rs 11860.00 -PNB`, { date: '2026-11-01' }],
  ['Canara', `Dear Customer, Acct XX1234 credited with INR 1,860.00 on 03/04/26 from Mrs. ASHA PATIL; UPI:${RRN}-Canara Bank`, { payerName: 'Mrs. ASHA PATIL' }],
  ['Union', `A/c *1234 Credited for Rs:1860.00 on 03-04-2026 07:15:00 by Mob Bk ref no ${RRN} Avl Bal Rs:11860.00 -Union Bank of India`, {}],
  ['Maharashtra', `Your A/c No xxxx1234 credited by Rs.1,860.00 on 03-APR-2026 with UPI RRN:${RRN}. A/c Bal is Rs. 11,860.00 CR -MAHABANK`, {}],
  ['PhonePe Business', `Received Rs.1860 from ******0001 via PhonePe. Txn ID T2604${RRN}`, { date: '2026-11-01', rrn: null, transactionId: `T2604${RRN}` }],
];

it.each(MESSAGES)('reads a credit SMS from %s', async (_bank, text, expected) => {
  const defaults = { date: '2026-04-03', rrn: RRN, payerName: null, payerUpiId: null };

  expect((await readText(text)).credits).toMatchObject([
    { amountPaise: 186_000, ...defaults, ...expected },
  ]);
});

it.each(['\n', '\r\n\r\n'])('reads many messages separated by %j', async (separator) => {
  const texts = MESSAGES.map(([, text], index) => text.replace(RRN, String(Number(RRN) + index)));

  const { credits } = await readText(texts.join(separator));

  expect(credits).toMatchObject(
    MESSAGES.map(([, , expected]) => ({
      amountPaise: 186_000,
      ...('transactionId' in expected ? {} : expected),
    })),
  );
});

it("counts two banks' messages about one credit once", async () => {
  const { credits } = await readText(
    MESSAGES.slice(0, 2)
      .map(([, text]) => text)
      .join('\n'),
  );

  expect(credits).toMatchObject([{ ...NAMED, ...WITH_UPI_ID }]);
});

it.each([
  `ICICI Bank Acct XX123 debited for Rs 500.00 on 03-Apr-26; ASHA PATIL credited. UPI:${RRN}.`,
  `Sent Rs.500.00 from Kotak Bank AC X1234 to 9000000001@ybl on 03-04-26.UPI Ref ${RRN}`,
  `Rs.500 credited to A/c X1234 on 03-04-26 towards reversal of UPI Ref ${RRN}`,
  `Your payment failed. Rs.500 will be credited to A/c X1234. UPI Ref ${RRN}`,
  'You have received a payment request of Rs.500 from 9000000001@ybl',
])('finds no credit in "%s"', async (text) => {
  expect((await readText(text)).credits).toEqual([]);
});

it("does not take the vendor's own UPI ID for the payer's", async () => {
  const { credits } = await readText(
    `Rs.500 credited to 9800000000@ybl on 03-04-26. UPI Ref ${RRN}`,
  );

  expect(credits).toMatchObject([{ payerUpiId: null }]);
});

it.each([
  ['date', `Rs.500 credited on 31-02-26. UPI Ref ${RRN}`],
  ['amount', 'Rs.500 credited from ASHA PATIL. Rs.700 credited from RAVI JOSHI.'],
])('reports a message with an unclear %s', async (field, text) => {
  expect(await readText(text)).toMatchObject({ credits: [], unreadableRows: [{ row: 1, field }] });
});
