import type { ScreenRegistry } from '../../navigation/types';

declare global {
  interface ScreenParameters {
    FlyerGenerator: { concertId: string };
  }
}

export const flyerGeneratorScreens = {
  FlyerGenerator: { component: () => null },
} satisfies Partial<ScreenRegistry>;
