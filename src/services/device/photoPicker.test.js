import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync } from 'expo-image-picker';
import { createPhotoPicker } from './photoPicker';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: jest.fn(),
}));

test("the camera's full-size file is deleted after it is resized", async () => {
  const image = { width: 4032, height: 3024, saveAsync: async () => ({ uri: 'file:///resized' }), release: jest.fn() };
  const context = { renderAsync: async () => image, resize: () => context, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///original' }] });
  const deletePickedFile = jest.fn();

  const photos = await createPhotoPicker({ deletePickedFile }).takePhoto();

  expect(photos).toMatchObject([{ uri: 'file:///resized' }]);
  expect(deletePickedFile.mock.calls).toEqual([['file:///original']]);
});

test('a denied storage permission on Android 9 gives camera_denied', async () => {
  launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  await expect(createPhotoPicker({}).takePhoto()).rejects.toMatchObject({ code: 'camera_denied' });
});
