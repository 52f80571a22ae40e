import { screen } from '@testing-library/react-native';
import { formatDate } from '@wind-band/contract/date-format';
import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import { chooseOption, openTab, pressButton, typeText } from '../app/actions';
import { renderApp } from '../app/render-app';
import { createUser } from '../factories/users';
import { setUpTestServer } from '../server/test-server';

const server = setUpTestServer();

async function createConcertInApp(): Promise<void> {
  await pressButton('New concert');
  await typeText('Title', '第1回定期演奏会');
  await pressButton('Date');
  await pressButton(formatDate(getTokyoDate(new Date()), 'en'));
  await typeText('Venue', '青葉市民会館');
  await pressButton('Prefecture of the venue');
  await chooseOption('Osaka');
  await pressButton('Create concert');
}

test('acceptance 10: a free user gets the upgrade screen, and the program builder opens after the purchase', async () => {
  await renderApp(server, { user: await createUser(server) });
  await openTab('myPage');
  await pressButton('Organizer tools');
  expect(await screen.findByText('Upgrade to use organizer tools')).toBeOnTheScreen();
  expect(await screen.findByText('¥980 / month')).toBeOnTheScreen();

  await pressButton('Subscribe to Concertmaster');
  await createConcertInApp();
  await pressButton('Program builder');

  expect(await screen.findByRole('button', { name: 'Add a piece' })).toBeEnabled();
});
