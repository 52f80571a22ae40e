import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { WORD_LISTS, type ListedWord, type WordList } from '@wind-band/contract/moderation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURSOR_PAGING, type PageCursor } from '../../api/paging';
import { useServices } from '../../services-context';
import { Button, IconButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { PagedList } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Footer, Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { SegmentedTabs } from '../../ui/segmented-tabs';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { useConfirm } from '../../ui/use-confirm';
import { AddWordSheet } from './add-word-sheet';

function WordRow({ id, word }: ListedWord): ReactNode {
  const { t } = useTranslation(['moderation', 'common']);
  const { api } = useServices();
  const confirmAction = useConfirm();
  const removeWord = useMutation(api.moderation.removeWord.mutationOptions({ meta: { invalidates: 'personal' } }));

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('confirmRemoveWord', { word }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) removeWord.mutate({ wordId: id });
  }

  return (
    <ListRow
      title={word}
      trailing={
        <IconButton
          label={t('removeWord', { word })}
          icon="trash-outline"
          color="textSecondary"
          onPress={confirmRemoval}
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
