import { PDF_MIME_TYPE } from '@truckside/domain/media';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PhotoViewer from '@components/organisms/PhotoViewer';
import ViewerFrame from '@components/organisms/ViewerFrame';
import { useServices } from '@context/ServicesContext';
import { convertFileToPhoto } from '@repositories/photos';
import { useAsyncAction } from './useAsyncAction';

/** Returns `{ openFile, fileViewer }`. `openFile` takes a named `LocalFile`, a PDF or an image; render `fileViewer`. */
export function useFileViewer() {
  const { t } = useTranslation('media');
  const { localFiles, pdfViewer } = useServices();
  const [file, setFile] = useState(null);
  const [shareFile] = useAsyncAction(() => localFiles.shareFile(file));

  async function openFile(localFile) {
    if (localFile.mime === PDF_MIME_TYPE && pdfViewer.openExternally) await pdfViewer.openExternally(localFile.uri);
    else setFile(localFile);
  }

  function renderViewer() {
    const actions = [{ icon: 'share-variant-outline', label: t('share'), onPress: shareFile }];
    const closeViewer = () => setFile(null);
    if (file.mime !== PDF_MIME_TYPE) {
      return (
        <PhotoViewer
          title={file.name}
          photos={[convertFileToPhoto(file)]}
          getActions={() => actions}
          onClose={closeViewer}
        />
      );
    }
    return (
      <ViewerFrame title={file.name} actions={actions} onClose={closeViewer}>
        <pdfViewer.PdfView uri={file.uri} />
      </ViewerFrame>
    );
  }

  return { openFile, fileViewer: file && renderViewer() };
}
