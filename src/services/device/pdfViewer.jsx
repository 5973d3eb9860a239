import { PDF_MIME_TYPE } from '@truckside/domain/media';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { AppError } from '@utils/errors';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function PdfWebView({ uri }) {
  return <WebView source={{ uri }} originWhitelist={['file://*']} allowingReadAccessToURL={uri} />;
}

async function openInDefaultApp(uri) {
  const intent = { data: new File(uri).contentUri, type: PDF_MIME_TYPE, flags: FLAG_GRANT_READ_URI_PERMISSION };
  await startActivityAsync('android.intent.action.VIEW', intent).catch((error) => {
    throw new AppError('no_app_for_link', `No activity opened ${uri}: ${error.message}`, { cause: error });
  });
}

/** Has either `PdfView` or `openExternally`. Android's WebView does not render PDFs. */
export const pdfViewer = Platform.select({
  ios: { PdfView: PdfWebView },
  android: { openExternally: openInDefaultApp },
});
