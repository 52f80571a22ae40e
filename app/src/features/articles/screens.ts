import type { ScreenRegistry } from '../../navigation/types';

export const articlesScreens = {} satisfies Partial<ScreenRegistry>;
