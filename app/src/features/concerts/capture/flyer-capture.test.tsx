import { screen, waitFor } from '@testing-library/react-native';
import { MAX_IMAGE_BYTES } from '@wind-band/contract/media';
import { openTab, pressButton, returnToForeground, typeText } from '../../../../../test/app/actions';
import { createDevice, type TestDevice } from '../../../../../test/app/device';
import { buildPhoto } from '../../../../../test/app/fakes/images';
import { renderApp, startApp } from '../../../../../test/app/render-app';
import { createUser } from '../../../../../test/factories/users';
import { setUpTestServer } from '../../../../../test/server/test-server';

const server = setUpTestServer();

async function openCamera({ promptAnswer = 'granted' } = {}): Promise<TestDevice> {
  const device = await renderApp(server, { user: await createUser(server) });
  device.camera.promptAnswer = promptAnswer;
  await openTab('concerts');
  await pressButton('Send a flyer');
  return device;
}

async function openForm(): Promise<TestDevice> {
  const device = await openCamera();
  await pressButton('Take a photo');
  await screen.findByLabelText('Title (optional)');
  return device;
}

async function sendFlyer(): Promise<void> {
  await pressButton('Send for review');
  await screen.findByText('Thank you! Your flyer is in review');
}

async function restartAndOpenDraft(device: TestDevice): Promise<void> {
  await startApp(device);
  await openTab('concerts');
  await pressButton('Unsent flyer');
}

function listConcertTitles() {
  return server.database.selectFrom('concert').select('title').execute();
}

test('links to Settings when the camera is denied', async () => {
  const device = await openCamera({ promptAnswer: 'denied' });

  await pressButton('Open Settings');

  expect(device.links.openSettings).toHaveBeenCalled();
});

test('starts the camera after it is allowed in Settings', async () => {
  const device = await openCamera({ promptAnswer: 'denied' });
  await screen.findByText('Camera access is off');

  device.camera.permission = 'granted';
  returnToForeground();

  await waitFor(() => expect(device.camera.isOn).toBe(true));
});

test('turns the camera off when the screen loses focus', async () => {
  const device = await openCamera();
  await waitFor(() => expect(device.camera.isOn).toBe(true));

  await openTab('results');

  await waitFor(() => expect(device.camera.isOn).toBe(false));
});

test('keeps no photo when the crop is cancelled', async () => {
  const device = await openCamera();
  device.images.cropPhoto.mockResolvedValueOnce(null);

  await pressButton('Take a photo');
  await waitFor(() => expect(device.images.cropPhoto).toHaveBeenCalled());

  expect(await screen.findByRole('button', { name: 'Take a photo', disabled: false })).toBeOnTheScreen();
});

test('scales the photo to at most 1600 px', async () => {
  const device = await openForm();

  expect(device.images.compressImage).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({ maxSide: 1600 }),
  );
});

test('compresses again when the first result exceeds MAX_IMAGE_BYTES', async () => {
  const device = await openCamera();
  device.images.compressImage
    .mockResolvedValueOnce({ uri: 'file:///large.jpg', byteCount: MAX_IMAGE_BYTES + 1 })
    .mockResolvedValueOnce({ uri: 'file:///small.jpg', byteCount: MAX_IMAGE_BYTES });

  await pressButton('Take a photo');
  await screen.findByLabelText('Title (optional)');

  expect(device.images.listDraftFileKeys().map(device.images.getDraftFileUri)).toEqual(['file:///small.jpg']);
});

test('explains a refused file and keeps the input', async () => {
  const device = await openCamera();
  device.images.pickFromGallery.mockResolvedValueOnce([await buildPhoto(Buffer.from('not an image'))]);
  await pressButton('Choose from gallery');
  await typeText('Title (optional)', '春の演奏会');

  await pressButton('Send for review');

  expect(await screen.findByText(/not a photo we can use/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('春の演奏会')).toBeOnTheScreen();
});

test('sends the draft of a failed upload after a restart', async () => {
  const device = await openForm();
  await typeText('Title (optional)', '春の演奏会');
  device.images.uploadDraftFile.mockRejectedValueOnce(new Error('the connection was lost'));
  await pressButton('Send for review');
  await screen.findByRole('alert');

  await restartAndOpenDraft(device);
  await sendFlyer();

  expect(await listConcertTitles()).toEqual([{ title: '春の演奏会' }]);
});

test('keeps an unsent flyer when a second one is captured and sent', async () => {
  await openForm();
  await typeText('Title (optional)', '春の演奏会');
  await pressButton('Send later');

  await pressButton('Send a flyer');
  await pressButton('Take a photo');
  await sendFlyer();
  await pressButton('Done');

  await pressButton('Unsent flyer');
  expect(await screen.findByDisplayValue('春の演奏会')).toBeOnTheScreen();
});

test('keeps the photo when the app is closed during a retake', async () => {
  const device = await openForm();
  await pressButton('Replace the photo');

  await restartAndOpenDraft(device);

  expect(await screen.findByRole('button', { name: 'Flyer' })).toBeOnTheScreen();
});

test('creates one concert when a submission whose response was lost is sent again', async () => {
  const device = await openForm();
  const uploadFile = device.images.uploadDraftFile.getMockImplementation();
  device.images.uploadDraftFile.mockImplementationOnce((fileKey, request) =>
    uploadFile(fileKey, request).finally(() => (device.network.dropsResponses = true)),
  );
  await pressButton('Send for review');
  await screen.findByText(/You are offline/);
  device.network.dropsResponses = false;

  await restartAndOpenDraft(device);
  await sendFlyer();

  expect(await listConcertTitles()).toHaveLength(1);
});

test('deletes the photo of a sent flyer at the next start', async () => {
  const device = await openForm();
  await sendFlyer();

  await startApp(device);

  expect(device.images.listDraftFileKeys()).toEqual([]);
});

test('lists no unsent flyer if the app is killed before a photo is taken', async () => {
  const device = await openCamera();
  await waitFor(() => expect(device.camera.isOn).toBe(true));

  await startApp(device);
  await openTab('concerts');
  await screen.findByText('No upcoming concerts');

  expect(screen.queryByText('Unsent flyer')).not.toBeOnTheScreen();
});

test('sends a draft that the previous release saved without a capture id', async () => {
  const user = await createUser(server);
  const device = createDevice(server, { user });
  const photo = { fileKey: await device.images.saveDraftFile((await buildPhoto()).uri) };
  const draft = { concertId: device.generateId(), photo, title: '春の演奏会', date: null, venue: '' };
  device.storage.setItem(`draft:${user.id}:flyer`, JSON.stringify(draft));

  await restartAndOpenDraft(device);
  await sendFlyer();

  expect(await listConcertTitles()).toEqual([{ title: '春の演奏会' }]);
});
