import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { createNativeImages } from './images';

jest.mock('react-native-compressor', () => ({}));
jest.mock('react-native-image-crop-picker', () => ({ openCropper: jest.fn(async () => ({ path: '/cropped.jpg' })) }));

const PHOTO = { uri: 'file:///photo.jpg', width: 3000, height: 4000 };
const LABELS = { title: 'Crop', confirm: 'Done', cancel: 'Cancel' };

test.each([
  ['ios', { width: 3000, height: 4000 }],
  ['android', {}],
] as const)('the cropper on %s gets the output size %j', async (platform, expectedSize) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createNativeImages().cropPhoto(PHOTO, LABELS);

  const [{ width, height }] = jest.mocked(ImageCropPicker.openCropper).mock.lastCall;
  expect({ width, height }).toEqual(expectedSize);
});

test.each([
  ['E_PICKER_CANCELLED', null],
  ['E_NO_LIBRARY_PERMISSION', PHOTO.uri],
])('cropPhoto resolves the rejection %s with %s', async (code, expectedUri) => {
  jest.mocked(ImageCropPicker.openCropper).mockRejectedValueOnce(Object.assign(new Error(), { code }));

  expect(await createNativeImages().cropPhoto(PHOTO, LABELS)).toBe(expectedUri);
});
