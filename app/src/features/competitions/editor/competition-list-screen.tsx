import { useInfiniteQuery } from '@tanstack/react-query';
import type { CompetitionStatus } from '@wind-band/contract/competitions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURSOR_PAGING, type PageCursor } from '../../../api/paging';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { PagedList } from '../../../ui/list';
import { Screen, type HeaderAction } from '../../../ui/screen';
import { SegmentedTabs } from '../../../ui/segmented-tabs';
import { EmptyState } from '../../../ui/states';
import { CompetitionRow } from '../competition-row';

export function EditorCompetitionListScreen({ navigation }: ScreenProps<'EditorCompetitionList'>): ReactNode {
  const { t } = useTranslation('competitionEditor');
  const { api } = useServices();
  const [status, setStatus] = useState<CompetitionStatus>('draft');
  const listQuery = useInfiniteQuery(
    api.competitions.listForEditor.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: PageCursor) => ({ status, cursor }),
    }),
  );
  const createAction: HeaderAction = {
    label: t('create'),
    icon: 'add',
    onPress: () => navigation.navigate('CompetitionCreation'),
  };

  return (
    <Screen title={t('listTitle')} actions={[createAction]}>
      <SegmentedTabs
        value={status}
        onChange={setStatus}
        options={[
          { value: 'draft', label: t('statuses.draft') },
          { value: 'published', label: t('statuses.published') },
        ]}
      />
      <PagedList
        key={status}
        query={listQuery}
        getKey={(competition) => competition.id}
        renderItem={(competition) => (
          <CompetitionRow
            competition={competition}
            onPress={() => navigation.navigate('CompetitionEdit', { competitionId: competition.id })}
          />
        )}
        emptyState={<EmptyState icon="document-text-outline" title={t('emptyList')} action={createAction} />}
      />
    </Screen>
  );
}
