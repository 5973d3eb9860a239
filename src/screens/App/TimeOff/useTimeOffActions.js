import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useIsAdmin } from '@hooks/useMembership';
import { deleteTimeOffRequest, transitionTimeOffRequest } from '@repositories/timeOff';
import { buildDeleteConfirmation } from '@utils/confirmations';

/** Returns what the member may do with `request`. An admin's `buttons` answer it, so their own edits go in `menuItems`. */
export function useTimeOffActions(request) {
  const { t } = useTranslation('timeOff');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const isAdmin = useIsAdmin();
  const [runAction] = useConfirmedAction();
  const isUnanswered = request.status === 'pending';

  const openForm = () => navigation.navigate('TimeOffForm', { requestId: request.id });

  const confirmDeletion = () =>
    runAction({
      confirmation: buildDeleteConfirmation(t('confirmDelete'), { message: null }),
      action: () => deleteTimeOffRequest(workspace, request).then(() => navigation.goBack()),
      successMessage: t('mutations.delete'),
    });

  const createTransitionButton = (transition, icon, variant) => ({
    icon,
    variant,
    label: t(`transitions.${transition}.label`),
    onPress: () =>
      runAction({
        action: () => transitionTimeOffRequest(workspace, request, transition),
        successMessage: t(`transitions.${transition}.done`),
      }),
  });

  const canEdit = isUnanswered && request.memberId === workspace.memberId;
  const editAction = { icon: 'pencil-outline', label: t('calendar:editButton'), onPress: openForm };
  const deleteAction = { icon: 'delete-outline', label: t('common:delete'), onPress: confirmDeletion };
  if (!isAdmin) {
    return { buttons: canEdit ? [{ ...deleteAction, variant: 'dangerText' }, editAction] : [], menuItems: [] };
  }

  const buttons = isUnanswered
    ? [createTransitionButton('reject', 'close', 'outlined'), createTransitionButton('approve', 'check', 'success')]
    : [createTransitionButton('reopen', 'restore', 'outlined')];
  return { buttons, menuItems: canEdit ? [editAction, { ...deleteAction, isDestructive: true }] : [] };
}
