import type { FlyerContent } from '@wind-band/contract/flyer-generator';
import type { ScreenRegistry } from '../../navigation/types';
import { FlyerContentScreen } from './flyer-content-screen';
import { FlyerDesignScreen } from './flyer-design-screen';

declare global {
  interface ScreenParameters {
    FlyerGenerator: { concertId: string };
    FlyerDesign: { concertId: string; content: FlyerContent };
  }
}

export const flyerGeneratorScreens = {
  FlyerGenerator: { component: FlyerContentScreen },
  FlyerDesign: { component: FlyerDesignScreen },
} satisfies Partial<ScreenRegistry>;
