import { ANYONE, USER, type AccessTable } from './roles';

export const supportMessagesAccess: AccessTable = {
  'GET /api/v1/public/groups/{groupId}/support-messages': ANYONE,
  'GET /api/v1/me/groups/{groupId}/hidden-support-messages': USER,
  'PUT /api/v1/me/support-messages/{messageId}': USER,
  'DELETE /api/v1/me/support-messages/{messageId}': USER,
};
