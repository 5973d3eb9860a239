import { PDF_MIME_TYPE } from '@truckside/domain/media';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Row from '@components/atoms/Row';
import Touchable from '@components/atoms/Touchable';
import ListRow from '@components/molecules/ListRow';
import OverflowMenu from '@components/molecules/OverflowMenu';
import { useFormatter } from '@context/FormatterContext';
import { useWorkspace } from '@context/SessionContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useFileViewer } from '@hooks/useFileViewer';
import { useLocalMediaPaths } from '@hooks/useLocalMediaPaths';
import { useRecordSelector } from '@hooks/useRecords';
import { useStyles } from '@hooks/useStyles';
import { fetchMediaFile, listOwnerMedia } from '@repositories/media';
import { convertMediaToPhoto } from '@repositories/photos';
import { spacing } from '@themes/metrics';
import { getCardStyle } from '@themes/surfaces';
import { joinDetails } from '@utils/text';
import DocumentIcon from './DocumentIcon';
import DocumentStatus from './DocumentStatus';
import { useDocumentMenuItems } from './useDocumentMenuItems';

export default memo(function DocumentRow({ document, showsFolder }) {
  const { t } = useTranslation('documents');
  const styles = useStyles(buildStyles);
  const workspace = useWorkspace();
  const { formatFileSize, formatInstantDate } = useFormatter();
  const { openFile, fileViewer } = useFileViewer();
  const [isDownloading, setIsDownloading] = useState(false);
  const media = useRecordSelector((view) => listOwnerMedia(view.getRecords('media'), document.id)[0]);
  const localPaths = useLocalMediaPaths();
  const isImage = media && media.mime !== PDF_MIME_TYPE;

  const [runWithFile] = useAsyncAction(async (handleFile) => {
    setIsDownloading(true);
    await handleFile(await fetchMediaFile(workspace, media, document.name).finally(() => setIsDownloading(false)));
  });

  const menuItems = [
    media && {
      icon: 'share-variant-outline',
      label: t('sendCopy'),
      onPress: () => runWithFile(workspace.services.localFiles.shareFile),
    },
    ...useDocumentMenuItems(document),
  ];
  const fileDetails = media ? [formatFileSize(media.sizeBytes), formatInstantDate(media.addedAt)] : [];

  return (
    <Row style={styles.card}>
      <Touchable disabled={!media} style={styles.content} onPress={() => runWithFile(openFile)}>
        <ListRow
          isBold
          leading={
            <DocumentIcon
              icon={isImage ? 'image-outline' : 'file-document-outline'}
              photo={isImage && convertMediaToPhoto(workspace, media, localPaths)}
            />
          }
          title={document.name}
          subtitle={joinDetails(showsFolder && document.folder, ...fileDetails)}
        >
          <DocumentStatus document={document} media={media} isDownloading={isDownloading} />
        </ListRow>
      </Touchable>
      <OverflowMenu
        color="secondaryText"
        label={t('actions', { name: document.name })}
        title={document.name}
        items={menuItems}
      />
      {fileViewer}
    </Row>
  );
});

const buildStyles = (colors) =>
  StyleSheet.create({
    card: { ...getCardStyle(colors), gap: 0 },
    content: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.md },
  });
