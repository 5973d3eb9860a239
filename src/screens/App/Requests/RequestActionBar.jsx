import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import ActionBar from '@components/molecules/ActionBar';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { transitionRequest } from '@repositories/requests';

/** `estimateId` is the request's estimate, if any, whose lines a new work order is later billed with. */
export default function RequestActionBar({ request, estimateId }) {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [runAction] = useConfirmedAction();
  const { id: requestId, clientId } = request;

  if (request.status === 'declined') {
    const reopenRequest = () =>
      runAction({ action: () => transitionRequest(workspace, request, 'reopen'), successMessage: t('reopen.done') });
    return (
      <ActionBar>
        <AppButton variant="outlined" icon="restore" label={t('reopen.label')} onPress={reopenRequest} />
      </ActionBar>
    );
  }

  return (
    <ActionBar>
      <AppButton
        variant="outlined"
        label={t('convertToEstimate')}
        onPress={() => navigation.navigate('FinancialDocForm', { type: 'estimate', clientId, requestId })}
      />
      <AppButton
        label={t('createWorkOrder')}
        onPress={() => navigation.navigate('WorkOrderForm', { requestId, estimateId })}
      />
    </ActionBar>
  );
}
