import type { Product } from '@domain/rows';

/** Includes the empty string when a product has no category. */
export function listCategories(products: readonly Product[]): string[] {
  return [...new Set(products.map((product) => product.category))].sort();
}

export function filterByCategory(products: readonly Product[], category: string | null): Product[] {
  return products.filter((product) => category === null || product.category === category);
}
