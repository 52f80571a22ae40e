import { EDITOR, USER, type AccessTable } from './roles';

export const resultImportAccess: AccessTable = {
  'POST /api/v1/me/result-sheet-preview': USER,
  'POST /api/v1/editor/result-import/file-text': EDITOR,
  'POST /api/v1/editor/result-import/preparation': EDITOR,
  'POST /api/v1/editor/result-import/merge-targets': EDITOR,
  'POST /api/v1/editor/result-import/publication-preview': EDITOR,
  'POST /api/v1/editor/result-import/publication': EDITOR,
};
