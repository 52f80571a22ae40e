import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefetchOnTabFocus } from '../../api/use-refetch-on-focus';
import type { ScreenProps } from '../../navigation/types';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { useShareAction } from '../../ui/use-share-action';
import { useIsEditor } from '../account/hooks';
import { useCompetition } from './hooks';
import { PerformanceList } from './performance-list';

export function CompetitionDetailScreen({ navigation, route }: ScreenProps<'CompetitionDetail'>): ReactNode {
  const { competitionId } = route.params;
  const minRevision = Number(route.params.revision) || undefined;
  const { t } = useTranslation(['competitions', 'common']);
  const isEditor = useIsEditor();
  const competitionQuery = useCompetition(competitionId, minRevision);
  useRefetchOnTabFocus(competitionQuery);
  const shareAction = useShareAction(`/competitions/${competitionId}`);

  return (
    <Screen
      title={t('detailTitle')}
      actions={[
        shareAction,
        isEditor && {
          label: t('common:edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('CompetitionEdit', { competitionId }),
        },
      ]}
    >
      <QueryContent query={competitionQuery}>
        {(competition) => <PerformanceList competition={competition} onRefresh={() => competitionQuery.refetch()} />}
      </QueryContent>
    </Screen>
  );
}
