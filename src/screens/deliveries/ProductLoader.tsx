import type { Product } from '@domain/rows';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, QueryFallback } from '../../components';
import { listProducts } from '../../db/queries/masterData';
import { useLocalQuery } from '../../hooks/useLocalQuery';

interface ProductLoaderProps {
  onClose: () => void;
  children: (products: Product[]) => ReactNode;
}

/** Delays a sheet until the products are read, because its form's default values need them. */
export function ProductLoader({ onClose, children }: ProductLoaderProps): ReactNode {
  const { t } = useTranslation();
  const query = useLocalQuery(['products'], listProducts);
  if (query.data) return children(query.data);
  if (!query.error) return null;
  return (
    <BottomSheet title={t('common.product')} onClose={onClose}>
      <QueryFallback query={query} />
    </BottomSheet>
  );
}
