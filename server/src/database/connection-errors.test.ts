import { describeCommandError } from './connection-errors';

test.each([
  ['ECONNREFUSED', 'Cannot connect to PostgreSQL at db.example:5432'],
  ['28P01', 'rejected the login of user "band"'],
  ['3D000', 'Database "results" does not exist'],
  ['42P01', 'Database "results" is not migrated'],
  ['ENOENT', 'original message'],
])('describes the error code %s with "%s"', (code, expectedText) => {
  const error = Object.assign(new Error('original message'), { code });

  expect(describeCommandError(error, 'postgres://band@db.example:5432/results')).toContain(expectedText);
});
