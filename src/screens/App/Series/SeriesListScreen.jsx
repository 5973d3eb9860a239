import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FloatingAddButton from '@components/atoms/FloatingAddButton';
import IconLabel from '@components/molecules/IconLabel';
import SearchField from '@components/molecules/SearchField';
import StripedCard from '@components/molecules/StripedCard';
import RecordList from '@components/organisms/RecordList';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useFormatter } from '@context/FormatterContext';
import { useRecords, useRecordsById, useRecordSelector } from '@hooks/useRecords';
import { findPricingEstimate } from '@repositories/financialDocs';
import { joinDetails } from '@utils/text';
import { OPERATION_ICONS } from './operationIcons';
import { useSeriesDisplay } from './useSeriesDisplay';
import { useSeriesSearch } from './useSeriesSearch';

function SeriesCard({ series, client }) {
  const { t } = useTranslation('series');
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const { badge, ruleText } = useSeriesDisplay(series);
  const price = useRecordSelector((view) => findPricingEstimate(view, series)?.total ?? series.price);
  return (
    <StripedCard
      title={client?.name}
      subtitle={joinDetails(series.title, series.address)}
      tone={badge.tone}
      badgeLabel={badge.label}
      isPending={series.isPending}
      onPress={() => navigation.navigate('Series', { seriesId: series.id })}
    >
      <IconLabel icon="repeat" label={ruleText} />
      {price && <IconLabel icon="tag-outline" label={t('pricePerVisit', { price: formatMoney(price) })} />}
    </StripedCard>
  );
}

export default function SeriesListScreen({ navigation }) {
  const { t } = useTranslation('series');
  const [query, setQuery] = useState('');
  const clientsById = useRecordsById('clients');
  const hasSeries = useRecords('workOrderSeries').length > 0;
  const listedSeries = useSeriesSearch(query.trim());
  const menuItems = ['pause', 'resume'].map((operation) => ({
    icon: OPERATION_ICONS[operation],
    label: t(`bulk.${operation}.title`),
    onPress: () => navigation.navigate('SeriesBulkTransition', { operation }),
  }));
  const addAction = { label: t('new'), onPress: () => navigation.navigate('WorkOrderForm', { repeat: 'weekly' }) };

  return (
    <WorkspaceScreen title={t('title')} menuItems={hasSeries ? menuItems : []}>
      <SearchField placeholder={t('workOrders:search')} value={query} onChangeText={setQuery} />
      <RecordList
        data={listedSeries}
        query={query.trim()}
        renderItem={({ item }) => <SeriesCard series={item} client={clientsById.get(item.clientId)} />}
        emptyState={{ icon: 'repeat', title: t('empty.title'), message: t('empty.message'), action: addAction }}
      />
      {hasSeries && <FloatingAddButton {...addAction} />}
    </WorkspaceScreen>
  );
}
