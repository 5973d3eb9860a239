import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@components/atoms/AppText';
import Touchable from '@components/atoms/Touchable';
import { useAppearance } from '@context/AppearanceContext';
import { useFormatter } from '@context/FormatterContext';
import { useStyles } from '@hooks/useStyles';
import { useToday } from '@hooks/useToday';
import { maxFontScales, radii, spacing, targetSizes } from '@themes/metrics';
import { getCardStyle } from '@themes/surfaces';
import { groupByKey } from '@utils/collections';
import { capitalizeFirstLetter } from '@utils/text';
import { getItemTone } from './useCalendarItemDisplay';

const DAYS_PER_WEEK = 7;
const MAX_DOT_COUNT = 4;
const DOT_SIZE = 6;
const MIN_CELL_WIDTH = 44;

/** A day with few items has a dot for each. A busier one has a dot for each type first, so that none is hidden. */
function selectDottedItems(items) {
  const firstItemOfEachType = [...groupByKey(items, (item) => item.type).values()].map(([item]) => item);
  return [...new Set([...firstItemOfEachType, ...items])].slice(0, MAX_DOT_COUNT);
}

/** One row for each week of `days`. */
export default function DateGrid({ days, selectedDate, onSelectDate }) {
  const { t } = useTranslation('calendar');
  const { colors } = useAppearance();
  const { formatDateAs } = useFormatter();
  const styles = useStyles(buildStyles);
  const today = useToday();
  const weeks = Array.from({ length: days.length / DAYS_PER_WEEK }, (_, weekIndex) =>
    days.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK),
  );

  function renderDay({ date, items }) {
    const isInMonth = date.slice(0, 7) === selectedDate.slice(0, 7);
    const isSelected = date === selectedDate;
    const color = isInMonth ? 'text' : 'secondaryText';
    return (
      <Touchable
        key={date}
        aria-label={t('daySummary', { date: formatDateAs(date, t('formats.fullDate')), count: items.length })}
        aria-selected={isSelected}
        style={[styles.cell, !isInMonth && styles.adjacentMonthCell]}
        onPress={() => onSelectDate(date)}
      >
        <View style={[styles.circle, date === today && styles.todayCircle, isSelected && styles.selectedCircle]}>
          <AppText
            isBold={isSelected}
            color={isSelected ? 'onPrimary' : color}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {formatDateAs(date, 'd')}
          </AppText>
        </View>
        <View style={styles.dots}>
          {selectDottedItems(items).map((item) => (
            <View key={item.id} style={[styles.dot, { backgroundColor: colors.tones[getItemTone(item)].strong }]} />
          ))}
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.card}>
      <View aria-hidden style={styles.week}>
        {weeks[0].map(({ date }) => (
          <AppText key={date} isCentered variant="caption" color="secondaryText" style={styles.weekday}>
            {capitalizeFirstLetter(formatDateAs(date, 'EEEEE'))}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0].date} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    card: {
      ...getCardStyle(colors),
      alignSelf: 'center',
      width: '100%',
      // On a narrow screen the card, with its two borders, extends into the margins.
      minWidth: DAYS_PER_WEEK * MIN_CELL_WIDTH + 2,
      overflow: 'hidden',
    },
    week: { flexDirection: 'row' },
    weekday: { flex: 1, paddingTop: spacing.sm, paddingBottom: spacing.xs },
    cell: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: targetSizes.standard },
    adjacentMonthCell: { backgroundColor: colors.background },
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 32,
      height: 32,
      borderWidth: 1.5,
      borderColor: 'transparent',
      borderRadius: radii.pill,
    },
    todayCircle: { borderColor: colors.primary },
    selectedCircle: { backgroundColor: colors.primary },
    dots: { flexDirection: 'row', gap: 2, height: DOT_SIZE },
    dot: { width: DOT_SIZE, borderRadius: radii.pill },
  });
