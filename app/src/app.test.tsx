import { fireEvent, screen } from '@testing-library/react-native';
import { PAGE_SIZE } from '@wind-band/contract/fields';
import { pressButton, typeText } from '../../test/app/actions';
import { createDevice } from '../../test/app/device';
import { renderApp, startApp } from '../../test/app/render-app';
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
