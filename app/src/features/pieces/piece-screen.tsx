import type { GroupResult } from '@wind-band/contract/competitions';
import { OUTCOME_LABELS } from '@wind-band/contract/outcome-labels';
import { removeExcerpt, type Piece } from '@wind-band/contract/pieces';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useLocale } from '../../i18n/use-formatters';
import { useStackNavigation, type ScreenProps } from '../../navigation/types';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { PagedList } from '../../ui/list';
import { RowContainer } from '../../ui/list-row';
import { Masthead } from '../../ui/masthead';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { OutcomeSummary } from '../competitions/outcome-summary';
import { useDescribePiece, usePiecePerformances, usePieceStatistics } from './hooks';

const GRADED_AWARDS = ['gold', 'silver', 'bronze'] as const;

function PieceMasthead({ piece }: { piece: Piece }): ReactNode {
  const { t } = useTranslation('pieces');
  const labels = OUTCOME_LABELS[useLocale()];
  const describePiece = useDescribePiece();
  const { data: statistics } = usePieceStatistics(piece);
  const description = describePiece(piece);

  return (
    <Masthead
      overline={piece.title === undefined ? undefined : description}
      title={removeExcerpt(piece.title ?? description ?? '')}
    >
      {statistics !== undefined && (
        <Row wrap gap="sm" justify="center">
          <Text variant="caption">{t('performanceCount', { count: statistics.performanceCount })}</Text>
          {GRADED_AWARDS.filter((award) => statistics.awardCounts[award] > 0).map((award) => (
            <Badge key={award} tone={award} label={`${labels[award]} ${statistics.awardCounts[award]}`} />
          ))}
        </Row>
      )}
    </Masthead>
  );
}

function PiecePerformanceRow({ result }: { result: GroupResult }): ReactNode {
  const { t } = useTranslation('competitions');
  const navigation = useStackNavigation();
  const { id, level, name, division } = result.competition;
  const details = joinDetails([t(`levels.${level}`), result.instrumentation ?? division]);

  return (
    <RowContainer onPress={() => navigation.navigate('CompetitionDetail', { competitionId: id })}>
      <OutcomeSummary title={result.groupName} caption={`${name}\n${details}`} outcome={result} />
    </RowContainer>
  );
}

export function PieceScreen({ route: { params: piece } }: ScreenProps<'Piece'>): ReactNode {
  const { t } = useTranslation(['pieces', 'competitions']);
  const performancesQuery = usePiecePerformances(piece);

  return (
    <Screen title={t('title')}>
      <PagedList
        query={performancesQuery}
        header={<PieceMasthead piece={piece} />}
        getKey={(result) => result.id}
        renderItem={(result, { previousItem }) => (
          <>
            {result.competition.year !== previousItem?.competition.year && (
              <SectionHeader title={t('competitions:schoolYear', { year: result.competition.year })} />
            )}
            <PiecePerformanceRow result={result} />
          </>
        )}
        emptyState={<EmptyState icon="musical-notes-outline" title={t('noPerformances')} />}
      />
    </Screen>
  );
}
