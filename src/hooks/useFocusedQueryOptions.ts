import { useNavigation } from '@react-navigation/native';
import {
  hashKey,
  keepPreviousData,
  useQueryClient,
  type Query,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect } from 'react';

/** The part of a TanStack query result that plain, infinite and combined queries share. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

export interface ScreenQueryOptions {
  enabled?: boolean;
  /** Shows the previous key's data while a new key loads. */
  keepsPreviousData?: boolean;
}

interface FocusedQueryOptions {
  queryKey: QueryKey;
  enabled: () => boolean;
  placeholderData?: typeof keepPreviousData;
}

/** A hidden screen's queries keep their data and do not run until the screen is focused again. */
export function useFocusedQueryOptions(
  queryKey: QueryKey,
  { enabled = true, keepsPreviousData }: ScreenQueryOptions,
): FocusedQueryOptions {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const queryHash = hashKey(queryKey);

  useEffect(() => {
    const isOutdated = (query: Query): boolean =>
      query.queryHash === queryHash &&
      (query.state.isInvalidated || query.state.data === undefined);
    return navigation.addListener('focus', () => {
      void queryClient.refetchQueries({ predicate: isOutdated }, { cancelRefetch: false });
    });
  }, [navigation, queryClient, queryHash]);

  return {
    queryKey,
    // Unlike `useIsFocused`, this does not re-render the screen during a navigation.
    enabled: () => enabled && navigation.isFocused(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  };
}
