import { createToastHook } from '@gluestack-ui/toast';
import { useCallback } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { ToastMessage } from '../components/content/ToastMessage';
import type { Tone } from '../constants/theme';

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
