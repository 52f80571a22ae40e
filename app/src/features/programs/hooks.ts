import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PublicProgram } from '@wind-band/contract/programs';
import { useServices } from '../../services-context';

/** The data is null while the concert has no published program. */
export function usePublishedProgram(concertId: string): UseQueryResult<PublicProgram | null> {
  const { api } = useServices();
  return useQuery(
    api.programs.getPublished.queryOptions({
      input: { concertId },
      select: ({ program }) => program,
      meta: { isSavedOffline: true },
    }),
  );
}
