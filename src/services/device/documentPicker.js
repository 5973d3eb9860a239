import { getDocumentAsync } from 'expo-document-picker';

/** Resolves with copies of the chosen files as `LocalFile`s, and with none if the user cancels. */
export async function pickDocuments({ mimeTypes, isMultiple, ...pickerOptions }) {
  const { assets } = await getDocumentAsync({ type: mimeTypes, multiple: isMultiple, ...pickerOptions });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({ uri, name, mime: mimeType, sizeBytes: size }));
}
