import { groupBy } from '@domain/collections';
import { getPlannedQuantity } from '@domain/marks';
import { sumQuantities } from '@domain/quantities';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Button, Fill, Icon, Row, ScalePressable, Typography, useToast } from '../../components';
import { theme } from '../../constants/theme';
import { useMember, useToday, useTranslate } from '../../hooks';
import { countRoundStops, type RoundStop } from '../../services/roundStops';
import { InlineList, ProductQuantity } from './lineParts';
import type { BuildingItem } from './roundItems';
import { getBulkTargets, listLines, type StopActions } from './stopActions';

interface BuildingHeaderProps {
  building: BuildingItem;
  actions: StopActions;
  onChangeCollapsed: (key: string, isCollapsed: boolean) => void;
}

function PendingTotals({ stops }: { stops: readonly RoundStop[] }): ReactNode {
  // Sorted, so that the products keep their positions while the flats are marked.
  const lines = listLines(stops)
    .filter(({ status }) => status === 'pending')
    .sort((first, second) => first.product.name.localeCompare(second.product.name));
  return [...groupBy(lines, (line) => line.productId)].map(([productId, productLines]) => (
    <ProductQuantity
      key={productId}
      product={productLines[0].product}
      quantity={sumQuantities(productLines.map(getPlannedQuantity))}
    />
  ));
}

/** `buildRoundItems` returns a new `building` on every render of the list. */
function arePropsEqual(previous: BuildingHeaderProps, next: BuildingHeaderProps): boolean {
  return (
    shallowEqual({ ...previous, building: null }, { ...next, building: null }) &&
    previous.building.isSaving === next.building.isSaving &&
    previous.building.isCollapsed === next.building.isCollapsed &&
    shallowEqual(previous.building.stops, next.building.stops)
  );
}

export const BuildingHeader = memo(function BuildingHeader({
  building: { key, name, stops, isCollapsed, isSaving },
  actions,
  onChangeCollapsed,
}: BuildingHeaderProps): ReactElement {
  const t = useTranslate();
  const showToast = useToast();
  const { markableStops, pendingStops, excludedStops, undoableStops } = getBulkTargets(
    stops,
    useMember(),
    useToday(),
  );
  const counts = countRoundStops(stops);
  const summary = (['delivered', 'skipped'] as const)
    .filter((status) => counts[status] > 0)
    .map((status) => t(`routeRun.building.${status}Count`, { stopCount: counts[status] }))
    .join(' · ');
  const title = (
    <Typography role="heading" variant="subheading" style={styles.title}>
      {name}
    </Typography>
  );

  function markAll(): void {
    actions.markBuilding(markableStops);
    onChangeCollapsed(key, true);
    if (excludedStops.length > 0)
      showToast(t('routeRun.excluded', { count: excludedStops.length }), 'warning');
  }

  function undoAll(): void {
    actions.undoBuildingMark(undoableStops);
    onChangeCollapsed(key, false);
  }

  const undoButton = undoableStops.length > 0 && (
    <Button
      label={t('common.undo')}
      icon="arrow-undo-outline"
      variant="outline"
      size="compact"
      onPress={undoAll}
      style={styles.button}
    />
  );

  if (counts.pending > 0 && !isSaving) {
    return (
      <Row role="group" aria-label={name} style={styles.header}>
        <Fill>
          {title}
          <InlineList>
            <Typography variant="caption" color="textSecondary">
              {t('routeRun.building.carry')}
            </Typography>
            <PendingTotals stops={stops} />
          </InlineList>
        </Fill>
        {pendingStops.length > 0 && (
          <Button
            label={t('routeRun.building.markAll')}
            variant="secondary"
            size="compact"
            onPress={markAll}
            style={styles.button}
          />
        )}
        {undoButton}
      </Row>
    );
  }
  return (
    <Row role="group" aria-label={name} style={styles.header}>
      <ScalePressable
        aria-expanded={!isCollapsed}
        onPress={() => onChangeCollapsed(key, !isCollapsed)}
        style={styles.toggle}
      >
        <Icon name={isCollapsed ? 'chevron-forward' : 'chevron-down'} />
        <Fill>
          {title}
          <Typography variant="label" color={isSaving ? 'neutral' : 'success'}>
            {isSaving ? t('routeRun.saving') : summary}
          </Typography>
        </Fill>
      </ScalePressable>
      {undoButton}
    </Row>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  header: { paddingBottom: theme.spacing.xs, paddingLeft: theme.spacing.xs },
  title: { fontFamily: theme.fontFamilies.extraBold },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    minHeight: theme.touchTargetSize,
  },
  button: { maxWidth: '35%' },
});
