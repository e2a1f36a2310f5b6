import type { Product } from '@domain/product';
import type { SupplierOrder, SupplyLine } from '@domain/supplierOrder';

import type { MessageContext } from '../../i18n/customerMessages';

type TextContext = Pick<MessageContext, 't' | 'formatters'>;

/** Returns "5 crates", or null unless `qty` is a whole number of crates. */
export function formatCrates({ t }: TextContext, qty: number, product: Product): string | null {
  const count = product.packsPerCrate && qty / product.packsPerCrate;
  return count !== null && Number.isInteger(count) ? t('suppliers.crates', { count }) : null;
}

/** Returns texts such as "Cow milk: 5 crates (120 × 500 ml)", without the lines of quantity 0. */
export function describeLines(
  context: TextContext,
  lines: readonly SupplyLine[],
  products: readonly Product[],
): string[] {
  return lines.flatMap(({ productId, qty }) => {
    const product = products.find(({ id }) => id === productId);
    if (!product || qty === 0) return [];
    const packs = context.formatters.formatQuantity(qty, product);
    const crates = formatCrates(context, qty, product);
    return `${product.name}: ${crates ? `${crates} (${packs})` : packs}`;
  });
}

export function buildOrderMessage(
  context: MessageContext,
  { date, lines }: Pick<SupplierOrder, 'date' | 'lines'>,
  products: readonly Product[],
): string {
  const { t, business, formatters } = context;
  const texts = describeLines(context, lines, products).map((text) => `• ${text}`);
  const heading = t(texts.length > 0 ? 'suppliers.order.message' : 'suppliers.order.emptyMessage', {
    date: formatters.formatWeekdayDate(date),
  });
  return [business.name, heading, ...texts].join('\n');
}

/** Returns "L" or "× 500 ml", for a field that counts packs. */
export function formatPackSuffix({ t, formatters }: TextContext, product: Product): string {
  return product.packSize === 1
    ? t(`common.units.${product.unit}`)
    : `× ${formatters.formatPackSize(product)}`;
}
