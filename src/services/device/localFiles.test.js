import { File, Paths } from 'expo-file-system';
import { localFiles } from './localFiles';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));

function createFile(...pathSegments) {
  const file = new File(...pathSegments);
  file.create({ intermediates: true });
  return file;
}

test.each(['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'temporary'])(
  'clearCaches deletes the files in cache/%s',
  async (directoryName) => {
    const file = createFile(Paths.cache, directoryName, 'contract.jpg');

    await localFiles.clearCaches();

    expect(file.exists).toBe(false);
  },
);

test('clearCaches keeps a file that awaits upload', async () => {
  const file = createFile(Paths.document, 'uploads', 'photo.jpg');

  await localFiles.clearCaches();

  expect(file.exists).toBe(true);
});
