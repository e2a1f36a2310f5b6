import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components';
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

  return (
    <QueryScreen title={title} query={query}>
      {(data) => <ProductForm title={title} {...data} />}
    </QueryScreen>
  );
}
