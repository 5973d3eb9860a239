import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppIconButton from '@components/atoms/AppIconButton';
import Fill from '@components/atoms/Fill';
import Row from '@components/atoms/Row';
import SegmentedControl from '@components/molecules/SegmentedControl';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useFormatter } from '@context/FormatterContext';
import { useMemberFilter } from '@hooks/useMemberFilter';
import { useIsAdmin } from '@hooks/useMembership';
import { useScaledWindowWidth } from '@hooks/useScaledWindowWidth';
import { useToday } from '@hooks/useToday';
import { spacing } from '@themes/metrics';
import { capitalizeFirstLetter } from '@utils/text';
import CalendarAddButton from './CalendarAddButton';
import { addPeriods, CALENDAR_PERIODS } from './calendarPeriods';
import DateGrid from './DateGrid';
import MonthView from './MonthView';
import OlderItemsLoader from './OlderItemsLoader';
import TimeGrid from './TimeGrid';
import { useCalendarDays } from './useCalendarDays';

const MIN_WIDTH_FOR_FULL_MONTH_NAME = 380;

export default function CalendarScreen() {
  const { t } = useTranslation('calendar');
  const { formatDateAs } = useFormatter();
  const scaledWidth = useScaledWindowWidth();
  const isAdmin = useIsAdmin();
  const today = useToday();
  const [period, setPeriod] = useState('month');
  const [chosenDate, setChosenDate] = useState(null);
  const selectedDate = chosenDate ?? today;
  const { memberId, filterAction, filterElement } = useMemberFilter();
  const days = useCalendarDays({ period, selectedDate, memberId });
  const gridDays = period === 'day' ? days.filter((day) => day.date === selectedDate) : days;

  const shiftPeriod = (periodCount) => setChosenDate(addPeriods(selectedDate, period, periodCount));

  const titlePattern = scaledWidth < MIN_WIDTH_FOR_FULL_MONTH_NAME ? 'LLL yyyy' : 'LLLL yyyy';
  const actions = [
    { icon: 'chevron-left', label: t(`periods.${period}.previous`), onPress: () => shiftPeriod(-1) },
    { icon: 'calendar-today-outline', label: t('goToToday'), onPress: () => setChosenDate(null) },
    { icon: 'chevron-right', label: t(`periods.${period}.next`), onPress: () => shiftPeriod(1) },
  ];

  return (
    <WorkspaceScreen title={capitalizeFirstLetter(formatDateAs(selectedDate, titlePattern))} actions={actions}>
      {filterElement}
      <OlderItemsLoader days={days} />
      <Row gap="xs" style={styles.controls}>
        <Fill>
          <SegmentedControl
            label={t('view')}
            options={CALENDAR_PERIODS.map((value) => ({ value, label: t(`periods.${value}.label`) }))}
            value={period}
            onChange={setPeriod}
          />
        </Fill>
        <AppIconButton {...filterAction} />
      </Row>
      {period === 'month' ? (
        <MonthView days={days} selectedDate={selectedDate} onSelectDate={setChosenDate} onSwipe={shiftPeriod} />
      ) : (
        <>
          <View style={styles.weekStrip}>
            <DateGrid days={days} selectedDate={selectedDate} onSelectDate={setChosenDate} />
          </View>
          <TimeGrid key={period + gridDays[0].date} days={gridDays} selectedDate={selectedDate} />
        </>
      )}
      {isAdmin && <CalendarAddButton date={selectedDate} />}
    </WorkspaceScreen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  weekStrip: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
