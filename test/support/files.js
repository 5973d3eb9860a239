import { screen } from '@testing-library/react-native';
import { waitForScreen } from './interactions';

/** Waits for the platform's PDF viewer, and returns the content of its file as text. */
export async function readOpenedPdf({ services: { pdfViewer, localFiles } }) {
  const uri = await waitForScreen(() =>
    pdfViewer.PdfView
      ? screen.UNSAFE_getByType(pdfViewer.PdfView).props.uri
      : pdfViewer.openExternally.mock.lastCall[0],
  );
  return localFiles.readBytes(uri).toString();
}

/** Waits for the share sheet, and returns the `name` and `text` of its file. */
export async function readSharedFile({ services: { localFiles } }) {
  await waitForScreen(() => expect(localFiles.shareFile).toHaveBeenCalled());
  const [{ uri, name = uri.split('/').at(-1) }] = localFiles.shareFile.mock.lastCall;
  return { name, text: localFiles.readBytes(uri).toString() };
}
