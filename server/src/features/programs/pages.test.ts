import { createConcert } from '../../../../test/factories/concerts';
import { createImage } from '../../../../test/factories/media';
import { createOrganizer } from '../../../../test/factories/organizers';
import { buildProgramItem, saveProgram } from '../../../../test/factories/programs';
import { createUser } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';
import { setUpBrowser } from '../../../../test/web/browser';

const server = setUpTestServer();
const browser = setUpBrowser();

const MEMBERS = [{ instrument: 'ホルン', names: ['佐藤 葵'] }];

async function fetchPageHtml(concertId: string): Promise<string> {
  return (await fetch(`${server.url}/concerts/${concertId}`)).text();
}

test('previews the link with the title and flyer', async () => {
  const flyer = await createImage(server, await createUser(server));
  const concert = await createConcert(server, { title: '春の演奏会', flyerMediaId: flyer.id });

  const pageHtml = await fetchPageHtml(concert.id);

  expect(pageHtml).toContain('<meta property="og:title" content="春の演奏会"');
  expect(pageHtml).toContain(`<meta property="og:image" content="https://windband.example${flyer.url}"`);
});

test('has an open-in-app link', async () => {
  const concert = await createConcert(server);

  expect(await fetchPageHtml(concert.id)).toContain(`windband://concerts/${concert.id}`);
});

test.each(['submitted', 'rejected', 'withdrawn'])('answers 404 for a %s concert', async (status) => {
  const concert = await createConcert(server, { status });

  expect((await fetch(`${server.url}/concerts/${concert.id}`)).status).toBe(404);
});

test('omits a draft program', async () => {
  const organizer = await createOrganizer(server);
  await saveProgram(organizer, { published: false, items: [buildProgramItem({ title: '宝島' })] });

  expect(await fetchPageHtml(organizer.concertId)).not.toContain('宝島');
});

test("omits members' names unless the organizer turns them on", async () => {
  const organizer = await createOrganizer(server);
  await saveProgram(organizer, { members: MEMBERS, showsMembersOnWeb: false });

  expect(await fetchPageHtml(organizer.concertId)).not.toContain('佐藤 葵');
});

test("keeps search engines from a page with members' names", async () => {
  const organizer = await createOrganizer(server);
  await saveProgram(organizer, { members: MEMBERS, showsMembersOnWeb: true });

  const pageHtml = await fetchPageHtml(organizer.concertId);

  expect(pageHtml).toContain('佐藤 葵');
  expect(pageHtml).toContain('<meta name="robots" content="noindex, noarchive"');
});

test.each([true, false])('links to booking only while it is open (isBookingOpen=%s)', async (isBookingOpen) => {
  const { concertId } = await createOrganizer(server);
  await server.database
    .insertInto('ticketSetting')
    .values({ concertId, capacity: 10, maxPartySize: 2, isBookingOpen })
    .execute();

  expect((await fetchPageHtml(concertId)).includes(`/concerts/${concertId}/book`)).toBe(isBookingOpen);
});

test.each([true, false])('links to the survey only while it is open (isOpen=%s)', async (isOpen) => {
  const { concertId } = await createOrganizer(server);
  await server.database.insertInto('survey').values({ concertId, questions: '[]', isOpen }).execute();

  expect((await fetchPageHtml(concertId)).includes(`/concerts/${concertId}/survey`)).toBe(isOpen);
});

test('Chromium shows markup in each of the 12 text fields as text', async () => {
  const text = '"><b>x</b>';
  const organizer = await createOrganizer(server, { title: text, venue: text, admissionNote: text });
  await saveProgram(organizer, {
    greeting: text,
    items: [
      buildProgramItem({ kind: 'part', title: text, notes: text }),
      buildProgramItem({ title: text, composer: text, arranger: text, notes: text }),
    ],
    members: [{ instrument: text, names: [text] }],
    showsMembersOnWeb: true,
  });

  const page = await browser.openPage(`${server.url}/concerts/${organizer.concertId}`);

  expect((await page.locator('main').innerText()).split(text).length - 1).toBe(12);
  expect(await page.locator('b').count()).toBe(0);
});
