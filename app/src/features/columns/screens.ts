import type { ScreenRegistry } from '../../navigation/types';

declare global {
  interface ScreenParameters {
    ColumnList: undefined;
    EditorColumnList: undefined;
  }
}

export const columnsScreens = {
  ColumnList: { component: () => null },
  EditorColumnList: { component: () => null },
} satisfies Partial<ScreenRegistry>;
