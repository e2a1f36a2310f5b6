import type { Language } from './enums.ts';

export const MAX_IMPORT_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 20_000;

export const XLSX_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const IMPORT_KINDS = ['customers', 'products'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export type Translations = Record<Language, string>;

/** The title of each field in templates, exports and the app's column mapping, in display order. */
export const IMPORT_FIELD_TITLES = {
  name: { en: 'Name', hi: 'नाम', mr: 'नाव' },
  phone: { en: 'Phone', hi: 'मोबाइल', mr: 'मोबाईल' },
  address: { en: 'Address', hi: 'पता', mr: 'पत्ता' },
  landmark: { en: 'Landmark', hi: 'लैंडमार्क', mr: 'जवळची खूण' },
  route: { en: 'Route', hi: 'लाइन', mr: 'लाइन' },
  product: { en: 'Product', hi: 'सामान', mr: 'माल' },
  quantity: { en: 'Quantity', hi: 'मात्रा', mr: 'प्रमाण' },
  pattern: { en: 'Pattern', hi: 'किन दिनों', mr: 'कोणत्या दिवशी' },
  shift: { en: 'Shift', hi: 'समय', mr: 'वेळ' },
  ownPrice: { en: 'Own price', hi: 'ग्राहक का भाव', mr: 'ग्राहकाचा दर' },
  startDate: { en: 'Start date', hi: 'शुरू की तारीख', mr: 'सुरुवातीची तारीख' },
  openingDue: { en: 'Opening due', hi: 'पिछला बाकी', mr: 'मागील बाकी' },
  deposit: { en: 'Deposit', hi: 'डिपॉज़िट', mr: 'डिपॉझिट' },
  containers: { en: 'Containers held', hi: 'खाली बर्तन', mr: 'रिकामी भांडी' },
  bottles: { en: 'Bottles held', hi: 'बोतलें', mr: 'बाटल्या' },
  cans: { en: 'Cans held', hi: 'कैन', mr: 'कॅन' },
  crates: { en: 'Crates held', hi: 'क्रेट', mr: 'क्रेट' },
  advance: { en: 'Advance', hi: 'एडवांस', mr: 'आगाऊ जमा' },
  building: { en: 'Building', hi: 'बिल्डिंग', mr: 'इमारत' },
  wing: { en: 'Wing', hi: 'विंग', mr: 'विंग' },
  flat: { en: 'Flat', hi: 'फ़्लैट', mr: 'फ्लॅट' },
  deliveryInstruction: { en: 'Delivery instruction', hi: 'डिलीवरी की सूचना', mr: 'डिलिव्हरीची सूचना' },
  endDate: { en: 'End date', hi: 'आखिरी तारीख', mr: 'शेवटची तारीख' },
  pauses: { en: 'Pauses', hi: 'छुट्टी', mr: 'सुट्टी' },
  quantityChanges: { en: 'Quantity changes', hi: 'मात्रा में बदलाव', mr: 'प्रमाणातील बदल' },
  ownPriceChanges: {
    en: 'Own price changes',
    hi: 'ग्राहक के भाव में बदलाव',
    mr: 'ग्राहकाच्या दरातील बदल',
  },
  notes: { en: 'Notes', hi: 'नोट', mr: 'टीप' },
  language: { en: 'Bill language', hi: 'बिल की भाषा', mr: 'बिलाची भाषा' },
  gstin: { en: 'GSTIN', hi: 'GSTIN', mr: 'GSTIN' },
  monthlyCharge: {
    en: 'Monthly delivery charge',
    hi: 'मासिक डिलीवरी चार्ज',
    mr: 'मासिक डिलिव्हरी चार्ज',
  },
  billingCycle: { en: 'Billing cycle', hi: 'बिल कब बने', mr: 'बिल कधी करायचे' },
  active: { en: 'Active', hi: 'चालू', mr: 'चालू' },
  customerCode: { en: 'Customer code', hi: 'ग्राहक कोड', mr: 'ग्राहक कोड' },
  category: { en: 'Category', hi: 'श्रेणी', mr: 'प्रकार' },
  packSize: { en: 'Pack size', hi: 'पैक साइज़', mr: 'पॅक साइज' },
  unit: { en: 'Unit', hi: 'इकाई', mr: 'एकक' },
  listPrice: { en: 'List price', hi: 'आम भाव', mr: 'नेहमीचा दर' },
  listPriceChanges: { en: 'List price changes', hi: 'आम भाव में बदलाव', mr: 'नेहमीच्या दरातील बदल' },
  containerType: { en: 'Container type', hi: 'बर्तन का प्रकार', mr: 'भांड्याचा प्रकार' },
  quantityStep: { en: 'Quantity step', hi: 'सबसे छोटी मात्रा', mr: 'सर्वात लहान प्रमाण' },
  tracksStock: { en: 'Track stock', hi: 'स्टॉक गिनें', mr: 'स्टॉक मोजा' },
  hsnCode: { en: 'HSN code', hi: 'HSN कोड', mr: 'HSN कोड' },
  gstRate: { en: 'GST rate (%)', hi: 'GST दर (%)', mr: 'GST दर (%)' },
  monthlyPrice: { en: 'Monthly rate', hi: 'मासिक भाव', mr: 'मासिक दर' },
} satisfies Record<string, Translations>;

export type ImportField = keyof typeof IMPORT_FIELD_TITLES;

/** A customer file may also describe its products, so it accepts every field. */
export const IMPORT_FIELDS: Record<ImportKind, readonly ImportField[]> = {
  customers: Object.keys(IMPORT_FIELD_TITLES) as ImportField[],
  products: [
    'product',
    'category',
    'packSize',
    'unit',
    'listPrice',
    'containerType',
    'quantityStep',
    'tracksStock',
    'hsnCode',
    'gstRate',
    'monthlyPrice',
  ],
};

/** Each quantity column is a subscription. The columns of the other fields are joined. */
export const MULTI_COLUMN_FIELDS: readonly ImportField[] = [
  'quantity',
  'phone',
  'address',
  'building',
  'flat',
  'notes',
];

/** Returns the spreadsheet name of a zero-based column: A, B, ... Z, AA. */
export function getColumnName(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : getColumnName(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
}
