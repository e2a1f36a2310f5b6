import type { Customer } from '@domain/customer';
import { moveStopAfter } from '@domain/stopOrder';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { ActionMenuSheet, Column, SectionTitle, SelectSheet, Typography } from '../../components';
import { theme } from '../../constants/theme';
import { usePermission } from '../../hooks';
import { StopOrderRow } from './StopOrderRow';

/** Only the handle column starts a drag. The rest of the row scrolls the list. */
const DRAG_HIT_SLOP = { left: 0, width: theme.spacing.lg + theme.touchTargetSize };

interface StopOrderListProps {
  stops: Customer[];
  onReorder: (customerIds: string[]) => void;
  onAddAfter: (customerId: string) => void;
  /** Shown above the stops. */
  children: ReactNode;
}

export function StopOrderList({
  stops,
  onReorder,
  onAddAfter,
  children,
}: StopOrderListProps): ReactElement {
  const { t } = useTranslation();
  const canAddCustomer = usePermission('manage_customers');
  const [menuStop, setMenuStop] = useState<Customer | null>(null);
  const [movingStop, setMovingStop] = useState<Customer | null>(null);
  const stopIds = stops.map((stop) => stop.id);
  const stopOptions = stops.map((stop, index) => ({
    value: stop.id,
    label: `${index + 1}. ${stop.name}`,
    description: stop.addressLine,
  }));

  return (
    <>
      <DraggableFlatList
        data={stops}
        keyExtractor={(stop) => stop.id}
        activationDistance={1}
        dragHitSlop={DRAG_HIT_SLOP}
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.container}
        onDragEnd={({ data }) => onReorder(data.map((stop) => stop.id))}
        ListHeaderComponent={
          <Column gap="lg" style={styles.header}>
            {children}
            <Column gap="xs">
              <SectionTitle title={t('routes.stopOrder')} />
              <Typography variant="caption" color="textSecondary">
                {t(stops.length > 0 ? 'routes.stopOrderHint' : 'routes.noStops')}
              </Typography>
            </Column>
          </Column>
        }
        renderItem={({ item, drag, isActive }) => (
          <StopOrderRow
            stop={item}
            sequence={stopIds.indexOf(item.id) + 1}
            isDragging={isActive}
            onDragStart={drag}
            onOpenMenu={() => setMenuStop(item)}
          />
        )}
      />
      {menuStop && (
        <ActionMenuSheet
          title={menuStop.name}
          onClose={() => setMenuStop(null)}
          actions={[
            {
              icon: 'swap-vertical-outline',
              label: t('routes.moveAfter'),
              onPress: () => setMovingStop(menuStop),
            },
            canAddCustomer && {
              icon: 'person-add-outline',
              label: t('routes.addCustomerAfter'),
              onPress: () => onAddAfter(menuStop.id),
            },
          ]}
        />
      )}
      {movingStop && (
        <SelectSheet<string | null>
          title={t('routes.moveAfter')}
          options={[
            { value: null, label: t('routes.startOfRoute') },
            ...stopOptions.filter((option) => option.value !== movingStop.id),
          ]}
          onSelect={(afterCustomerId) =>
            onReorder(moveStopAfter(stopIds, movingStop.id, afterCustomerId))
          }
          onClose={() => setMovingStop(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.xs },
});
