import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { readStatement } from '../../src/modules/spreadsheets/statements/reading/readStatement.ts';
import { buildXlsx } from '../support/spreadsheets.ts';
import { buildStatement, buildTransfer, type LayoutName } from './layouts.ts';

const RRN = '612345678901';
const UPI_ID = '9000000001@ybl';
const NAME = 'ASHA PATIL';
const NARRATION = `UPI/CR/${RRN}/ASHA PAT/HDFC/9000000001/Milk`;

function readFile(file: Buffer | string[]) {
  return readStatement(Array.isArray(file) ? Buffer.from(file.join('\n')) : file, '2026-11-01');
}

it.each<[LayoutName, string | null, string | null, string | null, boolean]>([
  ['sbi', RRN, 'ASHA PAT', '9000000001', true],
  ['sbiExcel', RRN, 'ASHA PAT', '9000000001', true],
  ['hdfc', RRN, NAME, UPI_ID, true],
  ['icici', RRN, NAME, UPI_ID, true],
  ['iciciWithoutName', RRN, null, UPI_ID, true],
  ['axis', RRN, NAME, null, true],
  ['kotak', RRN, NAME, null, true],
  ['baroda', RRN, null, UPI_ID, false],
  ['union', RRN, 'ASHA PAT', UPI_ID, false],
  ['canara', RRN, NAME, UPI_ID, true],
  ['pnb', RRN, NAME, null, false],
  ['phonePe', RRN, NAME, null, false],
  ['phonePeBusiness', RRN, null, null, false],
  ['googlePayBusiness', null, NAME, null, true],
  ['newerGooglePayBusiness', null, NAME, null, true],
  ['paytm', RRN, NAME, UPI_ID, true],
  ['paytmBusiness', null, null, UPI_ID, false],
  ['bharatPe', RRN, NAME, null, false],
])(
  'reads only the credits of the %s layout',
  async (layout, rrn, payerName, payerUpiId, hasNote) => {
    const file = await buildStatement(layout, [
      buildTransfer({ date: '2026-04-03' }),
      buildTransfer({ date: '2026-04-04', rrn: '612345678902', rupees: -500 }),
      buildTransfer({ date: '2026-04-05', rrn: '612345678903', rupees: 125_000.5 }),
    ]);
    const note = hasNote ? expect.stringContaining('Milk') : null;

    expect(await readFile(file)).toMatchObject({
      credits: [
        { date: '2026-04-03', amountPaise: 186_000, mode: 'upi', rrn, payerName, payerUpiId, note },
        { date: '2026-04-05', amountPaise: 12_500_050 },
      ],
      unreadableRows: [],
      balanceGapDate: null,
    });
  },
);

describe('file types', () => {
  it('reads an old .xls workbook', async () => {
    const { credits } = await readFile(readFileSync(new URL('fixtures/hdfc.xls', import.meta.url)));

    expect(credits).toMatchObject([
      { date: '2026-04-03', amountPaise: 186_050, payerUpiId: UPI_ID },
    ]);
  });

  it('reads every page of an HTML file that is named .xls', async () => {
    const buildPage = (rupees: number) =>
      `<table><tr><td>Date<td>Narration<td>Credit<tr><td>03/04/26<td>NEFT<td>${rupees}</table>`;

    const { credits } = await readFile([
      '<table><tr><td>Gokul</table>',
      buildPage(5),
      buildPage(7),
    ]);

    expect(credits).toMatchObject([{ amountPaise: 500 }, { amountPaise: 700 }]);
  });

  it('refuses a PDF and names what to download', async () => {
    await expect(readFile(['%PDF-1.7'])).rejects.toMatchObject({
      details: { reason: 'PDF' },
      message: expect.stringContaining('CSV or Excel'),
    });
  });
});

