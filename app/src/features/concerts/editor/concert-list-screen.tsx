import { useInfiniteQuery } from '@tanstack/react-query';
import type { EditorConcertListInput } from '@wind-band/contract/concerts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURSOR_PAGING, type PageCursor } from '../../../api/paging';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { Button } from '../../../ui/button';
import { PagedList } from '../../../ui/list';
import { Footer, Screen } from '../../../ui/screen';
import { SearchField } from '../../../ui/search-field';
import { SegmentedTabs } from '../../../ui/segmented-tabs';
import { EmptyState } from '../../../ui/states';
import { ConcertRow } from '../concert-row';

const STATUSES = ['published', 'withdrawn'] as const;

export function EditorConcertListScreen({ navigation }: ScreenProps<'EditorConcertList'>): ReactNode {
  const { t } = useTranslation('concerts');
  const { api } = useServices();
  const [status, setStatus] = useState<EditorConcertListInput['status']>('published');
  const [text, setText] = useState('');
  const concertsQuery = useInfiniteQuery(
    api.concerts.listForEditor.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: PageCursor) => ({ status, text, cursor }),
    }),
  );

  return (
    <Screen title={t('editor.listTitle')}>
      <SearchField label={t('search')} onSearch={setText} />
      <SegmentedTabs
        options={STATUSES.map((value) => ({ value, label: t(`editor.statuses.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
      <PagedList
        query={concertsQuery}
        getKey={(concert) => concert.id}
        renderItem={(concert) => (
          <ConcertRow concert={concert} onPress={() => navigation.navigate('ConcertEdit', { concertId: concert.id })} />
        )}
        emptyState={<EmptyState icon="musical-notes-outline" title={t('editor.empty')} />}
      />
      <Footer>
        <Button icon="add" label={t('editor.create')} onPress={() => navigation.navigate('ConcertCreation')} />
      </Footer>
    </Screen>
  );
}
