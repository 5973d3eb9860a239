import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import ButtonRow from '@components/molecules/ButtonRow';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useRecord } from '@hooks/useRecords';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { isStoredForReview } from '@repositories/clockActions';
import { canRetryMutation, discardMutations, retryMutations, skipBlockedMutation } from '@repositories/failedMutations';
import { isUploadMutation } from '@sync/uploadEngine';

export default function MutationGroupActions({ mutations }) {
  const { t } = useTranslation('sync');
  const workspace = useWorkspace();
  const { blockedMutationId } = useSyncStatus();
  const [runAction] = useConfirmedAction();
  const [firstMutation] = mutations;
  // These mutations are all that keeps a rejected clock-in's clock running.
  const isClockRunning = useRecord('timeEntries', firstMutation.recordId)?.isUnderReview;
  const discardGroup = () => discardMutations(workspace, mutations);

  if (firstMutation.id === blockedMutationId && firstMutation.status === 'pending') {
    const skipMutation = () => runAction({ action: () => skipBlockedMutation(workspace, blockedMutationId) });
    return (
      <>
        <AppText color="warning">{t('blocked.message')}</AppText>
        <AppButton variant="outlined" label={t('blocked.skip')} onPress={skipMutation} />
      </>
    );
  }
  if (firstMutation.status === 'pending') return null;
  if (isStoredForReview(firstMutation)) {
    return (
      !isClockRunning && (
        <AppButton variant="outlined" label={t('dismiss')} onPress={() => runAction({ action: discardGroup })} />
      )
    );
  }

  const isUpload = isUploadMutation(firstMutation);
  const confirmation = {
    title: isUpload ? t('discard.uploadTitle', { count: mutations.length }) : t('discard.title'),
    message: isUpload ? t('discard.uploadMessage') : t('common:cannotUndo'),
    confirmLabel: t('discard.label'),
    isDestructive: true,
  };
  return (
    <ButtonRow>
      <AppButton
        variant="dangerText"
        label={t('discard.label')}
        onPress={() => runAction({ confirmation, action: discardGroup })}
      />
      {canRetryMutation(firstMutation) && (
        <AppButton
          variant="outlined"
          label={t('common:retry')}
          onPress={() => runAction({ action: () => retryMutations(workspace, mutations) })}
        />
      )}
    </ButtonRow>
  );
}
