import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionSheet from '@components/molecules/ActionSheet';
import { useConfirmation } from '@context/ConfirmationContext';
import { useServices } from '@context/ServicesContext';
import { showErrorToast } from '@utils/toasts';
import { useAsyncAction } from './useAsyncAction';

const DEFAULT_MAX_COUNT = 20;

/**
 * Offers the camera and the library, with or without a session. Returns `{ openPicker, isPicking, pickerSheet }`; render
 * `pickerSheet`.
 *
 * @param {object} options
 * @param {(photos: import('@services/device/localFiles').LocalFile[]) => unknown} options.onPick Not called on cancel.
 * @param {{ icon: string, label: string, pickFiles: Function }[]} [options.extraSources] Listed first.
 * @param {number} [options.maxCount] For the library.
 * @param {boolean} [options.keepsTransparency]
 * @param {(pickPhotos: Function) => Promise<object[]>} [options.runPicker] Wraps the call that opens the system's picker.
 */
export function usePhotoPicker({
  onPick,
  extraSources = [],
  maxCount = DEFAULT_MAX_COUNT,
  keepsTransparency,
  runPicker = (pickPhotos) => pickPhotos(),
}) {
  const { t } = useTranslation('media');
  const { photoPicker, openSettings } = useServices();
  const requestConfirmation = useConfirmation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function handlePickerError(error) {
    if (error.code !== 'camera_denied') {
      showErrorToast(error);
      return;
    }
    const confirmation = {
      title: t('cameraDenied.title'),
      message: t('cameraDenied.message'),
      confirmLabel: t('cameraDenied.confirm'),
    };
    if (await requestConfirmation(confirmation)) openSettings();
  }

  const [pickFromSource, isPicking] = useAsyncAction(async (pickPhotos) => {
    const photos = await runPicker(pickPhotos);
    if (photos.length > 0) await onPick(photos);
  }, handlePickerError);

  const choosePhotos = () => photoPicker.choosePhotos({ maxCount, keepsTransparency });
  const sources = [
    ...extraSources,
    { icon: 'camera-outline', label: t('takePhoto'), pickFiles: photoPicker.takePhoto },
    { icon: 'image-multiple-outline', label: t('chooseFromLibrary'), pickFiles: choosePhotos },
  ];
  const items = sources.map(({ pickFiles, ...item }) => ({ ...item, onPress: () => pickFromSource(pickFiles) }));
  const pickerSheet = isSheetOpen && <ActionSheet items={items} onDismiss={() => setIsSheetOpen(false)} />;
  return { openPicker: () => setIsSheetOpen(true), isPicking, pickerSheet };
}
