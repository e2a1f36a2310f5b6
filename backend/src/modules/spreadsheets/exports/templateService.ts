import { buffer } from 'node:stream/consumers';
import type { Language } from '../../../domain/enums.ts';
import {
  IMPORT_FIELDS,
  type ImportField,
  type ImportKind,
  XLSX_CONTENT_TYPE,
} from '../../../domain/importFields.ts';
import type { FileResult } from '../../../http/defineEndpoint.ts';
import { defineImportColumns, IMPORT_SHEET_TITLES, type ImportableRow } from './importColumns.ts';
import { streamWorkbook } from './workbookWriter.ts';
import { formatPriceCell } from '../imports/cells/amounts.ts';
import { formatRecurrenceCell } from '../imports/cells/schedules.ts';
import {
  BOOLEAN_WORDS,
  CONTAINER_WORDS,
  PATTERN_WORDS,
  SHIFT_WORDS,
  UNIT_WORDS,
} from '../imports/cells/vocabulary.ts';

const TEMPLATE_FIELDS: Record<ImportKind, readonly ImportField[]> = {
  customers: IMPORT_FIELDS.customers.slice(0, IMPORT_FIELDS.customers.indexOf('containers') + 1),
  products: IMPORT_FIELDS.products,
};

const EXAMPLE_TEXTS = {
  en: {
    firstName: 'Example: Asha Patil',
    secondName: 'Example: Ravi Joshi',
    street: 'Shanti Society',
    route: 'Route 1',
    milk: 'Cow milk',
    water: 'Water can',
    newspaper: 'Newspaper',
  },
  hi: {
    firstName: 'उदाहरण: आशा पाटिल',
    secondName: 'उदाहरण: रवि जोशी',
    street: 'शांति सोसायटी',
    route: 'लाइन 1',
    milk: 'गाय का दूध',
    water: 'पानी का कैन',
    newspaper: 'अखबार',
  },
  mr: {
    firstName: 'उदाहरण: आशा पाटील',
    secondName: 'उदाहरण: रवी जोशी',
    street: 'शांती सोसायटी',
    route: 'लाइन 1',
    milk: 'गायीचे दूध',
    water: 'पाण्याचा कॅन',
    newspaper: 'वर्तमानपत्र',
  },
};

/** The first customer has two rows, to show that each row is one subscription. */
function buildCustomerExamples(language: Language, today: string): ImportableRow[] {
  const { firstName, secondName, street, route, milk, water } = EXAMPLE_TEXTS[language];
  const morning = { route, startDate: today, shift: SHIFT_WORDS.format('morning', language) };
  const evening = { ...morning, shift: SHIFT_WORDS.format('evening', language) };
  const first = { name: firstName, address: `A-12, ${street}`, product: milk };
  const second = { name: secondName, address: `B-4, ${street}`, product: water };
  const weekdays = formatRecurrenceCell({ pattern: 'weekdays', weekdays: [1, 3, 5] }, language);
  return [
    {
      ...first,
      ...morning,
      quantity: 1,
      pattern: PATTERN_WORDS.format('daily', language),
      openingDue: 150_000,
    },
    { ...first, ...evening, quantity: 0.5, pattern: PATTERN_WORDS.format('alternate', language) },
    {
      ...second,
      ...morning,
      quantity: 2,
      pattern: weekdays,
      ownPrice: 30,
      deposit: 30_000,
      containers: 2,
    },
  ];
}

function buildProductExamples(language: Language): ImportableRow[] {
  const { milk, water, newspaper } = EXAMPLE_TEXTS[language];
  const litre = UNIT_WORDS.format('L', language);
  const sundayPrice = { pricePaise: 500, weekdayPricesPaise: [700, 500, 500, 500, 500, 500, 500] };
  return [
    { product: milk, packSize: 1, unit: litre, listPrice: 60, quantityStep: 0.25 },
    {
      product: water,
      packSize: 20,
      unit: litre,
      listPrice: 35,
      containerType: CONTAINER_WORDS.format('can', language),
    },
    {
      product: newspaper,
      packSize: 1,
      unit: UNIT_WORDS.format('piece', language),
      listPrice: formatPriceCell(sundayPrice, language),
      tracksStock: BOOLEAN_WORDS.format(false, language),
    },
  ];
}

export async function createTemplate(
  kind: ImportKind,
  language: Language,
  today: string,
): Promise<FileResult> {
  const rows =
    kind === 'customers' ? buildCustomerExamples(language, today) : buildProductExamples(language);
  const columns = defineImportColumns(TEMPLATE_FIELDS[kind]);
  const sheet = { title: IMPORT_SHEET_TITLES[kind], columns, rows };
  const content = await buffer(streamWorkbook(sheet, language));
  return { contentType: XLSX_CONTENT_TYPE, fileName: `${kind}-template.xlsx`, content };
}
