import { useInfiniteQuery } from '@tanstack/react-query';
import { COMPETITION_CONTRIBUTION_KINDS, type Contribution } from '@wind-band/contract/contributions';
import { POINTS_BY_KIND } from '@wind-band/contract/points';
import { useTranslation } from 'react-i18next';
import { CURSOR_PAGING, type PageCursor, type PagedQuery } from '../../api/paging';
import { useServices } from '../../services-context';
import type { Option } from '../../ui/option-sheet';
import { useIsSignedIn } from '../auth/hooks';

export function useContributions(): PagedQuery<Contribution> {
  const { api } = useServices();
  return useInfiniteQuery(
    api.contributions.list.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: PageCursor) => ({ cursor }),
      enabled: useIsSignedIn(),
      meta: { isSavedOffline: true },
    }),
  );
}

export function useKindOptions(): Option<string>[] {
  const { t } = useTranslation('contributions');
  return COMPETITION_CONTRIBUTION_KINDS.map((value) => ({
    value,
    label: t('kindWithPoints', { kind: t(`kinds.${value}`), points: POINTS_BY_KIND[value] }),
  }));
}
