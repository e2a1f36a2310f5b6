import type { Product } from './rows.ts';

export function isLowStock(
  product: Pick<Product, 'active' | 'tracksStock' | 'stockBalance' | 'lowStockThreshold'>,
): boolean {
  return product.active && product.tracksStock && product.stockBalance <= product.lowStockThreshold;
}
