import dayjs from 'dayjs';

import { buildCsv, buildXlsx } from '../support/spreadsheets.ts';

// Invented statements, in layouts that other importers describe. None is a real download.

export interface Transfer {
  date: string;
  /** Negative for a debit. */
  rupees: number;
  rrn: string;
  name: string;
  upiId: string;
  note: string;
}

export function buildTransfer(overrides: Partial<Transfer> = {}): Transfer {
  return {
    date: '2026-10-03',
    rupees: 1860,
    rrn: '612345678901',
    name: 'ASHA PATIL',
    upiId: '9000000001@ybl',
    note: 'Milk',
    ...overrides,
  };
}

interface Layout {
  format?: 'tabs' | 'xlsx';
  dateFormat: string;
  /** Cells are separated by "|". */
  header: string;
  /** The placeholders are the keys that `listValues` returns. */
  row: string;
  /** The empty one of a row's debit and credit. */
  blank?: string;
  preambleRowCount?: number;
  firstRows?: string[];
  footerRows?: string[];
  /** A merchant app lists no debits. */
  isCreditOnly?: boolean;
}

const SBI_NARRATION = 'UPI/{dr}/{rrn}/{name8}/HDFC/{upiId10}/{note}';

// prettier-ignore
export const LAYOUTS = {
  sbi: {
    format: 'tabs', dateFormat: 'D MMM YYYY', preambleRowCount: 20, blank: ' ',
    header: 'Txn Date|Value Date|Description|Ref No./Cheque No.|Debit|Credit|Balance',
    row: `{date}|{date}|BY TRANSFER-${SBI_NARRATION}|TRANSFER FROM 4897691162095|{debit}|{credit}|{balance}`,
    footerRows: ['**This is a computer generated statement'],
  },
  sbiExcel: {
    format: 'xlsx', dateFormat: 'DD/MM/YYYY', preambleRowCount: 17, blank: '-',
    header: 'Date|Details|Ref No/Cheque No|Debit|Credit|Balance',
    row: `{date}|DEP TFR ${SBI_NARRATION} 0097733162090 AT 01234 KOTHRUD||{debit}|{credit}|{balance}`,
    footerRows: ['Statement Summary', 'Brought Forward|Dr Count|Cr Count|Debits|Credits|Closing', '10,000.00|1|2|500.00|2,000.00|11,500.00'],
  },
  hdfc: {
    format: 'xlsx', dateFormat: 'DD/MM/YY', preambleRowCount: 20,
    header: 'Date|Narration|Chq./Ref.No.|Value Dt|Withdrawal Amt.|Deposit Amt.|Closing Balance',
    firstRows: ['********|********|********|********|********|********|********'],
    row: '{date}|UPI-{name}-{upiId}-SBIN0001234-{rrn}-{note}|0000{rrn}|{date}|{debit}|{credit}|{balance}',
    footerRows: ['STATEMENT SUMMARY :-', 'Opening Balance||||Debits|Credits|Closing Bal', '10000||||500|2000|11500'],
  },
  icici: {
    format: 'xlsx', dateFormat: 'DD/MM/YYYY', preambleRowCount: 12, blank: '0.00',
    header: '|S No.|Value Date|Transaction Date|Cheque Number|Transaction Remarks|Withdrawal Amount (INR )|Deposit Amount (INR )|Balance (INR )',
    row: '|{number}|{date}|{date}|-|UPI/{name}/{upiId}/{note}/YES BANK/{rrn}/ICI4f2a|{debit}|{credit}|{balance}',
    footerRows: ['|Legends Used in Account Statement', '|1. INFT - Internal Fund Transfer'],
  },
  iciciWithoutName: {
    dateFormat: 'DD/MM/YYYY', blank: '0.00',
    header: 'S No.|Value Date|Transaction Date|Cheque Number|Transaction Remarks|Withdrawal Amount(INR)|Deposit Amount(INR)|Balance(INR)',
    row: '{number}|{date}|{date}|-|UPI/{rrn}/{note}/{upiId}/YES BANK|{debit}|{credit}|{balance}',
  },
  axis: {
    format: 'xlsx', dateFormat: 'DD-MM-YYYY', preambleRowCount: 16, blank: ' ',
    header: 'SRL NO|Tran Date|Chq No|Particulars|Debit|Credit|Balance|Init. br',
    row: '{number}|{date}||UPI/P2A/{rrn}/{name}/HDFC BANK/{note6}|      {debit}|      {credit}|      {balance}|104',
    footerRows: ['|||TRANSACTION TOTAL|500.00|2000.00', 'Legend :', 'ICONN - Internet Banking'],
  },
  kotak: {
    dateFormat: 'DD MMM YYYY',
    header: '#|Date|Description|Chq/Ref. No.|Amount|Dr / Cr|Balance|Dr / Cr',
    row: '{number}|{date}|UPI/{name}/{rrn}/{note}|UPI-600000000000|{amount}|{dr}|{balance}|CR',
  },
  baroda: {
    format: 'xlsx', dateFormat: 'DD/MM/YYYY', preambleRowCount: 10,
    header: '|TRAN DATE||NARRATION||CHQ.NO.||WITHDRAWAL (DR)||DEPOSIT (CR)||BALANCE',
    row: '|{date}||UPI/{rrn}/07:15:00/UPI/{upiId19}||||{debit}||{credit}||{balance}Cr',
  },
  union: {
    dateFormat: 'DD-MM-YYYY',
    header: 'SI|Date|Particulars|Chq Num|Withdrawal|Deposit|Balance',
    row: '{number}|{date}|UPIAB/{rrn}/{dr}/{name8}/HDFC/{upiId}||{debit}|{credit}|{balance} Cr',
    footerRows: ['||Total||500.00|2,000.00|'],
  },
  canara: {
    dateFormat: 'DD-MM-YYYY',
    header: 'Date|Particulars|Deposits|Withdrawals|Balance',
    firstRows: ['01-04-2026|B/F|10,000.00||10,000.00'],
    row: '{date}|UPI/{dr}/{rrn}/{name}/HDFC/{upiId}/{note}//YBL4f2a|{credit}|{debit}|{balance}',
  },
  pnb: {
    dateFormat: 'YYYY/MM/DD',
    header: 'Transaction Date|Cheque Number|Withdrawal|Deposit|Balance|Narration',
    row: '{date}||{debit}|{credit}|{balance}|UPI/{dr}/{rrn}/{name}',
  },
  phonePe: {
    dateFormat: 'MMM DD, YYYY', preambleRowCount: 3,
    header: 'Date|Time|Transaction Details|Transaction Id|UTR|Transaction Type|Credit/Debit Instrument|Amount',
    row: '{date}|07:15 AM|{verb} {name}|T2604{rrn}|{rrn}|{type}|XXXXXX1234|{amount}',
  },
  phonePeBusiness: {
    dateFormat: 'YYYY-MM-DD HH:mm:ss', isCreditOnly: true,
    header: 'PhonePe Reference Id|Transaction UTR|Total Transaction Amount|Transaction Date|Transaction Status|Store Name',
    row: 'T2604{rrn}|{rrn}|{amount}|{date}|COMPLETED|Gokul Dairy',
  },
  googlePayBusiness: {
    dateFormat: 'MMM D, YYYY, h:mm\u202fA', isCreditOnly: true,
    header: 'Payer/Receiver|Paid via|Type|Creation time|Transaction ID|Amount|Processing fee|Net amount|Status|Update time|Notes',
    row: '{name}|Google Pay|UPI|{date}|{appId}|{amount}|0.00|{amount}|Settled|{date}|{note}',
  },
  newerGooglePayBusiness: {
    dateFormat: 'DD-MM-YYYY HH:mm', isCreditOnly: true,
    header: 'Payer|Paid via|Type (UPI / UPI CC)|Creation time|Transaction ID|Amount|Processing fee|Net amount|Status|Update time|Notes',
    row: '{name}|Google Pay|UPI CC|{date}|{appId}|{amount}|2.00|1.00|Scheduled to Settle|{date}|{note}',
  },
  paytm: {
    format: 'xlsx', dateFormat: 'DD/MM/YYYY',
    header: 'Date|Time|Transaction Details|Other Transaction Details (UPI ID or A/c No)|Your Account|Amount|UPI Ref No.|Order ID|Remarks|Tags|Comment',
    row: '{date}|07:15:00|{verb} {name}|{upiId} on PhonePe|State Bank Of India - 34|{sign}{amount}|{rrn}||{note}|#Money Received|',
  },
  paytmBusiness: {
    dateFormat: 'YYYY-MM-DD HH:mm:ss', isCreditOnly: true,
    header: 'Transaction_ID|Transaction_Date|Status|Amount|Customer_VPA',
    row: "'20260403{rrn}'|'{date}'|'SUCCESS'|'{amount}'|'{upiId}'",
  },
  bharatPe: {
    dateFormat: 'YYYY-MM-DD HH:mm:ss', isCreditOnly: true,
    header: 'Transaction Date and Time|Product|Received From|Payment Mode|Transaction ID|Transaction Amount|Net MDR (Inclusive GST)|Amount Added',
    row: '{date}|QR|{name}|UPI|0{rrn}|{amount}|0|{roundedAmount}',
  },
} satisfies Record<string, Layout>;

