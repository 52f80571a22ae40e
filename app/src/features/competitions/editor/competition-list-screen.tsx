import { useInfiniteQuery } from '@tanstack/react-query';
import type { CompetitionStatus } from '@wind-band/contract/competitions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURSOR_PAGING, type PageCursor } from '../../../api/paging';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { Button } from '../../../ui/button';
import { PagedList } from '../../../ui/list';
import { Footer, Screen } from '../../../ui/screen';
import { SegmentedTabs } from '../../../ui/segmented-tabs';
import { EmptyState } from '../../../ui/states';
import { CompetitionRow } from '../competition-row';

export function EditorCompetitionListScreen({ navigation }: ScreenProps<'EditorCompetitionList'>): ReactNode {
  const { t } = useTranslation('competitionEditor');
  const { api } = useServices();
  const [status, setStatus] = useState<CompetitionStatus>('published');
  const listQuery = useInfiniteQuery(
    api.competitions.listForEditor.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: PageCursor) => ({ status, cursor }),
    }),
  );

  return (
    <Screen title={t('listTitle')}>
      <SegmentedTabs
        value={status}
        onChange={setStatus}
        options={[
          { value: 'published', label: t('statuses.published') },
          { value: 'draft', label: t('statuses.draft') },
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
        emptyState={<EmptyState icon="document-text-outline" title={t('emptyList')} />}
      />
      <Footer>
        <Button icon="add" label={t('create')} onPress={() => navigation.navigate('CompetitionCreation')} />
      </Footer>
    </Screen>
  );
}
