import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import AppDialog from '@components/molecules/AppDialog';
import OptionRow from '@components/molecules/OptionRow';
import { useWorkspace } from '@context/SessionContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { transitionRequest } from '@repositories/requests';
import { showSuccessToast } from '@utils/toasts';

export default function DeclineButton({ request }) {
  const { t } = useTranslation('requests');
  const workspace = useWorkspace();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [deletePhotos, setDeletePhotos] = useState(false);

  const [declineRequest] = useAsyncAction(async () => {
    setIsDialogOpen(false);
    await transitionRequest(workspace, request, 'decline', { deletePhotos });
    showSuccessToast(t('decline.done'));
  });

  return (
    <>
      <AppButton variant="dangerText" icon="cancel" label={t('decline.label')} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <AppDialog
          isDestructive
          title={t('decline.title')}
          message={t('decline.message')}
          confirmLabel={t('decline.label')}
          onConfirm={declineRequest}
          onDismiss={() => setIsDialogOpen(false)}
        >
          {request.photoIds.length > 0 && (
            <OptionRow
              isMultiple
              label={t('decline.deletePhotos')}
              isSelected={deletePhotos}
              onPress={() => setDeletePhotos(!deletePhotos)}
            />
          )}
        </AppDialog>
      )}
    </>
  );
}
