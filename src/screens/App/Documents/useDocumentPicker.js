import { DOCUMENT_MIME_TYPES } from '@truckside/domain/media';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@context/FormatterContext';
import { useWorkspace } from '@context/SessionContext';
import { usePhotoPicker } from '@hooks/usePhotoPicker';
import { useToday } from '@hooks/useToday';
import { translateError } from '@i18n/translations';
import { addDocument, findDocumentFileErrorCode } from '@repositories/documents';
import { showSuccessToast, showWarningToast } from '@utils/toasts';

/** Like `usePhotoPicker`, with the phone's files as a third source. Each picked file becomes a document in `folder`. */
export function useDocumentPicker(folder) {
  const { t } = useTranslation('documents');
  const workspace = useWorkspace();
  const date = useFormatter().formatDateAs(useToday(), t('common:formats.dateWithYear'));

  async function addDocuments(files) {
    const refusals = [];
    for (const [index, pickedFile] of files.entries()) {
      const file = { name: t('photoName', { date, number: index + 1, count: files.length }), ...pickedFile };
      const code = findDocumentFileErrorCode(file);
      if (code) refusals.push(`${file.name}: ${translateError({ code })}`);
      else await addDocument(workspace, folder, file);
    }
    if (refusals.length > 0) showWarningToast(refusals.join('\n'));
    else showSuccessToast(t('added', { count: files.length }));
  }

  const pickFiles = () => workspace.services.pickDocuments({ mimeTypes: DOCUMENT_MIME_TYPES, isMultiple: true });
  return usePhotoPicker({
    extraSources: [{ icon: 'file-upload-outline', label: t('chooseFiles'), pickFiles }],
    onPick: addDocuments,
  });
}
