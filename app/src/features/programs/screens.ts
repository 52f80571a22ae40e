import type { ScreenRegistry } from '../../navigation/types';

export const programsScreens = {} satisfies Partial<ScreenRegistry>;
