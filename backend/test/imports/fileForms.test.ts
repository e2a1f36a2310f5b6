import { describe, expect, it } from 'vitest';

import { createOwner } from '../support/accounts.ts';
import { createProduct } from '../support/factories.ts';
import { buildCsv, buildXlsx, type Grid, uploadFile } from '../support/spreadsheets.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { loadStoredCustomers } from './storedCustomers.ts';

const server = setUpTestServer();

const HEADER =
  'Name|Phone|Address|Landmark|Route|Product|Quantity|Pattern|Shift|Own price|Start date|Opening due|Deposit|Containers held'.split(
    '|',
  );
const ROWS = [
  'Asha Patil|9876543210|12, Shanti Nagar, Pune|Temple|Kothrud|Cow milk|1.5|Daily|Morning|58.5|2026-11-03|125000||',
  'Asha Patil|9876543210|12, Shanti Nagar, Pune||Kothrud|Cow milk|0.5|Alternate days|Evening|58.5|2026-12-01|||',
  'सिद्धार्थ कऱ्हाडे|9123456780|B-4, Ganga Society, Pune||Baner|Water can|2|Mon, Thu|Morning||2026-11-03|-250.5|1200|3',
].map((line) => line.split('|'));

const CLEAN_RESULT = [
  {
    name: 'Asha Patil',
    phone: '9876543210',
    addressLine: '12, Shanti Nagar, Pune',
    landmark: 'Temple',
    routeName: 'Kothrud',
    balancePaise: 12_500_000,
    depositPaise: 0,
    canCount: 0,
    subscriptions: [
      {
        product: { name: 'Cow milk' },
        quantity: 0.5,
        pattern: 'alternate',
        shift: 'evening',
        pricePaise: 5850,
        startDate: '2026-12-01',
      },
      {
        product: { name: 'Cow milk' },
        quantity: 1.5,
        pattern: 'daily',
        shift: 'morning',
        pricePaise: 5850,
        startDate: '2026-11-03',
      },
    ],
  },
  {
    name: 'सिद्धार्थ कऱ्हाडे',
    phone: '9123456780',
    addressLine: 'B-4, Ganga Society, Pune',
    landmark: null,
    routeName: 'Baner',
    balancePaise: -25_050,
    depositPaise: 120_000,
    canCount: 3,
    subscriptions: [
      {
        product: { name: 'Water can' },
        quantity: 2,
        pattern: 'weekdays',
        weekdays: [1, 4],
        shift: 'morning',
        pricePaise: 3500,
        startDate: '2026-11-03',
      },
    ],
  },
];

/** Returns the clean grid with the cells of the named columns replaced. */
function replaceColumns(cellsByTitle: Record<string, Grid[number]>): Grid {
  const rows = ROWS.map((cells, rowIndex) =>
    HEADER.map((title, columnIndex) => cellsByTitle[title]?.[rowIndex] ?? cells[columnIndex]),
  );
  return [HEADER, ...rows];
}

async function importFile(file: Buffer): ReturnType<typeof loadStoredCustomers> {
  const owner = await createOwner(server);
  await createProduct(owner, { name: 'Cow milk' });
  await createProduct(owner, {
    name: 'Water can',
    packSize: 20,
    pricePaise: 3500,
    returnableType: 'can',
  });
  await uploadFile(owner, '/imports/customers', file).expect(200);
  return loadStoredCustomers(owner);
}

const CLEAN_GRID: Grid = [HEADER, ...ROWS];
const TITLED_GRID: Grid = [['Gokul Dairy, Kothrud, Pune'], ['Customer list'], [], ...CLEAN_GRID];

