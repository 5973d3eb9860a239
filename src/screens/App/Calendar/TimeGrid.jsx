import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Animated, ScrollView, useWindowDimensions, View } from 'react-native';
import AppText from '@components/atoms/AppText';
import { useFormatter } from '@context/FormatterContext';
import { useBottomInset } from '@hooks/useBottomInset';
import { useFontScale } from '@hooks/useFontScale';
import { useCompany } from '@hooks/useMembership';
import { useStyles } from '@hooks/useStyles';
import { maxFontScales, spacing, targetSizes } from '@themes/metrics';
import { sumBy } from '@utils/collections';
import { buildStyles, getMinuteOffset, HOUR_HEIGHT, HOUR_LABEL_WIDTH } from './TimeGrid.styles';
import TimeGridColumn from './TimeGridColumn';
import TimeGridHeader from './TimeGridHeader';
import { layOutDay } from './timeGridLayout';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const DEFAULT_FIRST_MINUTE = 7 * 60;
const MIN_BLOCK_WIDTHS = { week: 84, day: 104 };

const sumWidths = (days) => sumBy(days, (day) => day.width);

/** Blocks never get too narrow to read: busy days grow, and the grid scrolls sideways. */
function assignWidths(days, minBlockWidth, availableWidth) {
  const narrowestDays = days.map((day) => {
    const width = day.items.length === 0 ? targetSizes.standard : Math.max(1, day.columnCount) * minBlockWidth;
    return { ...day, width };
  });
  const extraWidth = Math.max(0, availableWidth - sumWidths(narrowestDays)) / days.length;
  return narrowestDays.map((day) => ({ ...day, width: day.width + extraWidth }));
}

function getFirstMinute(days) {
  const startMinutes = days
    .flatMap((day) => day.blocks.map((block) => block.startMinute))
    .filter((minute) => minute > 0);
  return startMinutes.length > 0 ? Math.min(...startMinutes) : DEFAULT_FIRST_MINUTE;
}

/** The hours of one day or a week. It opens scrolled to the earliest item, with `selectedDate` in view. */
export default function TimeGrid({ days: calendarDays, selectedDate }) {
  const styles = useStyles(buildStyles);
  const { formatHour } = useFormatter();
  const { timeZone } = useCompany();
  const paddingBottom = useBottomInset() + targetSizes.large + spacing.lg;
  const availableWidth = useWindowDimensions().width - HOUR_LABEL_WIDTH;
  const isWeek = calendarDays.length > 1;
  const minBlockWidth = MIN_BLOCK_WIDTHS[isWeek ? 'week' : 'day'] * useFontScale(maxFontScales.compact);

  const days = useMemo(() => {
    const laidOutDays = calendarDays.map((day) => layOutDay(day, timeZone));
    return assignWidths(laidOutDays, minBlockWidth, availableWidth);
  }, [calendarDays, timeZone, minBlockWidth, availableWidth]);

  const horizontalScrollRef = useRef(null);
  const verticalScrollRef = useRef(null);
  const hasScrolledRef = useRef(false);
  const [scrollX] = useState(() => new Animated.Value(0));
  const stickyStyle = { transform: [{ translateX: scrollX }] };

  function scrollToDate(date, animated) {
    const x = Math.min(sumWidths(days.filter((day) => day.date < date)), sumWidths(days) - availableWidth);
    horizontalScrollRef.current.scrollTo({ x, animated });
  }

  // Only a new selection scrolls the grid; a pull that changes the widths does not.
  const handleSelectionChange = useEffectEvent((date) => scrollToDate(date, hasScrolledRef.current));
  useEffect(() => handleSelectionChange(selectedDate), [selectedDate]);

  function scrollToInitialPosition() {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollToDate(selectedDate, false);
    verticalScrollRef.current.scrollTo({ y: getMinuteOffset(getFirstMinute(days)) - HOUR_HEIGHT / 2, animated: false });
  }

  return (
    <Animated.ScrollView
      ref={horizontalScrollRef}
      horizontal
      bounces={false}
      scrollEventThrottle={16}
      style={styles.grid}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], { useNativeDriver: true })}
    >
      <View style={{ width: HOUR_LABEL_WIDTH + sumWidths(days) }}>
        <TimeGridHeader days={days} stickyStyle={stickyStyle} />
        <ScrollView
          ref={verticalScrollRef}
          nestedScrollEnabled
          style={styles.hours}
          contentContainerStyle={{ paddingBottom }}
          onContentSizeChange={scrollToInitialPosition}
        >
          <View style={styles.row}>
            {HOURS.map((hour) => (
              <View key={hour} style={[styles.hourLine, { top: (hour + 1) * HOUR_HEIGHT }]} />
            ))}
            <Animated.View aria-hidden style={[styles.labelColumn, stickyStyle]}>
              {HOURS.map((hour) => (
                <AppText
                  key={hour}
                  variant="caption"
                  color="secondaryText"
                  maxFontSizeMultiplier={maxFontScales.compact}
                  style={styles.hourLabel}
                >
                  {formatHour(hour)}
                </AppText>
              ))}
            </Animated.View>
            {days.map((day) => (
              <TimeGridColumn key={day.date} day={day} isNarrow={isWeek} />
            ))}
          </View>
        </ScrollView>
      </View>
    </Animated.ScrollView>
  );
}
