import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardContainer, Fill, Row, Typography } from '../../components';
import { useFormatters } from '../../hooks';
import type { CategoryTotals } from './pickListTotals';

export function CategoryCard({ category, totals }: CategoryTotals): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  return (
    <CardContainer title={category || undefined}>
      {totals.map(({ product, quantity, pendingQuantity }) => (
        <Row key={product.id} accessible>
          <Fill>
            <Typography variant="bodyStrong">{product.name}</Typography>
            {pendingQuantity !== quantity && (
              <Typography variant="caption" color="textSecondary">
                {t('pickList.leftToDeliver', {
                  quantity: formatQuantity(pendingQuantity, product),
                })}
              </Typography>
            )}
          </Fill>
          <Typography variant="heading" color="primary">
            {formatQuantity(quantity, product)}
          </Typography>
        </Row>
      ))}
    </CardContainer>
  );
}
