import { Animated, ScrollView, View } from 'react-native';
import AppText from '@components/atoms/AppText';
import { useFormatter } from '@context/FormatterContext';
import { useStyles } from '@hooks/useStyles';
import { maxFontScales } from '@themes/metrics';
import { buildStyles } from './TimeGrid.styles';
import TimeGridBlock from './TimeGridBlock';

/** A week's dates, and the all-day items. `stickyStyle` holds a view still while the grid scrolls sideways. */
export default function TimeGridHeader({ days, stickyStyle }) {
  const { formatDateAs } = useFormatter();
  const styles = useStyles(buildStyles);

  const renderRow = (renderCell) => (
    <View style={styles.row}>
      <Animated.View style={[styles.labelColumn, stickyStyle]} />
      {days.map((day) => (
        <View key={day.date} style={[styles.dayColumn, { width: day.width }]}>
          {renderCell(day)}
        </View>
      ))}
    </View>
  );

  const renderDate = ({ date }) => (
    <AppText
      isBold
      isCentered
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScales.compact}
      style={styles.dateLabel}
    >
      {formatDateAs(date, 'EEE d')}
    </AppText>
  );

  const renderAllDayItems = ({ allDayItems }) =>
    allDayItems.map((item) => <TimeGridBlock key={item.id} item={item} lineCount={2} style={styles.allDayBlock} />);

  return (
    <View style={styles.header}>
      {days.length > 1 && renderRow(renderDate)}
      <ScrollView nestedScrollEnabled style={styles.allDayRow}>
        {renderRow(renderAllDayItems)}
      </ScrollView>
    </View>
  );
}
