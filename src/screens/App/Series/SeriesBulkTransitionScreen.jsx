import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import ActionBar from '@components/molecules/ActionBar';
import DateOrTimePicker from '@components/molecules/DateOrTimePicker';
import OptionRow from '@components/molecules/OptionRow';
import SearchField from '@components/molecules/SearchField';
import SectionCard from '@components/molecules/SectionCard';
import RecordList from '@components/organisms/RecordList';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useCompany } from '@hooks/useMembership';
import { useRecord } from '@hooks/useRecords';
import { useSelection } from '@hooks/useSelection';
import { useToday } from '@hooks/useToday';
import { canTransitionSeries, countBulkRemovedVisits, transitionSeriesList } from '@repositories/workOrderSeries';
import { joinDetails } from '@utils/text';
import { useSeriesDisplay } from './useSeriesDisplay';
import { useSeriesSearch } from './useSeriesSearch';

function SeriesOption({ series, selection }) {
  const client = useRecord('clients', series.clientId);
  const { ruleText, limitsText } = useSeriesDisplay(series);
  return (
    <SectionCard style={styles.option}>
      <OptionRow
        isMultiple
        label={joinDetails(client?.name, series.title)}
        description={joinDetails(limitsText, ruleText, series.address)}
        isSelected={selection.selectedIds.has(series.id)}
        onPress={() => selection.toggleIds([series.id])}
      />
    </SectionCard>
  );
}

/** Pauses or resumes the selected series from one date, according to the route parameter `operation`. */
export default function SeriesBulkTransitionScreen({ navigation, route }) {
  const { t } = useTranslation('series');
  const { operation } = route.params;
  const workspace = useWorkspace();
  const { timeZone } = useCompany();
  const today = useToday();
  const [fromDate, setFromDate] = useState(today);
  const [query, setQuery] = useState('');
  const [runAction] = useConfirmedAction();
  const selection = useSelection();
  const listedSeries = useSeriesSearch(query.trim()).filter((series) => canTransitionSeries(series, operation, today));
  const listedIds = listedSeries.map((series) => series.id);
  const seriesIds = [...selection.selectedIds];
  const submitLabel = t(`bulk.${operation}.submit`, { count: seriesIds.length });

  function saveTransition() {
    const payload = { operation, seriesIds, fromDate, timeZone };
    const count = countBulkRemovedVisits(workspace.view, payload);
    const message = t('removedVisits', { count });
    return runAction({
      confirmation: count > 0 && { title: submitLabel, message, confirmLabel: t(`${operation}.title`) },
      action: () => transitionSeriesList(workspace, payload).then(() => navigation.goBack()),
      successMessage: t(`bulk.${operation}.done`, { count: seriesIds.length }),
    });
  }

  return (
    <WorkspaceScreen title={t(`bulk.${operation}.title`)}>
      <SearchField placeholder={t('workOrders:search')} value={query} onChangeText={setQuery} />
      <RecordList
        data={listedSeries}
        query={query.trim()}
        ListHeaderComponent={
          <SectionCard>
            <AppText color="secondaryText">{t(`${operation}.message`)}</AppText>
            <DateOrTimePicker mode="date" label={t(`${operation}.date`)} value={fromDate} onChange={setFromDate} />
          </SectionCard>
        }
        renderItem={({ item }) => <SeriesOption series={item} selection={selection} />}
        emptyState={{ icon: 'repeat', title: t(`bulk.${operation}.empty`) }}
      />
      <ActionBar>
        <AppButton
          variant="outlined"
          label={selection.hasAllIds(listedIds) ? t('dispatch:selectNone') : t('dispatch:selectAll')}
          disabled={listedIds.length === 0}
          onPress={() => selection.toggleIds(listedIds)}
        />
        <AppButton label={submitLabel} disabled={seriesIds.length === 0} onPress={saveTransition} />
      </ActionBar>
    </WorkspaceScreen>
  );
}

const styles = StyleSheet.create({ option: { padding: 0 } });
