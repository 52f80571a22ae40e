import { forAnyone } from '../../http/access';
import { getPieceStatistics, listPiecePerformances } from './performance-queries';
import { searchPieces } from './search-query';

export const piecesRoutes = {
  search: forAnyone.pieces.search.handler(({ context, input }) => searchPieces(context.database, input)),
  listPerformances: forAnyone.pieces.listPerformances.handler(({ context, input }) =>
    listPiecePerformances(context.database, input),
  ),
  getStatistics: forAnyone.pieces.getStatistics.handler(({ context, input }) =>
    getPieceStatistics(context.database, input),
  ),
};
