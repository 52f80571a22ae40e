import { randomUUID } from 'node:crypto';
import { createEditor, createGuest, createUser } from '../factories/users';
import { listRoutes } from '../server/route-list';
import { setUpTestServer } from '../server/test-server';
import { ACCESS_TABLE } from './access-table';
import { ROLES, type Role } from './roles';

const server = setUpTestServer();

const ROLE_FACTORIES = { signedOut: async () => null, guest: createGuest, user: createUser, editor: createEditor };
const ROLE_ERROR_PATTERN = /"code":"(UNAUTHORIZED|SIGN_IN_REQUIRED|EDITOR_REQUIRED)"/;

// The role is checked before the input, so a request with random ids and no body shows whether the role is admitted.
async function isRoleAdmitted(route: string, role: Role): Promise<boolean> {
  const [method, pathPattern] = route.split(' ');
  const user = await ROLE_FACTORIES[role](server);
  const headers = user === null ? {} : { authorization: `Bearer ${user.token}` };
  const response = await fetch(server.url + pathPattern.replace(/{\w+}/g, randomUUID()), { method, headers });
  return !ROLE_ERROR_PATTERN.test(await response.text());
}

test('the access table lists every route and no other', () => {
  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(listRoutes().sort());
});

test.each(Object.entries(ACCESS_TABLE))('%s admits only %j', async (route, expectedRoles) => {
  const admissions = await Promise.all(ROLES.map((role) => isRoleAdmitted(route, role)));

  expect(ROLES.filter((_role, roleIndex) => admissions[roleIndex])).toEqual(expectedRoles);
});
