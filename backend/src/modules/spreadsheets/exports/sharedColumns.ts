import { IMPORT_FIELD_TITLES } from '../../../domain/importFields.ts';
import type { CustomerContact } from './repository.ts';
import type { SheetColumn } from './workbookWriter.ts';

export const SHARED_TITLES = {
  customer: { en: 'Customer', hi: 'ग्राहक', mr: 'ग्राहक' },
  amount: { en: 'Amount', hi: 'रकम', mr: 'रक्कम' },
  status: { en: 'Status', hi: 'स्थिति', mr: 'स्थिती' },
  invoiceNumber: { en: 'Bill number', hi: 'बिल नंबर', mr: 'बिल क्रमांक' },
  cancelledAmount: { en: 'Cancelled amount', hi: 'रद्द रकम', mr: 'रद्द रक्कम' },
  cancellationReason: { en: 'Reason for cancelling', hi: 'रद्द करने का कारण', mr: 'रद्द करण्याचे कारण' },
};

export const DATE_COLUMN: SheetColumn<{ date: string }> = {
  title: { en: 'Date', hi: 'तारीख', mr: 'तारीख' },
  format: 'date',
  getValue: (row) => row.date,
};

export const CONTACT_COLUMNS: SheetColumn<CustomerContact>[] = [
  { title: SHARED_TITLES.customer, format: 'longText', getValue: (row) => row.customerName },
  { title: IMPORT_FIELD_TITLES.phone, format: 'text', getValue: (row) => row.phone },
  { title: IMPORT_FIELD_TITLES.address, format: 'longText', getValue: (row) => row.addressLine },
];
