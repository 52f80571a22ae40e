import { screen, waitFor } from '@testing-library/react-native';
import { openTab, pressButton, selectSegment, typeText } from '../../../../../test/app/actions';
import { createDevice, type DeviceOptions } from '../../../../../test/app/device';
import { startApp } from '../../../../../test/app/render-app';
import type { TestOrganizer } from '../../../../../test/factories/organizers';
import {
  createDoorInvitation,
  createTicketOrganizer,
  getTicketOverview,
  issueTicket,
} from '../../../../../test/factories/tickets';
import { createUser } from '../../../../../test/factories/users';
import { setUpTestServer } from '../../../../../test/server/test-server';

const server = setUpTestServer();

async function startWithCamera(options: DeviceOptions, permission = 'granted') {
  const device = createDevice(server, options);
  device.camera.permission = permission;
  await startApp(device);
  return device;
}

function openManagement(organizer: TestOrganizer) {
  return startWithCamera({ user: organizer, linkPath: `organizer/concerts/${organizer.concertId}/tickets` });
}

/** Opens an invitation on a signed-out phone. */
async function openDoorScanner(permission?: string) {
  const organizer = await createTicketOrganizer(server);
  const ticket = await issueTicket(organizer);
  const invitation = await createDoorInvitation(organizer);
  return {
    organizer,
    ticket,
    invitation,
    device: await startWithCamera({ linkPath: `door/${invitation.code}` }, permission),
  };
}

test('a helper without an account checks in through the link that the organizer shares', async () => {
  const organizer = await createTicketOrganizer(server);
  const ticket = await issueTicket(organizer, '山田 花子');
  const organizerDevice = await openManagement(organizer);
  await pressButton('Door staff');
  await pressButton('New invitation');
  await typeText('Door or helper', '東口');
  await pressButton('Create invitation');
  await pressButton('東口');
  await pressButton('Share link');
  const [linkPath] = organizerDevice.links.shareText.mock.lastCall[0].match(/door\/\w+/);

  const helperDevice = await startWithCamera({ linkPath });
  await helperDevice.scanner.presentCode(ticket.code);

  expect(await screen.findByText('Checked in')).toBeOnTheScreen();
  expect(screen.getByText('No. 1 · 山田 花子')).toBeOnTheScreen();
});

test('a code held before the camera is one scan', async () => {
  const { ticket, device } = await openDoorScanner();
  await device.scanner.presentCode(ticket.code);
  await screen.findByText('Checked in');

  device.scanner.holdCode(ticket.code, 60_000);
  await device.scanner.presentCode('another code');

  await screen.findByText('Unknown code');
  expect(device.scanner.playHaptic.mock.calls).toEqual([['success'], ['error']]);
});

test('the panel stops showing success while it waits for the next code', async () => {
  const { ticket, device } = await openDoorScanner();

  await device.scanner.presentCode(ticket.code);

  await screen.findByText('Previous: No. 1 · 山田 花子');
  expect(screen.queryByText('Checked in')).not.toBeOnTheScreen();
});

test('with no connection a scan does not show success', async () => {
  const { ticket, device } = await openDoorScanner();
  await screen.findByText('Point the camera at a ticket');
  device.network.setConnected(false);

  await device.scanner.presentCode(ticket.code);

  expect(await screen.findByText('Could not check this ticket')).toBeOnTheScreen();
  expect(device.scanner.playHaptic.mock.calls).toEqual([['error']]);
});

test.each([
  ['the retry button', () => pressButton('Check again')],
  ['presenting the code again', (device, code) => device.scanner.presentCode(code)],
])('after a lost response, %s is not a second scan', async (_description, retryScan) => {
  const { ticket, device } = await openDoorScanner();
  await screen.findByText('Point the camera at a ticket');
  device.network.dropsResponses = true;
  await device.scanner.presentCode(ticket.code);
  await screen.findByText('Could not check this ticket');
  device.network.dropsResponses = false;

  await retryScan(device, ticket.code);

  expect(await screen.findByText('Checked in')).toBeOnTheScreen();
});

test('a revoked invitation says so on the next scan', async () => {
  const { organizer, ticket, invitation, device } = await openDoorScanner();
  await screen.findByText('Point the camera at a ticket');
  await organizer.client.tickets.revokeInvitation({ concertId: organizer.concertId, invitationId: invitation.id });

  await device.scanner.presentCode(ticket.code);

  expect(await screen.findByText(/has expired or was revoked/)).toBeOnTheScreen();
});

test('the camera turns off when the screen loses focus', async () => {
  const { device } = await openDoorScanner();
  await waitFor(() => expect(device.scanner.isCameraOn()).toBe(true));

  await openTab('favorites');

  await waitFor(() => expect(device.scanner.isCameraOn()).toBe(false));
});

test('with the camera denied, the scanner links to Settings', async () => {
  const { device } = await openDoorScanner('denied');

  await pressButton('Open Settings');

  await waitFor(() => expect(device.links.openSettings).toHaveBeenCalled());
});

test('with the camera denied, the scanner starts if the system prompts again and the helper allows it', async () => {
  const { device } = await openDoorScanner('denied');
  device.camera.requestPermission.mockResolvedValue('granted');

  await pressButton('Open Settings');

  await screen.findByText('Point the camera at a ticket');
  expect(device.links.openSettings).not.toHaveBeenCalled();
});

test('the organizer undoes a scan', async () => {
  const organizer = await createTicketOrganizer(server);
  const ticket = await issueTicket(organizer);
  const device = await openManagement(organizer);
  await pressButton('Start check-in');
  await device.scanner.presentCode(ticket.code);
  await screen.findByText('1 of 1 checked in');

  await pressButton('Undo check-in');

  expect(await screen.findByText('0 of 1 checked in')).toBeOnTheScreen();
});

test('the organizer finds a guest by name and checks them in', async () => {
  const organizer = await createTicketOrganizer(server);
  await issueTicket(organizer, '髙橋 健一');
  await issueTicket(organizer, '山田 花子');
  await openManagement(organizer);
  await pressButton('Start check-in');
  await selectSegment('Search by name');
  await screen.findByText('山田 花子');

  await typeText('Name or ticket number', '高橋');
  await waitFor(() => expect(screen.queryByText('山田 花子')).not.toBeOnTheScreen());
  await pressButton('髙橋 健一');
  await pressButton('Check in');

  await screen.findByText(/Checked in at/);
  expect(await getTicketOverview(organizer)).toMatchObject({ checkedInCount: 1 });
});

test('a helper returns to the scanner from My Page without the link', async () => {
  await openDoorScanner();
  await screen.findByText('Point the camera at a ticket');

  await openTab('myPage');
  await pressButton('Scan tickets at the door');

  expect(await screen.findByText('Point the camera at a ticket')).toBeOnTheScreen();
});

test('signing out removes the door invitation from the phone', async () => {
  const invitation = await createDoorInvitation(await createTicketOrganizer(server));
  const device = await startWithCamera({ user: await createUser(server), linkPath: `door/${invitation.code}` });
  await screen.findByText('Point the camera at a ticket');
  await openTab('myPage');
  await screen.findByText('Scan tickets at the door');

  await pressButton('Sign out');

  await screen.findByText('Guest');
  expect(device.storage.getItem('door-invitation-code')).toBeNull();
});