const GRID_FORMS: [string, Grid][] = [
  ['no irregularity', CLEAN_GRID],
  [
    'Hindi headers',
    [
      'ग्राहक का नाम|फ़ोन नंबर|पता|लैंडमार्क|रूट|सामान|मात्रा|दिन|समय|भाव|शुरू की तारीख|पिछला बकाया|जमानत|बर्तन'.split(
        '|',
      ),
      ...ROWS,
    ],
  ],
  [
    'Marathi headers',
    [
      'नाव|मोबाईल नं.|पत्ता|खूण|मार्ग|माल|प्रमाण|वार|वेळ|दर|सुरुवात|थकबाकी|अनामत|रिकामी भांडी'.split('|'),
      ...ROWS,
    ],
  ],
  [
    'headers in other words and cases',
    [
      'CUSTOMER NAME|Mobile No.|address|LAND_MARK|Line|Item|QTY|frequency|Shift *|Rate Rs.|start-date|Balance (₹)|deposit|Containers'.split(
        '|',
      ),
      ...ROWS,
    ],
  ],
  ['columns in another order', CLEAN_GRID.map((cells) => cells.toReversed())],
  ['a serial number column', CLEAN_GRID.map((cells, index) => [index || 'Sr. No.', ...cells])],
  ['a title above the header', TITLED_GRID],
  ['blank rows', CLEAN_GRID.flatMap((cells) => [[], ['', ' '], cells])],
  [
    'a total row',
    [...CLEAN_GRID, HEADER.map((title) => ({ Name: 'Total', 'Opening due': 124749.5 })[title])],
  ],
  ['a separator line', [...CLEAN_GRID, ['-----']]],
  ['a repeated header', CLEAN_GRID.toSpliced(3, 0, HEADER)],
  ['spaces around values', CLEAN_GRID.map((cells) => cells.map((cell) => ` ${cell}\u00a0`))],
  ['dashes in empty cells', CLEAN_GRID.map((cells) => cells.map((cell) => cell || '-'))],
  ['phones stored as numbers', replaceColumns({ Phone: [9876543210, 919876543210, 9123456780] })],
  [
    'phones with prefixes and spaces',
    replaceColumns({ Phone: ['+91 98765 43210', '098765-43210', '9123456780.0'] }),
  ],
  [
    '₹, Rs and Indian grouping',
    replaceColumns({
      'Own price': ['₹ 58.50', 'Rs.58.5'],
      'Opening due': ['₹1,25,000', '', '-₹250.50'],
      Deposit: ['', '', 'Rs 1,200/-'],
    }),
  ],
  ['Dr and Cr', replaceColumns({ 'Opening due': ['1,25,000.00 Dr', '0', '250.50 Cr'] })],
  [
    'Devanagari digits',
    replaceColumns({
      Phone: ['९८७६५४३२१०'],
      Quantity: ['१.५', '०.५', '२'],
      'Start date': ['०३/११/२०२६'],
      'Opening due': ['१,२५,०००'],
      'Containers held': ['', '', '३'],
    }),
  ],
  ['day-first dates', replaceColumns({ 'Start date': ['03/11/2026', '1-12-26', '3.11.2026'] })],
  [
    'dates with month names',
    replaceColumns({ 'Start date': ['03-Nov-26', '1 डिसेंबर 2026', 'November 3, 2026'] }),
  ],
  [
    'Hindi and Marathi values',
    replaceColumns({
      Pattern: ['रोज', 'एक दिवसाआड', 'सोमवार, गुरुवार'],
      Shift: ['सुबह', 'संध्याकाळी', 'सकाळी'],
    }),
  ],
  ['quantities with units', replaceColumns({ Quantity: ['1½ ltr', '500ml', '40 L'] })],
  [
    'products in another case, or with their pack',
    replaceColumns({ Product: ['COW MILK', 'cow  milk 1 L', 'Water can (20L)'] }),
  ],
];

describe.each([
  ['CSV', buildCsv],
  ['XLSX', buildXlsx],
])('a %s customer file', (_format, buildFile) => {
  it.each(GRID_FORMS)('gives the clean result with %s', async (_form, grid) => {
    expect(await importFile(await buildFile(grid))).toMatchObject(CLEAN_RESULT);
  });
});

describe('a CSV dialect', () => {
  it.each([
    ['semicolons', buildCsv(CLEAN_GRID, { delimiter: ';' })],
    ['tabs', buildCsv(CLEAN_GRID, { delimiter: '\t' })],
    ['semicolons under a title with commas', buildCsv(TITLED_GRID, { delimiter: ';' })],
    ['Windows line endings', buildCsv(CLEAN_GRID, { newline: '\r\n' })],
    ['every cell quoted', buildCsv(CLEAN_GRID, { quotes: true })],
    ['a byte order mark', Buffer.from(`\ufeff${buildCsv(CLEAN_GRID)}`)],
  ])('gives the clean result with %s', async (_form, file) => {
    expect(await importFile(file)).toMatchObject(CLEAN_RESULT);
  });
});

describe('a workbook', () => {
  it('reads date cells, number cells and formula results', async () => {
    const grid = replaceColumns({
      'Start date': [new Date('2026-11-03'), new Date('2026-12-01')],
      'Opening due': [{ formula: '100000+25000', formulaResult: 125000 }, '', -250.50000000000003],
    });

    expect(await importFile(await buildXlsx(grid))).toMatchObject(CLEAN_RESULT);
  });

  it('applies a merged cell to each of its rows', async () => {
    const file = await buildXlsx(
      replaceColumns({ Name: ['Asha Patil', ''], Product: ['Cow milk', ''] }),
      { merges: ['A2:A3', 'F2:F3', 'L2:L3'] },
    );

    expect(await importFile(file)).toMatchObject(CLEAN_RESULT);
  });

  it('finds the list behind a cover sheet', async () => {
    const file = await buildXlsx([['Prepared by our accountant']], {}, [
      { name: 'List', rows: [HEADER, ...ROWS] },
    ]);

    expect(await importFile(file)).toMatchObject(CLEAN_RESULT);
  });
});
