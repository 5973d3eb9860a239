import { countDaysOff } from '@truckside/domain/timeOff';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import StatusBadge from '@components/atoms/StatusBadge';
import ActionBar from '@components/molecules/ActionBar';
import DetailRow from '@components/molecules/DetailRow';
import NoticeBanner from '@components/molecules/NoticeBanner';
import PendingLabel from '@components/molecules/PendingLabel';
import SectionCard from '@components/molecules/SectionCard';
import RecordScreen from '@components/organisms/RecordScreen';
import ScrollContent from '@components/organisms/ScrollContent';
import WorkOrderCard from '@components/organisms/WorkOrderCard';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { TIME_OFF_STATUS_STYLES } from '@constants/timeOffStatuses';
import { useFormatter } from '@context/FormatterContext';
import { useRecord } from '@hooks/useRecords';
import { useConflictingWorkOrders } from './useConflictingWorkOrders';
import { useTimeOffActions } from './useTimeOffActions';

function ConflictList({ request }) {
  const { t } = useTranslation('timeOff');
  const workOrders = useConflictingWorkOrders(request);
  if (!workOrders) return null;
  if (workOrders.length === 0) return <NoticeBanner isInset tone="success" icon="check" message={t('noConflicts')} />;
  return (
    <>
      <NoticeBanner isInset icon="alert-outline" message={t('conflicts', { count: workOrders.length })} />
      {workOrders.map((workOrder) => (
        <WorkOrderCard key={workOrder.id} showsDate workOrder={workOrder} />
      ))}
    </>
  );
}

function TimeOffDetails({ request }) {
  const { t } = useTranslation('timeOff');
  const { formatDateRange } = useFormatter();
  const author = useRecord('members', request.memberId);
  const { buttons, menuItems } = useTimeOffActions(request);
  const badge = (
    <StatusBadge label={t(`statuses.${request.status}`)} tone={TIME_OFF_STATUS_STYLES[request.status].tone} />
  );
  const footer = buttons.length > 0 && (
    <ActionBar>
      {buttons.map((button) => (
        <AppButton key={button.label} {...button} />
      ))}
    </ActionBar>
  );

  return (
    <WorkspaceScreen title={t('title')} menuItems={menuItems}>
      <ScrollContent footer={footer}>
        <SectionCard title={author?.name} accessory={badge}>
          <DetailRow
            icon="calendar-range"
            label={t('workOrders:when')}
            value={formatDateRange(request.start, request.end)}
            description={t('dayCount', { count: countDaysOff(request) })}
          />
          <DetailRow icon="text" label={t('common:fields.reason')} value={request.reason} />
          {request.isPending && <PendingLabel />}
        </SectionCard>
        <ConflictList request={request} />
      </ScrollContent>
    </WorkspaceScreen>
  );
}

export default function TimeOffRequestScreen({ route }) {
  const { t } = useTranslation('timeOff');
  return (
    <RecordScreen entityName="timeOffRequests" path="/time-off-requests" id={route.params.requestId} title={t('title')}>
      {(request) => <TimeOffDetails request={request} />}
    </RecordScreen>
  );
}
