import { useNavigation } from '@react-navigation/native';
import { getRequestStatusPath } from '@truckside/domain/portalLinks';
import { canDeleteRequest } from '@truckside/domain/requests';
import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useCompany } from '@hooks/useMembership';
import { deleteRequest } from '@repositories/requests';
import { buildDeleteConfirmation } from '@utils/confirmations';

export function useRequestMenuItems(request) {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { shareText } = useServices();
  const { publicUrl, portalEnabled } = useCompany();
  const [runAction] = useConfirmedAction();

  const shareStatusLink = () =>
    runAction({ action: () => shareText(publicUrl + getRequestStatusPath(request.statusToken)) });
  const confirmDeletion = () =>
    runAction({
      confirmation: buildDeleteConfirmation(t('delete.title')),
      action: () => deleteRequest(workspace, request).then(() => navigation.goBack()),
      successMessage: t('delete.done'),
    });

  return [
    {
      icon: 'pencil-outline',
      label: t('edit'),
      onPress: () => navigation.navigate('RequestForm', { requestId: request.id }),
    },
    portalEnabled &&
      request.statusToken && { icon: 'share-variant-outline', label: t('shareStatusLink'), onPress: shareStatusLink },
    canDeleteRequest(request) && {
      icon: 'delete-outline',
      label: t('delete.label'),
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];
}
