import { removeExcerpt } from '@wind-band/contract/pieces';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/types';
import { Column } from '../../ui/layout';
import { PagedList } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { EmptyState } from '../../ui/states';
import { SPACING } from '../../ui/theme';
import { useDescribePiece, usePieceSearch } from './hooks';
import { toPiece } from './piece';

function PieceSearchResults({ text }: { text: string }): ReactNode {
  const { t } = useTranslation('pieces');
  const navigation = useStackNavigation();
  const describePiece = useDescribePiece();
  const piecesQuery = usePieceSearch(text);

  return (
    <PagedList
      key={text}
      query={piecesQuery}
      getKey={({ title, composer }) => JSON.stringify([title, composer])}
      renderItem={(summary) => {
        const piece = toPiece(summary);
        return (
          <ListRow
            title={removeExcerpt(summary.title)}
            subtitle={describePiece(piece)}
            onPress={() => navigation.navigate('Piece', piece)}
          />
        );
      }}
      emptyState={<EmptyState icon="search-outline" title={t('noMatch')} message={t('noMatchHint')} />}
    />
  );
}

export function PieceSearchScreen(): ReactNode {
  const { t } = useTranslation('pieces');
  const [text, setText] = useState('');

  return (
    <Screen title={t('searchTitle')}>
      <Column style={{ paddingBottom: SPACING.sm }}>
        <SearchField label={t('search')} onSearch={setText} autoFocus />
      </Column>
      {text === '' ? (
        <EmptyState icon="musical-notes-outline" title={t('prompt')} message={t('promptHint')} />
      ) : (
        <PieceSearchResults text={text} />
      )}
    </Screen>
  );
}
