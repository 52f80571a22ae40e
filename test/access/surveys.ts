import { ANYONE, USER, type AccessTable } from './roles';

export const surveysAccess: AccessTable = {
  'GET /api/v1/public/concerts/{concertId}/survey': ANYONE,
  'POST /api/v1/concerts/{concertId}/survey/answers': ANYONE,
  'GET /api/v1/organizer/concerts/{concertId}/survey': USER,
  'PUT /api/v1/organizer/concerts/{concertId}/survey': USER,
  'POST /api/v1/organizer/concerts/{concertId}/survey/open': USER,
  'POST /api/v1/organizer/concerts/{concertId}/survey/close': USER,
  'GET /api/v1/organizer/concerts/{concertId}/survey/text-answers': USER,
  'GET /api/v1/organizer/concerts/{concertId}/survey/answers.csv': USER,
  'DELETE /api/v1/organizer/concerts/{concertId}/survey/answers': USER,
  'GET /concerts/{concertId}/survey': ANYONE,
  'POST /concerts/{concertId}/survey': ANYONE,
  'GET /concerts/{concertId}/survey/thanks': ANYONE,
};
