import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession } from '@context/SessionContext';
import { isSoleOwner } from '@repositories/companyData';
import { selectVisibleMutations } from '@repositories/failedMutations';
import { isSkippedMutation } from '@sync/mutationQueue';
import { isAwaitingStorage } from '@sync/uploadEngine';
import { buildDeleteConfirmation } from '@utils/confirmations';
import { AppError } from '@utils/errors';
import { useConfirmedAction } from './useConfirmedAction';

/** Returns `confirmSignOut` and `confirmAccountDeletion`. Both work with or without a company. */
export function useAccountActions() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { workspace, signOut, deleteAccount } = useSession();
  const [runAction] = useConfirmedAction();

  const listMutations = () => workspace?.allMutations.getValue() ?? [];

  function countUnsentMutations() {
    const mutations = listMutations();
    return selectVisibleMutations(mutations, 'pending').length + mutations.filter(isSkippedMutation).length;
  }

  function confirmSignOut() {
    const count = countUnsentMutations() + listMutations().filter(isAwaitingStorage).length;
    const message = count > 0 ? t('signOut.unsent', { count }) : t('signOut.message');
    const confirmation = {
      title: t('signOut.title'),
      message,
      confirmLabel: t('signOut.label'),
      isDestructive: count > 0,
    };
    return runAction({ confirmation, action: signOut });
  }

  // Nobody can send this member's queue once the account is gone.
  async function deleteAccountAfterSync() {
    await workspace?.engine.runSync();
    await workspace?.uploadEngine.runUploads();
    const count = countUnsentMutations();
    if (count > 0) throw new AppError('unsent_changes', `The queue has ${count} unsent mutations; expected 0`);
    await deleteAccount();
  }

  function confirmAccountDeletion() {
    if (workspace && isSoleOwner(workspace)) return navigation.navigate('DeleteCompany', { deletesAccount: true });
    const message = workspace ? t('delete.message') : t('delete.messageWithoutCompany');
    return runAction({
      confirmation: buildDeleteConfirmation(t('delete.title'), { message }),
      action: deleteAccountAfterSync,
    });
  }

  return { confirmSignOut, confirmAccountDeletion };
}
