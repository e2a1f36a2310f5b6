import { CONTAINER_TYPES } from '@domain/enums';
import { getHeldCount } from '@domain/returnableTxn';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Fill, IconButton, Row, Typography } from '../../components';
import { theme } from '../../constants/theme';
import { useColors, useFormatters } from '../../hooks';
import type { Stop } from '../../services/stops';
import { formatAddress } from '../shared/displayText';

interface StopHeadingProps {
  stop: Stop;
  onOpenMenu: () => void;
}

export function StopHeading({
  stop: { customer, stopNumber },
  onOpenMenu,
}: StopHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { formatContainerCounts } = useFormatters();
  const backgroundColor = useColors().tones.primary.background;
  const address = formatAddress(customer);
  const heldCounts = CONTAINER_TYPES.map((type) => getHeldCount(customer, type));

  return (
    <Row align="flex-start">
      <View style={[styles.sequence, { backgroundColor }]}>
        <Typography variant="bodyStrong" color="primary">
          {stopNumber ?? '–'}
        </Typography>
      </View>
      <Fill>
        <Typography variant="subheading">{customer.name}</Typography>
        {address !== '' && (
          <Typography variant="caption" color="textSecondary">
            {address}
          </Typography>
        )}
        {heldCounts.some((count) => count !== 0) && (
          <Typography
            variant="label"
            color={heldCounts.some((count) => count < 0) ? 'danger' : 'info'}
          >
            {t('routeRun.held', { containers: formatContainerCounts(customer) })}
          </Typography>
        )}
      </Fill>
      <IconButton
        icon="ellipsis-vertical"
        label={t('common.moreActions')}
        color="textSecondary"
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  sequence: {
    minWidth: theme.spacing.xxl,
    minHeight: theme.spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.xs,
    borderRadius: theme.radii.md,
  },
  menuButton: { marginTop: -theme.spacing.sm, marginRight: -theme.spacing.md },
});
