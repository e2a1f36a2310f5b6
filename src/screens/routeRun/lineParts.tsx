import { formatNumber } from '@domain/quantities';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusTag, Typography } from '../../components';
import { theme } from '../../constants/theme';
import { useFormatters } from '../../hooks';
import type { ProductSummary } from '../../hooks/queries/rounds';
import type { RoundStop } from '../../services/roundStops';
import type { StopChange } from '../../services/stopChanges';
import { ProductSwatch } from '../shared/ProductSwatch';

/** Returns "3 → " to put before a quantity that has changed, and "" before one that has not. */
export function formatPreviousQuantity(change: StopChange | undefined): string {
  return change && change.previousQty !== change.quantity
    ? `${formatNumber(change.previousQty)} → `
    : '';
}

type ChangeTagName = 'new' | 'resumed' | 'order';

export function getChangeTag(change: StopChange | undefined): ChangeTagName | null {
  const kind = change?.kind;
  return kind === 'new' || kind === 'resumed' || kind === 'order' ? kind : null;
}

/** Wraps like the words of a paragraph, with no gap between its lines. */
export function InlineList({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.inline, styles.list]}>{children}</View>;
}

function ChangeTag({ name }: { name: ChangeTagName }): ReactElement {
  const { t } = useTranslation();
  return <StatusTag label={t(`routeRun.changes.${name}`)} tone="info" />;
}

interface ProductQuantityProps {
  product: ProductSummary;
  quantity: number;
  change?: StopChange;
  isLarge?: boolean;
}

export function ProductQuantity({
  product,
  quantity,
  change,
  isLarge = false,
}: ProductQuantityProps): ReactElement {
  const { formatQuantity } = useFormatters();
  const prefix = formatPreviousQuantity(change);
  const tag = getChangeTag(change);
  return (
    <View style={styles.inline}>
      <ProductSwatch color={product.color} />
      <Typography
        aria-live={isLarge ? 'polite' : undefined}
        variant={isLarge ? 'heading' : 'bodyStrong'}
        color={prefix ? 'warning' : 'text'}
      >
        {prefix + formatQuantity(quantity, product)}
      </Typography>
      <Typography variant={isLarge ? 'subheading' : 'caption'} style={styles.name}>
        {product.name}
      </Typography>
      {tag && <ChangeTag name={tag} />}
    </View>
  );
}

function OmittedProductTag({ product }: { product: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusTag label={t('routeRun.omittedProduct', { product })} tone="danger" icon="ban-outline" />
  );
}

/** Names the products that `stop` usually gets, and does not get on its date. */
export function OmittedProducts({ stop }: { stop: RoundStop }): ReactNode {
  const names = stop.changes.filter(({ lineId }) => !lineId).map(({ product }) => product.name);
  return [...new Set(names)].map((product) => (
    <OmittedProductTag key={product} product={product} />
  ));
}

const styles = StyleSheet.create({
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: theme.spacing.xs,
  },
  list: { columnGap: theme.spacing.sm },
  name: { flexShrink: 1 },
});
