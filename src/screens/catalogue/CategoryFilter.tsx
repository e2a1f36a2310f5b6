import type { Product } from '@domain/rows';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components';
import { listCategories } from './categories';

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
