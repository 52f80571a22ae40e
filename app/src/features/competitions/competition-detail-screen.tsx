import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isOfflineAtom } from '../../api/state';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { useIsEditor } from '../account/hooks';
import { useCompetition } from './hooks';
import { PerformanceList } from './performance-list';

export function CompetitionDetailScreen({ navigation, route }: ScreenProps<'CompetitionDetail'>): ReactNode {
  const { competitionId } = route.params;
  const minRevision = Number(route.params.revision) || undefined;
  const { t } = useTranslation(['competitions', 'common']);
  const { links, serverUrl } = useServices();
  const isEditor = useIsEditor();
  const isOffline = useAtomValue(isOfflineAtom);
  const { data, error, refetch } = useCompetition(competitionId, minRevision);

  // A saved copy that is older than the tapped push could contradict it, so it is shown only under the offline banner.
  const isOutdated = data !== undefined && data.revision < (minRevision ?? 0) && !isOffline;

  return (
    <Screen
      title={t('detailTitle')}
      actions={[
        {
          label: t('common:share'),
          icon: 'share-outline',
          onPress: () => links.shareText(`${serverUrl}/competitions/${competitionId}`),
        },
        isEditor && {
          label: t('common:edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('CompetitionEdit', { competitionId }),
        },
      ]}
    >
      <QueryContent query={{ data: isOutdated ? undefined : data, error, refetch }}>
        {(competition) => <PerformanceList competition={competition} onRefresh={() => refetch()} />}
      </QueryContent>
    </Screen>
  );
}
