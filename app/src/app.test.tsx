import { fireEvent, screen } from '@testing-library/react-native';
import { PAGE_SIZE } from '@wind-band/contract/fields';
import { openTab, pressButton, typeText } from '../../test/app/actions';
import { createDevice } from '../../test/app/device';
import { renderApp, startApp, waitForToast } from '../../test/app/render-app';
import { createCompetition } from '../../test/factories/competitions';
import { createTicketOrganizer } from '../../test/factories/tickets';
import { setUpTestServer } from '../../test/server/test-server';

const server = setUpTestServer();

test('links to two records of one screen keep their input apart', async () => {
  const firstOrganizer = await createTicketOrganizer(server);
  const secondOrganizer = await createTicketOrganizer(server);
  const device = await renderApp(server, { linkPath: `concerts/${firstOrganizer.concertId}/book` });
  await typeText('Your name', '山田');
  device.links.receiveUrl(`windband://concerts/${secondOrganizer.concertId}/book`);
  await screen.findByDisplayValue('');
  await typeText('Your name', '佐藤');

  device.links.receiveUrl(`windband://concerts/${firstOrganizer.concertId}/book`);

  expect(await screen.findByDisplayValue('山田')).toBeOnTheScreen();
});

test("Android's back button closes a sheet", async () => {
  await renderApp(server);
  await pressButton('Prefecture');

  fireEvent(await screen.findByTestId('sheet'), 'requestClose');

  expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen();
});

test('an open sheet does not cover the screen that a push opens', async () => {
  const competition = await createCompetition(server);
  const device = await renderApp(server);
  await pressButton('Prefecture');
  await screen.findByTestId('sheet');

  device.push.tapNotification({ type: 'result', targetId: competition.id });
  await screen.findByText(competition.sourceNote);

  expect(screen.queryByTestId('sheet', { includeHiddenElements: true })).toBeNull();
});

describe('a booking that succeeds late', () => {
  async function startSlowBooking() {
    const { concertId } = await createTicketOrganizer(server);
    const device = await renderApp(server, { linkPath: `concerts/${concertId}/book` });
    await typeText('Your name', '山田');
    const resumeRequests = device.network.pauseRequests();
    await pressButton('Book');
    await screen.findByRole('button', { name: 'Book', busy: true });

    async function completeBooking() {
      resumeRequests();
      await waitForToast(device, 'Booked');
    }
    return { device, completeBooking };
  }

  test('keeps the screen that the user went back to', async () => {
    const { completeBooking } = await startSlowBooking();
    await openTab('results');
    await screen.findByText('No results published yet');

    await completeBooking();

    expect(screen.getByText('No results published yet')).toBeOnTheScreen();
  });

  test('keeps the screen that a link opened above the form', async () => {
    const { device, completeBooking } = await startSlowBooking();
    device.links.receiveUrl('windband://plan');
    await screen.findByText('Compare plans');

    await completeBooking();

    expect(screen.getByText('Compare plans')).toBeOnTheScreen();
  });
});

test('a draft that lacks a field of the form can be submitted', async () => {
  const { concertId } = await createTicketOrganizer(server);
  const device = createDevice(server, { linkPath: `concerts/${concertId}/book` });
  device.storage.setItem(`draft:anonymous:booking:${concertId}`, JSON.stringify({ holderName: '山田' }));
  await startApp(device);
  await screen.findByDisplayValue('山田');

  await pressButton('Book');

  expect(await screen.findByRole('img', { name: 'QR code' })).toBeOnTheScreen();
});

describe('a paged list whose second page fails', () => {
  async function scrollToFailedPage() {
    await Promise.all(Array.from({ length: PAGE_SIZE + 1 }, () => createCompetition(server, { name: '北摂地区大会' })));
    const device = createDevice(server);
    const { fetch } = device.network;
    const fetchSecondPage = jest.fn(async () => Response.json({ code: 'INTERNAL_SERVER_ERROR' }, { status: 500 }));
    device.network.fetch = (url, init) => (url.includes('cursor=') ? fetchSecondPage() : fetch(url, init));
    await startApp(device);
    await scrollToEnd();
    await screen.findByText('Try again');
    return fetchSecondPage;
  }

  async function scrollToEnd() {
    const [row] = await screen.findAllByText('北摂地区大会');
    fireEvent(row, 'endReached');
  }

  test('does not request it again on scrolling', async () => {
    const fetchSecondPage = await scrollToFailedPage();

    await scrollToEnd();
    await screen.findByText('Try again');

    expect(fetchSecondPage).toHaveBeenCalledTimes(1);
  });

  test('requests it again on "Try again"', async () => {
    const fetchSecondPage = await scrollToFailedPage();

    await pressButton('Try again');
    await screen.findByText('Try again');

    expect(fetchSecondPage).toHaveBeenCalledTimes(2);
  });
});
