export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAQAAAADCAIAAAA7ljmRAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAD0lEQVQImWNgaGBAIJwcAHUnBgEhTVRWAAAAAElFTkSuQmCC',
  'base64',
);

/** The camera returns one photo, and the library returns two. `createPhoto` is for tests. */
export function createTestPhotoPicker(localFiles) {
  const createPhoto = () => localFiles.createPickedFile(PNG_BYTES, { mime: 'image/png', width: 4, height: 3 });
  return {
    createPhoto,
    takePhoto: jest.fn(async () => [createPhoto()]),
    choosePhotos: jest.fn(async () => [createPhoto(), createPhoto()]),
    getPendingPhotos: jest.fn(async () => []),
  };
}
