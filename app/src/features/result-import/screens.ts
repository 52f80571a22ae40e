import type { ScreenRegistry } from '../../navigation/types';
import { ResultImportScreen } from './result-import-screen';

declare global {
  interface ScreenParameters {
    /** With `competitionId`, the sheet is merged into that competition. */
    ResultImport: { competitionId?: string };
  }
}

export const resultImportScreens = {
  ResultImport: { component: ResultImportScreen },
} satisfies Partial<ScreenRegistry>;
