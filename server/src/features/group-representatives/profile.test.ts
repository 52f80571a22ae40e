import { createRepresentative } from '../../../../test/factories/group-representatives';
import { buildGroupInput } from '../../../../test/factories/groups';
import { createEditor } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

function saveProfile({ client, groupId }, values) {
  return client.groupRepresentatives.updateGroupProfile({ groupId, kana: null, intro: null, ...values });
}

async function saveProfileAsEditor({ groupId }, values) {
  await saveProfile({ ...(await createEditor(server)), groupId }, values);
}

async function getPublicIntro({ groupId }) {
  return (await server.client.groups.get({ groupId })).intro;
}

test('a reading that a representative saves finds the group', async () => {
  const representative = await createRepresentative(server);

  await saveProfile(representative, { kana: 'さくらがわ' });

  expect((await server.client.groups.search({ text: 'サクラガワ' })).items).toMatchObject([
    { id: representative.groupId },
  ]);
});

test('an editor can change the profile of any group', async () => {
  const representative = await createRepresentative(server);

  await saveProfileAsEditor(representative, { intro: '部員72名' });

  expect(await getPublicIntro(representative)).toBe('部員72名');
});

test('of two simultaneous saves of one revision, one is refused', async () => {
  const representative = await createRepresentative(server);

  const results = await Promise.allSettled(
    ['A案', 'B案'].map((intro) => saveProfile(representative, { intro, expectedRevision: 1 })),
  );

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: { code: 'STALE_POST' } }]);
});

test("a save does not overwrite the reading from an editor's later edit of the group", async () => {
  const representative = await createRepresentative(server);
  const editor = await createEditor(server);
  await editor.client.groups.update({ ...buildGroupInput({ kana: 'しらなみ' }), groupId: representative.groupId });

  const response = saveProfile(representative, { intro: '部員72名', expectedRevision: 1 });

  await expect(response).rejects.toMatchObject({ code: 'STALE_POST' });
});

test('a retried save succeeds without a new revision', async () => {
  const { client, groupId } = await createRepresentative(server);
  await saveProfile({ client, groupId }, { intro: '部員72名', expectedRevision: 1 });

  await saveProfile({ client, groupId }, { intro: '部員72名', expectedRevision: 1 });

  expect(await client.groupRepresentatives.getGroupProfile({ groupId })).toMatchObject({ revision: 2 });
});

test('a save without expectedRevision replaces any revision', async () => {
  const representative = await createRepresentative(server);
  await saveProfile(representative, { intro: 'A案' });

  await saveProfile(representative, { intro: 'B案' });

  expect(await getPublicIntro(representative)).toBe('B案');
});

test.each(['kana', 'intro'])('refuses a blocked word in %s', async (fieldName) => {
  const response = saveProfile(await createRepresentative(server), { [fieldName]: '死ね' });

  await expect(response).rejects.toMatchObject({ code: 'PROFILE_NOT_ALLOWED' });
});

test('accepts contact details', async () => {
  const representative = await createRepresentative(server);

  await saveProfile(representative, { intro: '見学は band@example.jp へ' });

  expect(await getPublicIntro(representative)).toBe('見学は band@example.jp へ');
});

test('a representative can keep a line with a blocked word that an editor entered', async () => {
  const representative = await createRepresentative(server);
  await saveProfileAsEditor(representative, { intro: '死ね' });

  await saveProfile(representative, { intro: '死ね\n部員72名' });

  expect(await getPublicIntro(representative)).toContain('部員72名');
});

test("a save leaves another group's profile unchanged", async () => {
  const otherRepresentative = await createRepresentative(server);

  await saveProfile(await createRepresentative(server), { intro: '部員72名' });

  expect(await getPublicIntro(otherRepresentative)).toBeNull();
});

test('the form gets the profile of the given group', async () => {
  await createRepresentative(server);
  const { client, groupId } = await createRepresentative(server);

  expect(await client.groupRepresentatives.getGroupProfile({ groupId })).toMatchObject({ id: groupId });
});
