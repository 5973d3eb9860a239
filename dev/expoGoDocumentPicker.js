import { pickDocuments } from '@services/device/documentPicker';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

async function copyToProjectCache(file) {
  const copy = new File(Paths.cache, randomUUID());
  await new File(file.uri).copy(copy);
  return { ...file, uri: copy.uri };
}

/** On Android the picker's own copies are in Expo Go's cache directory, which Expo Go does not let a project access. */
export async function pickDocumentsInExpoGo(options) {
  const files = await pickDocuments({ ...options, copyToCacheDirectory: false });
  return Promise.all(files.map(copyToProjectCache));
}
