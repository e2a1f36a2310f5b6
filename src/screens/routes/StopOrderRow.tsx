import type { Customer } from '@domain/customer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { CardContainer, Fill, Icon, IconButton, Typography } from '../../components';
import { theme } from '../../constants/theme';

interface StopOrderRowProps {
  stop: Customer;
  sequence: number;
  isDragging: boolean;
  onDragStart: () => void;
  onOpenMenu: () => void;
}

export function StopOrderRow({
  stop,
  sequence,
  isDragging,
  onDragStart,
  onOpenMenu,
}: StopOrderRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CardContainer tone={isDragging ? 'primary' : undefined} style={styles.row}>
      <Pressable
        role="button"
        aria-label={t('routes.dragStop', { name: stop.name })}
        aria-busy={isDragging}
        onPressIn={onDragStart}
        style={styles.handle}
      >
        <Icon name="reorder-three-outline" size={28} />
      </Pressable>
      <Fill style={styles.text}>
        <Typography variant="bodyStrong">{`${sequence}. ${stop.name}`}</Typography>
        {stop.addressLine !== '' && (
          <Typography variant="caption" color="textSecondary" numberOfLines={1}>
            {stop.addressLine}
          </Typography>
        )}
      </Fill>
      <IconButton
        icon="ellipsis-vertical"
        label={t('routes.stopActions', { name: stop.name })}
        onPress={onOpenMenu}
      />
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    marginHorizontal: theme.spacing.lg,
    marginVertical: theme.spacing.xs,
  },
  handle: {
    width: theme.touchTargetSize,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { paddingVertical: theme.spacing.sm },
});
