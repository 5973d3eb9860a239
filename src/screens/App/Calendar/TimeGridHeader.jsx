import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, View } from 'react-native';
import AppText from '@components/atoms/AppText';
import Touchable from '@components/atoms/Touchable';
import DayHeading from '@components/molecules/DayHeading';
import { useFormatter } from '@context/FormatterContext';
import { useStyles } from '@hooks/useStyles';
import { useToday } from '@hooks/useToday';
import DayNumber from './DayNumber';
import { buildStyles } from './TimeGrid.styles';
import TimeGridBlock from './TimeGridBlock';

/** The dates and the all-day items. `stickyStyle` holds a view still while the grid scrolls sideways. */
export default function TimeGridHeader({ days, stickyStyle, onSelectDate }) {
  const { t } = useTranslation('calendar');
  const { formatDateAs } = useFormatter();
  const styles = useStyles(buildStyles);
  const today = useToday();
  const labelSpacer = <Animated.View style={[styles.labelColumn, stickyStyle]} />;

  const renderDayButton = ({ date, items, width }) => (
    <Touchable
      key={date}
      aria-label={t('daySummary', { date: formatDateAs(date, t('formats.fullDate')), count: items.length })}
      style={[styles.dayColumn, styles.dayButton, { width }]}
      onPress={() => onSelectDate(date)}
    >
      <AppText variant="caption" color="secondaryText" numberOfLines={1}>
        {formatDateAs(date, 'EEE')}
      </AppText>
      <DayNumber date={date} isFilled={date === today} />
    </Touchable>
  );

  return (
    <View style={styles.header}>
      {days.length === 1 ? (
        <Animated.View style={[styles.dayHeading, stickyStyle]}>
          <DayHeading date={days[0].date} />
        </Animated.View>
      ) : (
        <View style={styles.row}>
          {labelSpacer}
          {days.map(renderDayButton)}
        </View>
      )}
      <ScrollView nestedScrollEnabled style={styles.allDayRow}>
        <View style={styles.row}>
          {labelSpacer}
          {days.map(({ date, allDayItems, width }) => (
            <View key={date} style={[styles.dayColumn, { width }]}>
              {allDayItems.map((item) => (
                <TimeGridBlock key={item.id} item={item} lineCount={2} style={styles.allDayBlock} />
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
