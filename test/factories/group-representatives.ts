import type { RepresentativeApplication } from '@wind-band/server/database/schema';
import type { Insertable } from 'kysely';
import type { TestServer } from '../server/test-server';
import { createGroup } from './groups';
import { createUser } from './users';

type ApplicationValues = Partial<Insertable<RepresentativeApplication>> & { userId: string };

/** Stores a pending application without a proof photo. */
export function createApplication(server: TestServer, values: ApplicationValues) {
  return server.database
    .insertInto('representativeApplication')
    .values({ roleTitle: '顧問', note: '学校の代表番号におかけください', ...values })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Creates a signed-in user who is an approved representative of `group`, or of a new group. */
export async function createRepresentative(server: TestServer, group?: { id: string }) {
  const groupId = (group ?? (await createGroup(server))).id;
  const user = await createUser(server);
  const application = await createApplication(server, { userId: user.id, groupId, status: 'approved' });
  return { ...user, groupId, applicationId: application.id };
}
