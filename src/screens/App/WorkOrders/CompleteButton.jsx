import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useWorkOrderCompletion } from '@hooks/useWorkOrderCompletion';

/** Completes `workOrder` after a confirmation, then calls `onClockRunning` (optional) if the member is clocked in on it. */
export default function CompleteButton({ workOrder, onClockRunning, ...buttonProps }) {
  const { t } = useTranslation('workOrders');
  const [runAction] = useConfirmedAction();
  const { completeWorkOrder, checklistWarning, isClockedIn } = useWorkOrderCompletion(workOrder);
  const message = [t('complete.message'), checklistWarning].filter(Boolean).join('\n\n');

  const confirmCompletion = () =>
    runAction({
      confirmation: { title: t('complete.title'), message, confirmLabel: t('complete.label') },
      async action() {
        await completeWorkOrder();
        if (isClockedIn) onClockRunning?.();
      },
    });

  return <AppButton icon="check" label={t('complete.label')} onPress={confirmCompletion} {...buttonProps} />;
}