describe('columns', () => {
  it("finds Axis's short titles below a preamble", async () => {
    const { credits } = await readFile([
      'Name :- GOKUL DAIRY',
      'Tran Date,CHQNO,PARTICULARS,DR,CR,BAL,SOL',
      `03-04-2026,-,UPI/P2A/${RRN}/ASHA PATIL/Milk/HDFC, ,1860.00,2860.00,104`,
    ]);

    expect(credits).toMatchObject([{ amountPaise: 186_000, payerName: NAME }]);
  });

  it('finds a Dr/Cr column with an unknown title', async () => {
    const { credits } = await readFile(['Date,Amount,Flag', '03/04/26,500,DR', '03/04/26,700,CR']);

    expect(credits).toMatchObject([{ amountPaise: 70_000 }]);
  });

  it("tells the amount's Dr/Cr column from the balance's", async () => {
    const { credits } = await readFile([
      'Dr/Cr,Balance,Dr/Cr,Amount,Date',
      'CR,500,DR,500,03/04/26',
      'CR,1200,CR,700,03/04/26',
    ]);

    expect(credits).toMatchObject([{ amountPaise: 70_000 }]);
  });

  it('joins a wrapped narration, whose digits are no amount', async () => {
    const { credits } = await readFile([
      'Date,Narration,Debit,Credit',
      '03/04/26,UPI/ASHA PATIL/asha@ybl/Milk/YES BANK/6123456,,1860',
      ',78901,,',
    ]);

    expect(credits).toMatchObject([{ amountPaise: 186_000, rrn: RRN }]);
  });

  it.each([
    ['an unknown date', '31/02/26,Milk,,500', 'date'],
    ['a missing date', ',Milk,,500', 'date'],
    ['a future date', '02/11/26,Milk,,500', 'date'],
    ['a broken amount', '03/04/26,Milk,,5OO', 'amount'],
    ['an amount over ₹10 lakh', '03/04/26,Loan,,1000001', 'amount'],
    ['a debit that a comma shifted', '03/04/26,Feed,bran,500,,900', 'amount'],
  ])('reports a row with %s', async (_title, row, field) => {
    expect(await readFile(['Date,Narration,Debit,Credit', row])).toMatchObject({
      credits: [],
      unreadableRows: [{ row: 2, field }],
    });
  });

  it('reads no date of a file that has the month first', async () => {
    const { unreadableRows } = await readFile(['Date,Credit', '04/03/2026,500', '04/25/2026,500']);

    expect(unreadableRows).toHaveLength(2);
  });
});

describe('references', () => {
  it.each(['XXXXXXXX8901', '8901', '6.12E+11', '612346000000', '000000000000'])(
    'keeps two credits that share the reference %s',
    async (reference) => {
      const row = `03/04/26,${reference},500`;

      const { credits } = await readFile(['Date,UTR,Credit', row, row]);

      expect(credits).toMatchObject([{ rrn: null }, { rrn: null }]);
    },
  );

  it('reads an RRN from a number cell', async () => {
    const file = await buildXlsx([
      ['Date', 'UTR', 'Credit'],
      ['03/04/26', Number(RRN), 500],
    ]);

    expect((await readFile(file)).credits).toMatchObject([{ rrn: RRN }]);
  });
});

describe('rows that are not payments', () => {
  it.each([
    `UPI/REV/${RRN}`,
    `REV-UPI-ASHA PATIL-${UPI_ID}-SBIN0001234-${RRN}-MILK`,
    'NEFT CR-YESB0000001-PAYTM PAYMENTS SERVICES LTD-GOKUL',
    'NEFT*YESB0000001*PhonePe Limited',
    `IMPS/${RRN}/RESILIENT INNOVATIONS`,
    `UPI/GOOGLE INDIA DIGITAL/${RRN}/UPI`,
    `UPI/CR/${RRN}/BHARATPE/YESB/bharatpe.9/Settlement`,
    'UPI SETTLEMENT AXX123',
  ])('leaves out the credit %s', async (narration) => {
    const statement = await readFile(['Date,Narration,Credit', `03/04/26,${narration},500`]);

    expect(statement).toMatchObject({ credits: [], excludedCount: 1 });
  });

  it.each(['Payment from PhonePe', 'Bill settlement', 'Revati', 'Sent using Paytm'])(
    'keeps a credit with the note %s',
    async (note) => {
      const { credits } = await readFile(await buildStatement('hdfc', [buildTransfer({ note })]));

      expect(credits).toHaveLength(1);
    },
  );

  it.each(['FAILED', 'Pending', 'Refunded'])('leaves out the status %s', async (status) => {
    expect((await readFile(['Date,Status,Amount', `03/04/26,${status},500`])).credits).toEqual([]);
  });

  it('leaves out a credit that a debit reverses', async () => {
    const { credits } = await readFile([
      'Date,Narration,Debit,Credit',
      `03/04/26,${NARRATION},,500`,
      `04/04/26,UPI/REV/${RRN},500,`,
    ]);

    expect(credits).toEqual([]);
  });
});

describe('balances', () => {
  const lines = ['Date,Credit,Balance', '03/04/26,200,1300', '03/04/26,100,1100'];

  it("accepts a day's rows in any order", async () => {
    expect((await readFile([...lines, '04/04/26,50,1350'])).balanceGapDate).toBeNull();
  });

  it('reports the date after a missing row', async () => {
    expect((await readFile([...lines, '04/04/26,50,1400'])).balanceGapDate).toBe('2026-04-04');
  });
});
