import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';

export interface ScreenQueryOptions {
  enabled?: boolean;
  /** Shows the previous key's data while a new key loads. */
  keepsPreviousData?: boolean;
}

/** A hidden screen's queries keep their data and do not run until the screen is focused again. */
export function useFocusedQueryOptions({ enabled = true, keepsPreviousData }: ScreenQueryOptions): {
  enabled: boolean;
  placeholderData?: typeof keepPreviousData;
} {
  const isFocused = useIsFocused();
  return {
    enabled: enabled && isFocused,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  };
}
