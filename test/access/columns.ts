import { ANYONE, EDITOR, USER, type AccessTable } from './roles';

export const columnsAccess: AccessTable = {
  'GET /api/v1/public/columns': ANYONE,
  'GET /api/v1/public/columns/{columnId}': ANYONE,
  'GET /api/v1/me/columns/{columnId}': USER,
  'GET /api/v1/editor/columns': EDITOR,
  'GET /api/v1/editor/columns/{columnId}': EDITOR,
  'PUT /api/v1/editor/columns/{columnId}': EDITOR,
  'DELETE /api/v1/editor/columns/{columnId}': EDITOR,
};
