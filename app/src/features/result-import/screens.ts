import type { ScreenRegistry } from '../../navigation/types';

declare global {
  interface ScreenParameters {
    ResultImport: { competitionId?: string };
  }
}

export const resultImportScreens = {
  ResultImport: { component: () => null },
} satisfies Partial<ScreenRegistry>;
