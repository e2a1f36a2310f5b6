import type { Language } from '../../domain/enums.ts';
import { formatPackQuantity } from '../../domain/quantities.ts';
import type { Product } from '../../domain/rows.ts';
import type { PushText } from '../../jobs/push.ts';
import { LABELS } from '../invoiceDocuments/pdf/labels.ts';

const TEMPLATES: Record<Language, (name: string, balance: string) => PushText> = {
  en: (name, balance) => ({ title: `Low stock: ${name}`, body: `Stock left: ${balance}` }),
  hi: (name, balance) => ({ title: `स्टॉक कम है: ${name}`, body: `बचा हुआ स्टॉक: ${balance}` }),
  mr: (name, balance) => ({ title: `स्टॉक कमी आहे: ${name}`, body: `शिल्लक स्टॉक: ${balance}` }),
};

export function formatLowStockPush(product: Product, language: Language): PushText {
  const { units } = LABELS[language];
  const balance = formatPackQuantity(product.stockBalance, product, (unit) => units[unit]);
  return TEMPLATES[language](product.name, balance);
}
