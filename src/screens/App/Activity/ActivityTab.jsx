import { useNavigation } from '@react-navigation/native';
import { ACTIVITY_CATEGORIES, PORTAL_EVENT_TYPES } from '@truckside/domain/activity';
import { getDateInZone, getDateRangeInterval } from '@truckside/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@components/atoms/AppText';
import DayHeading from '@components/molecules/DayHeading';
import ListRow from '@components/molecules/ListRow';
import SelectInput from '@components/organisms/SelectInput';
import ServerList from '@components/organisms/ServerList';
import { useFormatter } from '@context/FormatterContext';
import { useCompany } from '@hooks/useMembership';
import { useRecord } from '@hooks/useRecords';
import PeriodFilter from '@screens/App/Reports/PeriodFilter';
import { spacing } from '@themes/metrics';
import { joinDetails } from '@utils/text';
import { getEventTarget } from './eventTargets';

function buildEventsUrl(category, period, timeZone) {
  const interval = period && getDateRangeInterval(period.firstDate, period.lastDate, timeZone);
  const params = { ...(category && { category }), ...(interval && { atFrom: interval.start, atBefore: interval.end }) };
  return `/activity-events?${new URLSearchParams(params)}`;
}

function EventRow({ event, previousEvent }) {
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  const { formatTime } = useFormatter();
  const { timeZone } = useCompany();
  const actor = useRecord('members', event.actorId);
  const sourceLabel = t(PORTAL_EVENT_TYPES.includes(event.type) ? 'portalActor' : 'automaticActor');
  const { icon, routeName, params } = getEventTarget(event);
  const date = getDateInZone(event.at, timeZone);
  const isFirstOfDay = !previousEvent || getDateInZone(previousEvent.at, timeZone) !== date;

  return (
    <View style={styles.item}>
      {isFirstOfDay && <DayHeading date={date} />}
      <ListRow
        isCard
        icon={icon}
        title={t([`events.${event.type}`, 'unknownEvent'])}
        subtitle={event.summary}
        onPress={routeName && (() => navigation.navigate(routeName, params))}
      >
        <AppText variant="caption" color="secondaryText">
          {joinDetails(formatTime(event.at), event.actorId ? actor?.name : sourceLabel)}
        </AppText>
      </ListRow>
    </View>
  );
}

export default function ActivityTab() {
  const { t } = useTranslation('activity');
  const { timeZone } = useCompany();
  const [category, setCategory] = useState(undefined);
  const options = [
    { value: undefined, label: t('allCategories') },
    ...ACTIVITY_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) })),
  ];

  return (
    <PeriodFilter
      otherFilter={<SelectInput label={t('category')} options={options} value={category} onChange={setCategory} />}
    >
      {(period) => (
        <ServerList
          url={buildEventsUrl(category, period, timeZone)}
          emptyState={{ icon: 'history', title: t('empty.title'), message: t('empty.message') }}
          renderItem={(event, previousEvent) => <EventRow event={event} previousEvent={previousEvent} />}
        />
      )}
    </PeriodFilter>
  );
}

const styles = StyleSheet.create({ item: { gap: spacing.md } });
