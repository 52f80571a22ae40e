import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/types';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { useIsEditor } from '../account/hooks';
import { usePublishedProgram } from './hooks';
import { TakedownRow, TakedownSection } from './takedown-controls';

export function ConcertProgramSection({ concertId }: { concertId: string }): ReactNode {
  const { t } = useTranslation('programs');
  const navigation = useStackNavigation();
  const isEditor = useIsEditor();
  const program = usePublishedProgram(concertId).data;
  if (program === undefined) return null;
  if (program === null) return isEditor && <TakedownSection concertId={concertId} />;

  const [firstPiece, ...otherPieces] = program.items.filter((item) => item.kind === 'piece');
  const summary = t('pieceSummary', { title: firstPiece?.title, otherCount: otherPieces.length });
  return (
    <>
      <SectionHeader title={t('title')} />
      <ListRow
        icon="book-outline"
        title={t('open')}
        subtitle={otherPieces.length === 0 ? firstPiece?.title : summary}
        onPress={() => navigation.navigate('Program', { concertId })}
      />
      {isEditor && <TakedownRow concertId={concertId} />}
    </>
  );
}
