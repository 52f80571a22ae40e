import type { ScreenRegistry } from '../../navigation/types';
import { ColumnListScreen } from './column-list-screen';
import { ColumnScreen } from './column-screen';
import { ColumnCreationScreen, ColumnEditScreen } from './editor/column-form-screens';
import { EditorColumnListScreen } from './editor/editor-column-list-screen';

declare global {
  interface ScreenParameters {
    ColumnList: undefined;
    Column: { columnId: string };
    EditorColumnList: undefined;
    ColumnCreation: undefined;
    ColumnEdit: { columnId: string };
  }
}

export const columnsScreens = {
  ColumnList: { component: ColumnListScreen },
  Column: { component: ColumnScreen, linkPath: 'columns/:columnId' },
  EditorColumnList: { component: EditorColumnListScreen },
  ColumnCreation: { component: ColumnCreationScreen },
  ColumnEdit: { component: ColumnEditScreen },
} satisfies Partial<ScreenRegistry>;
