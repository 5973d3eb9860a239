import { canDeclineRequest } from '@truckside/domain/requests';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import NoticeBanner from '@components/molecules/NoticeBanner';
import PhotoSection from '@components/organisms/PhotoSection';
import RecordScreen from '@components/organisms/RecordScreen';
import ScrollContent from '@components/organisms/ScrollContent';
import WorkOrderCard from '@components/organisms/WorkOrderCard';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useWorkspace } from '@context/SessionContext';
import { useRecords } from '@hooks/useRecords';
import { useRefreshControl } from '@hooks/useRefreshControl';
import { findRequestEstimate } from '@repositories/financialDocs';
import { findMismatchedClient, transitionRequest } from '@repositories/requests';
import DraftWithAiButton from '@screens/App/Assistant/DraftWithAiButton';
import FinancialDocCard from '@screens/App/FinancialDocs/FinancialDocCard';
import PlanButton from '@screens/App/Plan/PlanButton';
import { showErrorToast } from '@utils/toasts';
import ClientMismatchNotice from './ClientMismatchNotice';
import DeclineButton from './DeclineButton';
import RequestActionBar from './RequestActionBar';
import RequestSummaryCard from './RequestSummaryCard';
import { useRequestMenuItems } from './useRequestMenuItems';

function RequestDetails({ request }) {
  const { t } = useTranslation('requests');
  const workspace = useWorkspace();
  const { id, unsavedPhotoCount } = request;
  const isLinked = (record) => record.requestId === id;
  const financialDocs = useRecords('financialDocs').filter(isLinked);
  const workOrders = useRecords('workOrders').filter(isLinked);
  const mismatchedClient = findMismatchedClient(workspace.view, request);

  const markOpened = useEffectEvent(() => {
    if (request.status === 'new') transitionRequest(workspace, request, 'open').catch(showErrorToast);
  });
  useEffect(() => markOpened(), [id]);

  return (
    <WorkspaceScreen title={t('request')} menuItems={useRequestMenuItems(request)}>
      <ScrollContent
        refreshControl={useRefreshControl()}
        footer={<RequestActionBar request={request} estimateId={findRequestEstimate(financialDocs)?.id} />}
      >
        <RequestSummaryCard request={request} />
        {mismatchedClient && <ClientMismatchNotice request={request} client={mismatchedClient} />}
        {unsavedPhotoCount > 0 && (
          <NoticeBanner isInset icon="image-off-outline" message={t('unsavedPhotos', { count: unsavedPhotoCount })} />
        )}
        {unsavedPhotoCount > 0 && <PlanButton />}
        <PhotoSection title={t('photos')} target={{ ownerType: 'request', ownerId: id }} />
        {request.status !== 'declined' && financialDocs.length === 0 && (
          <DraftWithAiButton editorParams={{ type: 'estimate', requestId: id }} />
        )}
        {financialDocs.map((financialDoc) => (
          <FinancialDocCard key={financialDoc.id} omitsClient financialDoc={financialDoc} />
        ))}
        {workOrders.map((workOrder) => (
          <WorkOrderCard key={workOrder.id} showsDate workOrder={workOrder} />
        ))}
        {canDeclineRequest(request) && <DeclineButton request={request} />}
      </ScrollContent>
    </WorkspaceScreen>
  );
}

export default function RequestScreen({ route }) {
  const { t } = useTranslation('requests');
  return (
    <RecordScreen entityName="requests" path="/requests" id={route.params.requestId} title={t('request')}>
      {(request) => <RequestDetails request={request} />}
    </RecordScreen>
  );
}
