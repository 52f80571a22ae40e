import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Application } from '@wind-band/contract/group-representatives';
import { useServices } from '../../services-context';
import { useIsSignedIn } from '../auth/hooks';

export function useOwnApplications(): UseQueryResult<Application[]> {
  const { api } = useServices();
  return useQuery(
    api.groupRepresentatives.listOwnApplications.queryOptions({
      enabled: useIsSignedIn(),
      meta: { isSavedOffline: true },
    }),
  );
}

export function useIsRepresentative(groupId: string | undefined): boolean {
  const applications = useOwnApplications().data ?? [];
  return applications.some((application) => application.groupId === groupId && application.status === 'approved');
}
