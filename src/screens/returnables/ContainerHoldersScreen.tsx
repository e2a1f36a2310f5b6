import { sumBy } from '@domain/collections';
import { countDaysBetween } from '@domain/dates';
import type { HeldCounts } from '@domain/returnableTxn';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  CardContainer,
  EmptyListMessage,
  ListRow,
  ListScreen,
  Row,
  StatusTag,
  Typography,
} from '../../components';
import { theme } from '../../constants/theme';
import { useFormatters, useSyncNow, useToday } from '../../hooks';
import {
  useContainerHolders,
  useLocalContainerHolders,
  type ContainerHolder,
} from '../../hooks/queries/returnables';
import { formatAddress } from '../shared/displayText';

const LONG_IDLE_DAY_COUNT = 7;

function sumHeldCounts(holders: readonly HeldCounts[]): HeldCounts {
  return {
    bottleCount: sumBy(holders, (holder) => holder.bottleCount),
    canCount: sumBy(holders, (holder) => holder.canCount),
    crateCount: sumBy(holders, (holder) => holder.crateCount),
  };
}

/** Opens the list. Renders nothing while no customer holds a container. */
export function ContainerHoldersCard(): ReactElement | null {
  const { t } = useTranslation();
  const { formatContainerCounts } = useFormatters();
  const navigation = useNavigation();
  const { data: holders = [] } = useLocalContainerHolders();
  if (holders.length === 0) return null;
  return (
    <CardContainer>
      <ListRow
        icon="water-outline"
        tone="info"
        title={t('returnables.holders.title')}
        subtitle={formatContainerCounts(sumHeldCounts(holders))}
        onPress={() => navigation.navigate('ContainerHolders')}
      />
    </CardContainer>
  );
}

function IdleTag({ lastDate }: Pick<ContainerHolder, 'lastDate'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  if (lastDate === null)
    return <StatusTag tone="warning" label={t('returnables.holders.idleOverWeek')} />;
  const count = countDaysBetween(lastDate, today);
  return (
    <StatusTag
      tone={count > LONG_IDLE_DAY_COUNT ? 'warning' : 'success'}
      label={count > 0 ? t('returnables.holders.idleDays', { count }) : t('common.today')}
    />
  );
}

function HolderCard({ holder }: { holder: ContainerHolder }): ReactElement {
  const { formatContainerCounts } = useFormatters();
  const navigation = useNavigation();
  return (
    <CardContainer
      style={styles.card}
      onPress={() =>
        navigation.navigate('CustomerDetail', { customerId: holder.id, tab: 'returnables' })
      }
    >
      <ListRow title={holder.name} subtitle={formatAddress(holder)} />
      <Row wrap justify="space-between">
        <Typography variant="subheading">{formatContainerCounts(holder)}</Typography>
        <IdleTag lastDate={holder.lastDate} />
      </Row>
    </CardContainer>
  );
}

export function ContainerHoldersScreen(): ReactElement {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const { query, holders } = useContainerHolders();
  return (
    <ListScreen
      title={t('returnables.holders.title')}
      subtitle={t('returnables.holders.subtitle')}
      query={query}
      data={holders}
      renderItem={({ item }) => <HolderCard holder={item} />}
      empty={
        <EmptyListMessage
          icon="water-outline"
          title={t('returnables.holders.empty')}
          message={t('returnables.emptyMessage')}
        />
      }
      onRefresh={syncNow}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: theme.spacing.sm },
});
