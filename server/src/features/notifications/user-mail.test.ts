import { createUser } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';
import { enqueueUserMail } from './user-mail';

const server = setUpTestServer();

function buildMail(text: string) {
  return { ja: { subject: 'お知らせ', text }, en: { subject: 'Notice', text } };
}

test.each([
  ['ja', 'お知らせ'],
  ['en', 'Notice'],
])('a user with locale=%s gets the subject %s', async (locale, expectedSubject) => {
  const user = await createUser(server, { locale });

  await enqueueUserMail(server.database, user.id, buildMail(''));
  await server.waitForJobs();

  expect(server.mails).toMatchObject([{ subject: expect.stringContaining(expectedSubject) }]);
});

test('each of ten pending mails reaches its own user once', async () => {
  const users = await Promise.all(Array.from({ length: 10 }, () => createUser(server)));

  await server.database.transaction().execute(async (transaction) => {
    for (const user of users) await enqueueUserMail(transaction, user.id, buildMail(user.id));
  });
  await server.waitForJobs();

  expect(server.mails.map(({ to, text }) => [to, text.trim()]).sort()).toEqual(
    users.map(({ email, id }) => [email, id]).sort(),
  );
});
