import type { ScreenRegistry } from '../../navigation/types';
import { ProgramBuilderScreen } from './builder/program-builder-screen';
import { ProgramScreen } from './program-screen';

declare global {
  interface ScreenParameters {
    Program: { concertId: string };
    ProgramBuilder: { concertId: string };
  }
}

export const programsScreens = {
  Program: { component: ProgramScreen },
  ProgramBuilder: { component: ProgramBuilderScreen },
} satisfies Partial<ScreenRegistry>;
