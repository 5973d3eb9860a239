import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useIsAdmin } from '@hooks/useMembership';
import { deleteDocument, updateDocument } from '@repositories/documents';
import { buildDeleteConfirmation } from '@utils/confirmations';

/** Returns the menu items that change `document`, of which an employee has none. */
export function useDocumentMenuItems(document) {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [runAction] = useConfirmedAction();
  const { sharedWithCrew } = document;
  if (!useIsAdmin()) return [];

  const toggleCrewAccess = () =>
    runAction({
      action: () => updateDocument(workspace, document, { sharedWithCrew: !sharedWithCrew }),
      successMessage: sharedWithCrew ? t('unshare.done') : t('share.done'),
    });

  const confirmDeletion = () =>
    runAction({
      confirmation: buildDeleteConfirmation(t('delete.title', { name: document.name })),
      action: () => deleteDocument(workspace, document),
      successMessage: t('delete.done'),
    });

  return [
    {
      icon: 'pencil-outline',
      label: t('edit'),
      onPress: () => navigation.navigate('DocumentForm', { documentId: document.id }),
    },
    {
      icon: sharedWithCrew ? 'lock-outline' : 'account-group-outline',
      label: sharedWithCrew ? t('unshare.label') : t('share.label'),
      onPress: toggleCrewAccess,
    },
    { icon: 'delete-outline', label: t('common:delete'), isDestructive: true, onPress: confirmDeletion },
  ];
}
