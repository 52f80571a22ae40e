import { POINTS_BY_KIND } from '@wind-band/contract/points';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/types';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { useAccount } from '../account/hooks';
import { ContributionRow } from './contribution-row';
import { useContributions } from './hooks';
import { MedalProgress } from './medal-progress';

const LATEST_CONTRIBUTION_COUNT = 3;

export function ContributionSection(): ReactNode {
  const { t } = useTranslation('contributions');
  const navigation = useStackNavigation();
  const account = useAccount().data;
  const contributions = useContributions().data?.pages[0]?.items;
  if (account === undefined || account.email === null) return null;

  return (
    <>
      <SectionHeader title={t('sectionTitle')} />
      <MedalProgress account={account} />
      {contributions?.slice(0, LATEST_CONTRIBUTION_COUNT).map((contribution) => (
        <ContributionRow key={contribution.id} contribution={contribution} />
      ))}
      {contributions?.length === 0 ? (
        <ListRow icon="bulb-outline" title={t('empty')} subtitle={t('emptyHint', POINTS_BY_KIND)} />
      ) : (
        <ListRow icon="list-outline" title={t('all')} onPress={() => navigation.navigate('ContributionList')} />
      )}
    </>
  );
}
