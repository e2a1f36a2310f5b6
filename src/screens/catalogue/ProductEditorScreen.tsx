import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, ScreenLayout } from '../../components';
import { getProductEditorData } from '../../db/queries/catalogue';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../navigation/params';
import { ProductForm } from './ProductForm';

export function ProductEditorScreen({ route }: StackScreenProps<'ProductEditor'>): ReactElement {
  const { t } = useTranslation();
  const productId = route.params?.productId;
  const query = useLocalQuery(['productEditor', productId], (reader) =>
    getProductEditorData(reader, productId),
  );
  const title = t(productId ? 'catalogue.editProduct' : 'catalogue.addProduct');

  // The form reads its defaults once, so it must not start from a cached result.
  if (query.data && query.isFetchedAfterMount) return <ProductForm title={title} {...query.data} />;
  return (
    <ScreenLayout title={title}>
      <QueryFallback query={query} />
    </ScreenLayout>
  );
}
