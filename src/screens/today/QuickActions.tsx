import { addDays } from '@domain/dates';
import { hasPermission } from '@domain/permissions';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Icon,
  Row,
  ScalePressable,
  Typography,
  type IconName,
  type LabeledAction,
} from '../../components';
import { theme } from '../../constants/theme';
import { useColors, useMember, useToday } from '../../hooks';
import { useChangedDaysPrefetch } from '../../hooks/queries/customerDays';

/** Beyond this scale, a word no longer fits in a third of a 360 dp screen. */
const MAX_FONT_SCALE = 1.5;

interface ActionTileProps extends LabeledAction {
  icon: IconName;
  onPressIn?: () => void;
}

function ActionTile({ icon, label, ...handlers }: ActionTileProps): ReactElement {
  const backgroundColor = useColors().tones.primary.background;
  return (
    <ScalePressable {...handlers} style={[styles.tile, { backgroundColor }]}>
      <Icon name={icon} color="primary" />
      <Typography
        variant="label"
        color="primary"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Typography>
    </ScalePressable>
  );
}

export function QuickActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const tomorrow = addDays(useToday(), 1);
  const prefetchChanges = useChangedDaysPrefetch();
  // A pause needs the first flag, and a one-day quantity the second.
  const canChangeDay =
    hasPermission(member, 'manage_subscriptions') && hasPermission(member, 'mark_deliveries');

  return (
    <Row align="stretch">
      {canChangeDay ? (
        <ActionTile
          icon="moon-outline"
          label={t('today.openTomorrow')}
          onPressIn={() => prefetchChanges(tomorrow)}
          onPress={() => navigation.navigate('Tomorrow')}
        />
      ) : (
        <ActionTile
          icon="clipboard-outline"
          label={t('today.tomorrowPickList')}
          onPress={() => navigation.navigate('PickList', { date: tomorrow })}
        />
      )}
      {hasPermission(member, 'manage_payments') && (
        <ActionTile
          icon="cash-outline"
          label={t('today.recordPayment')}
          onPress={() => navigation.navigate('PaymentEditor')}
        />
      )}
      {hasPermission(member, 'manage_customers') && (
        <ActionTile
          icon="person-add-outline"
          label={t('today.setup.customer.title')}
          onPress={() => navigation.navigate('CustomerEditor')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingTop: theme.spacing.sm,
    paddingBottom: theme.spacing.xs,
    paddingHorizontal: theme.spacing.xs,
    borderRadius: theme.radii.md,
  },
});
