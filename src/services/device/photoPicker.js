import { MAX_PHOTO_EDGE_PIXELS } from '@truckside/domain/media';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { AppError } from '@utils/errors';

const JPEG_QUALITY = 0.85;

async function resizePhoto(sourceUri, format) {
  const context = ImageManipulator.manipulate(sourceUri);
  // The decoded image is upright, whereas the picker's width and height can be swapped or 0.
  const original = await context.renderAsync();
  const longEdge = original.width >= original.height ? 'width' : 'height';
  const resized = await context
    .resize({ [longEdge]: Math.min(original[longEdge], MAX_PHOTO_EDGE_PIXELS) })
    .renderAsync();
  const { uri, width, height } = await resized.saveAsync({ format, compress: JPEG_QUALITY });
  for (const nativeObject of [original, resized, context]) nativeObject.release();
  return { uri, width, height, mime: `image/${format}` };
}

function rejectCameraFailure(error) {
  // Android 9 and earlier also ask for the storage permission when the camera opens.
  if (error.code !== 'ERR_USER_REJECTED_PERMISSIONS') throw error;
  throw new AppError('camera_denied', 'The storage permission was denied', { cause: error });
}

/** Each function resolves with resized `LocalFile`s, and with none if the user cancels. */
export function createPhotoPicker({ deletePickedFile }) {
  // A decoded photo takes about 50 MB, so photos are resized one at a time.
  async function resizePickedPhotos(pickerResult, keepsTransparency) {
    const photos = [];
    for (const { uri } of pickerResult?.assets ?? []) {
      try {
        photos.push(await resizePhoto(uri, keepsTransparency ? SaveFormat.PNG : SaveFormat.JPEG));
      } catch (error) {
        throw new AppError('corrupt_file', `Failed to resize ${uri}: ${error.message}`, { cause: error });
      }
      // This is the app's own full-size copy, which holds the photo's location.
      deletePickedFile(uri);
    }
    return photos;
  }

  return {
    async takePhoto() {
      const { granted } = await requestCameraPermissionsAsync();
      if (!granted) throw new AppError('camera_denied', 'The camera permission was denied');
      return resizePickedPhotos(await launchCameraAsync().catch(rejectCameraFailure));
    },

    // The system's picker needs no permission.
    async choosePhotos({ maxCount, keepsTransparency }) {
      const options = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount, orderedSelection: true };
      const { assets } = await launchImageLibraryAsync(options);
      // Older Android pickers ignore selectionLimit.
      return resizePickedPhotos({ assets: assets?.slice(0, maxCount) }, keepsTransparency);
    },

    /** Returns, once, the photos of a picker that was open when Android killed the app. */
    getPendingPhotos: async () => resizePickedPhotos(await getPendingResultAsync()),
  };
}
