import { useNavigation } from '@react-navigation/native';
import { isWorkOrderOpen } from '@truckside/domain/workOrders';
import { useTranslation } from 'react-i18next';
import Touchable from '@components/atoms/Touchable';
import ListHeading from '@components/molecules/ListHeading';
import SectionCard from '@components/molecules/SectionCard';
import FirstPullState from '@components/organisms/FirstPullState';
import ScrollContent from '@components/organisms/ScrollContent';
import UsageBars from '@components/organisms/UsageBars';
import WorkOrderCard from '@components/organisms/WorkOrderCard';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useCompany } from '@hooks/useMembership';
import { useRecordsById, useRecordSelector } from '@hooks/useRecords';
import { useRefreshControl } from '@hooks/useRefreshControl';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { useTodayInterval } from '@hooks/useTodayInterval';
import { listOpenTimeEntries } from '@repositories/timeEntries';
import AlertsCard from './AlertsCard';
import DashboardTiles from './DashboardTiles';
import OnboardingCard from './OnboardingCard';
import OpenTimeEntriesCard from './OpenTimeEntriesCard';
import { useWorkOrderViews } from './useWorkOrderViews';

const MAX_WORK_ORDER_CARDS = 3;
const TILE_ENTITY_NAMES = ['workOrders', 'requests', 'financialDocs', 'timeEntries'];

function hasTileRecords(view) {
  return TILE_ENTITY_NAMES.some((entityName) => view.getRecords(entityName).size > 0);
}

function DashboardContent() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const showsTiles = useRecordSelector(hasTileRecords);
  const { onboardingDismissed } = useCompany();
  const workOrderViews = useWorkOrderViews();
  const day = useTodayInterval();
  const openTimeEntries = listOpenTimeEntries(useRecordsById('timeEntries'));
  const nextWorkOrders = workOrderViews.today.filter(isWorkOrderOpen).slice(0, MAX_WORK_ORDER_CARDS);
  return (
    <>
      {showsTiles && <DashboardTiles todayWorkOrders={workOrderViews.today} onClockCount={openTimeEntries.length} />}
      <AlertsCard openTimeEntries={openTimeEntries} workOrderViews={workOrderViews} />
      {(!showsTiles || !onboardingDismissed) && <OnboardingCard hasTiles={showsTiles} />}
      {nextWorkOrders.length > 0 && <ListHeading>{t('nextWorkOrdersTitle')}</ListHeading>}
      {nextWorkOrders.map((workOrder) => (
        <WorkOrderCard key={workOrder.id} workOrder={workOrder} showsDate={workOrder.start < day.start} />
      ))}
      {openTimeEntries.length > 0 && <OpenTimeEntriesCard timeEntries={openTimeEntries} />}
      <Touchable onPress={() => navigation.navigate('Plan')}>
        <SectionCard>
          <UsageBars />
        </SectionCard>
      </Touchable>
    </>
  );
}

export default function DashboardScreen({ navigation }) {
  const { t } = useTranslation('dashboard');
  const { hasPulled } = useSyncStatus();
  const searchAction = { icon: 'magnify', label: t('common:search'), onPress: () => navigation.navigate('Search') };
  return (
    <WorkspaceScreen title={t('title')} actions={[searchAction]}>
      <ScrollContent refreshControl={useRefreshControl()}>
        {hasPulled ? <DashboardContent /> : <FirstPullState />}
      </ScrollContent>
    </WorkspaceScreen>
  );
}
