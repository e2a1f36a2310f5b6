import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon, Typography } from '../../components';
import { theme } from '../../constants/theme';
import { useColors } from '../../hooks';
import type { StopAccess } from './stopActions';

const PANELS = {
  containers: { icon: 'return-down-back-outline', tone: 'info' },
  cash: { icon: 'cash-outline', tone: 'success' },
} as const;

type PanelName = keyof typeof PANELS;

const PANEL_WIDTH = 104;
/** The default of 10 dp takes a slanted vertical scroll for a swipe. */
const ACTIVATION_DISTANCE = 24;
/** A release counts as if the finger kept its velocity for this long, so a short flick completes. */
const PROJECTION_SECONDS = 0.05;

interface StopSwipeAreaProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  access: StopAccess;
  onSwipe: (panelName: PanelName) => void;
  children: ReactNode;
}

/** Hidden from screen readers, which reach the same actions through the stop's menu. */
function SwipePanel({ name }: { name: PanelName }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = PANELS[name];
  const backgroundColor = useColors().tones[tone].background;
  return (
    <View aria-hidden style={[styles.panel, styles[name], { backgroundColor }]}>
      <Icon name={icon} size={24} color={tone} />
      <Typography variant="label" color={tone} align="center">
        {t(`routeRun.swipe.${name}`)}
      </Typography>
    </View>
  );
}

/**
 * A swipe to the right records returned containers, and a swipe to the left records cash.
 * ReanimatedSwipeable would mount two gestures, six animated views and both panels for every stop.
 */
export function StopSwipeArea({
  access,
  onSwipe,
  children,
  ...viewProps
}: StopSwipeAreaProps): ReactElement {
  const { canRecordReturn, canCollectCash } = access;
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const gesture = useMemo(() => {
    const minOffset = canCollectCash ? -PANEL_WIDTH : 0;
    const maxOffset = canRecordReturn ? PANEL_WIDTH : 0;
    return Gesture.Pan()
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onStart(() => scheduleOnRN(setIsSwiping, true))
      .onUpdate(({ translationX }) => offset.set(clamp(translationX, minOffset, maxOffset)))
      .onEnd(({ translationX, velocityX }, isReleased) => {
        const distance = clamp(translationX + velocityX * PROJECTION_SECONDS, minOffset, maxOffset);
        if (isReleased && Math.abs(distance) > PANEL_WIDTH / 2)
          scheduleOnRN(onSwipe, distance > 0 ? 'containers' : 'cash');
        offset.set(
          withTiming(0, {}, (isFinished) => {
            if (isFinished) scheduleOnRN(setIsSwiping, false);
          }),
        );
      });
  }, [canCollectCash, canRecordReturn, onSwipe, offset]);
  const cardStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View {...viewProps} style={styles.container}>
        {isSwiping && canRecordReturn && <SwipePanel name="containers" />}
        {isSwiping && canCollectCash && <SwipePanel name="cash" />}
        <Animated.View style={cardStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: theme.spacing.xs, borderRadius: theme.radii.lg, overflow: 'hidden' },
  panel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: PANEL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.lg,
  },
  containers: { left: 0 },
  cash: { right: 0 },
});
