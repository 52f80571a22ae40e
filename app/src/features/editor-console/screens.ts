import type { ScreenRegistry } from '../../navigation/types';
import { EditorConsoleScreen } from './editor-console-screen';

declare global {
  interface ScreenParameters {
    EditorConsole: undefined;
  }
}

export const editorConsoleScreens = {
  EditorConsole: { component: EditorConsoleScreen, linkPath: 'editor' },
} satisfies Partial<ScreenRegistry>;
