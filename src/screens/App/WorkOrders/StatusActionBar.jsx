import { useNavigation } from '@react-navigation/native';
import { isWorkOrderOpen } from '@truckside/domain/workOrders';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import ActionBar from '@components/molecules/ActionBar';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { transitionWorkOrder } from '@repositories/workOrders';
import CompleteButton from './CompleteButton';

export default function StatusActionBar({ workOrder }) {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [runAction] = useConfirmedAction();

  const reopenWorkOrder = () =>
    runAction({ action: () => transitionWorkOrder(workspace, workOrder, 'reopen'), successMessage: t('reopen.done') });

  return (
    <ActionBar>
      {isWorkOrderOpen(workOrder) ? (
        <CompleteButton workOrder={workOrder} onClockRunning={() => navigation.navigate('Clock')} />
      ) : (
        <AppButton variant="outlined" icon="restore" label={t('reopen.label')} onPress={reopenWorkOrder} />
      )}
    </ActionBar>
  );
}
