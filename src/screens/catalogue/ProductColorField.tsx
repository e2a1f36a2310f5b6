import { PRODUCT_COLORS } from '@domain/product';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChoiceChip, FieldFrame, Row, ScalePressable, useFormField } from '../../components';
import { theme } from '../../constants/theme';
import { useColors } from '../../hooks';
import { ProductSwatch } from '../shared/ProductSwatch';
import type { ProductFormValues } from './ProductOptionFields';

export function ProductColorField({
  control,
}: {
  control: Control<ProductFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { value, onChange } = useFormField({ control, name: 'color' });
  return (
    <FieldFrame label={t('catalogue.color')} hint={t('catalogue.colorHint')}>
      <Row wrap gap="xs" role="radiogroup" aria-label={t('catalogue.color')}>
        <ChoiceChip
          label={t('catalogue.noColor')}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
        {PRODUCT_COLORS.map((color) => (
          <ScalePressable
            key={color}
            role="radio"
            aria-label={t(`catalogue.colors.${color}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.option, { borderColor: color === value ? colors.primary : colors.page }]}
          >
            <ProductSwatch color={color} size={32} />
          </ScalePressable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: {
    width: theme.touchTargetSize,
    height: theme.touchTargetSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.lg,
    borderWidth: 3,
  },
});
