import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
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
