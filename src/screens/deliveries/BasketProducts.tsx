import { formatRupees } from '@domain/money';
import type { Product } from '@domain/product';
import { addQuantities, formatNumber, MAX_LINE_QUANTITY } from '@domain/quantities';
import { useState, type ReactElement } from 'react';
import { useController, useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
  Fill,
  FormAmountField,
  FormDecimalField,
  Icon,
  IconButton,
  ListRow,
  Row,
  SearchField,
  Typography,
} from '../../components';
import { Button } from '../../components/basics/Button';
import { theme } from '../../constants/theme';
import { useColors, useFormatters, usePermission, useSearchFilter } from '../../hooks';
import type { BasketValues } from './basketForm';

/** The rest of a longer catalogue is reached by searching. */
const MAX_OFFERED_COUNT = 12;

interface BasketProductsProps {
  control: Control<BasketValues>;
  /** In display order. */
  products: readonly Product[];
  getPricePaise: (productId: string) => number | null;
}

function getSearchTexts({ name, category }: Product): string[] {
  return [name, category];
}

/** A product opens where it is listed, so that the order of the rows never changes. */
export function BasketProducts({
  control,
  products,
  getPricePaise,
}: BasketProductsProps): ReactElement {
  const { t } = useTranslation();
  const { formatPackSize } = useFormatters();
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const [searchText, setSearchText] = useState('');
  const matches = useSearchFilter(products, searchText, getSearchTexts).filter(
    ({ active }) => active,
  );
  const offeredProducts = matches.slice(0, MAX_OFFERED_COUNT);
  const hasMore = matches.length > MAX_OFFERED_COUNT;

  function renderProduct(product: Product): ReactElement | null {
    const { id: productId, name } = product;
    const index = fields.findIndex((field) => field.productId === productId);
    const field = fields[index];
    if (!field && !offeredProducts.includes(product)) return null;
    const pricePaise = getPricePaise(productId);
    const packSize = formatPackSize(product);
    const subtitle = pricePaise === null ? packSize : `${packSize} · ${formatRupees(pricePaise)}`;
    if (field) {
      const itemProps = { control, index, product, subtitle, pricePaise };
      return <SelectedProduct key={field.id} {...itemProps} onRemove={() => remove(index)} />;
    }
    return (
      <ListRow
        key={productId}
        aria-label={t('deliveries.basket.add', { name: `${name}, ${subtitle}` })}
        title={name}
        subtitle={subtitle}
        trailing={<Icon name="add-circle-outline" color="primary" size={28} />}
        onPress={() =>
          append({ productId, quantity: 1, salePricePaise: null }, { shouldFocus: false })
        }
        style={styles.offer}
      />
    );
  }

  return (
    <Column gap="sm">
      {(hasMore || searchText !== '') && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('deliveries.basket.search')}
        />
      )}
      {products.map(renderProduct)}
      {matches.length === 0 && (
        <Typography color="textSecondary">{t('deliveries.basket.noProducts')}</Typography>
      )}
      {hasMore && (
        <Typography color="textSecondary">{t('deliveries.basket.moreProducts')}</Typography>
      )}
    </Column>
  );
}

interface SelectedProductProps {
  control: Control<BasketValues>;
  index: number;
  product: Product;
  subtitle: string;
  pricePaise: number | null;
  onRemove: () => void;
}

/** Keeps the height of an unselected row, so that the next product does not move under a tap. */
function SelectedProduct({
  control,
  index,
  product,
  subtitle,
  pricePaise,
  onRemove,
}: SelectedProductProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const canSetRate = usePermission('manage_catalogue');
  const [isTyping, setIsTyping] = useState(false);
  const { field } = useController({ control, name: `items.${index}.quantity` });
  const { name, quantityStep } = product;
  const quantity = field.value || 0;

  function stepQuantity(difference: number): void {
    const steppedQuantity = Math.min(addQuantities(quantity, difference), MAX_LINE_QUANTITY);
    if (steppedQuantity > 0) field.onChange(steppedQuantity);
    else onRemove();
  }

  return (
    <Column
      gap="xs"
      role="group"
      aria-label={name}
      style={[styles.item, { borderColor: colors.primary }]}
    >
      <Row gap="xs">
        <Fill>
          <ListRow title={name} subtitle={subtitle} />
        </Fill>
        <IconButton
          icon="remove"
          variant="tinted"
          label={t('common.decrease', { label: t('common.quantity') })}
          onPress={() => stepQuantity(-quantityStep)}
        />
        <Button
          label={formatNumber(quantity)}
          aria-label={t(
            canSetRate ? 'deliveries.basket.typeQuantityOrRate' : 'deliveries.basket.typeQuantity',
            { quantity },
          )}
          variant="outline"
          size="compact"
          onPress={() => setIsTyping(true)}
          style={styles.quantity}
        />
        <IconButton
          icon="add"
          variant="tinted"
          label={t('common.increase', { label: t('common.quantity') })}
          onPress={() => stepQuantity(quantityStep)}
        />
      </Row>
      {isTyping && (
        <Row align="flex-start" style={styles.fields}>
          <Fill>
            <FormDecimalField
              autoFocus
              control={control}
              name={`items.${index}.quantity`}
              label={t('common.quantity')}
            />
          </Fill>
          {canSetRate && (
            <Fill>
              <FormAmountField
                control={control}
                name={`items.${index}.salePricePaise`}
                label={t('deliveries.basket.rate')}
                placeholder={pricePaise === null ? undefined : formatNumber(pricePaise / 100)}
              />
            </Fill>
          )}
        </Row>
      )}
    </Column>
  );
}

const ITEM_BORDER_WIDTH = 3;

const styles = StyleSheet.create({
  offer: { paddingHorizontal: theme.spacing.sm + ITEM_BORDER_WIDTH },
  item: { borderLeftWidth: ITEM_BORDER_WIDTH, paddingLeft: theme.spacing.sm },
  quantity: { minWidth: theme.touchTargetSize, paddingHorizontal: theme.spacing.sm },
  fields: { paddingBottom: theme.spacing.sm },
});
