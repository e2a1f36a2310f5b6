import type { Product } from '@domain/product';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components';

/** Includes the empty string when a product has no category. */
export function listCategories(products: readonly Product[]): string[] {
  return [...new Set(products.map((product) => product.category))].sort();
}

export function filterByCategory(products: readonly Product[], category: string | null): Product[] {
  return products.filter((product) => category === null || product.category === category);
}

interface CategoryFilterProps {
  products: readonly Product[];
  /** Null selects every category. */
  category: string | null;
  onChange: (category: string | null) => void;
}

export function CategoryFilter({
  products,
  category,
  onChange,
}: CategoryFilterProps): ReactElement | null {
  const { t } = useTranslation();
  const categories = listCategories(products);
  if (categories.length < 2 && category === null) return null;
  return (
    <ChipGroup<string | null>
      isScrollable
      label={t('catalogue.category')}
      options={[
        { value: null, label: t('common.all') },
        ...categories.map((value) => ({ value, label: value || t('catalogue.noCategory') })),
      ]}
      value={category}
      onChange={onChange}
    />
  );
}
