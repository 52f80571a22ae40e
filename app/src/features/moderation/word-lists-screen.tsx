import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { WORD_LISTS, type ListedWord, type WordList } from '@wind-band/contract/moderation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURSOR_PAGING, type PageCursor } from '../../api/paging';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { DeleteIconButton } from '../../ui/destructive-button';
import { Column } from '../../ui/layout';
import { PagedList } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Footer, Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { SegmentedTabs } from '../../ui/segmented-tabs';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { AddWordSheet } from './add-word-sheet';

function WordRow({ id, word }: ListedWord): ReactNode {
  const { t } = useTranslation('moderation');
  const { api } = useServices();
  const removeWord = useMutation(api.moderation.removeWord.mutationOptions({ meta: { invalidates: 'personal' } }));

  return (
    <ListRow
      title={word}
      trailing={
        <DeleteIconButton
          label={t('removeWord', { word })}
          confirmation={{ title: t('confirmRemoveWord', { word }) }}
          onConfirm={() => removeWord.mutate({ wordId: id })}
        />
      }
    />
  );
}

export function WordListsScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  const { api } = useServices();
  const [list, setList] = useState<WordList>('blocked');
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const wordsQuery = useInfiniteQuery(
    api.moderation.listWords.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: PageCursor) => ({ list, text: searchText, cursor }),
    }),
  );

  return (
    <Screen title={t('wordListsTitle')}>
      <SegmentedTabs
        options={WORD_LISTS.map((value) => ({ value, label: t(`lists.${value}`) }))}
        value={list}
        onChange={setList}
      />
      <SearchField label={t('searchWords')} onSearch={setSearchText} />
      <PagedList
        query={wordsQuery}
        header={
          <Column padding="lg">
            <Text variant="caption">{t(`listHints.${list}`)}</Text>
          </Column>
        }
        getKey={(word) => word.id}
        renderItem={(word) => <WordRow {...word} />}
        emptyState={<EmptyState icon="funnel-outline" title={t('noWords')} message={t('noWordsHint')} />}
      />
      <Footer>
        <Button icon="add" label={t(`addTitles.${list}`)} onPress={() => setIsAdding(true)} />
      </Footer>
      {isAdding && <AddWordSheet list={list} initialWord={searchText} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
