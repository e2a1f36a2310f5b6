import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextStyle } from 'react-native';

import type { TypographyVariant } from '../../constants/theme';
import { Typography } from '../basics/Typography';

interface BalanceTextProps {
  /** Positive when the customer owes money, negative for an advance. */
  balancePaise: number;
  variant?: TypographyVariant;
  align?: TextStyle['textAlign'];
}

export function BalanceText({
  balancePaise,
  variant = 'subheading',
  align = 'right',
}: BalanceTextProps): ReactElement {
  const { t } = useTranslation();
  if (balancePaise === 0) {
    return (
      <Typography variant="caption" color="textSecondary" align={align}>
        {t('common.noDues')}
      </Typography>
    );
  }
  const isDue = balancePaise > 0;
  return (
    <View>
      <Typography variant={variant} color={isDue ? 'danger' : 'success'} align={align}>
        {formatRupees(Math.abs(balancePaise))}
      </Typography>
      <Typography variant="caption" color="textSecondary" align={align}>
        {t(isDue ? 'common.due' : 'common.advance')}
      </Typography>
    </View>
  );
}