export type LayoutName = keyof typeof LAYOUTS;

const AMOUNT_FORMAT = new Intl.NumberFormat('en-IN', { minimumFractionDigits: 2 });

function listValues(transfer: Transfer, { dateFormat, blank = '' }: Layout) {
  const { rupees, name, upiId, note, rrn } = transfer;
  const amount = AMOUNT_FORMAT.format(Math.abs(rupees));
  const direction =
    rupees > 0
      ? { dr: 'CR', type: 'CREDIT', sign: '+', verb: 'Received from', credit: amount, debit: blank }
      : { dr: 'DR', type: 'DEBIT', sign: '-', verb: 'Paid to', credit: blank, debit: amount };
  return {
    ...transfer,
    ...direction,
    date: dayjs(transfer.date).format(dateFormat),
    amount,
    roundedAmount: Math.round(rupees),
    appId: `CICAgO${Number(rrn).toString(36)}`,
    name8: name.slice(0, 8),
    upiId10: upiId.slice(0, 10),
    upiId19: upiId.slice(0, 19),
    note6: note.slice(0, 6),
  };
}

export async function buildStatement(
  layoutName: LayoutName,
  transfers: Transfer[],
): Promise<Buffer> {
  const layout: Layout = LAYOUTS[layoutName];
  let balance = 10_000;
  const listedTransfers = transfers.filter(({ rupees }) => rupees > 0 || !layout.isCreditOnly);
  const rows = listedTransfers.map((transfer, index) => {
    balance += transfer.rupees;
    const values: Record<string, unknown> = {
      ...listValues(transfer, layout),
      number: index + 1,
      balance: AMOUNT_FORMAT.format(balance),
    };
    return layout.row.replace(/\{(\w+)\}/g, (_match, key) => String(values[key]));
  });
  const { preambleRowCount = 0, firstRows = [], footerRows = [] } = layout;
  const preamble = Array.from({ length: preambleRowCount }, (_, index) =>
    index === 1 ? 'Date :|31 Oct 2026' : 'Address :|Gokul Dairy, Kothrud, Pune',
  );
  const grid = [...preamble, layout.header, ...firstRows, ...rows, '', ...footerRows].map((row) =>
    row.split('|'),
  );
  if (layoutName === 'paytm')
    return buildXlsx([['Money Received', 2000]], { name: 'Summary' }, [
      { name: 'Passbook Payment History', rows: grid },
    ]);
  if (layout.format === 'xlsx') return buildXlsx(grid);
  return buildCsv(grid, { delimiter: layout.format === 'tabs' ? '\t' : ',' });
}
