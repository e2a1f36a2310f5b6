import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAsyncAction } from './useAsyncAction';
import { useColors } from './useColors';

/** Returns a pull-to-refresh control that spins until `onRefresh` settles. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const { run, isRunning } = useAsyncAction();
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRunning}
      onRefresh={() => void run(onRefresh)}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.card}
    />
  );
}
