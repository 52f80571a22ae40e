import { screen, waitFor } from '@testing-library/react-native';
import { chooseOption, openTab, pressButton, returnToForeground, typeText } from '../../../../test/app/actions';
import { openEditorTool } from '../../../../test/app/menu-actions';
import { renderApp, waitForToast } from '../../../../test/app/render-app';
import { buildPerformance, reviseFirstRow } from '../../../../test/factories/competitions';
import {
  acceptContribution,
  createPendingCompetition,
  reportCompetition,
  SOURCE_URL,
  submitContribution,
  submitRowValues,
} from '../../../../test/factories/contributions';
import { createImage } from '../../../../test/factories/media';
import { createEditor, createUser, readMailedCode } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

let user;
let editor;
let competition;

beforeEach(async () => {
  user = await createUser(server);
  editor = await createEditor(server);
  competition = await createPendingCompetition(server);
});

describe('a contributor', () => {
  async function openForm(deviceOptions) {
    const device = await renderApp(server, { ...deviceOptions, linkPath: `competitions/${competition.id}` });
    await pressButton('Submit correction/result');
    return device;
  }

  async function signInWithCode() {
    await typeText('Email address', user.email);
    await pressButton('Sign in with a code');
    await pressButton('Send code');
    await screen.findByLabelText('Six-digit code');
    await typeText('Six-digit code', await readMailedCode(server));
  }

  async function submitAndGetReview(device) {
    await pressButton('Submit');
    await waitForToast(device, 'Sent. An editor will review it.');
    const [contribution] = (await user.client.contributions.list({})).items;
    return editor.client.contributions.getReview({ contributionId: contribution.id });
  }

  test('submits one division of a pasted sheet', async () => {
    const device = await openForm({ user });

    await pressButton('Paste a sheet or program');
    await typeText('Sheet text', '中学校の部\n1 白樺中学校 銅賞\n高等学校の部\n1 青葉高校 金賞 代表\n2 若草高校 銀賞');
    await pressButton('Read sheet');
    await chooseOption('高等学校の部');
    await pressButton('Use 2 entries');
    await typeText('Link to the announcement', SOURCE_URL);

    expect((await submitAndGetReview(device)).proposedRows).toMatchObject([
      { id: competition.performances[0].id, award: 'gold', representative: true },
      { id: competition.performances[1].id, award: 'silver' },
    ]);
  });

  test("finds the competition's division preselected in a sheet that has several", async () => {
    await openForm({ user });

    await pressButton('Paste a sheet or program');
    await typeText('Sheet text', '中学校A\n1 白樺中学校 銅賞\n高等学校A\n1 青葉高校 金賞');
    await pressButton('Read sheet');

    expect(await screen.findByRole('radio', { name: '高等学校A' })).toBeChecked();
  });

  test("is not asked to check the rows of a sheet's other divisions", async () => {
    await openForm({ user });

    await pressButton('Paste a sheet or program');
    await typeText('Sheet text', '中学校A\n1 白樺中学校 銅賞\n高等学校A\n1 青葉高校 金賞');
    await pressButton('Read sheet');
    await screen.findByText('青葉高校');

    expect(screen.queryByText('白樺中学校')).not.toBeOnTheScreen();
  });

  test('submits a result when a program is pasted after the awards', async () => {
    const device = await openForm({ user });

    for (const text of ['1 青葉高校 金賞', '出演順\t団体名\t自由曲\n1\t青葉高校\t宝島']) {
      await pressButton('Paste a sheet or program');
      await typeText('Sheet text', text);
      await pressButton('Read sheet');
      await pressButton('Use 1 entry');
    }
    await typeText('Link to the announcement', SOURCE_URL);

    expect(await submitAndGetReview(device)).toMatchObject({ kind: 'result' });
  });

  test('returns from sign-in with the photo kept', async () => {
    const device = await openForm({});
    await pressButton('Choose from gallery');
    await screen.findByLabelText('Photo 1');

    await pressButton('Sign in to submit');
    await signInWithCode();

    expect((await submitAndGetReview(device)).sourceImage).not.toBeNull();
  });

  test('sends an added photo as a new contribution after the first attempt was reviewed', async () => {
    const device = await openForm({ user });
    await pressButton('Paste a sheet or program');
    await typeText('Sheet text', '1 青葉高校 金賞');
    await pressButton('Read sheet');
    await pressButton('Use 1 entry');
    await typeText('Link to the announcement', SOURCE_URL);
    device.network.dropsResponses = true;
    await pressButton('Submit');
    await screen.findByText(/You are offline/);
    device.network.dropsResponses = false;
    await acceptContribution(editor, (await user.client.contributions.list({})).items[0].id);
    returnToForeground();

    await pressButton('Choose from gallery');
    await screen.findByLabelText('Photo 1');
    await pressButton('Submit');
    await screen.findByText(/Your earlier attempt arrived/);

    expect((await submitAndGetReview(device)).sourceImage).not.toBeNull();
  });

  test('is asked for a source', async () => {
    await openForm({ user });

    await pressButton('Submit');

    expect(await screen.findByText('Add a photo or a link, so that an editor can check it.')).toBeOnTheScreen();
  });

  test('reports an unlisted competition', async () => {
    const device = await renderApp(server, { user });

    await pressButton(/^Report/);
    await typeText('Competition name', '北摂地区大会');
    await typeText('Division', '中学生の部');
    await typeText('Link to the announcement', SOURCE_URL);

    expect((await submitAndGetReview(device)).reportedCompetition).toMatchObject({ name: '北摂地区大会' });
  });
});

