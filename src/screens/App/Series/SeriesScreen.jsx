import { useNavigation } from '@react-navigation/native';
import { getCrewIds, isWorkOrderOpen } from '@truckside/domain/workOrders';
import { findNextOccurrenceDate } from '@truckside/domain/workOrderSeries';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppButton from '@components/atoms/AppButton';
import StatusBadge from '@components/atoms/StatusBadge';
import ActionBar from '@components/molecules/ActionBar';
import DetailRow from '@components/molecules/DetailRow';
import ListHeading from '@components/molecules/ListHeading';
import NoticeBanner from '@components/molecules/NoticeBanner';
import SectionCard from '@components/molecules/SectionCard';
import AgreedPriceRow from '@components/organisms/AgreedPriceRow';
import RecordList from '@components/organisms/RecordList';
import RecordScreen from '@components/organisms/RecordScreen';
import WorkOrderCard from '@components/organisms/WorkOrderCard';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useCompany } from '@hooks/useMembership';
import { useRecord, useRecords, useRecordsById } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { sortWorkOrders } from '@repositories/workOrders';
import { spacing } from '@themes/metrics';
import { OPERATION_ICONS } from './operationIcons';
import SeriesRow from './SeriesRow';
import { useSeriesDisplay } from './useSeriesDisplay';

const OPERATIONS_BY_STATUS = { active: ['end', 'pause'], paused: ['end', 'resume'] };
const BUTTON_VARIANTS = { end: 'dangerText', pause: 'outlined', resume: 'primary' };

function SeriesDetails({ series }) {
  const { t } = useTranslation('series');
  const navigation = useNavigation();
  const { timeZone } = useCompany();
  const today = useToday();
  const { status, badge } = useSeriesDisplay(series);
  const seriesId = series.id;
  const client = useRecord('clients', series.clientId);
  const membersById = useRecordsById('members');
  const crewNames = getCrewIds(series).map((memberId) => membersById.get(memberId)?.name);
  const visits = sortWorkOrders(
    useRecords('workOrders').filter((workOrder) => workOrder.seriesId === seriesId && isWorkOrderOpen(workOrder)),
  );

  function openForm() {
    navigation.navigate('SeriesForm', { seriesId, fromDate: findNextOccurrenceDate(series, today, timeZone) });
  }

  const header = (
    <View style={styles.header}>
      <SectionCard title={series.title} accessory={<StatusBadge {...badge} />}>
        <DetailRow
          icon="account-outline"
          label={t('clients:client')}
          value={client?.name}
          description={series.address}
        />
        <SeriesRow series={series} />
        <DetailRow icon="account-group-outline" label={t('workOrders:crew')} value={crewNames.join(', ')} />
        <AgreedPriceRow record={series} />
      </SectionCard>
      {series.isPending && <NoticeBanner isInset icon="cloud-upload-outline" message={t('pending')} />}
      {visits.length > 0 && <ListHeading>{t('openVisits')}</ListHeading>}
    </View>
  );

  return (
    <WorkspaceScreen title={t('series')} actions={[{ icon: 'pencil-outline', label: t('edit'), onPress: openForm }]}>
      <RecordList
        data={visits}
        ListHeaderComponent={header}
        renderItem={({ item }) => <WorkOrderCard showsDate workOrder={item} />}
        emptyState={{ icon: 'calendar-blank-outline', title: t('noVisits.title'), message: t(`noVisits.${status}`) }}
      />
      {status !== 'ended' && (
        <ActionBar>
          {OPERATIONS_BY_STATUS[status].map((operation) => (
            <AppButton
              key={operation}
              variant={BUTTON_VARIANTS[operation]}
              icon={OPERATION_ICONS[operation]}
              label={t(`${operation}.label`)}
              onPress={() => navigation.navigate('SeriesTransition', { seriesId, operation, fromDate: today })}
            />
          ))}
        </ActionBar>
      )}
    </WorkspaceScreen>
  );
}

export default function SeriesScreen({ route }) {
  const { t } = useTranslation('series');
  return (
    <RecordScreen entityName="workOrderSeries" path="/work-order-series" id={route.params.seriesId} title={t('series')}>
      {(series) => <SeriesDetails series={series} />}
    </RecordScreen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
