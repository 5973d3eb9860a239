import { getDocumentAsync } from 'expo-document-picker';

/** Resolves with copies of the chosen files as `LocalFile`s, and with none if the user cancels. */
export async function pickDocuments({ mimeTypes, isMultiple }) {
  const { assets } = await getDocumentAsync({ type: mimeTypes, multiple: isMultiple });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({ uri, name, mime: mimeType, sizeBytes: size }));
}
