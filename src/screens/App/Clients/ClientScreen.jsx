import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import FloatingAddButton from '@components/atoms/FloatingAddButton';
import RecordList from '@components/organisms/RecordList';
import RecordScreen from '@components/organisms/RecordScreen';
import WorkOrderCard from '@components/organisms/WorkOrderCard';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useOlderRecords } from '@hooks/useOlderRecords';
import { useRecords } from '@hooks/useRecords';
import { deleteClient, findClientDeletionErrorCode } from '@repositories/clients';
import { sortWorkOrdersOpenFirst } from '@repositories/workOrders';
import { buildDeleteConfirmation } from '@utils/confirmations';
import { showErrorToast } from '@utils/toasts';
import ClientSummary from './ClientSummary';

function ClientDetails({ client }) {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [runAction] = useConfirmedAction();
  const clientId = client.id;
  const allWorkOrders = useRecords('workOrders');
  const workOrders = useMemo(
    () => sortWorkOrdersOpenFirst(allWorkOrders.filter((workOrder) => workOrder.clientId === clientId)),
    [allWorkOrders, clientId],
  );
  const olderRecords = useOlderRecords({
    entityName: 'workOrders',
    path: '/work-orders',
    params: { clientId },
    loadsAutomatically: true,
  });

  function confirmDeletion() {
    const code = findClientDeletionErrorCode(workspace.view, clientId);
    if (code) return showErrorToast({ code });
    return runAction({
      confirmation: buildDeleteConfirmation(t('delete.title', { name: client.name })),
      action: () => deleteClient(workspace, client).then(() => navigation.goBack()),
      successMessage: t('delete.done'),
    });
  }

  return (
    <WorkspaceScreen
      title={client.name}
      actions={[
        { icon: 'pencil-outline', label: t('edit'), onPress: () => navigation.navigate('ClientForm', { clientId }) },
      ]}
      menuItems={[{ icon: 'delete-outline', label: t('delete.label'), isDestructive: true, onPress: confirmDeletion }]}
    >
      <RecordList
        data={workOrders}
        olderRecords={olderRecords}
        ListHeaderComponent={<ClientSummary client={client} />}
        renderItem={({ item }) => <WorkOrderCard showsDate workOrder={item} />}
        emptyState={{ icon: 'clipboard-text-outline', title: t('noJobs.title'), message: t('noJobs.message') }}
      />
      <FloatingAddButton
        label={t('workOrders:new')}
        onPress={() => navigation.navigate('WorkOrderForm', { clientId })}
      />
    </WorkspaceScreen>
  );
}

export default function ClientScreen({ route }) {
  const { t } = useTranslation('clients');
  return (
    <RecordScreen entityName="clients" path="/clients" id={route.params.clientId} title={t('client')}>
      {(client) => <ClientDetails client={client} />}
    </RecordScreen>
  );
}
