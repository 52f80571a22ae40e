import { POINTS_BY_KIND } from '@wind-band/contract/points';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { ContributionRow } from './contribution-row';
import { useContributions } from './hooks';

export function ContributionListScreen(): ReactNode {
  const { t } = useTranslation('contributions');
  const contributionsQuery = useContributions();
  return (
    <Screen title={t('all')}>
      <PagedList
        query={contributionsQuery}
        getKey={(contribution) => contribution.id}
        renderItem={(contribution) => <ContributionRow contribution={contribution} />}
        emptyState={<EmptyState icon="bulb-outline" title={t('empty')} message={t('emptyHint', POINTS_BY_KIND)} />}
      />
    </Screen>
  );
}
