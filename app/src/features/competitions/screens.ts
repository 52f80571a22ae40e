import type { ScreenRegistry } from '../../navigation/types';
import { CompetitionDetailScreen } from './competition-detail-screen';
import { CompetitionCreationScreen, CompetitionEditScreen } from './editor/competition-form-screens';
import { EditorCompetitionListScreen } from './editor/competition-list-screen';
import { RevisionListScreen } from './editor/revision-list-screen';
import { ResultsHomeScreen } from './results-home-screen';

declare global {
  interface ScreenParameters {
    /** `revision` comes from a push: the screen shows at least that revision. */
    CompetitionDetail: { competitionId: string; revision?: string };
    CompetitionCreation: undefined;
    CompetitionEdit: { competitionId: string };
    EditorCompetitionList: undefined;
    RevisionList: { competitionId: string };
  }
}

export const competitionsScreens = {
  ResultsHome: { component: ResultsHomeScreen },
  CompetitionDetail: { component: CompetitionDetailScreen, linkPath: 'competitions/:competitionId' },
  CompetitionCreation: { component: CompetitionCreationScreen },
  CompetitionEdit: { component: CompetitionEditScreen },
  EditorCompetitionList: { component: EditorCompetitionListScreen },
  RevisionList: { component: RevisionListScreen },
} satisfies Partial<ScreenRegistry>;
