import { memo, useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Typography } from '../../components';
import { theme } from '../../constants/theme';
import { useColors } from '../../hooks';
import type { StopAccess } from './stopActions';

const PANELS = {
  containers: { icon: 'return-down-back-outline', tone: 'info' },
  cash: { icon: 'cash-outline', tone: 'success' },
} as const;

type PanelName = keyof typeof PANELS;

/** The default of 10 dp takes a slanted vertical scroll for a swipe. */
const ACTIVATION_DISTANCE = 24;

interface StopSwipeAreaProps {
  access: StopAccess;
  onSwipe: (panelName: PanelName) => void;
  children: ReactNode;
}

/** Hidden from screen readers, which reach the same actions through the stop's menu. */
const SwipePanel = memo(function SwipePanel({ name }: { name: PanelName }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = PANELS[name];
  const backgroundColor = useColors().tones[tone].background;
  return (
    <View aria-hidden style={[styles.panel, { backgroundColor }]}>
      <Icon name={icon} size={24} color={tone} />
      <Typography variant="label" color={tone} align="center">
        {t(`routeRun.swipe.${name}`)}
      </Typography>
    </View>
  );
});

const renderContainersPanel = (): ReactElement => <SwipePanel name="containers" />;
const renderCashPanel = (): ReactElement => <SwipePanel name="cash" />;

/** A swipe to the right records returned containers, and a swipe to the left records cash. */
export function StopSwipeArea({ access, onSwipe, children }: StopSwipeAreaProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const onSwipeRef = useRef(onSwipe);
  useEffect(() => {
    onSwipeRef.current = onSwipe;
  });

  // Stable, because Swipeable rebuilds its gestures and worklets whenever this callback changes.
  const completeSwipe = useCallback((direction: SwipeDirection) => {
    swipeableRef.current?.close();
    onSwipeRef.current(direction === SwipeDirection.RIGHT ? 'containers' : 'cash');
  }, []);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootLeft={false}
      overshootRight={false}
      dragOffsetFromLeftEdge={ACTIVATION_DISTANCE}
      dragOffsetFromRightEdge={ACTIVATION_DISTANCE}
      renderLeftActions={access.canRecordReturn ? renderContainersPanel : undefined}
      renderRightActions={access.canCollectCash ? renderCashPanel : undefined}
      onSwipeableWillOpen={completeSwipe}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: theme.radii.lg },
  panel: {
    width: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.lg,
  },
});
