import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import { forAnyone, forEditor } from '../../http/access';
import { listGroupResults } from './group-result-queries';
import { getFilterOptions, listCompetitionsByStatus, listPublishedCompetitions } from './list-queries';
import { listRevisions } from './revision-queries';
import {
  deleteDraft,
  getCompetition,
  getPublishedCompetition,
  previewPublication,
  saveCompetition,
  withdrawCompetition,
} from './service';

export const competitionsRoutes = {
  list: forAnyone.competitions.list.handler(({ context, input }) =>
    listPublishedCompetitions(context.database, input, getTokyoDate(context.clock.getCurrentTime())),
  ),
  getFilterOptions: forAnyone.competitions.getFilterOptions.handler(({ context }) =>
    getFilterOptions(context.database),
  ),
  get: forAnyone.competitions.get.handler(({ context, input }) =>
    getPublishedCompetition(context, input.competitionId),
  ),
  listGroupResults: forAnyone.competitions.listGroupResults.handler(({ context, input }) =>
    listGroupResults(context.database, input),
  ),
  listForEditor: forEditor.competitions.listForEditor.handler(({ context, input }) =>
    listCompetitionsByStatus(context.database, input),
  ),
  getForEditor: forEditor.competitions.getForEditor.handler(({ context, input }) =>
    getCompetition(context, input.competitionId),
  ),
  listRevisions: forEditor.competitions.listRevisions.handler(({ context, input }) =>
    listRevisions(context.database, input),
  ),
  previewPublication: forEditor.competitions.previewPublication.handler(({ context, input }) =>
    previewPublication(context, [input]),
  ),
  save: forEditor.competitions.save.handler(({ context, input }) => saveCompetition(context, input)),
  withdraw: forEditor.competitions.withdraw.handler(({ context, input }) => withdrawCompetition(context, input)),
  deleteDraft: forEditor.competitions.deleteDraft.handler(({ context, input }) => deleteDraft(context, input)),
};