describe('an editor', () => {
  async function openReview() {
    const device = await renderApp(server, { user: editor });
    await openEditorTool('Review queue');
    await pressButton(/^Result ·/);
    return device;
  }

  async function submitUnlinkedRow() {
    const after = buildPerformance({ id: '', name: 'わかくさ' }, { groupIds: [], order: 2, award: 'gold' });
    const changes = { baseRowIds: competition.performances.map((row) => row.id), edits: [{ before: null, after }] };
    await submitContribution(user, { competitionId: competition.id, changes });
  }

  async function acceptAndListAwards(device) {
    await waitFor(() => expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen());
    await pressButton('Accept');
    await waitForToast(device, expect.stringMatching(/^Accepted/));
    const { performances } = await server.client.competitions.get({ competitionId: competition.id });
    return performances.map((row) => row.award);
  }

  test('sees the number of waiting items in the console', async () => {
    await submitRowValues(user, competition, [{ award: 'gold' }]);
    await renderApp(server, { user: editor });

    await openTab('myPage');
    await pressButton('Editor console');

    expect(await screen.findByText('1 waiting')).toBeOnTheScreen();
  });

  test('amends a change before accepting it', async () => {
    await submitRowValues(user, competition, [{ award: 'gold' }]);
    const device = await openReview();

    await pressButton('青葉高等学校');
    await chooseOption('Silver');
    await pressButton('Done');

    expect(await acceptAndListAwards(device)).toEqual(['silver', 'pending']);
  });

  test('sees a conflict above the changes', async () => {
    await submitRowValues(user, competition, [{ award: 'gold' }, { award: 'bronze' }]);
    await reviseFirstRow(server, competition, { award: 'silver' });

    await openReview();

    const headings = await screen.findAllByText(/^(Not applied|1 change)$/);
    expect(headings.map((heading) => heading.props.children)).toEqual(['Not applied', '1 change']);
  });

  test('keeps the other changes when one conflicts with an edit made during the review', async () => {
    await submitRowValues(user, competition, [{ award: 'gold' }, { award: 'bronze' }]);
    const device = await openReview();
    await screen.findByText('2 changes');
    await reviseFirstRow(server, competition, { award: 'silver' });

    await pressButton('Accept');
    await pressButton('Load their changes');
    await screen.findByText('Not applied');

    expect(await acceptAndListAwards(device)).toEqual(['silver', 'bronze']);
  });

  test('cannot accept the rows of a contribution that was replaced during the review', async () => {
    const contributionId = await submitRowValues(user, competition, [{ award: 'gold' }]);
    const device = await openReview();
    await screen.findByText('1 change');
    await submitRowValues(user, competition, [{ award: 'silver' }], { contributionId, note: '再送します' });
    device.push.receiveNotification();
    await screen.findByText('再送します');

    await pressButton('Accept');

    expect(await screen.findByText(/sent this again after you opened it/)).toBeOnTheScreen();
  });

  test('is warned before accepting a photo that is not transcribed', async () => {
    const photo = await createImage(server, user);
    await submitContribution(user, { competitionId: competition.id, sourceImageId: photo.id });
    const device = await openReview();

    await acceptAndListAwards(device);

    expect(device.dialogs.confirm).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringMatching(/^No entry changes/) }),
    );
  });

  test('transcribes a photo', async () => {
    const photo = await createImage(server, user);
    await submitContribution(user, { competitionId: competition.id, sourceImageId: photo.id, sourceUrl: null });
    const device = await openReview();

    await pressButton('Transcribe from the source');
    await typeText('Sheet text', '1 青葉高校 金賞\n2 若草高校 銅賞');
    await pressButton('Read sheet');
    await pressButton('Use 2 entries');

    expect(await acceptAndListAwards(device)).toEqual(['gold', 'bronze']);
  });

  test('links an unmatched name to the group of an existing row without adding a row', async () => {
    await submitUnlinkedRow();
    const device = await openReview();

    await pressButton('Not linked to a group yet');
    await pressButton('Choose a group');
    await pressButton('若草高等学校');
    await pressButton('Done');

    expect(await acceptAndListAwards(device)).toEqual(['pending', 'gold']);
  });

  test('cannot accept while an entry has no group', async () => {
    await submitUnlinkedRow();

    await openReview();

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeDisabled();
  });

  test('applies a reported competition to the listed one that it duplicates', async () => {
    await reportCompetition(user, competition.performances[0].groups, { name: '府大会' });
    const device = await openReview();

    await pressButton('Apply to');
    await chooseOption('大阪府吹奏楽コンクール 高等学校A');

    expect(await acceptAndListAwards(device)).toEqual(['gold', 'pending']);
  });

  test("rejects with a reason that appears on the contributor's My Page", async () => {
    await submitRowValues(user, competition, [{ award: 'gold' }]);
    const device = await openReview();

    await pressButton('Reject');
    await typeText('Reason', '出典と一致しません');
    await pressButton('Reject and notify');
    await waitForToast(device, 'Rejected');
    await renderApp(server, { user });
    await openTab('myPage');

    expect(await screen.findByText('Reason: 出典と一致しません')).toBeOnTheScreen();
  });
});
