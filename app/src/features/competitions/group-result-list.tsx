import type { GroupResult } from '@wind-band/contract/competitions';
import type { Group } from '@wind-band/contract/groups';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefetchOnTabFocus } from '../../api/use-refetch-on-focus';
import { PagedList } from '../../ui/list';
import { SectionHeader } from '../../ui/section-header';
import { EmptyState } from '../../ui/states';
import { GroupResultRow } from './group-result-row';
import { useGroupResults } from './hooks';
import { LevelPathChart } from './level-path-chart';
import { buildLevelPaths, type LevelPath } from './level-paths';

const PIECE_FIELDS = ['requiredPieceNumber', 'requiredPiece', 'freePiece', 'composer', 'instrumentation'] as const;

/** A band plays the same pieces at every level of a year, so only the first of these rows shows them. */
function hasSamePieces(result: GroupResult, previousResult: GroupResult | undefined): boolean {
  return (
    result.competition.year === previousResult?.competition.year &&
    PIECE_FIELDS.every((field) => result[field] === previousResult[field])
  );
}

function listYearPaths(results: GroupResult[], year: number): LevelPath[] {
  return buildLevelPaths(results.filter((result) => result.competition.year === year));
}

/** Repeats the newest competition's entries above their year, if its several charts would push them off the screen. */
function LatestResult({ results }: { results: GroupResult[] }): ReactNode {
  const { t } = useTranslation('competitions');
  const [latestResult] = results;
  if (latestResult === undefined || listYearPaths(results, latestResult.competition.year).length === 1) return null;

  return (
    <>
      <SectionHeader title={t('latestResult')} />
      {results
        .filter((result) => result.competition.id === latestResult.competition.id)
        .map((result) => (
          <GroupResultRow key={result.id} result={result} arePiecesHidden />
        ))}
    </>
  );
}

function YearSummary({ year, results }: { year: number; results: GroupResult[] }): ReactNode {
  const { t } = useTranslation('competitions');
  return (
    <>
      <SectionHeader title={t('schoolYear', { year })} />
      {listYearPaths(results, year).map((path) => (
        <LevelPathChart key={path[0].id} path={path} />
      ))}
    </>
  );
}

/** A group's results, newest first. Each school year opens with its paths through the levels. */
export function GroupResultList({ group, header }: { group: Group; header: ReactElement }): ReactNode {
  const { t } = useTranslation('competitions');
  const resultsQuery = useGroupResults(group.id);
  useRefetchOnTabFocus(resultsQuery);
  const results = resultsQuery.data?.pages.flatMap((page) => page.items) ?? [];

  return (
    <PagedList
      query={resultsQuery}
      header={
        <>
          {header}
          <LatestResult results={results} />
        </>
      }
      getKey={(result) => result.id}
      renderItem={(result, { previousItem }) => (
        <>
          {result.competition.year !== previousItem?.competition.year && (
            <YearSummary year={result.competition.year} results={results} />
          )}
          <GroupResultRow result={result} arePiecesHidden={hasSamePieces(result, previousItem)} />
        </>
      )}
      emptyState={<EmptyState icon="trophy-outline" title={t('noGroupResults')} message={t('noGroupResultsHint')} />}
    />
  );
}
