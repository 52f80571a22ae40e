import { keepPreviousData, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { GroupResult } from '@wind-band/contract/competitions';
import type { Piece, PieceStatistics, PieceSummary } from '@wind-band/contract/pieces';
import { useTranslation } from 'react-i18next';
import { CURSOR_PAGING, type PageCursor, type PagedQuery } from '../../api/paging';
import { useServices } from '../../services-context';
import { formatRequiredPiece } from './piece';

export function usePieceSearch(text: string): PagedQuery<PieceSummary> {
  const { api } = useServices();
  return useInfiniteQuery(
    api.pieces.search.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: PageCursor) => ({ text, cursor }),
      placeholderData: keepPreviousData,
    }),
  );
}

export function usePiecePerformances(piece: Piece): PagedQuery<GroupResult> {
  const { api } = useServices();
  return useInfiniteQuery(
    api.pieces.listPerformances.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: PageCursor) => ({ ...piece, cursor }),
    }),
  );
}

export function usePieceStatistics(piece: Piece): UseQueryResult<PieceStatistics> {
  const { api } = useServices();
  return useQuery(api.pieces.getStatistics.queryOptions({ input: piece }));
}

/** Returns a function that gives a free piece's composer, or a required piece's year and number. */
export function useDescribePiece(): (piece: Piece) => string | undefined {
  const { t } = useTranslation('pieces');
  return ({ composer, year, requiredPieceNumber }) =>
    year === undefined ? composer : t('requiredPiece', { year, numeral: formatRequiredPiece(requiredPieceNumber) });
}
