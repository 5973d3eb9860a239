import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import DayHeading from '@components/molecules/DayHeading';
import RecordList from '@components/organisms/RecordList';
import { useIsAdmin } from '@hooks/useMembership';
import { spacing } from '@themes/metrics';
import CalendarItemCard from './CalendarItemCard';
import DateGrid from './DateGrid';

const SWIPE_DISTANCE = 30;

/** The month's grid above the selected day's items. `onSwipe` gets 1 for the next month and -1 for the previous one. */
export default function MonthView({ days, selectedDate, onSelectDate, onSwipe }) {
  const { t } = useTranslation('calendar');
  const selectedDay = days.find((day) => day.date === selectedDate);
  const emptyState = {
    icon: 'calendar-blank-outline',
    title: t('empty.title'),
    message: useIsAdmin() ? t('empty.adminMessage') : t('empty.message'),
  };
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE / 2, SWIPE_DISTANCE / 2])
    .onEnd(({ translationX }, isCompleted) => isCompleted && onSwipe(-Math.sign(translationX)));

  const header = (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.header}>
        <DateGrid days={days} selectedDate={selectedDate} onSelectDate={onSelectDate} />
        <DayHeading date={selectedDate} />
      </View>
    </GestureDetector>
  );

  return (
    <RecordList
      data={selectedDay.items}
      emptyState={emptyState}
      ListHeaderComponent={header}
      renderItem={({ item }) => <CalendarItemCard item={item} showsDate={item.start < selectedDay.start} />}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, marginTop: -spacing.sm } });
