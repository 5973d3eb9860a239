import { MAX_TEXT_LENGTH } from '@truckside/domain/limits';
import { MAX_MESSAGE_PHOTO_COUNT } from '@truckside/domain/messages';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, TextInput, View } from 'react-native';
import AppIconButton from '@components/atoms/AppIconButton';
import PhotoGrid from '@components/organisms/PhotoGrid';
import { useAppearance } from '@context/AppearanceContext';
import { useWorkspace } from '@context/SessionContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { usePhotoPicker } from '@hooks/usePhotoPicker';
import { useStyles } from '@hooks/useStyles';
import { getDraftStore } from '@repositories/messageDrafts';
import { convertMediaToPhoto } from '@repositories/photos';
import { maxFontScales } from '@themes/metrics';
import { showErrorToast } from '@utils/toasts';
import KeyboardSpacer from './KeyboardSpacer';
import { buildStyles } from './MessageComposer.styles';

const PHOTO_COLUMN_COUNT = 5;

export default function MessageComposer({ threadId, title, onSend }) {
  const { t } = useTranslation('messages');
  const { colors } = useAppearance();
  const styles = useStyles(buildStyles);
  const workspace = useWorkspace();
  const draftStore = getDraftStore(workspace, threadId);
  const draft = useSyncExternalStore(draftStore.subscribe, draftStore.getValue);
  const photos = useMemo(
    () => draft.photos.map((photo) => convertMediaToPhoto(workspace, photo)),
    [workspace, draft.photos],
  );
  const remainingPhotoCount = MAX_MESSAGE_PHOTO_COUNT - photos.length;

  useEffect(() => {
    draftStore.loadDraft().catch(showErrorToast);
  }, [draftStore]);

  const { openPicker, isPicking, pickerSheet } = usePhotoPicker({
    maxCount: remainingPhotoCount,
    runPicker: draftStore.runPicker,
    onPick: draftStore.appendPhotos,
  });

  const [sendDraft] = useAsyncAction(async () => {
    await draftStore.sendDraft(title);
    onSend();
  });

  return (
    <View style={styles.composer}>
      {photos.length > 0 && (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.photoScrollView}
          contentContainerStyle={styles.photos}
        >
          <PhotoGrid
            photos={photos}
            columnCount={PHOTO_COLUMN_COUNT}
            onRemove={(photo) => draftStore.discardPhoto(photo).catch(showErrorToast)}
          />
        </ScrollView>
      )}
      <View style={styles.inputRow}>
        <AppIconButton
          icon="camera-outline"
          label={t('media:addPhotos')}
          isLoading={isPicking}
          disabled={isPicking || remainingPhotoCount <= 0}
          onPress={openPicker}
        />
        <TextInput
          multiline
          aria-label={t('message')}
          placeholder={t('message')}
          placeholderTextColor={colors.secondaryText}
          maxLength={MAX_TEXT_LENGTH}
          maxFontSizeMultiplier={maxFontScales.control}
          style={styles.input}
          value={draft.text}
          onChangeText={(text) => draftStore.setText(text).catch(showErrorToast)}
        />
        <AppIconButton
          icon="send"
          label={t('send')}
          disabled={isPicking || (draft.text.trim() === '' && photos.length === 0)}
          onPress={sendDraft}
        />
      </View>
      <KeyboardSpacer />
      {pickerSheet}
    </View>
  );
}
