import { ANYONE, EDITOR, USER, type AccessTable } from './roles';

export const articlesAccess: AccessTable = {
  'GET /api/v1/public/groups/{groupId}/articles': ANYONE,
  'GET /api/v1/public/articles/{articleId}': ANYONE,
  'GET /api/v1/me/groups/{groupId}/articles': USER,
  'GET /api/v1/me/articles/{articleId}': USER,
  'PUT /api/v1/me/articles/{articleId}': USER,
  'DELETE /api/v1/me/articles/{articleId}': USER,
  'GET /api/v1/editor/articles/{articleId}': EDITOR,
};
