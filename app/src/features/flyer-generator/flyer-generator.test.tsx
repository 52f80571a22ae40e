import { screen, waitFor } from '@testing-library/react-native';
import { openTab, pressButton, typeText } from '../../../../test/app/actions';
import { openOrganizerTool } from '../../../../test/app/menu-actions';
import { renderApp, startApp } from '../../../../test/app/render-app';
import { createOrganizer } from '../../../../test/factories/organizers';
import { setUpTestServer } from '../../../../test/server/test-server';

const RENDER_WAIT = { timeout: 60_000 };

const server = setUpTestServer();

async function openDesignScreen() {
  const device = await renderApp(server, { user: await createOrganizer(server) });
  await openOrganizerTool('Flyer generator');
  await pressButton('Choose a design');
  return device;
}

async function requestBackground() {
  await pressButton('AI background');
  await typeText('Describe the picture', '星空');
  await pressButton('Send and generate');
}

test('shares a flyer with a generated background', async () => {
  const device = await openDesignScreen();

  await requestBackground();
  await screen.findByRole('radio', { name: 'Background 1', checked: true });
  await pressButton('Share');

  await waitFor(() => expect(device.fileSharing.sharedFiles).toHaveLength(1), RENDER_WAIT);
});

test('shows the template while the image service is down', async () => {
  server.imageGenerator.setFailure(new Error('unreachable'));
  await openDesignScreen();

  await requestBackground();
  await screen.findByText(/Backgrounds cannot be generated right now/);
  await pressButton('Close');

  expect(await screen.findByLabelText('Preview of the flyer', {}, RENDER_WAIT)).toBeOnTheScreen();
});

test('the next flyer keeps the edited text and follows the concert in the rest', async () => {
  const device = await renderApp(server, { user: await createOrganizer(server) });
  await openOrganizerTool('Flyer generator');
  await typeText('Subtitle (optional)', '春の響き');
  await pressButton('Choose a design');
  await screen.findByLabelText('Preview of the flyer', {}, RENDER_WAIT);
  await server.database.updateTable('concert').set({ venue: '県民ホール' }).execute();

  await startApp(device);
  await openOrganizerTool('Flyer generator');

  expect(await screen.findByDisplayValue('春の響き')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('県民ホール')).toBeOnTheScreen();
});

test('edited text is not listed as an unsent flyer', async () => {
  await renderApp(server, { user: await createOrganizer(server) });
  await openOrganizerTool('Flyer generator');
  await typeText('Subtitle (optional)', '春の響き');

  await openTab('concerts');
  await screen.findByText('第30回定期演奏会');

  expect(screen.queryByText('Unsent flyer')).not.toBeOnTheScreen();
});
