import type { ProductColor } from '@domain/product';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors, useTranslate } from '../../hooks';

interface ProductSwatchProps {
  color: ProductColor | null;
  size?: number;
}

/** Renders nothing for a product without a colour. */
export function ProductSwatch({ color, size = 16 }: ProductSwatchProps): ReactElement | null {
  const t = useTranslate();
  const colors = useColors();
  if (color === null) return null;
  return (
    <View
      role="img"
      aria-label={t(`catalogue.colors.${color}`)}
      style={[
        styles.swatch,
        { width: size, height: size, borderRadius: size / 4 },
        { backgroundColor: colors.productColors[color], borderColor: colors.textSecondary },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // The border keeps white and yellow visible on a card.
  swatch: { borderWidth: 1 },
});
