import { EDITOR, USER, type AccessTable } from './roles';

export const contributionsAccess: AccessTable = {
  'GET /api/v1/me/contributions': USER,
  'PUT /api/v1/me/contributions/{contributionId}': USER,
  'GET /api/v1/editor/contributions/{contributionId}': EDITOR,
  'POST /api/v1/editor/contributions/{contributionId}/acceptance': EDITOR,
  'POST /api/v1/editor/contributions/{contributionId}/rejection': EDITOR,
};
