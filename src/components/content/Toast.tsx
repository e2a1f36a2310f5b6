import { createToastHook } from '@gluestack-ui/toast';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { theme, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks';
import { useDevice } from '../../lib/DeviceContext';
import { InlineNotice } from './InlineNotice';

interface ToastMessageProps {
  message: string;
  tone: Tone;
}

function ToastMessage({ message, tone }: ToastMessageProps): ReactElement {
  const colors = useColors();
  const top = useSafeAreaInsets().top + theme.spacing.xs;
  // Leaves the header's back and action buttons visible.
  const width = useWindowDimensions().width - 2 * (theme.touchTargetSize + theme.spacing.xs);
  return (
    <View
      style={[
        styles.toast,
        { top, width, borderColor: colors.tones[tone].foreground, boxShadow: colors.shadow },
      ]}
    >
      <InlineNotice tone={tone} message={message} />
    </View>
  );
}

const SUCCESS_DURATION_MS = 2000;
const DEFAULT_DURATION_MS = 5000;

const useGluestackToast = createToastHook(View, View);

export function useToast(): (message: string, tone?: Tone) => void {
  const { show, closeAll } = useGluestackToast();
  return useCallback(
    (message, tone = 'success') => {
      closeAll();
      show({
        placement: 'top',
        duration: tone === 'success' ? SUCCESS_DURATION_MS : DEFAULT_DURATION_MS,
        render: () => <ToastMessage message={message} tone={tone} />,
      });
      AccessibilityInfo.announceForAccessibility(message);
    },
    [show, closeAll],
  );
}

/** Opens a link in another app, and tells the user when none handles it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const device = useDevice();
  const showToast = useToast();
  return useCallback(
    (url) => {
      device.openUrl(url).catch(() => showToast(t('errors.openUrlFailed'), 'danger'));
    },
    [device, showToast, t],
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    pointerEvents: 'none',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: theme.radii.md,
  },
});
