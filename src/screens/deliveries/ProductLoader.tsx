import type { Product } from '@domain/product';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, QueryFallback } from '../../components';
import { useProducts } from '../../hooks/queries/catalogue';

interface ProductLoaderProps {
  onClose: () => void;
  children: (products: Product[]) => ReactNode;
}

/** Delays a sheet until the products are read, because its form's default values need them. */
export function ProductLoader({ onClose, children }: ProductLoaderProps): ReactNode {
  const { t } = useTranslation();
  const query = useProducts();
  if (query.data) return children(query.data);
  if (!query.error) return null;
  return (
    <BottomSheet title={t('common.product')} onClose={onClose}>
      <QueryFallback query={query} />
    </BottomSheet>
  );
}
