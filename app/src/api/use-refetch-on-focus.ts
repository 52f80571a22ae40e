import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { RefetchOptions } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useServices } from '../services-context';
import { isPersonalQuery } from './query-scope';

/** Refetches stale personal data whenever the screen is shown. A tab's first screen needs this, as it never remounts. */
export function useRefetchOnFocus(): void {
  const { queryClient } = useServices();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { type: 'active', stale: true, predicate: isPersonalQuery },
        { cancelRefetch: false },
      );
    }, [queryClient]),
  );
}

/** Refetches one query when the user returns from another tab, because the screens of an inactive tab stay mounted. */
export function useRefetchOnTabFocus({ refetch }: { refetch: (options: RefetchOptions) => unknown }): void {
  const navigation = useNavigation();
  useEffect(
    () => navigation.getParent()?.addListener('focus', () => void refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
}
